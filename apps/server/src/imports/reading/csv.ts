// Reads delimited text as spreadsheets and other systems save it.
import { decodeText } from '@fleet/protocols/text';
import { CsvError, parse } from 'csv-parse/sync';
import { FileProblem } from './problems';

const separators = [',', ';', '\t', '|'];
const SAMPLE_RECORDS = 50;

/** What Cyrillic, Greek, Asian or Central European text turns into when read as Western. */
const misreadScript = /[\u0080-\uffff]{4}|\p{L}[£¥¯³¹¼¾¿]\p{L}|[£¯]\p{Ll}{2}|\ufffd/u;

function decode(bytes: Buffer): string {
  const { text, encoding } = decodeText(bytes);
  if (text.slice(0, 64).includes('\0')) {
    throw new FileProblem('This is not a CSV or XLSX file. Save it as one of those.');
  }
  if (encoding === 'windows-1252' && misreadScript.test(text)) {
    throw new FileProblem('The text encoding is unclear. Save the file as "CSV UTF-8" or XLSX.');
  }
  return text;
}

const lenient = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** The right separator gives many rows of one width; between equals, the wider rows win. */
function fit(text: string, delimiter: string): number {
  const sample = parse(text, {
    ...lenient,
    delimiter,
    to: SAMPLE_RECORDS,
    skip_records_with_error: true,
  });
  const widths = sample.map((record) => record.length).filter((width) => width > 1);
  const rowsOf = (width: number) => widths.filter((other) => other === width).length;
  return Math.max(0, ...widths.map((width) => rowsOf(width) + 1 - 1 / width));
}

/** Empty lines are kept, so that a record's place is its row in a spreadsheet. */
export function readCsv(bytes: Buffer, maxRecords: number): string[][] {
  const whole = decode(bytes);
  // Excel takes this first line as an instruction and does not show it.
  const [hint = '', named] = /^"?sep=(.)"?\r?\n/i.exec(whole) ?? [];
  const text = whole.slice(hint.length);
  const fits = separators.map((separator) => fit(text, separator));
  try {
    const delimiter = named ?? separators[fits.indexOf(Math.max(...fits))];
    return parse(text, { ...lenient, delimiter, to: maxRecords });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileProblem(
      `Row ${Number(error.records) + 1} opens a quotation mark that is never closed.`,
    );
  }
}
