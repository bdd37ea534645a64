// Where to point the camera.
import {
  type Box,
  boxAround,
  displace,
  METERS_PER_DEGREE,
  metersBetween,
  type Point,
  unwrapLon,
  wrapLon,
} from '@fleet/core/tracking';
import { mapSize } from '@/constants/map';
import type { CameraMove } from './scene';

/** Room around a lone point, so that fitting it does not zoom in without end. */
const LEAST_REACH_M = 250;

function boxNear(points: readonly Point[], meridian: number): Box {
  const box = boxAround(points.slice(0, 1));
  [box.west, box.east] = [Infinity, -Infinity];
  for (const { lat, lon } of points) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, unwrapLon(lon, meridian));
    box.east = Math.max(box.east, unwrapLon(lon, meridian));
  }
  return box;
}

export const metersPerPixel = (lat: number, zoom: number) =>
  (360 * METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) / (mapSize.tile * 2 ** zoom);

export const boxCenter = ({ south, north, west, east }: Box): Point => ({
  lat: (south + north) / 2,
  lon: wrapLon((west + east) / 2),
});

export function fitBox(box: Box, leastReachM = LEAST_REACH_M): CameraMove {
  const center = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  const reach = displace({ lat: center.lat, lon: 0 }, leastReachM, leastReachM);
  return {
    fit: {
      south: Math.min(box.south, 2 * center.lat - reach.lat),
      north: Math.max(box.north, reach.lat),
      west: Math.min(box.west, center.lon - reach.lon),
      east: Math.max(box.east, center.lon + reach.lon),
    },
  };
}

/** Shows every point, looking across longitude 180 where that view is the narrower. */
export function fitPoints(points: readonly Point[], leastReachM?: number): CameraMove | undefined {
  if (points.length === 0) return undefined;
  const [usual, across] = [boxNear(points, 0), boxNear(points, 180)];
  const isNarrower = across.east - across.west < usual.east - usual.west - 1;
  return fitBox(isNarrower ? across : usual, leastReachM);
}

const BULK = { from: 12, share: 0.75 };

/** Of many points, the three quarters nearest their middle; of a few, all. */
export function bulkOf(points: readonly Point[]): readonly Point[] {
  if (points.length < BULK.from) return points;
  const median = (axis: keyof Point) =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1]!;
  const middle = { lat: median('lat'), lon: median('lon') };
  return points
    .map((point) => ({ point, away: metersBetween(point, middle) }))
    .sort((a, b) => a.away - b.away)
    .slice(0, Math.ceil(points.length * BULK.share))
    .map(({ point }) => point);
}

/** Whether the point lies in the box, once that has grown by `margin` of its size on each side. */
export function isInView({ south, north, west, east }: Box, point: Point, margin = 0): boolean {
  const [lat, lon] = [(south + north) / 2, (west + east) / 2];
  return (
    Math.abs(point.lat - lat) <= (north - south) * (0.5 + margin) &&
    Math.abs(unwrapLon(point.lon, lon) - lon) <= (east - west) * (0.5 + margin)
  );
}
