// A device uploading one clip in parts, going on from wherever the server says it stands.
import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TestOrg } from '@fleet/server/testing';
import { footageMp4 } from '@fleet/simulator/footage';
import { expect } from 'vitest';

export async function startClipUpload(org: TestOrg, parts: number) {
  const { device } = await org.addPairedVehicle({}, { cameras: ['road'] });
  const event = {
    id: randomUUID(),
    ts: new Date().toISOString(),
    type: 'pedestrian',
    lat: 48,
    lon: 9,
    speedKmh: 30,
  };
  const { clips } = (await (await device.api.send('POST', '/api/ingest/events', event)).json()) as {
    clips: [{ id: string }];
  };
  const [{ id }] = clips;
  const video = await footageMp4('road', { durationS: 20 });
  let acknowledged = 0;

  /** One attempt; gives its status, or 0 if the server did not answer. */
  async function sendPart(): Promise<number> {
    const end = Math.min(video.length, acknowledged + Math.ceil(video.length / parts));
    const headers = {
      'content-type': 'video/mp4',
      'content-range': `bytes ${acknowledged}-${end - 1}/${video.length}`,
    };
    const answer = await device.api
      .send('PUT', `/api/ingest/clips/${id}`, video.subarray(acknowledged, end), headers)
      .then(async (response) => ({
        status: response.status,
        received: response.ok ? ((await response.json()) as { received: number }).received : 0,
      }))
      .catch(() => ({ status: 0, received: 0 }));
    if (answer.status === 200 || answer.status === 202) {
      expect(answer.received).toBeGreaterThanOrEqual(end);
      acknowledged = end;
    }
    return answer.status;
  }

  return {
    sendPart,
    async finishAndCheck() {
      for (let status = 0; status !== 200; status = await sendPart()) {
        if (status !== 202) await sleep(50);
        expect(status === 0 || status === 202 || status >= 500).toBe(true);
      }
      const clip = (await (await org.admin.send('GET', `/api/clips/${id}`)).json()) as {
        url: string;
      };
      expect(clip).toMatchObject({
        status: 'ready',
        file: { sha256: createHash('sha256').update(video).digest('hex') },
      });
      const start = await fetch(clip.url, { headers: { range: 'bytes=4-7' } });
      expect([start.status, await start.text()]).toEqual([206, 'ftyp']);
    },
  };
}
