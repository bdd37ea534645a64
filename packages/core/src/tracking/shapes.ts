// The geometry of places: what lies in one, and where a straight way enters and leaves it.
import {
  displace,
  METERS_PER_DEGREE,
  metersBetween,
  offsetFrom,
  type Point,
  unwrapLon,
  wrapLon,
} from './geo';
import type { PlaceShape } from './places';

/** `west` is never above `east`; across longitude 180 one of them lies beyond it. */
export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The box around a line that has at least one point. */
export function boxAround(points: readonly Point[]): Box {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  let lon = points[0]?.lon ?? 0;
  for (const point of points) {
    lon = unwrapLon(point.lon, lon);
    box.south = Math.min(box.south, point.lat);
    box.north = Math.max(box.north, point.lat);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
  }
  return box;
}

export function shapeBox(shape: PlaceShape): Box {
  if (shape.kind === 'polygon') return boxAround(shape.points);
  const { radiusM } = shape;
  return boxAround([displace(shape, -radiusM, -radiusM), shape, displace(shape, radiusM, radiusM)]);
}

export function shapeCenter(shape: PlaceShape): Point {
  const { south, north, west, east } = shapeBox(shape);
  return { lat: (south + north) / 2, lon: wrapLon((west + east) / 2) };
}

/** Each edge of a polygon, as its two ends in meters from `origin`. */
function edgesFrom(origin: Point, corners: readonly Point[]) {
  const flat = corners.map((corner) => offsetFrom(origin, corner));
  return flat.map((start, index) => [start, flat[(index + 1) % flat.length] ?? start] as const);
}

export function shapeContains(shape: PlaceShape, point: Point): boolean {
  if (shape.kind === 'circle') {
    return (
      Math.abs(point.lat - shape.lat) * METERS_PER_DEGREE <= shape.radiusM &&
      metersBetween(shape, point) <= shape.radiusM
    );
  }
  const origin = shape.points[0] ?? point;
  const { x, y } = offsetFrom(origin, point);
  const crossed = edgesFrom(origin, shape.points).filter(
    ([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y),
  );
  return crossed.length % 2 === 1;
}

/** The shares (0 to 1, rising) of the straight way from `from` to `to` that lie on the border. */
export function borderCrossings(shape: PlaceShape, from: Point, to: Point): number[] {
  const origin = shape.kind === 'circle' ? shape : (shape.points[0] ?? from);
  const start = offsetFrom(origin, from);
  const way = offsetFrom(origin, {
    lat: origin.lat + to.lat - from.lat,
    lon: origin.lon + to.lon - from.lon,
  });
  let shares: number[];
  if (shape.kind === 'circle') {
    const squared = way.x ** 2 + way.y ** 2;
    const nearest = -(start.x * way.x + start.y * way.y) / squared;
    const outside = (start.x ** 2 + start.y ** 2 - shape.radiusM ** 2) / squared;
    const half = Math.sqrt(nearest ** 2 - outside);
    shares = [nearest - half, nearest + half];
  } else {
    shares = edgesFrom(origin, shape.points).map(([a, b]) => {
      const turn = way.x * (b.y - a.y) - way.y * (b.x - a.x);
      const alongEdge = ((a.x - start.x) * way.y - (a.y - start.y) * way.x) / turn;
      if (!(alongEdge >= 0 && alongEdge < 1)) return NaN;
      return ((a.x - start.x) * (b.y - a.y) - (a.y - start.y) * (b.x - a.x)) / turn;
    });
  }
  return shares.filter((share) => share > 0 && share < 1).sort((a, b) => a - b);
}

/** Finds the place that a point lies in: the smallest, where several overlap. */
export function placeFinder<Named extends { shape: PlaceShape }>(places: readonly Named[]) {
  const size = ({ south, north, west, east }: Box) => (north - south) * (east - west);
  const boxed = places
    .map((place) => ({ place, box: shapeBox(place.shape) }))
    .sort((a, b) => size(a.box) - size(b.box));
  return (point: Point): Named | undefined =>
    boxed.find(
      ({ place, box }) =>
        point.lat >= box.south && point.lat <= box.north && shapeContains(place.shape, point),
    )?.place;
}
