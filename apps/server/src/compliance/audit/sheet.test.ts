// Where text lands on the pages, as an independent reader sees it.
import { buffer } from 'node:stream/consumers';
import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { createSheet } from './sheet';

test('repeated and long cells are printed in their columns, row below row, on every page', async () => {
  const sheet = await createSheet('Audit');
  const rows = Array.from({ length: 120 }, (_, n) => [
    { text: 'Überfällig -> 3x9' },
    { text: n % 10 ? `Row ${n}` : `Row ${n} ${'long '.repeat(40)}` },
  ]);
  sheet.table({ Status: 0.5, Remark: 0.5 }, rows);
  sheet.pdf.end();
  const pdf = await getDocumentProxy(new Uint8Array(await buffer(sheet.pdf)));
  expect(pdf.numPages).toBeGreaterThan(2);

  const printed = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const placesOf = (pattern) =>
      items
        .filter(({ str }) => pattern.test(str))
        .map(({ str, transform }) => ({ str, x: transform[4], y: transform[5] }));
    const [repeated, numbered] = [placesOf(/^Überfällig -> 3x9$/), placesOf(/^Row/)];
    expect(placesOf(/^Remark$/)).toHaveLength(1);
    expect(repeated).toHaveLength(numbered.length);
    for (const [row, { str, x, y }] of numbered.entries()) {
      expect(repeated[row]).toMatchObject({ x: expect.closeTo(48, 1), y: expect.closeTo(y, 1) });
      expect(x).toBeCloseTo(297.64, 1);
      expect(y).toBeLessThan((numbered[row - 1]?.y ?? 842) - 15);
      printed.push(Number(str.split(' ')[1]));
    }
  }
  expect(printed).toEqual([...rows.keys()]);
});
