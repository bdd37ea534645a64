import { DAY, dayOf, HOUR, MINUTE, SECOND, toIso } from '@fleet/core/common';
import { Journey } from '@fleet/core/testing';
import { displace, placeRoutes } from '@fleet/core/tracking';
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
import { drawingMap, expectAt, marker, report } from './support/map';

const HOME = { lat: 52.5, lon: 13.4 };
const yesterday = () => dayOf(Date.now() - DAY, 'UTC');
const nineOClock = () => Date.parse(yesterday()) + 9 * HOUR;
const east = (meters, from = HOME) => displace(from, meters, 0);

/** From 9:00: 6 km east in 10 minutes, 20 minutes parked, 3 km on in 5 minutes, parked. */
function morningRound(from = HOME) {
  return Array.from({ length: 300 }, (_, step) => {
    const second = step * 10;
    const driven = Math.min(second, 600) + Math.min(Math.max(second - 1800, 0), 300);
    const ignition = second < 600 || (second >= 1800 && second < 2100);
    return {
      ts: nineOClock() + second * SECOND,
      ...east(driven * 10, from),
      speedKmh: ignition ? 36 : 0,
      heading: 90,
      ignition,
    };
  });
}

async function withMorningRound(org) {
  const { vehicle, device } = await org.addPairedVehicle({ plate: 'RT 42', name: 'Unit 42' });
  await report(device, ...morningRound());
  return vehicle;
}

test('the live map searches, filters with counts, clusters, follows and works offline', async ({
  page,
  org,
  open,
}) => {
  const add = async (form, fix) => {
    const paired = await org.addPairedVehicle(form);
    if (fix) await report(paired.device, fix);
    return paired;
  };
  const runner = await add(
    { plate: 'AB-12', name: 'Runner', group: 'North' },
    { ...HOME, speedKmh: 50, heading: 90, ignition: true },
  );
  await add({ plate: 'IDLE-1', type: 'truck' }, { ...east(4000), speedKmh: 0, ignition: true });
  await add(
    { plate: 'PARK-1', name: '<b>Parked</b>' },
    { ...east(4040), speedKmh: 0, ignition: false },
  );
  await add({ plate: 'NEW-1' });
  await org.addDriver({ name: 'Zoë Müller', currentVehicleId: runner.vehicle.id });
  await open('/map');
  await expect(button(page, /^NEW-1 No position yet/)).toBeVisible();
  await expect(shown(page, 'This map has no streets yet.')).toBeVisible();
  await expectAccessible(page);

  await marker(page, '2 vehicles').click();
  await expect(marker(page, 'IDLE-1')).toHaveAccessibleName('IDLE-1, Idle');
  await expect(marker(page, '<b>Parked')).toHaveText('<b>Parked</b>');

  await choose(page, 'Type', 'Truck');
  await expect(button(page, 'Moving 0')).toBeVisible();
  await button(page, 'Stopped 0').click();
  await button(page, 'Clear filters').click();
  for (const search of ['ab 12', 'zoe']) {
    await field(page, 'Search plate, name or driver').fill(search);
    await expect(shown(page, '1 vehicle')).toBeVisible();
  }

  await marker(page, 'Runner').press('Enter');
  const sheet = page.getByRole('region', { name: 'Runner' });
  for (const text of ['50 km/h', 'E 90°', 'Last seen', 'Zoë Müller', 'No open alerts']) {
    await expect(sheet).toContainText(text);
  }
  await expectAccessible(page);
  // A trial waits until the camera, and so the marker, has come to rest.
  await marker(page, 'Runner').hover({ trial: true });
  const before = await marker(page, 'Runner').boundingBox();
  await report(runner.device, { ...east(150), speedKmh: 55, heading: 90, ignition: true });
  await expectAt(marker(page, 'Runner'), east(150));
  await expect
    .poll(async () => Math.abs((await marker(page, 'Runner').boundingBox()).x - before.x))
    .toBeLessThan(5);

  await page.setViewportSize(viewports.phone);
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/live', () => {});
  await page.reload();
  await expect(shown(page, /^Offline, data from \d\d:\d\d$/)).toBeVisible();
  await expectAt(marker(page, 'Runner'), east(150));
  await expect(button(page, 'Live Video')).toBeDisabled();
  await photograph(page, 'map-offline');
});

