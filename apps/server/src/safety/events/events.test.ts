// Events from a device's report to their closing, through the real server.
import { randomUUID } from 'node:crypto';
import { meRoutes } from '@fleet/core/accounts';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@fleet/core/common';
import { eventTypes } from '@fleet/core/devices';
import { assignmentRoutes, deviceRoutes, driverRoutes } from '@fleet/core/fleet';
import { noticeRoutes } from '@fleet/core/notices';
import { alertRuleRoutes, eventNoteRoutes, eventRoutes } from '@fleet/core/safety';
import { startMailbox, startTestServer } from '@fleet/server/testing';
import { afterAll, describe, expect, it } from 'vitest';
import { ago, eventBody, staffedVehicle } from '../testing/scenes';

const mailbox = await startMailbox();
const server = await startTestServer({ env: mailbox.env });
afterAll(async () => {
  await server.close();
  await mailbox.close();
});

async function scene(driver = {}) {
  const org = await server.newOrg();
  const { admin } = org;
  return {
    ...(await staffedVehicle(org, driver)),
    org,
    admin,
    list: async (query = {}) => (await admin.call(eventRoutes.list, { query })).items,
    driverOf: async ({ id }: { id: string }) =>
      (await admin.call(eventRoutes.read, { params: { id } })).driverId,
  };
}

describe('arrival', () => {
  it('stores an event with its vehicle, driver, severity and clips', async () => {
    const { device, vehicle, driver, list } = await scene();
    const body = eventBody({ sensorData: { eye_closed_ms: 1800 } });
    const { eventId, clips } = await device.api.call(eventRoutes.report, { body });
    expect(clips.map(({ camera }) => camera).sort()).toEqual(['cabin', 'dms', 'road']);
    const [event] = await list();
    expect(event).toMatchObject({
      ...body,
      ...{ id: eventId, vehicleId: vehicle.id, driverId: driver.id },
      ...{ severity: 'critical', state: 'open', assigneeId: null },
    });
    expect(event!.clipIds.sort()).toEqual(clips.map(({ id }) => id).sort());
  });

  it('keeps an event whose sensor text is padded with zeros or cut mid-character', async () => {
    const { device, list } = await scene();
    const sensorData = { 'unit\0': ['DM-2\0\0', '😴\ud83d'], path: 'C:\\u0000' };
    await device.api.call(eventRoutes.report, { body: eventBody({ sensorData }) });
    expect((await list())[0]!.sensorData).toEqual({ unit: ['DM-2', '😴'], path: 'C:\\u0000' });
  });

  it('makes one event of resends, even simultaneous ones', async () => {
    const { device, list } = await scene();
    const body = eventBody();
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => device.api.call(eventRoutes.report, { body })),
    );
    expect(new Set(answers.map((answer) => JSON.stringify(answer))).size).toBe(1);
    expect(await list()).toHaveLength(1);
  });

  it('refuses what cannot be an event, and keeps one without a fix', async () => {
    const { device, report, list } = await scene();
    for (const wrong of [{ ts: ago(-25 * HOUR) }, { lat: 91 }, { type: 'yawn' }, { id: '' }]) {
      const answer = await device.api.attempt(eventRoutes.report, {
        body: eventBody(wrong as object),
      });
      expect([answer.status, Object.keys(answer.body.error.fields!)]).toEqual([
        422,
        Object.keys(wrong),
      ]);
    }
    expect(await list()).toEqual([]);
    expect(await report({ lat: 0, lon: 0 })).toMatchObject({ lat: null, lon: null });
  });

  it('gives a late event to the vehicle of its own time', async () => {
    const { org, admin, device, vehicle, report } = await scene();
    const next = await org.addVehicle();
    const pair = (vehicleId: string | null) =>
      admin.call(deviceRoutes.update, { params: { id: device.id }, body: { vehicleId } });
    await pair(next.id);
    expect((await report({ ts: ago(HOUR) })).vehicleId).toBe(vehicle.id);
    expect((await report()).vehicleId).toBe(next.id);
    await pair(null);
    expect((await device.api.attempt(eventRoutes.report, { body: eventBody() })).status).toBe(409);
  });

  it('keeps what a device reported before its first pairing', async () => {
    const { org, admin, list } = await scene();
    const [device, vehicle] = [await org.addDevice(), await org.addVehicle()];
    const { eventId } = await device.api.call(eventRoutes.report, { body: eventBody() });
    await admin.call(deviceRoutes.update, {
      params: { id: device.id },
      body: { vehicleId: vehicle.id },
    });
    await expect.poll(list).toMatchObject([{ id: eventId, vehicleId: vehicle.id }]);
  });
});

