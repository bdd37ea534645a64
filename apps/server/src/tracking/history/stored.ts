// Reads a vehicle's stored past: its reports, its believed route and its segments.
import { MINUTE } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import type { Box } from '@fleet/core/tracking';
import {
  believedRoute,
  type Logbook,
  type OpenSegment,
  openSegments,
  type PathPoint,
} from '@fleet/core/trips';
import { type Database, type Db, found } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { TrackId } from '../schema';
import { tracePath, unpackPath } from '../store/paths';
import { readRange, readRanges } from '../store/reading';
import { sealedBefore } from '../store/retention';

/** Read ahead of a span, to judge its first fixes against. */
const LEAD_IN_MS = 10 * MINUTE;

export type TrackSegment = Omit<OpenSegment, keyof Box> & TrackId & { path: Buffer | null };
/** A segment without its figures. */
export type Stretch = Omit<TrackSegment, 'meters' | 'idleMs' | 'maxSpeedKmh'>;

/** A 404 unless the vehicle is this organization's. Archived ones keep their history. */
export async function trackOf(db: Db, vehicleId: string) {
  const vehicle = await db
    .selectFrom('vehicles')
    .select(['orgId', 'key as track', 'id as vehicleId', 'plate', 'name', 'archivedAt'])
    .where('id', '=', vehicleId)
    .executeTakeFirst();
  return { ...found(vehicle, 'Vehicle'), sealedBefore: await sealedBefore(db) };
}
export type VehicleTrack = Awaited<ReturnType<typeof trackOf>>;

/** Archived vehicles count, since their history stays. */
export async function fleetSize(db: Db) {
  const counted = db.selectFrom('vehicles').select(({ fn }) => fn.countAll<number>().as('size'));
  return (await counted.executeTakeFirstOrThrow()).size;
}

/** The reports from `from` up to and including `to`, and the route that they give. */
export async function readRoute(database: Database, vehicle: VehicleTrack, span: Span) {
  const from = Math.max(span.from, vehicle.sealedBefore);
  const all = await readRange(database, { ...vehicle, from: from - LEAD_IN_MS, to: span.to });
  const inSpan = ({ ts }: { ts: number }) => ts >= from;
  return { reports: all.filter(inSpan), route: believedRoute(all).filter(inSpan) };
}

export const selectSegments = (db: Db) =>
  db
    .selectFrom('trackSegments')
    .select(['orgId', 'track', 'kind', 'fromTs as from', 'toTs as to', 'lat', 'lon', 'path'])
    .select(sql<boolean>`false`.as('lasts'));

const touches = (segment: Span, { from, to }: Span) =>
  segment.from < to && (segment.to > from || segment.from === from);

/** Nothing lasts beyond a vehicle's archiving. */
export function openSegmentsOf(logbook: Logbook, archivedAt: string | null, now: number) {
  if (!archivedAt) return openSegments(logbook, now);
  return openSegments(logbook, Date.parse(archivedAt)).map((open) => ({ ...open, lasts: false }));
}

/** The segments that touch a span, closed and open, oldest first. */
export async function readSegments(db: Db, vehicle: VehicleTrack, span: Span, now: number) {
  const { orgId, track, archivedAt } = vehicle;
  const progress = await db
    .selectFrom('trackProgress')
    .select('logbook')
    .where('track', '=', track)
    .executeTakeFirst();
  if (!progress) return [];
  const closed = await selectSegments(db)
    .select(['meters', 'idleMs', 'maxSpeedKmh'])
    .where('track', '=', track)
    .where('closedTs', '>=', span.from)
    // What closed since the logbook was read is still among its open segments.
    .where('closedTs', '<=', progress.logbook.ts)
    .where('fromTs', '<', span.to)
    .execute();
  const open = openSegmentsOf(progress.logbook, archivedAt, now).map((segment): TrackSegment => ({
    ...segment,
    orgId,
    track,
    path: null,
  }));
  const isIdle = (segment: TrackSegment) => Number(segment.kind === 'idle');
  return [...closed, ...open]
    .filter((segment) => touches(segment, span))
    .sort((a, b) => a.from - b.from || isIdle(a) - isIdle(b) || a.to - b.to);
}

/** A trip that is still open has no saved path, so it is traced from its reports. */
export async function readPaths(database: Database, trips: readonly Stretch[]) {
  const open = trips.filter(({ path }) => !path);
  const reports = await readRanges(database, open);
  let next = 0;
  return trips.map((trip): PathPoint[] =>
    trip.path ? unpackPath(trip.path) : tracePath(trip, reports[next++] ?? []),
  );
}
