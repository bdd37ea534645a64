// Writing many items, checks or history entries in one statement each.
import { hash, randomUUID } from 'node:crypto';
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { Entry, Item, StoredCheck } from '../schema';
import type { Scope } from '../scope';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** All rows have the first one's fields. With `replaces`, each takes the place of any with its id. */
async function put(
  { platform, org }: Scope,
  table: string,
  rows: readonly object[],
  replaces = false,
) {
  const fields = Object.keys(rows[0] ?? {}).filter((field) => field !== 'orgId');
  if (fields.length === 0) return;
  const names = fields.map(snakeCase);
  const list = (prefix = '') => names.map((name) => `${prefix}"${name}"`).join();
  const columnOf = new Map(fields.map((field) => [field, snakeCase(field)]));
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    // Nulls are left out: parsing the JSON is most of what this statement costs.
    for (const [field, column] of columnOf) record[column] = Reflect.get(row, field) ?? undefined;
    return record;
  });
  await platform.database.query(
    `insert into ${table} (org_id, ${list()})
     select $1, ${list()} from json_populate_recordset(null::${table}, $2)
     ${replaces ? `on conflict (org_id, id) do update set (${list()}) = (${list('excluded.')})` : ''}`,
    [org.id, JSON.stringify(records)],
  );
}

export const putItems = (scope: Scope, items: readonly Item[]) =>
  put(scope, 'compliance_items', items, true);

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

const fingerprintOf = (check: StoredCheck) =>
  parseInt(hash('sha1', JSON.stringify(Object.values(check))).slice(0, 13), 16);

/** Leaves these subjects exactly the given checks, among those of the requirements in `only`. */
export async function replaceChecks(
  scope: Scope,
  subjectIds: readonly string[],
  checks: readonly StoredCheck[],
  only?: readonly string[],
) {
  const ofSubjects = isAnyOf('subjectId', subjectIds);
  let stored = scope.db.selectFrom('complianceChecks').select('fingerprint').where(ofSubjects);
  if (only) stored = stored.where(isAmong(only));
  const stale = new Set((await stored.execute()).map(({ fingerprint }) => fingerprint));
  const fresh = checks
    .map((check) => ({ ...check, fingerprint: fingerprintOf(check) }))
    .filter(({ fingerprint }) => !stale.delete(fingerprint));
  if (stale.size > 0) {
    await scope.db
      .deleteFrom('complianceChecks')
      .where(ofSubjects)
      .where(isAnyOf('fingerprint', [...stale]))
      .execute();
  }
  await put(scope, 'compliance_checks', fresh);
}

/** Rows of these requirements, and of none: a one-off item may be about to join one. */
export const isAmong = (requirementIds: readonly string[]) =>
  sql<boolean>`(requirement_id is null or ${isAnyOf('requirementId', requirementIds)})`;
