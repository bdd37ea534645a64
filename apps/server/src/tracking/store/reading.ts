// Reads stored reports, whether their day is still loose batches or already packed.
import { DAY } from '@fleet/core/common';
import { type Database, mapInTurns } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { forEachTrack, ofGiven } from './bulk';
import { compareReports, type StoredReport, unpackReports } from './packing';

/** Both ends are included. */
export interface TrackRange extends TrackId {
  from: number;
  to: number;
  /** Leaves out what later commits stored. */
  seq?: number;
}

export const utcDayOf = (ts: number) => Math.floor(ts / DAY);
export const endOfUtcDay = (ts: number) => (utcDayOf(ts) + 1) * DAY - 1;

export const rangeColumns = {
  from_ts: ['int8', (range: TrackRange) => range.from],
  to_ts: ['int8', (range: TrackRange) => range.to],
  seq: ['int8', (range: TrackRange) => range.seq ?? Number.MAX_SAFE_INTEGER],
} as const;

/** The `count` and `data` of the blocks that touch the range in `given`. */
export function blocksSql(ranges: readonly TrackRange[]): string {
  // Constant bounds let the planner leave out the other partitions.
  const firstDay = utcDayOf(ranges.reduce((least, { from }) => Math.min(least, from), Infinity));
  const lastDay = utcDayOf(ranges.reduce((most, { to }) => Math.max(most, to), 0));
  return `(
    select count, data from position_days days
    where ${ofGiven('days')} and day between ${firstDay} and ${lastDay}
      and day between (given.from_ts / ${DAY})::int and (given.to_ts / ${DAY})::int
    union all
    select count, data from position_batches batches
    where ${ofGiven('batches')} and batches.seq <= given.seq
      and first_ts <= given.to_ts and last_ts >= given.from_ts
  ) blocks`;
}

/** Where reports go on after the range, or just before. A packed day counts from its start. */
export const nextTsSql = `least(
  (select min(day)::int8 * ${DAY} from position_days days
   where ${ofGiven('days')} and day > (given.to_ts / ${DAY})::int),
  (select min(greatest(first_ts, given.to_ts + 1)) from position_batches batches
   where ${ofGiven('batches')} and last_ts > given.to_ts)
)`;

/** Each range's reports, oldest first. */
export async function readRanges(
  database: Database,
  ranges: readonly TrackRange[],
): Promise<StoredReport[][]> {
  // Base64 is a third shorter on the wire than the hex that bytea comes as.
  const rows = await forEachTrack<{ data: string | null }, TrackRange>(
    database,
    ranges,
    rangeColumns,
    `select (select encode(string_agg(data, ''), 'base64') from ${blocksSql(ranges)}) as data
     from given`,
  );
  return mapInTurns(ranges, ({ from, to }, index) =>
    unpackReports(Buffer.from(rows[index]?.data ?? '', 'base64'))
      .filter(({ ts }) => from <= ts && ts <= to)
      .sort(compareReports),
  );
}

export const readRange = async (database: Database, range: TrackRange) =>
  (await readRanges(database, [range]))[0] ?? [];

/** A range of any length, a UTC day at a time. */
export async function* readDays(database: Database, range: TrackRange) {
  for (let from = range.from; from <= range.to;) {
    const day = { ...range, from, to: Math.min(range.to, endOfUtcDay(from)) };
    yield await readRange(database, day);
    if (day.to === range.to) return;
    const [row] = await forEachTrack<{ next: number | null }, TrackRange>(
      database,
      [day],
      rangeColumns,
      `select ${nextTsSql} as next from given`,
    );
    from = row?.next ?? Infinity;
  }
}
