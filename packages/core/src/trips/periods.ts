// Cuts time into periods at midnight, at each change of driver and at an odometer reading.
import { dayBounds, dayOf } from '../common';
import type { Span } from '../fleet';
import type { Period, PeriodAt } from './tally';

export type DayAt = (ts: number) => Span & { day: string };

/** Zone arithmetic is slow, so one of these is shared by all the vehicles of a zone. */
export function daysIn(timeZone: string): DayAt {
  const seen: ReturnType<DayAt>[] = [];
  return (ts) => {
    const known = seen.findLast(({ from, to }) => from <= ts && ts < to);
    if (known) return known;
    const day = dayOf(ts, timeZone);
    const { from, to } = dayBounds(day, timeZone);
    // Where clocks go back over midnight, an instant can lie outside its own day's bounds.
    const found = { day, from: Math.min(from, ts), to: Math.max(to, ts + 1) };
    seen.push(found);
    return found;
  };
}

export function periodsOf(
  dayAt: DayAt,
  assignments: readonly (Span & { driverId: string })[],
  otherCuts: readonly number[] = [],
): PeriodAt {
  const cuts = [...assignments.flatMap(({ from, to }) => [from, to]), ...otherCuts];
  let last: Period | undefined;
  return (ts) => {
    if (last && last.from <= ts && ts < last.to) return last;
    const { day, from, to } = dayAt(ts);
    last = {
      day,
      from: Math.max(from, ...cuts.filter((cut) => cut <= ts)),
      to: Math.min(to, ...cuts.filter((cut) => cut > ts)),
      driverId: assignments.find((span) => span.from <= ts && ts < span.to)?.driverId ?? null,
    };
    return last;
  };
}
