// A clip's way over HTTP: asked for, uploaded, checked, played, found and purged.
import { DAY, HOUR, MINUTE, toIso } from '@fleet/core/common';
import { cameras } from '@fleet/core/devices';
import { evidenceRoutes } from '@fleet/core/evidence';
import { assignmentRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { clipRoutes, type ClipFilter } from '@fleet/core/video';
import { isKeyFrame } from '@fleet/protocols/h26x';
import { startTestServer, type TestServer } from '@fleet/server/testing';
import { footageFrames } from '@fleet/simulator/footage';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCameraVehicle, bytesOf, sha256, shortMp4, storedKeys } from './testing/dashcam';

let server: TestServer;
let mp4: Buffer;
beforeAll(async () => void ([server, mp4] = await Promise.all([startTestServer(), shortMp4()])));
afterAll(() => server.close());

async function setUp() {
  const org = await server.newOrg();
  const van = await addCameraVehicle(server, org);
  const ref = { id: van.device.id, orgId: org.orgId };
  async function takeCommands() {
    const pending = await server.fleet.commands.pending(ref);
    await server.fleet.commands.markDelivered(
      ref,
      pending.map(({ id }) => id),
    );
    return pending.map(({ command }) => command);
  }
  const putRange = (id: string, from: number, to: number, query = {}, file = mp4) =>
    van.put(id, file.subarray(from, to), query, `bytes ${from}-${to - 1}/${file.length}`);
  return { org, ...van, takeCommands, putRange };
}

test('an event asks each camera for 20 s, and an upload plays with Range', async () => {
  const van = await setUp();
  const { clips, ids, ts } = await van.raise();
  expect(clips.map(({ camera }) => camera)).toEqual(['road', 'cabin', 'dms']);
  expect(await van.takeCommands()).toEqual([]);
  const asked = { startTs: toIso(ts - 10_000), durationS: 20, status: 'pending', url: null };
  expect(await van.clip(ids.road)).toMatchObject(asked);

  const startTs = toIso(ts - 1000);
  expect((await van.put(ids.road, mp4, { startTs, sha256: sha256(mp4) })).status).toBe(200);
  const ready = await van.clip(ids.road);
  expect(ready).toMatchObject({
    status: 'ready',
    startTs,
    durationS: 2,
    file: { sha256: sha256(mp4) },
  });
  const part = await fetch(ready.url!, { headers: { range: 'bytes=4-7' } });
  expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
  expect((await fetch(ready.posterUrl!)).status).toBe(200);

  expect((await van.put(ids.road, await shortMp4('cabin'))).status).toBe(200);
  expect(sha256(await bytesOf(await fetch(ready.url!)))).toBe(sha256(mp4));
});

test('a file that starts between key frames is dated by its first picture', async () => {
  const van = await setUp();
  const { ids, ts } = await van.raise();
  const frames = [...footageFrames('road', { durationS: 6 })].slice(3);
  const skippedMs = frames.find(isKeyFrame)!.timeMs - frames[0]!.timeMs;
  await van.put(ids.road, Buffer.concat(frames.map(({ data }) => data)), { startTs: toIso(ts) });
  expect(Date.parse((await van.clip(ids.road)).startTs) - ts).toBeCloseTo(skippedMs, -1);
});

test('what is not a whole video is refused, and the clip stays pending', async () => {
  const van = await setUp();
  const { ids } = await van.raise();
  const zeroed = Buffer.from(mp4).fill(0, mp4.length >> 1);
  const cuts = fc.sample(fc.nat(mp4.length - 1), { seed: 7, numRuns: 12 });
  const files = [
    Buffer.from('not a video'),
    zeroed,
    ...[0, mp4.length - 1, ...cuts].map((cut) => mp4.subarray(0, cut)),
  ];
  for (const file of files) expect((await van.put(ids.road, file)).status).toBe(422);
  expect((await van.put(ids.road, mp4, { sha256: '0'.repeat(64) })).status).toBe(422);
  expect((await van.putRange(ids.road, 0, 100, {}, zeroed)).status).toBe(202);
  expect((await van.putRange(ids.road, 100, mp4.length, {}, zeroed)).status).toBe(422);
  expect(await van.clip(ids.road)).toMatchObject({
    status: 'pending',
    problem: expect.stringMatching(/cut short/),
  });
  expect(await storedKeys(server, van.org)).toEqual([]);

  expect((await van.put(ids.road, mp4)).status).toBe(200);
  expect(await van.clip(ids.road)).toMatchObject({ status: 'ready', problem: null });
});

