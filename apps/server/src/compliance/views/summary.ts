// Figures for the whole fleet: share compliant, the month's load, and who is unfit.
import { roundTo, shiftDay } from '@fleet/core/common';
import {
  addInterval,
  checkStatuses,
  describeLapse,
  statusOn,
  type ComplianceSummary,
  type Unfit,
} from '@fleet/core/compliance';
import { assignedAt } from '@fleet/server/fleet';
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { Scope } from '../scope';
import { selectSubjects } from '../standing/subjects';
import { countByStatus, filterChecks, isUnfitSql, rankOf, rankSql } from './checks';

const TREND_DAYS = 30;
const count = sql<number>`count(*)`.as('count');

export async function shareCompliant(scope: Scope) {
  const { db, today } = scope;
  const inBreach = filterChecks(scope)
    .where(rankSql(today), '<=', rankOf('missing'))
    .groupBy('subjectId')
    .select(sql<boolean>`bool_or(${isUnfitSql(today)})`.as('isUnfit'));
  const breaching = await db
    .selectFrom(inBreach.as('inBreach'))
    .select([count, sql<number>`count(*) filter (where is_unfit)`.as('unfit')])
    .executeTakeFirstOrThrow();
  const { count: subjects } = await selectSubjects(db)
    .select(count)
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  const compliant = subjects - breaching.count;
  // Rounding must never show a fleet with one lapse as wholly compliant.
  const share = Math.min(
    roundTo((100 * compliant) / subjects, 1),
    compliant < subjects ? 99.9 : 100,
  );
  return { subjects, compliant, unfit: breaching.unfit, share: subjects > 0 ? share : null };
}

export async function summarize(scope: Scope): Promise<ComplianceSummary> {
  const { db, today } = scope;
  const figures = await shareCompliant(scope);
  const { share } = figures;
  const past = await db
    .selectFrom('complianceTrend')
    .select(['day', 'share'])
    .where('day', '>=', shiftDay(today, -TREND_DAYS))
    .where('day', '<', today)
    .orderBy('day')
    .execute();
  const trend = share === null ? past : [...past, { day: today, share }];
  return { ...figures, today, trend, counts: await countByStatus(scope) };
}

export async function monthLoad(scope: Scope, month: string) {
  const first = `${month}-01`;
  const days = await filterChecks(scope)
    .select([
      sql<string>`due_on`.as('day'),
      count,
      sql<number>`min(${rankSql(scope.today)})`.as('rank'),
    ])
    .where('dueOn', '>=', first)
    .where('dueOn', '<', addInterval(first, { count: 1, unit: 'month' }))
    .groupBy('dueOn')
    .orderBy('dueOn')
    .execute();
  return days.map(({ rank, ...day }) => ({ ...day, status: checkStatuses[rank] ?? 'open' }));
}

/** Everyone who is unfit, or those among some subjects. */
export async function unfitSubjects(scope: Scope, among?: readonly string[]) {
  let lapses = filterChecks(scope, { unfit: true })
    .select(['subject', 'subjectId', 'subjectLabel', 'title', 'verdict', 'dueOn', 'lapsesOn'])
    .orderBy('dueOn');
  if (among) lapses = lapses.where(isAnyOf('subjectId', among));
  const unfit = new Map<string, Omit<Unfit, 'vehicleId'>>();
  for (const check of await lapses.execute()) {
    const { subject, subjectId, subjectLabel: label } = check;
    const earlier = unfit.get(subjectId)?.reasons ?? [];
    const reason = describeLapse(check.title, statusOn(scope.today, check));
    unfit.set(subjectId, { subject, subjectId, label, reasons: [...earlier, reason] });
  }
  return [...unfit.values()];
}

export async function fitness(scope: Scope): Promise<Unfit[]> {
  const unfit = await unfitSubjects(scope);
  const assignments = await scope.db
    .selectFrom('assignments')
    .select(['driverId', 'vehicleId'])
    .where(
      isAnyOf(
        'driverId',
        unfit.map(({ subjectId }) => subjectId),
      ),
    )
    .where(assignedAt(scope.platform.clock.iso()))
    .execute();
  const vehicleOf = new Map(assignments.map(({ driverId, vehicleId }) => [driverId, vehicleId]));
  return unfit.map((one) => ({
    ...one,
    vehicleId: one.subject === 'vehicle' ? one.subjectId : (vehicleOf.get(one.subjectId) ?? null),
  }));
}
