// Opens the database that the settings name.
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { openEmbedded } from './database/embedded';
import { createPool, postgresOptions } from './database/pool';
import { OperatorError } from './errors';
import { lockFolder } from './folder-lock';
import type { Lifecycle } from './lifecycle';

const POOL_SIZE = 16;

export async function openDatabase(
  config: Config,
  lifecycle: Lifecycle,
  log: Logger,
  inMemory = false,
) {
  if (config.databaseUrl) {
    const connection = postgresOptions(config.databaseUrl, config);
    const pool = createPool({ ...connection, max: POOL_SIZE }, log);
    lifecycle.onStop(() => pool.end());
    await pool.query('select').catch((error: Error) => {
      throw new OperatorError(
        `The database in FLEET_DATABASE_URL cannot be used: ${error.message || String(error)}`,
      );
    });
    return { database: createDatabase(pool, 'postgres'), connection };
  }
  const controlSocket = await lockFolder(config.dataDir);
  lifecycle.onStop(() => controlSocket.close().closeAllConnections());
  const embedded = await openEmbedded(inMemory ? undefined : join(config.dataDir, 'database'), log);
  lifecycle.onStop(embedded.close);
  return { database: createDatabase(embedded.pool, 'embedded'), controlSocket };
}
