// A playback that broke off plays as far as it goes, and grows on screen once the rest has come.
import { connect } from 'node:net';
import { HOUR } from '@fleet/core/common';
import { terminalOf } from '@fleet/protocols/jt808';
import { playBack } from '@fleet/simulator/attachments';
import { footageFrames } from '@fleet/simulator/footage';
import { openLink } from '@fleet/simulator/links';
import { addCameraVehicle } from '../apps/server/src/video/testing/dashcam';
import { expect, photograph, test } from './support';
import { expectFramesToAdvance, pictureOf } from './support/replay';

test('a short clip is asked for again, and the open player gets the whole', async ({
  page,
  server,
  org,
  open,
}) => {
  const van = await addCameraVehicle(server, org, { protocol: 'jt808' });
  const { serial, key } = van.device;
  let asks = 0;
  const link = openLink('jt808', {
    url: server.url,
    serial,
    key,
    port: server.jt808Port,
    onCommand: () => void asks++,
  });
  async function answer(ask: number, durationS: number) {
    await expect.poll(() => asks).toBe(ask);
    const source = { sim: terminalOf(serial).phone, channel: 1 };
    const socket = connect(server.jt808Port + 3, '127.0.0.1');
    await playBack(socket, source, footageFrames('road', { durationS }), 1000);
  }

  try {
    await link.report([
      { lat: 50, lon: 8, speedKmh: 60, ts: Date.now(), heading: 0, ignition: true },
    ]);
    const [clip] = await van.request(['road'], Date.now() - HOUR, 120);
    await answer(1, 40);
    await open(`/clips/${clip?.id}`);
    const note = page.getByText(
      'The device sent 40 s of the 120 s asked for. Waiting for the rest.',
    );
    await expect(note).toBeVisible();
    const picture = pictureOf(page, 'road');
    await expectFramesToAdvance(picture);
    await photograph(page, 'clip-short');

    await page.getByRole('button', { name: 'Ask again for the road clip' }).click();
    await answer(2, 120);
    await expect(note).toHaveCount(0);
    await expect
      .poll(() => picture.evaluate((video: HTMLVideoElement) => video.duration))
      .toBeCloseTo(120, 0);
  } finally {
    link.close();
  }
});
