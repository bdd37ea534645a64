// Sums of the events that count: all but false positives.
import { dayBounds, severities, shiftDay, toIso } from '@fleet/core/common';
import { SCORE_DAYS, severityWeights } from '@fleet/core/safety';
import { isAnyOf, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';

/** Whole days in the organization's zone, and the instants that bound them. */
export interface Period {
  fromDay: string;
  toDay: string;
  from: string;
  to: string;
}

export function daysEnding(toDay: string, timeZone: string, days = SCORE_DAYS): Period {
  const fromDay = shiftDay(toDay, 1 - days);
  const [from, to] = [dayBounds(fromDay, timeZone).from, dayBounds(toDay, timeZone).to];
  return { fromDay, toDay, from: toIso(from), to: toIso(to) };
}

export interface Scope extends Pick<Period, 'from' | 'to'> {
  vehicleIds?: string[] | undefined;
  driverIds?: string[] | undefined;
}

export interface Tally {
  events: number;
  weight: number;
}

export function counted(db: Db, { from, to, vehicleIds, driverIds }: Scope) {
  return db
    .selectFrom('safetyEvents')
    .where('ts', '>=', from)
    .where('ts', '<', to)
    .where('state', '<>', 'false_positive')
    .$if(vehicleIds !== undefined, (query) => query.where(isAnyOf('vehicleId', vehicleIds ?? [])))
    .$if(driverIds !== undefined, (query) => query.where(isAnyOf('driverId', driverIds ?? [])));
}

const weightCases = severities.map(
  (each) => sql`when ${sql.lit(each)} then ${sql.lit(severityWeights[each])}`,
);
const totalWeight = sql<number>`sum(case severity ${sql.join(weightCases, sql` `)} end)`;

export async function tallyBy(db: Db, column: 'vehicleId' | 'driverId' | 'type', scope: Scope) {
  const rows = await counted(db, scope)
    .select([sql.ref<string>(column).as('key'), totalWeight.as('weight')])
    .select(({ fn }) => fn.countAll<number>().as('events'))
    .where(column, 'is not', null)
    .groupBy(column)
    .execute();
  return new Map<string, Tally>(rows.map(({ key, ...tally }) => [key, tally]));
}
