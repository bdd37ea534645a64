// The worklist, the grid and the completed records as spreadsheet rows.
import { fromKm, roundTo } from '@fleet/core/common';
import {
  checkStatusLabels,
  itemKindLabels,
  makesUnfit,
  type CheckFilter,
  type CheckLine,
  type GridFilter,
} from '@fleet/core/compliance';
import { allRows, isAnyOf, paginate, type SheetRow } from '@fleet/server/platform';
import { selectHistory } from '../records/history';
import type { Scope } from '../scope';
import { loadSubjects } from '../standing/subjects';
import { ownerNames } from './checks';
import { gridColumns, wholeGrid, wholeWorklist } from './lists';

/** The due dates of the items that use brings forward, by item. */
async function ownDueDates({ db }: Scope, checks: Pick<CheckLine, 'itemId' | 'byUse'>[]) {
  const ids = checks.flatMap(({ itemId, byUse }) => (byUse && itemId) || []);
  const items = await db
    .selectFrom('complianceItems')
    .select(['id', 'dueDate'])
    .where(isAnyOf('id', ids))
    .execute();
  return new Map<string | null, string>(items.map(({ id, dueDate }) => [id, dueDate]));
}

/** A forecast has its own column, or importing the sheet would make it the due date. */
export async function worklistSheet(scope: Scope, filter: CheckFilter): Promise<SheetRow[]> {
  const nameOf = await ownerNames(scope);
  const runs = await wholeWorklist(scope, filter);
  const dueDates = await ownDueDates(
    scope,
    runs.flatMap(({ checks }) => checks),
  );
  return [
    [
      'Subject',
      'Name',
      'Title',
      'Kind',
      'Status',
      'Due date',
      'Unfit to drive',
      'Owner',
      'Due by use',
    ],
    ...runs.flatMap(({ status, checks }) =>
      checks.map((check) => [
        check.subject,
        check.subjectLabel,
        check.title,
        itemKindLabels[check.kind],
        checkStatusLabels[status],
        dueDates.get(check.itemId) ?? check.dueOn,
        makesUnfit(status, check.blocksDriving) ? 'Yes' : 'No',
        nameOf(check.ownerId),
        check.byUse ? check.dueOn : null,
      ]),
    ),
  ];
}

const cellOf = (check?: CheckLine) =>
  check ? [checkStatusLabels[check.status], check.dueOn].filter(Boolean).join(' ') : null;

export async function gridSheet(scope: Scope, filter: GridFilter): Promise<SheetRow[]> {
  const columns = await gridColumns(scope, filter.subject);
  const rows = await wholeGrid(scope, filter);
  return [
    ['Name', 'Details', ...columns.map(({ title }) => title)],
    ...rows.map(({ label, detail, checks }) => [
      label,
      detail,
      ...columns.map(({ key }) => cellOf(checks.find((check) => check.key === key))),
    ]),
  ];
}

export async function completedSheet({ db, org }: Scope): Promise<SheetRow[]> {
  const records = selectHistory(db).where('action', 'in', ['completed', 'failed']);
  const rows = await allRows(1000, async (page) => {
    const { items, next } = await paginate(records, page, { day: 'day', id: 'id' }, 'desc');
    const subjects = new Map(
      (
        await loadSubjects(
          db,
          items.map((entry) => entry.subjectId),
        )
      ).map((who) => [who.id, who]),
    );
    const standing = items.filter(({ undone }) => !undone);
    return {
      next,
      items: standing.map((entry) => ({ ...entry, who: subjects.get(entry.subjectId) })),
    };
  });
  return [
    [
      'Subject',
      'Name',
      'Title',
      'Result',
      'Date',
      'Next due',
      `Odometer (${org.unit})`,
      'Cost',
      'Note',
      'Recorded by',
      'Documents',
    ],
    ...rows.map((entry) => [
      entry.who?.subject ?? null,
      entry.who?.label ?? null,
      entry.title,
      entry.action === 'failed' ? 'Failed' : 'Passed',
      entry.day,
      entry.dueDate,
      entry.odometerKm && roundTo(fromKm(entry.odometerKm, org.unit), 0),
      entry.cost,
      entry.note,
      entry.userName,
      entry.documentIds.length,
    ]),
  ];
}
