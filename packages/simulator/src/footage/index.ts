// What simulated cameras see: short loops from assets/footage, drawn by scripts/footage.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Camera } from '@fleet/core/devices';
import { KeyFrameGate, splitAccessUnits, type VideoFrame } from '@fleet/protocols/h26x';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { footageFolder } from '../../footage-folder';

/** Each second opens with a key frame. */
export const FOOTAGE_FPS = 15;

/** Where the road camera is. The cameras inside the cab see the same everywhere. */
export const sceneries = ['motorway', 'town', 'country', 'rain', 'estate'] as const;
export type Scenery = (typeof sceneries)[number];

export function footagePath(
  camera: Camera,
  extension: 'h264' | 'jpg',
  scenery: Scenery = 'motorway',
) {
  const name = camera === 'road' && scenery !== 'motorway' ? `road-${scenery}` : camera;
  return join(footageFolder, `${name}.${extension}`);
}

/** A JPEG. */
export const footageStill = (camera: Camera, scenery?: Scenery) =>
  readFileSync(footagePath(camera, 'jpg', scenery));

const loops: Record<string, Buffer[]> = {};

export interface FootageSpan {
  /** Epoch milliseconds. The same second shows the same moment on every camera. */
  fromMs?: number;
  /** Endless if left out. */
  durationS?: number;
  scenery?: Scenery;
}

/** Starts with a key frame at `fromMs`. */
export function* footageFrames(
  camera: Camera,
  { fromMs = 0, durationS = Infinity, scenery }: FootageSpan = {},
): Generator<VideoFrame> {
  const path = footagePath(camera, 'h264', scenery);
  const loop = (loops[path] ??= splitAccessUnits('avc', readFileSync(path)));
  const first = Math.floor(fromMs / 1000) * FOOTAGE_FPS;
  for (let index = 0; index < durationS * FOOTAGE_FPS; index++) {
    const data = loop[(first + index) % loop.length];
    if (data)
      yield { codec: 'avc', data, timeMs: fromMs + Math.round((index * 1000) / FOOTAGE_FPS) };
  }
}

/** Yields each frame when it is due, at `speed` times real time. */
export async function* paced<Frame extends Pick<VideoFrame, 'timeMs' | 'decodeMs'>>(
  frames: Iterable<Frame>,
  speed = 1,
): AsyncGenerator<Frame> {
  let offset: number | undefined;
  for (const frame of frames) {
    const dueMs = (frame.decodeMs ?? frame.timeMs) / speed;
    offset ??= performance.now() - dueMs;
    const earlyMs = dueMs + offset - performance.now();
    if (earlyMs > 1) await sleep(earlyMs);
    yield frame;
  }
}

export async function footageMp4(
  camera: Camera,
  span: FootageSpan & { durationS: number },
): Promise<Buffer> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const track = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(track, { frameRate: FOOTAGE_FPS });
  await output.start();
  const gate = new KeyFrameGate();
  const samples = [...footageFrames(camera, span)].flatMap((frame) => gate.accept(frame) ?? []);
  for (const [index, { data, key, config }] of samples.entries()) {
    const type = key ? 'key' : 'delta';
    const packet = new EncodedPacket(data, type, index / FOOTAGE_FPS, 1 / FOOTAGE_FPS);
    await track.add(packet, { decoderConfig: config });
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
