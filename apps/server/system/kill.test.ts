// SIGKILL at seeded moments. Runs on the embedded database, and again on PostgreSQL with the services.
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestStorage, spawnFleet, startServerProcess } from '@fleet/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startClipUpload } from './testing/clip-upload';
import { restartableServer } from './testing/restartable';
import { faultRounds, listAll, seededDelays, startTraffic } from './testing/traffic';

const server = await restartableServer();
afterAll(server.close);
const timeout = faultRounds(240_000);

test('during ingest: nothing acknowledged is lost or doubled', { timeout }, async () => {
  const traffic = await startTraffic(await server.newOrg());
  for (const delay of seededDelays(faultRounds(10), 200)) {
    await traffic.flowing();
    await sleep(delay);
    await server.killAndRestart();
  }
  await traffic.stopAndCheck();
});

test('during a clip upload: it goes on from the last acknowledged byte', { timeout }, async () => {
  const org = await server.newOrg();
  for (const delay of seededDelays(faultRounds(2), 150)) {
    const upload = await startClipUpload(org, 8);
    expect(await upload.sendPart()).toBe(202);
    await Promise.all([upload.finishAndCheck(), sleep(delay).then(server.killAndRestart)]);
  }
});

test(
  'during an import: sending the file again completes it, with no duplicates',
  { timeout },
  async () => {
    const { admin } = await server.newOrg();
    const rows = Array.from({ length: 3000 }, (_, index) => `Driver ${index},L${index},2099-01-01`);
    const send = () =>
      admin.send(
        'POST',
        '/api/imports/drivers',
        ['name,licenseNo,licenseExpiry', ...rows].join('\n'),
      );
    for (const delay of seededDelays(faultRounds(1), 200)) {
      const interrupted = send().catch(() => {});
      await expect
        .poll(async () => (await (await admin.send('GET', '/api/drivers?limit=1')).json()).items)
        .toHaveLength(1);
      await sleep(delay);
      await Promise.all([server.killAndRestart(), interrupted]);
    }
    expect(await (await send()).json()).toMatchObject({ updated: 0, errors: [] });
    expect(await listAll(admin, '/api/drivers')).toHaveLength(rows.length);
    expect(await listAll(admin, '/api/compliance?kind=license')).toHaveLength(rows.length);
  },
);

test('during migration: the next start finishes it', { timeout }, async () => {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  for (const delay of seededDelays(faultRounds(1), 30)) {
    const starting = spawnFleet(['serve'], {
      ...storage.env,
      FLEET_PORT: '0',
      FLEET_LOG_LEVEL: 'debug',
    });
    await starting.printed(/0002_accounts|running at/);
    await sleep(delay);
    await starting.kill('SIGKILL');
  }
  const started = await startServerProcess({ storage });
  onTestFinished(() => started.kill());
  expect(await (await started.newOrg()).addVehicle()).toHaveProperty('id');
});
