// JT/T 808 sessions and positions, over real sockets.
import { deviceRoutes } from '@fleet/core/fleet';
import * as jt808 from '@fleet/protocols/jt808';
import { chunkSizes, cut, hex } from '@fleet/protocols/testing';
import { uniqueSerial } from '@fleet/server/testing';
import { serverForFile } from '@fleet/server/testing/shared-server';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { positionAt, positionBody } from '../testing/jt808-reports';
import { addDashcam, addTracker, isoSecond } from '../testing/trackers';
import { dialJt808 } from '../testing/wires';

const { messageIds } = jt808;
const server = await serverForFile({ devicePorts: true });
const org = await server.newOrg();

const dial = (serial: string, edition?: 2013 | 2019) =>
  dialJt808(server.jt808Port, jt808.terminalOf(serial, edition));
const register = async (wire) =>
  jt808.decodeRegisterReply((await wire.ask(messageIds.register, hex('00'))).body)!;
const timesOf = async (tracker) => (await tracker.positions()).map(({ ts }) => ts);

describe('signing in', () => {
  test.each([2013, 2019] as const)(
    'a %i device registers once, then needs its code',
    async (edition) => {
      const tracker = await addTracker(server, org, { protocol: 'jt808' });
      const first = await dial(tracker.serial, edition);
      const { result, code } = await register(first);
      expect(result).toBe(0);
      expect(await first.authenticate(code)).toBe(0);

      const other = await dial(tracker.serial, edition);
      expect(await register(other)).toMatchObject({ result: 3, code: '' });
      expect(await other.authenticate('guess')).toBe(1);
      expect(await other.say(messageIds.position, positionBody(0))).toBe(1);
      expect(await tracker.positions()).toEqual([]);
      expect(await first.ask(messageIds.heartbeat)).toMatchObject({
        ...jt808.terminalOf(tracker.serial, edition),
        messageId: messageIds.serverReply,
        body: hex('0003 0002 00'),
      });
    },
  );

  test('an unknown serial is refused, and so is one set up for a key', async () => {
    const keyed = await addTracker(server, org, { protocol: 'http' });
    for (const serial of [uniqueSerial(), keyed.serial]) {
      const wire = await dial(serial);
      expect((await register(wire)).result).toBe(4);
      expect(await wire.authenticate()).toBe(1);
      await wire.write(
        ...Array.from({ length: 20 }, () => wire.frames(messageIds.heartbeat)).flat(),
      );
      await wire.closed;
    }
    expect((await keyed.status()).trouble).toMatch(/set its protocol to JT\/T 808/);
  });

  test('a binary IMEI finds its device, whose page shows firmware and connection', async () => {
    const tracker = await addTracker(server, org, { protocol: 'jt808', serial: '490154203237518' });
    const wire = await dialJt808(server.jt808Port, { phone: '2c944ab787a7', version: null });
    expect(await wire.authenticate()).toBe(0);
    await wire.write(
      ...wire.frames(messageIds.attributes, hex(`${'00'.repeat(44)} 00 02 5637 0000`)),
    );
    await wire.say(messageIds.heartbeat);
    expect(await tracker.status()).toMatchObject({
      firmware: 'V7',
      connectedAt: expect.any(String),
    });
    await wire.finish();
    await expect.poll(async () => (await tracker.status()).connectedAt).toBeNull();
  });

  test('a new connection replaces the old, and a reset drops it and adopts the next code', async () => {
    const dashcam = await addDashcam(server, org);
    const replacement = await dashcam.connect();
    await dashcam.wire.closed;
    expect(await replacement.say(messageIds.heartbeat)).toBe(0);
    expect((await dashcam.status()).connectedAt).not.toBeNull();

    await org.admin.call(deviceRoutes.rotateKey, { params: { id: dashcam.id } });
    await replacement.closed;
    expect(await (await dashcam.dial()).authenticate('another')).toBe(0);
  });

  test("one device's connection cannot report for another", async () => {
    const [mine, theirs] = [await addDashcam(server, org), await addDashcam(server, org)];
    await mine.wire.write(...theirs.wire.frames(messageIds.position, positionBody(0)));
    expect(await mine.wire.results(1)).toEqual([1]);
    expect([await mine.positions(), await theirs.positions()]).toEqual([[], []]);
  });
});

