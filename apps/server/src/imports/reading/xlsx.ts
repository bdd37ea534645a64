// Reads a workbook's sheets, after checking that they fit in memory.
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { FileProblem } from './problems';
import { cellsSpanned } from './sheet-size';

const MAX_UNPACKED_BYTES = 80 * 2 ** 20;
const MAX_CELLS = 5_000_000;
/** Deflate expands a thousandfold at most, so a slice overshoots the limit by 8 MB at most. */
const SLICE_BYTES = 8192;

const tooLarge = () =>
  new FileProblem('The workbook is too large. Copy the list alone into a new file.');
const unreadable = (cause?: unknown) =>
  new FileProblem('The workbook cannot be read. Open it and save it as XLSX or CSV.', { cause });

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

const asText = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

/** One text can fill any number of cells, and one sheet can be listed any number of times. */
function checkTotals(sheets: unknown[][][]): void {
  let [cells, characters] = [0, 0];
  for (const sheet of sheets) {
    for (const row of sheet) {
      cells += row.length + 1;
      for (const cell of row) if (typeof cell === 'string') characters += cell.length;
    }
    if (cells > MAX_CELLS || characters > MAX_UNPACKED_BYTES) throw tooLarge();
  }
}

export async function readXlsx(bytes: Buffer): Promise<string[][][]> {
  try {
    const parts = unpack(bytes);
    let cells = 0;
    for (const xml of parts.values()) {
      const spanned = cellsSpanned(xml.toString());
      if (spanned === undefined) throw unreadable();
      cells += spanned;
    }
    if (cells > MAX_CELLS) throw tooLarge();
    // Packed anew, so that the reader sees exactly what was checked.
    const checked = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
    const sheets = (await readXlsxFile(checked)).map(({ data }) => data);
    checkTotals(sheets);
    return sheets.map((sheet) => sheet.map((row) => row.map(asText)));
  } catch (error) {
    throw error instanceof FileProblem ? error : unreadable(error);
  }
}
