// The quickest way through the town's streets.
import { type Junction, lengthBetween, type RoadClass } from '../town';

/** Cruising speeds in meters a second. */
export const CRUISE: Record<RoadClass, number> = { street: 9, avenue: 13.5, highway: 22.5 };

export interface Leg {
  from: Junction;
  to: Junction;
  roadClass: RoadClass;
}

const trees = new Map<Junction, Map<Junction, Leg>>();

/** Dijkstra's search: for each junction, the last leg of the quickest way to it. */
function quickestWaysFrom(start: Junction): Map<Junction, Leg> {
  const arrivals = new Map<Junction, Leg>();
  const seconds = new Map([[start, 0]]);
  const frontier = new Set([start]);
  while (frontier.size > 0) {
    const from = [...frontier].reduce((a, b) => (seconds.get(b)! < seconds.get(a)! ? b : a));
    frontier.delete(from);
    for (const { to, roadClass } of from.roads) {
      const total = seconds.get(from)! + lengthBetween(from, to) / CRUISE[roadClass];
      if (total >= (seconds.get(to) ?? Infinity)) continue;
      seconds.set(to, total);
      arrivals.set(to, { from, to, roadClass });
      frontier.add(to);
    }
  }
  return arrivals;
}

export function quickestWay(start: Junction, end: Junction): Leg[] {
  if (!trees.has(start)) trees.set(start, quickestWaysFrom(start));
  const arrivals = trees.get(start)!;
  const legs: Leg[] = [];
  for (let leg = arrivals.get(end); leg; leg = arrivals.get(leg.from)) legs.unshift(leg);
  return legs;
}
