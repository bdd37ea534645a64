// Joins media packets into video frames. Audio and pass-through data go no further than this.
import { MAX_FRAME_BYTES, type VideoCodec, type VideoFrame } from '../h26x';
import {
  dataTypes,
  MediaFramingError,
  partFlags,
  videoPayloadCodes,
  type MediaPacket,
} from './media-packet';

export interface ChannelFrame extends VideoFrame {
  channel: number;
}

/** The camera sends video that is neither H.264 nor H.265, such as AVS or SVAC. */
export class UnsupportedCodecError extends MediaFramingError {}

function codecOf(payloadCode: number): VideoCodec {
  if (payloadCode === videoPayloadCodes.avc) return 'avc';
  if (payloadCode === videoPayloadCodes.hevc) return 'hevc';
  throw new UnsupportedCodecError(`Video format ${payloadCode} is neither H.264 nor H.265`);
}

/** More parts than the largest frame needs at the standard's 950 bytes each. */
const MAX_PARTS = 8192;

/** Feed it only channels that were asked for: each holds up to one frame in memory. */
export class FrameAssembler {
  private readonly unfinished = new Map<
    number,
    { timeMs: number; parts: Buffer[]; size: number }
  >();

  /** The frame that this packet completes. One that lacks its first or last part is dropped. */
  push({
    channel,
    dataType,
    part,
    payload,
    payloadCode,
    timeMs,
  }: MediaPacket): ChannelFrame | null {
    if (dataType > dataTypes.bFrame) return null;
    const codec = codecOf(payloadCode);
    if (part === partFlags.whole || part === partFlags.first) {
      this.unfinished.set(channel, { timeMs, parts: [], size: 0 });
    }
    const frame = this.unfinished.get(channel);
    if (!frame) return null;
    frame.parts.push(payload);
    frame.size += payload.length;
    if (frame.size > MAX_FRAME_BYTES || frame.parts.length > MAX_PARTS) {
      throw new MediaFramingError('A video frame is too large');
    }
    if (part !== partFlags.whole && part !== partFlags.last) return null;
    this.unfinished.delete(channel);
    return { channel, codec, timeMs: frame.timeMs, data: Buffer.concat(frame.parts, frame.size) };
  }
}
