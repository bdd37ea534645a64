import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { authRoutes } from '@fleet/core/accounts';
import {
  createTestStorage,
  spawnFleet,
  startServerProcess,
  TEST_PASSWORD,
  uniqueEmail,
} from '@fleet/server/testing';
import { afterAll, expect, test } from 'vitest';

// The embedded database, in a folder whose path is too long for a socket.
const storage = await createTestStorage('');
storage.env.FLEET_DATA_DIR = join(storage.env.FLEET_DATA_DIR, 'long-'.repeat(25));
mkdirSync(storage.env.FLEET_DATA_DIR);
const server = await startServerProcess({
  storage,
  env: { FLEET_SIGNUP: 'invite', FLEET_LOG_LEVEL: 'debug' },
});
afterAll(async () => {
  await server.kill();
  await storage.remove();
});
const visitor = server.api();
const email = uniqueEmail();

test('the first account needs the printed setup link, which then stops working', async () => {
  const [, setupCode] = await server.printed(/\/setup\?code=(\w+)/);
  const register = async (fields) =>
    (
      await visitor.attempt(authRoutes.register, {
        body: { email, password: TEST_PASSWORD, name: 'A', ...fields },
      })
    ).status;
  expect([await register({}), await register({ setupCode: 'guess' })]).toEqual([403, 403]);
  expect([
    await register({ setupCode }),
    await register({ setupCode, email: uniqueEmail() }),
  ]).toEqual([201, 403]);
});

test('a second server on the same folder refuses to start', async () => {
  expect(await spawnFleet(['serve'], { ...storage.env, FLEET_PORT: '0' }).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another server is already using the data folder .*\n$/),
  });
});

test('a port in use gets a clear error', async () => {
  const other = await createTestStorage();
  const { port } = new URL(server.url);
  const { code, output } = await spawnFleet(['serve'], { ...other.env, FLEET_PORT: port }).ended;
  await other.remove();
  expect([code, output]).toEqual([1, expect.stringContaining(`Port ${port} is already in use`)]);
});

test('reset-password reaches the running server', async () => {
  const { output } = await spawnFleet(['reset-password', email], storage.env).ended;
  const body = { token: /token=(\w+)/.exec(output)[1], password: 'a new password' };
  expect((await visitor.call(authRoutes.resetPassword, { body })).user.email).toBe(email);
  expect(await spawnFleet(['reset-password', 'nobody@example.com'], storage.env).ended).toEqual({
    code: 1,
    output: 'No user has the email address nobody@example.com.\n',
  });
});

test('it stops cleanly on SIGTERM, having logged no secret', async () => {
  await visitor.send('GET', '/api/osmand/secret-device-key?lat=1');
  await server.kill('SIGTERM');
  const { code, output } = await server.ended;
  expect(code).toBe(0);
  for (const secret of [TEST_PASSWORD, email, 'secret-device-key'])
    expect(output).not.toContain(secret);
});
