// A device that uses the server's own HTTP API.
import { setMaxListeners } from 'node:events';
import { slicesOf } from '@fleet/core/common';
import { deviceCommandSchema, type Camera, type DeviceCommand } from '@fleet/core/devices';
import { RefusedError, type DeviceLink, type LinkOptions, type MediaTarget } from './link';
import { requestUntilAcknowledged } from './retry';

const positionsPerRequest = 5_000;
const eventClipMarginMs = 10_000;
const iso = (ts: number) => new Date(ts).toISOString();
const withoutNulls = (_: string, value: unknown) => value ?? undefined;

export function openHttpLink({ url, key, onCommand }: LinkOptions): DeviceLink {
  const life = new AbortController();
  setMaxListeners(0, life.signal);
  const headers = { authorization: `Bearer ${key}` };
  const ingestUrl = (path: string) => `${url}/api/ingest/${path}`;
  const post = (path: string, body: object) =>
    requestUntilAcknowledged(life.signal, ingestUrl(path), {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body, withoutNulls),
    });

  // An event's clips can be named both in its answer and by a command.
  const clipsAsked = new Set<string>();
  function obey(command: DeviceCommand) {
    let target: MediaTarget | null = null;
    if (command.type === 'stream.start') {
      target = { via: 'http', url: ingestUrl(`streams/${command.streamId}`), headers };
    } else if (command.type === 'clip.upload') {
      if (clipsAsked.has(command.clipId)) return;
      clipsAsked.add(command.clipId);
      target = { via: 'http', url: ingestUrl(`clips/${command.clipId}`), headers };
    }
    onCommand?.(command, target);
  }

  async function pollCommands() {
    let ack = 'none';
    const poll = () =>
      requestUntilAcknowledged(life.signal, ingestUrl(`commands?wait=25&ack=${ack}`), { headers });
    for (let answer; (answer = await poll()) !== null;) {
      const { items } = JSON.parse(answer) as { items: { id: string }[] };
      ack = items.map(({ id }) => id).join() || 'none';
      for (const item of items) obey(deviceCommandSchema.parse(item));
    }
  }
  if (onCommand) {
    pollCommands().catch((error: unknown) => {
      // A revoked key ends polling; the next report shows the refusal to the caller.
      if (!(error instanceof RefusedError)) throw error;
    });
  }

  return {
    async report(positions) {
      for (const slice of slicesOf(positions, positionsPerRequest)) {
        // The API writes "no fix" as 0,0.
        const reports = slice.map((p) => ({
          ...p,
          ts: iso(p.ts),
          lat: p.lat ?? 0,
          lon: p.lon ?? 0,
        }));
        await post('positions', { positions: reports });
      }
    },
    async raise({ key: id, attachments: _, ...alarm }) {
      const answer = await post('events', { ...alarm, id, ts: iso(alarm.ts) });
      if (answer === null) return;
      const { clips } = JSON.parse(answer) as { clips: { id: string; camera: Camera }[] };
      const span = {
        from: iso(alarm.ts - eventClipMarginMs),
        to: iso(alarm.ts + eventClipMarginMs),
      };
      for (const { id: clipId, camera } of clips)
        obey({ type: 'clip.upload', clipId, camera, ...span });
    },
    close: () => life.abort(),
  };
}
