// The lie of the land in Alderwick, an invented town, in meters east and north of its center.
import { displace } from '@fleet/core/tracking';

export interface Point {
  x: number;
  y: number;
}

/** Open grassland, so that no real street shows through on a real base map. */
export const TOWN_CENTER = { lat: 42.25, lon: -101.45 };
export const TOWN_NAME = 'Alderwick';

export const toLatLon = ({ x, y }: Point) => displace(TOWN_CENTER, x, y);

export const lengthBetween = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);

export const between = (a: Point, b: Point, share: number): Point => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** The town is planned on a square grid, measured in blocks. */
const BLOCK_M = 190;
export const RING_RADIUS = 16.6;

/** Bends and turns the plan, so that streets curve as grown ones do. */
export function onGround(plan: Point): Point {
  const x = plan.x * 1.16 + 0.85 * Math.sin(plan.y / 4.3 + 0.6) + 0.3 * Math.sin(plan.x / 2.1);
  const y = plan.y * 0.86 + 0.8 * Math.sin(plan.x / 5.1 + 2.2) + 0.2 * Math.sin(plan.y / 1.7);
  const turn = 0.2;
  return {
    x: (x * Math.cos(turn) - y * Math.sin(turn)) * BLOCK_M,
    y: (x * Math.sin(turn) + y * Math.cos(turn)) * BLOCK_M,
  };
}

/** Where the river runs in the plan, at a given easting. */
export const riverAt = (x: number) => -2.3 + 2.3 * Math.sin(x / 4.4 + 0.9) - x * 0.17;
const fromRiver = ({ x, y }: Point) => Math.abs(y - riverAt(x));

export const parks = [
  { name: 'Heron Park', west: -9, east: -6, south: 4, north: 8 },
  { name: 'Founders Green', west: 1, east: 3, south: 5, north: 7 },
  { name: 'Larch Common', west: 5, east: 8, south: -12, north: -9 },
  { name: 'Mill Meadow', west: -7, east: -4, south: -11, north: -9 },
  { name: 'Beacon Hill', west: 9, east: 12, south: 1, north: 4 },
];

const inPark = ({ x, y }: Point) =>
  parks.some((park) => x > park.west && x < park.east && y > park.south && y < park.north);

/** Whether the plan has houses here: inside a ragged edge, off the river's banks and the parks. */
export function isBuiltUp(plan: Point): boolean {
  const angle = Math.atan2(plan.y, plan.x);
  const edge = 14.2 + 0.9 * Math.sin(angle * 5 + 1) + 0.5 * Math.sin(angle * 9);
  return Math.hypot(plan.x, plan.y) < edge && fromRiver(plan) > 0.75 && !inPark(plan);
}
