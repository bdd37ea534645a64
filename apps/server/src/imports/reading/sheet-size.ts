// Bounds the cells that the workbook reader will make of a sheet, before it runs.

/** Group 2 is missing when the tag is malformed, since the reader might still take it. */
const TAGS =
  /<(?:[^\s<>:]*:)?(c|row|sheetData)(?![\w.:-])((?:\s+[\w.:-]+\s*=\s*(?:"[^"<]*"|'[^'<]*')){0,64}\s*\/?>)?/g;
const ADDRESSES = /[\s:]r\s*=\s*["']([^"']*)/g;

/** Zero stands for what the tag does not state. */
function addressIn(attributes: string) {
  let [row, column] = [0, 0];
  for (const [, address = ''] of attributes.matchAll(ADDRESSES)) {
    const [, letters = '', digits] = /^([A-Z]{0,3})([1-9]\d{0,6})$/.exec(address) ?? [];
    if (!digits || row) return undefined;
    row = Number(digits);
    column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  }
  return { row, column };
}

/**
 * The reader fills the whole rectangle up to the farthest value, however empty it is.
 * Gives nothing for a malformed sheet.
 */
export function cellsSpanned(xml: string): number | undefined {
  let [rowsBefore, rows, filledRows, filledColumns] = [0, 0, 0, 0];
  for (const [, tag, attributes] of xml.matchAll(TAGS)) {
    const address = attributes && addressIn(attributes);
    if (!address) return undefined;
    // Links to other workbooks hold several sheets in one part, each numbered from 1.
    if (tag === 'sheetData') rowsBefore = rows;
    rows = Math.max(rows + Number(tag === 'row'), rowsBefore + address.row);
    const hasValue = tag === 'c' && !attributes.endsWith('/>');
    if (hasValue) filledColumns = Math.max(filledColumns, address.column, 1);
    // Empty rows at the end are dropped only when they are numbered in the usual spelling.
    if (hasValue || (tag === 'row' && !/^ r="[1-9]/.test(attributes))) filledRows = rows;
  }
  return rows + filledRows * filledColumns;
}
