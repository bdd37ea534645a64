// Live video beyond one plain server: across two of them, over HTTP/2, and with stalled viewers.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect as connectHttp2 } from 'node:http2';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { streamRoutes } from '@fleet/core/streaming';
import { testFrames } from '@fleet/protocols/h26x/testing';
import { TransportStreamWriter } from '@fleet/protocols/mpegts';
import {
  createTestStorage,
  heldMegabytes,
  startServerProcess,
  startTestServer,
  writeCertificate,
} from '@fleet/server/testing';
import { openDashcam } from '@fleet/simulator/dashcam';
import { footageFrames, paced } from '@fleet/simulator/footage';
import { expect, onTestFinished, test } from 'vitest';
import { checkPlaylist, onlineVehicle, playlistAt, videoAt } from './testing';

/** They are stopped in reverse order when the test ends. */
async function cluster() {
  const storage = await createTestStorage();
  onTestFinished(() => storage.remove());
  return {
    async inProcess(options = {}) {
      const server = await startTestServer({ storage, devicePorts: true, ...options });
      onTestFinished(() => server.close());
      return server;
    },
    async killable() {
      const server = await startServerProcess({ storage, devicePorts: true });
      onTestFinished(() => server.kill());
      return server;
    },
  };
}

test('a dashcam on server A is commanded, watched, saved and stopped from server B', async () => {
  const servers = await cluster();
  const [a, b] = [await servers.inProcess(), await servers.inProcess()];
  const org = await b.newOrg();
  const van = await onlineVehicle(org, { protocol: 'jt808' });
  const told = [];
  const dashcam = openDashcam('jt808', {
    ...van.device,
    url: a.url,
    port: a.jt808Port,
    onCommand: (command, target) => told.push([command.type, target?.port]),
  });
  onTestFinished(() => dashcam.close());

  const stream = await van.watch();
  expect(stream.url.startsWith(b.url)).toBe(true);
  const open = (await playlistAt(stream.url)).segments.at(-1).mediaSequenceNumber;
  const later = await playlistAt(`${stream.url}?_HLS_msn=${open + 1}`);
  expect(later.segments.find((each) => each.mediaSequenceNumber === open + 1).uri).toBeTruthy();
  const hinted = await fetch(new URL(later.segments.at(-1).parts.at(-1).uri, stream.url));
  expect(Buffer.from(await hinted.arrayBuffer()).includes('moof')).toBe(true);
  expect((await fetch(`${stream.url}?_HLS_msn=${open + 99}`)).status).toBe(400);

  const params = { id: stream.id };
  expect((await org.admin.call(streamRoutes.save, { params })).durationS).toBeGreaterThan(1.9);
  await org.admin.call(streamRoutes.stop, { params });
  await expect
    .poll(() => told.map(([type]) => type))
    .toEqual(['stream.start', 'notice', 'stream.stop']);
  expect(told[0][1]).toBe(a.jt808Port + 2);
  expect((await fetch(stream.url.replace(b.url, a.url))).status).toBe(404);
});

test('when the owner is killed, the camera is asked again and the same URL plays from the other server', async () => {
  const servers = await cluster();
  const [a, b] = [await servers.killable(), await servers.inProcess()];
  const org = await b.newOrg();
  const van = await onlineVehicle(org);
  const stream = await van.watch();
  await van.commands();
  const uplink = van.uplink(stream.id, a.url);
  for await (const frame of paced(footageFrames('road', { durationS: 1.5 }))) uplink.send([frame]);
  const before = await playlistAt(stream.url);

  await a.kill('SIGKILL');
  expect((await fetch(stream.url)).status).toBe(503);
  expect(await van.commands(30)).toMatchObject([{ type: 'stream.start', streamId: stream.id }]);
  expect((await org.admin.call(streamRoutes.read, { params: { id: stream.id } })).state).toBe(
    'reconnecting',
  );
  van.uplink(stream.id, b.url).send(testFrames(27));
  await expect.poll(async () => (await fetch(stream.url)).status).toBe(200);
  const after = checkPlaylist(await (await fetch(stream.url)).text(), before);
  expect(after.mediaSequenceBase).toBeGreaterThan(before.segments.at(-1).mediaSequenceNumber);
  expect((await videoAt(stream)).includes('frame at 960;')).toBe(true);
});

test("over HTTP/2, a device can send and a phone's player gets the low-latency playlist", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'live-tls-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { env, ca } = writeCertificate(folder);
  const servers = await cluster();
  const [plain, secure] = [await servers.inProcess(), await servers.inProcess({ env })];
  const org = await plain.newOrg();
  const van = await onlineVehicle(org);
  const stream = await van.watch();

  const session = connectHttp2(secure.url, { ca });
  onTestFinished(() => session.destroy());
  const upload = session.request({
    ':method': 'PUT',
    ':path': `/api/ingest/streams/${stream.id}`,
    authorization: `Bearer ${van.device.key}`,
  });
  const writer = new TransportStreamWriter();
  for (const frame of testFrames(30)) upload.write(writer.write(frame));
  const playlist = await text(
    session.request({ ':path': new URL(stream.url).pathname, 'user-agent': 'AppleCoreMedia/1.0' }),
  );
  expect(checkPlaylist(playlist).partTargetDuration).toBe(0.2);
  await org.admin.call(streamRoutes.stop, { params: { id: stream.id } });
  expect(JSON.parse(await text(upload))).toEqual({ frames: 29 });
});

test('viewers who stop reading hold little memory, here or behind another server, and slow nobody', async () => {
  const servers = await cluster();
  const [a, b] = [await servers.inProcess(), await servers.inProcess()];
  const van = await onlineVehicle(await a.newOrg());
  const stream = await van.watch();
  const uplink = van.uplink(stream.id);
  for await (const frame of paced(testFrames(252, { keyEvery: 250, size: 100_000 }), 5))
    uplink.send([frame]);
  const { pathname } = new URL((await playlistAt(stream.plainUrl)).segments[0].uri, stream.url);

  const before = await heldMegabytes();
  const stalled = await Promise.all(
    Array.from({ length: 60 }, async (_, at) => {
      const socket = connect(Number(new URL((at % 2 ? a : b).url).port), '127.0.0.1');
      socket.write(`GET ${pathname} HTTP/1.1\r\nHost: fleet\r\n\r\n`);
      await once(socket, 'readable');
      return socket;
    }),
  );
  await sleep(2000);
  // Holding the 25 MB segment for each of them would take 1,500 MB.
  expect((await heldMegabytes()) - before).toBeLessThan(250);
  expect((await videoAt(stream)).length).toBeGreaterThan(25e6);
  for (const socket of stalled) socket.destroy();
});
