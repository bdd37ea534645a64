// Ingest and the live map's data, through the API.
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@fleet/core/common';
import { deviceRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { Journey } from '@fleet/core/testing';
import { applyFeed, displace, positionRoutes } from '@fleet/core/tracking';
import { startTestServer } from '@fleet/server/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addTracked, postReports } from './testing/tracked';

const HOME = { lat: 48.2, lon: 11.5 };
let server, org, van, now;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  org = await server.newOrg();
  van = await addTracked(server, org);
  now = server.clock.now();
});

const ago = (seconds, more = {}) => ({ ts: now - seconds * SECOND, ...HOME, ...more });
const east = (meters) => displace(HOME, meters, 0);
const trouble = async () => {
  await server.fleet.devices.flush();
  return (await org.admin.call(deviceRoutes.read, { params: { id: van.device.id } })).trouble;
};

describe('storing', () => {
  test('keeps what was sent, and a resend changes nothing', async () => {
    const sent = [
      ago(20, { lat: -33.8688197, speedKmh: 40.25, heading: 359.5, ignition: true }),
      ago(10),
    ];
    expect(await van.post([...sent, sent[0]])).toEqual({ stored: 2, duplicates: 1, discarded: 0 });
    expect(await van.post(sent)).toEqual({ stored: 0, duplicates: 2, discarded: 0 });
    const ids = { deviceId: van.device.id, vehicleId: van.id };
    const blank = { speedKmh: null, heading: null, ignition: null };
    expect(await van.positions()).toEqual(
      sent.map((report) => ({ ...ids, ...blank, ...report, ts: toIso(report.ts) })),
    );
  });

  test('counts a position once when its resends race', async () => {
    const results = await Promise.all(Array.from({ length: 20 }, () => van.post([ago(5)])));
    expect(results.reduce((sum, { stored }) => sum + stored, 0)).toBe(1);
  });

  test('discards each bad position on its own, and says why on the device', async () => {
    const good = { ...HOME, ts: toIso(now) };
    const bad = [
      { lat: 90.1 },
      { lon: -181 },
      { lat: '48' },
      { ts: 'noon' },
      { ts: toIso(now + DAY + MINUTE) },
    ];
    const positions = [...bad.map((change) => ({ ...good, ...change })), null, 7, good];
    const result = await van.device.api.call(positionRoutes.ingest, { body: { positions } });
    expect(result).toEqual({ stored: 1, duplicates: 0, discarded: 7 });
    expect(await trouble()).toContain('"lat"');
  });

  test('refuses more than 5,000 positions, a body with none, and a wrong key', async () => {
    const statusOf = async (api, body) =>
      (await api.attempt(positionRoutes.ingest, { body })).status;
    expect(await statusOf(van.device.api, { positions: Array(5001).fill({}) })).toBe(413);
    expect(await statusOf(van.device.api, {})).toBe(422);
    expect(await statusOf(server.api('wrong'), { positions: [] })).toBe(401);
  });

  test('keeps an ignition change in the same second, and pages through it', async () => {
    const sent = [ago(30), ago(20, { ignition: true }), ago(20, { ignition: false }), ago(0)];
    for (const report of sent.slice(0, 3)) await van.post([report]);
    expect((await van.marker()).state).toBe('stopped');
    await van.post([sent[3], ago(3 * 86_400)]);
    expect((await van.positions(1)).map(({ ignition }) => ignition)).toEqual([
      null,
      null,
      true,
      false,
      null,
    ]);
  });

  test('corrects a GPS week rollover', async () => {
    await van.post([{ ...HOME, ts: now - 7168 * DAY }]);
    expect((await van.marker()).ts).toBe(toIso(now));
    expect(await trouble()).toContain('rollover');
  });

  test('says on the device page when it drives with the ignition off', async () => {
    await van.post([ago(20, { ignition: false, speedKmh: 14 }), ago(10, { speedKmh: 80 })]);
    expect(await trouble()).toBeNull();
    await van.post([ago(0, { ignition: false, speedKmh: 80 })]);
    expect(await trouble()).toContain('ignition wire');
  });

  test('gives a position to the vehicle of its own time', async () => {
    const other = await org.addVehicle();
    const params = { id: van.device.id };
    await org.admin.call(deviceRoutes.update, { params, body: { vehicleId: other.id } });
    await van.post([ago(60), { ...east(50), ts: server.clock.now() + SECOND }]);
    const { items } = await org.admin.call(positionRoutes.list, { params: { id: other.id } });
    expect(items.map(({ lon }) => lon > HOME.lon)).toEqual([true]);
    expect(await van.positions()).toMatchObject([HOME]);
  });

  test('holds what a device sent before its first pairing, and hands it over', async () => {
    const device = await org.addDevice();
    await postReports(device.api, [ago(20), ago(10)]);
    const { id } = await org.addVehicle();
    await org.admin.call(deviceRoutes.update, {
      params: { id: device.id },
      body: { vehicleId: id },
    });
    await server.tracking.catchUp();
    const { items } = await org.admin.call(positionRoutes.list, { params: { id } });
    expect(items).toHaveLength(2);
    expect((await server.tracking.latest(org.orgId, id)).ts).toBe(toIso(now - 10 * SECOND));
  });

  test('holds back a device with too much waiting, and nobody else', async () => {
    const quiet = await addTracked(server, org);
    const [noisy, neighbor] = await Promise.all(
      [van, quiet].map(({ device }) => server.fleet.devices.byId(device.id)),
    );
    const backlog = new Journey(now - 2 * DAY, { everyS: 1 }).drive(1000).reports;
    const order = [];
    const send = (device, reports) =>
      server.tracking.ingest(device, reports).then(() => order.push(device));
    const sends = Array.from({ length: 60 }, (_, n) =>
      send(noisy, backlog.slice(n * 1000, n * 1000 + 1000)),
    );
    sends.push(send(neighbor, new Journey(now).drive(0).reports));
    expect([noisy, neighbor].map((device) => server.tracking.isBusy(device))).toEqual([
      true,
      false,
    ]);
    await Promise.all(sends);
    expect(order[0]).toBe(neighbor);
    expect(server.tracking.isBusy(noisy)).toBe(false);
  });
});

