// Recorded video as people use it: replay, evidence, requests, the library and the privacy screens.
import { DAY, HOUR, MINUTE, toIso } from '@fleet/core/common';
import { driverRoutes } from '@fleet/core/fleet';
import { clipRoutes } from '@fleet/core/video';
import { FOOTAGE_FPS, footageMp4 } from '@fleet/simulator/footage';
import { unzipSync } from 'fflate';
import { addCameraVehicle } from '../apps/server/src/video/testing/dashcam';
import { clipLeads, stageIncident } from '../apps/server/src/video/testing/incident';
import {
  button,
  choose,
  expect,
  expectAccessible,
  field,
  photograph,
  savedBy,
  shown,
  test,
  viewports,
} from './support';
import { expectFramesToAdvance, pictureOf, secondsShown } from './support/replay';

test('cameras, speed and map move together, frame by frame and in slow motion', async ({
  page,
  server,
  org,
  open,
}) => {
  const { eventId } = await stageIncident(server, org);
  await open(`/incidents/${eventId}`);
  for (const camera of Object.keys(clipLeads)) await expectFramesToAdvance(pictureOf(page, camera));
  const marker = page.getByRole('img', { name: 'Vehicle', exact: true });

  const sinceEvent = () =>
    Promise.all(
      Object.entries(clipLeads).map(
        async ([camera, lead]) => (await secondsShown(pictureOf(page, camera))) - lead,
      ),
    );
  const allAt = (seconds: number) => Array(3).fill(expect.closeTo(seconds, 2));
  await button(page, 'Go to the event').click();
  await expect.poll(sinceEvent).toEqual(allAt(0));
  await expect(page.getByTestId('replay-speed')).toHaveText('56 km/h');
  await expect(shown(page, '1800 ms')).toBeVisible();
  await photograph(page, 'incident');
  await expectAccessible(page);

  await button(page, 'Next frame').click();
  await button(page, 'Next frame').click();
  await button(page, 'Previous frame').click();
  await expect.poll(sinceEvent).toEqual(allAt(1.5 / FOOTAGE_FPS));
  await page.getByRole('slider', { name: 'Timeline' }).press('ArrowRight');
  await expect.poll(sinceEvent).toEqual(allAt(1 + 1.5 / FOOTAGE_FPS));

  const eventPin = await page.locator('.fleet-map-pin[data-kind=event]').boundingBox();
  await expect.poll(async () => (await marker.boundingBox())?.x).toBeGreaterThan(eventPin.x);

  await page.getByRole('radio', { name: 'Cabin' }).click();
  await expect(page.locator('video')).toHaveCount(1);
  await button(page, /^Playback speed/).click();
  await button(page, 'Play').click();
  await expect(pictureOf(page, 'cabin')).toHaveJSProperty('playbackRate', 0.5);
  await page.getByRole('radio', { name: 'All' }).click();
  await expectFramesToAdvance(pictureOf(page, 'road'));
  await button(page, 'Pause').click();
  await expect(async () => {
    const seconds = await sinceEvent();
    expect(seconds).toEqual(allAt(seconds[1]));
  }).toPass({ timeout: 20_000 });

  await page.getByRole('slider', { name: 'Timeline' }).click({ position: { x: 10, y: 20 } });
  await expect(shown(page, 'No footage at this moment')).toHaveCount(3);
  await page.setViewportSize(viewports.narrow);
  await expect
    .poll(() => page.evaluate('document.documentElement.scrollWidth'))
    .toBe(viewports.narrow.width);
});

test('an incident is extended, held and exported, and the view log tells', async ({
  page,
  server,
  org,
  open,
}) => {
  const van = await stageIncident(server, org);
  await open(`/incidents/${van.eventId}`);
  await button(page, 'Request extra clip (±60 s)').click();
  await expect(shown(page, 'The vehicle has been asked.')).toHaveCount(3);
  // The cabin's breaks off before the event, so it must not replace the clip that shows it.
  for (const [camera, durationS] of [
    ['cabin', 40],
    ['road', 120],
  ] as const) {
    const { items } = await org.admin.call(clipRoutes.list, { query: { type: 'extra', camera } });
    await van.put(items[0]!.id, await footageMp4(camera, { durationS }));
  }
  await expect(pictureOf(page, 'road')).toHaveJSProperty('duration', 120);
  await expect(pictureOf(page, 'cabin')).toHaveJSProperty('duration', clipLeads.cabin + 10);
  await expectFramesToAdvance(pictureOf(page, 'road'));

  await page.getByRole('switch', { name: 'Hold' }).click();
  await expect(page.getByRole('switch', { name: 'Hold' })).toBeChecked();
  await page.setViewportSize(viewports.phone);
  await button(page, 'Download ZIP').scrollIntoViewIfNeeded();
  await photograph(page, 'incident-evidence');
  await button(page, 'Download ZIP').click();
  const saved = await savedBy(shown(page, 'Without sound'));
  expect(saved.name).toMatch(/^Van-12_\d{8}T\d{6}Z_fatigue.zip$/);
  expect(Object.keys(unzipSync(saved.bytes))).toHaveLength(9);

  await page.goto('/view-log');
  await expect(shown(page, 'Test Admin played a clip')).toHaveCount(4);
  await expect(shown(page, 'Test Admin exported an incident')).toBeVisible();
  await photograph(page, 'view-log');
  await expectAccessible(page);
  await choose(page, 'Action', 'Placed a hold');
  await expect(shown(page, /^Test Admin \w+ a/)).toHaveText(['Test Admin placed a hold']);
  await open('/view-log', await org.addUser('safety'));
  await expect(shown(page, "You don't have permission")).toBeVisible();
});

