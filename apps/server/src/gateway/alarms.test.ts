// Safety alarms and camera health from JT/T 808 and Teltonika devices, over real sockets.
import { eventTypes } from '@fleet/core/devices';
import { deviceRoutes } from '@fleet/core/fleet';
import { cameraRoutes } from '@fleet/core/streaming';
import * as jt808 from '@fleet/protocols/jt808';
import * as teltonika from '@fleet/protocols/teltonika';
import { hex } from '@fleet/protocols/testing';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { openLink } from '@fleet/simulator/links';
import { describe, expect, onTestFinished, test } from 'vitest';
import { alarmBody, positionBody } from './testing/jt808-reports';
import { addDashcam, addTracker, countNow, isoSecond, second } from './testing/trackers';
import { dialTeltonika } from './testing/wires';

const server = await serverForFile({ devicePorts: true });
const org = await server.newOrg();

const summary = async (tracker) => (await tracker.events()).map(({ type, ts }) => [type, ts]);
const mapCodes = (id: string, alarmCodes) =>
  org.admin.call(deviceRoutes.mapAlarmCodes, { params: { id }, body: { alarmCodes } });

test.each(['http', 'jt808', 'teltonika'] as const)(
  'a simulated %s device raises all eight types',
  async (protocol) => {
    const tracker = await addTracker(server, org, { protocol, cameras: [] });
    const port = protocol === 'jt808' ? server.jt808Port : server.teltonikaPort;
    const link = openLink(protocol, { ...tracker, url: server.url, port });
    onTestFinished(link.close);
    for (const [index, type] of eventTypes.entries()) {
      const alarm = {
        key: type,
        type,
        ts: second(index * 60),
        lat: 1,
        lon: -2,
        speedKmh: 90,
        sensorData: {},
      };
      await link.raise(alarm);
      await link.raise(alarm);
    }
    expect(await tracker.events()).toMatchObject(
      eventTypes.map((type, index) => ({
        type,
        ts: isoSecond(index * 60),
        lat: 1,
        lon: -2,
        speedKmh: 90,
      })),
    );
  },
);

describe('JT/T 808', () => {
  const { position, mediaUpload, mediaReply } = jt808.messageIds;
  const { adas, dsm } = jt808.safetySources;
  const blind = { cameras: [] };

  test('a start, its resend and its end make one event, at the time and place of the item', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org, blind);
    const start = alarmBody(2, {
      source: adas,
      code: 1,
      flag: 1,
      detail: Buffer.of(2, 30, 12, 0, 0, 0),
    });
    for (const body of [start, start, alarmBody(9, { source: adas, code: 1, flag: 2 })]) {
      expect(await wire.say(position, body)).toBe(0);
    }
    expect(await dashcam.events()).toMatchObject([
      {
        type: 'forward_collision',
        severity: 'critical',
        ts: isoSecond(0),
        lat: -33.5,
        lon: -70.5,
        speedKmh: 53,
        sensorData: { level: 2, leadSpeedKmh: 30, headwayS: 1.2 },
      },
    ]);
  });

  test("an alarm from a camera whose clock is not set takes its report's time", async () => {
    const { wire, ...dashcam } = await addDashcam(server, org, blind);
    for (const [count, year] of [2000, 2070].entries()) {
      await wire.say(position, alarmBody(count, { source: dsm, code: 1, ts: Date.UTC(year, 0) }));
    }
    expect(await summary(dashcam)).toEqual([0, 1].map((count) => ['fatigue', isoSecond(count)]));
  });

  test('alarms with a blank identification stay apart', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org, blind);
    const fatigue = { source: dsm, code: 1, identification: Buffer.alloc(16) };
    for (const count of [2, 302]) await wire.say(position, alarmBody(count, fatigue));
    expect(await dashcam.events()).toHaveLength(2);
  });

  test("a code is read by the device's region, then by an admin's mapping", async () => {
    const { wire, ...dashcam } = await addDashcam(server, org, blind);
    const code8 = { source: dsm, code: 8 };
    await wire.say(position, alarmBody(2, code8, 40));
    await wire.say(position, alarmBody(62, code8, 39));
    await wire.say(position, alarmBody(122, code8));
    expect((await dashcam.status()).unknownAlarmCodes).toEqual(['0x65/0x08']);

    await mapCodes(dashcam.id, { '0x65/0x08': 'distraction', '0x65/0x01': 'ignore' });
    await wire.say(position, alarmBody(182, code8));
    await wire.say(position, alarmBody(242, { source: dsm, code: 1 }));
    expect(await summary(dashcam)).toEqual([
      ['no_seatbelt', isoSecond(60)],
      ['distraction', isoSecond(180)],
    ]);
  });

  test('the overspeed bit raises one event a spell, through reconnects, resends and backlog', async () => {
    const dashcam = await addDashcam(server, org, blind);
    const report = (wire, count: number, isFast = true) =>
      wire.say(position, positionBody(count, { alarmBits: isFast ? jt808.overspeedAlarmBit : 0 }));
    await report(dashcam.wire, 1000);
    await report(dashcam.wire, 1200);
    const wire = await dashcam.connect();
    await report(wire, 1200);
    await report(wire, 0, false);
    await report(wire, 1400);
    await report(wire, 1500, false);
    await report(wire, 1900);
    expect(await summary(dashcam)).toEqual(
      [1000, 1900].map((count) => ['overspeed', isoSecond(count)]),
    );
  });

  test('an alarm that cannot be kept is still acknowledged, so that the queue behind it drains', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org, blind);
    expect(await wire.say(position, alarmBody(200_000, { source: adas, code: 1 }))).toBe(0);
    await org.admin.call(deviceRoutes.update, {
      params: { id: dashcam.id },
      body: { vehicleId: null },
    });
    expect(await wire.say(position, alarmBody(countNow() + 60, { source: adas, code: 1 }))).toBe(0);
    expect(await dashcam.events()).toEqual([]);
  });

  const camerasOf = ({ vehicle }) =>
    org.admin.call(cameraRoutes.ofVehicle, { params: { id: vehicle.id } });

  test('lost signal and a blocked lens show by channel, until a live report clears them', async () => {
    const cameras = ['road', 'cabin', 'dms'] as const;
    const { wire, ...dashcam } = await addDashcam(server, org, {
      cameras: [...cameras],
      channels: { road: 4 },
    });
    const statuses = async () => (await camerasOf(dashcam)).cameras.map(({ status }) => status);
    await wire.say(
      position,
      positionBody(countNow() - 10, { extras: hex('1504 00000008 1604 00000004') }),
    );
    await wire.say(position, positionBody(0));
    await expect.poll(statuses).toEqual(['signal_lost', 'online', 'lens_blocked']);
    await wire.say(position, positionBody(countNow()));
    await expect.poll(statuses).toEqual(['online', 'online', 'online']);
  });

  test('a split picture of the road becomes the still, once its missing part has come', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org, { cameras: ['road', 'cabin'] });
    const jpeg = Buffer.concat([hex('ffd8ffe0'), Buffer.alloc(2500, 0x7e), hex('ffd9')]);
    const inward = jt808.encodeMediaUpload({ mediaId: 6, channel: 2, jpeg: hex('ffd8ffe0 ffd9') });
    expect(await wire.ask(mediaUpload, inward)).toMatchObject({
      messageId: mediaReply,
      body: hex('00000006'),
    });
    expect((await camerasOf(dashcam)).picture).toBeNull();

    const [first, middle, last] = wire.frames(
      mediaUpload,
      jt808.encodeMediaUpload({ mediaId: 7, channel: 1, jpeg }),
    );
    await wire.write(first!, last!);
    expect((await wire.take(3))[2]).toMatchObject({
      messageId: mediaReply,
      body: hex('00000007 01 0002'),
    });
    await wire.write(middle!);
    expect((await wire.take(2))[1]).toMatchObject({ messageId: mediaReply, body: hex('00000007') });
    const still = await fetch((await camerasOf(dashcam)).picture!.url);
    expect(Buffer.from(await still.arrayBuffer())).toEqual(jpeg);
  });
});

