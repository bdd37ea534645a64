// Who can see footage: the consent block, signed addresses, the view log and the evidence export.
import { authRoutes } from '@fleet/core/accounts';
import { DAY, HOUR, MINUTE, routeUrl, toIso } from '@fleet/core/common';
import { consentRoutes } from '@fleet/core/compliance';
import { evidenceRoutes } from '@fleet/core/evidence';
import { assignmentRoutes, driverRoutes } from '@fleet/core/fleet';
import { personalDataRoutes } from '@fleet/core/operations';
import { eventNoteRoutes } from '@fleet/core/safety';
import { positionRoutes } from '@fleet/core/tracking';
import { cameraBlockRoutes, clipRoutes, viewLogRoutes } from '@fleet/core/video';
import { startTestServer, type ApiClient, type TestServer } from '@fleet/server/testing';
import { footageFrames } from '@fleet/simulator/footage';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCameraVehicle, bytesOf, sha256, shortMp4, storedKeys } from './testing/dashcam';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function setUp() {
  const org = await server.newOrg();
  const van = await addCameraVehicle(server, org, {}, 'Van 7/ü');
  const params = { id: van.vehicle.id };
  return {
    org,
    ...van,
    reason: async () => (await org.admin.call(cameraBlockRoutes.read, { params })).reason,
    clear: async (user: ApiClient = org.admin) =>
      (await user.attempt(cameraBlockRoutes.clear, { params, body: { note: 'Left us' } })).status,
    async assign(consentAt: string | null, from = server.clock.now() - HOUR) {
      const { id: driverId } = await org.addDriver({ consentAt });
      return org.admin.call(assignmentRoutes.create, {
        body: { driverId, vehicleId: params.id, from: toIso(from) },
      });
    },
    log: async () => (await org.admin.call(viewLogRoutes.list)).items.reverse(),
  };
}
const statusAt = async (url: string | null) =>
  (await fetch(url!, { headers: { range: 'bytes=0-0' } })).status;

test('without consent only the road is fetched, and a later consent opens nothing earlier', async () => {
  const van = await setUp();
  const then = server.clock.now() - 48 * HOUR;
  const { driverId } = await van.assign(null, then - HOUR);
  await van.org.admin.call(driverRoutes.update, {
    params: { id: driverId },
    body: { consentAt: server.clock.iso(-HOUR).slice(0, 10) },
  });
  const { clips, eventId } = await van.raise(then);
  expect(clips.map(({ camera }) => camera)).toEqual(['road']);
  const params = { id: eventId };
  await van.org.admin.call(evidenceRoutes.requestExtra, { params });
  expect(await van.org.admin.call(evidenceRoutes.read, { params })).toMatchObject({
    block: 'no_consent',
    clips: [
      { camera: 'road', driverId: null },
      { camera: 'road', driverId: null },
    ],
  });
  await expect(van.request(['dms'], then, 30)).rejects.toThrow(/403.*not consented/);
  expect((await van.raise()).clips).toHaveLength(3);
});

test('the block outlasts its driver until an admin clears it, which is logged', async () => {
  const van = await setUp();
  expect([await van.reason(), await van.clear()]).toEqual([null, 409]);
  const { driverId } = await van.assign(null);
  expect([await van.reason(), await van.clear()]).toEqual(['no_consent', 409]);
  await van.org.admin.call(driverRoutes.update, {
    params: { id: driverId },
    body: { currentVehicleId: null },
  });
  server.clock.advance(MINUTE);
  expect(await van.reason()).toBe('after_unassignment');
  expect(await van.clear(await van.org.addUser('manager'))).toBe(403);
  expect([await van.clear(), await van.reason()]).toEqual([200, null]);
  expect(await van.log()).toMatchObject([{ action: 'block_cleared', note: 'Left us' }]);
  expect((await van.raise(server.clock.now() - 30_000)).clips).toHaveLength(1);
});

test('deleting the assignment lifts nothing, and a consenting driver does', async () => {
  const van = await setUp();
  const { id, from } = await van.assign(null);
  await van.org.admin.call(assignmentRoutes.remove, { params: { id } });
  expect(await van.reason()).toBe('after_unassignment');
  await van.assign('2020-01-01', Date.parse(from) - MINUTE);
  expect(await van.reason()).toBeNull();
});

