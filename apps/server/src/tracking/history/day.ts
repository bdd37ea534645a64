// One day of one vehicle: its trips, and its route with a timeline.
import { dayBounds, MINUTE, roundTo, toIso } from '@fleet/core/common';
import {
  type DayHistory,
  metersBetween,
  type RoutePoint,
  type TimelineEntry,
  type Trip,
} from '@fleet/core/tracking';
import { segmentAt, thinRoute } from '@fleet/core/trips';
import type { Db, Platform } from '@fleet/server/platform';
import polylines from '@googlemaps/polyline-codec';
import { driverNamer, placeNamer } from './naming';
import { readPaths, readRoute, readSegments, type TrackSegment, type VehicleTrack } from './stored';
import { dayTotals } from './totals';

export interface VehicleDay {
  db: Db;
  vehicle: VehicleTrack;
  day: string;
  timeZone: string;
}

const SCREEN_TOLERANCE = { meters: 4, kmh: 4 };
const SCREEN_POINTS = 5000;

export const forScreen = (route: readonly RoutePoint[]) =>
  thinRoute(route, SCREEN_TOLERANCE, SCREEN_POINTS);

async function describeDay({ clock }: Platform, { db, vehicle, day, timeZone }: VehicleDay) {
  const span = dayBounds(day, timeZone);
  const segments = await readSegments(db, vehicle, span, clock.now());
  const from = Math.min(span.from, segments[0]?.from ?? Infinity);
  const driverOf = await driverNamer(db, [vehicle.vehicleId], { from, to: span.to });
  const figures = (segment: Omit<TrackSegment, 'orgId' | 'track' | 'path' | 'lasts'>) => ({
    ...driverOf(vehicle.vehicleId, segment.from),
    distanceKm: segment.meters / 1000,
    idleMin: roundTo(segment.idleMs / MINUTE, 1),
    maxSpeedKmh: segment.maxSpeedKmh,
  });
  return { span, segments, figures, placeAt: await placeNamer(db) };
}

export async function tripsOfDay(platform: Platform, asked: VehicleDay): Promise<Trip[]> {
  const { vehicleId } = asked.vehicle;
  const { segments, figures, placeAt } = await describeDay(platform, asked);
  const trips = segments.filter(({ kind }) => kind === 'trip');
  const paths = await readPaths(platform.database, trips);
  return trips.map((trip, index) => {
    const path = paths[index] ?? [];
    return {
      id: `${vehicleId}_${trip.from}`,
      vehicleId,
      startTs: toIso(trip.from),
      endTs: trip.lasts ? null : toIso(trip.to),
      ...figures(trip),
      polyline: polylines.encode(path.map(({ lat, lon }) => [lat, lon])),
      startPlaceName: placeAt(trip),
      endPlaceName: trip.lasts ? null : placeAt(path.at(-1)),
    };
  });
}

/** Silences that a trip bridged. */
const gapsWithin = (trips: readonly TrackSegment[], route: readonly RoutePoint[]) =>
  route.flatMap((end, index) => {
    const start = end.afterGap && route[index - 1];
    if (!start || !trips.some(({ from, to }) => from <= start.ts && end.ts <= to)) return [];
    return { ...segmentAt('gap', start, end.ts, metersBetween(start, end)), lasts: false };
  });

export async function historyOfDay(platform: Platform, asked: VehicleDay): Promise<DayHistory> {
  const { db, vehicle, day } = asked;
  const { span, segments, figures, placeAt } = await describeDay(platform, asked);
  const stored = await readRoute(platform.database, vehicle, { ...span, to: span.to - 1 });
  const route = forScreen(stored.route);
  const trips = segments.filter(({ kind }) => kind === 'trip');
  let stops = 0;
  const timeline = [...segments, ...gapsWithin(trips, route)]
    .sort((a, b) => a.from - b.from)
    .map((segment): TimelineEntry => ({
      kind: segment.kind,
      from: toIso(segment.from),
      to: segment.lasts ? null : toIso(segment.to),
      lat: segment.lat,
      lon: segment.lon,
      stopNumber: segment.kind === 'stop' ? ++stops : null,
      placeName: placeAt(segment),
      ...figures(segment),
    }));
  return {
    day,
    from: toIso(span.from),
    to: toIso(span.to),
    route,
    timeline,
    totals: await dayTotals(db, vehicle.track, day),
    positions: stored.reports.length,
    purged: span.from < vehicle.sealedBefore,
  };
}
