// The device's side: wraps frames in transport packets at once, without holding any back.
import { crc32mpeg2 } from 'crc';
import { isKeyFrame, type VideoFrame } from '../h26x';
import { PACKET_BYTES, streamTypes, SYNC_BYTE, TICKS_PER_MS } from './layout';

const PROGRAM_PID = 0x1000;
const VIDEO_PID = 0x100;
const PAYLOAD_BYTES = PACKET_BYTES - 4;

const pidBytes = (pid: number) => [0xe0 | (pid >> 8), pid & 0xff];

function table(id: number, entries: number[]): Buffer {
  const section = Buffer.from([id, 0xb0, entries.length + 9, 0, 1, 0xc1, 0, 0, ...entries]);
  const payload = Buffer.concat([Buffer.of(0), section, Buffer.alloc(4)]);
  payload.writeUInt32BE(crc32mpeg2(section) >>> 0, 1 + section.length);
  return payload;
}

function timestamp(prefix: number, ms: number): Buffer {
  const ticks = Math.round(ms * TICKS_PER_MS) % 2 ** 33;
  const bytes = Buffer.of((prefix << 4) | (Math.floor(ticks / 2 ** 30) << 1) | 1, 0, 0, 0, 0);
  bytes.writeUInt16BE(((Math.floor(ticks / 2 ** 15) % 2 ** 15) << 1) | 1, 1);
  bytes.writeUInt16BE(((ticks % 2 ** 15) << 1) | 1, 3);
  return bytes;
}

/** It sends no program clock, which a reader that goes by timestamps has no use for. */
export class TransportStreamWriter {
  private readonly counters = new Map<number, number>();

  /** All the packets of one frame. The tables are repeated before each key frame. */
  write(frame: VideoFrame): Buffer {
    const pes = Buffer.concat([
      Buffer.of(0, 0, 1, 0xe0, 0, 0, 0x80, 0xc0, 10),
      timestamp(3, frame.timeMs),
      timestamp(1, frame.decodeMs ?? frame.timeMs),
      frame.data,
    ]);
    if (this.counters.size > 0 && !isKeyFrame(frame)) return this.packets(VIDEO_PID, pes);
    const video = [streamTypes[frame.codec], ...pidBytes(VIDEO_PID), 0xf0, 0];
    return Buffer.concat([
      this.packets(0, table(0, [0, 1, ...pidBytes(PROGRAM_PID)])),
      this.packets(PROGRAM_PID, table(2, [0xff, 0xff, 0xf0, 0, ...video])),
      this.packets(VIDEO_PID, pes),
    ]);
  }

  private packets(pid: number, payload: Buffer): Buffer {
    const count = Math.ceil(payload.length / PAYLOAD_BYTES);
    const bytes = Buffer.alloc(count * PACKET_BYTES, 0xff);
    const counter = this.counters.get(pid) ?? 0;
    for (let index = 0; index < count; index++) {
      const piece = payload.subarray(index * PAYLOAD_BYTES, (index + 1) * PAYLOAD_BYTES);
      const stuffing = PAYLOAD_BYTES - piece.length;
      let at = bytes.writeUInt8(SYNC_BYTE, index * PACKET_BYTES);
      at = bytes.writeUInt16BE((index === 0 ? 0x4000 : 0) | pid, at);
      at = bytes.writeUInt8((stuffing > 0 ? 0x30 : 0x10) | ((counter + index) & 0x0f), at);
      if (stuffing > 0) bytes.writeUInt16BE((stuffing - 1) << 8, at);
      piece.copy(bytes, at + stuffing);
    }
    this.counters.set(pid, counter + count);
    return bytes;
  }
}
