// Plays recorded frames to the server as JT/T 1078 packets.
import type { Socket } from 'node:net';
import type { VideoFrame } from '@fleet/protocols/h26x';
import { MediaPacketWriter, type MediaSource } from '@fleet/protocols/jt1078';
import { paced } from '../footage';

/**
 * `speed` is a multiple of real time. Playback has no acknowledgement and so cannot fail: the server
 * hangs up once it has enough, or asks again.
 */
export async function playBack(
  socket: Socket,
  source: MediaSource,
  frames: Iterable<VideoFrame>,
  speed: number,
): Promise<void> {
  const writer = new MediaPacketWriter(source);
  const closed = new Promise((resolve) => socket.once('close', resolve));
  socket.on('error', () => {}).resume();
  for await (const frame of paced(frames, speed)) {
    if (!socket.writable) break;
    socket.write(writer.write(frame));
  }
  socket.end();
  await closed;
}