describe('Teltonika', () => {
  type Row = [count: number, eventId: number, elements: Record<number, number>];
  async function send(tracker, ...packets: Row[][]) {
    const wire = await dialTeltonika(server.teltonikaPort);
    const place = { lat: 48, lon: 16, heading: 0, satellites: 9, speedKmh: 80 };
    const recordOf = ([count, eventId, elements]: Row) => ({
      ...place,
      ts: second(count),
      eventId,
      elements: new Map(Object.entries(elements).map(([id, value]) => [Number(id), value])),
    });
    const encoded = packets.map((rows) =>
      teltonika.encodePacket(teltonika.codecs.codec16, rows.map(recordOf)),
    );
    await wire.write(teltonika.encodeHandshake(tracker.serial), ...encoded);
    expect(await wire.finish()).toHaveLength(1 + 4 * packets.length);
  }
  const add = () => addTracker(server, org, { protocol: 'teltonika' });

  test('the records of one braking make one event, newest first and resent', async () => {
    const tracker = await add();
    const braking = [2, 1, 0].map((count): Row => [count, 253, { 253: 2, 254: 31 }]);
    await send(tracker, braking);
    await send(tracker, braking, [
      [60, 253, { 253: 3 }],
      [120, 0, { 253: 2 }],
    ]);
    expect(await tracker.events()).toMatchObject([
      { type: 'harsh_brake', ts: isoSecond(0), sensorData: { decelerationG: 0.31 } },
    ]);
  });

  test('overspeed counts on the way up only', async () => {
    const tracker = await add();
    const rows = [96, 88, 95, 87].map((speed, index): Row => [index * 600, 255, { 255: speed }]);
    await send(tracker, rows, rows);
    expect(await summary(tracker)).toEqual(
      [0, 1200].map((count) => ['overspeed', isoSecond(count)]),
    );
  });

  test('a camera state raises an event when it changes to the alarm value', async () => {
    const tracker = await add();
    await send(
      tracker,
      [1, 2, 2, 3, 2].map((state, index): Row => [index * 60, 0, { 614: state }]),
    );
    expect(await summary(tracker)).toEqual(
      [60, 240].map((count) => ['pedestrian', isoSecond(count)]),
    );
  });

  test('an admin can give any element a meaning', async () => {
    const tracker = await add();
    await send(tracker, [
      [0, 253, { 253: 9 }],
      [60, 940, { 940: 0 }],
    ]);
    expect((await tracker.status()).unknownAlarmCodes).toEqual(['IO 253=9']);
    await mapCodes(tracker.id, { 'IO 940=0': 'no_seatbelt' });
    await send(tracker, [[120, 940, { 940: 0 }]]);
    expect(await summary(tracker)).toEqual([['no_seatbelt', isoSecond(120)]]);
  });
});
