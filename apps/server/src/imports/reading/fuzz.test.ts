// Whatever is uploaded gives a table or a plain refusal, and whatever is in a cell a value or one.
import { daySchema } from '@fleet/core/common';
import { fuzzOptions, fuzzTimeoutMs, mangled } from '@fleet/protocols/testing';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readDate } from './dates';
import { FileProblem, RowProblem } from './problems';
import { cellsSpanned } from './sheet-size';
import { readTable } from './table';
import { readDistance } from './values';
import { readXlsx } from './xlsx';

const timeout = fuzzTimeoutMs;
const mangledText = (...samples: string[]) => mangled(samples.map((text) => Buffer.from(text)));
const isReadOrRefused = (file: Uint8Array) =>
  readTable(Buffer.from(file), 'vehicles').then(
    ({ rows }) =>
      expect(rows.flatMap(({ cells }) => cells).filter((cell) => typeof cell !== 'string')).toEqual(
        [],
      ),
    (error) => expect(error).toBeInstanceOf(FileProblem),
  );

test('fuzz: delimited text', { timeout }, async () => {
  const files = fc.oneof(
    mangledText(
      'plate,name\r\nAB 1,"Zoë, ""Z"""\n',
      'sep=;\nFleet\n\nplate;km\nAB 1;1,5\n',
      'PK\x03\x04',
    ),
    fc
      .string({ unit: fc.constantFrom(...'a1,;"\n\r\t é', 'sep=') })
      .map((text) => Buffer.from(text)),
  );
  await fc.assert(
    fc.asyncProperty(files, async (file) => void (await isReadOrRefused(file))),
    fuzzOptions,
  );
});

const workbook = await writeXlsxFile([
  ['Plate', 'Odometer'],
  ['AB 1', 1200],
]).toBuffer();
const parts = unzipSync(workbook);
const SHEET = 'xl/worksheets/sheet1.xml';

/** Rows and cells with any addresses, spelled in the ways that the library takes. */
const tag = (name: string, addresses: string[], content: fc.Arbitrary<string>) =>
  fc
    .tuple(
      fc.constantFrom(name, `x:${name}`),
      fc.constantFrom('', ' a=">"', ` a=" r='1"`, `\na='${'x'.repeat(300)}'`),
      fc.constantFrom('', ...addresses.flatMap((at) => [` r="${at}"`, ` x:r = '${at}'`])),
      content,
    )
    .map(([name, other, address, inner]) =>
      inner ? `<${name}${other}${address}>${inner}</${name}>` : `<${name}${other}${address}/>`,
    );
const several = (item: fc.Arbitrary<string>) =>
  fc.array(item, { maxLength: 3 }).map((items) => items.join(''));
const cell = tag('c', ['A0', 'B1', 'Z2', 'AC30'], fc.constantFrom('', '<v>1</v>'));
const oddSheets = several(tag('row', ['0', '1', '2', '50'], several(cell))).map((rows) =>
  Buffer.from(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
);

test("fuzz: a sheet's size", { timeout }, () => {
  const sheets = fc.oneof(oddSheets, mangled([Buffer.from(parts[SHEET])]));
  fc.assert(
    fc.property(sheets, (xml) => {
      const cells = cellsSpanned(xml.toString()) ?? 0;
      return Number.isSafeInteger(cells) && cells >= 0;
    }),
    fuzzOptions,
  );
});

// The ZIP and XML parsers are libraries' and slow, so the next two get a tenth of the inputs.
const throughLibraries = { ...fuzzOptions, numRuns: Math.ceil(fuzzOptions.numRuns / 10) };

test('fuzz: the library makes no more cells than foreseen', { timeout }, async () => {
  await fc.assert(
    fc.asyncProperty(oddSheets, async (xml) => {
      const file = Buffer.from(zipSync({ ...parts, [SHEET]: xml }, { level: 0 }));
      const [rows = []] = await readXlsx(file).catch(() => []);
      return rows.flat().length + rows.length <= (cellsSpanned(xml.toString()) ?? 0);
    }),
    throughLibraries,
  );
});

test('fuzz: workbooks, damaged outside or inside', { timeout }, async () => {
  const inside = Object.entries(parts).map(([name, xml]) =>
    mangled([Buffer.from(xml)]).map((damaged) =>
      zipSync({ ...parts, [name]: damaged }, { level: 0 }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(mangled([workbook]), ...inside),
      async (file) => void (await isReadOrRefused(file)),
    ),
    throughLibraries,
  );
});

test.each([
  [
    'dates',
    ['2027-03-08T10:00', 'Mon 8th of Mar 27', '31/01/2028', '46454,5', '20270308'],
    (text) => daySchema.safeParse(readDate(text, 'dmy')).success,
  ],
  ['distances', ['84,213.5 km', "84'213", '1e3', '12 mi'], (text) => readDistance(text, 'km') >= 0],
])('fuzz: %s', { timeout }, (_, samples, readsWell) => {
  fc.assert(
    fc.property(mangledText(...samples), (bytes) => {
      try {
        return readsWell(bytes.toString());
      } catch (error) {
        return error instanceof RowProblem;
      }
    }),
    fuzzOptions,
  );
});
