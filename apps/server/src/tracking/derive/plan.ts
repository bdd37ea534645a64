// Works out, for each changed track, which reports to go through and from which saved state.
import { DAY } from '@fleet/core/common';
import { type Logbook, NEVER, newLogbook } from '@fleet/core/trips';
import type { Database } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { forEachTrack, ofGiven } from '../store/bulk';
import { blocksSql, endOfUtcDay, nextTsSql, rangeColumns, type TrackRange } from '../store/reading';

interface Loaded extends TrackId {
  vehicleId: string;
  timeZone: string;
  seq: number;
  logbook: Logbook | null;
  keptFrom: number;
  readingTs: number;
  /** The reading that `metersSinceReading` counts from. */
  countedFromTs: number;
  metersSinceReading: number;
  engineMs: number;
  changedFrom: number | null;
  changedTo: number | null;
  /** The oldest report that has never been derived; none in a mere repair. */
  freshFrom: number | null;
  newReports: number;
  newBatches: number;
  oldestNewTs: number | null;
}

/** `from` and `to` are the reports to go through now: at most one UTC day's. */
export interface Task extends Loaded, Required<TrackRange> {
  changedFrom: number;
  changedTo: number;
  /** The state after the newest report derived so far. */
  head: Logbook;
  /** The state to resume from: the head, or a checkpoint before a late change. */
  start: Logbook;
  /** About how many reports that is. */
  size: number;
  /** Where reports go on after `to`. */
  nextTs: number | null;
}

/** Takes the tracks' recorded changes; whatever is left undone must be recorded again. */
const load = (database: Database, tracks: readonly TrackId[], horizon: number) =>
  forEachTrack<Loaded, TrackId>(
    database,
    tracks,
    {},
    `, taken as (
       delete from track_changes changes using given
       where ${ofGiven('changes')} and from_ts <= ${horizon} returning changes.*
     ), recorded as (
       select org_id, track, min(from_ts) as from_ts, max(to_ts) as to_ts, min(fresh_from) as fresh_from
       from taken group by 1, 2
     )
     select given.org_id as "orgId", given.track, vehicles.id as "vehicleId", time_zone as "timeZone",
       (select seq from tracks where ${ofGiven('tracks')}),
       logbook, coalesce(kept_from, 0) as "keptFrom",
       coalesce((extract(epoch from reading_at) * 1000)::int8, 0) as "readingTs",
       coalesce(reading_ts, 0) as "countedFromTs",
       coalesce(meters_since_reading, 0) as "metersSinceReading",
       coalesce(engine_ms, 0) as "engineMs",
       least(first_ts, from_ts) as "changedFrom", greatest(last_ts, to_ts) as "changedTo",
       least(first_ts, fresh_from) as "freshFrom", first_ts as "oldestNewTs",
       coalesce(reports, 0) as "newReports", batches as "newBatches"
     from given
     join vehicles on vehicles.org_id = given.org_id and vehicles.key = given.track
     join orgs on orgs.id = given.org_id
     left join track_progress progress on ${ofGiven('progress')}
     left join recorded on ${ofGiven('recorded')}
     cross join lateral (
       select min(first_ts) as first_ts, max(last_ts) as last_ts, sum(count) as reports, count(*) as batches
       from position_batches batches
       where ${ofGiven('batches')} and batches.seq > coalesce(progress.seq, 0)
     ) arrived`,
  );

async function rewind(database: Database, tasks: Task[]) {
  const rows = await forEachTrack<{ logbook: Logbook | null }, Task>(
    database,
    tasks,
    { before: ['int8', (task) => task.changedFrom] },
    `select (
       select logbook from track_checkpoints checkpoints
       where ${ofGiven('checkpoints')} and ts < before order by ts desc limit 1
     ) from given`,
  );
  tasks.forEach((task, index) => {
    task.start = rows[index]?.logbook ?? newLogbook();
    task.from = task.start.ts + 1;
  });
}

async function measure(database: Database, tasks: Task[]) {
  const rows = await forEachTrack<{ size: number | null; next: number | null }, Task>(
    database,
    tasks,
    rangeColumns,
    `select (select sum(count) from ${blocksSql(tasks)}) as size, ${nextTsSql} as next from given`,
  );
  tasks.forEach((task, index) => {
    task.size = rows[index]?.size ?? 0;
    task.nextTs = rows[index]?.next ?? null;
  });
}

/** Reports after `horizon` are left for later. */
export async function planTasks(database: Database, tracks: readonly TrackId[], horizon: number) {
  const tasks = (await load(database, tracks, horizon)).map((loaded): Task => {
    const head = loaded.logbook ?? newLogbook();
    const changedFrom = Math.max(loaded.changedFrom ?? head.ts + 1, loaded.keptFrom);
    return Object.assign(loaded, {
      changedFrom,
      changedTo: loaded.changedTo ?? NEVER,
      head,
      start: head,
      from: changedFrom,
      to: Math.min(endOfUtcDay(changedFrom), Math.max(horizon, head.ts)),
      size: loaded.newReports,
      nextTs: null,
    });
  });
  const isLate = (task: Task) => task.changedFrom <= task.head.ts;
  await rewind(database, tasks.filter(isLate));
  // The usual change, a few live reports after the head, needs no further look.
  await measure(
    database,
    tasks.filter((task) => isLate(task) || task.changedTo > task.to || task.newReports === 0),
  );
  return tasks;
}

/** Periods are cut within their day, so assignments matter a day either side of the reports. */
export async function assignmentsOf(database: Database, tasks: readonly Task[]) {
  return forEachTrack<{ track: number; driverId: string; from: number; to: number }, Task>(
    database,
    tasks,
    {
      vehicle_id: ['uuid', (task) => task.vehicleId],
      from_ts: ['int8', (task) => task.changedFrom - 3 * DAY],
      to_ts: ['int8', (task) => task.to + 2 * DAY],
    },
    `select track, driver_id as "driverId", extract(epoch from "from") * 1000 as "from",
       coalesce(extract(epoch from "to") * 1000, ${Number.MAX_SAFE_INTEGER}) as "to"
     from given join assignments using (org_id, vehicle_id)
     where "from" <= to_timestamp(to_ts / 1000)
       and coalesce("to", 'infinity') >= to_timestamp(from_ts / 1000)`,
  );
}
