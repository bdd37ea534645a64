// The worklist and the grid, page by page.
import type { PageQuery } from '@fleet/core/common';
import {
  CONSENT_KEY,
  CONSENT_TITLE,
  type CheckFilter,
  type GridFilter,
} from '@fleet/core/compliance';
import { containsText, paginate } from '@fleet/server/platform';
import { sql } from 'kysely';
import { loadRequirements } from '../rules/requirements';
import { groupBy, type Scope } from '../scope';
import { selectSubjects } from '../standing/subjects';
import { filterChecks, linesOf, rankOf, rankSql, toLines } from './checks';

export async function worklistPage(scope: Scope, query: CheckFilter & PageQuery) {
  const ranked = filterChecks(scope, query)
    .selectAll()
    .select([
      rankSql(scope.today).as('rank'),
      sql<string>`coalesce(due_on, '1900-01-01')`.as('sortDay'),
    ]);
  const { status } = query;
  const listed = scope.db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('rank', status ? '=' : '<=', rankOf(status ?? 'open'));
  const { items, next } = await paginate(listed, query, {
    rank: 'rank',
    sortDay: 'sortDay',
    subjectLabel: 'subjectLabel',
    subjectId: 'subjectId',
    title: 'title',
    key: 'key',
  });
  return { items: await toLines(scope, items), next };
}

export async function gridColumns({ db }: Scope, subject: GridFilter['subject']) {
  const rules = (await loadRequirements(db)).filter((rule) => rule.subject === subject);
  return [
    ...rules.map(({ id, title }) => ({ key: id, title })),
    ...(subject === 'driver' ? [{ key: CONSENT_KEY, title: CONSENT_TITLE }] : []),
  ];
}

export async function gridPage(scope: Scope, query: GridFilter & PageQuery) {
  const { subject, group, search, status } = query;
  let subjects = selectSubjects(scope.db)
    .select(['id', 'label', 'detail'])
    .where((row) => row.and({ subject, group, active: true }));
  if (search) subjects = subjects.where(containsText(['label', 'detail'], search));
  if (status) {
    const having = filterChecks(scope, { subject })
      .select('subjectId')
      .where(rankSql(scope.today), '=', rankOf(status));
    subjects = subjects.where('id', 'in', having);
  }
  const { items, next } = await paginate(subjects, query, { label: 'label', id: 'id' });
  const checksOf = groupBy(
    await linesOf(
      scope,
      items.map(({ id }) => id),
    ),
    ({ subjectId }) => subjectId,
  );
  return {
    items: items.map(({ id, ...row }) => ({ ...row, subjectId: id, checks: checksOf(id) })),
    next,
  };
}
