// The rules of a day's replay: what span it covers, and how its clock runs.
import { MINUTE, SECOND } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import type { DayHistory, TimelineEntry } from '@fleet/core/tracking';

export const replayRates = [1, 10, 30, 60, 120] as const;

/** However long a stop or gap lasted, the replay spends about this long on it. */
const PAUSE_MS = 1.5 * SECOND;

/** The part of an entry that lies in the day. One that still lasts ends at the newest fix. */
export function spanOf(entry: TimelineEntry, history: DayHistory): Span {
  const from = Math.max(Date.parse(entry.from), Date.parse(history.from));
  const end = entry.to ? Date.parse(entry.to) : (history.route.at(-1)?.ts ?? from);
  return { from, to: Math.max(from, Math.min(end, Date.parse(history.to))) };
}

/** From the first departure to the last arrival, widened to hold `including`. */
export function drivenSpan(history: DayHistory, including?: number): Span {
  const trips = history.timeline.filter(({ kind }) => kind === 'trip');
  const times = trips.length
    ? trips.flatMap((trip) => Object.values(spanOf(trip, history)))
    : [history.route[0]?.ts ?? 0, history.route.at(-1)?.ts ?? 0];
  if (including !== undefined) times.push(including);
  const from = Math.min(...times);
  return { from, to: Math.max(...times, from + MINUTE) };
}

/** The last entry that holds `ts`: a spell of idling, where it lies inside a trip or stop. */
export const entryAt = (history: DayHistory, ts: number) =>
  history.timeline.findLast((entry) => {
    const { from, to } = spanOf(entry, history);
    return from <= ts && (ts < to || entry.to === null);
  });

export function advance(history: DayHistory, ts: number, elapsedMs: number, rate: number): number {
  const next = ts + elapsedMs * rate;
  const entry = entryAt(history, ts);
  if (!entry || entry.kind === 'trip') return next;
  const { from, to } = spanOf(entry, history);
  return Math.max(next, Math.min(to, ts + (elapsedMs * (to - from)) / PAUSE_MS));
}