test('a note being written outlasts the arrival of the footage and a change of layout', async ({
  page,
  server,
  org,
  open,
}) => {
  const { eventId } = await stageIncident(server, org);
  let letThrough = () => {};
  const isLetThrough = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route(/\/evidence$/, (route) => isLetThrough.then(() => route.continue()));
  await open(`/incidents/${eventId}`);
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Phoned the driver');
  letThrough();
  await expect(page.locator('video')).toHaveCount(3);
  await page.setViewportSize(viewports.phone);
  await button(page, 'Save note').click();
  await expect(page.getByTestId('log-entry')).toContainText(['Phoned the driver']);
});

test('requested footage waits for the vehicle, plays, and is found in the library', async ({
  page,
  server,
  org,
  open,
}) => {
  const van = await addCameraVehicle(server, org, {}, 'Van 3');
  await open('/clips');
  await expect(shown(page, 'No clips yet')).toBeVisible();
  await page.goto(`/footage/new?vehicleId=${van.vehicle.id}&at=${toIso(Date.now() + HOUR)}`);
  await button(page, 'Cabin').click();
  await page.getByRole('radio', { name: '1 min', exact: true }).click();
  await button(page, 'Request footage').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a time that has passed');
  const start = toIso(Date.now() - 2 * DAY).slice(0, 16);
  await field(page, 'Start').fill(start);
  await photograph(page, 'footage-request');
  await expectAccessible(page);
  await button(page, 'Request footage').click();
  await expect(page.getByTestId('pane-road')).toContainText(
    'Waiting for the vehicle to come online.',
  );
  await photograph(page, 'clip-waiting');

  const { items } = await org.admin.call(clipRoutes.list);
  const asked = { startTs: `${start}:00.000Z`, durationS: 60 };
  expect(items).toMatchObject([asked, asked]);
  for (const { id, camera } of items) await van.put(id, await footageMp4(camera, asked));
  await expectFramesToAdvance(pictureOf(page, 'cabin'));
  await photograph(page, 'clip');

  await van.record(Date.now() - HOUR, 'pedestrian');
  await van.raise(Date.now(), 'distraction');
  await page.goto('/clips');
  await expect(shown(page, /^Van 3 · /)).toHaveCount(3);
  await expect(page.locator('video')).toHaveCount(2);
  await photograph(page, 'clip-library');
  await expectAccessible(page);
  await choose(page, 'Type', 'Pedestrian');
  await choose(page, 'Camera', 'Driver');
  await expect(page.getByRole('button', { name: /Van 3 · / })).toHaveText([/Pedestrian/]);
  await expect(shown(page, 'Road')).toHaveCount(0);
  await shown(page, /^Van 3 · /).click();
  await shown(page, 'Open the incident').click();
  await expect(page).toHaveURL(/incidents/);
});

test('the consent block says why, and an admin clears what outlasts the driver', async ({
  page,
  server,
  org,
  open,
}) => {
  const van = await addCameraVehicle(server, org);
  const driver = await org.addDriver({ currentVehicleId: van.vehicle.id });
  const { eventId } = await van.record();
  await open(`/incidents/${eventId}`);
  await expect(shown(page, /blocked because the driver has not consented/)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(1);
  await expect(page.getByText(driver.name)).toHaveCount(0);
  await photograph(page, 'incident-blocked');

  await org.admin.call(driverRoutes.update, {
    params: { id: driver.id },
    body: { currentVehicleId: null },
  });
  await page.goto(`/vehicles/${van.vehicle.id}`);
  await button(page, 'Clear block').click();
  await field(page, 'Reason').fill('The driver has left');
  await photograph(page, 'clear-block');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear block' }).click();
  await expect(shown(page, 'Inward cameras blocked')).toHaveCount(0);
  await page.goto('/view-log');
  await expect(shown(page, '“The driver has left”')).toBeVisible();
});

test('an open clip stays playable past its five minutes, and a missing one is lost at 24 h', async ({
  page,
  server,
  org,
  open,
}) => {
  const van = await addCameraVehicle(server, org);
  const { eventId, ids } = await van.raise();
  await van.put(ids.road, await footageMp4('road', { durationS: 20 }));
  await page.clock.install();
  await open(`/incidents/${eventId}`);
  const picture = pictureOf(page, 'road');
  await expectFramesToAdvance(picture);
  const address = await picture.getAttribute('src');
  server.clock.advance(4 * MINUTE);
  await Promise.all([page.waitForResponse(/renew$/), page.clock.fastForward(2 * MINUTE)]);
  server.clock.advance(4 * MINUTE);
  expect((await page.request.get(address!)).status()).toBe(200);
  await expect(picture).toHaveAttribute('src', address!);

  server.clock.advance(DAY);
  await page.clock.fastForward(MINUTE);
  await expect(shown(page, 'Clip lost')).toHaveCount(2);
  await photograph(page, 'incident-lost');
  await button(page, 'Ask again for the cabin clip').click();
  await expect(page.getByTestId('pane-cabin')).toContainText('Clip not yet available');
});
