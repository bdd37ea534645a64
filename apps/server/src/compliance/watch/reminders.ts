// Sends each item's reminders as notices, and marks it for the day's mail.
import { countOf, groupBy } from '@fleet/core/common';
import { checkLink, describeDue, reminderStep, statusOn, type Check } from '@fleet/core/compliance';
import type { NoticeDraft } from '@fleet/server/notices';
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { StoredCheck } from '../schema';
import type { Scope } from '../scope';

/** More than this at once become one notice, so that an import does not bury the feed. */
const SINGLE_NOTICES = 5;
/** A forecast can move, so it never uses up the reminders of the day itself. */
const LAST_FORECAST_STEP = 2;

type Timed = Pick<Check, 'verdict' | 'dueOn' | 'lapsesOn'> & Pick<StoredCheck, 'byUse'>;

export function describeTiming(today: string, check: Timed): string {
  const dueOn = check.dueOn ?? today;
  if (check.verdict === 'failed') return 'Failed, and needs a retest';
  if (!check.byUse) return `${describeDue(today, dueOn)} (${dueOn})`;
  return statusOn(today, check) === 'overdue'
    ? 'Past its usage limit'
    : `Expected to reach its usage limit around ${dueOn}`;
}

export const selectDated = ({ db }: Scope) =>
  db
    .selectFrom('complianceChecks as check')
    .innerJoin('complianceItems as item', 'item.id', 'check.itemId')
    .select(['check.subject', 'check.subjectId', 'check.key', 'check.title', 'check.ownerId'])
    .select(['subjectLabel', 'verdict', 'dueOn', 'lapsesOn', 'byUse', 'item.id'])
    .where('dueOn', 'is not', null)
    .$narrowType<{ dueOn: string }>()
    .orderBy('dueOn')
    .orderBy('subjectSort');

/** Call it in a transaction: the rung reached and its notice are stored together. */
export async function sendReminders(scope: Scope) {
  const { db, org, today, platform, notices } = scope;
  const near = await selectDated(scope)
    .select(['warnDays', 'remindedStep', 'limitPassedOn'])
    .where('dueOn', '<=', sql<string>`${today}::date + greatest(warn_days, 7)`)
    .execute();
  const due = near.flatMap((check) => {
    const highest = check.byUse && !check.limitPassedOn ? LAST_FORECAST_STEP : Infinity;
    const step = Math.min(reminderStep(today, check.dueOn, check.warnDays), highest);
    return step > check.remindedStep ? [{ ...check, step }] : [];
  });
  if (due.length === 0) return;

  for (const [remindedStep, checks] of groupBy(due, ({ step }) => step)) {
    await db
      .updateTable('complianceItems')
      .set({ remindedStep, awaitsDigest: platform.mail.enabled })
      .where(
        isAnyOf(
          'id',
          checks.map(({ id }) => id),
        ),
      )
      .execute();
  }

  const common = { kind: 'compliance', severity: 'info' } as const;
  const singles = due.map((check): NoticeDraft => ({
    ...common,
    title: `${check.title}: ${check.subjectLabel}`,
    body: describeTiming(today, check),
    link: checkLink(check),
    driverId: check.subject === 'driver' ? check.subjectId : null,
    dedupeKey: `reminder:${check.id}:${check.dueOn}:${check.step}`,
  }));
  const overdue = due.filter((check) => statusOn(today, check) === 'overdue').length;
  const summary = {
    ...common,
    title: `${countOf(due.length, 'compliance item')} need attention`,
    body: `${overdue.toLocaleString('en')} overdue, ${(due.length - overdue).toLocaleString('en')} coming due`,
    link: '/compliance',
    dedupeKey: `reminders:${platform.clock.iso()}`,
  };
  await notices.post(org.id, ...(due.length > SINGLE_NOTICES ? [summary] : singles));
}
