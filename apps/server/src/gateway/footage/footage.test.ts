// Recorded footage from JT/T 808 dashcams, over real sockets: alarm attachments and playback.
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { HOUR, MINUTE, toIso } from '@fleet/core/common';
import type { Camera, DeviceCommand } from '@fleet/core/devices';
import { clipRoutes } from '@fleet/core/video';
import { encodeChunk, encodeFileList } from '@fleet/protocols/attachments';
import { MediaPacketWriter } from '@fleet/protocols/jt1078';
import { encodeFrame, terminalOf } from '@fleet/protocols/jt808';
import { startTestServer, type TestServer } from '@fleet/server/testing';
import {
  openRecorder,
  playBack,
  sendAlarmFiles,
  type AlarmFile,
} from '@fleet/simulator/attachments';
import { footageFrames, footageMp4 } from '@fleet/simulator/footage';
import { openLink, RefusedError } from '@fleet/simulator/links';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { addCameraVehicle, bytesOf, sha256, storedKeys } from '../../video/testing/dashcam';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ devicePorts: true })));
afterAll(() => server.close());

const anHourAgo = () => Math.floor((Date.now() - HOUR) / 1000) * 1000;
const dial = (offset: number, { jt808Port } = server) =>
  connect(jt808Port + offset, '127.0.0.1').on('error', () => {});

async function setUp(protocol: 'jt808' | 'http' = 'jt808', on = server) {
  const org = await on.newOrg();
  const van = await addCameraVehicle(on, org, { protocol });
  const { serial, key } = van.device;
  const terminal = terminalOf(serial);
  const commands: DeviceCommand[] = [];
  const clips = async () =>
    (await org.admin.call(clipRoutes.list)).items.sort((a, b) => b.camera.localeCompare(a.camera));

  /** With `obeys`, the simulator answers; otherwise the test does. */
  async function switchOn(obeys: boolean) {
    const recorder = openRecorder();
    const link = openLink(protocol, {
      ...{ url: on.url, serial, key, port: on.jt808Port },
      onCommand: (command, target) =>
        void (obeys ? recorder.obey(command, target) : commands.push(command)),
    });
    onTestFinished(() => void [link.close(), recorder.close()]);
    const fix = { lat: 50, lon: 8, speedKmh: 60 };
    await link.report([{ ...fix, ts: Date.now(), heading: 0, ignition: true }]);
    return (ts: number) =>
      link.raise({ ...fix, key: '1', ts, type: 'fatigue', sensorData: {}, attachments: 3 });
  }

  async function askedForAttachments() {
    await expect.poll(() => commands[0]?.type).toBe('attachments.upload');
    const { ticket, attachmentRef } = commands[0] as { ticket: string; attachmentRef: string };
    const upload = { terminal, ticket, identification: Buffer.from(attachmentRef, 'hex') };
    const video = (channel: number, bytes: Buffer): AlarmFile => ({
      name: `02_${channel}_6501_0_${ticket}.mp4`,
      type: 2,
      bytes,
    });
    return { upload, video };
  }

  const play = (channel: number, camera: Camera, durationS: number) =>
    playBack(
      dial(3, on),
      { sim: terminal.phone, channel },
      footageFrames(camera, { durationS }),
      1000,
    );
  return { org, ...van, commands, clips, switchOn, askedForAttachments, play };
}

test.each(['jt808', 'http'] as const)(
  'a simulated %s dashcam delivers all three cameras of an alarm',
  async (protocol) => {
    const van = await setUp(protocol);
    const ts = anHourAgo();
    await (
      await van.switchOn(true)
    )(ts);
    const ready = {
      status: 'ready',
      startTs: toIso(ts - 10_000),
      durationS: expect.closeTo(20, 1),
    };
    await expect.poll(van.clips).toMatchObject([ready, ready, ready]);
    const containers = (await van.clips()).map(({ file }) => file?.container);
    expect(containers).toEqual(
      protocol === 'http' ? ['mp4', 'mp4', 'mp4'] : ['h264', 'h264', 'mp4'],
    );
  },
);

