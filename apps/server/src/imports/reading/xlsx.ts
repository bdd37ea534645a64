// Reads a workbook's sheets, after checking that they fit in memory.
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { FileProblem } from './problems';

const MAX_UNPACKED_BYTES = 80 * 2 ** 20;
const MAX_CELLS = 5_000_000;
/** Deflate expands a thousandfold at most, so a slice overshoots the limit by 8 MB at most. */
const SLICE_BYTES = 8192;

const tooLarge = () =>
  new FileProblem('The workbook is too large. Copy the list alone into a new file.');

/** Counts what really comes out, since the sizes that a ZIP declares can be false. */
function unpack(bytes: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    unzip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge();
  }
  return new Map([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The reader fills the whole rectangle up to the farthest value, however empty it is. */
function cellsSpanned(xml: string): number {
  let [lastRow, valueRows, valueColumns] = [0, 0, 0];
  const addresses = /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,200}?\s)?r\s*=\s*["']([^"'<>]*)["']([^<>]*)>/g;
  for (const [, address = '', rest = ''] of xml.matchAll(addresses)) {
    const [, letters = '', digits] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address) ?? [];
    if (!digits) return Infinity;
    lastRow = Math.max(lastRow, Number(digits));
    if (!letters || rest.endsWith('/')) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    valueRows = Math.max(valueRows, Number(digits));
    valueColumns = Math.max(valueColumns, column);
  }
  return lastRow + valueRows * valueColumns;
}

const asText = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

export async function readXlsx(bytes: Buffer): Promise<string[][][]> {
  try {
    const parts = unpack(bytes);
    const cells = [...parts.values()].reduce((sum, xml) => sum + cellsSpanned(xml.toString()), 0);
    if (cells > MAX_CELLS) throw tooLarge();
    // Packed anew, so that the reader sees exactly what was checked.
    const checked = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
    return (await readXlsxFile(checked)).map(({ data }) => data.map((row) => row.map(asText)));
  } catch (error) {
    if (error instanceof FileProblem) throw error;
    throw new FileProblem('The workbook cannot be read. Open it and save it as XLSX or CSV.', {
      cause: error,
    });
  }
}
