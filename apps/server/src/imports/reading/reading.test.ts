// Files as people really save them read the same as clean ones, or say what is wrong.
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { provenOrder, readDate } from './dates';
import { headerMatcher } from './headers';
import { FileProblem, RowProblem } from './problems';
import { cellsSpanned } from './sheet-size';
import { readTable } from './table';
import { readDistance, unitNamedIn } from './values';
import { readType } from './vehicle-words';

const clean = 'plate,name,group\nAB 123,Zoë,"North, East"\nCD 456,007,South\n';
const semicolons = 'plate;name;group\nAB 123;Zoë;North, East\nCD 456;007;South\n';

async function records(file: string | Uint8Array) {
  const { rows, columns } = await readTable(Buffer.from(file), 'vehicles');
  return rows.map(({ cells }) => ['plate', 'name', 'group'].map((at) => cells[columns[at]!]));
}

describe('CSV', () => {
  it.each([
    ['a clean file', clean],
    ['semicolons', semicolons],
    ['tabs in UTF-16', iconv.encode(semicolons.replaceAll(';', '\t'), 'utf-16')],
    ['a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['old Mac line ends', clean.replaceAll('\n', '\r')],
    ['Windows-1252', iconv.encode(clean, 'windows-1252')],
    ['a sep line', `sep=;\n${semicolons}`],
    ['other headers', clean.replace('plate,name,group', ' LICENCE PLATE # ,Unit_Number,Depot')],
    ['a title with commas', `Fleet list, March, 2027\n\n${semicolons}`],
    ['empty rows', clean.replace('\nCD', '\n\n,,\n  \nCD')],
    ['a repeated header, a total and a comment', `${clean}plate,name,group\nTotal,2,\n# End`],
    ['spaces after commas', clean.replace('Zoë,', ' Zoë, ')],
    ['text kept from Excel', clean.replace('007', '="007"')],
  ])('reads %s', async (_, file) => {
    expect(await records(file)).toEqual([
      ['AB 123', 'Zoë', 'North, East'],
      ['CD 456', '007', 'South'],
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const file = 'sep=,\nTitle\n\nplate,name\nA1,"two\nlines"\n\nB2,x\n';
    const { rows } = await readTable(Buffer.from(file), 'vehicles');
    expect(rows.map(({ number }) => number)).toEqual([4, 6]);
  });

  it.each([
    ['', /empty/],
    [iconv.encode('plate,name\nA1,Грузовик', 'windows-1251'), /CSV UTF-8/],
    [iconv.encode('plate,name\nA1,Łukasz', 'windows-1250'), /CSV UTF-8/],
    ['plate,name\nA1,x\nB2,"open\nC3,y', /Row 3 opens a quotation mark/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old or password-protected/],
    [Buffer.from('89504e470d0a1a0a0000000d', 'hex'), /not a CSV or XLSX/],
    [`plate\n${'A1\n'.repeat(50_001)}`, /at most 50,000 rows/],
  ])('refuses unusable file %#', async (file, message) => {
    await expect(records(file)).rejects.toThrow(message);
  });

  it('answers any bytes with a table or a plain refusal', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'a1,;"\n\r\t é') });
    const zip = fc.uint8Array().map((bytes) => Buffer.from([0x50, 0x4b, 3, 4, ...bytes]));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), text, zip), async (file) => {
        await records(file).catch((error) => expect(error).toBeInstanceOf(FileProblem));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('XLSX', () => {
  const workbook = () =>
    writeXlsxFile([
      { sheet: 'Read me', data: [['Our drivers are on the next sheet']] },
      {
        sheet: 'Drivers',
        data: [
          ['Drivers'],
          [],
          ['Name', 'Licence no.', 'Expiry date'],
          ['Ana', 12345678, { value: new Date('2028-02-29'), format: 'dd/mm/yyyy' }],
        ],
      },
    ]).toBuffer();

  const withSheet = async (change: (xml: string) => string) => {
    const parts = unzipSync(await workbook());
    const name = 'xl/worksheets/sheet2.xml';
    parts[name] = strToU8(change(Buffer.from(parts[name]!).toString()));
    return Buffer.from(zipSync(parts, { level: 1 }));
  };

  it('finds the list on a later sheet, with its numbers and dates', async () => {
    const { rows, columns } = await readTable(await workbook(), 'drivers');
    expect(columns).toEqual({ name: 0, licenseNo: 1, licenseExpiry: 2 });
    expect(rows).toEqual([{ number: 4, cells: ['Ana', '12345678', '2028-02-29'] }]);
  });

  it('refuses a small file that would expand beyond memory', async () => {
    const padded = await withSheet((xml) => xml + ' '.repeat(81 * 2 ** 20));
    await expect(readTable(padded, 'drivers')).rejects.toThrow(/too large/);
  });

  const wide = '<c r="XFD400"><v>1</v></c>';
  it.each([
    ['a far cell', '<row r="999999"><c r="XFD999999"><v>1</v></c></row>'],
    [
      'a long attribute first',
      `<row r="400">${wide.replace('r=', `a="${'x'.repeat(300)}" r=`)}</row>`,
    ],
    ['a bracket in an attribute', `<row r="400">${wide.replace('r=', 'a=">" r=')}</row>`],
    ['a prefixed address', `<row r="400">${wide.replace('r=', 'x:r=')}</row>`],
    ['a cell that names another row', `<row r="400">${wide.replace('400', '9')}</row>`],
    ['rows without numbers', `<row r="9">${wide.replace('400', '9')}</row>${'<row/>'.repeat(400)}`],
    [
      'a row number that the library misses',
      `<row r="9">${wide.replace('400', '9')}</row>${Array.from({ length: 400 }, (_, at) => `<row r = "${at + 10}"/>`).join('')}`,
    ],
  ])('sees a vast, empty sheet coming: %s', async (_, rows) => {
    expect(cellsSpanned(rows)).toBeGreaterThan(400 * 16_384);
    const sparse = await withSheet((xml) => xml.replace('</sheetData>', `${rows}</sheetData>`));
    await expect(readTable(sparse, 'drivers')).rejects.toThrow(/too large/);
  });

  it('refuses a row 0, which would let the next cell place its row', async () => {
    const file = await withSheet((xml) => xml.replace('r="A1"', 'r="A0"'));
    await expect(readTable(file, 'drivers')).rejects.toThrow(/cannot be read/);
  });

  it('takes a workbook that links to the sheets of another', async () => {
    const link = strToU8(
      '<externalLink><sheetData sheetId="0"/><sheetData sheetId="1"/></externalLink>',
    );
    const parts = { ...unzipSync(await workbook()), 'xl/externalLinks/externalLink1.xml': link };
    expect((await readTable(Buffer.from(zipSync(parts)), 'drivers')).rows).toHaveLength(1);
  });

  it('refuses a long text that is used over and over', async () => {
    const file = await writeXlsxFile(Array(100).fill(['x'.repeat(2 ** 20)])).toBuffer();
    await expect(readTable(file, 'drivers')).rejects.toThrow(/too large/);
  });

  it('refuses a cut-off file', async () => {
    const cut = (await workbook()).subarray(0, 900);
    await expect(readTable(cut, 'drivers')).rejects.toThrow(/cannot be read/);
  });
});

it.each([
  ['vehicles', 'plate', 'Vehicle Registration Number; REG_NO; Lic #; Tag; Plate/Tag; licensePlate'],
  ['vehicles', 'name', 'Unit #; Fleet No.; EQUIP_ID; Bus Number'],
  ['vehicles', 'odometer', 'odometerKm; Current Mileage; Odo (mi)'],
  [
    'vehicles',
    undefined,
    'Registration Date; Plate State; Fuel Type; Asset Tag; Tags; Driver Name',
  ],
  ['drivers', 'licenseNo', "Driver's Licence #; CDL Number; DL; Lic No; licenseNo"],
  ['drivers', 'licenseExpiry', 'CDL Exp. Date; Lic Exp; Date of Expiry; Valid To; licenseExpiry'],
  ['drivers', undefined, 'Medical Expiry; License State; License Class; Driver No; Date of Birth'],
  ['compliance', 'dueDate', 'dueDate; Date Due; Next Due; Expiration Date; Renewal Date'],
] as const)('takes these headers of %s for %s: %s', (kind, field, headers) => {
  for (const header of headers.split('; ')) {
    expect(headerMatcher(kind)([header]).columns, header).toEqual(field ? { [field]: 0 } : {});
  }
});

it.each([
  ['car', 'Cars; Midsize sedan (hybrid); SUV 4x4; Station wagon'],
  ['van', 'Mini-van; Tipper van; Shuttle van; 3.5t Luton'],
  ['truck', 'Pick-up 4WD; Tractor-trailer; 18t rigid; Sweeper truck; Camión'],
  ['bus', 'Buses; 17-seat minibus; Transit bus'],
  ['other', 'Semi-trailer; Reefer trailer; Forklift truck; Sweeper; Utility vehicle'],
])('reads as a %s: %s', (type, texts) => {
  for (const text of texts.split('; ')) expect(readType(text), text).toBe(type);
});

describe('dates', () => {
  it.each([
    '2027-03-25',
    '2027/3/25',
    '20270325',
    '25.03.2027',
    '25/3/27',
    '3/25/2027 11:59:00 PM',
    '2027-03-25T23:30:00-08:00',
    '25-Mar-27',
    'March 25th, 2027',
    'Thursday, 25 March 2027',
    '2027年3月25日',
    '46471',
  ])('reads %s', (text) => {
    expect(readDate(text, undefined)).toBe('2027-03-25');
  });

  it.each(['2027-02-29', '31/04/2027', '03/2027', 'soon', '2027', '1 Foo 2027', '1/2/202'])(
    'refuses %s',
    (text) => expect(() => readDate(text, 'dmy')).toThrow(RowProblem),
  );

  it('asks where day and month could swap, unless other dates settle it', () => {
    expect(() => readDate('03/04/2027', undefined)).toThrow(/ambiguous/);
    expect(readDate('04/04/2027', undefined)).toBe('2027-04-04');
    expect(provenOrder(['03/04/2027', '2027-12-25'])).toBeUndefined();
    expect(provenOrder(['03/04/2027', '25/12/2027'])).toBe('dmy');
    expect(provenOrder(['12/25/2027', '25/12/2027'])).toBeUndefined();
  });

  it('reads back any day written in a stated order', () => {
    const days = fc.date({ min: new Date('1990'), max: new Date('2060'), noInvalidDate: true });
    fc.assert(
      fc.property(days, fc.constantFrom('/', '.', '-'), (date, mark) => {
        const day = date.toISOString().slice(0, 10);
        const [y, m, d] = day.split('-').map(Number);
        expect(readDate([d, m, y].join(mark), 'dmy')).toBe(day);
        expect(readDate([m, d, y].join(mark), 'mdy')).toBe(day);
      }),
      { seed: 1 },
    );
  });
});

describe('distances', () => {
  it.each(['84213.5', '84213,5', '84,213.5', '84.213,5', '84 213,5', '84213.5 km'])(
    'reads %s',
    (text) => expect(readDistance(text, 'km')).toBe(84213.5),
  );

  it.each([
    ['mi', 'Miles (approx); Miles driven; odometerMi; ODO_MI'],
    ['km', 'KM reading; Kms; odometerKm; Kilometres (Jan)'],
    [undefined, 'Mileage; Odometer (min)'],
  ])('finds the unit %s in %s', (unit, headers) => {
    for (const header of headers.split('; ')) expect(unitNamedIn(header), header).toBe(unit);
  });

  it('converts miles, and refuses what it cannot be sure of', () => {
    expect(readDistance('1,000', 'mi')).toBeCloseTo(1609.344);
    expect(readDistance('1000 mi', 'km')).toBeCloseTo(1609.344);
    expect(() => readDistance('84.213', 'km')).toThrow(/ambiguous/);
    expect(() => readDistance('-5', 'km')).toThrow(/not a distance/);
  });
});
