// The worklist and the grid, page by page or whole.
import { setImmediate as breathe } from 'node:timers/promises';
import { groupBy, lookupBy, slicesOf, type PageQuery } from '@fleet/core/common';
import {
  checkStatuses,
  CONSENT_KEY,
  CONSENT_TITLE,
  type CheckFilter,
  type GridFilter,
} from '@fleet/core/compliance';
import { allRows, containsText, paginate } from '@fleet/server/platform';
import { sql } from 'kysely';
import { loadRequirements } from '../rules/requirements';
import type { StoredCheck } from '../schema';
import type { Scope } from '../scope';
import { selectSubjects, type Subject } from '../standing/subjects';
import { filterChecks, linesOf, rankOf, rankSql, toLines } from './checks';

const compare = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);
type Named = Pick<StoredCheck, 'subjectSort' | 'subjectId' | 'title'>;
const bySubject = (a: Named, b: Named) =>
  compare(a.subjectSort, b.subjectSort) ||
  compare(a.subjectId, b.subjectId) ||
  compare(a.title, b.title);

const worklistOrder = {
  rank: 'rank',
  sortDay: 'sortDay',
  subjectSort: 'subjectSort',
  subjectId: 'subjectId',
  title: 'title',
  key: 'key',
} as const;

function selectRanked(scope: Scope, filter: CheckFilter) {
  const ranked = filterChecks(scope, filter)
    .selectAll()
    .select([
      rankSql(scope.today).as('rank'),
      sql<string>`coalesce(due_on, '1900-01-01')`.as('sortDay'),
    ]);
  const { status } = filter;
  return scope.db
    .selectFrom(ranked.as('ranked'))
    .where('rank', status ? '=' : '<=', rankOf(status ?? 'open'));
}

export async function worklistPage(scope: Scope, query: CheckFilter & PageQuery) {
  const checks = selectRanked(scope, query).selectAll();
  const { items, next } = await paginate(checks, query, worklistOrder);
  return { items: await toLines(scope, items), next };
}

/**
 * In runs of one status and due day. Read in the order of the key and sorted here: the database
 * would sort all of it for each page.
 */
export async function wholeWorklist(scope: Scope, filter: CheckFilter) {
  const selected = selectRanked(scope, filter)
    .select(['subjectId', 'key', 'subject', 'subjectLabel', 'subjectSort', 'title', 'kind'])
    .select(['rank', 'dueOn', 'blocksDriving', 'ownerId', 'itemId', 'byUse']);
  const checks = await allRows(2000, (page) =>
    paginate(selected, page, { subjectId: 'subjectId', key: 'key' }),
  );
  const sorted = [];
  for (const [rank, status] of checkStatuses.entries()) {
    const byDay = groupBy(
      checks.filter((check) => check.rank === rank),
      ({ dueOn }) => dueOn ?? '',
    );
    for (const day of [...byDay.keys()].sort()) {
      sorted.push({ status, checks: byDay.get(day)?.sort(bySubject) ?? [] });
    }
    await breathe();
  }
  return sorted;
}

export async function gridColumns({ db }: Scope, subject: GridFilter['subject']) {
  const rules = (await loadRequirements(db)).filter((rule) => rule.subject === subject);
  return [
    ...rules.map(({ id, title }) => ({ key: id, title })),
    ...(subject === 'driver' ? [{ key: CONSENT_KEY, title: CONSENT_TITLE }] : []),
  ];
}

function selectGrid(scope: Scope, { subject, group, search, status }: GridFilter) {
  let subjects = selectSubjects(scope.db)
    .select(['id', 'label', 'detail', 'sortKey'])
    .where((row) => row.and({ subject, group, active: true }));
  if (search) subjects = subjects.where(containsText(['label', 'detail'], search));
  if (status) {
    const having = filterChecks(scope, { subject })
      .select('subjectId')
      .where(rankSql(scope.today), '=', rankOf(status));
    subjects = subjects.where('id', 'in', having);
  }
  return subjects;
}

async function withChecks(scope: Scope, subjects: Pick<Subject, 'id' | 'label' | 'detail'>[]) {
  const ids = subjects.map(({ id }) => id);
  const checksOf = lookupBy(await linesOf(scope, ids), ({ subjectId }) => subjectId);
  return subjects.map(({ id, ...row }) => ({ ...row, subjectId: id, checks: checksOf(id) }));
}

export async function gridPage(scope: Scope, query: GridFilter & PageQuery) {
  const order = { sortKey: 'sortKey', id: 'id' } as const;
  const { items, next } = await paginate(selectGrid(scope, query), query, order);
  return { items: await withChecks(scope, items), next };
}

export async function wholeGrid(scope: Scope, filter: GridFilter) {
  const subjects = await selectGrid(scope, filter).orderBy('sortKey').orderBy('id').execute();
  const rows = [];
  for (const slice of slicesOf(subjects, 300)) rows.push(...(await withChecks(scope, slice)));
  return rows;
}
