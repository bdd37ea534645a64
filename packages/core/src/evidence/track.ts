// Where a vehicle was, and how fast it went, at any moment around an event.
import { z } from 'zod';
import { HOUR, MINUTE, SECOND } from '../common';
import { headingBetween, metresBetween, pointBetween } from '../tracking';

/** The speed trace covers at least this much on each side of an event. */
export const TRACE_MARGIN = 30 * SECOND;
/** Fixes further apart say nothing about the moments between them. */
export const MAX_TRACK_GAP = MINUTE;

export const trackPointSchema = z.object({
  /** Epoch milliseconds. */
  ts: z.number(),
  lat: z.number(),
  lon: z.number(),
  speedKmh: z.number().nullable(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

const hopKmh = (from: TrackPoint, to: TrackPoint) =>
  (metresBetween(from, to) / 1000 / (to.ts - from.ts)) * HOUR;

/** Oldest first, one point a moment. Where a device sent no speed, it is taken from the next hop. */
export function joinTrack(points: TrackPoint[]): TrackPoint[] {
  const sorted = [...new Map(points.map((point) => [point.ts, point])).values()].sort(
    (a, b) => a.ts - b.ts,
  );
  return sorted.map((point, index) => {
    const [from, to] = sorted.slice(Math.max(0, Math.min(index, sorted.length - 2)));
    const derivable = point.speedKmh === null && from && to && to.ts - from.ts <= MAX_TRACK_GAP;
    return derivable ? { ...point, speedKmh: hopKmh(from, to) } : point;
  });
}

/** Null before the first fix, after the last, and in a gap. */
export function trackAt(track: readonly TrackPoint[], ts: number) {
  const next = track.findIndex((point) => point.ts >= ts);
  const [from, to] = [track[next - 1], track[next]];
  if (!to) return null;
  if (!from || to.ts - from.ts > MAX_TRACK_GAP) {
    return to.ts === ts ? { ...to, heading: null } : null;
  }
  const share = (ts - from.ts) / (to.ts - from.ts);
  const speedKmh =
    from.speedKmh === null || to.speedKmh === null
      ? null
      : from.speedKmh + (to.speedKmh - from.speedKmh) * share;
  const heading = metresBetween(from, to) > 1 ? headingBetween(from, to) : null;
  return { ts, ...pointBetween(from, to, share), speedKmh, heading };
}
