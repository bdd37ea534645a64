// Setting many due dates at once, for imports: each row moves an open item or opens one.
import { lookupBy } from '@fleet/core/common';
import {
  appliesTo,
  itemKindLabels,
  titleKey,
  type ItemKind,
  type Requirement,
} from '@fleet/core/compliance';
import { isAnyOf } from '@fleet/server/platform';
import { loadRequirements } from '../rules/requirements';
import type { Item } from '../schema';
import type { Scope } from '../scope';
import { openItemOf, type Dossier } from '../standing/plan';
import { loadDossiers, reconcile } from '../standing/reconcile';
import { appendHistory, datingEntries, movedTo, newItem, putItems } from '../standing/store';
import { lockSubjects } from '../standing/subjects';
import { itemForRule, syncLicenses } from './edit';

export interface DueDateRow {
  subjectId: string;
  /** Needed only for a title that names no requirement and no open item. */
  kind: ItemKind | null;
  title: string | null;
  dueDate: string;
}

export type DueDateOutcome = 'created' | 'updated' | 'unchanged' | { error: string };

const LICENSE_TITLE = /^(driving |driver'?s? )?licen[cs]e( expiry)?$/;

/** The record was made for this very date, or on or after it. */
const isMetBy = (item: Item, done: Pick<Item, 'key' | 'title' | 'dueDate' | 'completedOn'>) =>
  (done.dueDate === item.dueDate || item.dueDate <= (done.completedOn ?? '')) &&
  (done.key === item.key || titleKey(done.title) === titleKey(item.title));

function isNamedBy({ title, kind }: DueDateRow, rule: Requirement) {
  const key = titleKey(title ?? kind ?? '');
  return titleKey(rule.title) === key || (rule.builtIn && LICENSE_TITLE.test(key));
}

function planRow(
  scope: Scope,
  row: DueDateRow,
  dossier: Dossier | undefined,
  rules: Requirement[],
) {
  if (!dossier || dossier.who.archivedAt) return { error: 'This vehicle or driver is archived.' };
  const { who, items, exemptFrom } = dossier;
  const { kind, dueDate } = row;
  const rule = rules.findLast((each) => each.subject === who.subject && isNamedBy(row, each));
  if (rule && !appliesTo(rule, who))
    return { error: `${rule.title} does not apply to ${who.label}.` };
  if (rule && exemptFrom.includes(rule.id))
    return { error: `${who.label} is exempt from ${rule.title}.` };

  const title = row.title ?? itemKindLabels[kind ?? 'license'];
  const before = rule
    ? openItemOf(items, rule.id)
    : items.find((item) => !item.requirementId && titleKey(item.title) === titleKey(title));
  if (before) return { before, item: { ...movedTo(before, dueDate), dateIsPinned: true } };
  if (rule) return { item: itemForRule(scope, rule, who, dueDate) };
  if (!kind)
    return { error: `No requirement is called "${title}". Add it first, or give the row a kind.` };
  const oneOff = {
    title,
    kind,
    dueDate,
    blocksDriving: kind === 'inspection',
    openedOn: scope.today,
  };
  return { item: newItem({ subject: who.subject, subjectId: who.id, ...oneOff }) };
}

/** A few hundred rows at a time. Gives each row's outcome, in order. */
export const importDueDates = (scope: Scope, rows: readonly DueDateRow[], dryRun: boolean) =>
  scope.platform.database.transaction(async () => {
    const ids = [...new Set(rows.map(({ subjectId }) => subjectId))];
    if (!dryRun) await lockSubjects(scope, ids);
    const rules = (await loadRequirements(scope.db)).filter((rule) =>
      rows.some((row) => isNamedBy(row, rule)),
    );
    const dossiers = new Map(
      (await loadDossiers(scope, ids, rules)).map((each) => [each.who.id, each]),
    );
    const finished = await scope.db
      .selectFrom('complianceItems')
      .select(['subjectId', 'key', 'title', 'dueDate', 'completedOn'])
      .where(isAnyOf('subjectId', ids))
      .where('completedOn', 'is not', null)
      .execute();
    const finishedOf = lookupBy(finished, ({ subjectId }) => subjectId);
    const seen = new Set<string>();
    const changes: { before?: Item; item: Item }[] = [];

    const outcomes = rows.map((row): DueDateOutcome => {
      const plan = planRow(scope, row, dossiers.get(row.subjectId), rules);
      if (plan.error !== undefined) return { error: plan.error };
      const { before, item } = plan;
      const name = item.subjectId + titleKey(item.title);
      if (seen.has(name)) return { error: `An earlier row already gives ${item.title} a date.` };
      seen.add(name);
      if (before?.dueDate === item.dueDate) return 'unchanged';
      // An old list must not bring back a date that has since been met.
      if (finishedOf(item.subjectId).some((done) => isMetBy(item, done))) return 'unchanged';
      changes.push(plan);
      return before ? 'updated' : 'created';
    });
    if (dryRun || changes.length === 0) return outcomes;

    const items = changes.map(({ item }) => item);
    await putItems(scope, items);
    await appendHistory(
      scope,
      changes.flatMap(({ before, item }) => datingEntries(before, item)),
    );
    await syncLicenses(scope, items);
    await reconcile(scope, ids, [
      ...new Set(items.flatMap(({ requirementId }) => requirementId ?? [])),
    ]);
    return outcomes;
  });
