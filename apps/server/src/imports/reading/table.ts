// Finds the list in a file: its sheet, its header row and its data rows.
import { MAX_IMPORT_ROWS, type ImportKind } from '@fleet/core/imports';
import { readCsv } from './csv';
import { headerMatcher, type HeaderMatch } from './headers';
import { FileProblem } from './problems';
import { readXlsx } from './xlsx';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table extends HeaderMatch {
  headers: string[];
  rows: TableRow[];
}

const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 500;
/** Leaves room for an empty line after every row. */
const MAX_LINES = 2 * MAX_IMPORT_ROWS + 100;

/** Also undoes the two ways in which exports keep a value from being taken as a formula. */
const tidy = (cell: string) =>
  cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^'(?=[=+\-@])/, '')
    .replace(/^="(.*)"$/, '$1');

export const filled = (cells: readonly string[]) => cells.filter(Boolean).length;

const isTotalOrComment = (cells: readonly string[]) =>
  /^(grand |sub)?totals?( vehicles| drivers| units)?:?( \d+)?$|^# \p{L}/iu.test(
    cells.find(Boolean) ?? '',
  );

const tooManyRows = () =>
  new FileProblem(`Import at most ${MAX_IMPORT_ROWS.toLocaleString('en')} rows at a time.`);

async function readSheets(bytes: Buffer): Promise<string[][][]> {
  const magic = bytes.toString('hex', 0, 4);
  if (magic === '504b0304') return readXlsx(bytes);
  if (magic === 'd0cf11e0') {
    throw new FileProblem('This is an old or password-protected Excel file. Save it as XLSX.');
  }
  const lines = readCsv(bytes, MAX_LINES);
  if (lines.length === MAX_LINES) throw tooManyRows();
  return [lines];
}

export async function readTable(bytes: Buffer, kind: ImportKind): Promise<Table> {
  const match = headerMatcher(kind);
  const candidates = (await readSheets(bytes)).flatMap((sheet) => {
    const top = sheet.slice(0, HEADER_SEARCH_ROWS).map((cells) => cells.slice(0, MAX_COLUMNS + 1));
    const widest = Math.max(...top.map(filled));
    return top.map((cells, index) => {
      const headers = cells.map(tidy);
      const found = match(headers);
      const known = Object.keys(found.columns).length + found.contested.length;
      // With no known name, the header is the first row that is about as full as the rest.
      const rank = 2 * known + Number(filled(headers) > widest / 2);
      return { sheet, index, headers, found, rank };
    });
  });
  const [best] = candidates.sort((a, b) => b.rank - a.rank);
  if (!best?.rank) throw new FileProblem('The file is empty.');

  const { sheet, index, headers, found } = best;
  if (headers.length > MAX_COLUMNS) throw new FileProblem(`Use at most ${MAX_COLUMNS} columns.`);
  const headerLine = headers.join();
  const rows = sheet
    .map((cells, at) => ({ number: at + 1, cells: cells.map(tidy) }))
    .slice(index + 1)
    .filter(
      ({ cells }) => filled(cells) && !isTotalOrComment(cells) && cells.join() !== headerLine,
    );
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  return { headers, ...found, rows };
}
