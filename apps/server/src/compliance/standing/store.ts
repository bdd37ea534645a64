// Writing many items, checks or history entries in one statement each.
import { randomUUID } from 'node:crypto';
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { Entry, Item, StoredCheck } from '../schema';
import type { Scope } from '../scope';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** All rows have the first one's fields. With a `key`, a row that differs replaces the stored one. */
async function put({ platform, org }: Scope, table: string, rows: readonly object[], key?: string) {
  const fields = Object.keys(rows[0] ?? {}).filter((field) => field !== 'orgId');
  if (fields.length === 0) return;
  const names = fields.map(snakeCase);
  const list = (prefix: string) => names.map((name) => `${prefix}"${name}"`).join();
  const replace = `on conflict (org_id, ${key}) do update set (${list('')}) = (${list('excluded.')})
    where (${list('stored.')}) is distinct from (${list('excluded.')})`;
  const records = rows.map((row) =>
    Object.fromEntries(fields.map((field, index) => [names[index], Reflect.get(row, field)])),
  );
  await platform.database.query(
    `insert into ${table} as stored (org_id, ${list('')})
     select $1, ${list('')} from json_populate_recordset(null::${table}, $2) ${key ? replace : ''}`,
    [org.id, JSON.stringify(records)],
  );
}

export const putItems = (scope: Scope, items: readonly Item[]) =>
  put(scope, 'compliance_items', items, 'id');

type Essentials = 'subject' | 'subjectId' | 'title' | 'kind' | 'dueDate' | 'openedOn';

export function newItem(fields: Pick<Item, Essentials> & Partial<Item>): Item {
  const id = randomUUID();
  return {
    key: fields.requirementId ?? id,
    requirementId: null,
    blocksDriving: false,
    ownerId: null,
    anchorDay: null,
    dueKm: null,
    dueHours: null,
    basis: null,
    dateIsPinned: true,
    limitsArePinned: false,
    ...fields,
    id,
    forecastOn: null,
    limitPassedOn: null,
    failedOn: null,
    completedOn: null,
    removedOn: null,
    nextItemId: null,
    fillsGap: false,
    remindedStep: 0,
    awaitsDigest: false,
  };
}

/** An item with a new due date starts its reminders afresh. */
export const movedTo = (item: Item, dueDate: string): Item =>
  dueDate === item.dueDate ? item : { ...item, dueDate, anchorDay: null, remindedStep: 0 };

export type NewEntry = Pick<Entry, 'subjectId' | 'key' | 'title' | 'action'> & Partial<Entry>;

export const entryFor = (item: Item, action: Entry['action'], rest?: Partial<Entry>): NewEntry => ({
  subjectId: item.subjectId,
  key: item.key,
  itemId: item.id,
  title: item.title,
  action,
  ...rest,
});

/** The entry for an item that was opened or whose due date moved; none if neither happened. */
export function datingEntries(before: Item | undefined, item: Item): NewEntry[] {
  const { dueDate } = item;
  if (!before) return [entryFor(item, 'opened', { dueDate })];
  if (before.dueDate === dueDate) return [];
  return [entryFor(item, 'rescheduled', { dueDate, previousDueDate: before.dueDate })];
}

export function appendHistory(scope: Scope, entries: readonly NewEntry[]) {
  const blank = {
    itemId: null,
    day: scope.today,
    at: scope.platform.clock.iso(),
    userName: scope.user?.name ?? null,
    dueDate: null,
    previousDueDate: null,
    odometerKm: null,
    odometerRaisedKm: null,
    cost: null,
    note: null,
    documentIds: [],
    undoes: null,
  };
  const rows = entries.map((entry): Entry => ({ ...blank, ...entry }));
  return put(scope, 'compliance_history', rows);
}

/** Leaves these subjects exactly the given checks, among those of the requirements in `only`. */
export async function replaceChecks(
  scope: Scope,
  subjectIds: readonly string[],
  checks: readonly StoredCheck[],
  only?: readonly string[],
) {
  const named = (check: StoredCheck) => check.subjectId + check.key;
  let stale = scope.db
    .deleteFrom('complianceChecks')
    .where(isAnyOf('subjectId', subjectIds))
    .where(sql<boolean>`subject_id || key not in (select unnest(${checks.map(named)}::text[]))`);
  if (only) stale = stale.where(isAmong(only));
  await stale.execute();
  await put(scope, 'compliance_checks', checks, 'subject_id, key');
}

/** Rows of these requirements, and of none: a one-off item may be about to join one. */
export const isAmong = (requirementIds: readonly string[]) =>
  sql<boolean>`(requirement_id is null or ${isAnyOf('requirementId', requirementIds)})`;
