// Pictures that a JT/T 808 device sends on its main connection (0x0801), and its recording list.
import { readTime, u16, u32, u8 } from './fields';

export interface MediaUpload {
  mediaId: number;
  channel: number;
  /** Null for sound, video and other picture formats. */
  jpeg: Buffer | null;
}

const headBytes = 8;
const positionBytes = 28;

/** Also reads the first part of a split upload. */
export function decodeMediaUpload(body: Buffer): MediaUpload | null {
  if (body.length < headBytes) return null;
  // The 2011 edition has no position before the data.
  const jpegAt = [headBytes, headBytes + positionBytes].find(
    (at) => body[at] === 0xff && body[at + 1] === 0xd8 && body[at + 2] === 0xff,
  );
  return {
    mediaId: body.readUInt32BE(0),
    channel: body[7]!,
    jpeg: jpegAt ? body.subarray(jpegAt) : null,
  };
}

export const encodeMediaUpload = ({ mediaId, channel, jpeg }: MediaUpload & { jpeg: Buffer }) =>
  Buffer.concat([u32(mediaId), u8(0, 0, 0, channel), Buffer.alloc(positionBytes), jpeg]);

/** The body of 0x8800. */
export function encodeMediaReply(mediaId: number, missingParts: number[] = []): Buffer {
  const listed = missingParts.slice(0, 255);
  return Buffer.concat([
    u32(mediaId),
    ...(listed.length ? [u8(listed.length), ...listed.map(u16)] : []),
  ]);
}

const recordingBytes = 28;

/** The body of 0x1205, which answers a playback request. */
export function decodeRecordingList(body: Buffer, utcOffsetMin: number) {
  if (body.length < 6) return null;
  const recordings = [];
  for (let at = 6; at + recordingBytes <= body.length; at += recordingBytes) {
    recordings.push({
      channel: body[at]!,
      from: readTime(body, at + 1, utcOffsetMin),
      to: readTime(body, at + 7, utcOffsetMin),
      bytes: body.readUInt32BE(at + 24),
    });
  }
  return { sequence: body.readUInt16BE(0), recordings };
}