test.each([
  ['during it', null, 'after_unassignment'],
  ['after its end', 5, null],
])('deleting an assignment whose driver withdrew consent %s', async (_, endedDaysAgo, reason) => {
  const van = await setUp();
  const { call } = van.org.admin;
  const { id, driverId } = await van.assign('2020-01-01', server.clock.now() - 9 * DAY);
  const to = endedDaysAgo && server.clock.iso(-endedDaysAgo * DAY);
  await call(assignmentRoutes.update, { params: { id }, body: { to } });
  const day = server.clock.iso(-2 * DAY).slice(0, 10);
  await call(consentRoutes.withdraw, { params: { id: driverId }, body: { day } });
  await call(assignmentRoutes.remove, { params: { id } });
  expect(await van.reason()).toBe(reason);
  expect(await van.request(['cabin'], server.clock.now() - 6 * DAY, 30)).toHaveLength(1);
});

test('deleting an assignment that had not begun blocks nothing', async () => {
  const van = await setUp();
  const { id, from } = await van.assign(null, server.clock.now() + HOUR);
  await van.org.admin.call(assignmentRoutes.remove, { params: { id } });
  const asked = { params: { id: van.vehicle.id }, query: { from: toIso(Date.parse(from) + HOUR) } };
  expect(await van.org.admin.call(cameraBlockRoutes.read, asked)).toMatchObject({ blocked: false });
});

test.each([
  ['2020-01-01', 200],
  [null, 403],
])(
  'after erasure, a held clip of a driver whose consent was %s answers %i',
  async (consentAt, status) => {
    const van = await setUp();
    const { call, attempt } = van.org.admin;
    const { ids, eventId } = await van.record();
    const { driverId } = await van.assign(consentAt);
    await call(evidenceRoutes.hold, { params: { id: eventId } });
    await call(personalDataRoutes.erase, { params: { id: driverId } });
    expect((await attempt(clipRoutes.read, { params: { id: ids.dms } })).status).toBe(status);
  },
);

test('a corrected assignment shuts every way to footage that had already arrived', async () => {
  const van = await setUp();
  const { admin } = van.org;
  const { ids, eventId } = await van.record();
  const waiting = await van.raise();
  const { url } = await van.clip(ids.dms);
  expect(await statusAt(url)).toBe(206);
  await van.assign(null);

  const params = { id: ids.dms };
  expect(await statusAt(url)).toBe(403);
  expect((await admin.attempt(clipRoutes.read, { params })).status).toBe(403);
  expect(
    (await admin.attempt(clipRoutes.download, { params, query: { original: true } })).status,
  ).toBe(403);
  expect((await van.put(waiting.ids.cabin, await shortMp4())).status).toBe(403);
  const { clips } = await admin.call(clipRoutes.replay, { params });
  const evidence = await admin.call(evidenceRoutes.read, { params: { id: eventId } });
  const shut = { blocked: true, url: null };
  for (const listed of [clips, evidence.clips])
    expect(listed).toMatchObject([{ blocked: false }, shut, shut]);
  const zip = await admin.send('GET', routeUrl(evidenceRoutes.export, { params: { id: eventId } }));
  expect(
    Object.keys(unzipSync(await bytesOf(zip))).filter((name) => name.endsWith('.mp4')),
  ).toEqual([expect.stringMatching(/_road.mp4$/)]);
  const source = { orgId: van.org.orgId, deviceId: van.device.id, vehicleId: van.vehicle.id };
  await expect(
    server.video.clips.saveFrames(
      { ...source, camera: 'cabin', startTs: server.clock.now() },
      footageFrames('cabin', { durationS: 1 }),
    ),
  ).rejects.toThrow('not consented');
});

test('an upload is judged by its own time, not by what was asked for', async () => {
  const van = await setUp();
  await van.assign(null);
  await van.assign('2020-01-01', server.clock.now() - MINUTE);
  const { ids } = await van.raise();
  const startTs = server.clock.iso(-2 * MINUTE);
  expect((await van.put(ids.cabin, await shortMp4(), { startTs })).status).toBe(403);
  expect((await van.clip(ids.cabin)).status).toBe('pending');
});

