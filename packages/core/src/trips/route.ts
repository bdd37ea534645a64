// The believed way of a vehicle, and a thinned copy of it that keeps shape, timing and speed.
import { groupBy, MINUTE, SECOND } from '../common';
import type { PositionReport } from '../devices';
import {
  METERS_PER_DEGREE,
  metersBetween,
  OFFLINE_AFTER_MS,
  type RoutePoint,
  wrapLon,
} from '../tracking';
import { TRIP_STARTS_AT_M } from './drive';
import { follow, Follower, hasFix } from './follower';

const GAP_AFTER_MS = 2 * MINUTE;
/** Silences of one length, to about this much and this often, are the tracker's own interval. */
const RHYTHM = { ms: 10 * SECOND, times: 3 };

type Silence = { end: RoutePoint; ms: number };

function markGaps(silences: readonly Silence[]) {
  const slotOf = ({ ms }: Silence) => Math.round(ms / RHYTHM.ms);
  const bySlot = groupBy(silences, slotOf);
  for (const silence of silences) {
    const alike = [-1, 0, 1].reduce(
      (sum, offset) => sum + (bySlot.get(slotOf(silence) + offset)?.length ?? 0),
      0,
    );
    silence.end.afterGap ||= silence.ms > OFFLINE_AFTER_MS || alike < RHYTHM.times;
  }
}

export function believedRoute(reports: readonly PositionReport[]): RoutePoint[] {
  const follower = new Follower();
  const route: RoutePoint[] = [];
  const silences: Silence[] = [];
  for (const report of reports) {
    const verdict = hasFix(report) ? follow(follower, report) : 'doubted';
    if (verdict === 'doubted') continue;
    const { ts, lat, lon, speedKmh, heading } = follower;
    const last = route.at(-1);
    const end = { ts, lat, lon, speedKmh, heading, afterGap: !!last && verdict === 'leap' };
    route.push(end);
    if (last && ts - last.ts > GAP_AFTER_MS && metersBetween(last, end) > TRIP_STARTS_AT_M) {
      silences.push({ end, ms: ts - last.ts });
    }
  }
  markGaps(silences);
  return route;
}

export interface Tolerance {
  /** How far a dropped point may lie from where steady travel between the kept ones puts it. */
  meters: number;
  kmh: number;
}

/** Douglas-Peucker takes quadratic time on a zigzag, so it works on pieces of this many points. */
const PIECE = 512;

/** How far each point stands out, in tolerances: thinning to a level keeps those above it. */
function prominence(route: readonly RoutePoint[], tolerance: Tolerance): Float64Array {
  const rank = new Float64Array(route.length);
  const pieces: [first: number, last: number, ceiling: number][] = [];
  let anchor = 0;
  route.forEach((point, index) => {
    const fixed = point.afterGap || (route[index + 1]?.afterGap ?? true) || index % PIECE === 0;
    if (!fixed) return;
    rank[index] = Infinity;
    pieces.push([anchor, index, Infinity]);
    anchor = index;
  });
  const northScale = METERS_PER_DEGREE / tolerance.meters;
  for (let piece; (piece = pieces.pop());) {
    const [first, last, ceiling] = piece;
    const a = route[first];
    const b = route[last];
    if (!a || !b || last - first < 2) continue;
    const eastScale = northScale * Math.cos((a.lat * Math.PI) / 180);
    const east = wrapLon(b.lon - a.lon);
    let worst = 1;
    let worstAt = -1;
    for (let index = first + 1, point; index < last && (point = route[index]); index++) {
      const share = (point.ts - a.ts) / (b.ts - a.ts || 1);
      const x = (wrapLon(point.lon - a.lon) - east * share) * eastScale;
      const y = (point.lat - a.lat - (b.lat - a.lat) * share) * northScale;
      const v = (point.speedKmh - a.speedKmh - (b.speedKmh - a.speedKmh) * share) / tolerance.kmh;
      const error = Math.max(x * x + y * y, v * v);
      if (error > worst) {
        worst = error;
        worstAt = index;
      }
    }
    if (worstAt < 0) continue;
    const level = Math.min(worst, ceiling);
    rank[worstAt] = level;
    pieces.push([first, worstAt, level], [worstAt, last, level]);
  }
  return rank;
}

/** Keeps both ends of every gap, and beyond those at most `maxPoints`. */
export function thinRoute(
  route: readonly RoutePoint[],
  tolerance: Tolerance,
  maxPoints = Infinity,
) {
  const rank = prominence(route, tolerance);
  const cut =
    route.length > maxPoints
      ? (rank
          .slice()
          .sort()
          .at(-maxPoints - 1) ?? 0)
      : 0;
  return route.filter((_, index) => (rank[index] ?? 0) > Math.min(cut, Number.MAX_VALUE));
}
