// Which vehicles were inside a shape, and when. It reads stops and trip paths, never raw positions.
import { DAY, MINUTE, toIso, groupBy } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import {
  type Box,
  MAX_VISITS,
  type PlaceShape,
  shapeBox,
  shapeContains,
  type Visit,
} from '@fleet/core/tracking';
import { joinStays, type Stay, staysAlong } from '@fleet/core/trips';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { allRows, type Db, isAnyOf, paginate, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { driverNamer } from '../history/naming';
import {
  fleetSize,
  openSegmentsOf,
  readPaths,
  selectSegments,
  type Stretch,
} from '../history/stored';
import { cellsTouchedBy } from '../store/footprint';

const SEGMENTS_PER_PAGE = 1000;
const LOGBOOKS_PER_PAGE = 1000;
/** Keeps each query short when few match: the embedded database answers nobody else meanwhile. */
const VEHICLE_DAYS_AT_ONCE = 1500;
/** A box that crosses longitude 180 may be written on either side of it. */
const TURNS = [-360, 0, 360];

type TrackStay = Stay & { track: number; lasts: boolean };

const boxesMeet = (a: Box, b: Box) =>
  a.south <= b.north &&
  a.north >= b.south &&
  TURNS.some((turn) => a.west <= b.east + turn && a.east >= b.west + turn);

async function openSegmentsIn(db: Db, box: Box, span: Span, now: number) {
  const logbooks = db
    .selectFrom('trackProgress')
    .innerJoin('vehicles', 'vehicles.key', 'trackProgress.track')
    .select(['vehicles.orgId', 'track', 'logbook', 'archivedAt']);
  return allRows(LOGBOOKS_PER_PAGE, async (page) => {
    const { items, next } = await paginate(logbooks, page, { track: 'track' });
    return {
      next,
      items: items.flatMap(({ orgId, track, logbook, archivedAt }) =>
        openSegmentsOf(logbook, archivedAt, now)
          .filter((segment) => segment.from < span.to && boxesMeet(segment, box))
          .map((segment): Stretch => ({ ...segment, orgId, track, path: null }))
          .filter((segment) => segment.lasts || segment.to >= span.from),
      ),
    };
  });
}

/** Written out, so that it is seen to be the index's own condition. */
const isTripOrStop = sql<boolean>`kind in ('trip', 'stop')`;

/** Newest first, by the time they ended, which is within `ended`. */
const closedSegmentsIn = (db: Db, box: Box, startedBefore: number, ended: Span) =>
  selectSegments(db)
    .where('toTs', '>=', ended.from)
    .where('toTs', '<', ended.to)
    .where('fromTs', '<', startedBefore)
    .where(isTripOrStop)
    .where('south', '<=', box.north)
    .where('north', '>=', box.south)
    .where(({ or }) =>
      or(
        TURNS.map(
          (turn) => sql<boolean>`(west <= ${box.east + turn} and east >= ${box.west + turn})`,
        ),
      ),
    )
    .where(
      sql<boolean>`(cells is null or bit_count(cells & (${cellsTouchedBy(box)}::varbit[])[level + 1]) > 0)`,
    )
    .orderBy('toTs', 'desc')
    .fetch(SEGMENTS_PER_PAGE, 'with ties')
    .execute();

/** Back through time. With each page, all that ended at `reached` or later has been given. */
async function* closedPages(db: Db, box: Box, span: Span) {
  const strideMs = Math.ceil((VEHICLE_DAYS_AT_ONCE * DAY) / ((await fleetSize(db)) || 1));
  for (let reached = Number.MAX_SAFE_INTEGER; reached > span.from;) {
    const next = await db
      .selectFrom('trackSegments')
      .select('toTs')
      .where('toTs', '<', reached)
      .where(isTripOrStop)
      .orderBy('toTs', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!next) return;
    const ended = { from: Math.max(span.from, next.toTs - strideMs), to: reached };
    const page = await closedSegmentsIn(db, box, span.to, ended);
    reached = page[SEGMENTS_PER_PAGE - 1]?.to ?? ended.from;
    if (page.length > 0) yield { page, reached };
  }
}

async function staysOf({ database }: Platform, shape: PlaceShape, segments: Stretch[]) {
  const stays: TrackStay[] = segments
    .filter((segment) => segment.kind === 'stop' && shapeContains(shape, segment))
    .map(({ track, from, to, lasts }) => ({ track, from, to, lasts, stopped: true }));
  const trips = segments.filter(({ kind }) => kind === 'trip');
  const paths = await readPaths(database, trips);
  trips.forEach(({ track, lasts }, index) => {
    const path = paths[index] ?? [];
    for (const stay of staysAlong(shape, path)) {
      stays.push({ ...stay, track, lasts: lasts && stay.to === path.at(-1)?.ts });
    }
  });
  return stays;
}

/** Newest arrival first. */
const visitsFrom = (stays: readonly TrackStay[], span: Span) =>
  [...groupBy(stays, ({ track }) => track)]
    .flatMap(([track, own]) => {
      const lastingTo = own.find(({ lasts }) => lasts)?.to ?? Infinity;
      return joinStays(own).map((stay) => ({ ...stay, track, lasts: stay.to >= lastingTo }));
    })
    .filter(({ from, to, lasts }) => from < span.to && (lasts || to >= span.from))
    .sort((a, b) => b.from - a.from || a.track - b.track);

export async function findVisits(platform: Platform, db: Db, shape: PlaceShape, span: Span) {
  const box = shapeBox(shape);
  const open = await openSegmentsIn(db, box, span, platform.clock.now());
  const stays = await staysOf(platform, shape, open);
  let found = visitsFrom(stays, span);
  for await (const { page, reached } of closedPages(db, box, span)) {
    stays.push(...(await staysOf(platform, shape, page)));
    found = visitsFrom(stays, span);
    // Older segments cannot change a visit that began well after they ended.
    if ((found[MAX_VISITS]?.from ?? 0) > reached + MINUTE) break;
  }

  const shown = found.slice(0, MAX_VISITS);
  const vehicles = await db
    .selectFrom('vehicles')
    .select(['key', 'id as vehicleId', vehicleLabelSql().as('vehicleLabel')])
    .where(isAnyOf('key', [...new Set(shown.map(({ track }) => track))]))
    .execute();
  const byKey = new Map(vehicles.map(({ key, ...vehicle }) => [key, vehicle]));
  const driverOf = await driverNamer(
    db,
    vehicles.map(({ vehicleId }) => vehicleId),
    span,
  );
  const items = shown.flatMap(({ track, from, to, lasts, stopped }): Visit[] => {
    const vehicle = byKey.get(track);
    if (!vehicle) return [];
    const arrived = Math.max(from, span.from);
    return [
      {
        ...vehicle,
        ...driverOf(vehicle.vehicleId, arrived),
        arrivedAt: toIso(arrived),
        leftAt: lasts || to > span.to ? null : toIso(to),
        wasThere: from < span.from,
        stopped,
      },
    ];
  });
  return { items, truncated: found.length > MAX_VISITS };
}
