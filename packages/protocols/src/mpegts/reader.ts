// Cuts a transport stream into timed video frames, however its bytes are split on the way.
import { MAX_FRAME_BYTES, type VideoCodec, type VideoFrame } from '../h26x';
import { PACKET_BYTES, SYNC_BYTE, TICKS_PER_MS } from './layout';
import { readProgramPid, readVideoStream } from './tables';

export class TransportStreamError extends Error {}

/** 33 bits, cut into three by marker bits. */
const readTimeMs = (bytes: Buffer, at: number) =>
  (((bytes.readUInt8(at) >> 1) & 7) * 2 ** 30 +
    (bytes.readUInt16BE(at + 1) >> 1) * 2 ** 15 +
    (bytes.readUInt16BE(at + 3) >> 1)) /
  TICKS_PER_MS;

/** Muxers put one frame in each PES packet. One without a timestamp cannot be placed. */
function frameOf(codec: VideoCodec, pes: Buffer): VideoFrame | null {
  if (pes.length < 19 || pes.readUIntBE(0, 3) !== 1) return null;
  const timestamps = pes.readUInt8(7) >> 6;
  if (timestamps < 2) return null;
  return {
    codec,
    data: pes.subarray(9 + pes.readUInt8(8)),
    timeMs: readTimeMs(pes, 9),
    decodeMs: readTimeMs(pes, timestamps === 3 ? 14 : 9),
  };
}

export class TransportStreamReader {
  private rest: Buffer = Buffer.alloc(0);
  private programPid: number | null = null;
  private video: { pid: number; codec: VideoCodec } | null = null;
  /** The PES packet being gathered. It grows to the largest frame and is then reused. */
  private pes = Buffer.alloc(0);
  private pesSize = 0;

  /** Yields the frames that this chunk completes. Each one's bytes last until the next is taken. */
  *push(chunk: Buffer): Generator<VideoFrame> {
    const bytes = this.rest.length > 0 ? Buffer.concat([this.rest, chunk]) : chunk;
    let at = 0;
    for (; at + PACKET_BYTES <= bytes.length; at += PACKET_BYTES) {
      const header = bytes.readUInt32BE(at);
      if (header >>> 24 !== SYNC_BYTE) throw new TransportStreamError('The body is not MPEG-TS');
      const opens = (header & 0x40_0000) !== 0;
      const pid = (header >> 8) & 0x1fff;
      const start = at + 4 + (header & 0x20 ? 1 + bytes.readUInt8(at + 4) : 0);
      const end = at + PACKET_BYTES;
      if (!(header & 0x10) || start >= end) continue;
      if (pid === this.video?.pid) {
        if (opens) yield* this.end();
        if (opens || this.pesSize > 0) this.gather(bytes, start, end);
      } else if (opens && (pid === 0 || pid === this.programPid)) {
        this.readTable(pid, bytes.subarray(start, end));
      }
    }
    this.rest = Buffer.from(bytes.subarray(at));
  }

  /** Yields the last frame, whose end no following packet marks. */
  *end(): Generator<VideoFrame> {
    const frame = this.video && frameOf(this.video.codec, this.pes.subarray(0, this.pesSize));
    this.pesSize = 0;
    if (frame) yield frame;
  }

  private readTable(pid: number, payload: Buffer): void {
    if (pid === 0) {
      this.programPid = readProgramPid(payload);
      return;
    }
    this.video = readVideoStream(payload);
    if (!this.video) throw new TransportStreamError('The stream has no H.264 or H.265 video');
  }

  private gather(bytes: Buffer, start: number, end: number): void {
    const size = this.pesSize + end - start;
    if (size > MAX_FRAME_BYTES) throw new TransportStreamError('A video frame is too large');
    if (size > this.pes.length) this.pes = Buffer.concat([this.pes], Math.ceil(size * 1.5));
    this.pesSize += bytes.copy(this.pes, this.pesSize, start, end);
  }
}
