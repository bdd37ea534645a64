// Plays recorded frames to the server as JT/T 1078 packets.
import type { Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import type { VideoFrame } from '@fleet/protocols/h26x';
import { MediaPacketWriter, type MediaSource } from '@fleet/protocols/jt1078';

/** `speed` is a multiple of real time. */
export async function playBack(
  socket: Socket,
  source: MediaSource,
  frames: Iterable<VideoFrame>,
  speed: number,
): Promise<void> {
  const writer = new MediaPacketWriter(source);
  const began = performance.now();
  async function* packets() {
    let firstMs: number | undefined;
    for (const frame of frames) {
      firstMs ??= frame.timeMs;
      const earlyMs = began + (frame.timeMs - firstMs) / speed - performance.now();
      if (earlyMs > 100) await sleep(earlyMs);
      yield writer.write(frame);
    }
  }
  await pipeline(packets, socket.resume());
}
