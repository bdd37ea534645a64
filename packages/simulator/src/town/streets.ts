// The street network: a grid of streets and avenues, a ring road, and highways out of town.
import { seededRandom } from './random';
import { between, isBuiltUp, lengthBetween, onGround, type Point, RING_RADIUS } from './terrain';

export type RoadClass = 'street' | 'avenue' | 'highway';

export interface Junction extends Point {
  roads: { to: Junction; roadClass: RoadClass }[];
}

const GRID = 16;
const AVENUE_EVERY = 4;
const BRIDGES = [-12, -4, 0, 8];
const HIGHWAYS = [
  { angle: 0.35, length: 10 },
  { angle: 2.3, length: 9 },
  { angle: 3.95, length: 8 },
];

/** Where a highway is, `out` blocks beyond the ring road. */
export function alongHighway(index: number, out: number): Point {
  const angle = HIGHWAYS[index]!.angle + 0.07 * Math.sin(out / 3.5);
  return { x: (RING_RADIUS + out) * Math.cos(angle), y: (RING_RADIUS + out) * Math.sin(angle) };
}

type Connect = (from: Point, to: Point, roadClass: RoadClass) => void;

/** Lays one line of the grid, and returns the points where it meets the ring road. */
function layGridLine(line: number, northward: boolean, connect: Connect): Point[] {
  const random = seededRandom(line, Number(northward));
  const at = (along: number) => (northward ? { x: line, y: along } : { x: along, y: line });
  const isAvenue = line % AVENUE_EVERY === 0;
  const runsThrough = northward ? BRIDGES.includes(line) : [-8, 4, 8].includes(line);
  const reach = Math.sqrt(RING_RADIUS ** 2 - line ** 2);
  const last = Math.floor(reach - 0.3);
  for (let along = -last; along < last; along++) {
    const [from, to] = [at(along), at(along + 1)];
    const built = [from, between(from, to, 0.5), to].every(isBuiltUp);
    if (runsThrough || (built && (isAvenue || random.chance(0.87)))) {
      connect(from, to, isAvenue ? 'avenue' : 'street');
    }
  }
  if (!runsThrough) return [];
  return [-1, 1].map((side) => {
    connect(at(side * last), at(side * reach), 'avenue');
    return at(side * reach);
  });
}

function layRing(exits: Point[], connect: Connect) {
  const bends = Array.from({ length: 150 }, (_, step) => {
    const angle = (step / 150) * 2 * Math.PI + 0.001;
    return { x: RING_RADIUS * Math.cos(angle), y: RING_RADIUS * Math.sin(angle) };
  });
  const ring = [...exits, ...bends].sort((a, b) => Math.atan2(a.y, a.x) - Math.atan2(b.y, b.x));
  ring.forEach((point, index) => connect(point, ring[(index + 1) % ring.length]!, 'highway'));
}

/** Every junction that can be driven to from the ring road. */
export function layStreets(): Junction[] {
  const junctions = new Map<string, Junction>();
  const junctionAt = (plan: Point) => {
    const key = `${Math.round(plan.x * 1000)},${Math.round(plan.y * 1000)}`;
    if (!junctions.has(key)) junctions.set(key, { ...onGround(plan), roads: [] });
    return junctions.get(key)!;
  };
  const connect: Connect = (from, to, roadClass) => {
    junctionAt(from).roads.push({ to: junctionAt(to), roadClass });
    junctionAt(to).roads.push({ to: junctionAt(from), roadClass });
  };

  const exits: Point[] = [];
  for (let line = -GRID; line <= GRID; line++) {
    exits.push(...layGridLine(line, true, connect), ...layGridLine(line, false, connect));
  }
  HIGHWAYS.forEach(({ length }, index) => {
    exits.push(alongHighway(index, 0));
    for (let out = 0; out < length; out++) {
      connect(alongHighway(index, out), alongHighway(index, out + 1), 'highway');
    }
  });
  layRing(exits, connect);

  const reachable = new Set([junctionAt(exits[0]!)]);
  for (const junction of reachable) junction.roads.forEach(({ to }) => reachable.add(to));
  return [...reachable];
}

export const nearestJunction = (junctions: Junction[], point: Point) =>
  junctions.reduce((best, junction) =>
    lengthBetween(junction, point) < lengthBetween(best, point) ? junction : best,
  );
