// Packs derived batches: a closed UTC day into one record, and today's many small ones into few.
import { DAY, HOUR, SECOND } from '@fleet/core/common';
import { type Database, mapInTurns, type Platform } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { forEachTrack, ofGiven } from './bulk';
import { compareReports, packTightly, type StoredReport, unpackReports } from './packing';
import { addPartitions } from './partitions';
import { endOfUtcDay, utcDayOf } from './reading';
import { inSlices } from './slices';

const CLOSES_AFTER_MS = HOUR;
/** Lets a late backlog finish arriving before its day is packed again. */
const SETTLE_MS = 10 * SECOND;
const LOOSE_BATCHES = 240;
const SMALL_BATCH = 200;
const REPORTS_PER_SLICE = 4000;
const MOST_TRACKS_PER_SLICE = 100;
const TRACKS_PER_ROUND = 1000;
export const PACK_EVERY_MS = 15 * SECOND;

export const packDueTs = (ts: number, now: number) =>
  Math.max(endOfUtcDay(ts) + CLOSES_AFTER_MS, now + SETTLE_MS);

interface Due extends TrackId {
  /** The oldest day that has batches. */
  day: number;
  closed: boolean;
  size: number;
}

interface Packed extends TrackId {
  day: number;
  seq: number;
  reports: StoredReport[];
}

const derivedBatches = `position_batches batches, track_progress progress
  where ${ofGiven('batches')} and ${ofGiven('progress')} and batches.seq <= progress.seq`;

async function takeBatches(database: Database, due: readonly Due[]): Promise<Packed[]> {
  const rows = await forEachTrack<Omit<Packed, 'reports'> & { data: Buffer }, Due>(
    database,
    due,
    { day: ['int', ({ day }) => day], closed: ['bool', ({ closed }) => closed] },
    `, loose as (
       delete from position_batches batches using given
       where ${ofGiven('batches')}
         and batches.seq <= (select seq from track_progress progress where ${ofGiven('progress')})
         and case when closed then first_ts / ${DAY} = day else count < ${SMALL_BATCH} end
       returning given.org_id, given.track, (first_ts / ${DAY})::int as day, seq, data
     ), packed as (
       delete from position_days days using given
       where ${ofGiven('days')} and days.day = given.day and closed
       returning given.org_id, given.track, days.day, 0, data
     )
     select org_id as "orgId", track, day, max(seq) as seq, string_agg(data, '') as data
     from (table loose union all table packed) blocks group by 1, 2, 3`,
  );
  return mapInTurns(rows, ({ data, ...row }) => ({
    ...row,
    reports: unpackReports(data).sort(compareReports),
  }));
}

async function pack(database: Database, due: readonly Due[]) {
  const closedTracks = new Set(due.filter(({ closed }) => closed).map(({ track }) => track));
  const packed = await takeBatches(database, due);
  const days = packed.filter(({ track }) => closedTracks.has(track));
  const contents = {
    count: ['int', ({ reports }: Packed) => reports.length],
    data: ['bytea', ({ reports }: Packed) => packTightly(reports)],
  } as const;
  await forEachTrack(
    database,
    days,
    { day: ['int', ({ day }) => day], ...contents },
    `, stored as (insert into position_days select * from given)
     delete from track_checkpoints checkpoints using given
     where ${ofGiven('checkpoints')} and ts >= day::int8 * ${DAY} and ts < (
       select max(ts) from track_checkpoints last
       where ${ofGiven('last')} and ts < (day + 1)::int8 * ${DAY})`,
  );
  await forEachTrack(
    database,
    packed.filter(({ track }) => !closedTracks.has(track)),
    {
      seq: ['int8', ({ seq }) => seq],
      first_ts: ['int8', ({ reports }) => reports[0]?.ts ?? null],
      last_ts: ['int8', ({ reports }) => reports.at(-1)?.ts ?? null],
      ...contents,
    },
    'insert into position_batches select * from given',
  );
  await forEachTrack(
    database,
    due,
    { closed: ['bool', ({ closed }) => closed] },
    `update track_progress updated set
       loose_batches = case when closed then loose_batches else 0 end,
       pack_due_ts = (
         select (min(first_ts) / ${DAY} + 1) * ${DAY} + ${CLOSES_AFTER_MS} from ${derivedBatches})
     from given where ${ofGiven('updated')}`,
  );
}

/** Vehicles that began reporting together get different limits, so that their turns spread out. */
async function findDue(database: Database, now: number, isEager: boolean) {
  const { rows } = await database.query<Due>(
    `select org_id as "orgId", track, coalesce(oldest.day, 0) as day, coalesce(oldest.size, 0) as size,
       coalesce(oldest.day < $2, false) as closed
     from track_progress progress left join lateral (
       select (first_ts / ${DAY})::int as day, sum(count) as size from position_batches batches
       where (batches.org_id, batches.track) = (progress.org_id, progress.track)
         and batches.seq <= progress.seq
       group by 1 order by 1 limit 1
     ) oldest on true
     where pack_due_ts <= $1 or loose_batches >= ${LOOSE_BATCHES} + track % $3
     order by pack_due_ts limit ${TRACKS_PER_ROUND}`,
    [isEager ? now + SETTLE_MS : now, utcDayOf(now - CLOSES_AFTER_MS), isEager ? 1 : LOOSE_BATCHES],
  );
  return rows;
}

/** With `isEager`, it does not wait to see whether more data comes. */
export async function packDueBatches(platform: Platform, { isEager = false } = {}) {
  const { database, clock, lifecycle } = platform;
  for (let progressed = true; progressed && !lifecycle.stopping.aborted;) {
    progressed = false;
    const now = clock.now();
    const due = await findDue(database, now, isEager);
    const closedDays = due.filter(({ closed }) => closed).map(({ day }) => day);
    if (!(await addPartitions(platform, closedDays))) return;
    const meanSize = due.reduce((sum, { size }) => sum + size, 1) / due.length;
    const perSlice = Math.min(MOST_TRACKS_PER_SLICE, Math.ceil(REPORTS_PER_SLICE / meanSize));
    await inSlices(platform, due, perSlice, async (slice) => {
      await pack(database, slice);
      progressed ||= slice.some(({ closed }) => closed) || due.length === TRACKS_PER_ROUND;
    });
  }
}
