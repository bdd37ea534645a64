import { once } from 'node:events';
import { connect as connectHttp2 } from 'node:http2';
import { get } from 'node:https';
import { connect } from 'node:tls';
import { LIVE_SIGNED_OUT } from '@fleet/core/common';
import {
  createTestStorage,
  openLiveConnection,
  startServerProcess,
  writeCertificate,
} from '@fleet/server/testing';
import { afterAll, expect, test } from 'vitest';

const storage = await createTestStorage();
const { env, ca } = writeCertificate(storage.env.FLEET_DATA_DIR, 'first');
const server = await startServerProcess({ storage, env, devicePorts: true });
afterAll(async () => {
  await server.kill();
  await storage.remove();
});
const ports = [
  Number(new URL(server.url).port),
  server.teltonikaPort,
  ...[0, 1, 2, 3].map((n) => server.jt808Port + n),
];

async function certificateName(port) {
  const socket = connect({ port, host: '127.0.0.1', rejectUnauthorized: false });
  await once(socket, 'secureConnect');
  const name = socket.getPeerCertificate().subject.CN;
  socket.destroy();
  return name;
}

test('the API speaks HTTP/2, with HTTP/1.1 and the live connection beside it', async () => {
  const session = connectHttp2(server.url, { ca });
  const [headers] = await once(session.request({ ':path': '/api/health' }).resume(), 'response');
  session.close();
  expect(headers).toMatchObject({
    ':status': 200,
    'strict-transport-security': expect.stringContaining('max-age'),
  });
  const [response] = await once(get(`${server.url}/api/health`, { ca }), 'response');
  expect([response.resume().httpVersion, response.statusCode]).toEqual(['1.1', 200]);
  expect(await (await openLiveConnection(server.url, 'wrong', { ca })).closed).toBe(
    LIVE_SIGNED_OUT,
  );
});

test('every port has TLS, and takes a renewed certificate without a restart', async () => {
  const names = () => Promise.all(ports.map(certificateName));
  expect(await names()).toEqual(ports.map(() => 'first'));
  writeCertificate(storage.env.FLEET_DATA_DIR, 'renewed');
  await expect.poll(names).toEqual(ports.map(() => 'renewed'));
});
