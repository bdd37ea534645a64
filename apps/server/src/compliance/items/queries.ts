// Items in the API's shape.
import { shiftDay, type Parsed } from '@fleet/core/common';
import { DUE_SOON_DAYS, type complianceRoutes, type ItemState } from '@fleet/core/compliance';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { found, paginate, type Tables } from '@fleet/server/platform';
import { sql, type ExpressionBuilder } from 'kysely';
import type { Scope } from '../scope';

/** `stateOn` of core, for filtering in the database. */
const stateSql = (today: string) => sql<ItemState>`case
  when completed_on is not null then 'done'
  when due_date < ${today} or limit_passed_on <= ${today} then 'overdue'
  when least(due_date, forecast_on) <= ${shiftDay(today, DUE_SOON_DAYS)} then 'due_soon'
  else 'open' end`;

/** Not `exists`, which the planner answers by hashing every check, even for one page. */
const isTracked = (row: ExpressionBuilder<Tables & { item: Tables['complianceItems'] }, 'item'>) =>
  row(
    row
      .selectFrom('complianceChecks as check')
      .whereRef('check.subjectId', '=', 'item.subjectId')
      .whereRef('check.itemId', '=', 'item.id')
      .select('check.key')
      .limit(1),
    'is not',
    null,
  ).$castTo<boolean>();

function selectItems(scope: Scope) {
  return scope.db
    .selectFrom('complianceItems as item')
    .where('item.removedOn', 'is', null)
    .selectAll('item')
    .select((row) => [
      stateSql(scope.today).as('state'),
      row.fn
        .coalesce(
          row
            .selectFrom('vehicles')
            .whereRef('vehicles.id', '=', 'item.subjectId')
            .select(vehicleLabelSql().as('label')),
          row
            .selectFrom('drivers')
            .whereRef('drivers.id', '=', 'item.subjectId')
            .select('drivers.name'),
        )
        .$castTo<string>()
        .as('subjectLabel'),
      row
        .selectFrom('users')
        .whereRef('users.id', '=', 'item.ownerId')
        .select('users.name')
        .as('ownerName'),
      isTracked(row).as('tracked'),
    ]);
}

export const readItem = async (scope: Scope, id: string) =>
  found(await selectItems(scope).where('item.id', '=', id).executeTakeFirst(), 'Compliance item');

export function listItems(scope: Scope, query: Parsed<typeof complianceRoutes.list, 'query'>) {
  const { subject, subjectId, key, kind, state } = query;
  let items = selectItems(scope).where((row) =>
    row.and({
      'item.subject': subject,
      'item.subjectId': subjectId,
      'item.key': key,
      'item.kind': kind,
    }),
  );
  if (state) items = items.where(stateSql(scope.today), '=', state);
  if (state === 'done')
    return paginate(items, query, { completedOn: 'completedOn', 'item.id': 'id' }, 'desc');
  // Unless asked for by subject, open items that nobody is held to stay out of the list.
  if (!subjectId) {
    items = items.where((row) => row.or([row('completedOn', 'is not', null), isTracked(row)]));
  }
  return paginate(items, query, { dueDate: 'dueDate', 'item.id': 'id' });
}
