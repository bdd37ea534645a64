// MP4's building block: a length, a four-letter type, and contents.
/** The video track's clock, in ticks per millisecond. */
export const TICKS_PER_MS = 90;

/** A number is written as 32 bits, and text as its letters. */
type Field = number | string | Buffer;

function bytesOf(field: Field): Buffer {
  if (typeof field === 'string') return Buffer.from(field, 'latin1');
  if (typeof field !== 'number') return field;
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeUInt32BE(field >>> 0);
  return bytes;
}

export function box(type: string, ...fields: Field[]): Buffer {
  const bytes = Buffer.concat([0, type, ...fields].map(bytesOf));
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

export const zeros = (count: number) => Buffer.alloc(count);
