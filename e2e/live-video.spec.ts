// The Cameras tab and Live Video, with simulated dashcams and frames that really advance.
import { MINUTE, SECOND } from '@fleet/core/common';
import { cameraRoutes, streamRoutes } from '@fleet/core/streaming';
import { viewLogRoutes } from '@fleet/core/video';
import { testFrames } from '@fleet/protocols/h26x/testing';
import { onlineVehicle } from '@fleet/server/streaming/testing';
import { openDashcam, type Dashcam } from '@fleet/simulator/dashcam';
import { footageFrames, footageStill, paced } from '@fleet/simulator/footage';
import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  photograph,
  radio,
  shown,
  test as base,
  viewports,
} from './support';

type Van = Awaited<ReturnType<typeof onlineVehicle>>;

const test = base.extend<{
  dashcamIn: (protocol: 'http' | 'jt808', name?: string) => Promise<Van & { told: string[] }>;
}>({
  async dashcamIn({ server, org }, use) {
    const dashcams: Dashcam[] = [];
    await use(async (protocol, name = 'Van 12') => {
      const van = await onlineVehicle(org, { protocol }, name);
      const told: string[] = [];
      const dashcam = openDashcam(protocol, {
        ...van.device,
        url: server.url,
        port: server.jt808Port,
        onCommand: (command) =>
          told.push('camera' in command ? `${command.type} ${command.camera}` : command.type),
      });
      dashcams.push(dashcam);
      await dashcam.sendStill();
      return { ...van, told };
    });
    for (const dashcam of dashcams) dashcam.close();
  },
});

const liveAt = ({ vehicle }: Van, camera = '') =>
  `/vehicles/${vehicle.id}/live${camera && `?camera=${camera}`}`;

