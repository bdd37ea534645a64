// The report's figures, worked out by hand.
import { assignmentRoutes, downtimeRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { reportRoutes } from '@fleet/core/reports';
import { eventRoutes } from '@fleet/core/safety';
import { Journey } from '@fleet/core/testing';
import { startTestServer } from '@fleet/server/testing';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addTracked } from '../tracking/testing/tracked';

const period = { from: '2026-06-08', to: '2026-06-09' };
let server, org;
const read = (query = {}) => org.admin.call(reportRoutes.read, { query: { ...period, ...query } });

async function work(form, driverName, hours, eventTypes) {
  const vehicle = await addTracked(server, org, form);
  const driver = await org.addDriver({ name: driverName, consentAt: '2020-01-01' });
  const body = { driverId: driver.id, vehicleId: vehicle.id, from: '2026-06-01T00:00:00Z' };
  await org.admin.call(assignmentRoutes.create, { body });
  await vehicle.post(
    new Journey('2026-06-08T08:00Z', { everyS: 60 }).drive(hours * 60, 50).park(1).reports,
  );
  const events = [];
  for (const [n, type] of eventTypes.entries()) {
    const event = {
      id: `e${n}`,
      ts: `2026-06-08T09:0${n}:00Z`,
      type,
      lat: 48,
      lon: 11,
      speedKmh: 50,
    };
    events.push(await vehicle.device.api.call(eventRoutes.report, { body: event }));
  }
  return { vehicle, events };
}

beforeAll(async () => {
  server = await startTestServer({ startAt: '2026-06-15T12:00:00Z' });
  org = await server.newOrg({ unit: 'mi', timeZone: 'America/New_York' });
  const van = await work({ name: '=Van', group: 'North' }, 'Ana', 4, ['fatigue', 'harsh_brake']);
  await org.admin.call(eventRoutes.falsePositive, { params: { id: van.events[1].eventId } });
  await work({ name: 'Truck', group: 'South' }, 'Ben', 30, [
    'harsh_brake',
    'lane_departure',
    'harsh_brake',
  ]);
  const spare = await org.addVehicle({ name: 'Spare', group: 'North' });
  const body = {
    vehicleId: spare.id,
    from: '2026-06-07T00:00:00Z',
    to: '2026-06-08T10:00:00Z',
    reason: 'Brakes',
  };
  await org.admin.call(downtimeRoutes.create, { body });
  const sold = await org.addVehicle({ name: 'Sold' });
  await org.admin.call(vehicleRoutes.remove, { params: { id: sold.id } });
  await server.tracking.catchUp();
});
afterAll(() => server.close());

test('covers the fleet, with each vehicle capped at 100% and false positives left out', async () => {
  const report = await read();
  expect(report).toMatchObject({
    utilizationPct: 40,
    downtimeHours: 6,
    distanceKm: expect.closeTo(1700, 1),
    events: 4,
    eventsPer100Km: 0.24,
  });
  expect(report.vehicles.map((row) => [row.label, row.utilizationPct])).toEqual([
    ['Truck', 100],
    ['=Van', 20],
    ['Spare', 0],
  ]);
  expect(report.drivers.map((row) => [row.rank, row.name, row.score])).toEqual([
    [1, 'Ben', 99.6],
    [2, 'Ana', 97.5],
  ]);
});

test('narrows to a group and to a period', async () => {
  expect(await read({ group: 'North' })).toMatchObject({
    utilizationPct: 10,
    events: 1,
    eventsPer100Km: 0.5,
    drivers: [{ name: 'Ana' }],
  });
  expect(await read({ from: '2026-06-09' })).toMatchObject({
    distanceKm: expect.closeTo(500, 1),
    events: 0,
    downtimeHours: 0,
  });
  expect(await read({ group: 'West' })).toMatchObject({
    utilizationPct: 0,
    eventsPer100Km: null,
    vehicles: [],
  });
  expect(await org.admin.call(reportRoutes.read)).toMatchObject({
    from: '2026-05-17',
    to: '2026-06-15',
  });
});

test("exports in the organization's unit, with names as text", async () => {
  const table = async (name) =>
    parse(
      await org.admin.call(reportRoutes.csv, { query: { ...period, group: 'North', table: name } }),
      { bom: true },
    );
  expect((await table('vehicles'))[1]).toEqual([
    "'=Van",
    'North',
    '20',
    '4',
    '0',
    '124.3',
    '1',
    '0.8',
  ]);
  expect(await table('drivers')).toEqual([
    ['Rank', 'Driver', 'Score', 'Distance (mi)', 'Events', 'Events per 100 mi'],
    ['1', 'Ana', '97.5', '124.3', '1', '0.8'],
  ]);
});

test.each([{ from: '2026-06-10' }, { from: '2024-01-01' }, { to: 'soon' }])(
  'refuses %j',
  async (change) => {
    expect(
      (await org.admin.attempt(reportRoutes.read, { query: { ...period, ...change } })).status,
    ).toBe(422);
  },
);

test('a long period of a large fleet, which is summed in parts, counts each day once', async () => {
  const large = await server.newOrg();
  const driver = await large.addDriver();
  // Two kilometers a day for one vehicle of 1,000, also on the days around the period.
  await server.platform.database.query(
    `with added as (
       insert into vehicles (org_id, plate, plate_key, sort_key, type, status, reading_km, created_at)
       select $1, n, n, n, 'van', 'active', 0, now() from generate_series(1, 1000) n returning key
     )
     insert into daily_totals
     select $1, (select min(key) from added), n, date '2025-01-01' + n, 2000, 0, 3600000, 0, 1, $2
     from generate_series(-5, 370) n`,
    [large.orgId, driver.id],
  );
  const query = { from: '2025-01-01', to: '2025-12-31' };
  expect(await large.admin.call(reportRoutes.read, { query })).toMatchObject({
    distanceKm: 730,
    engineHours: 365,
    drivers: [{ driverId: driver.id, distanceKm: 730 }],
  });
});
