// Tables of organizations and their users. All are global: signing in comes before any
// organization is known.
import type { DistanceUnit, Role, Severity } from '@fleet/core/common';
import type { Generated } from 'kysely';

declare module '@fleet/server/platform' {
  interface Tables {
    orgs: {
      id: Generated<number>;
      name: string;
      timeZone: string;
      unit: DistanceUnit;
      createdAt: string;
    };
    /** A removed user keeps the row, so that history can still name them. */
    users: {
      id: Generated<string>;
      orgId: number | null;
      email: string;
      name: string;
      role: Role;
      notifyMin: Generated<Severity>;
      pushToken: string | null;
      passwordHash: string | null;
      removedAt: string | null;
    };
    sessions: { id: Generated<string>; tokenHash: Buffer; userId: string; expiresAt: string };
    accountLinks: { userId: string; tokenHash: Buffer; expiresAt: string };
    signInAttempts: { source: Buffer; attempts: number; expiresAt: string };
  }
  interface Effects {
    userRemoved: { orgId: number; userId: string };
    timeZoneChanged: { orgId: number };
  }
  interface Topics {
    sessionsChanged: { userId: string };
  }
}

export const accountsMigrations = {
  '0002_accounts': `
    create table orgs (
      id serial primary key,
      name text not null,
      time_zone text not null,
      unit text not null,
      created_at timestamptz not null
    );
    create table users (
      id uuid primary key default gen_random_uuid(),
      org_id integer references orgs,
      email text not null,
      name text not null,
      role text not null,
      notify_min text not null default 'warning',
      push_token text,
      password_hash text,
      removed_at timestamptz
    );
    create unique index users_email on users (email) where removed_at is null;
    create index users_org on users (org_id);
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      user_id uuid not null references users,
      expires_at timestamptz not null
    );
    create index sessions_user on sessions (user_id);
    create table account_links (
      user_id uuid primary key references users,
      token_hash bytea not null unique,
      expires_at timestamptz not null
    );
    create table sign_in_attempts (
      source bytea primary key,
      attempts integer not null,
      expires_at timestamptz not null
    );`,
};
