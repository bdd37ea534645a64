import { buffer, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE } from '@fleet/core/common';
import { vehicleRoutes } from '@fleet/core/fleet';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { migrate } from './database/migrate';
import { toCsv } from './documents/spreadsheet';

const server = await serverForFile({ env: { FLEET_METRICS_TOKEN: 'a-long-metrics-token' } });
const { database, signer, files, jobs, clock } = server.platform;
const json = { 'content-type': 'application/json' };
const plates = (rows) => rows.map((row) => row.plate).sort();

describe('the organization scope', async () => {
  const [ours, theirs] = [await server.newOrg(), await server.newOrg()];
  await ours.addPairedVehicle({ plate: 'OURS' });
  const { vehicle: foreign } = await theirs.addPairedVehicle({ plate: 'THEIRS' });
  const db = database.forOrg(ours.orgId);

  test('holds through or, joins, aliases, subqueries, unions and CTEs', async () => {
    const all = () => db.selectFrom('vehicles').select('plate');
    const queries = [
      all().where((is) => is.or([is('plate', '=', 'THEIRS'), is('plate', '=', 'OURS')])),
      all().where(sql`true or true`),
      db
        .selectFrom('devices')
        .leftJoin('vehicles as v', (join) => join.onTrue())
        .select('v.plate'),
      db.selectFrom('devices').crossJoin('vehicles').select('plate'),
      db.selectFrom((from) => from.selectFrom('vehicles').select('plate').as('inner')).selectAll(),
      all().union((from) => from.selectFrom('vehicles').select('plate')),
      db
        .with('listed', (from) => from.selectFrom('vehicles').select('plate'))
        .selectFrom('listed')
        .selectAll(),
    ];
    for (const query of queries) expect(plates(await query.execute())).toEqual(['OURS']);
  });

  test("cannot change, remove or plant another organization's rows", async () => {
    await db.updateTable('vehicles').set({ name: 'ours' }).execute();
    await db.deleteFrom('deviceDirectory').execute();
    const planted = await db
      .insertInto('noticeCounters')
      .values({ orgId: theirs.orgId, seq: 1 })
      .returningAll()
      .execute();
    expect(planted).toEqual([{ orgId: ours.orgId, seq: 1 }]);
    expect(await server.fleet.vehicles.get(theirs.orgId, foreign.id)).toMatchObject({ name: null });
    expect(
      await database.forOrg(theirs.orgId).selectFrom('deviceDirectory').selectAll().execute(),
    ).toHaveLength(1);
  });

  test('refuses raw SQL on a tenant table', async () => {
    await expect(sql`select * from vehicles`.execute(db)).rejects.toThrow(/scope/);
  });
});

describe('transactions', () => {
  const insert = (name) =>
    database.unscoped.insertInto('secrets').values({ name, value: Buffer.of() }).execute();
  const exists = async (name) =>
    (await database.query('select from secrets where name = $1', [name])).rowCount === 1;

  test('roll back nested work and its after-commit steps', async () => {
    const told = vi.fn();
    const failing = database.transaction(async () => {
      await database.transaction(() => insert('nested'));
      database.afterCommit(told);
      throw new Error('no');
    });
    await expect(failing).rejects.toThrow('no');
    expect([await exists('nested'), told.mock.calls.length]).toEqual([false, 0]);
  });

  test('never report success after a swallowed failure', async () => {
    const swallowing = database.transaction(async () => {
      await insert('twice');
      await insert('twice').catch(() => {});
    });
    await expect(swallowing).rejects.toThrow(/failed/);
    expect(await exists('twice')).toBe(false);
  });
});

test('an older program refuses newer data, and a failed migration leaves nothing', async () => {
  const { migrations } = server.platform;
  const { '0004_fleet': _, ...older } = migrations;
  await expect(migrate(database, older)).rejects.toThrow(/newer version/);
  await expect(
    migrate(database, { ...migrations, '9000_bad': 'create table half (); select 1/0' }),
  ).rejects.toThrow(/zero/);
  expect((await database.query(`select to_regclass('half') as half`)).rows).toEqual([
    { half: null },
  ]);
});

describe('bad requests get a clear error', async () => {
  const { admin } = await server.newOrg();
  test.each([
    ['malformed JSON', '{"plate":', json, 400, /not valid JSON/],
    ['another content type', 'plate=A', {}, 415, /application\/json/],
    ['an oversized body', JSON.stringify({ plate: 'x'.repeat(2_200_000) }), json, 413, /2 MB/],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), json, 422, /nest/],
    ['a NUL character', '{"plate":"A\\u0000B","type":"van"}', json, 422, /character/],
    ['no body', undefined, {}, 422, /plate: Required/],
  ])('%s', async (_, body, headers, status, message) => {
    const response = await admin.send('POST', '/api/vehicles', body, headers);
    expect([response.status, (await response.json()).error.message]).toEqual([
      status,
      expect.stringMatching(message),
    ]);
  });

  test.each([
    ['/api/nothing', 404],
    ['/api/vehicles/not-an-id', 404],
    ['/api/vehicles/%zz', 400],
    ['/api/vehicles?limit=1001', 422],
    ['/api/vehicles?cursor=junk', 422],
  ])('GET %s', async (path, status) => {
    const response = await admin.send('GET', path);
    expect([response.status, Object.keys(await response.json())]).toEqual([status, ['error']]);
  });
});

