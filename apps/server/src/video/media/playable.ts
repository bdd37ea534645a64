// Checks a received file frame by frame, and makes the silent, fast-start MP4 that players get.
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { roundTo, SECOND } from '@fleet/core/common';
import { detectCodec } from '@fleet/protocols/h26x';
import {
  EncodedPacketSink,
  FilePathSource,
  Input,
  MP4,
  QTFF,
  type InputVideoTrack,
} from 'mediabunny';
import { wrapBareStream } from './bare-stream';
import { topLevelBoxes } from './boxes';
import { openMp4 } from './mp4-writer';
import { cutShort, NotVideoError } from './not-video';

export interface Playable {
  /** The received file itself, where that is silent and starts fast already. */
  path: string;
  /** An MP4 of the first frame alone. */
  posterPath: string;
  durationS: number;
  /** How much of the received file comes before its first key frame, and cannot be shown. */
  skippedMs: number;
  /** The received file's extension. */
  container: string;
  codec: string;
  width: number;
  height: number;
  frameRate: number;
  hasAudio: boolean;
}

const HEAD_BYTES = 256 * 1024;
/** An hour at 60 frames a second. */
const MAX_FRAMES = 216_000;
const MAX_DURATION_S = 3600;
const notVideo = () => new NotVideoError('The file is not an MP4, H.264 or H.265 video');

/** A camera that loses power can leave a file of the right length with zeros for frames. */
export function isWholeFrame(data: Uint8Array, lengthBytes: number): boolean {
  const bytes = Buffer.from(data.buffer, data.byteOffset, data.length);
  let at = 0;
  while (at + lengthBytes < bytes.length) {
    const length = bytes.readUIntBE(at, lengthBytes);
    // Some encoders pad a frame's end with zeros.
    if (length === 0) return at > 0;
    at += lengthBytes + length;
  }
  return at > 0 && at <= bytes.length;
}

/** A file cut from a camera's ring buffer starts between key frames, which stops a browser. */
async function firstPlayable(track: InputVideoTrack) {
  const sink = new EncodedPacketSink(track);
  const first = await sink.getFirstPacket({ verifyKeyPackets: true });
  if (!first) throw cutShort();
  const next = first.type === 'key' ? null : await sink.getNextKeyPacket(first);
  return next && (await track.determinePacketType(next)) === 'key' ? next : first;
}

async function describeTrack(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new NotVideoError('The file holds no video track');
  const codec = await track.getCodec();
  const config = await track.getDecoderConfig();
  if ((codec !== 'avc' && codec !== 'hevc') || !(config?.description instanceof Uint8Array)) {
    throw new NotVideoError('The video is neither H.264 nor H.265');
  }
  const { packetCount, averagePacketRate } = await track.computePacketStats(MAX_FRAMES + 1);
  if (packetCount === 0) throw cutShort();
  const fromS = Math.max(0, await track.getFirstTimestamp());
  const toS = await track.computeDuration();
  if (packetCount > MAX_FRAMES || toS - fromS > MAX_DURATION_S) {
    throw new NotVideoError('The video is longer than an hour');
  }
  const lengthBytes = (config.description[codec === 'avc' ? 4 : 21]! & 3) + 1;
  return { track, codec, config, packetCount, averagePacketRate, fromS, toS, lengthBytes };
}

async function fromMp4(path: string, folder: string): Promise<Omit<Playable, 'container'>> {
  const boxes = await topLevelBoxes(path);
  // Reads made ahead of need can fail too; the read that needs those bytes then reports it.
  const source = new FilePathSource(path, { handleUnhandledError: () => {} });
  const input = new Input({ source, formats: [MP4, QTFF] });
  const writers = [];
  try {
    const { track, codec, config, packetCount, ...video } = await describeTrack(input);
    const opener = await firstPlayable(track);
    const startS = Math.max(0, opener.timestamp);
    const playsAsItIs =
      codec === 'avc' &&
      startS === 0 &&
      (await input.getFormat()) === MP4 &&
      (await input.getTracks()).length === 1 &&
      !boxes.includes('moof') &&
      boxes.indexOf('moov') < boxes.indexOf('mdat');

    const playPath = playsAsItIs ? path : join(folder, 'play.mp4');
    const posterPath = join(folder, 'poster.mp4');
    const transformationMatrix = await track.getTransformationMatrix();
    const create = (to: string, maximumPacketCount: number) =>
      openMp4(to, codec, config, { transformationMatrix, maximumPacketCount });
    const poster = await create(posterPath, 1);
    writers.push(poster);
    const copy = playsAsItIs ? null : await create(playPath, packetCount);
    if (copy) writers.push(copy);

    let read = 0;
    for await (const packet of new EncodedPacketSink(track).packets()) {
      if (!isWholeFrame(packet.data, video.lengthBytes)) throw cutShort();
      read++;
      if (packet.sequenceNumber === opener.sequenceNumber) {
        await poster.add(packet.clone({ timestamp: 0 }));
      }
      if (packet.sequenceNumber < opener.sequenceNumber) continue;
      await copy?.add(packet.clone({ timestamp: packet.timestamp - startS }));
    }
    if (read < packetCount) throw cutShort();
    for (const writer of writers) await writer.finish();
    return {
      path: playPath,
      posterPath,
      codec,
      durationS: roundTo(video.toS - startS, 3),
      skippedMs: (startS - video.fromS) * SECOND,
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      frameRate: roundTo(video.averagePacketRate, 2),
      hasAudio: (await input.getAudioTracks()).length > 0,
    };
  } finally {
    input.dispose();
    for (const writer of writers) await writer.abandon();
  }
}

async function headOf(path: string): Promise<Buffer> {
  const file = await open(path);
  const { buffer, bytesRead } = await file
    .read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0)
    .finally(() => file.close());
  return buffer.subarray(0, bytesRead);
}

/** The container is told from the bytes. New files go in `folder`. Throws NotVideoError. */
export async function makePlayable(
  path: string,
  folder: string,
  askedDurationS: number,
): Promise<Playable> {
  const head = await headOf(path);
  try {
    if (head.toString('latin1', 4, 8) === 'ftyp') {
      return { ...(await fromMp4(path, folder)), container: 'mp4' };
    }
    const codec = /^0000(00)*01/.test(head.toString('hex', 0, 8)) ? detectCodec(head) : null;
    if (!codec) throw notVideo();
    const wrapped = join(folder, 'wrapped.mp4');
    const { skippedMs } = await wrapBareStream({ path, codec, head, askedDurationS }, wrapped);
    const container = codec === 'avc' ? 'h264' : 'h265';
    return { ...(await fromMp4(wrapped, folder)), skippedMs, container };
  } catch (error) {
    // The parsers throw plain errors at malformed input. A failing disk is not the device's fault.
    const isOurs = error instanceof Error && 'syscall' in error;
    throw error instanceof NotVideoError || isOurs ? error : cutShort();
  }
}
