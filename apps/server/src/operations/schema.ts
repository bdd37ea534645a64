// Each organization's retention periods and audit log.
import type { Role } from '@fleet/core/common';
import type { Retention } from '@fleet/core/operations';
import type { Generated } from 'kysely';

declare module '@fleet/server/platform' {
  interface Tables {
    retentionDays: Retention & { orgId: Generated<number> };
    auditLog: {
      orgId: Generated<number>;
      id: Generated<number>;
      at: string;
      userId: string;
      action: string;
      collection: string;
      targetId: string | null;
      fields: string[];
      role: Role | null;
    };
  }
}

export const operationsMigrations = {
  '0013_operations': `
    create table retention_days (
      org_id integer primary key,
      video integer,
      events integer,
      positions integer
    );
    create table audit_log (
      org_id integer not null,
      id bigserial,
      at timestamptz not null,
      user_id uuid not null,
      action text not null,
      collection text not null,
      target_id text,
      fields text[] not null,
      role text,
      primary key (org_id, id)
    );`,
};
