// The town as GeoJSON, for the web map to draw where no base map is set.
import { roundTo } from '@fleet/core/common';
import type { Sketch, SketchKind } from '@fleet/core/basemap';
import { seededRandom } from './random';
import { junctions, townSites } from './sites';
import type { RoadClass } from './streets';
import {
  isBuiltUp,
  lengthBetween,
  onGround,
  parks,
  type Point,
  riverAt,
  toLatLon,
  TOWN_NAME,
} from './terrain';

type Feature = Sketch['features'][number];

function position(point: Point): [number, number] {
  const { lat, lon } = toLatLon(point);
  return [roundTo(lon, 5), roundTo(lat, 5)];
}

const steps = (from: number, to: number, count: number) =>
  Array.from({ length: count + 1 }, (_, step) => from + ((to - from) * step) / count);

/** A rectangle of the plan, with enough corners to follow the ground's bends. */
function plot(west: number, south: number, east: number, north: number): Point[] {
  const across = steps(west, east, Math.ceil(east - west));
  const up = steps(south, north, Math.ceil(north - south)).slice(1, -1);
  return [
    ...across.map((x) => ({ x, y: south })),
    ...up.map((y) => ({ x: east, y })),
    ...across.toReversed().map((x) => ({ x, y: north })),
    ...up.toReversed().map((y) => ({ x: west, y })),
  ];
}

const areas = (kind: SketchKind, outlines: Point[][]): Feature => ({
  type: 'Feature',
  properties: { kind },
  geometry: {
    type: 'MultiPolygon',
    coordinates: outlines.map((plan) => [[...plan, plan[0]!].map(onGround).map(position)]),
  },
});

const label = (kind: SketchKind, name: string, plan: Point): Feature => ({
  type: 'Feature',
  properties: { kind, name },
  geometry: { type: 'Point', coordinates: position(onGround(plan)) },
});

const riverBand = (halfWidth: number, reach: number) =>
  [-1, 1].flatMap((side) =>
    steps(side * reach, -side * reach, reach * 4).map((x) => {
      const taper = Math.min(1, (reach - Math.abs(x)) / 6);
      return { x, y: riverAt(x) + side * halfWidth * taper * (1 + 0.25 * Math.sin(x / 1.9)) };
    }),
  );

const pond = (center: Point, radius: number) =>
  steps(0, 2 * Math.PI, 28).map((angle) => {
    const reach = radius * (1 + 0.18 * Math.sin(angle * 3) + 0.1 * Math.cos(angle * 2));
    return { x: center.x + reach * Math.cos(angle), y: center.y + reach * Math.sin(angle) };
  });

const blocks = steps(-16, 16, 32)
  .flatMap((x) => steps(-16, 16, 32).map((y) => ({ x, y })))
  .filter(({ x, y }) => plot(x + 0.05, y + 0.05, x + 0.95, y + 0.95).every(isBuiltUp));

function buildingsOn({ x, y }: Point): Point[][] {
  const random = seededRandom(x, y);
  const density = 1 - Math.hypot(x, y) / 26;
  return plot(x + 0.3, y + 0.3, x + 0.7, y + 0.7)
    .filter((lot) => townSites.every(({ yard }) => lengthBetween(yard, onGround(lot)) > 45))
    .filter(() => random.chance(density))
    .map((lot) => {
      const [wide, deep] = [random.between(0.09, 0.18), random.between(0.09, 0.18)];
      return plot(lot.x - wide, lot.y - deep, lot.x + wide, lot.y + deep);
    });
}

const roads = (roadClass: RoadClass): Feature => ({
  type: 'Feature',
  properties: { kind: roadClass },
  geometry: {
    type: 'MultiLineString',
    coordinates: junctions.flatMap((from) =>
      from.roads
        .filter((road) => road.roadClass === roadClass && road.to.x > from.x)
        .map(({ to }) => [position(from), position(to)]),
    ),
  },
});

/** Features are listed from the bottom layer up. */
export const townSketch = (): Sketch => ({
  type: 'FeatureCollection',
  features: [
    areas(
      'block',
      blocks.map(({ x, y }) => plot(x, y, x + 1, y + 1)),
    ),
    areas('park', [riverBand(0.95, 24)]),
    areas('park', [
      pond({ x: -3, y: 23 }, 4.2),
      pond({ x: 14, y: -19 }, 4.8),
      pond({ x: -24, y: -8 }, 3),
    ]),
    areas(
      'park',
      parks.map((park) => plot(park.west, park.south, park.east, park.north)),
    ),
    areas('water', [
      riverBand(0.36, 60),
      pond({ x: -7.5, y: 6.4 }, 0.75),
      pond({ x: 19, y: 17 }, 3.4),
    ]),
    areas('building', blocks.flatMap(buildingsOn)),
    roads('street'),
    roads('avenue'),
    roads('highway'),
    label('town', TOWN_NAME, { x: 0, y: 18.6 }),
    label('district', 'Old Town', { x: -1.5, y: 3.5 }),
    label('district', 'Northfield', { x: 2.5, y: 9.5 }),
    label('district', 'Westgate', { x: -10.5, y: 0.5 }),
    label('district', 'Southbank', { x: 1.5, y: -5.5 }),
    label('district', 'Eastfield', { x: 9.5, y: -0.5 }),
    label('water', 'River Alder', { x: -21, y: riverAt(-21) + 1 }),
    label('water', 'Teal Reservoir', { x: 19, y: 17 }),
    ...parks.map(({ name, west, east, south }) =>
      label('park', name, { x: (west + east) / 2, y: south + 0.8 }),
    ),
  ],
});
