// Scores as events, driving and time change them, and what retention removes.
import { DAY, HOUR } from '@fleet/core/common';
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import {
  alertRuleRoutes,
  driverNoteRoutes,
  eventNoteRoutes,
  eventRoutes,
  scoreRoutes,
} from '@fleet/core/safety';
import { clipRoutes } from '@fleet/core/video';
import { startTestServer } from '@fleet/server/testing';
import { afterAll, describe, expect, it } from 'vitest';
import { ago, staffedVehicle } from '../testing/scenes';

const server = await startTestServer();
afterAll(() => server.close());

async function scene() {
  const org = await server.newOrg();
  const staffed = await staffedVehicle(org);
  const { admin } = org;
  const params = staffed.driver;
  return {
    ...staffed,
    org,
    admin,
    score: async () => (await admin.call(driverRoutes.read, { params })).score30d,
    card: () => admin.call(scoreRoutes.read, { params }),
  };
}

describe('the score', () => {
  it('follows a new event, distance, a false positive and its reopening', async () => {
    const { admin, report, drive, score } = await scene();
    const params = await report();
    expect(await score()).toBe(95);
    await drive(200);
    await expect.poll(score).toBe(97.5);
    await admin.call(eventRoutes.falsePositive, { params });
    expect(await score()).toBe(100);
    await admin.call(eventRoutes.reopen, { params });
    expect(await score()).toBe(97.5);
  });

  it('gives no weight to info, or to events from before its 30 days', async () => {
    const { admin, report, score } = await scene();
    await admin.call(alertRuleRoutes.create, {
      body: { type: 'harsh_brake', minSeverity: 'info' },
    });
    await report({ type: 'harsh_brake' });
    await report({ ts: ago(30 * DAY) });
    expect(await score()).toBe(100);
  });

  it('has a trend, a history, counts and an insight against the fleet', async () => {
    const { org, admin, report, drive, card } = await scene();
    const other = await staffedVehicle(org, { name: 'Bo' });
    await org.addDriver({ name: 'Cy' });
    await report({ ts: ago(40 * DAY), type: 'harsh_brake' });
    for (const type of [
      'fatigue',
      'fatigue',
      'harsh_brake',
      'harsh_brake',
      'harsh_brake',
    ] as const) {
      await report({ type });
    }
    await drive(200);
    await other.drive(600);

    await expect.poll(card).toMatchObject({
      ...{ score30d: 92, trend: -6, events: 5, eventsPer100Km: expect.closeTo(2.5, 1) },
      counts: [
        { type: 'harsh_brake', events: 3 },
        { type: 'fatigue', events: 2 },
      ],
      insight: { type: 'fatigue', points: 5, per100Km: expect.closeTo(1, 1), fleetPer100Km: 0.25 },
    });
    const scoreAgo = new Map(
      (await card()).history.reverse().map(({ score }, days) => [days, score]),
    );
    expect(scoreAgo.size).toBe(41);
    expect([40, 11, 10, 0].map((days) => scoreAgo.get(days))).toEqual([98, 98, 100, 92]);

    const first = await admin.call(scoreRoutes.list, { query: { order: 'highest', limit: 2 } });
    const rest = await admin.call(scoreRoutes.list, {
      query: { order: 'highest', cursor: first.next! },
    });
    expect([...first.items, ...rest.items].map(({ name, trend }) => [name, trend])).toEqual([
      ['Bo', null],
      ['Cy', null],
      ['Ana Ruiz', -6],
    ]);
  });
});

describe('retention', () => {
  it("purges an archived vehicle's old events, but none on hold", async () => {
    const { org, admin, vehicle, report } = await scene();
    const active = await (await staffedVehicle(org)).report({ ts: ago(95 * DAY) });
    const [old, held, young] = [
      await report({ ts: ago(91 * DAY) }),
      await report({ ts: ago(92 * DAY) }),
      await report({ ts: ago(89 * DAY) }),
    ];
    await admin.call(eventNoteRoutes.create, { params: old, body: { text: 'Goes with it' } });
    await admin.call(clipRoutes.hold, { params: { id: held.clipIds[0]! } });
    await admin.call(vehicleRoutes.remove, { params: vehicle });

    await server.safety.retention.purge(org.orgId, { before: ago(90 * DAY), archivedOnly: true });
    const { items } = await admin.call(eventRoutes.list);
    expect(items.map(({ id }) => id)).toEqual([young.id, held.id, active.id]);
    expect((await admin.send('GET', `/api/clips/${old.clipIds[0]}`)).status).toBe(404);
  });

  it('exports what is kept about a driver, and erases it', async () => {
    const { org, admin, driver, report, score } = await scene();
    const event = await report();
    await admin.call(eventNoteRoutes.create, { params: event, body: { text: 'Ana was tired' } });
    await admin.call(driverNoteRoutes.create, { params: driver, body: { text: 'Talked it over' } });
    const { retention } = server.safety;
    expect(await retention.exportDriver(org.orgId, driver.id)).toMatchObject({
      events: [{ id: event.id }],
      notes: [{ text: 'Ana was tired' }, { text: 'Talked it over' }],
    });

    await retention.eraseDriver(org.orgId, driver.id);
    expect(await retention.exportDriver(org.orgId, driver.id)).toEqual({ events: [], notes: [] });
    expect((await admin.call(eventRoutes.history, { params: event })).items).toEqual([]);
    expect((await admin.call(eventRoutes.read, { params: event })).driverId).toBeNull();
    expect(await score()).toBe(100);
  });
});

// Last, because it moves the clock.
it('lets an event age out overnight, with nothing else happening', async () => {
  const { report, score } = await scene();
  await report({ ts: ago(29 * DAY) });
  await server.platform.jobs.runNow('nightly-scores');
  await server.platform.jobs.runNow('stale-scores');
  expect(await score()).toBe(95);
  server.clock.advance(24 * HOUR);
  await expect.poll(score).toBe(100);
});
