// Turns a text file's bytes into text, in the encodings that spreadsheets and editors save.
import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';

const encodingByMark: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** Windows-1252 stands for "neither UTF-8 nor UTF-16", so it may be the wrong code page. */
export function decodeText(bytes: Buffer) {
  const encoding =
    encodingByMark[bytes.toString('hex', 0, 2)] ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  return { text: iconv.decode(bytes, encoding), encoding };
}
