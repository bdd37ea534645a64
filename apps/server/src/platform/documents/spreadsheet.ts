// CSV and XLSX downloads in which users' text stays text.
import { stringify } from 'csv-stringify/sync';
import type { Download } from '../http/context';

export type SheetRow = readonly (string | number | null)[];

/** The first row is the header. */
export const toCsv = (rows: readonly SheetRow[]) =>
  stringify([...rows], {
    // Excel needs the mark to read UTF-8.
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    // Not `escape_formulas`, which would also turn negative numbers into text.
    cast: { string: (text) => (/^\s*[=+\-@＝＋－＠]|^[\t\r]/.test(text) ? `'${text}` : text) },
  });

async function toXlsx(rows: readonly SheetRow[]): Promise<Buffer> {
  const { default: writeXlsx } = await import('write-excel-file/node');
  const [header = [], ...body] = rows;
  const cells = [
    header.map((title) => ({ value: String(title), fontWeight: 'bold' as const })),
    ...body.map((row) => [...row]),
  ];
  return writeXlsx(cells, {
    stickyRowsCount: 1,
    columns: header.map(() => ({ width: 20 })),
  }).toBuffer();
}

/** `name` has no extension. */
export async function spreadsheetDownload(
  name: string,
  format: 'csv' | 'xlsx',
  rows: readonly SheetRow[],
): Promise<Download> {
  const filename = `${name}.${format}`;
  if (format === 'csv')
    return { filename, contentType: 'text/csv; charset=utf-8', content: toCsv(rows) };
  const contentType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  return { filename, contentType, content: await toXlsx(rows) };
}