test('a POST with an Idempotency-Key happens once, also when repeats race', async () => {
  const [{ admin }, other] = [await server.newOrg(), await server.newOrg()];
  const post = (client, plate) =>
    client.send('POST', '/api/vehicles', { plate, type: 'van' }, { 'idempotency-key': 'k' });
  expect((await post(admin, '')).status).toBe(422);
  const responses = await Promise.all([post(admin, 'A'), post(admin, 'A'), post(admin, 'A')]);
  const [first, ...repeats] = await Promise.all(responses.map((response) => response.json()));
  expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect(repeats).toEqual([first, first]);
  expect((await post(admin, 'B')).status).toBe(422);
  expect(plates((await admin.call(vehicleRoutes.list)).items)).toEqual(['A']);
  expect((await (await post(other.admin, 'A')).json()).orgId).toBe(other.id);
});

test('a signed token fails when altered, expired or used for another purpose', () => {
  const token = signer.sign('clip', { id: 7 }, clock.now() + MINUTE);
  expect(signer.verify('clip', token)).toEqual({ id: 7 });
  expect(signer.verify('stream', token)).toBeUndefined();
  for (let at = 0; at < token.length; at++) {
    const altered = token.slice(0, at) + (token[at] === 'A' ? 'B' : 'A') + token.slice(at + 1);
    expect(signer.verify('clip', altered)).toBeUndefined();
  }
  server.clock.advance(MINUTE);
  expect(signer.verify('clip', token)).toBeUndefined();
});

test('a job runs when due or woken, and never twice at once', async () => {
  let [runs, active, mostActive] = [0, 0, 0];
  jobs.every('test', DAY, async () => {
    mostActive = Math.max(mostActive, ++active);
    await sleep(20);
    [active, runs] = [active - 1, runs + 1];
  });
  await Promise.all([jobs.runNow('test'), jobs.runNow('test')]);
  // A new job is due at once, so the regular sweep may have run it too.
  const before = runs;
  expect([2, 3]).toContain(before);
  jobs.wake('test');
  await expect.poll(() => runs).toBe(before + 1);
  server.clock.advance(DAY);
  await expect.poll(() => runs).toBe(before + 2);
  expect(mostActive).toBe(1);
});

describe('the file store', () => {
  test('keeps the earlier file when a write fails, and refuses keys that leave it', async () => {
    await files.put('1/a/b.txt', Buffer.from('0123456789'));
    async function* broken() {
      yield Buffer.from('x');
      throw new Error('cut off');
    }
    await expect(files.put('1/a/b.txt', broken())).rejects.toThrow('cut off');
    expect(await text(await files.get('1/a/b.txt', { start: 2, end: 4 }))).toBe('234');
    await expect(files.get('1/../../x')).rejects.toThrow(/Not a file key/);
  });

  test('shows a backup the files that were removed while it ran', async () => {
    await files.put('2/gone.txt', Buffer.from('evidence'));
    const seen = {};
    await server.platform.holdFiles(async (forEachFile) => {
      await files.remove('2/gone.txt');
      await forEachFile(
        async ({ key, content }) => void (seen[key] = String(await buffer(content))),
      );
    });
    expect(seen['2/gone.txt']).toBe('evidence');
    for await (const { key } of files.list('')) expect(key).not.toContain('gone');
  });
});

test('text stays text in a CSV, and numbers stay numbers', () => {
  const [row] = parse(toCsv([['=1+1', '+1', '-1', '@a', ' =x', 'a;=b', 'Öl "x"', -3.5, null]]), {
    bom: true,
  });
  expect(row).toEqual(["'=1+1", "'+1", "'-1", "'@a", "' =x", 'a;=b', 'Öl "x"', '-3.5', '']);
});

test('metrics need their token, and name no id', async () => {
  const { admin } = await server.newOrg();
  expect((await admin.send('GET', '/api/metrics')).status).toBe(401);
  const metrics = await (
    await server.api('a-long-metrics-token').send('GET', '/api/metrics')
  ).text();
  expect(metrics).toContain('route="POST /api/vehicles",status="201"');
  expect(metrics).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}/);
});
