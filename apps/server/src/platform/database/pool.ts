// Connection pools, and how column values become JavaScript values.
import pg from 'pg';
import type { Logger } from 'pino';
import { isLoopback, type Config } from '../config';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function createPool(options: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ types, ...options });
  pool.on('error', (error) => log.warn({ err: error }, 'Lost a database connection'));
  // The query in flight reports the failure; without a listener the process would end.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** TLS is required off loopback, unless the address's own `sslmode` says otherwise. */
export function postgresOptions(url: string, config: Config): pg.ClientConfig {
  return {
    connectionString: url,
    ssl: !isLoopback(new URL(url).hostname) && !config.privateBackend,
    keepAlive: true,
    connectionTimeoutMillis: 15_000,
    // Compiling plans costs these short queries more than it saves.
    options: '-c timezone=UTC -c jit=off',
  };
}
