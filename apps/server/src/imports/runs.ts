// The progress of running imports, kept where every server can read it.
import { DAY } from '@fleet/core/common';
import { excluded, type Db, type Platform } from '@fleet/server/platform';
import type { Generated } from 'kysely';

declare module '@fleet/server/platform' {
  interface Tables {
    importRuns: { orgId: Generated<number>; id: string; done: number; total: number; at: string };
  }
}

export const importsMigrations = {
  '0010_imports': `
    create table import_runs (
      org_id integer not null,
      id uuid not null,
      done integer not null,
      total integer not null,
      at timestamptz not null,
      primary key (org_id, id)
    );`,
};

export function createRuns({ database, clock, jobs }: Platform) {
  jobs.every('import-run-expiry', DAY, () =>
    database.unscoped.deleteFrom('importRuns').where('at', '<', clock.iso(-DAY)).execute(),
  );
  return {
    report: (db: Db, id: string, done: number, total: number) =>
      db
        .insertInto('importRuns')
        .values({ id, done, total, at: clock.iso() })
        .onConflict((run) => run.columns(['orgId', 'id']).doUpdateSet(excluded('done', 'total')))
        .execute(),
    read: (db: Db, id: string) =>
      db.selectFrom('importRuns').select(['done', 'total']).where('id', '=', id).executeTakeFirst(),
  };
}
