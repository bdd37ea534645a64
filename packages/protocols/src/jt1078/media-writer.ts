// The device's side: cuts frames into media packets.
import { isKeyFrame, type VideoFrame } from '../h26x';
import {
  dataTypes,
  headerSize,
  PACKET_MARKER,
  partFlags,
  SIM_OFFSET,
  videoPayloadCodes,
  type MediaSource,
  type SimWidth,
} from './media-packet';

const MAX_PAYLOAD = 950;

function partFlag(first: boolean, last: boolean): number {
  if (first) return last ? partFlags.whole : partFlags.first;
  return last ? partFlags.last : partFlags.middle;
}

const interval = (ms: number) => Math.min(Math.max(ms, 0), 0xffff);

export class MediaPacketWriter {
  private readonly sim: Buffer;
  private sequence = 0;
  private lastKeyMs = Infinity;
  private lastFrameMs = Infinity;

  constructor(
    private readonly source: MediaSource,
    private readonly simWidth: SimWidth = source.sim.length > 12 ? 10 : 6,
  ) {
    this.sim = Buffer.from(source.sim.padStart(simWidth * 2, '0'), 'hex');
  }

  /** All the packets of one frame, ready to send. */
  write(frame: VideoFrame): Buffer {
    const key = isKeyFrame(frame);
    const dataType = key ? dataTypes.keyFrame : dataTypes.pFrame;
    const timeMs = Math.round(frame.timeMs);
    const pieces: Buffer[] = [];
    for (let start = 0; start < frame.data.length; start += MAX_PAYLOAD) {
      const payload = frame.data.subarray(start, start + MAX_PAYLOAD);
      const last = start + MAX_PAYLOAD >= frame.data.length;
      const header = Buffer.alloc(headerSize(this.simWidth, dataType));
      PACKET_MARKER.copy(header);
      header.writeUInt8(0x81, 4);
      header.writeUInt8((last ? 0x80 : 0) | videoPayloadCodes[frame.codec], 5);
      header.writeUInt16BE(this.sequence++ & 0xffff, 6);
      let at = SIM_OFFSET + this.sim.copy(header, SIM_OFFSET);
      at = header.writeUInt8(this.source.channel, at);
      at = header.writeUInt8((dataType << 4) | partFlag(start === 0, last), at);
      at = header.writeBigUInt64BE(BigInt(timeMs), at);
      at = header.writeUInt16BE(interval(timeMs - this.lastKeyMs), at);
      at = header.writeUInt16BE(interval(timeMs - this.lastFrameMs), at);
      header.writeUInt16BE(payload.length, at);
      pieces.push(header, payload);
    }
    if (key) this.lastKeyMs = timeMs;
    this.lastFrameMs = timeMs;
    return Buffer.concat(pieces);
  }
}