describe('positions', () => {
  test('answers and positions are the same wherever TCP cuts the bytes', async () => {
    const batch = jt808.encodeBatch(
      Array.from({ length: 40 }, (_, index) => positionAt(index + 1)),
      480,
    );
    await fc.assert(
      fc.asyncProperty(chunkSizes, async (sizes) => {
        const tracker = await addTracker(server, org, { protocol: 'jt808' });
        const wire = await dial(tracker.serial, 2013);
        const stream = [
          wire.frames(messageIds.authenticate, Buffer.from('code~}')),
          wire.frames(messageIds.position, positionBody(0)),
          wire.frames(messageIds.batch, batch),
          wire.frames(messageIds.heartbeat),
        ];
        await wire.write(...cut(Buffer.concat(stream.flat()), sizes));
        expect((await wire.finish()).map(({ body }) => body.toString('hex'))).toEqual([
          '0001010200',
          '0002020000',
          '0003070400',
          '0004070400',
          '0005000200',
        ]);
        expect(await timesOf(tracker)).toEqual(
          Array.from({ length: 41 }, (_, index) => isoSecond(index)),
        );
      }),
      { seed: 1, numRuns: 8, examples: [[[1]], [[5000]]] },
    );
  });

  test('nothing is acknowledged before it is stored, or when storing fails', async () => {
    const dashcam = await addDashcam(server, org);
    let fail = (_: Error) => {};
    const ingest = vi.spyOn(server.tracking, 'ingest');
    onTestFinished(() => ingest.mockRestore());
    ingest.mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
    await dashcam.wire.write(...dashcam.wire.frames(messageIds.position, positionBody(0)));
    await expect.poll(() => ingest.mock.calls.length).toBe(1);
    fail(new Error('The test has taken the database away'));
    await dashcam.wire.closed;
    expect(dashcam.wire.received).toEqual([]);

    expect(await (await dashcam.connect()).say(messageIds.position, positionBody(0))).toBe(0);
    expect(await timesOf(dashcam)).toEqual([isoSecond(0)]);
  });

  test('each device has its own zone, and a wrong one shows on its page', async () => {
    const dashcam = await addDashcam(server, org, { utcOffsetMin: -300 });
    await dashcam.wire.say(messageIds.position, jt808.encodePosition(positionAt(0), -300));
    expect(await timesOf(dashcam)).toEqual([isoSecond(0)]);

    const extras = jt808.encodeExtra(0xeb, Buffer.from('UTC-04:00'));
    const live = jt808.encodePosition({ ...positionAt(1), ts: Date.now(), extras }, -240);
    await dashcam.wire.say(messageIds.position, live);
    expect(await dashcam.status()).toMatchObject({
      clockSkewS: expect.closeTo(3600, -2),
      trouble: 'It says that its clock is on UTC-04:00, but it is set up as UTC-05:00.',
    });

    await org.admin.call(deviceRoutes.update, {
      params: { id: dashcam.id },
      body: { utcOffsetMin: -240 },
    });
    await dashcam.wire.say(messageIds.position, jt808.encodePosition(positionAt(1), -240));
    expect(await timesOf(dashcam)).toContain(isoSecond(1));
  });

  test('foreign bytes, damaged frames and vendor messages cost only themselves', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org);
    const [damaged] = wire.frames(messageIds.position, positionBody(0));
    damaged![30]! ^= 1;
    await wire.write(
      Buffer.from('*HQ,12345,V1#'),
      damaged!,
      ...wire.frames(messageIds.position, hex('0102')),
      ...wire.frames(0x1007, hex('40')),
      ...wire.frames(messageIds.position, positionBody(1)),
    );
    expect(await wire.results(3)).toEqual([2, 0, 0]);
    expect(await timesOf(dashcam)).toEqual([isoSecond(1)]);
    expect((await dashcam.status()).trouble).toMatch(/damaged/);
  });

  test("positions in a maker's own message are acknowledged, and their loss is shown", async () => {
    const { wire, ...dashcam } = await addDashcam(server, org);
    await wire.write(...wire.frames(0x0210, positionBody(0)));
    expect(await wire.results(1)).toEqual([0]);
    expect(await timesOf(dashcam)).toEqual([]);
    expect((await dashcam.status()).trouble).toMatch(/0x0210, which is not stored/);
  });

  test('odd extras, odometers and header changes never cost a position', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org);
    const lists = [
      '0104 00ffffff',
      '0104 00000000',
      '1701 00 1805 0102030405',
      '6502 0100 6400',
      '31ff00',
    ];
    for (const [index, list] of lists.entries()) {
      expect(await wire.say(messageIds.position, positionBody(index, { extras: hex(list) }))).toBe(
        0,
      );
    }
    const older = jt808.terminalOf(dashcam.serial, 2013);
    await wire.write(
      jt808.encodeFrame({ ...older, messageId: 0x0200, sequence: 9, body: positionBody(5) }),
    );
    expect(await wire.take(1)).toMatchObject([{ ...older, body: hex('0009 0200 00') }]);
    expect(await dashcam.positions()).toHaveLength(6);
    expect(await dashcam.events()).toEqual([]);
  });

  test('a report with no fix or no time is acknowledged and places nothing', async () => {
    const { wire, ...dashcam } = await addDashcam(server, org);
    for (const change of [{ hasFix: false }, { lat: 0, lon: 0 }, { ts: null }, { lat: 95 }]) {
      expect(await wire.say(messageIds.position, positionBody(0, change))).toBe(0);
    }
    expect(await dashcam.positions()).toEqual([]);
  });

  test('the time is told in UTC', async () => {
    const { body } = await (await addDashcam(server, org)).wire.ask(messageIds.timeRequest);
    expect(jt808.readTime(body, 0, 0)).toBeCloseTo(Date.now(), -5);
  });
});

