// Daily totals, summed in the ways that reports, scores and service forecasts need them.
import { daysBetween, HOUR, MINUTE, roundTo, shiftDay } from '@fleet/core/common';
import type { DayTotals } from '@fleet/core/tracking';
import { type Db, isAnyOf, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';

/** The organization's days; both are included. */
export interface DayRange {
  fromDay: string;
  toDay: string;
}

const RECENT_DAYS = 30;

const km = sql<number>`sum(metres) / 1000.0`.as('km');
const engineHours = sql<number>`sum(engine_ms)::float8 / ${HOUR}`.as('engineHours');

const within = (db: Db, { fromDay, toDay }: DayRange) =>
  db.selectFrom('dailyTotals').where('day', '>=', fromDay).where('day', '<=', toDay);

export const createTotals = ({ database }: Platform) => ({
  /** With `vehicleKeys`, only what was driven in those vehicles counts. */
  async kmByDriver(
    orgId: number,
    range: DayRange,
    driverIds?: readonly string[],
    vehicleKeys?: readonly number[],
  ) {
    let rows = within(database.forOrg(orgId), range).where('driverId', 'is not', null);
    if (driverIds) rows = rows.where(isAnyOf('driverId', driverIds));
    if (vehicleKeys) rows = rows.where(isAnyOf('track', vehicleKeys));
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

  /** By vehicle key, for the vehicles that were used. */
  async useByVehicle(orgId: number, range: DayRange, vehicleKey?: number) {
    let rows = within(database.forOrg(orgId), range);
    if (vehicleKey) rows = rows.where('track', '=', vehicleKey);
    const sums = await rows.select(['track', km, engineHours]).groupBy('track').execute();
    return new Map(sums.map(({ track, ...use }) => [track, use]));
  },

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
    .select(['day', sql<number>`sum(metres) / 1000.0`.as('distanceKm')])
    .where('track', '=', track)
    .where('metres', '>', 0)
    .groupBy('day')
    .orderBy('day')
    .execute();

export async function dayTotals(db: Db, track: number, day: string): Promise<DayTotals> {
  const rows = await within(db, { fromDay: day, toDay: day })
    .selectAll()
    .where('track', '=', track)
    .execute();
  const sum = (field: 'metres' | 'drivingMs' | 'engineMs' | 'trips') =>
    rows.reduce((total, row) => total + row[field], 0);
  const minutes = (ms: number) => roundTo(ms / MINUTE, 1);
  return {
    distanceKm: sum('metres') / 1000,
    drivingMin: minutes(sum('drivingMs')),
    idleMin: minutes(sum('engineMs') - sum('drivingMs')),
    engineMin: minutes(sum('engineMs')),
    maxSpeedKmh: Math.max(0, ...rows.map((row) => row.maxSpeedKmh)),
    trips: sum('trips'),
  };
}
