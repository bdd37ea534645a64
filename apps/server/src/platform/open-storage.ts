// Opens the database and the file store that the settings name.
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createDatabase, type Database } from './database/database';
import { guardDisk } from './database/disk-guard';
import { openEmbedded } from './database/embedded';
import { createPool, postgresOptions } from './database/pool';
import { OperatorError } from './errors';
import { diskStore } from './files/disk';
import { s3Store } from './files/s3';
import { makeScratchDir } from './files/scratch';
import { lockFolder } from './folder-lock';
import type { Lifecycle } from './lifecycle';

const POOL_SIZE = 16;

async function openPostgres(url: string, config: Config, lifecycle: Lifecycle, log: Logger) {
  const connection = postgresOptions(url, config);
  const pool = createPool({ ...connection, max: POOL_SIZE }, log);
  lifecycle.onStop(() => pool.end());
  await pool.query('select').catch((error: Error) => {
    throw new OperatorError(
      `The database in FLEET_DATABASE_URL cannot be used: ${error.message || String(error)}`,
    );
  });
  return { database: createDatabase(pool, 'postgres'), connection };
}

async function openInFolder(
  folder: string | undefined,
  config: Config,
  lifecycle: Lifecycle,
  log: Logger,
) {
  const controlSocket = await lockFolder(config.dataDir);
  lifecycle.onStop(() => controlSocket.close().closeAllConnections());
  const embedded = await openEmbedded(folder, log);
  lifecycle.onStop(embedded.close);
  const database = createDatabase(embedded.pool, 'embedded');
  if (folder) lifecycle.onStop(guardDisk(config.dataDir, database, log));
  return { database, controlSocket };
}

export async function openStorage(
  config: Config,
  lifecycle: Lifecycle,
  log: Logger,
  inMemory = false,
) {
  const { dataDir, databaseUrl, s3 } = config;
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new OperatorError(`FLEET_DATA_DIR cannot be used: ${error.message}`);
  });
  const folder = databaseUrl || inMemory ? undefined : join(dataDir, 'database');
  const opened = databaseUrl
    ? { controlSocket: undefined, ...(await openPostgres(databaseUrl, config, lifecycle, log)) }
    : { connection: undefined, ...(await openInFolder(folder, config, lifecycle, log)) };
  const { database } = opened;

  const scratchDir = await makeScratchDir(dataDir, !databaseUrl);
  lifecycle.onStop(() => rm(scratchDir, { recursive: true, force: true }));

  /** Gives `read` the database as it stands now, however long it takes and whatever is written. */
  async function readSnapshot(read: (snapshot: Database) => Promise<void>): Promise<void> {
    if (!folder) {
      return database.transaction(async () => {
        await database.query('set transaction isolation level repeatable read');
        await read(database);
      });
    }
    // The embedded database has one connection, so it is held only while its files are copied.
    const copy = await mkdtemp(join(scratchDir, 'snapshot-'));
    try {
      await database.transaction(async () => {
        await database.query('checkpoint');
        await cp(folder, copy, { recursive: true });
      });
      const { pool, close } = await openEmbedded(copy, log);
      const snapshot = createDatabase(pool, 'embedded');
      await snapshot.transaction(() => read(snapshot)).finally(close);
    } finally {
      await rm(copy, { recursive: true, force: true });
    }
  }

  const files = s3 ? s3Store(s3, scratchDir) : diskStore(join(dataDir, 'files'), scratchDir);
  return { ...opened, scratchDir, files, readSnapshot };
}