test("an expired, altered or other organization's address yields nothing", async () => {
  const [van, stranger] = [await setUp(), await setUp()];
  const { ids, eventId } = await van.record();
  const theirs = await stranger.clip((await stranger.record()).ids.road);
  const { url, posterUrl, linkId } = await van.clip(ids.road);
  expect([await statusAt(url), await statusAt(posterUrl)]).toEqual([206, 206]);
  const forgeries = [
    url!.split('?')[0]!,
    url!.slice(0, -1),
    url!.replace('token=W', 'token=X'),
    url!.replace(ids.road, ids.cabin),
    theirs.url!.replace(theirs.id, ids.road),
    posterUrl!.replace('poster.mp4', 'clip.mp4'),
  ];
  for (const forged of forgeries) expect(await statusAt(forged), forged).toBe(404);

  const { attempt } = stranger.org.admin;
  for (const route of [clipRoutes.read, clipRoutes.replay, clipRoutes.download, clipRoutes.hold]) {
    expect((await attempt(route, { params: { id: ids.road } })).status).toBe(404);
  }
  for (const route of Object.values(evidenceRoutes)) {
    expect((await attempt(route, { params: { id: eventId } })).status).toBe(404);
  }
  expect((await attempt(clipRoutes.renewLink, { params: { id: linkId! } })).status).toBe(404);
  server.clock.advance(5 * MINUTE);
  expect(await statusAt(url)).toBe(404);
  server.clock.advance(5 * MINUTE);
  expect(await statusAt(posterUrl)).toBe(404);
});

test('a renewed address plays on as one logged play, until its user signs out', async () => {
  const van = await setUp();
  const { ids } = await van.record();
  const officer = await van.org.addUser('safety');
  const { url, linkId } = await officer.call(clipRoutes.read, { params: { id: ids.cabin } });
  expect(await van.log()).toEqual([]);
  for (let round = 0; round < 4; round++) {
    expect(await statusAt(url)).toBe(206);
    await officer.call(clipRoutes.renewLink, { params: { id: linkId! } });
    server.clock.advance(4 * MINUTE);
  }
  expect(await van.log()).toMatchObject([
    { action: 'play', userName: 'Test safety', camera: 'cabin' },
  ]);
  expect((await officer.attempt(viewLogRoutes.list)).status).toBe(403);
  await officer.call(authRoutes.logout);
  expect(await statusAt(url)).toBe(404);
});

test('an incident downloads as a ZIP that checks out, with originals for admins only', async () => {
  const van = await setUp();
  const { eventId, ids, ts } = await van.record(server.clock.now() - HOUR);
  const positions = [-400, -20, 20].map((seconds) => ({
    ts: toIso(ts + seconds * 1000),
    lat: 50 + seconds / 7000,
    lon: 8,
    speedKmh: 50,
  }));
  await van.device.api.call(positionRoutes.ingest, { body: { positions } });
  const params = { id: eventId };
  await van.org.admin.call(eventNoteRoutes.create, { params, body: { text: '疲劳 '.repeat(600) } });
  const manager = await van.org.addUser('manager');
  const download = (user: ApiClient, originals: boolean) =>
    user.send('GET', routeUrl(evidenceRoutes.export, { params, query: { originals } }));

  expect((await download(manager, true)).status).toBe(403);
  const original = { params: { id: ids.road }, query: { original: true } };
  expect((await manager.attempt(clipRoutes.download, original)).status).toBe(403);
  expect(Object.keys(unzipSync(await bytesOf(await download(manager, false))))).toHaveLength(7);

  const { SHA256SUMS: sums, ...files } = unzipSync(
    await bytesOf(await download(van.org.admin, true)),
  );
  const lines = Object.entries(files).map(([name, bytes]) => `${sha256(bytes)}  ${name}\n`);
  expect(strFromU8(sums!)).toBe(lines.join(''));
  expect(strFromU8(sums!)).toMatch(
    RegExp(`${(await van.clip(ids.road)).file?.sha256}  clips/Van-7-ü_\\w+_road_original.mp4`),
  );
  expect(strFromU8(files['summary.pdf']!, true)).toMatch(/^%PDF[^]+%%EOF\n$/);
  expect(strFromU8(files['track.csv']!).trim().split('\r\n')).toHaveLength(4);
  expect(strFromU8(files['incident.json']!)).toContain('疲劳');

  await manager.attempt(clipRoutes.download, { params: { id: ids.dms } });
  await van.org.admin.attempt(clipRoutes.download, original);
  const actions = (await van.log()).map(({ action }) => action);
  expect(actions).toEqual(['export', 'export_originals', 'download', 'download_original']);
});

test('an original that changed in storage is exported with the hash of its arrival', async () => {
  const van = await setUp();
  const { eventId, ids } = await van.raise();
  const received = await shortMp4('cabin');
  await van.put(ids.cabin, received);
  for (const key of await storedKeys(server, van.org)) {
    await server.platform.files.put(key, await shortMp4('road'));
  }
  const path = routeUrl(evidenceRoutes.export, {
    params: { id: eventId },
    query: { originals: true },
  });
  const { SHA256SUMS: sums } = unzipSync(await bytesOf(await van.org.admin.send('GET', path)));
  expect(strFromU8(sums!)).toMatch(RegExp(`${sha256(received)}  clips/.+_cabin_original.mp4`));
});
