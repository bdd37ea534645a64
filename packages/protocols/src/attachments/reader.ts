// Cuts an attachment connection into JT/T 808 frames and the raw chunks that travel between them.
import { decodeFrame, frameDelimiter, maxFrameBytes, u32, type Frame } from '../jt808';

export interface Chunk {
  name: string;
  offset: number;
  data: Buffer;
}

const chunkMarker = Buffer.from([0x30, 0x31, 0x63, 0x64]);
const nameBytes = 50;
const offsetAt = chunkMarker.length + nameBytes;
const chunkHeaderBytes = offsetAt + 8;

export const encodeChunk = ({ name, offset, data }: Chunk) =>
  Buffer.concat([
    chunkMarker,
    Buffer.concat([Buffer.from(name, 'latin1')], nameBytes),
    u32(offset),
    u32(data.length),
    data,
  ]);

/** Chunks have no delimiter to find again, so after this the connection is of no more use. */
export class LostFramingError extends Error {}

/** A chunk's data is handed on as it arrives, so a chunk may come out as several shorter ones. */
export class AttachmentReader {
  /** The start of a frame or of a chunk header. */
  #held: Buffer = Buffer.alloc(0);
  #open = { name: '', offset: 0, left: 0 };

  *read(bytes: Buffer): Generator<Frame | Chunk> {
    let rest = this.#held.length ? Buffer.concat([this.#held, bytes]) : bytes;
    while (rest.length > 0) {
      const { name, offset, left } = this.#open;
      if (left > 0) {
        const data = rest.subarray(0, left);
        this.#open = { name, offset: offset + data.length, left: left - data.length };
        rest = rest.subarray(data.length);
        yield { name, offset, data };
      } else if (rest[0] === frameDelimiter) {
        const end = rest.indexOf(frameDelimiter, 1);
        if ((end < 0 ? rest.length : end) > maxFrameBytes) throw new LostFramingError();
        if (end < 0) break;
        const frame = decodeFrame(rest.subarray(1, end));
        // Of two delimiters in a row, the second opens the next frame.
        rest = rest.subarray(end === 1 ? 1 : end + 1);
        if (frame) yield frame;
      } else {
        const marker = rest.subarray(0, chunkMarker.length);
        if (!marker.equals(chunkMarker.subarray(0, marker.length))) throw new LostFramingError();
        if (rest.length < chunkHeaderBytes) break;
        this.#open = {
          name: rest.toString('latin1', chunkMarker.length, offsetAt).replace(/\0+$/, ''),
          offset: rest.readUInt32BE(offsetAt),
          left: rest.readUInt32BE(offsetAt + 4),
        };
        rest = rest.subarray(chunkHeaderBytes);
      }
    }
    this.#held = rest;
  }
}