describe('the inbox', () => {
  it('filters, and pages newest first without gaps among events of one instant', async () => {
    const { admin, report, list, driver } = await scene();
    const [old, recent] = [ago(2 * HOUR), ago(HOUR)];
    for (const ts of [old, recent]) for (const type of eventTypes) await report({ type, ts });
    const all = await list();
    expect(all.map(({ ts }) => ts)).toEqual([...Array(8).fill(recent), ...Array(8).fill(old)]);

    for (const filter of [{}, { driverId: driver.id }]) {
      const paged = [];
      for (let cursor: string | null | undefined; cursor !== null;) {
        const query: object = { ...filter, limit: 3, cursor };
        const page = await admin.call(eventRoutes.list, { query });
        paged.push(...page.items);
        cursor = page.next;
      }
      expect(paged).toEqual(all);
    }

    await admin.call(eventRoutes.ack, { params: all[0]! });
    expect(await list({ state: 'acknowledged' })).toMatchObject([{ id: all[0]!.id }]);
    expect(await list({ severity: 'critical' })).toHaveLength(6);
    expect(await list({ type: 'fatigue', from: old, to: recent })).toMatchObject([{ ts: old }]);
    expect(await list({ type: 'fatigue', severity: 'warning' })).toEqual([]);
    expect(await admin.call(eventRoutes.openCount)).toEqual({ open: 15 });
    expect((await (await server.newOrg()).admin.call(eventRoutes.list)).items).toEqual([]);
  });
});

describe('consent and corrections', () => {
  it('links cab events only from the day of the consent, and road events always', async () => {
    const { driver, report } = await scene({ consentAt: ago(2 * DAY).slice(0, 10) });
    const linked = [];
    for (const type of eventTypes)
      if ((await report({ type, ts: ago(3 * DAY) })).driverId) linked.push(type);
    expect(linked).toEqual([
      'forward_collision',
      'lane_departure',
      'pedestrian',
      'harsh_brake',
      'overspeed',
    ]);
    expect((await report({ ts: ago(2 * DAY) })).driverId).toBe(driver.id);
  });

  it("counts the consent's day in the organization's zone", async () => {
    const org = await server.newOrg({ timeZone: 'Asia/Tokyo' });
    const day = ago(5 * DAY).slice(0, 10);
    const { driver, report } = await staffedVehicle(org, { consentAt: day });
    const midnight = Date.parse(`${day}T00:00:00+09:00`);
    expect((await report({ ts: toIso(midnight - 1) })).driverId).toBeNull();
    expect((await report({ ts: toIso(midnight) })).driverId).toBe(driver.id);
  });

  it('never links an event through a consent entered later, whatever becomes of the assignment', async () => {
    const { org, admin, driver, assignment, report, driverOf } = await scene({ consentAt: null });
    const event = await report({ ts: ago(HOUR) });
    await admin.call(driverRoutes.update, { params: driver, body: { consentAt: '2020-01-01' } });
    expect(await driverOf(event)).toBeNull();

    const other = await org.addDriver({ consentAt: '2020-01-01' });
    const linked = [];
    for (const body of [{ to: ago(0) }, { driverId: other.id }, { driverId: driver.id }]) {
      await admin.call(assignmentRoutes.update, { params: assignment, body });
      linked.push(await driverOf(event));
    }
    expect(linked).toEqual([null, other.id, null]);
  });

  it('unlinks cab events when a consent is struck, and mends that if it was a slip', async () => {
    const { admin, driver, report, driverOf } = await scene();
    const events = [await report(), await report({ type: 'harsh_brake' })];
    const driversWith = async (consentAt: string | null) => {
      await admin.call(driverRoutes.update, { params: driver, body: { consentAt } });
      return Promise.all(events.map(driverOf));
    };
    expect(await driversWith(null)).toEqual([null, driver.id]);
    expect(await driversWith('2020-01-01')).toEqual([driver.id, driver.id]);
  });

  it('moves events and scores with a corrected assignment, under the consent rule', async () => {
    const { org, admin, vehicle, driver, report, driverOf } = await scene();
    const events = [
      await report({ ts: ago(2 * HOUR) }),
      await report({ ts: ago(2 * HOUR), type: 'harsh_brake' }),
      await report({ type: 'harsh_brake' }),
    ];
    const relief = await org.addDriver({ consentAt: null });
    const scoreOf = async (params: { id: string }) =>
      (await admin.call(driverRoutes.read, { params })).score30d;
    const stint = await admin.call(assignmentRoutes.create, {
      body: { driverId: relief.id, vehicleId: vehicle.id, from: ago(3 * HOUR), to: ago(HOUR) },
    });
    expect(await Promise.all(events.map(driverOf))).toEqual([null, relief.id, driver.id]);
    expect([await scoreOf(driver), await scoreOf(relief)]).toEqual([98, 98]);

    await admin.call(assignmentRoutes.update, { params: stint, body: { driverId: driver.id } });
    expect(await Promise.all(events.map(driverOf))).toEqual(Array(3).fill(driver.id));
    expect([await scoreOf(driver), await scoreOf(relief)]).toEqual([91, 100]);
  });
});