test('damage anywhere in the index is refused or survived, never a server fault', async () => {
  const van = await setUp();
  const damage = fc.record({ at: fc.nat(mp4.indexOf('mdat')), byte: fc.constantFrom(0, 127, 255) });
  for (const { at, byte } of fc.sample(damage, { seed: 3, numRuns: 25 })) {
    const { ids } = await van.raise();
    const { status } = await van.put(ids.road, Buffer.from(mp4).fill(byte, at, at + 2));
    expect([200, 422], `byte ${at}`).toContain(status);
  }
});

test('parts may repeat, overlap and come out of order', async () => {
  const van = await setUp();
  const { ids } = await van.raise();
  const received = async (answer: Promise<Response>) => [
    (await answer).status,
    (await (await answer).json()).received,
  ];
  expect(await received(van.putRange(ids.dms, 0, 1000, { sha256: sha256(mp4) }))).toEqual([
    202, 1000,
  ]);
  expect(await received(van.putRange(ids.dms, 3000, mp4.length))).toEqual([202, 1000]);
  expect(await received(van.putRange(ids.dms, 500, 2000))).toEqual([202, 2000]);
  expect(await received(van.put(ids.dms, Buffer.alloc(0), {}, `bytes */${mp4.length}`))).toEqual([
    202, 2000,
  ]);
  expect(await van.clip(ids.dms)).toMatchObject({
    status: 'uploading',
    progress: 1 - 1000 / mp4.length,
  });
  expect(await received(van.putRange(ids.dms, 0, 3500))).toEqual([200, mp4.length]);
  const { file, storageKey, posterUrl } = await van.clip(ids.dms);
  expect([file?.sha256, posterUrl]).toEqual([sha256(mp4), null]);
  expect(await storedKeys(server, van.org)).toEqual([storageKey]);
});

test('another file starts the upload over, and two last parts at once make one clip', async () => {
  const van = await setUp();
  const { ids } = await van.raise();
  await van.putRange(ids.dms, 0, 2000, {}, await shortMp4('cabin'));
  await van.putRange(ids.dms, 0, 1000);
  const answers = await Promise.all([1, 2, 3].map(() => van.putRange(ids.dms, 1000, mp4.length)));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await van.clip(ids.dms)).file?.sha256).toBe(sha256(mp4));
  expect(await storedKeys(server, van.org)).toHaveLength(1);
});

test('a bad range, an oversized file and another device are turned away', async () => {
  const van = await setUp();
  const { ids } = await van.raise();
  const statusOf = async (range: string) =>
    (await van.put(ids.road, Buffer.alloc(10), {}, range)).status;
  for (const range of ['bytes 0-9/5', 'bytes 9-0/20', 'bytes 0-9/*', 'bytes 0-4/20', 'ten']) {
    expect(await statusOf(range), range).toBe(422);
  }
  expect(await statusOf(`bytes 0-9/${2 ** 31}`)).toBe(413);
  const neighbor = await addCameraVehicle(server, van.org);
  expect((await neighbor.put(ids.road, mp4)).status).toBe(404);
  expect((await van.clip(ids.road)).status).toBe('pending');
});

