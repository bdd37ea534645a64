// CSV and XLSX downloads in which users' text stays text.
import { once } from 'node:events';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { slicesOf } from '@fleet/core/common';
import { stringify } from 'csv-stringify/sync';
import type { Download } from '../http/context';
import { packageRoot } from '../package-root';

export type SheetRow = readonly (string | number | null)[];

const ROWS_PER_SLICE = 2000;

/** The first row is the header, unless these rows continue a file. */
export const toCsv = (rows: readonly SheetRow[], { continues = false } = {}) =>
  stringify([...rows], {
    // Excel needs the mark to read UTF-8.
    bom: !continues,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    // Not `escape_formulas`, which would also turn negative numbers into text.
    cast: { string: (text) => (/^\s*[=+\-@＝＋－＠]|^[\t\r]/.test(text) ? `'${text}` : text) },
  });

async function* csvSlices(rows: readonly SheetRow[]) {
  for (const [index, slice] of [...slicesOf(rows, ROWS_PER_SLICE)].entries()) {
    yield toCsv(slice, { continues: index > 0 });
    await breathe();
  }
}

let lastXlsx: Promise<unknown> = Promise.resolve();

/** One at a time: a large file takes much memory. */
function toXlsx(rows: readonly SheetRow[]): Promise<Uint8Array> {
  const written = lastXlsx.then(async () => {
    // The built one, also when the rest runs from source.
    const file = join(packageRoot, 'dist/server/xlsx-worker.js');
    const worker = new Worker(file, { workerData: rows, execArgv: [] });
    const [bytes] = (await once(worker, 'message')) as [Uint8Array];
    return bytes;
  });
  lastXlsx = written.catch(() => {});
  return written;
}

/** `name` has no extension. */
export async function spreadsheetDownload(
  name: string,
  format: 'csv' | 'xlsx',
  rows: readonly SheetRow[],
): Promise<Download> {
  const filename = `${name}.${format}`;
  if (format === 'csv') {
    const content = Readable.from(csvSlices(rows), { objectMode: false });
    return { filename, contentType: 'text/csv; charset=utf-8', content };
  }
  const contentType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  return { filename, contentType, content: await toXlsx(rows) };
}