test('route history shows totals, stops and a replay, and exports the day', async ({
  page,
  server,
  org,
  open,
}) => {
  const vehicle = await withMorningRound(org);
  const shape = { kind: 'circle', ...east(6000), radiusM: 100 };
  await org.admin.call(placeRoutes.create, { body: { name: 'Bakery', shape } });
  await server.tracking.catchUp();
  await open(`/vehicles/${vehicle.id}/history?day=2020-01-01`);
  await button(page, /^Last drive/).click();
  await expect(page.getByRole('region', { name: 'Day totals' })).toContainText(
    /Distance(8\.9|9) km.*15 min.*Trips2/,
  );
  await expect(marker(page, 'Stop 1')).toHaveAccessibleName('Stop 1, Bakery');
  await photograph(page, 'history');
  await expectAccessible(page);

  await button(page, /Bakery 20 min 9:10\sAM – 9:30\sAM/).click();
  const replayed = marker(page, 'Replay marker');
  await expectAt(replayed, east(6000));
  await expect(replayed).toHaveAttribute('data-state', 'stopped');
  await page.getByRole('radio', { name: '120×' }).click();
  await button(page, 'Play').click();
  await expectAt(replayed, east(9000));

  const scrubber = page.getByRole('slider');
  const { width } = await scrubber.boundingBox();
  await scrubber.click({ position: { x: width / 7, y: 20 } });
  await expect(scrubber).toHaveAttribute('aria-valuetext', /^9:0(4:5|5:0)\d\sAM$/);
  await expect(replayed).toHaveAttribute('data-state', 'moving');

  await button(page, 'Export').click();
  const saved = await savedBy(button(page, /^GPX/));
  expect(saved.name).toBe(`RT-42-${yesterday()}.gpx`);
  expect(String(saved.bytes)).toContain('<trkpt');

  await button(page, 'Choose a day').click();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /, (8\.9|9) km$/ }),
  ).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Request video here').click();
  await expect(page).toHaveURL(
    new RegExp(`/footage/new\\?vehicleId=${vehicle.id}&at=${yesterday()}T09`),
  );
});

test('a stop spent idling is one row, and the chart names the top speed of its trips', async ({
  page,
  server,
  org,
  open,
}) => {
  const { vehicle, device } = await org.addPairedVehicle();
  const fixes = morningRound().map((fix, step) => ({ ...fix, ignition: step < 210 }));
  fixes[30].speedKmh = 38;
  await report(device, ...fixes);
  await server.tracking.catchUp();
  await open(`/vehicles/${vehicle.id}/history?day=${yesterday()}`);
  const stop = button(page, /Stop 1 20 min .* Idling throughout$/);
  await stop.click();
  await expect(stop).toHaveAttribute('aria-current', 'true');
  await expect(button(page, /^Idling/)).toHaveCount(0);
  await expect(page.getByRole('slider')).toContainText('Top 38 km/h');
});

test('stops on one spot share a pin that shows their numbers', async ({
  page,
  server,
  org,
  open,
}) => {
  const { vehicle, device } = await org.addPairedVehicle();
  const round = new Journey(`${yesterday()}T09:00:00Z`, { at: HOME });
  await report(device, ...round.park(6).drive(5).park(6).drive(5, 60, 270).park(6).reports);
  await server.tracking.catchUp();
  const shape = { kind: 'circle', ...HOME, radiusM: 100 };
  await org.admin.call(placeRoutes.create, { body: { name: 'Yard', shape } });
  await open(`/vehicles/${vehicle.id}/history?day=${yesterday()}`);
  await expect(marker(page, 'Stop 1, 3, Yard')).toContainText('1, 3 · Yard');
});

