// The server's data lives on a small disk of its own, in a private mount namespace.
import { existsSync, statSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { vehicleRoutes } from '@fleet/core/fleet';
import { createTestStorage, startServerProcess } from '@fleet/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { startTraffic } from './testing/traffic';

test('a full disk refuses changes clearly, keeps reading, and recovers by itself', async () => {
  const storage = await createTestStorage('');
  onTestFinished(storage.remove);
  const folder = storage.env.FLEET_DATA_DIR;
  const wrapper = [
    'unshare',
    '-rm',
    'sh',
    '-c',
    `mount -t tmpfs -o size=200m fleet ${folder} && exec "$@"`,
    'sh',
  ];
  const server = await startServerProcess({ storage, wrapper });
  onTestFinished(() => server.kill());
  const org = await server.newOrg();
  const traffic = await startTraffic(org);
  await traffic.flowing();

  const inFolder = (name) => `/proc/${server.child.pid}/root${folder}/${name}`;
  const filler = inFolder('filler');
  await expect.poll(() => statSync(inFolder('spare-space')).size).toBe(20 * 2 ** 20);
  // Paused, or it could take a stall in the filling for its end and give up the spare room early.
  server.child.kill('SIGSTOP');
  const filling = writeFile(filler, Buffer.alloc(200 * 2 ** 20));
  await expect(filling.finally(() => server.child.kill('SIGCONT'))).rejects.toThrow('ENOSPC');
  await expect.poll(() => existsSync(inFolder('spare-space'))).toBe(false);
  let attempts = 0;
  const add = () =>
    org.admin.attempt(vehicleRoutes.create, { body: { plate: `FULL-${attempts++}`, type: 'van' } });
  await expect.poll(add).toMatchObject({
    status: 507,
    body: { error: { message: expect.stringContaining('disk is full') } },
  });
  for (const path of [
    '/api/vehicles',
    '/api/devices',
    '/api/positions/latest',
    '/api/events',
    '/api/compliance',
  ]) {
    expect([path, (await org.admin.send('GET', path)).status]).toEqual([path, 200]);
  }

  await rm(filler);
  await expect.poll(add).toMatchObject({ status: 201 });
  await traffic.flowing();
  await traffic.stopAndCheck();
}, 120_000);
