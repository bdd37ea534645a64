import { expect, it } from 'vitest';
import { decodeText } from '.';

const text = 'Tournée Süd\nts,lat,lon,heading\n1804522500,52.5,-1.25,90°';
const marked = `\uFEFF${text}`;

it.each([
  ['utf-8', Buffer.from(text)],
  ['utf-8', Buffer.from(marked)],
  ['utf-16le', Buffer.from(marked, 'utf16le')],
  ['utf-16be', Buffer.from(marked, 'utf16le').swap16()],
  ['windows-1252', Buffer.from(text, 'latin1')],
])('reads a file saved as %s', (encoding, bytes) => {
  expect(decodeText(bytes)).toEqual({ text, encoding });
});