describe('commands', () => {
  const decode = (frame) => jt808.decodeCommand(frame, { ...frame, utcOffsetMin: 60 });

  test("go out with the device's channels and zone, and the right ports", async () => {
    const { wire, ref } = await addDashcam(server, org, {
      utcOffsetMin: 60,
      channels: { road: 5 },
    });
    const span = { from: isoSecond(0), to: isoSecond(20) };
    for (const command of [
      { type: 'attachments.upload', attachmentRef: 'ab'.repeat(16), ticket: 't'.repeat(32) },
      { type: 'stream.start', streamId: 's', camera: 'road' },
      { type: 'clip.upload', clipId: 'c', camera: 'dms', ...span },
      { type: 'stream.stop', streamId: 's', camera: 'road' },
      { type: 'notice', text: 'Live view' },
    ] as const) {
      await server.fleet.commands.send(ref, command, 60_000);
    }
    const port = (offset: number) => ({ host: '127.0.0.1', port: server.jt808Port + offset });
    expect((await wire.take(5)).map(decode)).toEqual([
      {
        kind: 'attachments',
        ...port(1),
        identification: hex('ab'.repeat(16)),
        alarmNumber: 't'.repeat(32),
      },
      { kind: 'liveStart', ...port(2), channel: 5 },
      {
        kind: 'playback',
        ...port(3),
        channel: 3,
        from: Date.parse(span.from),
        to: Date.parse(span.to),
      },
      { kind: 'liveStop', channel: 5 },
      { kind: 'text', text: 'Live view' },
    ]);
  });

  test('wait for the device, and go again on its next connection until answered', async () => {
    const dashcam = await addDashcam(server, org);
    await dashcam.wire.finish();
    await server.fleet.commands.send(dashcam.ref, { type: 'notice', text: 'Hello' }, 60_000);
    await (await dashcam.connect()).take(1);

    const wire = await dashcam.connect();
    const [command] = await wire.take(1);
    expect(decode(command)).toEqual({ kind: 'text', text: 'Hello' });
    await wire.write(...wire.frames(messageIds.deviceReply, jt808.encodeReply(command!, 3)));
    expect(await wire.finish()).toEqual([]);
    expect(await server.fleet.commands.pending(dashcam.ref)).toEqual([]);
    expect((await dashcam.status()).trouble).toMatch(/could not show the notice/);
  });
});
