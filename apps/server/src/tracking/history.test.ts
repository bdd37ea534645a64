// Trips, totals, history and retention, through the API.
import { orgRoutes } from '@fleet/core/accounts';
import { DAY, HOUR, MINUTE, toIso } from '@fleet/core/common';
import { assignmentRoutes, downtimeRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { Journey } from '@fleet/core/testing';
import { historyRoutes, placeRoutes } from '@fleet/core/tracking';
import { startTestServer } from '@fleet/server/testing';
import polylines from '@googlemaps/polyline-codec';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { at, clockOf, delivery, east, HOME, MONDAY } from './testing/scenes';
import { addTracked, anonymous } from './testing/tracked';

let server, org, van;
beforeAll(async () => void (server = await startTestServer({ startAt: '2026-10-28T12:00:00Z' })));
afterAll(() => server.close());
beforeEach(async () => {
  org = await server.newOrg();
  van = await addTracked(server, org);
});

const kmOn = async (day, vehicle = van) =>
  Math.round((await vehicle.history(day)).totals.distanceKm);
const addPlace = (name, shape) => org.admin.call(placeRoutes.create, { body: { name, shape } });
const circle = (point, radiusM = 200) => ({ kind: 'circle', ...point, radiusM });

test("an archived vehicle's last stop ends with its archiving", async () => {
  await van.post(delivery().reports);
  await org.admin.call(vehicleRoutes.remove, { params: van.params });
  const { archivedAt } = await van.vehicle();
  const last = (await van.history(MONDAY)).timeline.at(-1);
  expect(last).toMatchObject({ kind: 'stop', to: archivedAt });
});

describe('a day', () => {
  test('has its trips, timeline, totals and route', async () => {
    await addPlace('Depot', circle(HOME));
    await addPlace('Bakery', circle(east(20)));
    await van.post(delivery().reports);
    const [first, second] = await van.trips(MONDAY);
    expect(first).toMatchObject({
      startTs: at('08:00'),
      distanceKm: 20,
      startPlaceName: 'Depot',
      endPlaceName: 'Bakery',
    });
    expect(polylines.decode(second.polyline).map(([, lon]) => lon)).toEqual([
      expect.closeTo(east(20).lon, 4),
      expect.closeTo(east(30).lon, 4),
    ]);
    const { timeline, totals, route } = await van.history(MONDAY);
    expect(
      timeline.map((e) => [e.kind, clockOf(e.from), clockOf(e.to), e.stopNumber, e.placeName]),
    ).toEqual([
      ['stop', '07:50', '08:00', 1, 'Depot'],
      ['trip', '08:00', '08:20', null, 'Depot'],
      ['stop', '08:20', '08:40', 2, 'Bakery'],
      ['idle', '08:35', '08:40', null, 'Bakery'],
      ['trip', '08:40', '08:50', null, 'Bakery'],
      ['stop', '08:50', null, 3, null],
    ]);
    expect(totals).toEqual({
      distanceKm: 30,
      drivingMin: 30,
      idleMin: 5,
      engineMin: 35,
      maxSpeedKmh: 60,
      trips: 2,
    });
    expect(route.length).toBeLessThan(20);
    expect((await org.admin.call(historyRoutes.drivingDays, { params: van.params })).items).toEqual(
      [{ day: MONDAY, distanceKm: 30 }],
    );
  });

  test('lists the trip under way within seconds, unasked, and ends it after silence', async () => {
    const { reports } = new Journey(server.clock.now() - 5 * MINUTE).drive(5);
    const started = [];
    server.platform.effects.on('tripsStarted', ({ trips }) => started.push(...trips));
    const trips = async () =>
      (await org.admin.call(historyRoutes.trips, { params: van.params })).items;
    await van.post(reports.slice(0, 10));
    await expect.poll(trips).toMatchObject([{ endTs: null, distanceKm: 1.5 }]);
    await van.post(reports.slice(10));
    await expect.poll(trips).toMatchObject([{ endTs: null, distanceKm: 5 }]);
    expect(started).toEqual([{ vehicleId: van.id, driverId: null, startTs: toIso(reports[0].ts) }]);
    const { route } = await org.admin.call(historyRoutes.trail, {
      params: van.params,
      query: { minutes: 2 },
    });
    expect(route.map(({ ts }) => ts)).toEqual([reports.at(-13).ts, reports.at(-1).ts]);
    server.clock.advance(11 * MINUTE);
    expect(await trips()).toMatchObject([{ endTs: toIso(reports.at(-1).ts) }]);
  });

  test('shares a trip over midnight, whole in both lists and split in the totals', async () => {
    await van.post(new Journey(at('23:40')).drive(60).park(1).reports);
    expect(await van.trips(MONDAY)).toMatchObject([{ distanceKm: 60 }]);
    expect(await van.trips('2026-10-20')).toEqual(await van.trips(MONDAY));
    expect([await kmOn(MONDAY), await kmOn('2026-10-20')]).toEqual([20, 40]);
  });

  test('follows the time zone when it changes, with 25 hours as clocks go back', async () => {
    await van.post(new Journey('2026-10-24T21:00Z', { everyS: 60 }).drive(27 * 60).reports);
    const days = async () => [
      await kmOn('2026-10-24'),
      await kmOn('2026-10-25'),
      await kmOn('2026-10-26'),
    ];
    expect(await days()).toEqual([180, 1440, 0]);
    await org.admin.call(orgRoutes.update, { body: { timeZone: 'Europe/Berlin' } });
    expect(await days()).toEqual([60, 1500, 60]);
    expect((await van.history('2026-10-25')).positions).toBe(1500);
    expect((await van.vehicle()).odometerKm).toBeCloseTo(1620, 0);
  });

  test('exports as GPX and CSV, with the name as text', async () => {
    const truck = await addTracked(server, org, { name: 'A&B <1>' });
    await truck.post(new Journey(at('08:00')).drive(1).silence(20, 5000).drive(1).reports);
    const request = { params: truck.params, query: { day: MONDAY } };
    const parser = new XMLParser({ ignoreAttributes: false, htmlEntities: true });
    const { trk } = parser.parse(await org.admin.call(historyRoutes.gpx, request)).gpx;
    expect(trk.name).toBe(`A&B <1> ${MONDAY}`);
    expect(trk.trkseg.map(({ trkpt }) => trkpt.length)).toEqual([7, 7]);
    expect(trk.trkseg[0].trkpt[0]).toEqual({
      '@_lat': '48.2000000',
      '@_lon': '11.5000000',
      time: at('08:00'),
    });
    await org.admin.call(orgRoutes.update, { body: { timeZone: 'America/Chicago', unit: 'mi' } });
    const rows = parse(await org.admin.call(historyRoutes.csv, request), {
      columns: true,
      bom: true,
    });
    expect(rows).toHaveLength(14);
    expect(rows[0]).toMatchObject({
      ts: at('08:00'),
      lat: '48.2',
      ignition: 'true',
      localTime: `${MONDAY} 03:00:00`,
      speedMph: '37.3',
    });
  });
});

describe('repairs', () => {
  test('late data that fills a gap rejoins the parts, in a packed day too', async () => {
    const { reports } = new Journey(at('08:00')).drive(60).park(1);
    await van.post([...reports.slice(0, 100), ...reports.slice(200)]);
    await van.post(
      new Journey(at('08:00', '2026-10-22'), { at: east(60) }).drive(10).park(1).reports,
    );
    expect((await van.history(MONDAY)).timeline.map(({ kind }) => kind)).toEqual([
      'trip',
      'gap',
      'trip',
      'stop',
    ]);
    await server.tracking.pack();
    expect(await van.post(reports)).toMatchObject({
      stored: 100,
      duplicates: reports.length - 100,
    });
    expect(await van.trips(MONDAY)).toMatchObject([{ distanceKm: 60 }]);
    expect(await van.vehicle()).toMatchObject({
      odometerKm: 70,
      engineHours: expect.closeTo(70 / 60, 3),
    });
    const before = await van.positions();
    await server.tracking.pack();
    expect(await van.positions()).toEqual(before);
    const loose = await server.platform.database
      .forOrg(org.orgId)
      .selectFrom('positionBatches')
      .selectAll()
      .execute();
    expect(loose).toEqual([]);
  });

  test('the result is the same however the data is shuffled, split, repeated and packed', async () => {
    const journey = new Journey(server.clock.now() - 3 * DAY, { everyS: 60 });
    for (let round = 0; round < 9; round++) {
      journey
        .drive(50 + round * 20, 70, round * 80)
        .idle(round)
        .drive(30)
        .park(20)
        .silence(240, (round % 2) * 3000);
    }
    const days = ['2026-10-25', '2026-10-26', '2026-10-27', '2026-10-28'];
    async function outcome(vehicle) {
      const { odometerKm, engineHours } = await vehicle.vehicle();
      const trips = [];
      for (const day of days)
        trips.push(anonymous(await vehicle.trips(day)), await vehicle.history(day));
      return { odometerKm, engineHours, trips };
    }
    await van.post(journey.reports);
    const expected = await outcome(van);
    const { length } = journey.reports;
    const pieces = fc.array(fc.tuple(fc.nat(length), fc.nat(400), fc.nat(3)), {
      minLength: 6,
      maxLength: 10,
    });
    await fc.assert(
      fc.asyncProperty(pieces, async (cuts) => {
        const twin = await addTracked(server, org);
        for (const [first, count, then] of cuts) {
          await twin.post(journey.reports.slice(first, first + count).reverse());
          if (then > 0) await server.tracking.catchUp();
          if (then > 2) await server.tracking.pack();
        }
        await twin.post(journey.reports);
        expect(await outcome(twin)).toEqual(expected);
      }),
      { seed: 7, numRuns: 5, endOnFailure: true },
    );
  });

  test('many small batches of today are joined, and read the same', async () => {
    const { reports } = new Journey(server.clock.now() - HOUR).drive(42);
    for (const report of reports) await van.post([report]);
    const before = [await van.trips('2026-10-28'), await van.positions()];
    await server.tracking.pack();
    expect([await van.trips('2026-10-28'), await van.positions()]).toEqual(before);
    expect((await server.tracking.storage(org.orgId)).bytes / reports.length).toBeLessThan(8);
  });

  test('distance belongs to the driver of its time, also after a correction', async () => {
    const [ana, ben] = [await org.addDriver({ name: 'Ana' }), await org.addDriver({ name: 'Ben' })];
    const assign = (driver, from) =>
      org.admin.call(assignmentRoutes.create, {
        body: { driverId: driver.id, vehicleId: van.id, from },
      });
    await assign(ana, at('06:00'));
    const relief = await assign(ben, at('12:00'));
    await van.post(delivery().reports);
    const drivers = async () => (await van.trips(MONDAY)).map(({ driverName }) => driverName);
    const km = () => server.tracking.kmByDriver(org.orgId, { fromDay: MONDAY, toDay: MONDAY });
    expect(await drivers()).toEqual(['Ana', 'Ana']);
    expect(await km()).toEqual(new Map([[ana.id, 30]]));
    await org.admin.call(assignmentRoutes.update, {
      params: { id: relief.id },
      body: { from: at('08:15') },
    });
    expect(await drivers()).toEqual(['Ana', 'Ben']);
    expect(await km()).toEqual(
      new Map([
        [ana.id, 15],
        [ben.id, 15],
      ]),
    );
  });

  test('the odometer is a reading plus the distance after it', async () => {
    const { reports } = new Journey(server.clock.now() - 10 * MINUTE).drive(30);
    await van.post(reports.slice(0, 31));
    expect((await van.vehicle()).odometerKm).toBe(5);
    await org.admin.call(vehicleRoutes.update, { params: van.params, body: { odometerKm: 1000 } });
    server.clock.advance(20 * MINUTE);
    await van.post(reports);
    await van.post(delivery().reports);
    expect((await van.vehicle()).odometerKm).toBeCloseTo(1020, 0);
  });
});

test("a vehicle's summary has its utilization and downtime", async () => {
  await van.post(
    new Journey(at('08:00', '2026-10-27'), { everyS: 60 })
      .drive(6 * 60)
      .idle(60)
      .park(1).reports,
  );
  const body = {
    vehicleId: van.id,
    from: at('00:00', '2026-10-26'),
    to: at('05:30', '2026-10-26'),
    reason: 'Tires',
  };
  await org.admin.call(downtimeRoutes.create, { body });
  await server.tracking.catchUp();
  expect(await org.admin.call(historyRoutes.summary, { params: van.params })).toMatchObject({
    days: 7,
    distanceKm: 360,
    engineHours: 7,
    utilizationPct: 10,
    downtimeHours: 5.5,
    today: { distanceKm: 0 },
  });
  const use = await server.tracking.recentUse(org.orgId, [van.id], '2026-10-28');
  expect(use.get(van.id).kmPerDay).toBe(180);
});

test('a purged day keeps its trips and totals, and nothing rebuilds it', async () => {
  await van.post(delivery().reports);
  await van.post(
    new Journey(at('08:00', '2026-10-22'), { at: east(30) }).drive(10).park(1).reports,
  );
  const trips = await van.trips(MONDAY);
  const deleted = await server.tracking.purge({ id: org.orgId, timeZone: 'UTC' }, '2026-10-21');
  expect(deleted).toBe(delivery().reports.length);
  expect(await van.post(new Journey(at('15:00')).drive(1).reports)).toEqual({
    stored: 0,
    duplicates: 0,
    discarded: 7,
  });
  await org.admin.call(orgRoutes.update, { body: { timeZone: 'Europe/Lisbon' } });
  expect(await van.trips(MONDAY)).toEqual(trips);
  expect(await van.history(MONDAY)).toMatchObject({
    purged: true,
    route: [],
    totals: { distanceKm: 30 },
  });
  expect(await kmOn('2026-10-22')).toBe(10);
  expect((await van.vehicle()).odometerKm).toBe(40);
});