/** The camera's player goes on drawing new frames. */
async function expectMoving(page: Page, camera: string) {
  const video = page.getByRole('img', { name: `${camera} camera, live` }).locator('video');
  const drawn = () =>
    video.evaluate(
      (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
    );
  const before = await drawn();
  await expect.poll(drawn, { timeout: 20 * SECOND }).toBeGreaterThan(before + 10);
  expect(await video.evaluate((element: HTMLVideoElement) => element.videoWidth)).toBe(640);
}

test('the Cameras tab shows status and road pictures, filters, and starts no stream', async ({
  page,
  org,
  open,
  dashcamIn,
}) => {
  await open('/cameras');
  await expect(shown(page, 'No cameras yet')).toBeVisible();
  await photograph(page, 'cameras-empty');

  const van = await dashcamIn('http');
  const faulty = await onlineVehicle(org, {}, 'Refrigerated truck with a very long name');
  await faulty.device.api.call(cameraRoutes.reportConditions, {
    body: { cabin: 'signal_lost', dms: 'lens_blocked' },
  });
  await org.addDriver({ currentVehicleId: faulty.vehicle.id });
  const parked = await org.addPairedVehicle({ name: 'Bus 3', type: 'bus' }, { cameras: ['road'] });
  await parked.device.api.send('PUT', '/api/ingest/still', footageStill('road'));

  await expect(shown(page, '7 cameras on 3 vehicles')).toBeVisible();
  await expect(
    button(page, /: Road Online, Cabin Signal lost, Driver Lens blocked$/),
  ).toContainText('No picture yet');
  await expect(button(page, 'Bus 3: Road Offline').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await expectAccessible(page);
  await photograph(page, 'cameras');
  await button(page, /^Online/).click();
  await expect(shown(page, 'Bus 3')).toHaveCount(0);
  await field(page, 'Search vehicles').fill('bus');
  await button(page, 'Show all cameras').click();
  await expect(shown(page, 'Bus 3')).toBeVisible();
  expect([van.told, (await org.admin.call(viewLogRoutes.list)).items]).toEqual([[], []]);
});

test('a tap shows the road live; all three play at once, full screen too; leaving stops them', async ({
  page,
  open,
  dashcamIn,
}) => {
  const van = await dashcamIn('jt808');
  await open('/cameras');
  await button(page, /^Van 12/).click();
  await expectMoving(page, 'Road');
  await expect(shown(page, 'LIVE')).toBeVisible();
  await expect(shown(page, '62 km/h')).toBeVisible();
  await expectAccessible(page);
  await photograph(page, 'live-road');

  await radio(page, 'All').click();
  for (const camera of ['Road', 'Cabin', 'Driver']) await expectMoving(page, camera);
  await photograph(page, 'live-all');
  await button(page, 'Full screen').click();
  await expectMoving(page, 'Driver');
  await expect(page.getByRole('dialog').getByText('62 km/h')).toBeVisible();
  await button(page, 'Leave full screen').click();
  await expectMoving(page, 'Road');

  await button(page, 'Back').click();
  await expect
    .poll(() => van.told.filter((command) => command !== 'notice').sort())
    .toEqual(
      ['start', 'stop'].flatMap((verb) =>
        ['cabin', 'dms', 'road'].map((camera) => `stream.${verb} ${camera}`),
      ),
    );
});

test('on a phone, a camera starts from the list, and its last seconds save as a clip', async ({
  page,
  open,
  dashcamIn,
}) => {
  const van = await dashcamIn('http');
  await page.setViewportSize(viewports.narrow);
  await open(liveAt(van));
  await expect(shown(page, 'Choose a camera to watch it live')).toBeVisible();
  await photograph(page, 'live-choose');
  expect(van.told).toEqual([]);
  await button(page, /^Cabin camera/).click();
  await expectMoving(page, 'Cabin');
  await button(page, 'Save the last 30 s').click();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(/\/clips\/[\w-]+$/);
  await expect.poll(() => van.told).toContain('stream.stop cabin');
});

test('the countdown warns, Extend renews it, and the stream stops when it runs out', async ({
  page,
  server,
  open,
  dashcamIn,
}) => {
  const van = await dashcamIn('http');
  await open(liveAt(van, 'road'));
  await expectMoving(page, 'Road');
  await expect(page.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);
  const leave = (ms: number) =>
    server.platform.database.query('update streams set expires_at = $1 where end_reason is null', [
      server.clock.iso(ms),
    ]);
  await leave(25 * SECOND);
  await expect(shown(page, /about to stop/)).toBeVisible();
  await photograph(page, 'live-ending');
  await button(page, 'Extend').click();
  await expect(page.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);
  await leave(0);
  await expect(shown(page, 'Live video stops after 5 minutes unless you extend it.')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await photograph(page, 'live-ended');
  await button(page, 'Watch again').click();
  await expectMoving(page, 'Road');
});

test('a camera that is silent, drops out or sends H.265 says so, and plays once it can', async ({
  page,
  server,
  org,
  open,
}) => {
  const van = await onlineVehicle(org);
  const started = page.waitForResponse(/\/stream$/);
  await open(liveAt(van, 'road'));
  const { id } = streamRoutes.start.response.parse(await (await started).json());
  await server.platform.database.query('update uplinks set waiting_since = $1 where id = $2', [
    server.clock.iso(-MINUTE),
    id,
  ]);
  await expect(shown(page, 'The camera does not answer')).toBeVisible();
  await photograph(page, 'live-no-answer');

  for (let connection = 0; connection < 2; connection++) {
    const uplink = van.uplink(id);
    let isOn = true;
    const sending = (async () => {
      for await (const frame of paced(footageFrames('road'))) {
        if (!isOn) return uplink.end();
        uplink.send([frame]);
      }
    })();
    await expect(shown(page, 'LIVE')).toBeVisible();
    await expectMoving(page, 'Road');
    isOn = false;
    await sending;
    await expect(shown(page, 'Reconnecting…')).toBeVisible();
    await expect(shown(page, 'LIVE')).toHaveCount(0);
  }

  // Whether this browser has H.265 depends on the machine.
  await page.evaluate(() => (HTMLMediaElement.prototype.canPlayType = () => ''));
  van.uplink(id).send(testFrames(30, { codec: 'hevc' }));
  await expect(shown(page, /The camera sends H.265/)).toBeVisible();
  await photograph(page, 'live-codec');
});

test('without consent only the road plays, and with no network nothing does', async ({
  page,
  context,
  org,
  open,
  dashcamIn,
}) => {
  const van = await dashcamIn('http');
  await org.addDriver({ currentVehicleId: van.vehicle.id });
  await open(liveAt(van, 'all'));
  await expectMoving(page, 'Road');
  await expect(shown(page, 'Camera blocked')).toHaveCount(2);
  await expect(shown(page, /has not consented to monitoring. The road camera/)).toBeVisible();
  await photograph(page, 'live-blocked');
  await expect.poll(() => van.told.toSorted()).toEqual(['notice', 'stream.start road']);

  await context.setOffline(true);
  await expect(shown(page, 'Live video is disabled while you are offline')).toBeVisible();
  await expect(radio(page, 'Road')).toBeDisabled();
  await expect(page.locator('video')).toHaveCount(0);
  await photograph(page, 'live-offline');
  await context.setOffline(false);
  await expectMoving(page, 'Road');
});
