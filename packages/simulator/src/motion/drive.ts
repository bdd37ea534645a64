// One drive between two sites, second by second: pulling away, corners, red lights, braking.
import { between, lengthBetween, type Point, seededRandom, type Site, townSites } from '../town';
import { CRUISE, quickestWay } from './routing';

const YARD_SPEED = 4;
const ACCELERATION = 1.1;
const BRAKING = 1.5;
const STEP_M = 25;

interface Waypoint extends Point {
  /** Meters a second. */
  speed: number;
  second: number;
  meters: number;
  waitS: number;
}

export interface Drive {
  seconds: number;
  meters: number;
  at(second: number): Point & { speed: number; heading: number; meters: number };
}

const headingOf = (from: Point, to: Point) =>
  ((Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI + 360) % 360;

const waypoint = ({ x, y }: Point, speed: number): Waypoint => ({
  x,
  y,
  speed,
  second: 0,
  meters: 0,
  waitS: 0,
});

/** The index of the first point that is reached after `second`, or of the last one. */
function pointAhead(points: Waypoint[], second: number): number {
  let [low, high] = [1, points.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]!.second > second) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Points along the way, each with the most that its road, bend or traffic light allows. */
function speedLimits(from: Site, to: Site, variant: number): Waypoint[] {
  const random = seededRandom(townSites.indexOf(from), townSites.indexOf(to), variant);
  const stretches = [
    { from: from.yard, to: from.gate as Point, speed: YARD_SPEED, lights: false },
    ...quickestWay(from.gate, to.gate).map((leg) => ({
      from: leg.from,
      to: leg.to,
      speed: CRUISE[leg.roadClass] * random.between(0.88, 1.08),
      lights: leg.to.roads.length > 2 && leg.roadClass === 'avenue',
    })),
    { from: to.gate, to: to.yard, speed: YARD_SPEED, lights: false },
  ];
  const points = [waypoint(from.yard, 0)];
  stretches.forEach((stretch, index) => {
    const count = Math.max(2, Math.ceil(lengthBetween(stretch.from, stretch.to) / STEP_M));
    for (let step = 1; step <= count; step++) {
      points.push(waypoint(between(stretch.from, stretch.to, step / count), stretch.speed));
    }
    const end = points.at(-1)!;
    const next = stretches[index + 1];
    if (stretch.lights && random.chance(0.12)) end.waitS = random.between(8, 35);
    if (!next || end.waitS > 0) end.speed = 0;
    else {
      const turn = headingOf(next.from, next.to) - headingOf(stretch.from, stretch.to);
      if (Math.cos((turn * Math.PI) / 180) < 0.8) end.speed = Math.min(end.speed, 5);
    }
  });
  return points;
}

function limitChange(points: Waypoint[], rate: number) {
  points.reduce((before, point) => {
    const reachable = Math.sqrt(before.speed ** 2 + 2 * rate * lengthBetween(before, point));
    point.speed = Math.min(point.speed, reachable);
    return point;
  });
}

function timeDrive(points: Waypoint[]): Drive {
  limitChange(points, ACCELERATION);
  limitChange(points.toReversed(), BRAKING);
  const end = points.reduce((before, point) => {
    const meters = lengthBetween(before, point);
    point.meters = before.meters + meters;
    point.second = before.second + before.waitS + (2 * meters) / (before.speed + point.speed);
    return point;
  });
  return {
    seconds: end.second,
    meters: end.meters,
    at(second) {
      const index = pointAhead(points, second);
      const [from, to] = [points[index - 1]!, points[index]!];
      const leaves = from.second + from.waitS;
      const share = Math.min(1, Math.max(0, (second - leaves) / (to.second - leaves)));
      const speed = from.speed + (to.speed - from.speed) * share;
      const covered = (share * (from.speed + speed)) / (from.speed + to.speed);
      const { x, y } = between(from, to, covered);
      const meters = from.meters + (to.meters - from.meters) * covered;
      return { x, y, speed, heading: headingOf(from, to), meters };
    },
  };
}

const drives = new Map<string, Drive>();

/** Variants take the same streets and meet different lights. */
export function driveBetween(from: Site, to: Site, variant: number): Drive {
  const key = `${from.name}>${to.name}>${variant}`;
  if (!drives.has(key)) drives.set(key, timeDrive(speedLimits(from, to, variant)));
  return drives.get(key)!;
}
