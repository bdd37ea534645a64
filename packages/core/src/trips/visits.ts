// When a vehicle was inside a shape, going by its stops and the paths of its trips.
import { MINUTE } from '../common';
import type { Span } from '../fleet';
import {
  borderCrossings,
  type PlaceShape,
  pointBetween,
  type RoutePoint,
  shapeBox,
  shapeContains,
} from '../tracking';

export type PathPoint = Pick<RoutePoint, 'ts' | 'lat' | 'lon' | 'afterGap'>;
export type Stay = Span & { stopped: boolean };

/** Slipping over the border for less than this does not make two visits. */
const SAME_VISIT_MS = MINUTE;

/** The vehicle is taken to go straight between two points, but not across a gap. */
export function staysAlong(shape: PlaceShape, path: readonly PathPoint[]): Stay[] {
  const { south, north } = shapeBox(shape);
  const stays: Stay[] = [];
  path.forEach((end, index) => {
    const start = (end.afterGap ? undefined : path[index - 1]) ?? end;
    if (Math.max(start.lat, end.lat) < south || Math.min(start.lat, end.lat) > north) return;
    const timeAt = (share: number) => Math.round(start.ts + (end.ts - start.ts) * share);
    let from = 0;
    for (const to of [...borderCrossings(shape, start, end), 1]) {
      if (shapeContains(shape, pointBetween(start, end, (from + to) / 2))) {
        stays.push({ from: timeAt(from), to: timeAt(to), stopped: false });
      }
      from = to;
    }
  });
  return joinStays(stays);
}

/** One vehicle's stays, oldest first, with those that touch made one. */
export function joinStays(stays: readonly Stay[]): Stay[] {
  const joined: Stay[] = [];
  for (const stay of [...stays].sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && stay.from - last.to <= SAME_VISIT_MS) {
      last.to = Math.max(last.to, stay.to);
      last.stopped ||= stay.stopped;
    } else joined.push({ ...stay });
  }
  return joined;
}
