// The ladder of reminders: the warning window opens, 7 days left, the day itself, then weekly.
import { daysBetween } from '../common';

const WEEK = 7;

/**
 * The highest rung reached by today, or 0 before the first. A reminder goes out whenever this
 * exceeds the rung last sent, so downtime delays one but never drops or repeats it.
 */
export function reminderStep(today: string, dueOn: string, warnDays: number): number {
  const daysLeft = daysBetween(today, dueOn);
  if (daysLeft <= 0) return 3 + Math.floor(-daysLeft / WEEK);
  if (daysLeft <= Math.min(WEEK, warnDays)) return 2;
  return daysLeft <= Math.max(WEEK, warnDays) ? 1 : 0;
}
