// Throwaway storage for a test's server.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * A new data folder and, given a PostgreSQL server, a new database on it; `''` means embedded.
 * By default that server is the one in `FLEET_TEST_DATABASE_URL`.
 */
export async function createTestStorage(postgresUrl = process.env.FLEET_TEST_DATABASE_URL ?? '') {
  const dataDir = await mkdtemp(join(tmpdir(), 'fleet-test-'));
  const name = `fleet_test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
  return {
    env: {
      FLEET_DATA_DIR: dataDir,
      FLEET_DATABASE_URL:
        postgresUrl && Object.assign(new URL(postgresUrl), { pathname: name }).href,
    },
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;
