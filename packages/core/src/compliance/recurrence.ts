// When a requirement falls due again after it has been met.
import { z } from 'zod';
import { countOf, fromKm, shiftDay, type DistanceUnit } from '../common';

/** What the next due date counts from. `printed` reads it off the new document. */
export const renewals = ['completion', 'due_date', 'printed', 'once'] as const;
export type Renewal = (typeof renewals)[number];

export const intervalUnits = ['day', 'week', 'month', 'year'] as const;
export const intervalSchema = z
  .object({
    count: z.int('Enter a whole number').min(1, 'Use 1 or more').max(3650, 'Use at most 3650'),
    unit: z.enum(intervalUnits),
  })
  .refine(({ count, unit }) => count <= { day: 3650, week: 520, month: 600, year: 50 }[unit], {
    path: ['count'],
    error: 'That is too long; use a larger unit or at most 50 years',
  });
export type Interval = z.infer<typeof intervalSchema>;

export interface Recurrence {
  renewal: Renewal;
  /** With `printed`, the longest validity that a document may have. */
  every: Interval | null;
  everyKm: number | null;
  everyHours: number | null;
}

const dayOfMonth = (day: string) => Number(day.slice(8));

/** Months and years land on `anchorDay`, or on the last day of a month too short for it. */
export function addInterval(day: string, { count, unit }: Interval, anchorDay = dayOfMonth(day)) {
  if (unit === 'day' || unit === 'week') return shiftDay(day, unit === 'week' ? count * 7 : count);
  const months = unit === 'year' ? count * 12 : count;
  const monthEnd = new Date(day);
  monthEnd.setUTCMonth(monthEnd.getUTCMonth() + months + 1, 0);
  monthEnd.setUTCDate(Math.min(anchorDay, monthEnd.getUTCDate()));
  return monthEnd.toISOString().slice(0, 10);
}

export interface Schedule {
  dueDate: string;
  /** Keeps a series that began on the 31st from slipping to the 28th for good after February. */
  anchorDay: number | null;
}

/** Null where the rule gives no date: it is met once, or the date is printed on a document. */
export function nextSchedule(
  { renewal, every }: Pick<Recurrence, 'renewal' | 'every'>,
  met: Schedule & { completedOn: string },
): Schedule | null {
  if (!every || renewal === 'once' || renewal === 'printed') return null;
  if (renewal === 'completion') {
    return { dueDate: addInterval(met.completedOn, every), anchorDay: null };
  }
  const anchorDay = met.anchorDay ?? dayOfMonth(met.dueDate);
  let dueDate = met.dueDate;
  // Late work also covers the periods that it overran, and keeps the series' rhythm.
  do dueDate = addInterval(dueDate, every, anchorDay);
  while (dueDate <= met.completedOn);
  return { dueDate, anchorDay: every.unit === 'month' || every.unit === 'year' ? anchorDay : null };
}

export const describeInterval = ({ count, unit }: Interval) => countOf(count, unit);

export function describeRecurrence(rule: Recurrence, unit: DistanceUnit): string {
  if (rule.renewal === 'once') return 'Once';
  if (rule.renewal === 'printed' || !rule.every) {
    return `Printed expiry${rule.every ? `, at most ${describeInterval(rule.every)}` : ''}`;
  }
  const limits = [
    describeInterval(rule.every),
    rule.everyKm && `${Math.round(fromKm(rule.everyKm, unit)).toLocaleString('en')} ${unit}`,
    rule.everyHours && countOf(rule.everyHours, 'engine hour'),
  ].filter(Boolean);
  return `Every ${limits.join(' or ')}${rule.renewal === 'due_date' ? ' from the due date' : ''}`;
}
