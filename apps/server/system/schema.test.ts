// Holds the schema to the rules that let Citus shard it by organization.
import { serverForFile } from '@fleet/server/testing/shared-server';
import { expect, test } from 'vitest';

/** Small tables that every node would hold whole. */
const GLOBAL = [
  'account_links',
  'device_directory',
  'idempotent_answers',
  'jobs',
  'mail_outbox',
  'migrations',
  'orgs',
  'secrets',
  'sessions',
  'sign_in_attempts',
  'users',
];

const { database } = (await serverForFile()).platform;
const names = async (query) => (await database.query(query, [GLOBAL])).rows.map(({ name }) => name);
const tenantTables = `select oid from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and relname <> all($1)`;
const columnName = (table, number) =>
  `(select attname from pg_attribute where attrelid = ${table} and attnum = ${number})`;

test('every tenant table has a required integer org_id', async () => {
  expect((await names(tenantTables)).length).toBeGreaterThan(20);
  expect(
    await names(`select oid::regclass::text as name from (${tenantTables}) tenant where not exists (
      select from pg_attribute where attrelid = oid and attname = 'org_id' and attnotnull and atttypid = 'int4'::regtype)`),
  ).toEqual([]);
});

test('org_id comes first in every key', async () => {
  expect(
    await names(`select indexrelid::regclass::text as name from pg_index
      where indrelid in (${tenantTables}) and indisunique and ${columnName('indrelid', 'indkey[0]')} <> 'org_id'`),
  ).toEqual([]);
});

test('a foreign key to a tenant table comes from one, with org_id first on both sides', async () => {
  expect(
    await names(`select conname as name from pg_constraint where contype = 'f' and confrelid in (${tenantTables})
      and (conrelid not in (${tenantTables})
        or ${columnName('conrelid', 'conkey[1]')} <> 'org_id' or ${columnName('confrelid', 'confkey[1]')} <> 'org_id')`),
  ).toEqual([]);
});

test('positions are partitioned on one level, and no trigger stands in the way', async () => {
  const partitioned = `select relname as name from pg_class where oid in (${tenantTables}) and relkind = 'p'`;
  expect(await names(partitioned)).toContain('position_days');
  expect(await names(`${partitioned} and relispartition`)).toEqual([]);
  expect(
    await names(
      `select tgname as name from pg_trigger where tgrelid in (${tenantTables}) and not tgisinternal`,
    ),
  ).toEqual([]);
});
