// Calendar days (`YYYY-MM-DD`) and their place in a time zone.
import { TZDate, tzOffset } from '@date-fns/tz';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const utcDay = (ms: number) => new Date(ms).toISOString().slice(0, 10);

/** The day that an instant falls on in a zone. */
export const dayOf = (ms: number, timeZone: string) =>
  utcDay(ms + tzOffset(timeZone, new Date(ms)) * MINUTE);

export const shiftDay = (day: string, days: number) => utcDay(Date.parse(day) + days * DAY);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY;

function startOf(day: string, timeZone: string): number {
  const date = new Date(day);
  return +new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone);
}

/** The day's first instant and the next day's: 23 or 25 hours apart when clocks change. */
export const dayBounds = (day: string, timeZone: string) => ({
  from: startOf(day, timeZone),
  to: startOf(shiftDay(day, 1), timeZone),
});

export const toIso = (ms: number) => new Date(ms).toISOString();
