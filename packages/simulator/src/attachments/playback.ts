// Plays recorded frames to the server as JT/T 1078 packets.
import type { Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { VideoFrame } from '@fleet/protocols/h26x';
import { MediaPacketWriter, type MediaSource } from '@fleet/protocols/jt1078';
import { paced } from '../footage';

/** `speed` is a multiple of real time. */
export async function playBack(
  socket: Socket,
  source: MediaSource,
  frames: Iterable<VideoFrame>,
  speed: number,
): Promise<void> {
  const writer = new MediaPacketWriter(source);
  async function* packets() {
    for await (const frame of paced(frames, speed)) yield writer.write(frame);
  }
  await pipeline(packets, socket.resume());
}
