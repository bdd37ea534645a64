// An embedded database is backed up while it serves. With the services, it restores into PostgreSQL.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { baseMapRoutes } from '@fleet/core/basemap';
import { vehicleRoutes } from '@fleet/core/fleet';
import { writeBackup } from '@fleet/server/operations';
import { readConfig } from '@fleet/server/platform';
import {
  createTestStorage,
  spawnFleet,
  startServerProcess,
  startTestServer,
} from '@fleet/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { assemble } from '../src/cli/assemble';
import { mapFile, waterTile } from '../testing/map-file';
import { addOneOfEach } from './testing/one-of-each';
import { startTraffic } from './testing/traffic';

const source = await createTestStorage('');
afterAll(source.remove);
const inSource = (name) => join(source.env.FLEET_DATA_DIR, name);
const fleet = (storage, ...args) => spawnFleet(args, storage.env).ended;
const refusal = (cause) => ({ code: 1, output: expect.stringContaining(cause) });

async function restored(file) {
  const target = await createTestStorage();
  onTestFinished(target.remove);
  expect(await fleet(target, 'restore', file)).toEqual({
    code: 0,
    output: expect.stringContaining('Restored'),
  });
  return target;
}

async function everythingIn(storage) {
  const { platform } = await assemble(readConfig(storage.env), { serve: false });
  const column = async (query) =>
    (await platform.database.query(query)).rows.map(({ value }) => value).sort();
  const contents = {};
  for (const table of await column(
    `select tablename as value from pg_tables where schemaname = 'public'`,
  )) {
    // A backup holds a job's lease while it runs.
    if (table !== 'jobs')
      contents[table] = await column(`select whole::text as value from ${table} whole`);
  }
  for await (const { key } of platform.files.list('')) {
    contents[key] = createHash('sha256')
      .update(await buffer(await platform.files.get(key)))
      .digest('hex');
  }
  await platform.lifecycle.stop();
  return contents;
}

test('a backup taken under load restores into a server that carries on', async () => {
  const server = await startServerProcess({ storage: source });
  onTestFinished(() => server.kill());
  const org = await server.newOrg();
  const { ids } = await addOneOfEach(org);
  const traffic = await startTraffic(org, 1);
  await traffic.flowing();
  expect(await fleet(source, 'backup', inSource('live.tar'))).toEqual({
    code: 0,
    output: expect.stringContaining('Backed up'),
  });
  await traffic.stopAndCheck();

  const copy = await startTestServer({ storage: await restored(inSource('live.tar')) });
  onTestFinished(copy.close);
  const admin = copy.api(org.admin.token);
  const clip = await (await admin.send('GET', `/api/clips/${ids.clip}`)).json();
  expect((await fetch(clip.url)).status).toBe(200);
  // New rows must not collide with restored keys.
  await admin.call(vehicleRoutes.create, { body: { plate: 'AFTER', type: 'car' } });
  expect((await copy.newOrg()).id).not.toBe(org.id);
}, 180_000);

test('every row and file comes back equal', async () => {
  await fleet(source, 'backup', inSource('still.tar'));
  const original = await everythingIn(source);
  expect(Object.keys(original).filter((name) => name.includes('/')).length).toBeGreaterThan(2);
  expect(await everythingIn(await restored(inSource('still.tar')))).toEqual(original);
}, 180_000);

test('a file that is replaced during a backup comes back as the rows knew it', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { admin } = await server.newOrg();
  const [older, newer] = ['older', 'newer one'].map((by) => mapFile(waterTile(), 'vector', by));
  const upload = async (file) => {
    const { method, path } = baseMapRoutes.upload;
    expect((await admin.send(method, `/api${path}`, file)).ok).toBe(true);
  };
  await upload(older);
  const readSnapshot = (read) => server.platform.readSnapshot(read).then(() => upload(newer));
  await writeBackup({ ...server.platform, readSnapshot }, inSource('replaced.tar'), () => {});

  const copy = await startTestServer({ storage: await restored(inSource('replaced.tar')) });
  onTestFinished(copy.close);
  const { url } = await copy.api(admin.token).call(baseMapRoutes.read);
  expect(await buffer((await copy.api().send('GET', url)).body)).toEqual(older);
}, 180_000);

test('a backup that starts during another to the same file spoils neither', async () => {
  const { platform, close } = await startTestServer();
  onTestFinished(close);
  const file = inSource('nightly.tar');
  let second;
  const readSnapshot = async (read) => {
    await platform.readSnapshot(read);
    await new Promise((isWaiting) => {
      const holdFiles = (work) => {
        isWaiting(true);
        return first.then(() => platform.holdFiles(work));
      };
      second = writeBackup({ ...platform, holdFiles }, file, () => {});
    });
  };
  const first = writeBackup({ ...platform, readSnapshot }, file, () => {}).then(() =>
    restored(file),
  );
  await first;
  await second;
  await restored(file);
}, 180_000);

test('nothing is overwritten, and a damaged backup is refused', async () => {
  const whole = readFileSync(inSource('still.tar'));
  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('mdat') + 20] ^= 1;
  for (const bytes of [whole.subarray(0, whole.length / 2), flipped, 'plate,type']) {
    writeFileSync(inSource('other'), bytes);
    expect(await fleet(source, 'restore', inSource('other'))).toEqual(
      refusal('not a whole backup'),
    );
  }
  expect(await fleet(source, 'backup', inSource('other'))).toEqual(refusal('is not a backup'));
  expect(await fleet(source, 'backup', inSource('files'))).toEqual(refusal('is a folder'));
  execFileSync('mkfifo', [inSource('pipe')]);
  expect(await fleet(source, 'backup', inSource('pipe'))).toEqual(refusal('is not a backup'));
  expect(await fleet(source, 'restore', inSource('still.tar'))).toEqual(
    refusal('never overwrites'),
  );
});

test('settings that name no data make no backup, and leave the database empty', async () => {
  const unused = await createTestStorage();
  onTestFinished(unused.remove);
  const file = inSource('still.tar');
  expect(await fleet(unused, 'backup', file)).toEqual(refusal('There is no data'));
  expect(await fleet(unused, 'restore', file)).toMatchObject({ code: 0 });
  const elsewhere = { env: { ...unused.env, FLEET_DATA_DIR: inSource('elsewhere') } };
  expect(await fleet(elsewhere, 'backup', file)).toEqual(refusal('Set FLEET_DATA_DIR'));
  rmSync(join(unused.env.FLEET_DATA_DIR, 'files'), { recursive: true });
  expect(await fleet(unused, 'backup', file)).toEqual(refusal('there are no files'));
}, 180_000);
