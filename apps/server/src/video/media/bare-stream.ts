// Wraps a bare H.264 or H.265 file, as dashcams attach to alarms, in an MP4.
import { createReadStream } from 'node:fs';
import { SECOND } from '@fleet/core/common';
import { AccessUnitSplitter, statedFrameRate, type VideoCodec } from '@fleet/protocols/h26x';
import { FrameRecorder } from './frame-recorder';

const SLOWEST_FPS = 5;
const FASTEST_FPS = 60;

async function* accessUnits(path: string, codec: VideoCodec): AsyncGenerator<Buffer> {
  const splitter = new AccessUnitSplitter(codec);
  for await (const chunk of createReadStream(path)) yield* splitter.push(chunk as Buffer);
  yield* splitter.end();
}

export interface BareStream {
  path: string;
  codec: VideoCodec;
  /** The file's first bytes, which hold its parameter sets. */
  head: Buffer;
  askedDurationS: number;
}

/** Such a file has no timestamps, and the rate that it states is often absent or absurd. */
async function frameRateOf({ path, codec, head, askedDurationS }: BareStream): Promise<number> {
  const stated = statedFrameRate(codec, head);
  if (stated && stated >= SLOWEST_FPS && stated <= FASTEST_FPS) return stated;
  let frames = 0;
  for (const units = accessUnits(path, codec); !(await units.next()).done;) frames++;
  return Math.min(Math.max(frames / askedDurationS, SLOWEST_FPS), FASTEST_FPS);
}

export async function wrapBareStream(stream: BareStream, mp4Path: string): Promise<void> {
  const frameMs = SECOND / (await frameRateOf(stream));
  const recorder = new FrameRecorder(mp4Path);
  try {
    let index = 0;
    for await (const data of accessUnits(stream.path, stream.codec)) {
      await recorder.add({ codec: stream.codec, data, timeMs: index++ * frameMs });
    }
    await recorder.finish();
  } finally {
    await recorder.abandon();
  }
}
