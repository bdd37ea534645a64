// The device listener under TLS.
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { connect as connectPlain } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { connect, createSecureContext } from 'node:tls';
import { writeCertificate } from '@fleet/server/testing';
import { afterAll, expect, test } from 'vitest';
import { listenForDevices } from '.';

const folder = mkdtempSync(join(tmpdir(), 'fleet-tls-'));
const { env, ca } = writeCertificate(folder);
const context = createSecureContext({ cert: ca, key: readFileSync(env.FLEET_TLS_KEY) });
const listener = await listenForDevices({
  host: '127.0.0.1',
  port: 0,
  secureContext: () => context,
  limits: { identifyWithinMs: 1000 },
  onError: (error) => expect.unreachable(String(error)),
  open: (connection) => ({
    async receive(chunk) {
      connection.identified();
      await new Promise((resolve) => setTimeout(resolve, 5));
      connection.write(chunk);
    },
  }),
});
afterAll(() => listener.close().then(() => rmSync(folder, { recursive: true })));
const address = { host: '127.0.0.1', port: listener.port };

test('a device gets every answer, even after it has finished sending', async () => {
  const sent = 'position '.repeat(20_000);
  expect(await text(connect({ ...address, ca }).end(sent))).toBe(sent);
});

test.each([
  ['speaks in the clear', 'position '.repeat(10)],
  ['never finishes the handshake', ''],
])('a peer that %s is dropped unheard', async (_, sent) => {
  const socket = connectPlain(address);
  let heard = '';
  socket.on('data', (chunk) => (heard += chunk)).write(sent);
  await once(socket, 'close');
  expect(heard).not.toContain('position');
});
