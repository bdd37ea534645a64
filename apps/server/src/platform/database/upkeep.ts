// The vacuuming, statistics and checkpoints that the embedded database never does by itself.
import pg from 'pg';
import type { Database } from './database';

const CHECKPOINT_AFTER_BYTES = 64 * 1024 * 1024;

export async function keepEmbeddedTidy(database: Database): Promise<void> {
  await database.query('select pg_stat_force_next_flush()');
  // The same thresholds as autovacuum, but analyzing less often: it holds the one connection.
  const { rows: tables } = await database.query<{ name: string; bloated: boolean; stale: boolean }>(
    `select * from (
       select relname as name,
         n_dead_tup > 500 + 0.2 * n_live_tup as bloated,
         n_mod_since_analyze > 200 + 0.5 * n_live_tup as stale
       from pg_stat_user_tables
     ) tables where bloated or stale`,
  );
  for (const { name, bloated, stale } of tables) {
    if (bloated) await database.query(`vacuum ${pg.escapeIdentifier(name)}`);
    if (stale) await database.query(`analyze ${pg.escapeIdentifier(name)}`);
  }
  const { rows } = await database.query<{ bytes: number }>(
    'select pg_current_wal_lsn() - redo_lsn as bytes from pg_control_checkpoint()',
  );
  if ((rows[0]?.bytes ?? 0) > CHECKPOINT_AFTER_BYTES) await database.query('checkpoint');
}