test('a place says who is still there, and for how long', async ({ page, server, org, open }) => {
  const { device } = await org.addPairedVehicle({ name: 'Unit 7' });
  await report(device, { ...HOME, ts: Date.now() - 150 * MINUTE, ignition: false });
  await server.tracking.catchUp();
  const shape = { kind: 'circle', ...HOME, radiusM: 100 };
  const place = await org.admin.call(placeRoutes.create, { body: { name: 'Yard', shape } });
  await open(`/places/${place.id}`);
  await expect(button(page, /^Unit 7 Arrived .* Still there 2 h 3\d min$/)).toBeVisible();
  const scale = page.locator('.leaflet-control-scale');
  const before = await scale.textContent();
  await button(page, 'Zoom out').click();
  await expect(scale).not.toHaveText(before);
});

test('a route across longitude 180 is drawn in one piece', async ({ page, org, open }) => {
  const { vehicle, device } = await org.addPairedVehicle();
  await report(device, ...morningRound({ lat: -16.8, lon: 179.93 }));
  await open(`/vehicles/${vehicle.id}/history?day=${yesterday()}`);
  for (const name of ['Replay marker', 'Stop 1', 'Stop 2'])
    await expect(marker(page, name)).toBeInViewport();
  const [start, end] = [
    await marker(page, 'Replay marker').boundingBox(),
    await marker(page, 'Stop 2').boundingBox(),
  ];
  expect(end.x - start.x).toBeGreaterThan(500);
});

test('a drawn place lists its visits, and "Who was here?" finds who passed', async ({
  page,
  org,
  open,
}) => {
  const vehicle = await withMorningRound(org);
  const viewAround = ({ lat, lon }) =>
    `view=${[lat - 0.005, lon - 0.005, lat + 0.005, lon + 0.005]}`;
  const map = drawingMap(page);
  await open(`/places/new?${viewAround(east(6000))}`);
  await field(page, 'Name').fill('Bakery');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Tap the map where the place is');
  await page.getByRole('radio', { name: 'Polygon' }).click();
  const { width, height } = await map.boundingBox();
  for (const [x, y] of [
    [-90, -60],
    [90, -60],
    [90, 60],
    [-90, 60],
  ]) {
    await map.click({ position: { x: width / 2 + x, y: height / 2 + y } });
  }
  await page.getByRole('radio', { name: 'Circle' }).click();
  await expect(marker(page, 'Corner 4')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Polygon' }).click();
  await expect(marker(page, 'Corner 4')).toBeVisible();
  await photograph(page, 'place-drawing');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, /^Unit 42 Arrived .*9:09\sAM Left .*9:30\sAM/).click();
  await expect(page).toHaveURL(new RegExp(`/vehicles/${vehicle.id}/history`));
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^9:09/);

  await open(`/who-was-here?${viewAround(east(3300))}`);
  await map.click();
  await expect(button(page, /^Unit 42 Passed .*9:05\sAM/)).toBeVisible();
  await marker(page, 'Edge').dragTo(map, { targetPosition: { x: width / 2 + 200, y: height / 2 } });
  await expect(shown(page, /^Within [2-4]\d\d m of/)).toBeVisible();
  await photograph(page, 'who-was-here');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(shown(page, 'No vehicle came here')).toBeVisible();
});

test('Vehicle Detail takes downtime, and counts overlaps once, in miles', async ({
  page,
  server,
  open,
}) => {
  const org = await server.newOrg({ unit: 'mi' });
  const vehicle = await withMorningRound(org);
  await open(`/vehicles/${vehicle.id}`, org.admin);
  await expect(shown(page, /^5\.[56] mi$/).first()).toBeVisible();
  const clock = (minutes) => toIso(nineOClock() + minutes * MINUTE).slice(0, 16);
  async function enter(reason, from, to) {
    await button(page, 'Add downtime').click();
    await field(page, 'Reason').fill(reason);
    await field(page, 'From').fill(clock(from));
    await field(page, 'To').fill(clock(to));
    await button(page, 'Save').click();
  }
  await enter('Flat tire', 60, 180);
  await expect(button(page, /^Flat tire.*2 h$/)).toBeVisible();
  await enter('Waiting for parts', 120, 100);
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(page, 'To').fill(clock(270));
  await button(page, 'Save').click();
  await expect(shown(page, '3.5 h')).toBeVisible();
  await expectAccessible(page);
});
