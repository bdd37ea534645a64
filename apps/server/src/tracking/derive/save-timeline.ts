// Saves the segments and checkpoints of replays, in place of those that they went over again.
import type { Logbook, Segment } from '@fleet/core/trips';
import type { Database } from '@fleet/server/platform';
import { forEachTrack, ofGiven } from '../store/bulk';
import { footprintOf } from '../store/footprint';
import { packPath, tracePath } from '../store/paths';
import { readRanges } from '../store/reading';
import type { Checkpoint, ClosedSegment, Replay } from './replay';

/** A trip is read once more as it closes, which spares every earlier pass from carrying its path. */
async function tracePaths(database: Database, replays: readonly Replay[]) {
  const trips = replays.flatMap(({ closed, task, reports }) =>
    closed
      .filter(({ segment }) => segment.kind === 'trip')
      .map((trip) => ({ trip, task, reports })),
  );
  const begunEarlier = trips.filter(({ trip, task }) => trip.segment.from < task.from);
  const whole = await readRanges(
    database,
    begunEarlier.map(({ trip: { orgId, track, segment }, task: { seq } }) => ({
      orgId,
      track,
      from: segment.from,
      to: segment.to,
      seq,
    })),
  );
  begunEarlier.forEach((entry, index) => (entry.reports = whole[index] ?? []));
  for (const { trip, reports } of trips) {
    const own = reports.filter(({ ts }) => ts >= trip.segment.from && ts <= trip.segment.to);
    const path = tracePath(trip.segment, own);
    trip.traced = { path: packPath(path), ...footprintOf(path) };
  }
}

const field = (type: string, name: keyof Segment) =>
  [type, ({ segment }: ClosedSegment) => segment[name]] as const;

const segmentColumns = {
  closed_ts: ['int8', ({ closedTs }: ClosedSegment) => closedTs],
  from_ts: field('int8', 'from'),
  to_ts: field('int8', 'to'),
  idle_ms: field('int8', 'idleMs'),
  lat: field('float8', 'lat'),
  lon: field('float8', 'lon'),
  south: field('float8', 'south'),
  north: field('float8', 'north'),
  west: field('float8', 'west'),
  east: field('float8', 'east'),
  max_speed_kmh: field('float8', 'maxSpeedKmh'),
  meters: field('int', 'meters'),
  kind: field('text', 'kind'),
  level: ['int2', ({ traced }: ClosedSegment) => traced?.level ?? null],
  cells: ['varbit', ({ traced }: ClosedSegment) => traced?.cells ?? null],
  path: ['bytea', ({ traced }: ClosedSegment) => traced?.path ?? null],
} as const;

/** Gives the tracks whose replay ended in the state saved before: later days need no repair. */
export async function saveTimelines(database: Database, replays: readonly Replay[]) {
  const before = await forEachTrack<{ track: number; logbook: Logbook }, Replay>(
    database,
    replays.filter(({ task }) => task.start !== task.head),
    {
      from_ts: ['int8', ({ task }) => task.from],
      to_ts: ['int8', ({ task }) => task.to],
      end_ts: ['int8', ({ book }) => book.ts],
    },
    `, segments as (
       delete from track_segments segments using given
       where ${ofGiven('segments')} and closed_ts between given.from_ts and given.to_ts
     ), replaced as (
       delete from track_checkpoints checkpoints using given
       where ${ofGiven('checkpoints')} and ts between from_ts and to_ts
       returning given.track, logbook, ts = end_ts as is_end
     )
     select track, logbook from replaced where is_end`,
  );
  await tracePaths(database, replays);
  await forEachTrack(
    database,
    replays.flatMap(({ closed }) => closed),
    segmentColumns,
    `insert into track_segments (org_id, track, ${Object.keys(segmentColumns).join()})
     select * from given on conflict do nothing`,
  );
  await forEachTrack<never, Checkpoint>(
    database,
    replays.flatMap(({ checkpoints }) => checkpoints),
    { ts: ['int8', ({ ts }) => ts], logbook: ['json', ({ logbook }) => logbook] },
    'insert into track_checkpoints select * from given on conflict do nothing',
  );
  const saved = new Map(before.map(({ track, logbook }) => [track, JSON.stringify(logbook)]));
  const isUnchanged = ({ track, book, task }: Replay) =>
    book.ts >= task.changedTo && saved.has(track) && saved.get(track) === JSON.stringify(book);
  return new Set(replays.filter(isUnchanged).map(({ track }) => track));
}
