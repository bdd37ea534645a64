// Two servers on PostgreSQL and an S3 store, behind a balancer that keeps no one on one server.
import { streamRoutes } from '@fleet/core/streaming';
import {
  apiClient,
  cableTo,
  createTestOrg,
  createTestStorage,
  freePorts,
  openLiveConnection,
  startBalancer,
  startMailbox,
  startObjectStore,
  startPostgres,
  startServerProcess,
} from '@fleet/server/testing';
import { openDashcam } from '@fleet/simulator/dashcam';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startClipUpload } from './testing/clip-upload';
import { faultRounds, startTraffic } from './testing/traffic';

const [postgres, store, mailbox] = await Promise.all([
  startPostgres(),
  startObjectStore(),
  startMailbox(),
]);
const cable = await cableTo(store.port);
const first = await freePorts(3);
const [balancerUrl, ...urls] = [0, 1, 2].map((index) => `http://127.0.0.1:${first + index}`);
const folders = [await createTestStorage(''), await createTestStorage('')];

const start = (index) =>
  startServerProcess({
    storage: folders[index],
    devicePorts: true,
    env: {
      ...store.env,
      ...mailbox.env,
      FLEET_S3_URL: store.env.FLEET_S3_URL.replace(String(store.port), String(cable.port)),
      FLEET_DATABASE_URL: postgres.url,
      FLEET_PORT: new URL(urls[index]).port,
      FLEET_PUBLIC_URL: balancerUrl,
    },
  });
// Together, so that they also race to migrate.
const servers = await Promise.all([start(0), start(1)]);
const balancer = await startBalancer(first, urls);
afterAll(async () => {
  await Promise.all([balancer.stop(), ...servers.map((server) => server.kill())]);
  await Promise.all([
    postgres.stop(),
    store.stop(),
    mailbox.close(),
    ...folders.map(({ remove }) => remove()),
  ]);
});

test('a dashcam on one server is seen, commanded and watched from the other', async () => {
  const org = await createTestOrg(urls[1]);
  const { device } = await org.addPairedVehicle(
    {},
    { protocol: 'jt808', cameras: ['road'], utcOffsetMin: 0 },
  );
  const live = await openLiveConnection(urls[1], org.admin.token);
  const dashcam = openDashcam('jt808', { ...device, url: urls[0], port: servers[0].jt808Port });
  onTestFinished(() => [dashcam, live.socket].forEach((connection) => connection.close()));
  await dashcam.report([
    { ts: Date.now(), lat: 48, lon: 9, speedKmh: 40, heading: 0, ignition: true },
  ]);
  await expect.poll(() => [...live.changed]).toContain('positions');

  const { url } = await org.admin.call(streamRoutes.start, {
    params: device,
    body: { camera: 'road' },
  });
  for (const origin of [...urls, balancerUrl]) {
    const playlistUrl = url.replace(balancerUrl, origin);
    const newestSegment = async () => {
      const name =
        (await (await fetch(playlistUrl)).text()).match(/^[^#\n].*$/gm)?.at(-1) ?? 'none';
      return Buffer.from(await (await fetch(new URL(name, playlistUrl))).arrayBuffer()).includes(
        'mdat',
      );
    };
    await expect.poll(newestSegment).toBe(true);
  }
});

test('each letter goes out once, whichever server runs the job', async () => {
  const org = await createTestOrg(balancerUrl);
  const { device } = await org.addPairedVehicle();
  const raise = (id) =>
    apiClient(urls[id % 2], device.key).send('POST', '/api/ingest/events', {
      id: `e${id}`,
      ts: new Date().toISOString(),
      type: 'fatigue',
    });
  const letters = () => mailbox.lettersTo(org.admin.user.email);
  await Promise.all([0, 1, 2, 3, 4, 5].map(raise));
  await expect
    .poll(() => new Set(letters().map(({ text }) => text)).size, { timeout: 40_000 })
    .toBe(6);
  expect(letters()).toHaveLength(6);
});

test('with the file store away, uploads are refused and the rest goes on', async () => {
  const org = await createTestOrg(balancerUrl);
  const upload = await startClipUpload(org, 6);
  const traffic = await startTraffic(org);
  expect(await upload.sendPart()).toBe(202);
  cable.unplug();
  expect(await upload.sendPart()).toBe(503);
  await traffic.flowing();
  cable.plugIn();
  await upload.finishAndCheck();
  await traffic.stopAndCheck();
});

test('one server killed under load loses nothing', { timeout: faultRounds(120_000) }, async () => {
  const traffic = await startTraffic(await createTestOrg(balancerUrl));
  for (let round = 0; round < faultRounds(2); round++) {
    await traffic.flowing();
    await servers[round % 2].kill('SIGKILL');
    await traffic.flowing();
    servers[round % 2] = await start(round % 2);
  }
  await traffic.stopAndCheck();
});