describe('the marker', () => {
  test('goes from none through moving, idle and stopped to offline', async () => {
    expect(await van.marker()).toMatchObject({ state: 'none', lat: null, ts: null });
    await van.post([ago(30, { speedKmh: 40, heading: 90 })]);
    expect(await van.marker()).toMatchObject({
      state: 'moving',
      ...HOME,
      speedKmh: 40,
      heading: 90,
    });
    await van.post([ago(20, { speedKmh: 0 })]);
    expect((await van.marker()).state).toBe('idle');
    await van.post([
      ago(10, { speedKmh: 0, ignition: false }),
      ago(0, { speedKmh: 0, ignition: false }),
    ]);
    expect((await van.marker()).state).toBe('stopped');
    server.clock.advance(11 * MINUTE);
    expect(await van.marker()).toMatchObject({
      state: 'offline',
      parkedSince: toIso(now - 10 * SECOND),
    });
  });

  test('derives speed and heading that the device does not send', async () => {
    await van.post([ago(10), ago(0, east(200))]);
    expect(await van.marker()).toMatchObject({ state: 'moving', speedKmh: 72, heading: 90 });
  });

  test('stays at the newest fix when older ones arrive, and a backlog is no sign of life', async () => {
    await van.post([ago(3600, east(500))]);
    await van.post([ago(3700), ago(3650)]);
    expect(await van.marker()).toMatchObject({ state: 'offline', ts: toIso(now - HOUR) });
  });

  test('is kept alive, and not moved, by a report at 0,0', async () => {
    await van.post([ago(3700, { lat: 0, lon: 0 })]);
    expect((await van.marker()).state).toBe('none');
    await van.post([ago(0, { lat: 0, lon: 0, ignition: false })]);
    await van.post([ago(3600, { speedKmh: 30, ignition: true })]);
    expect(await van.marker()).toMatchObject({
      state: 'stopped',
      ...HOME,
      lastReportAt: toIso(now),
    });
    expect(await van.positions()).toHaveLength(1);
  });

  test('ignores an impossible jump until later fixes agree', async () => {
    const far = (seconds) => ago(seconds, east(30_000 - seconds));
    for (const report of [ago(60), far(50), ago(40), far(30), far(20)]) {
      await van.post([report]);
      expect(await van.marker()).toMatchObject(HOME);
    }
    await van.post([far(10)]);
    expect((await van.marker()).lon).toBeCloseTo(far(10).lon, 6);
  });

  test('waits for the time of a fix that is dated ahead', async () => {
    await van.post([ago(0), ago(-600, east(500)), ago(-7200, east(900))]);
    expect(await van.positions()).toHaveLength(3);
    for (const [minutes, seconds] of [
      [1, 0],
      [10, 600],
      [30, 600],
      [80, 7200],
    ]) {
      server.clock.advance(minutes * MINUTE);
      await server.tracking.catchUp();
      expect((await van.marker()).ts).toBe(toIso(now + seconds * SECOND));
    }
  });
});

describe('polling', () => {
  const since = (cursor) => org.admin.call(positionRoutes.latest, { query: { since: cursor } });

  test('gives only what changed, and the vehicles that left', async () => {
    const [moved, retired, archived] = [
      await addTracked(server, org),
      await org.addVehicle(),
      await org.addVehicle(),
    ];
    await van.post([ago(0)]);
    const { cursor, items } = await since();
    expect(items).toHaveLength(4);
    expect(await since(cursor)).toMatchObject({ items: [], removed: [], cursor });
    await van.post([ago(0), ago(600)]);
    await moved.post([ago(0)]);
    await org.admin.call(vehicleRoutes.update, {
      params: { id: retired.id },
      body: { status: 'retired' },
    });
    await org.admin.call(vehicleRoutes.remove, { params: { id: archived.id } });
    expect(await since(cursor)).toMatchObject({
      items: [{ vehicleId: moved.id }],
      removed: [retired.id, archived.id],
    });
    expect((await since('999999')).items).toHaveLength(2);
    expect((await org.admin.attempt(positionRoutes.latest, { query: { since: 'x' } })).status).toBe(
      422,
    );
  });

  test('the compact feed builds the same picture', async () => {
    let copy;
    const steps = [
      () => van.post([ago(30, { speedKmh: 41.5, heading: 12 })]),
      () => org.addVehicle(),
      () =>
        van.post([
          ago(20, { ignition: false }),
          ago(10, { lat: null, lon: null, ignition: false }),
        ]),
      () => org.admin.call(vehicleRoutes.remove, { params: van.params }),
    ];
    for (const step of steps) {
      await step();
      copy = applyFeed(
        copy,
        await org.admin.call(positionRoutes.feed, { query: { since: copy?.cursor } }),
      );
      expect(Object.values(copy.byKey)).toEqual((await since()).items);
    }
  });

  test("shows nothing of another organization's", async () => {
    await van.post([ago(0)]);
    const { admin } = await server.newOrg();
    expect((await admin.call(positionRoutes.latest)).items).toEqual([]);
    expect((await admin.attempt(positionRoutes.list, { params: van.params })).status).toBe(404);
  });
});
