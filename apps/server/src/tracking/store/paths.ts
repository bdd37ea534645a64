// A trip's thinned path, which gives its polyline and the places it passed.
import { roundTo } from '@fleet/core/common';
import type { PositionReport } from '@fleet/core/devices';
import { believedRoute, hasFix, type PathPoint, type Segment, thinRoute } from '@fleet/core/trips';
import { packTightly, type StoredReport, unpackReports } from './packing';

const TOLERANCE = { meters: 8, kmh: Infinity };
const DECIMALS = 5;

/** A path is packed as reports, with the ignition bit standing for a gap. */
const bareReport = ({ ts, lat, lon, afterGap }: PathPoint): StoredReport => ({
  ts,
  lat,
  lon,
  speedKmh: null,
  heading: null,
  ignition: afterGap,
  device: 0,
});

/** `reports` are those of the trip's own time. */
export function tracePath(
  trip: Pick<Segment, 'from' | 'lat' | 'lon'>,
  reports: readonly PositionReport[],
): PathPoint[] {
  const origin = bareReport({ ts: trip.from, lat: trip.lat, lon: trip.lon, afterGap: false });
  const route = believedRoute([origin, ...reports.filter(({ ts }) => ts > trip.from)]);
  return thinRoute(route, TOLERANCE).map(({ ts, lat, lon, afterGap }) => ({
    ts,
    lat: roundTo(lat, DECIMALS),
    lon: roundTo(lon, DECIMALS),
    afterGap,
  }));
}

export const packPath = (path: readonly PathPoint[]) => packTightly(path.map(bareReport));

export const unpackPath = (data: Buffer): PathPoint[] =>
  unpackReports(data)
    .filter(hasFix)
    .map(({ ts, lat, lon, ignition }) => ({ ts, lat, lon, afterGap: ignition === true }));
