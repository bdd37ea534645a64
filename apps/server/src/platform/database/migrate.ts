// Applies the migrations that the database lacks, all or none, one server at a time.
import type { Logger } from 'pino';
import { OperatorError } from '../errors';
import type { Database } from './database';

/** Name to SQL. They run in the order of their names. */
export type Migrations = Record<string, string>;

export function refuseNewerData(applied: string[], migrations: Migrations): void {
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) {
    throw new OperatorError(
      `This data was written by a newer version of the program (migration ${unknown}). Upgrade the program; the data was not changed.`,
    );
  }
}

export async function migrate(
  database: Database,
  migrations: Migrations,
  log?: Logger,
): Promise<void> {
  await database.transaction(async () => {
    await database.lock('migrations');
    await database.query('create table if not exists migrations (name text primary key)');
    const { rows } = await database.query<{ name: string }>('select name from migrations');
    const applied = rows.map((row) => row.name);
    refuseNewerData(applied, migrations);
    for (const [name, statements] of Object.entries(migrations).sort(([a], [b]) =>
      a < b ? -1 : 1,
    )) {
      if (applied.includes(name)) continue;
      log?.debug({ migration: name }, 'Migrating');
      await database.query(statements);
      await database.query('insert into migrations values ($1)', [name]);
    }
  });
  await database.findTenantTables();
}
