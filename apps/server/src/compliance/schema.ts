// Tables of compliance. Checks are derived from the rest, so that fleet-wide views read one table.
import type {
  AssessedItem,
  Check,
  ComplianceDocument,
  HistoryAction,
  Meters,
  RequirementRule,
  Schedule,
  SubjectType,
  UsageLimits,
} from '@fleet/core/compliance';
import type { ColumnType, Generated } from 'kysely';

interface Tenant {
  orgId: Generated<number>;
}

/** The completion that an item follows; a changed rule counts from it again. */
export interface Basis extends Schedule, Meters {
  completedOn: string;
}

export interface Item extends AssessedItem, Schedule, UsageLimits {
  subject: SubjectType;
  subjectId: string;
  /** In force from `openedOn` until it is completed or removed. An undone one ends as it began. */
  openedOn: string;
  removedOn: string | null;
  nextItemId: string | null;
  basis: Basis | null;
  /** Set by hand or read off a document, so no rule moves it. */
  dateIsPinned: boolean;
  limitsArePinned: boolean;
  /** Made only to carry a record where there was a gap; undoing the record brings the gap back. */
  fillsGap: boolean;
  remindedStep: number;
  awaitsDigest: boolean;
}

export interface StoredCheck extends Check {
  subject: SubjectType;
  subjectId: string;
  subjectLabel: string;
  subjectSort: string;
  group: string | null;
  /** Lower-case text for searching. */
  words: string;
  byUse: boolean;
  warnDays: number;
}

export interface Entry {
  subjectId: string;
  key: string;
  itemId: string | null;
  title: string;
  action: HistoryAction;
  day: string;
  at: string;
  userName: string | null;
  dueDate: string | null;
  previousDueDate: string | null;
  odometerKm: number | null;
  /** How far this entry's reading raised the vehicle's odometer. */
  odometerRaisedKm: number | null;
  cost: number | null;
  note: string | null;
  documentIds: string[];
  undoes: number | null;
}

declare module '@fleet/server/platform' {
  interface Tables {
    requirements: Tenant & {
      id: Generated<string>;
      seq: Generated<number>;
      rule: ColumnType<RequirementRule, string, string>;
      createdOn: string;
      removedOn: string | null;
    };
    complianceItems: Tenant & Item;
    /** `fingerprint` is a hash of the rest, so that an unchanged check is never written again. */
    complianceChecks: Tenant & StoredCheck & { fingerprint: number };
    /** Rows are only ever added, but for erasing a driver. */
    complianceHistory: Tenant & Entry & { id: Generated<number> };
    /** `discardAt` is set while nothing refers to the document. */
    complianceDocuments: Tenant & ComplianceDocument & { discardAt: string | null };
    exemptions: Tenant & {
      id: Generated<string>;
      subjectId: string;
      requirementId: string;
      reason: string;
      since: string;
      endedOn: string | null;
    };
    complianceTrend: Tenant & { day: string; share: number };
    /** The last day on which each daily task ran; null asks for another run. */
    complianceRounds: Tenant & {
      reconciledOn: string | null;
      remindedOn: string | null;
      mailedOn: string | null;
    };
  }
}

export const complianceMigrations = {
  '0009_compliance': `
    create table requirements (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      seq serial,
      rule jsonb not null,
      created_on date not null,
      removed_on date,
      primary key (org_id, id)
    );
    create table compliance_items (
      org_id integer not null,
      id uuid not null,
      subject text not null,
      subject_id uuid not null,
      key uuid not null,
      requirement_id uuid,
      title text not null,
      kind text not null,
      blocks_driving boolean not null,
      owner_id uuid,
      due_date date not null,
      anchor_day integer,
      due_km double precision,
      due_hours double precision,
      forecast_on date,
      limit_passed_on date,
      opened_on date not null,
      failed_on date,
      completed_on date,
      removed_on date,
      next_item_id uuid,
      basis jsonb,
      date_is_pinned boolean not null,
      limits_are_pinned boolean not null,
      fills_gap boolean not null,
      reminded_step integer not null,
      awaits_digest boolean not null,
      primary key (org_id, id)
    );
    create index compliance_items_subject on compliance_items (org_id, subject_id);
    create index compliance_items_due on compliance_items (org_id, due_date, id);
    create index compliance_items_metered on compliance_items (org_id, subject_id)
      where coalesce(due_km, due_hours) is not null and completed_on is null and removed_on is null;
    create table compliance_checks (
      org_id integer not null,
      due_on date,
      lapses_on date,
      warn_days integer not null,
      subject_id uuid not null,
      blocks_driving boolean not null,
      by_use boolean not null,
      verdict text collate "C",
      key text collate "C" not null,
      subject text collate "C" not null,
      subject_label text not null,
      subject_sort text collate "C" not null,
      "group" text,
      words text collate "C" not null,
      requirement_id uuid,
      item_id uuid,
      owner_id uuid,
      title text not null,
      kind text not null,
      fingerprint bigint not null,
      primary key (org_id, subject_id, key)
    );
    create index compliance_checks_due on compliance_checks (org_id, due_on) where due_on is not null;
    create table compliance_history (
      org_id integer not null,
      id bigserial,
      subject_id uuid not null,
      key text not null,
      item_id uuid,
      title text not null,
      action text not null,
      day date not null,
      at timestamptz not null,
      user_name text,
      due_date date,
      previous_due_date date,
      odometer_km double precision,
      odometer_raised_km double precision,
      cost numeric,
      note text,
      document_ids uuid[] not null,
      undoes bigint,
      primary key (org_id, subject_id, id)
    );
    create table compliance_documents (
      org_id integer not null,
      id uuid not null,
      name text not null,
      media_type text not null,
      bytes integer not null,
      sha256 text not null,
      discard_at timestamptz,
      primary key (org_id, id)
    );
    create table exemptions (
      org_id integer not null,
      id uuid not null default gen_random_uuid(),
      subject_id uuid not null,
      requirement_id uuid not null,
      reason text not null,
      since date not null,
      ended_on date,
      primary key (org_id, id)
    );
    create index exemptions_subject on exemptions (org_id, subject_id);
    create table compliance_trend (
      org_id integer not null,
      day date not null,
      share double precision not null,
      primary key (org_id, day)
    );
    create table compliance_rounds (
      org_id integer primary key,
      reconciled_on date,
      reminded_on date,
      mailed_on date
    );`,
};
