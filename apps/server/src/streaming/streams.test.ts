// Streams as viewers and HTTP devices meet them: sharing, limits, privacy and signed URLs.
import { authRoutes } from '@fleet/core/accounts';
import { MINUTE, SECOND } from '@fleet/core/common';
import { deviceRoutes, driverRoutes } from '@fleet/core/fleet';
import { streamRoutes } from '@fleet/core/streaming';
import { clipRoutes, viewLogRoutes } from '@fleet/core/video';
import { testFrames } from '@fleet/protocols/h26x/testing';
import { startTestServer, type TestOrg, type TestServer } from '@fleet/server/testing';
import { footageFrames } from '@fleet/simulator/footage';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { onlineVehicle, playlistAt, videoAt } from './testing';

let server: TestServer;
let org: TestOrg;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(Date.now());
  org = await server.newOrg();
});

const sweep = () => server.platform.jobs.runNow('live-streams');
const read = ({ id }, viewer = org.admin) => viewer.call(streamRoutes.read, { params: { id } });
const statusAt = async (url) => (await fetch(url)).status;
const typesOf = (commands) => commands.map(({ type }) => type);

/** A stream whose camera has sent two seconds. */
async function playing(camera = 'road') {
  const van = await onlineVehicle(org);
  const stream = await van.watch(camera);
  await van.commands();
  const uplink = van.uplink(stream.id);
  uplink.send(testFrames(52));
  await playlistAt(
    `${stream.url}?_HLS_msn=${(await playlistAt(stream.plainUrl)).mediaSequenceBase + 1}`,
  );
  return { van, stream, uplink };
}

test('two viewers share one uplink, the cab is told of each, and it stops with the last', async () => {
  const van = await onlineVehicle(org);
  const colleague = await org.addUser('safety');
  const [first, second] = [await van.watch(), await van.watch('road', colleague)];
  expect(first).toMatchObject({
    state: 'connecting',
    url: expect.stringMatching(/^http:.*\.m3u8$/),
  });
  expect(Date.parse(first.expiresAt) - server.clock.now()).toBeCloseTo(5 * MINUTE, -4);
  const notice = { type: 'notice', text: 'The office is watching the road camera live.' };
  expect(await van.commands()).toMatchObject([
    { type: 'stream.start', streamId: first.id, camera: 'road' },
    notice,
    notice,
  ]);
  const { items: log } = await org.admin.call(viewLogRoutes.list);
  expect(log).toMatchObject([{ action: 'live', camera: 'road' }, { action: 'live' }]);

  // Players may ask before the camera has connected.
  const videos = Promise.all([videoAt(first), videoAt(second)]);
  const uplink = van.uplink(first.id);
  uplink.send(testFrames(27));
  const [one, other] = await videos;
  expect(one.includes('frame at 960;') && one.equals(other)).toBe(true);
  await expect
    .poll(() => read(second, colleague))
    .toMatchObject({ state: 'live', codec: 'avc1.640028' });

  await org.admin.call(streamRoutes.stop, { params: { id: first.id } });
  await sweep();
  expect([await statusAt(first.url), await statusAt(second.url), await van.commands()]).toEqual([
    404,
    200,
    [],
  ]);
  await colleague.call(streamRoutes.stop, { params: { id: second.id } });
  expect(await van.commands(10)).toMatchObject([{ type: 'stream.stop', streamId: first.id }]);
  await uplink.end();
  expect((await van.device.api.send('PUT', `/api/ingest/streams/${first.id}`, '')).status).toBe(
    409,
  );
});

