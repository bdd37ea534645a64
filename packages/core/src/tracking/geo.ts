// Distances and directions on the globe. Every function takes the short way across longitude 180.
export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The same meridian, from -180 to 180. */
export const wrapLon = (lon: number) => lon - 360 * Math.round(lon / 360);

/** The same meridian, written within 180 degrees of `near`, so that a drawn line does not jump. */
export const unwrapLon = (lon: number, near: number) => lon - 360 * Math.round((lon - near) / 360);

export function metersBetween(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** Meters east and north of `origin` on a flat map, good for the size of a town. */
export const offsetFrom = (origin: Point, point: Point) => ({
  x: wrapLon(point.lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS),
  y: (point.lat - origin.lat) * METERS_PER_DEGREE,
});

/** The point `east` and `north` meters from `origin`. */
export const displace = (origin: Point, east: number, north: number): Point => ({
  lat: origin.lat + north / METERS_PER_DEGREE,
  lon: wrapLon(origin.lon + east / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS))),
});

/** Degrees clockwise from north. */
export function headingBetween(from: Point, to: Point): number {
  const { x, y } = offsetFrom(from, to);
  return (Math.atan2(x, y) / RADIANS + 360) % 360;
}

/** The point a `share` (0 to 1) of the way from `from` to `to`. */
export const pointBetween = (from: Point, to: Point, share: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lon: wrapLon(from.lon + wrapLon(to.lon - from.lon) * share),
});
