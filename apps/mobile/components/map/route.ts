// A recorded route on the map: its lines, and where the vehicle was at a given time.
import { type DistanceUnit, fromKm } from '@fleet/core/common';
import { pointBetween, type RoutePoint } from '@fleet/core/tracking';
import { colors } from '@/constants';
import { speedBands } from '@/constants/map';
import type { MapLine } from './surface/scene';

export const speedColor = (speedKmh: number, unit: DistanceUnit) =>
  (speedBands.findLast((band) => fromKm(speedKmh, unit) >= band[unit]) ?? speedBands[0]).color;

/** The route's known stretches in the colors given, with a dashed line across each gap. */
export function routeLines(
  route: readonly RoutePoint[],
  colorOf: (point: RoutePoint) => string,
): MapLine[] {
  const lines: MapLine[] = [];
  let start = 0;
  route.forEach((point, index) => {
    const next = route[index + 1];
    if (next && !next.afterGap) return;
    const points = route.slice(start, index + 1);
    if (points.length > 1) lines.push({ points, color: points.map(colorOf) });
    if (next) lines.push({ points: [point, next], color: colors.muted, style: 'dashed' });
    start = index + 1;
  });
  return lines;
}

/** `afterGap` in the result means that the place at `ts` is unknown, and this is the last known. */
export function routePointAt(route: readonly RoutePoint[], ts: number): RoutePoint | undefined {
  const index = route.findLastIndex((point) => point.ts <= ts);
  const [from, to] = [route[Math.max(0, index)], route[index + 1]];
  if (!from || !to || index < 0) return from && { ...from, afterGap: false };
  if (to.afterGap) return { ...from, afterGap: ts > from.ts };
  const share = (ts - from.ts) / (to.ts - from.ts);
  return {
    ...pointBetween(from, to, share),
    ts,
    speedKmh: from.speedKmh + (to.speedKmh - from.speedKmh) * share,
    heading: (share < 0.5 ? from : to).heading,
    afterGap: false,
  };
}