test('the server ends a stream at 5 minutes, and Extend gives 5 more on the same URL', async () => {
  const { van, stream } = await playing();
  // Stands in for a player that keeps fetching while the minutes pass.
  const keepWatching = () =>
    server.platform.database.query("update streams set watched_until = '2999-01-01'");
  await keepWatching();
  const pass = (minutes) => server.clock.advance(minutes * MINUTE);
  pass(4.5);
  const extended = await org.admin.call(streamRoutes.extend, { params: { id: stream.id } });
  expect(extended.url).toBe(stream.url);
  expect(Date.parse(extended.expiresAt) - server.clock.now()).toBeCloseTo(5 * MINUTE, -4);
  await keepWatching();
  pass(4.9);
  expect(await statusAt(stream.url)).toBe(200);
  await keepWatching();
  pass(0.1);
  expect(await statusAt(stream.url)).toBe(404);
  expect(await read(stream)).toMatchObject({ state: 'ended', endReason: 'time_limit' });
  expect((await org.admin.attempt(streamRoutes.extend, { params: { id: stream.id } })).status).toBe(
    409,
  );
  await sweep();
  expect(typesOf(await van.commands())).toContain('stream.stop');
});

test('a viewer who vanishes is given up on after 30 seconds', async () => {
  const { van, stream } = await playing();
  server.clock.advance(20 * SECOND);
  await sweep();
  expect((await read(stream)).state).toBe('live');
  server.clock.advance(11 * SECOND);
  await sweep();
  expect((await read(stream)).endReason).toBe('unwatched');
  expect(typesOf(await van.commands())).toEqual(['stream.stop']);
});

test('a silent camera is asked again, then reported, and still shown when it does answer', async () => {
  const van = await onlineVehicle(org);
  const stream = await van.watch();
  await van.commands();
  server.clock.advance(16 * SECOND);
  await sweep();
  expect([(await read(stream)).state, typesOf(await van.commands())]).toEqual([
    'no_answer',
    ['stream.start', 'notice'],
  ]);
  van.uplink(stream.id).send(testFrames(3));
  await expect.poll(async () => (await read(stream)).state).toBe('live');
});

test('a dropped uplink is asked for again, and the same playlist goes on', async () => {
  const { van, stream, uplink } = await playing();
  await uplink.end();
  await expect.poll(async () => (await read(stream)).state).toBe('reconnecting');
  expect(await van.commands(10)).toMatchObject([{ type: 'stream.start', streamId: stream.id }]);
  van.uplink(stream.id).send(testFrames(27, { fromMs: 777_000 }));
  await expect
    .poll(async () => (await playlistAt(stream.plainUrl)).segments.map(({ duration }) => duration))
    .toEqual([1, 1, 0.08, 1]);
  await expect.poll(async () => (await read(stream)).state).toBe('live');
});

test('a body that is not MPEG-TS is refused, and the viewer is told why', async () => {
  const van = await onlineVehicle(org);
  const stream = await van.watch();
  const answer = await van.device.api.send(
    'PUT',
    `/api/ingest/streams/${stream.id}`,
    'text '.repeat(100),
  );
  expect(answer.status).toBe(422);
  await expect.poll(async () => (await read(stream)).problem).toBe('The body is not MPEG-TS.');
});

test('an offline, unseen or unpaired vehicle and a missing camera are refused, and nothing is sent', async () => {
  const van = await onlineVehicle(org, { cameras: ['road'] });
  expect((await van.tryToWatch('cabin')).status).toBe(422);
  const unseen = (await org.addPairedVehicle({}, { cameras: ['road'] })).device;
  for (const { id } of [unseen, await org.addDevice({ cameras: ['road'] })]) {
    expect(
      (await org.admin.attempt(streamRoutes.start, { params: { id }, body: { camera: 'road' } }))
        .status,
    ).toBe(409);
  }
  server.clock.advance(11 * MINUTE);
  expect(await van.tryToWatch()).toMatchObject({
    status: 409,
    body: { error: { message: 'Vehicle offline' } },
  });
  expect(await van.commands()).toEqual([]);
});

