// Reading stored checks: their status today, and the filters that lists share.
import { shiftDay } from '@fleet/core/common';
import {
  checkStatuses,
  DUE_SOON_DAYS,
  makesUnfit,
  statusOn,
  type CheckFilter,
  type CheckLine,
  type CheckStatus,
  type StatusCounts,
} from '@fleet/core/compliance';
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { StoredCheck } from '../schema';
import type { Scope } from '../scope';

export const rankOf = (status: CheckStatus) => checkStatuses.indexOf(status);
const rank = (status: CheckStatus) => sql.lit(rankOf(status));

/** `statusOn` of core as a place in `checkStatuses`, for sorting and counting in the database. */
export const rankSql = (today: string) => sql<number>`case
  when verdict is null then case
    when lapses_on <= ${sql.lit(today)} then ${rank('overdue')}
    when due_on <= ${sql.lit(shiftDay(today, DUE_SOON_DAYS))} then ${rank('due_soon')}
    else ${rank('open')} end
  when verdict = 'missing' then ${rank('missing')}
  when verdict = 'met' then ${rank('met')}
  when verdict = 'failed' then ${rank('failed')}
  else ${rank('exempt')} end`;

export const isUnfitSql = (today: string) =>
  sql<boolean>`(blocks_driving and lapses_on <= ${today})`;

/** Applies every filter but `status`. */
export function filterChecks({ db, today }: Scope, filter: CheckFilter = {}) {
  const { subject, kind, key, group, dueOn, ownerId, unfit, search = '' } = filter;
  let checks = db
    .selectFrom('complianceChecks')
    .where((row) => row.and({ subject, kind, key, group, dueOn }));
  if (ownerId === 'none') checks = checks.where('ownerId', 'is', null);
  else if (ownerId) checks = checks.where('ownerId', '=', ownerId);
  if (unfit) checks = checks.where(isUnfitSql(today));
  for (const word of search.toLowerCase().match(/\S+/g) ?? []) {
    checks = checks.where('words', 'like', `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  }
  return checks;
}

export async function countByStatus(scope: Scope, filter?: CheckFilter): Promise<StatusCounts> {
  const rows = await filterChecks(scope, filter)
    .select([rankSql(scope.today).as('rank'), sql<number>`count(*)`.as('count')])
    .groupBy(sql`1`)
    .execute();
  const countOf = (status: CheckStatus) =>
    rows.find((row) => row.rank === rankOf(status))?.count ?? 0;
  return Object.fromEntries(
    checkStatuses.map((status) => [status, countOf(status)]),
  ) as StatusCounts;
}

export async function ownerNames({ db }: Scope) {
  const users = await db.selectFrom('users').select(['id', 'name', 'email']).execute();
  const names = new Map(users.map(({ id, name, email }) => [id, name || email]));
  return (ownerId: string | null) => names.get(ownerId ?? '') ?? null;
}

export async function toLines(scope: Scope, checks: readonly StoredCheck[]): Promise<CheckLine[]> {
  const nameOf = await ownerNames(scope);
  return checks.map((check) => {
    const status = statusOn(scope.today, check);
    const ownerName = nameOf(check.ownerId);
    return { ...check, status, ownerName, unfit: makesUnfit(status, check.blocksDriving) };
  });
}

/** Most urgent first. */
export async function linesOf(scope: Scope, subjectIds: readonly string[]) {
  const checks = await filterChecks(scope)
    .selectAll()
    .where(isAnyOf('subjectId', subjectIds))
    .orderBy(rankSql(scope.today))
    .orderBy('dueOn')
    .orderBy('title')
    .execute();
  return toLines(scope, checks);
}
