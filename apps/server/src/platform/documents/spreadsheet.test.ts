// A download that is written in slices is the same file as one written at once.
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { spreadsheetDownload, toCsv } from './spreadsheet';

test('a long CSV has every row once, and one byte order mark', async () => {
  const rows = Array.from({ length: 4500 }, (_, n) => [`=Öl ${n}`, n, null]);
  const { content } = await spreadsheetDownload('long', 'csv', rows);
  expect((await buffer(content)).toString()).toBe(toCsv(rows));
});