test("an altered URL, another organization's user and another device get nothing", async () => {
  const { van, stream } = await playing();
  const [, token, claims, signature] = /media\/(([^.]+)\.([^/]+))/.exec(stream.url);
  const [expiry, [orgId, id]] = JSON.parse(Buffer.from(claims, 'base64url').toString());
  const forged = Buffer.from(JSON.stringify([expiry + 1, [orgId, id]])).toString('base64url');
  const foreign = await server.newOrg();
  const misplaced = server.platform.signer.sign('live-media', [foreign.orgId, id], expiry);
  for (const altered of [`${forged}.${signature}`, token.slice(0, -1), claims, id, misplaced]) {
    expect(await statusAt(stream.url.replace(token, altered))).toBe(404);
  }
  expect((await van.tryToWatch('road', foreign.admin)).status).toBe(404);
  for (const stranger of [foreign.admin, await org.addUser('manager')]) {
    for (const route of [
      streamRoutes.read,
      streamRoutes.extend,
      streamRoutes.save,
      streamRoutes.stop,
    ]) {
      expect((await stranger.attempt(route, { params: { id } })).status).toBe(404);
    }
  }
  for (const device of [await org.addDevice(), await foreign.addDevice()]) {
    expect((await device.api.send('PUT', `/api/ingest/streams/${id}`, 'x')).status).toBe(404);
  }
  expect((await read(stream)).state).toBe('live');
});

test('a driver without consent ends an inward stream under way and refuses new ones, but not the road', async () => {
  const { van, stream, uplink } = await playing('cabin');
  const driver = await org.addDriver({ currentVehicleId: van.vehicle.id });
  await expect.poll(() => statusAt(stream.url)).toBe(404);
  expect((await read(stream)).endReason).toBe('blocked');
  await uplink.end();
  for (const camera of ['cabin', 'dms']) expect((await van.tryToWatch(camera)).status).toBe(403);
  expect((await van.tryToWatch('road')).status).toBe(201);
  await org.admin.call(driverRoutes.update, {
    params: { id: driver.id },
    body: { consentAt: '2020-01-01' },
  });
  expect((await van.tryToWatch('dms')).status).toBe(201);
});

test('signing out, or moving the device to another vehicle, ends the stream', async () => {
  const { van, stream } = await playing();
  const colleague = await org.addUser('manager');
  const theirs = await van.watch('road', colleague);
  expect(await statusAt(theirs.url)).toBe(200);
  await colleague.call(authRoutes.logout);
  await expect.poll(() => statusAt(theirs.url)).toBe(404);
  await org.admin.call(deviceRoutes.update, {
    params: { id: van.device.id },
    body: { vehicleId: (await org.addVehicle()).id },
  });
  await expect.poll(async () => (await read(stream)).endReason).toBe('removed');
});

test("a phone's player on HTTP/1.1 and ffmpeg get the plain playlist, and a browser the low-latency one", async () => {
  const { stream } = await playing();
  const as = async (player) => {
    const answer = await fetch(stream.url, { headers: { 'user-agent': player } });
    return [(await answer.text()).includes('EXT-X-PART'), answer.headers.get('content-encoding')];
  };
  expect(await Promise.all(['AppleCoreMedia/1.0', 'Lavf/59', 'Mozilla/5.0'].map(as))).toEqual([
    [false, 'gzip'],
    [false, null],
    [true, null],
  ]);
});

test('the last 30 seconds are saved as a clip that is ready at once', async () => {
  const van = await onlineVehicle(org);
  const stream = await van.watch();
  const save = () => org.admin.attempt(streamRoutes.save, { params: { id: stream.id } });
  expect((await save()).status).toBe(409);
  const uplink = van.uplink(stream.id);
  uplink.send(footageFrames('road', { durationS: 40 }));
  await uplink.end();
  await expect.poll(async () => (await playlistAt(stream.plainUrl)).segments).toHaveLength(40);
  const { status, body: clip } = await save();
  expect([status, clip.kind, clip.status, clip.vehicleId]).toEqual([
    201,
    'live',
    'ready',
    van.vehicle.id,
  ]);
  expect(Math.abs(clip.durationS - 30.5)).toBeLessThan(0.6);
  const { url } = await org.admin.call(clipRoutes.read, { params: { id: clip.id } });
  expect((await fetch(url)).headers.get('content-type')).toBe('video/mp4');
});
