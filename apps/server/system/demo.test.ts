// Starts the built demo, and looks for what it promises.
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, toIso } from '@fleet/core/common';
import { apiClient, spawnFleet } from '@fleet/server/testing';
import { afterAll, expect, test } from 'vitest';

const temporary = await mkdtemp(join(tmpdir(), 'fleet-test-'));
const demo = spawnFleet(['demo'], { FLEET_PORT: '0', TMPDIR: temporary });
afterAll(() => demo.kill('SIGKILL').then(() => rm(temporary, { recursive: true })));

const [, url, email, password] = await demo.printed(
  /at (http\S+)\s+Email: +(\S+)[^]*Password: (\S+)\n/,
);
const { token } = await (
  await apiClient(url).send('POST', '/api/auth/login', { email, password })
).json();
const admin = apiClient(url, token);
const get = async (path) => (await admin.send('GET', `/api${path}`)).json();
const list = async (path) => (await get(path)).items;

test('the map has vehicles that drive, stand and are offline', async () => {
  const before = await list('/positions/latest');
  expect(before).toHaveLength(25);
  expect(before.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['moving', 'stopped', 'offline']),
  );
  const hasMoved = ({ lat }, index) => lat !== before[index].lat;
  // How many are between stops depends on the date.
  await expect.poll(async () => (await list('/positions/latest')).some(hasMoved)).toBe(true);
});

test('a vehicle has trips on most days of the month', async () => {
  const [{ id }] = await list('/vehicles');
  let days = 0;
  for (let ago = 0; ago < 30; ago++) {
    const day = toIso(Date.now() - ago * DAY).slice(0, 10);
    if ((await list(`/vehicles/${id}/trips?day=${day}`)).length > 0) days++;
  }
  expect(days).toBeGreaterThanOrEqual(19);
});

test('every driver has events, and the scores spread out', async () => {
  const scores = async () => (await list('/driver-scores')).map(({ score30d }) => score30d);
  await expect
    .poll(async () => Math.min(...(await scores())))
    .toSatisfy((score) => score > 60 && score < 88);
  expect(Math.max(...(await scores()))).toBeGreaterThan(96);
  expect((await list('/driver-scores')).filter(({ events }) => events === 0)).toEqual([]);
  const speeding = await list('/events?type=overspeed');
  expect(Math.min(...speeding.map(({ speedKmh }) => speedKmh))).toSatisfy(
    (kmh) => kmh > 80 && kmh < 130,
  );
});

test('an open incident has a clip that plays', async () => {
  const [{ id: eventId }] = await list('/events?state=open');
  const ready = () => list(`/clips?eventId=${eventId}&status=ready`);
  await expect.poll(ready).not.toEqual([]);
  const clip = await get(`/clips/${(await ready())[0].id}`);
  const video = Buffer.from(await (await fetch(clip.url)).arrayBuffer());
  expect(video.toString('latin1', 4, 8)).toBe('ftyp');
  expect(video.length).toBeGreaterThan(50_000);
});

test.each(['http', 'jt808'])('a camera streams live over %s', async (protocol) => {
  const { id } = (await list('/devices')).find((device) => device.protocol === protocol);
  const stream = await (
    await admin.send('POST', `/api/devices/${id}/stream`, { camera: 'road' })
  ).json();
  async function mediaPlaylist() {
    const playlist = await (await fetch(stream.url)).text();
    const variant = /^[^#].*\.m3u8.*$/m.exec(playlist)?.[0];
    return variant ? (await fetch(new URL(variant, stream.url))).text() : playlist;
  }
  await expect.poll(mediaPlaylist).toContain('#EXTINF');
});

test('compliance shows every state, and only a few notices are unread', async () => {
  for (const state of ['open', 'due_soon', 'overdue', 'done']) {
    expect(await list(`/compliance?state=${state}`), state).not.toEqual([]);
  }
  expect(await list('/compliance/worklist?status=missing')).not.toEqual([]);
  const limited = (await list('/compliance?kind=service')).filter(({ dueKm }) => dueKm);
  expect(limited).toMatchObject(Array(2).fill({ forecastOn: expect.any(String) }));
  expect((await get('/notices')).unread).toBeLessThan(8);
});

test('stopping it removes its folder, and it has logged no trouble', async () => {
  expect(await readdir(temporary)).toHaveLength(1);
  await demo.kill('SIGINT');
  expect(await readdir(temporary)).toEqual([]);
  expect(demo.output()).not.toContain('"level"');
});
