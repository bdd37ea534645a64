// Tables of notices.
import type { Notice } from '@fleet/core/notices';
import type { Generated } from 'kysely';

declare module '@fleet/server/platform' {
  interface Tables {
    notices: Notice & { orgId: Generated<number>; dedupeKey: string; driverId: string | null };
    noticeCounters: { orgId: Generated<number>; seq: number };
    noticeReads: { orgId: Generated<number>; userId: string; seq: number };
  }
}

export const noticesMigrations = {
  '0003_notices': `
    create table notices (
      org_id integer not null,
      seq integer not null,
      kind text not null,
      severity text not null,
      title text not null,
      body text not null,
      link text not null,
      dedupe_key text not null,
      driver_id uuid,
      created_at timestamptz not null,
      primary key (org_id, seq),
      unique (org_id, dedupe_key)
    );
    create index notices_listed on notices (org_id, seq) where kind <> 'event';
    create table notice_counters (org_id integer primary key, seq integer not null);
    create table notice_reads (
      org_id integer not null,
      user_id uuid not null,
      seq integer not null,
      primary key (org_id, user_id)
    );`,
};
