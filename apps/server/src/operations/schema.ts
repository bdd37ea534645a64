// Each organization's retention periods.
import type { Retention } from '@fleet/core/operations';
import type { Generated } from 'kysely';

declare module '@fleet/server/platform' {
  interface Tables {
    retentionDays: Retention & { orgId: Generated<number> };
  }
}

export const operationsMigrations = {
  '0013_operations': `
    create table retention_days (
      org_id integer primary key,
      video integer,
      events integer,
      positions integer
    );`,
};
