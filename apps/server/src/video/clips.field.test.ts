// Real road videos and real JT/T 1078 captures become clips, as ffmpeg and Chromium judge.
import { readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { HOUR, routeUrl } from '@fleet/core/common';
import { clipRoutes } from '@fleet/core/video';
import { startTestServer, type TestOrg, type TestServer } from '@fleet/server/testing';
import { chromium, type Browser } from '@playwright/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchOptions } from '../../../../e2e/support/browser';
import { signIn } from '../../../../e2e/support/pages';
import { expectFramesToAdvance, pictureOf } from '../../../../e2e/support/replay';
import { topLevelBoxes } from './media/boxes';
import { addCameraVehicle, bytesOf, sha256 } from './testing/dashcam';
import { judgeVideo } from './testing/judge';

const read = (...path: string[]) => readFileSync(join(process.env.FLEET_FIELD_DATA!, ...path));
const { videos } = JSON.parse(read('video', 'index.json').toString()) as {
  videos: { file: string; durationS: number; frames: number; width: number }[];
};

let server: TestServer;
let org: TestOrg;
let browser: Browser;
beforeAll(async () => {
  server = await startTestServer({ devicePorts: true });
  [org, browser] = await Promise.all([server.newOrg(), chromium.launch(launchOptions)]);
});
afterAll(() => Promise.all([browser.close(), server.close()]));

async function judgeAt(url: string | null) {
  const path = join(server.platform.scratchDir, 'played.mp4');
  writeFileSync(path, await bytesOf(await fetch(url!)));
  expect((await topLevelBoxes(path)).slice(0, 2)).toEqual(['ftyp', 'moov']);
  return judgeVideo(path);
}

test.each(videos)(
  '$file uploads in parts and plays without its sound',
  async ({ file, durationS, frames, width }) => {
    const van = await addCameraVehicle(server, org, { cameras: ['road'] });
    const { ids, eventId } = await van.raise();
    const mp4 = read('video', file);
    expect((await van.put(ids.road, mp4.subarray(0, mp4.length >> 1))).status).toBe(422);
    for (let at = 0; at < mp4.length; at += 500_000) {
      const part = mp4.subarray(at, at + 500_000);
      await van.put(ids.road, part, {}, `bytes ${at}-${at + part.length - 1}/${mp4.length}`);
    }
    const clip = await van.clip(ids.road);
    expect(clip).toMatchObject({ durationS, file: { width, hasAudio: true, sha256: sha256(mp4) } });
    expect(await judgeAt(clip.url)).toMatchObject({
      codecs: ['h264'],
      frames,
      durationS,
      errors: '',
    });
    const original = routeUrl(clipRoutes.download, { params: clip, query: { original: true } });
    expect(sha256(await bytesOf(await org.admin.send('GET', original)))).toBe(sha256(mp4));

    const page = await browser.newPage();
    await signIn(page, org.admin, `/incidents/${eventId}`);
    await expectFramesToAdvance(pictureOf(page, 'road'));
    await page.close();
  },
);

test.each([
  ['mdvr-ch1-40s', '012345678999', 270, 39.6],
  ['sim10-g711a-4s', '20232609559', 40, 3.9],
])('%s, played back, keeps its true speed', async (name, serial, frames, seconds) => {
  const van = await addCameraVehicle(server, org, { protocol: 'jt808', serial });
  const [asked] = await van.request(['road'], Date.now() - HOUR, 60);
  // The capture's sender is long gone, so the test takes the command in its place.
  const ref = { id: van.device.id, orgId: org.orgId };
  await server.fleet.commands.cancel(ref, { clipId: asked!.id });
  connect(server.jt808Port + 3, '127.0.0.1')
    .resume()
    .end(read('captures', `${name}.jt1078.bin`));
  await expect.poll(async () => (await van.clip(asked!.id)).status).toBe('ready');
  const judged = await judgeAt((await van.clip(asked!.id)).url);
  expect(judged).toMatchObject({ codecs: ['h264'], frames, errors: '' });
  expect(Math.abs(judged.durationS - seconds)).toBeLessThan(0.3);
});
