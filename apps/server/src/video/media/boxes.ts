// Walks an MP4's top-level boxes. A truncated file probes as valid; only their lengths give it away.
import { open } from 'node:fs/promises';
import { cutShort, NotVideoError } from './not-video';

const MAX_BOXES = 100_000;
/** Index boxes are read into memory. Hours of footage need a few megabytes. */
const MAX_INDEX_BYTES = 32 * 1024 * 1024;

/** Some cameras append data of their own to a finished file. Fragments never say which is the last. */
const isTrailer = (type: string, before: string[]) =>
  before.includes('moov') &&
  before.includes('mdat') &&
  !before.includes('moof') &&
  !['moov', 'moof', 'mdat'].includes(type);

/** The boxes' types in file order. Throws unless they fill the file, a trailer aside. */
export async function walkBoxes(
  size: number,
  readInto: (header: Buffer, at: number) => unknown,
): Promise<string[]> {
  const header = Buffer.alloc(16);
  const types: string[] = [];
  for (let at = 0; at < size;) {
    await readInto(header.fill(0), at);
    const type = header.toString('latin1', 4, 8);
    const stated = header.readUInt32BE(0);
    // 1 means that a 64-bit length follows, and 0 that the box runs to the end of the file.
    const length = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || size - at;
    if (length < 8 || at + length > size) {
      if (isTrailer(type, types)) break;
      throw cutShort();
    }
    const isIndex = type === 'moov' || type === 'moof';
    if (types.push(type) > MAX_BOXES || (isIndex && length > MAX_INDEX_BYTES)) {
      throw new NotVideoError('The video file is too complex');
    }
    at += length;
  }
  if (!types.includes('moov') || types.lastIndexOf('moof') > types.lastIndexOf('mdat')) {
    throw cutShort();
  }
  return types;
}

export async function topLevelBoxes(path: string): Promise<string[]> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    return await walkBoxes(size, (header, at) => file.read(header, 0, header.length, at));
  } finally {
    await file.close();
  }
}
