// The platform's own small, global tables.
import type { Generated } from 'kysely';

export interface PlatformTables {
  secrets: { name: string; value: Buffer };
  jobs: { name: string; dueAt: string; leasedBy: string | null; leasedUntil: string | null };
  idempotentAnswers: { id: Buffer; requestHash: Buffer; answer: Buffer | null; createdAt: string };
  mailOutbox: {
    dedupeKey: string;
    recipient: string;
    subject: string;
    text: string;
    attempts: Generated<number>;
    dueAt: string | null;
    createdAt: string;
  };
}

export const platformMigrations = {
  '0001_platform': `
    create table secrets (name text primary key, value bytea not null);
    create table jobs (
      name text primary key,
      due_at timestamptz not null,
      leased_by text,
      leased_until timestamptz
    );
    create table idempotent_answers (
      id bytea primary key,
      request_hash bytea not null,
      answer bytea,
      created_at timestamptz not null
    );
    create table mail_outbox (
      dedupe_key text primary key,
      recipient text not null,
      subject text not null,
      text text not null,
      attempts integer not null default 0,
      due_at timestamptz,
      created_at timestamptz not null
    );
    create index mail_outbox_due on mail_outbox (due_at) where due_at is not null;`,
};
