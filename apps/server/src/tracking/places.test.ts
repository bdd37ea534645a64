// Places, their visits and "who was here?", through the API.
import { Journey } from '@fleet/core/testing';
import { displace, placeRoutes } from '@fleet/core/tracking';
import { startTestServer } from '@fleet/server/testing';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { at, clockOf, delivery, east, HOME, MONDAY } from './testing/scenes';
import { addTracked } from './testing/tracked';

let server, org, van;
beforeAll(async () => void (server = await startTestServer({ startAt: '2026-10-28T12:00:00Z' })));
afterAll(() => server.close());
beforeEach(async () => {
  org = await server.newOrg();
  van = await addTracked(server, org);
});

const addPlace = (name, shape) => org.admin.call(placeRoutes.create, { body: { name, shape } });
const span = { from: at('00:00'), to: at('23:00') };
const told = ({ items }) => items.map((v) => [clockOf(v.arrivedAt), clockOf(v.leftAt), v.stopped]);
async function whoWasAt(point, query = span) {
  await server.tracking.catchUp();
  return org.admin.call(placeRoutes.whoWasHere, { query: { ...point, radiusM: 50, ...query } });
}

test('a place lists arrivals and departures, also from before it was drawn', async () => {
  await van.post(delivery().drive(15, 60, 270).park(1).reports);
  await server.tracking.catchUp();
  const points = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => displace(east(20), x * 1000, y * 1000));
  const { id } = await addPlace('Estate', { kind: 'polygon', points });
  expect(told(await org.admin.call(placeRoutes.visits, { params: { id }, query: span }))).toEqual([
    ['09:09', '09:11', false],
    ['08:19', '08:41', true],
  ]);
});

test('finds a vehicle that passed between two fixes, and none across a gap', async () => {
  await van.post(
    new Journey(at('08:00'), { everyS: 60 }).drive(10).silence(6, 6000).drive(10).reports,
  );
  expect(told(await whoWasAt(east(3.25)))).toEqual([['08:03', '08:03', false]]);
  expect(told(await whoWasAt(east(13)))).toEqual([]);
  expect(told(await whoWasAt(displace(east(3), 0, 100)))).toEqual([]);
});

test('finds a vehicle that stood there all the while without reporting', async () => {
  await van.post(delivery().reports);
  const later = { from: at('00:00', '2026-10-21'), to: at('00:00', '2026-10-22') };
  expect((await whoWasAt(east(30), later)).items).toMatchObject([
    { vehicleId: van.id, arrivedAt: later.from, leftAt: null, wasThere: true },
  ]);
});

test('works across the antimeridian', async () => {
  const start = { lat: -16.8, lon: 179.96 };
  await van.post(new Journey(at('08:00'), { at: start }).drive(10).park(1).reports);
  expect(await van.trips(MONDAY)).toMatchObject([{ distanceKm: 10 }]);
  expect(told(await whoWasAt(displace(start, 8000, 0)))).toEqual([['08:08', '08:08', false]]);
});

test('refuses a span that is backwards or too long', async () => {
  for (const from of [at('23:30'), at('00:00', '2026-08-01')]) {
    const query = { ...HOME, radiusM: 50, ...span, from };
    expect((await org.admin.attempt(placeRoutes.whoWasHere, { query })).status).toBe(422);
  }
});

test('lists the newest 1,000 visits, and says that there are more', async () => {
  const shuttle = new Journey(at('00:00'), { everyS: 60 });
  for (let leg = 0; leg < 1100; leg++) shuttle.drive(2, 60, leg % 2 ? 270 : 90).park(1);
  await van.post(shuttle.reports);
  const { items, truncated } = await whoWasAt(east(1), { ...span, to: at('00:00', '2026-10-23') });
  expect([items.length, truncated]).toEqual([1000, true]);
  expect(Date.parse(items[0].arrivedAt)).toBeCloseTo(shuttle.ts - 120_000, -4);
});

test('a large fleet, which is searched a few days at a time, shows each visit once', async () => {
  await server.platform.database.query(
    `insert into vehicles (org_id, plate, plate_key, sort_key, type, status, reading_km, created_at)
     select $1, n, n, n, 'van', 'active', 0, now() from generate_series(1, 3000) n`,
    [org.orgId],
  );
  const shuttle = new Journey(at('00:00'), { everyS: 60 });
  for (let leg = 0; leg < 40; leg++) shuttle.drive(2, 60, leg % 2 ? 270 : 90).park(leg * 5 + 1);
  await van.post(shuttle.reports);
  const { items } = await whoWasAt(east(1), { ...span, to: at('00:00', '2026-10-28') });
  expect([items.length, new Set(items.map(({ arrivedAt }) => arrivedAt)).size]).toEqual([40, 40]);
});

test('a place can be renamed and removed, and needs a real shape', async () => {
  const shape = { kind: 'circle', ...HOME, radiusM: 100 };
  const params = { id: (await addPlace('Depot', shape)).id };
  await org.admin.call(placeRoutes.update, { params, body: { name: 'Yard' } });
  expect((await org.admin.call(placeRoutes.list)).items).toEqual([
    { ...params, name: 'Yard', shape },
  ]);
  const body = { shape: { kind: 'polygon', points: [HOME, east(1)] } };
  expect((await org.admin.attempt(placeRoutes.update, { params, body })).status).toBe(422);
  await org.admin.call(placeRoutes.remove, { params });
  expect((await org.admin.attempt(placeRoutes.read, { params })).status).toBe(404);
});
