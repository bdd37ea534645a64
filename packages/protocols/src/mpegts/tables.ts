// The two tables that lead to a transport stream's video: programs, and one program's streams.
import type { VideoCodec } from '../h26x';
import { streamTypes } from './layout';

const codecsByStreamType: Record<number, VideoCodec> = {
  [streamTypes.avc]: 'avc',
  [streamTypes.hevc]: 'hevc',
};

const readPid = (bytes: Buffer, at: number) => bytes.readUInt16BE(at) & 0x1fff;
const readLength = (bytes: Buffer, at: number) => bytes.readUInt16BE(at) & 0x0fff;

/** A table's entries, from the payload of the packet that starts it. */
function entriesOf(payload: Buffer): Buffer {
  const section = payload.subarray(1 + (payload[0] ?? 0));
  // The length counts from byte 3, and includes a checksum of 4.
  return section.length < 8 ? Buffer.alloc(0) : section.subarray(8, readLength(section, 1) - 1);
}

/** Where the first program's own table is sent. */
export function readProgramPid(payload: Buffer): number | null {
  const entries = entriesOf(payload);
  for (let at = 0; at + 4 <= entries.length; at += 4) {
    if (entries.readUInt16BE(at) !== 0) return readPid(entries, at + 2);
  }
  return null;
}

export function readVideoStream(payload: Buffer): { pid: number; codec: VideoCodec } | null {
  const entries = entriesOf(payload);
  if (entries.length < 4) return null;
  for (let at = 4 + readLength(entries, 2); at + 5 <= entries.length;) {
    const codec = codecsByStreamType[entries.readUInt8(at)];
    if (codec) return { pid: readPid(entries, at + 1), codec };
    at += 5 + readLength(entries, at + 3);
  }
  return null;
}