describe('the workflow', () => {
  it('goes step by step, and keeps who did what', async () => {
    const { org, admin, report } = await scene();
    const manager = await org.addUser('manager', 'Mia');
    const params = await report();
    const assign = { params, body: { assigneeId: manager.user.id } };

    expect((await manager.attempt(eventRoutes.assign, assign)).status).toBe(409);
    expect((await manager.attempt(eventRoutes.close, { params })).status).toBe(409);
    expect((await admin.attempt(eventRoutes.reopen, { params })).status).toBe(409);
    await manager.call(eventRoutes.ack, { params });
    const stranger = { assigneeId: (await server.newOrg()).admin.user.id };
    expect((await admin.attempt(eventRoutes.assign, { params, body: stranger })).status).toBe(404);
    await admin.call(eventRoutes.assign, assign);
    expect((await admin.attempt(eventRoutes.falsePositive, { params })).status).toBe(409);
    await manager.call(eventNoteRoutes.create, { params, body: { text: 'Rested since' } });
    expect(await manager.call(eventRoutes.close, { params })).toMatchObject({
      state: 'closed',
      assigneeName: 'Mia',
    });
    expect((await manager.attempt(eventRoutes.reopen, { params })).status).toBe(403);
    expect(await admin.call(eventRoutes.reopen, { params })).toMatchObject({
      state: 'open',
      assigneeId: null,
    });

    const { items } = await admin.call(eventRoutes.history, { params });
    expect(items.map(({ userName, action, text }) => [userName, action, text])).toEqual([
      ['Mia', 'ack', null],
      ['Test Admin', 'assign', 'Mia'],
      ['Mia', 'note', 'Rested since'],
      ['Mia', 'close', null],
      ['Test Admin', 'reopen', null],
    ]);
  });

  it('lets exactly one of several simultaneous steps through', async () => {
    const { admin, report } = await scene();
    const params = await report();
    await admin.call(eventRoutes.ack, { params });
    const answers = await Promise.all(
      [1, 2, 3].flatMap(() => [
        admin.attempt(eventRoutes.falsePositive, { params }),
        admin.attempt(eventRoutes.assign, { params, body: { assigneeId: admin.user.id } }),
      ]),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect((await admin.call(eventRoutes.history, { params })).items).toHaveLength(2);
  });

  it('takes a note of 1 to 2,000 characters, once for each id', async () => {
    const { admin, report } = await scene();
    const params = await report();
    const add = async (text: string, id?: string) =>
      (await admin.attempt(eventNoteRoutes.create, { params, body: { text, id } })).status;
    const id = randomUUID();
    expect([await add(' '), await add('x'.repeat(2001)), await add('x'.repeat(2000))]).toEqual([
      422, 422, 201,
    ]);
    expect([await add('Once', id), await add('Once', id), await add('Other', id)]).toEqual([
      201, 201, 422,
    ]);
    expect((await admin.call(eventNoteRoutes.list, { params })).items).toHaveLength(2);
  });
});

describe('alert rules', () => {
  it('set the severity of later events, within the limits', async () => {
    const { admin, report, list } = await scene();
    const add = (body: object) =>
      admin.attempt(alertRuleRoutes.create, { body: { type: 'harsh_brake', ...body } });
    await report({ type: 'harsh_brake', ts: ago(HOUR) });
    await add({ minSeverity: 'critical' });
    await report({ type: 'harsh_brake' });
    expect((await list()).map(({ severity }) => severity)).toEqual(['critical', 'warning']);

    expect((await add({})).body.error.fields).toHaveProperty('type');
    expect((await add({ type: 'fatigue', minSeverity: 'info' })).body.error.fields).toHaveProperty(
      'minSeverity',
    );
    expect((await add({ type: 'fatigue', speedOverKmh: 90 })).body.error.fields).toHaveProperty(
      'speedOverKmh',
    );
  });

  it('notify by feed and mail as far as notifyMin reaches, unless disabled', async () => {
    const { admin, report, list } = await scene();
    await admin.call(meRoutes.update, { body: { notifyMin: 'critical' } });
    await admin.call(alertRuleRoutes.create, { body: { type: 'pedestrian', enabled: false } });
    await report({ type: 'pedestrian' });
    await report({ type: 'harsh_brake' });
    const { id } = await report();

    expect(await list()).toHaveLength(3);
    const { items } = await admin.call(noticeRoutes.feed, { query: { after: 0 } });
    expect(items).toMatchObject([{ title: 'Fatigue: Van 12', link: `/incidents/${id}` }]);
    await expect
      .poll(() => mailbox.lettersTo(admin.user.email))
      .toMatchObject([
        { subject: 'Fatigue: Van 12', text: expect.stringContaining(`/incidents/${id}`) },
      ]);
  });
});

describe('overspeed', () => {
  async function limited() {
    const staffed = await scene();
    await staffed.admin.call(alertRuleRoutes.create, {
      body: { type: 'overspeed', speedOverKmh: 90 },
    });
    const start = Date.now() - 20 * MINUTE;
    const at = (seconds: number) => start + seconds * SECOND;
    const episodes = async () =>
      (await staffed.list())
        .reverse()
        .map(({ ts, sensorData }) => [(Date.parse(ts) - start) / SECOND, sensorData.durationS]);
    return { ...staffed, at, episodes };
  }

  it('is raised once for each 30 s or more above the limit, however the fixes arrive', async () => {
    const { sendSpeeds, at, episodes, list, driver } = await limited();
    await sendSpeeds(at(0), [80, 95, 95, 95, 90, 95, 95]);
    await sendSpeeds(at(70), [95, 110]);
    await expect.poll(episodes).toEqual([[50, 30]]);
    await sendSpeeds(at(90), [95, 95, 70, 95, 95, 95, 95]);
    await expect.poll(episodes).toEqual([
      [50, 50],
      [120, 30],
    ]);
    expect((await list())[1]).toMatchObject({
      driverId: driver.id,
      sensorData: { limitKmh: 90, topSpeedKmh: 110 },
    });
  });

  it("merges with the device's report, whichever comes first", async () => {
    const { sendSpeeds, report, at, episodes } = await limited();
    await report({ type: 'overspeed', ts: toIso(at(5)) });
    await sendSpeeds(at(0), [95, 95, 95, 95, 95, 70]);
    await sendSpeeds(at(300), [95, 95, 95, 95, 70]);
    await expect.poll(episodes).toEqual([
      [5, 40],
      [300, 30],
    ]);
    expect((await report({ type: 'overspeed', ts: toIso(at(310)) })).ts).toBe(toIso(at(300)));
    expect(await episodes()).toHaveLength(2);
  });
});
