// Chromium with hls.js, set up as in the app, noting each frame that it shows.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { chromium } from '@playwright/test';
import { launchOptions } from '../../../../../e2e/support/browser';
import { hlsSettings } from '../../../../mobile/components/video/live-surface/hls-settings';

export interface Playback {
  /** `at` is epoch milliseconds. `mark` is the x of the first white pixel in the picture's top rows. */
  frames: { at: number; mediaS: number; mark: number }[];
  /** When it ran out of video, after its first frame. */
  stalls: number[];
  errors: string[];
  width: number;
}

const PAGE = `<video muted autoplay></video><script>
async function play(url, settings, forMs) {
  while (!(await fetch(url)).ok) await new Promise((again) => setTimeout(again, 10));
  const video = document.querySelector('video');
  const row = new OffscreenCanvas(1280, 1).getContext('2d');
  const seen = { frames: [], stalls: [], errors: [] };
  video.requestVideoFrameCallback(function note(_, { mediaTime }) {
    const at = Date.now();
    let mark = -1;
    if (seen.frames.length % 25 === 0) {
      row.drawImage(video, 0, -8);
      mark = row.getImageData(0, 0, 1280, 1).data.findIndex((value, i) => i % 4 === 1 && value > 128) >> 2;
    }
    seen.frames.push({ at, mediaS: mediaTime, mark });
    video.requestVideoFrameCallback(note);
  });
  video.onwaiting = () => seen.frames.length > 1 && seen.stalls.push(Date.now());
  video.onerror = () => seen.errors.push(video.error.message);
  const hls = new Hls(settings);
  hls.on(Hls.Events.ERROR, (_, { fatal, details }) => fatal && seen.errors.push(details));
  hls.loadSource(url);
  hls.attachMedia(video);
  await new Promise((done) => setTimeout(done, forMs));
  return { ...seen, width: video.videoWidth };
}</script>`;

export async function openBrowserPlayer() {
  const site = createServer((_, response) =>
    response.setHeader('content-type', 'text/html').end(PAGE),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const browser = await chromium.launch(launchOptions);
  return {
    /** Loads a fresh page, so that the returned function starts playing at once. */
    async prepare() {
      const page = await browser.newPage();
      await page.goto(`http://127.0.0.1:${(site.address() as AddressInfo).port}`);
      await page.addScriptTag({ path: createRequire(import.meta.url).resolve('hls.js/light') });
      return (url: string, forMs: number) =>
        page
          .evaluate<Playback>(`play(...${JSON.stringify([url, hlsSettings, forMs])})`)
          .finally(() => page.close());
    },
    async close() {
      await browser.close();
      site.close();
    },
  };
}
