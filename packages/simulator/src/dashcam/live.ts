// The live half of a simulated dashcam: pushes footage at its true pace while it is asked to.
import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { connect } from 'node:net';
import { pipeline } from 'node:stream/promises';
import type { Writable } from 'node:stream';
import { connect as connectTls } from 'node:tls';
import type { Camera, DeviceCommand } from '@fleet/core/devices';
import type { VideoFrame } from '@fleet/protocols/h26x';
import { MediaPacketWriter } from '@fleet/protocols/jt1078';
import { TransportStreamWriter } from '@fleet/protocols/mpegts';
import { footageFrames, paced, type Scenery } from '../footage';
import type { MediaTarget } from '../links';

function open(target: MediaTarget): {
  sink: Writable;
  writer: { write(frame: VideoFrame): Buffer };
} {
  if (target.via === 'http') {
    const request = target.url.startsWith('https:') ? httpsRequest : httpRequest;
    const headers = { ...target.headers, 'content-type': 'video/mp2t' };
    const sink = request(target.url, { method: 'PUT', headers, agent: false });
    sink.on('response', () => sink.destroy());
    return { sink, writer: new TransportStreamWriter() };
  }
  const { host, port, terminal, channel } = target;
  const sink = (target.tls ? connectTls({ host, port }) : connect({ host, port })).resume();
  return { sink, writer: new MediaPacketWriter({ sim: terminal.phone, channel }) };
}

/** Ends when the frames do, the server hangs up or `stop` is signalled. */
export async function pushLive(
  target: MediaTarget,
  frames: Iterable<VideoFrame> | AsyncIterable<VideoFrame>,
  stop?: AbortSignal,
) {
  const { sink, writer } = open(target);
  async function* packets() {
    for await (const frame of frames) yield writer.write(frame);
  }
  // As with a real camera, a broken uplink simply ends; the server asks again if it wants to.
  await pipeline(packets, sink, { signal: stop }).catch(() => {});
}

export function openLiveCameras(scenery?: Scenery) {
  const running = new Map<Camera, AbortController>();
  return {
    obey(command: DeviceCommand, target: MediaTarget | null) {
      if (command.type !== 'stream.start' && command.type !== 'stream.stop') return;
      running.get(command.camera)?.abort();
      if (command.type === 'stream.stop' || !target) return;
      const uplink = new AbortController();
      running.set(command.camera, uplink);
      const frames = paced(footageFrames(command.camera, { fromMs: Date.now(), scenery }));
      void pushLive(target, frames, uplink.signal);
    },
    close() {
      for (const uplink of running.values()) uplink.abort();
    },
  };
}
