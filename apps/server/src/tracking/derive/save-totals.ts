// Saves the daily totals of replays, writing only the rows that differ.
import { groupBy } from '@fleet/core/common';
import type { Tally } from '@fleet/core/trips';
import type { Database } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { forEachTrack, ofGiven } from '../store/bulk';
import type { Replay } from './replay';

type Row = TrackId & Omit<Tally, 'metersBySpeed'>;

export interface TotalsChange {
  metersSinceReading: number;
  engineMs: number;
  driverIds: string[];
}

const rowsOf = ({ orgId, track, tallies }: Replay): Row[] =>
  tallies
    .map(({ from, day, driverId, meters, drivingMs, engineMs, maxSpeedKmh, trips }) => ({
      orgId,
      track,
      from,
      day,
      driverId,
      meters: Math.round(meters),
      drivingMs: Math.round(drivingMs),
      // The engine runs while driving, also where the ignition was reported late.
      engineMs: Math.round(Math.max(engineMs, drivingMs)),
      maxSpeedKmh,
      trips,
    }))
    .filter((row) => row.meters > 0 || row.engineMs > 0 || row.trips > 0);

const isSame = (a: Row, b: Row) =>
  (Object.keys(a) as (keyof Row)[]).every((name) => a[name] === b[name]);

const sum = (rows: Row[], name: 'meters' | 'engineMs') =>
  rows.reduce((total, row) => total + row[name], 0);

/** Gives the new odometer figures of the tracks for which anything changed. */
export async function saveTotals(database: Database, replays: readonly Replay[]) {
  const stored = await forEachTrack<Row, Replay>(
    database,
    replays,
    {
      first_ts: ['int8', ({ totalsFrom }) => totalsFrom],
      until_ts: ['int8', ({ totalsUntil }) => totalsUntil],
    },
    `select totals.* from given cross join lateral (
       select org_id as "orgId", track, from_ts as "from", day, driver_id as "driverId", meters,
         driving_ms as "drivingMs", engine_ms as "engineMs", max_speed_kmh as "maxSpeedKmh", trips
       from daily_totals totals
       where ${ofGiven('totals')} and from_ts >= first_ts and from_ts < until_ts offset 0
     ) totals`,
  );
  const storedByTrack = groupBy(stored, ({ track }) => track);
  const written: Row[] = [];
  const removed: Row[] = [];
  const changes = new Map<number, TotalsChange>();
  for (const replay of replays) {
    const { readingTs, countedFromTs, metersSinceReading, engineMs } = replay.task;
    const [olds, news] = [storedByTrack.get(replay.track) ?? [], rowsOf(replay)];
    const added = news.filter((row) => !olds.some((old) => isSame(row, old)));
    const gone = olds.filter((old) => !news.some((row) => isSame(row, old)));
    const isNewReading = readingTs !== countedFromTs;
    if (added.length + gone.length === 0 && !isNewReading) continue;
    written.push(...added);
    removed.push(...gone.filter((old) => !added.some((row) => row.from === old.from)));
    const sinceReading = (rows: Row[]) =>
      sum(
        rows.filter((row) => row.from >= readingTs),
        'meters',
      );
    const counted = isNewReading ? 0 : metersSinceReading - sinceReading(olds);
    changes.set(replay.track, {
      metersSinceReading: Math.max(0, counted + sinceReading(news)),
      engineMs: engineMs + sum(added, 'engineMs') - sum(gone, 'engineMs'),
      driverIds: [...added, ...gone].flatMap((row) => row.driverId ?? []),
    });
  }

  await forEachTrack(
    database,
    removed,
    { from_ts: ['int8', (row) => row.from] },
    `delete from daily_totals totals using given
     where ${ofGiven('totals')} and totals.from_ts = given.from_ts`,
  );
  await forEachTrack(
    database,
    written,
    {
      from_ts: ['int8', (row) => row.from],
      day: ['date', (row) => row.day],
      meters: ['int', (row) => row.meters],
      driving_ms: ['int', (row) => row.drivingMs],
      engine_ms: ['int', (row) => row.engineMs],
      max_speed_kmh: ['float8', (row) => row.maxSpeedKmh],
      trips: ['int', (row) => row.trips],
      driver_id: ['uuid', (row) => row.driverId],
    },
    `insert into daily_totals select * from given
     on conflict (org_id, track, from_ts) do update set day = excluded.day, meters = excluded.meters,
       driving_ms = excluded.driving_ms, engine_ms = excluded.engine_ms, trips = excluded.trips,
       max_speed_kmh = excluded.max_speed_kmh, driver_id = excluded.driver_id`,
  );
  return changes;
}