test('a broken attachment upload keeps what came, and only the gaps are asked for', async () => {
  const van = await setUp();
  const ts = anHourAgo();
  await (
    await van.switchOn(false)
  )(ts);
  const { upload, video } = await van.askedForAttachments();
  const mp4 = await footageMp4('road', { durationS: 10 });
  const file = video(64, mp4);

  const files = [{ name: file.name, size: mp4.length }];
  const body = encodeFileList(upload.identification, { ...upload, resumed: false, files });
  const socket = dial(1).resume();
  socket.write(encodeFrame({ ...upload.terminal, messageId: 0x1210, sequence: 0, body }));
  socket.end(encodeChunk({ name: file.name, offset: 1000, data: mp4.subarray(1000, 5000) }));
  await expect.poll(async () => (await van.clips())[0]?.progress).toBe(4000 / mp4.length);

  const sensors = { name: '03_0_6501_0_x.bin', type: 3, bytes: Buffer.alloc(64) };
  const resent = await sendAlarmFiles(dial(1), {
    ...upload,
    files: [file, sensors],
    loses: () => true,
  });
  expect(resent).toEqual([
    { offset: 0, length: 1000 },
    { offset: 5000, length: mp4.length - 5000 },
  ]);
  const [road] = await van.clips();
  expect(road).toMatchObject({
    status: 'ready',
    startTs: toIso(ts - 5000),
    file: { sha256: sha256(mp4) },
  });
  await expect
    .poll(() =>
      van.commands
        .slice(1)
        .map((command) => 'camera' in command && command.camera)
        .sort(),
    )
    .toEqual(['cabin', 'dms']);
});

test('a wrong alarm number is refused, and a damaged file is fetched by playback', async () => {
  const van = await setUp();
  await (
    await van.switchOn(false)
  )(anHourAgo());
  const { upload, video } = await van.askedForAttachments();
  const files = [video(65, (await footageMp4('dms', { durationS: 2 })).subarray(0, -9))];
  await expect(
    sendAlarmFiles(dial(1), { ...upload, files, ticket: 'x'.repeat(32) }),
  ).rejects.toThrow(RefusedError);
  await sendAlarmFiles(dial(1), { ...upload, files });
  expect((await van.clips())[1]).toMatchObject({
    status: 'pending',
    problem: expect.stringMatching(/cut short/),
  });
  await expect.poll(() => van.commands).toHaveLength(4);
  await van.play(3, 'dms', 25);
  await expect
    .poll(async () => (await van.clips())[1])
    .toMatchObject({ status: 'ready', durationS: expect.closeTo(20, 1) });
});

test("under the block an alarm's files are not asked for, only the road's playback", async () => {
  const van = await setUp();
  await van.org.addDriver({ currentVehicleId: van.vehicle.id });
  await (
    await van.switchOn(false)
  )(Date.now());
  await expect.poll(() => van.commands).toMatchObject([{ type: 'clip.upload', camera: 'road' }]);
  expect(await van.clips()).toHaveLength(1);
});

test('requests wait for the vehicle, then play back one at a time on each channel', async () => {
  const van = await setUp();
  const from = anHourAgo();
  const [first] = await van.request(['road'], from, 4);
  const [second] = await van.request(['road'], from + MINUTE, 30);
  expect(first?.waitingForVehicle).toBe(true);
  await van.play(1, 'road', 4);
  expect((await van.clip(first!.id)).status).toBe('pending');

  await van.switchOn(false);
  await expect.poll(() => van.commands).toMatchObject([{ from: toIso(from) }]);
  await van.play(2, 'cabin', 4);
  await van.play(1, 'road', 4);
  await expect.poll(() => van.commands[1]).toMatchObject({ from: toIso(from + MINUTE) });
  await van.play(1, 'road', 2);
  await expect
    .poll(() => van.clip(second!.id))
    .toMatchObject({ status: 'ready', problem: 'The device sent 2 s of the 30 s asked for' });
  expect(await van.clip(first!.id)).toMatchObject({
    durationS: expect.closeTo(4, 1),
    problem: null,
  });
});

/** A request for 30 s, whose playback broke off after 6. */
async function interrupted() {
  const van = await setUp();
  const from = anHourAgo();
  await van.switchOn(false);
  const { id } = (await van.request(['road'], from, 30))[0]!;
  const clips = server.platform.database.forOrg(van.org.orgId).selectFrom('clips');
  const row = () => clips.selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const turn = async () => (await row()).turn;
  let asks = 0;

  async function asked() {
    asks++;
    await expect.poll(() => van.commands).toHaveLength(asks);
    expect(van.commands.at(-1)).toMatchObject({ from: toIso(from), to: toIso(from + 30_000) });
  }
  async function answer(seconds: number) {
    await asked();
    await van.play(1, 'road', seconds);
    await expect.poll(turn).toBeNull();
    return van.clip(id);
  }
  async function wait(minutes: number) {
    server.clock.advance(minutes * MINUTE);
    await server.platform.jobs.runNow('clip-requests');
  }
  const act = (action: 'retry' | 'hold' | 'release') =>
    van.org.admin.call(clipRoutes[action], { params: { id } });
  return { ...van, row, turn, asked, answer, wait, act, short: await answer(6) };
}

const lasting = (seconds: number) => ({ status: 'ready', durationS: expect.closeTo(seconds, 1) });

