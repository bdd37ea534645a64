// Wraps a bare H.264 or H.265 file, as dashcams attach to alarms, in an MP4.
import { createReadStream } from 'node:fs';
import { SECOND } from '@fleet/core/common';
import {
  AccessUnitSplitter,
  DisplayOrder,
  statedFrameRate,
  type VideoCodec,
} from '@fleet/protocols/h26x';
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
function frameRateOf({ codec, head, askedDurationS }: BareStream, frames: number): number {
  const stated = statedFrameRate(codec, head);
  if (stated && stated >= SLOWEST_FPS && stated <= FASTEST_FPS) return stated;
  return Math.min(Math.max(frames / askedDurationS, SLOWEST_FPS), FASTEST_FPS);
}

export async function wrapBareStream(stream: BareStream, mp4Path: string) {
  const { path, codec } = stream;
  const order = new DisplayOrder(codec);
  for await (const data of accessUnits(path, codec)) order.add(data);
  const places = order.places();
  const frameMs = SECOND / frameRateOf(stream, places.length);
  const recorder = new FrameRecorder(mp4Path);
  try {
    let index = 0;
    for await (const data of accessUnits(path, codec)) {
      await recorder.add({ codec, data, timeMs: (places[index++] ?? 0) * frameMs });
    }
    await recorder.finish();
    return { skippedMs: recorder.skippedMs };
  } finally {
    await recorder.abandon();
  }
}
