// Real GPS traces through the API, checked against the figures in their index.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dayOf, MINUTE } from '@fleet/core/common';
import { metersBetween } from '@fleet/core/tracking';
import { startTestServer } from '@fleet/server/testing';
import { readTrack } from '@fleet/simulator';
import polylines from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addTracked, anonymous } from './testing/tracked';

const folder = join(process.env.FLEET_FIELD_DATA, 'traces');
const { traces } = JSON.parse(readFileSync(join(folder, 'index.json'), 'utf8'));

let server, org;
beforeAll(async () => {
  server = await startTestServer();
  org = await server.newOrg();
});
afterAll(() => server.close());

describe.each(traces)('$file', (trace) => {
  const reports = readTrack(readFileSync(join(folder, trace.file)));
  const days = [...new Set(reports.map(({ ts }) => dayOf(ts, 'UTC')))];

  async function send(sent, pieceSize = 5000) {
    const vehicle = await addTracked(server, org);
    for (let first = 0; first < sent.length; first += pieceSize) {
      await vehicle.post(sent.slice(first, first + pieceSize));
      await server.tracking.catchUp();
    }
    const byId = new Map();
    for (const day of days) for (const trip of await vehicle.trips(day)) byId.set(trip.id, trip);
    const trips = anonymous([...byId.values()]);
    return { vehicle, trips, km: trips.reduce((sum, trip) => sum + trip.distanceKm, 0) };
  }
  let inOrder;
  beforeAll(async () => void (inOrder = await send(reports)));

  if (trace.groundTruth) {
    const error = (km) => Math.abs(km / trace.groundTruth.distanceKm - 1);
    test("is within 2% of the vehicle's own distance", () =>
      expect(error(inOrder.km)).toBeLessThan(0.02));
    test('is within 6% with its speeds blanked', async () => {
      const { km } = await send(reports.map((report) => ({ ...report, speedKmh: null })));
      expect(error(km)).toBeLessThan(0.06);
    });
  }

  if (reports.every((report) => metersBetween(report, reports[0]) < 200)) {
    test('never leaves its spot, so it has no trip and no distance', async () => {
      expect(inOrder.trips).toEqual([]);
      expect((await inOrder.vehicle.vehicle()).odometerKm).toBe(0);
    });
  } else {
    test('has most of its length in trips, and no more', async () => {
      const drift = trace.stops.reduce((sum, stop) => sum + stop.pathM / 1000, 0);
      expect(inOrder.km).toBeGreaterThan((trace.cleanHaversineKm - drift) * 0.9);
      expect(inOrder.km).toBeLessThan(trace.cleanHaversineKm * 1.03);
      expect((await inOrder.vehicle.vehicle()).odometerKm).toBeCloseTo(inOrder.km, 1);
    });
  }

  const restsLong = (recording, index, all) =>
    index === 0 || Date.parse(recording.from) - Date.parse(all[index - 1].to) > 10 * MINUTE;
  if (trace.recordings?.every(restsLong) && trace.stops.length < trace.recordings.length) {
    test('has a trip for each recording', () =>
      expect(inOrder.trips).toHaveLength(trace.recordings.length));
  }

  if (trace.badFixes.length > 0) {
    test('shows nothing of its bad fixes', async () => {
      const bad = trace.badFixes.map(Date.parse);
      const drawn = inOrder.trips
        .flatMap((trip) => polylines.decode(trip.polyline))
        .map(([lat, lon]) => ({ lat, lon }));
      for (const day of days) drawn.push(...(await inOrder.vehicle.history(day)).route);
      const cutShort = await send(reports.filter(({ ts }) => ts <= bad.at(-1)));
      drawn.push(await cutShort.vehicle.marker());
      const good = reports.find(({ ts }) => !bad.includes(ts));
      const farthestKm = Math.max(...drawn.map((point) => metersBetween(point, good) / 1000));
      expect(farthestKm).toBeLessThan(trace.cleanHaversineKm);
    });
  }

  test('gives the same trips shuffled, in pieces and twice over', async () => {
    const twice = [...reports, ...reports];
    const [shuffled] = fc.sample(fc.shuffledSubarray(twice, { minLength: twice.length }), {
      seed: 7,
      numRuns: 1,
    });
    const { vehicle, trips } = await send(shuffled, Math.min(5000, Math.ceil(twice.length / 7)));
    expect(trips).toEqual(inOrder.trips);
    expect((await vehicle.marker()).ts).toBe((await inOrder.vehicle.marker()).ts);
  });

  test('is kept without loss in at most 16 bytes a position', async () => {
    const own = await server.newOrg();
    const vehicle = await addTracked(server, own);
    for (let first = 0; first < reports.length; first += 5000)
      await vehicle.post(reports.slice(first, first + 5000));
    await server.tracking.catchUp();
    await server.tracking.pack();
    const kept = (await vehicle.positions()).map(
      ({ deviceId: _d, vehicleId: _v, ts, ...rest }) => ({ ...rest, ts: Date.parse(ts) }),
    );
    expect(kept).toEqual(reports);
    const { bytes, positions } = await server.tracking.storage(own.orgId);
    expect(bytes / positions).toBeLessThan(16);
  });
});
