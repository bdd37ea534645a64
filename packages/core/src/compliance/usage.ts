// Service by use: limits in distance and engine hours, and when they will be reached.
import { shiftDay } from '../common';
import type { Recurrence } from './recurrence';

/** Beyond this a forecast says nothing that the due date does not. */
const FORECAST_HORIZON_DAYS = 3650;

export interface UsageLimits {
  dueKm: number | null;
  dueHours: number | null;
}

export interface Meters {
  odometerKm: number;
  engineHours: number;
}

export interface DailyUse {
  kmPerDay: number;
  hoursPerDay: number;
}

type UsageRule = Pick<Recurrence, 'everyKm' | 'everyHours'>;

export const recursByUse = (rule: UsageRule) => (rule.everyKm ?? rule.everyHours) !== null;

export const nextLimits = (rule: UsageRule, at: Meters): UsageLimits => ({
  dueKm: rule.everyKm === null ? null : at.odometerKm + rule.everyKm,
  dueHours: rule.everyHours === null ? null : at.engineHours + rule.everyHours,
});

/** Like a due date, a limit holds up to and including its own value. */
export const isPastLimit = ({ dueKm, dueHours }: UsageLimits, now: Meters) =>
  now.odometerKm > (dueKm ?? Infinity) || now.engineHours > (dueHours ?? Infinity);

function daysUntil(limit: number | null, reading: number, perDay: number): number {
  if (limit === null || perDay <= 0) return Infinity;
  return Math.floor(Math.max(0, limit - reading) / perDay);
}

/** The day on which the nearer limit is reached at the recent rate; null for a parked vehicle. */
export function forecastDay(today: string, limits: UsageLimits, now: Meters, use: DailyUse) {
  const days = Math.min(
    daysUntil(limits.dueKm, now.odometerKm, use.kmPerDay),
    daysUntil(limits.dueHours, now.engineHours, use.hoursPerDay),
  );
  return days > FORECAST_HORIZON_DAYS ? null : shiftDay(today, days);
}
