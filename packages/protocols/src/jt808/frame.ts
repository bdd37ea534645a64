// JT/T 808 framing: delimiters, escapes, checksum, and the 2013 and 2019 headers.

/** How a device names itself in every header. Answers repeat it. */
export interface Terminal {
  /** The phone field in hex: 12 digits, or 20 under the 2019 header. */
  phone: string;
  /** The 2019 header's version byte; null under the older header. */
  version: number | null;
}

export interface Frame extends Terminal {
  messageId: number;
  sequence: number;
  /** Set on each part of a split message; `number` counts from 1. */
  part?: { count: number; number: number } | undefined;
  body: Buffer;
}

export const frameDelimiter = 0x7e;
export const maxBodyBytes = 1023;
/** The longest header, body and checksum, all escaped, with both delimiters. */
export const maxFrameBytes = 2092;

const escapeByte = 0x7d;
const encryptionBits = 0x1c00;
const splitBit = 0x2000;
const versionBit = 0x4000;

function xorOf(bytes: Buffer, length: number): number {
  let sum = 0;
  for (let at = 0; at < length; at++) sum ^= bytes[at]!;
  return sum;
}

function unescaped(wire: Buffer): Buffer | null {
  if (!wire.includes(escapeByte)) return wire;
  const plain = Buffer.allocUnsafe(wire.length);
  let length = 0;
  for (let at = 0; at < wire.length; at++) {
    let byte = wire[at]!;
    if (byte === escapeByte) {
      const partner = wire[++at];
      if (partner !== 1 && partner !== 2) return null;
      byte += partner - 1;
    }
    plain[length++] = byte;
  }
  return plain.subarray(0, length);
}

const needsEscape = (byte: number) => byte === escapeByte || byte === frameDelimiter;

function delimited(plain: Buffer, plainLength: number): Buffer {
  let escapes = 0;
  for (let at = 0; at < plainLength; at++) if (needsEscape(plain[at]!)) escapes++;
  const wire = Buffer.allocUnsafe(plainLength + escapes + 2);
  let length = 0;
  wire[length++] = frameDelimiter;
  for (let at = 0; at < plainLength; at++) {
    const byte = plain[at]!;
    if (needsEscape(byte)) wire[length++] = escapeByte;
    wire[length++] = needsEscape(byte) ? byte - escapeByte + 1 : byte;
  }
  wire[length] = frameDelimiter;
  return wire;
}

/** Reads the bytes between two delimiters. Null if they are damaged or encrypted. */
export function decodeFrame(wire: Buffer): Frame | null {
  const plain = unescaped(wire);
  if (!plain || plain.length < 13 || xorOf(plain, plain.length) !== 0) return null;
  const properties = plain.readUInt16BE(2);
  const is2019 = (properties & versionBit) !== 0;
  const isSplit = (properties & splitBit) !== 0;
  const sequenceAt = is2019 ? 15 : 10;
  const bodyAt = sequenceAt + (isSplit ? 6 : 2);
  const bodyEnd = bodyAt + (properties & maxBodyBytes);
  if (bodyEnd !== plain.length - 1 || properties & encryptionBits) return null;
  return {
    messageId: plain.readUInt16BE(0),
    phone: plain.toString('hex', is2019 ? 5 : 4, sequenceAt),
    version: is2019 ? plain[4]! : null,
    sequence: plain.readUInt16BE(sequenceAt),
    part: isSplit
      ? { count: plain.readUInt16BE(sequenceAt + 2), number: plain.readUInt16BE(sequenceAt + 4) }
      : undefined,
    body: plain.subarray(bodyAt, bodyEnd),
  };
}

/** Frames are laid out here before they are escaped, since a Buffer is costly to make. */
const draft = Buffer.alloc(maxFrameBytes);

/** The frame as it goes on the wire, with both delimiters. */
export function encodeFrame({ messageId, phone, version, sequence, part, body }: Frame): Buffer {
  if (body.length > maxBodyBytes) throw new RangeError(`A ${body.length}-byte body must be split`);
  const is2019 = version !== null;
  const sequenceAt = is2019 ? 15 : 10;
  const bodyAt = sequenceAt + (part ? 6 : 2);
  const bodyEnd = bodyAt + body.length;
  draft.writeUInt16BE(messageId, 0);
  draft.writeUInt16BE(body.length | (part ? splitBit : 0) | (is2019 ? versionBit : 0), 2);
  if (is2019) draft[4] = version;
  const phoneAt = is2019 ? 5 : 4;
  const written = draft.write(phone, phoneAt, sequenceAt - phoneAt, 'hex');
  for (let at = phoneAt + written; at < sequenceAt; at++) draft[at] = 0;
  draft.writeUInt16BE(sequence & 0xffff, sequenceAt);
  if (part) {
    draft.writeUInt16BE(part.count, sequenceAt + 2);
    draft.writeUInt16BE(part.number, sequenceAt + 4);
  }
  draft.set(body, bodyAt);
  draft[bodyEnd] = xorOf(draft, bodyEnd);
  return delimited(draft, bodyEnd + 1);
}

const noBytes = Buffer.alloc(0);

/** Cuts a byte stream into frames. Whatever lies between two delimiters stands or falls alone. */
export class FrameReader {
  /** Pieces dropped so far. */
  damaged = 0;
  /** Bytes since the last delimiter; null while skipping to the next one. */
  #open: Buffer | null = null;

  /** Decodes lazily, so finish with one chunk before passing the next. */
  *read(chunk: Buffer): Generator<Frame> {
    let from = 0;
    for (let at; (at = chunk.indexOf(frameDelimiter, from)) >= 0; from = at + 1) {
      const open = this.#open;
      this.#open = noBytes;
      if (!open || open.length + at === from) continue;
      const rest = chunk.subarray(from, at);
      const frame = decodeFrame(open.length ? Buffer.concat([open, rest]) : rest);
      if (frame) yield frame;
      else this.damaged++;
    }
    if (!this.#open || from === chunk.length) return;
    const fits = this.#open.length + chunk.length - from <= maxFrameBytes;
    this.#open = fits ? Buffer.concat([this.#open, chunk.subarray(from)]) : null;
    if (!fits) this.damaged++;
  }
}