test('an interrupted playback is kept, then replaced by longer ones until it is whole', async () => {
  const van = await interrupted();
  expect(van.short).toMatchObject({ ...lasting(6), fetchingAgain: true });
  expect(sha256(await bytesOf(await fetch(van.short.url!)))).toBe(van.short.file?.sha256);
  await van.wait(5);
  expect(await van.answer(2)).toMatchObject({ file: van.short.file, problem: van.short.problem });
  await van.wait(20);
  expect(await van.answer(26)).toMatchObject({ ...lasting(26), fetchingAgain: true });
  await van.wait(80);
  const whole = await van.answer(30);
  expect(whole).toMatchObject({ ...lasting(30), problem: null, fetchingAgain: false });
  expect(sha256(await bytesOf(await fetch(whole.url!)))).toBe(whole.file?.sha256);
  const { storageKey, posterKey, askAt } = await van.row();
  expect((await storedKeys(server, van.org)).sort()).toEqual([storageKey, posterKey].sort());
  expect(askAt).toBeNull();
  await expect(van.act('retry')).rejects.toThrow('arrived already');
});

test.each([
  ['ends on the same frame twice', [6]],
  ['breaks off three more times', [3, 4, 5]],
])('a playback that %s is asked for again only by a person', async (_, lengths) => {
  const van = await interrupted();
  for (const seconds of lengths) {
    await van.wait(80);
    await van.answer(seconds);
  }
  expect((await van.row()).askAt).toBeNull();
  const { url, ...settled } = await van.clip(van.short.id);
  expect(settled).toMatchObject({ file: van.short.file, fetchingAgain: false });
  expect(await van.act('retry')).toMatchObject({ problem: van.short.problem, fetchingAgain: true });
  expect(await van.answer(30)).toMatchObject(lasting(30));
  expect((await fetch(url!)).status).toBe(404);
});

test('a short clip on hold is neither replaced nor asked for until it is released', async () => {
  const van = await interrupted();
  await van.wait(5);
  await van.act('hold');
  expect(await van.answer(30)).toMatchObject({ file: van.short.file, fetchingAgain: false });
  await expect(van.act('retry')).rejects.toThrow('on hold');
  await van.wait(20);
  expect(await van.turn()).toBeNull();
  await van.act('release');
  await van.wait(80);
  expect(await van.answer(30)).toMatchObject(lasting(30));
});

test('a short clip keeps its channel while it is played back again', async () => {
  const van = await interrupted();
  await van.wait(5);
  await van.asked();
  const writer = new MediaPacketWriter({ sim: terminalOf(van.device.serial).phone, channel: 1 });
  const packets = Array.from(footageFrames('road', { durationS: 30 }), (each) =>
    writer.write(each),
  );
  const twoMinutesOn = toIso(server.clock.now() + 2 * MINUTE);
  const socket = dial(3).resume();
  socket.write(Buffer.concat(packets.slice(0, 10)));
  await expect.poll(async () => (await van.row()).askAt! > twoMinutesOn).toBe(true);
  await van.wait(2);
  expect(await van.row()).toMatchObject({ turn: 'playing', progress: 1 });
  socket.end(Buffer.concat(packets.slice(10)));
  await expect.poll(() => van.clip(van.short.id)).toMatchObject(lasting(30));
});

test('other bytes are hung up on', async () => {
  for (const offset of [1, 3]) {
    const socket = dial(offset).resume();
    socket.write('GET /recordings HTTP/1.1\r\nHost: dashcam\r\n\r\n');
    await once(socket, 'close');
    expect(socket.bytesRead).toBe(0);
  }
});

test('a device that takes a command and sends nothing gives way, and is asked again', async () => {
  const van = await setUp();
  const from = anHourAgo();
  await van.switchOn(false);
  await van.request(['road'], from, 4);
  await van.request(['road'], from + MINUTE, 4);
  const ref = { id: van.device.id, orgId: van.org.orgId };
  for (let round = 0; round < 6; round++) {
    await expect.poll(() => server.fleet.commands.pending(ref)).toEqual([]);
    server.clock.advance(100_000);
    await server.platform.jobs.runNow('clip-requests');
  }
  const starts = [from, from + MINUTE, from].map((ms) => ({ from: toIso(ms) }));
  await expect.poll(() => van.commands).toMatchObject(starts);
});

test('a playback that cannot be stored does not hold up shutdown', async () => {
  const failing = await startTestServer({ devicePorts: true, env: { FLEET_LOG_LEVEL: 'silent' } });
  const van = await setUp('jt808', failing);
  await van.request(['road'], anHourAgo(), 60);
  await van.switchOn(false);
  await expect.poll(() => van.commands).toHaveLength(1);
  await rm(failing.platform.scratchDir, { recursive: true });
  await van.play(1, 'road', 60).catch(() => {});
  await failing.close();
}, 30_000);
