// Recording a pass or a failure, and opening the item that follows a pass.
import { can } from '@fleet/core/common';
import {
  addInterval,
  describeInterval,
  nextSchedule,
  type Completion,
  type Requirement,
} from '@fleet/core/compliance';
import { invalid } from '@fleet/server/platform';
import { keepDocuments } from '../records/documents';
import { requireBinding } from '../rules/exemptions';
import type { Basis, Item } from '../schema';
import type { Scope } from '../scope';
import { appendHistory, entryFor, newItem, putItems } from '../standing/store';
import type { Subject } from '../standing/subjects';
import { metersOn } from '../standing/usage';
import { itemForRule, requireOpen, syncLicenses } from './edit';
import { openItem } from './lookup';

function checkDay(item: Item, completedOn: string, today: string) {
  if (completedOn > today) throw invalid({ completedOn: 'Use today or an earlier day' });
  const lastRecord = item.failedOn ?? item.basis?.completedOn;
  if (lastRecord && completedOn < lastRecord) {
    throw invalid({
      completedOn: `The last record is from ${lastRecord}. Use that day or a later one.`,
    });
  }
}

function checkPass(rule: Requirement | undefined, completedOn: string, form: Completion) {
  const { nextDueDate } = form;
  const problems: Record<string, string> = {};
  const longest = rule?.renewal === 'printed' && rule.every;
  if (!nextDueDate) {
    if (rule?.renewal === 'printed') problems.nextDueDate = 'Enter the new expiry date';
  } else if (nextDueDate <= completedOn) {
    problems.nextDueDate = `Use a day after ${completedOn}`;
  } else if (longest && nextDueDate > addInterval(completedOn, longest)) {
    problems.nextDueDate = `It can be valid for at most ${describeInterval(longest)}`;
  }
  if (rule?.needsDocument && !form.documentIds?.length)
    problems.documentIds = 'Attach the document';
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

/**
 * A reading above the tracked one becomes the vehicle's odometer. Where the user may not change
 * vehicles, limits count from the tracked one, so that they are still reached.
 */
async function takeReading(
  scope: Scope,
  item: Item,
  day: string,
  entered: Completion['odometerKm'],
) {
  if (item.subject === 'driver') return { odometerKm: 0, engineHours: 0, raisedKm: null };
  const { earlier, now } = await metersOn(scope, item.subjectId, day);
  if (typeof entered !== 'number') return { ...earlier, raisedKm: null };
  if (entered <= now.odometerKm) return { ...earlier, odometerKm: entered, raisedKm: null };
  if (!can(scope.user?.role, 'manageFleet')) return { ...earlier, raisedKm: null };
  const raisedKm = entered - earlier.odometerKm;
  await scope.fleet.vehicles.save(scope.org.id, [
    { id: item.subjectId, odometerKm: now.odometerKm + raisedKm },
  ]);
  return { ...earlier, odometerKm: entered, raisedKm };
}

function successorOf(
  item: Item,
  rule: Requirement | undefined,
  basis: Basis,
  given?: string | null,
) {
  const schedule = given ? { dueDate: given, anchorDay: null } : rule && nextSchedule(rule, basis);
  if (!schedule) return undefined;
  return newItem({
    ...item,
    ...schedule,
    basis,
    openedOn: basis.completedOn,
    dateIsPinned: Boolean(given),
    limitsArePinned: false,
    dueKm: null,
    dueHours: null,
  });
}

/** Checks everything before it writes anything, so a bulk action can skip an item and go on. */
export async function completeItem(
  scope: Scope,
  item: Item,
  rule: Requirement | undefined,
  form: Completion,
) {
  const { passed = true, cost, note, documentIds = [] } = form;
  const completedOn = form.completedOn ?? scope.today;
  requireOpen(item);
  checkDay(item, completedOn, scope.today);
  if (passed) checkPass(rule, completedOn, form);
  await keepDocuments(scope, documentIds);

  const { raisedKm, ...meters } = await takeReading(scope, item, completedOn, form.odometerKm);
  const basis = { ...meters, completedOn, dueDate: item.dueDate, anchorDay: item.anchorDay };
  const next = passed ? successorOf(item, rule, basis, form.nextDueDate) : undefined;
  const outcome = passed
    ? { completedOn, failedOn: null, nextItemId: next?.id ?? null }
    : { failedOn: completedOn };
  await putItems(scope, [{ ...item, ...outcome }, ...(next ? [next] : [])]);
  await appendHistory(scope, [
    entryFor(item, passed ? 'completed' : 'failed', {
      day: completedOn,
      dueDate: next?.dueDate,
      odometerKm: form.odometerKm ?? (rule?.everyKm ? meters.odometerKm : null),
      odometerRaisedKm: raisedKm,
      cost,
      note,
      documentIds,
    }),
  ]);
  if (next) await syncLicenses(scope, [next]);
}

/** Completes the requirement's open item or, where there is a gap, one made for the purpose. */
export async function recordFor(scope: Scope, who: Subject, rule: Requirement, form: Completion) {
  await requireBinding(scope.db, rule, who);
  const day = form.completedOn ?? scope.today;
  const item = (await openItem(scope.db, who.id, rule.id)) ?? {
    ...itemForRule(scope, rule, who, day),
    openedOn: day,
    fillsGap: true,
  };
  await completeItem(scope, item, rule, form);
  return item;
}
