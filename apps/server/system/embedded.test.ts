// Three of the embedded database's five repairs. The sync and the lock have tests of their own.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packageRoot } from '@fleet/server/platform';
import { createTestStorage, startTestServer } from '@fleet/server/testing';
import { afterAll, expect, test } from 'vitest';

const storage = await createTestStorage('');
const server = await startTestServer({ storage });
afterAll(() => server.close().then(storage.remove));
const { database, jobs } = server.platform;
const valueOf = async (query) => Object.values((await database.query(query)).rows[0])[0];

test('dead rows are vacuumed, and a long log is checkpointed', async () => {
  const checkpoint = () => valueOf('select redo_lsn from pg_control_checkpoint()');
  const first = await checkpoint();
  await database.query('create table churn (filler text)');
  await database.query('alter table churn alter filler set storage plain');
  await database.query(`insert into churn select repeat('x', 8000) from generate_series(1, 9000)`);
  await database.query('delete from churn');
  await jobs.runNow('database-upkeep');
  expect(await valueOf(`select pg_relation_size('churn')`)).toBe(0);
  expect(await checkpoint()).not.toBe(first);
});

test('the server answers while a query runs', async () => {
  const slow = database.query('select pg_sleep(3)').then(() => 'the query');
  const needsNoDatabase = server
    .api()
    .send('GET', '/api/no-such-route')
    .then(() => 'the answer');
  expect(await Promise.race([slow, needsNoDatabase])).toBe('the answer');
  await slow;
});

test('its version is pinned, to one with the disk format of existing data folders', () => {
  const read = (...path) => readFileSync(join(...path), 'utf8');
  const { dependencies } = JSON.parse(read(packageRoot, 'package.json'));
  expect(dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
  expect(read(storage.env.FLEET_DATA_DIR, 'database', 'PG_VERSION').trim()).toBe('19');
});
