// Daily totals, summed in the ways that reports, scores and service forecasts need them.
import { daysBetween, HOUR, MINUTE, roundTo, shiftDay } from '@fleet/core/common';
import type { DayTotals } from '@fleet/core/tracking';
import { type Db, isAnyOf, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { fleetSize } from './stored';

/** The organization's days; both are included. */
export interface DayRange {
  fromDay: string;
  toDay: string;
}

const RECENT_DAYS = 30;
/** Keeps each query short: the embedded database answers nobody else meanwhile. */
const VEHICLE_DAYS_AT_ONCE = 300_000;

const km = sql<number>`sum(meters) / 1000.0`.as('km');
const engineHours = sql<number>`sum(engine_ms)::float8 / ${HOUR}`.as('engineHours');

const within = (db: Db, { fromDay, toDay }: DayRange) =>
  db.selectFrom('dailyTotals').where('day', '>=', fromDay).where('day', '<=', toDay);

/** Both kinds of sum come from one pass over the rows, as JSON, which is quicker to read. */
const sumsIn = (db: Db, range: DayRange, vehicleKeys?: readonly number[]) =>
  db
    .with('pairs', () =>
      within(db, range)
        .$if(vehicleKeys !== undefined, (all) => all.where(isAnyOf('track', vehicleKeys ?? [])))
        .select(['track', 'driverId', sql`sum(meters)`.as('meters'), sql`sum(engine_ms)`.as('ms')])
        .groupBy(['track', 'driverId']),
    )
    .selectNoFrom([
      sql<[key: number, meters: number, engineMs: number][] | null>`(
        select json_agg(sums) from (
          select array[track, sum(meters::float8), sum(ms::float8)] as sums from pairs group by track
        ) vehicles)`.as('vehicles'),
      sql<Record<string, number> | null>`(
        select json_object_agg(driver_id, meters) from (
          select driver_id, sum(meters::float8) as meters from pairs
          where driver_id is not null group by driver_id
        ) drivers)`.as('drivers'),
    ])
    .executeTakeFirstOrThrow();

/** By vehicle key and by driver. With `vehicleKeys`, only what was driven in those counts. */
async function fleetUse(db: Db, { fromDay, toDay }: DayRange, vehicleKeys?: readonly number[]) {
  const days = daysBetween(fromDay, toDay) + 1;
  const stride = Math.min(days, Math.ceil(VEHICLE_DAYS_AT_ONCE / (await fleetSize(db))));
  const vehicles = new Map<number, { meters: number; engineMs: number }>();
  const driverMeters = new Map<string, number>();
  for (let first = 0; first < days; first += stride) {
    const last = Math.min(days, first + stride) - 1;
    const slice = { fromDay: shiftDay(fromDay, first), toDay: shiftDay(fromDay, last) };
    const sums = await sumsIn(db, slice, vehicleKeys);
    for (const [key, meters, engineMs] of sums.vehicles ?? []) {
      const before = vehicles.get(key) ?? { meters: 0, engineMs: 0 };
      vehicles.set(key, { meters: before.meters + meters, engineMs: before.engineMs + engineMs });
    }
    for (const [id, meters] of Object.entries(sums.drivers ?? {})) {
      driverMeters.set(id, (driverMeters.get(id) ?? 0) + meters);
    }
  }
  return { vehicles, driverMeters };
}

export const createTotals = ({ database }: Platform) => ({
  async kmByDriver(orgId: number, range: DayRange, driverIds?: readonly string[]) {
    let rows = within(database.forOrg(orgId), range).where('driverId', 'is not', null);
    if (driverIds) rows = rows.where(isAnyOf('driverId', driverIds));
    const sums = await rows
      .select(({ ref }) => [ref('driverId').$notNull().as('driverId'), km])
      .groupBy('driverId')
      .execute();
    return new Map(sums.map((sum) => [sum.driverId, sum.km]));
  },

  kmByDay: (orgId: number, range: DayRange, driverId: string) =>
    within(database.forOrg(orgId), range)
      .select(['day', km])
      .where('driverId', '=', driverId)
      .groupBy('day')
      .execute(),

  useOf: (orgId: number, range: DayRange, vehicleKey: number) =>
    within(database.forOrg(orgId), range)
      .where('track', '=', vehicleKey)
      .select([km, engineHours])
      .groupBy('track')
      .executeTakeFirst(),

  fleetUse: (orgId: number, range: DayRange, vehicleKeys?: readonly number[]) =>
    fleetUse(database.forOrg(orgId), range, vehicleKeys),

  /** Daily averages over the last 30 days, or since the vehicle's first use in them. */
  async recentUse(orgId: number, vehicleIds: readonly string[], today: string) {
    const range = { fromDay: shiftDay(today, 1 - RECENT_DAYS), toDay: today };
    const rows = await within(database.forOrg(orgId), range)
      .innerJoin('vehicles', 'vehicles.key', 'dailyTotals.track')
      .select(['vehicles.id', km, engineHours, sql<string>`min(day)`.as('firstDay')])
      .where(isAnyOf('vehicles.id', vehicleIds))
      .groupBy('vehicles.id')
      .execute();
    return new Map(
      rows.map((row) => {
        const days = daysBetween(row.firstDay, today) + 1;
        return [row.id, { kmPerDay: row.km / days, hoursPerDay: row.engineHours / days }];
      }),
    );
  },
});
export type Totals = ReturnType<typeof createTotals>;

export const drivingDays = (db: Db, track: number, range: DayRange) =>
  within(db, range)
    .select(['day', sql<number>`sum(meters) / 1000.0`.as('distanceKm')])
    .where('track', '=', track)
    .where('meters', '>', 0)
    .groupBy('day')
    .orderBy('day')
    .execute();

export async function dayTotals(db: Db, track: number, day: string): Promise<DayTotals> {
  const rows = await within(db, { fromDay: day, toDay: day })
    .selectAll()
    .where('track', '=', track)
    .execute();
  const sum = (field: 'meters' | 'drivingMs' | 'engineMs' | 'trips') =>
    rows.reduce((total, row) => total + row[field], 0);
  const minutes = (ms: number) => roundTo(ms / MINUTE, 1);
  return {
    distanceKm: sum('meters') / 1000,
    drivingMin: minutes(sum('drivingMs')),
    idleMin: minutes(sum('engineMs') - sum('drivingMs')),
    engineMin: minutes(sum('engineMs')),
    maxSpeedKmh: Math.max(0, ...rows.map((row) => row.maxSpeedKmh)),
    trips: sum('trips'),
  };
}
