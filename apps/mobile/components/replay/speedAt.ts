// A track's speed at a moment.
import type { RoutePoint } from '@fleet/core/tracking';
import { routePointAt } from '@/components/map/route';

/** Null before the first fix, after the last, and in a gap. */
export function speedAt(track: readonly RoutePoint[], ts: number): number | null {
  const point = routePointAt(track, ts);
  return point?.ts === ts ? point.speedKmh : null;
}