test('a silent device is reminded, its clip is lost at 24 h, and a late one is accepted', async () => {
  const van = await setUp();
  const { ids, ts } = await van.raise();
  await van.put(ids.cabin, mp4);
  await van.putRange(ids.dms, 0, 1000);
  server.clock.advance(DAY - MINUTE);
  await server.platform.jobs.runNow('clip-requests');
  const span = { type: 'clip.upload', from: toIso(ts - 10_000), to: toIso(ts + 10_000) };
  expect(await van.takeCommands()).toEqual([
    { ...span, clipId: ids.road, camera: 'road' },
    { ...span, clipId: ids.dms, camera: 'dms' },
  ]);
  expect(await van.clip(ids.road)).toMatchObject({ status: 'pending', waitingForVehicle: true });
  server.clock.advance(MINUTE);
  expect(await van.clip(ids.road)).toMatchObject({ status: 'failed', url: null });
  await van.put(ids.road, mp4);
  expect((await van.clip(ids.road)).status).toBe('ready');

  server.clock.advance(7 * DAY);
  await server.platform.jobs.runNow('clip-requests');
  expect(await van.takeCommands()).toEqual([]);
  expect((await storedKeys(server, van.org)).filter((key) => key.includes('uploads'))).toEqual([]);
  const retried = await van.org.admin.call(clipRoutes.retry, { params: { id: ids.dms } });
  expect([retried.status, (await van.takeCommands()).length]).toEqual(['pending', 1]);
});

test('footage of any past time is asked for, and an extra clip only once', async () => {
  const van = await setUp();
  const from = server.clock.now() - HOUR;
  const [clip] = await van.request(['cabin'], from, 90);
  expect(await van.takeCommands()).toEqual([
    {
      type: 'clip.upload',
      clipId: clip!.id,
      camera: 'cabin',
      from: toIso(from),
      to: toIso(from + 90_000),
    },
  ]);
  await expect(van.request(['road'], from, 601)).rejects.toThrow(/422.*at most 10 minutes/);
  await expect(van.request(['road'], from + 2 * HOUR, 60)).rejects.toThrow(/422.*has passed/);

  const { eventId, ts } = await van.raise();
  const extra = () => van.org.admin.call(evidenceRoutes.requestExtra, { params: { id: eventId } });
  await extra();
  expect((await extra()).clipIds).toHaveLength(6);
  const span = { from: toIso(ts - 60_000), to: toIso(ts + 60_000) };
  expect(await van.takeCommands()).toMatchObject([span, span, span]);
});

test('cameras saved from one live view play together, and a second save stands apart', async () => {
  const van = await setUp();
  const source = { orgId: van.org.orgId, deviceId: van.device.id, vehicleId: van.vehicle.id };
  const saveAll = (startTs: number) =>
    Promise.all(
      cameras.map((camera, at) =>
        server.video.clips.saveFrames(
          { ...source, camera, startTs: startTs + at * 400 },
          footageFrames(camera, { durationS: 2 }),
        ),
      ),
    );
  const then = server.clock.now() - MINUTE;
  for (const saved of [await saveAll(then), await saveAll(then + 1000)]) {
    const { clips } = await van.org.admin.call(clipRoutes.replay, { params: saved[0]! });
    expect(clips.map(({ id }) => id)).toEqual(saved.map(({ id }) => id));
  }
});

