// Cuts a media connection's bytes into packets by their lengths, however TCP splits them.
import {
  dataTypes,
  headerSize,
  MediaFramingError,
  PACKET_MARKER,
  readSource,
  SIM_OFFSET,
  type MediaPacket,
  type SimWidth,
} from './media-packet';

const MARKER = PACKET_MARKER.readUInt32BE(0);

export class MediaPacketReader {
  private rest: Buffer = Buffer.alloc(0);

  constructor(private readonly simWidth: SimWidth) {}

  /** Yields the packets that this chunk completes, whose payloads are views into it. */
  *push(chunk: Buffer): Generator<MediaPacket> {
    const typeOffset = SIM_OFFSET + this.simWidth + 1;
    this.rest = this.rest.length > 0 ? Buffer.concat([this.rest, chunk]) : chunk;
    while (this.rest.length > typeOffset) {
      const bytes = this.rest;
      const dataType = bytes.readUInt8(typeOffset) >> 4;
      if (bytes.readUInt32BE(0) !== MARKER || dataType > dataTypes.passThrough) {
        throw new MediaFramingError('The bytes are not JT/T 1078 media packets');
      }
      const start = headerSize(this.simWidth, dataType);
      if (bytes.length < start) return;
      const end = start + bytes.readUInt16BE(start - 2);
      if (bytes.length < end) return;
      this.rest = bytes.subarray(end);
      const { sim, channel } = readSource(bytes, this.simWidth);
      const timed = dataType !== dataTypes.passThrough;
      yield {
        sim,
        channel,
        payloadCode: bytes.readUInt8(5) & 0x7f,
        dataType,
        part: bytes.readUInt8(typeOffset) & 0x0f,
        // The top 16 bits would be beyond the year 10,000, and beyond exact arithmetic.
        timeMs: timed ? bytes.readUIntBE(typeOffset + 3, 6) : 0,
        payload: bytes.subarray(start, end),
      };
    }
  }
}
