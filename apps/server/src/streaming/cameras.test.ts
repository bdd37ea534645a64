// The camera list: status, counts, search and pictures.
import { DAY, MINUTE } from '@fleet/core/common';
import { vehicleRoutes } from '@fleet/core/fleet';
import { noticeRoutes } from '@fleet/core/notices';
import { cameraRoutes, streamRoutes } from '@fleet/core/streaming';
import { startTestServer, type TestOrg, type TestServer } from '@fleet/server/testing';
import { footageFrames, footageStill } from '@fleet/simulator/footage';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { onlineVehicle, playlistAt } from './testing';

let server: TestServer;
let org: TestOrg;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(Date.now());
  org = await server.newOrg();
});

const list = (query = {}) => org.admin.call(cameraRoutes.list, { query });
const camerasOf = ({ vehicle: { id } }) =>
  org.admin.call(cameraRoutes.ofVehicle, { params: { id } });
const labels = ({ items }) => items.map(({ label }) => label);

test('it lists working vehicles that have cameras, with counts, search, filter and pages', async () => {
  const van = await onlineVehicle(org, {}, 'Van 1');
  await onlineVehicle(org, { cameras: ['road'] }, 'Bus 1');
  await org.addPairedVehicle({ name: 'Van 2' }, { cameras: ['road', 'dms'] });
  await onlineVehicle(org, { cameras: [] }, 'Tracker only');
  const retired = await onlineVehicle(org, {}, 'Retired');
  await org.admin.call(vehicleRoutes.update, {
    params: { id: retired.vehicle.id },
    body: { status: 'retired' },
  });
  const bare = { vehicle: await org.addVehicle() };

  const page = await list({ limit: 2 });
  expect([labels(page), page.counts]).toEqual([
    ['Bus 1', 'Van 1'],
    { vehicles: 3, cameras: 6, online: 2 },
  ]);
  expect(labels(await list({ cursor: page.next }))).toEqual(['Van 2']);
  expect(labels(await list({ online: true, search: 'van' }))).toEqual(['Van 1']);
  expect(await camerasOf(bare)).toMatchObject({ deviceId: null, cameras: [], online: false });
  expect(await van.commands()).toEqual([]);

  const foreign = (await server.newOrg()).admin;
  expect((await foreign.call(cameraRoutes.list)).items).toEqual([]);
  expect(
    (await foreign.attempt(cameraRoutes.ofVehicle, { params: { id: van.vehicle.id } })).status,
  ).toBe(404);
});

test("each camera's status follows its device's reports, consent and the vehicle's silence", async () => {
  const van = await onlineVehicle(org);
  const statuses = async () => (await camerasOf(van)).cameras.map(({ status }) => status);
  const report = (body) => van.device.api.call(cameraRoutes.reportConditions, { body });
  await report({ cabin: 'signal_lost', dms: 'lens_blocked' });
  expect(await statuses()).toEqual(['online', 'signal_lost', 'lens_blocked']);
  await report({ cabin: 'ok' });
  expect(await statuses()).toEqual(['online', 'online', 'lens_blocked']);
  await report({ cabin: 'signal_lost' });
  expect(await statuses()).toEqual(['online', 'signal_lost', 'lens_blocked']);
  await org.addDriver({ currentVehicleId: van.vehicle.id });
  expect((await camerasOf(van)).blockReason).toBe('no_consent');
  server.clock.advance(11 * MINUTE);
  expect(await statuses()).toEqual(['offline', 'offline', 'offline']);
});

test('a camera in trouble makes one notice a day, however often it comes and goes', async () => {
  const van = await onlineVehicle(org, { cameras: ['road', 'dms'] }, 'Van 1');
  const report = (body) => van.device.api.call(cameraRoutes.reportConditions, { body });
  const notices = async () => (await org.admin.call(noticeRoutes.list)).items;
  server.clock.set(`${server.clock.iso(DAY).slice(0, 10)}T12:00:00Z`);
  await report({ road: 'ok', cabin: 'signal_lost' });
  expect(await notices()).toEqual([]);

  for (const dms of ['lens_blocked', 'ok', 'lens_blocked', 'ok']) await report({ dms });
  expect(await notices()).toMatchObject([
    {
      kind: 'device',
      severity: 'info',
      title: 'Lens blocked: Van 1',
      body: 'Driver camera',
      link: `/vehicles/${van.vehicle.id}/live`,
    },
  ]);
  server.clock.advance(DAY);
  await report({ dms: 'lens_blocked' });
  expect(await notices()).toHaveLength(2);
});

test('the picture is the newer of the still and the road clip, never of an inward camera', async () => {
  const van = await onlineVehicle(org);
  const upload = (bytes, minutesAgo) =>
    van.device.api.send(
      'PUT',
      `/api/ingest/still?ts=${server.clock.iso(-minutesAgo * MINUTE)}`,
      bytes,
    );
  async function saveClip(camera) {
    const stream = await van.watch(camera);
    van.uplink(stream.id).send(footageFrames(camera, { durationS: 2 }));
    await playlistAt(stream.plainUrl);
    await org.admin.call(streamRoutes.save, { params: { id: stream.id } });
  }
  expect((await upload('<svg/>', 0)).status).toBe(422);
  await saveClip('cabin');
  expect((await camerasOf(van)).picture).toBeNull();

  await upload(footageStill('road'), 5);
  await upload(footageStill('dms'), 9);
  const { kind, url } = (await camerasOf(van)).picture;
  expect([
    kind,
    Buffer.from(await (await fetch(url)).arrayBuffer()).equals(footageStill('road')),
  ]).toEqual(['still', true]);
  expect((await fetch(`${url}x`)).status).toBe(404);
  await saveClip('road');
  expect((await camerasOf(van)).picture.kind).toBe('clip');
  server.clock.advance(61 * MINUTE);
  expect((await fetch(url)).status).toBe(404);
});