test('the library filters, pages, and follows a corrected assignment', async () => {
  const van = await setUp();
  const other = await addCameraVehicle(server, van.org);
  const then = server.clock.now() - 3 * DAY;
  await van.raise(undefined, 'pedestrian');
  await other.raise();
  const frames = footageFrames('road', { durationS: 2 });
  const source = { orgId: van.org.orgId, deviceId: van.device.id, vehicleId: van.vehicle.id };
  const saved = await server.video.clips.saveFrames(
    { ...source, camera: 'road', startTs: then },
    frames,
  );
  expect(saved).toMatchObject({ kind: 'live', status: 'ready', driverId: null });
  const driver = await van.org.addDriver({ consentAt: '2020-01-01' });
  const stint = { from: toIso(then - HOUR), to: toIso(then + HOUR) };
  await van.org.admin.call(assignmentRoutes.create, {
    body: { driverId: driver.id, vehicleId: van.vehicle.id, ...stint },
  });

  const list = (query: ClipFilter & { limit?: number; cursor?: string }) =>
    van.org.admin.call(clipRoutes.list, { query });
  const day = saved.startTs.slice(0, 10);
  const filters: ClipFilter[] = [
    { vehicleId: van.vehicle.id },
    { driverId: driver.id },
    { camera: 'dms' },
    { type: 'pedestrian' },
    { type: 'live' },
    { from: day, to: day },
    { status: 'pending' },
  ];
  const counts = await Promise.all(
    filters.map(async (filter) => (await list(filter)).items.length),
  );
  expect(counts).toEqual([4, 1, 2, 3, 1, 1, 6]);
  const { next } = await list({ limit: 6 });
  expect((await list({ cursor: next! })).items).toMatchObject([{ id: saved.id }]);
  const posters = await server.video.clips.latestPosters(source.orgId, [
    van.vehicle.id,
    other.vehicle.id,
  ]);
  expect([...posters.keys()]).toEqual([van.vehicle.id]);
});

test('purging takes files with their rows, and spares what is held or recent', async () => {
  const van = await setUp();
  const { org } = van;
  const old = server.clock.now() - 100 * DAY;
  const [gone, heldEvent, heldClip] = [
    await van.record(old),
    await van.record(old),
    await van.raise(old),
  ];
  await van.putRange(heldClip.ids.cabin, 0, 1000);
  await van.record();
  await org.admin.call(evidenceRoutes.hold, { params: { id: heldEvent.eventId } });
  await org.admin.call(clipRoutes.hold, { params: { id: heldClip.ids.road } });
  const { retention, holds } = server.video;
  const eventIds = [gone, heldEvent, heldClip].map(({ eventId }) => eventId);
  expect(await holds.heldEvents(org.orgId, eventIds)).toEqual(new Set(eventIds.slice(1)));

  const eventsOf = async (held: boolean) =>
    (await org.admin.call(clipRoutes.list, { query: { held } })).items.map((clip) => clip.eventId);
  expect(new Set(await eventsOf(true))).toEqual(new Set(eventIds.slice(1)));
  expect(await eventsOf(false)).toContain(gone.eventId);

  const purge = () => retention.purge(org.orgId, { before: toIso(old + DAY), archivedOnly: true });
  expect(await purge()).toBe(0);
  await org.admin.call(vehicleRoutes.remove, { params: { id: van.vehicle.id } });
  expect(await purge()).toBe(5);
  // Two events remain, each with three clips and a poster.
  expect(await storedKeys(server, org)).toHaveLength(8);
  await org.admin.call(evidenceRoutes.release, { params: { id: heldEvent.eventId } });
  expect(await retention.removeEventClips(org.orgId, eventIds)).toBe(3);
  expect(await retention.usage(org.orgId)).toMatchObject({ clips: 3 });
  expect(await storedKeys(server, org)).toHaveLength(4);
});

test("erasing a driver removes inward footage of their time, and unlinks the road's", async () => {
  const van = await setUp();
  const before = await van.record(server.clock.now() - HOUR);
  const driver = await van.org.addDriver({
    consentAt: '2020-01-01',
    currentVehicleId: van.vehicle.id,
  });
  const { ids } = await van.record(server.clock.now() + MINUTE);
  await van.org.admin.call(clipRoutes.hold, { params: { id: ids.dms } });
  expect(await server.video.retention.eraseDriver(van.org.orgId, driver.id)).toEqual({
    removed: 1,
    held: 1,
  });
  await expect(van.clip(ids.cabin)).rejects.toThrow('404');
  expect(await van.clip(ids.road)).toMatchObject({ status: 'ready', driverId: null });
  expect((await van.clip(before.ids.cabin)).status).toBe('ready');
});
