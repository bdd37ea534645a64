// The Drivers list and a driver's scorecard.
import { dayOf, MINUTE, roundTo, shiftDay, sum } from '@fleet/core/common';
import { eventTypes } from '@fleet/core/devices';
import type { Driver } from '@fleet/core/fleet';
import {
  costliestBehavior,
  per100Km,
  safetyScore,
  SCORE_DAYS,
  scoreRoutes,
  severityWeights,
  type DriverScore,
  type DrivingRecord,
} from '@fleet/core/safety';
import { containsText, paginate, type Member } from '@fleet/server/platform';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { SafetyDeps } from '../deps';
import { counted, daysEnding, tallyBy, type Scope } from './tallies';

const HISTORY_DAYS = 60;
/** With more drivers than this, the fleet's average is slow to work out and slow to change. */
const LARGE_FLEET = 500;

/** Each sorts upward, so that drivers with one score stay in the order of their names. */
const orders = {
  name: sql<number>`0::float8`,
  lowest: sql<number>`score`,
  highest: sql<number>`-score`,
};

export function serveScores({ platform, fleet, tracking }: SafetyDeps): void {
  const { http, clock } = platform;

  async function figuresUntil({ db, org }: Member, toDay: string, driverIds: string[]) {
    const period = daysEnding(toDay, org.timeZone);
    const tallies = await tallyBy(db, 'driverId', { ...period, driverIds });
    const distances = await tracking.kmByDriver(org.id, period, driverIds);
    return (id: string) => {
      const { events, weight } = tallies.get(id) ?? { events: 0, weight: 0 };
      const km = distances.get(id) ?? 0;
      return { events, km, score: safetyScore(weight, km), isActive: events > 0 || km > 0 };
    };
  }

  async function withFigures(
    member: Member,
    drivers: Pick<Driver, 'id' | 'name' | 'vehicleLabel'>[],
  ): Promise<DriverScore[]> {
    const ids = drivers.map(({ id }) => id);
    const today = clock.today(member.org.timeZone);
    const current = await figuresUntil(member, today, ids);
    const previous = await figuresUntil(member, shiftDay(today, -SCORE_DAYS), ids);
    return drivers.map(({ id, name, vehicleLabel }) => {
      const [now, before] = [current(id), previous(id)];
      return {
        driverId: id,
        name,
        vehicleLabel,
        score30d: now.score,
        trend: now.isActive && before.isActive ? roundTo(now.score - before.score, 1) : null,
        km: roundTo(now.km, 1),
        events: now.events,
        eventsPer100Km: per100Km(now.events, now.km),
      };
    });
  }

  /** Worked out from the records each time, so that a correction mends the past too. */
  async function historyOf({ db, org }: Member, driverId: string) {
    const today = clock.today(org.timeZone);
    const period = daysEnding(today, org.timeZone, HISTORY_DAYS + SCORE_DAYS);
    const events = await counted(db, { ...period, driverIds: [driverId] })
      .select(['ts', 'severity'])
      .execute();
    const weights = events.map(({ ts, severity }) => ({
      day: dayOf(Date.parse(ts), org.timeZone),
      amount: severityWeights[severity],
    }));
    const distances = (await tracking.kmByDay(org.id, period, driverId)).map(({ day, km }) => ({
      day,
      amount: km,
    }));
    // Days before a driver's first record would read as perfect ones, and their start as a fall.
    const [firstDay = today] = [...weights, ...distances.filter(({ amount }) => amount > 0)]
      .map(({ day }) => day)
      .sort();
    const days = Array.from({ length: HISTORY_DAYS + 1 }, (_, index) => {
      const day = shiftDay(today, index - HISTORY_DAYS);
      const before = shiftDay(day, -SCORE_DAYS);
      const total = (rows: typeof weights) =>
        sum(rows.filter((row) => row.day > before && row.day <= day).map((row) => row.amount));
      return { day, score: safetyScore(total(weights), total(distances)) };
    });
    return days.filter(({ day }) => day >= firstDay);
  }

  async function recordOf({ db }: Member, scope: Scope, km: number) {
    const byType = await tallyBy(db, 'type', scope);
    const tallies = eventTypes.flatMap((type) => {
      const tally = byType.get(type);
      return tally ? [{ type, ...tally }] : [];
    });
    return { km, tallies };
  }

  const largeFleets = new LRUCache<number, DrivingRecord>({ max: 1000, ttl: 5 * MINUTE });

  /** Only driving that has a driver, so that both rates measure the same thing. */
  async function fleetRecord(member: Member, period: ReturnType<typeof daysEnding>) {
    const { id: orgId } = member.org;
    const known = largeFleets.get(orgId);
    if (known) return known;
    const km = await tracking.kmByDriver(orgId, period);
    const record = await recordOf(
      member,
      { ...period, driverIds: [...km.keys()] },
      sum([...km.values()]),
    );
    if (km.size > LARGE_FLEET) largeFleets.set(orgId, record);
    return record;
  }

  http.route(scoreRoutes.list, async (context) => {
    const { db, query } = context;
    const listed = fleet.drivers
      .select(db)
      .select(orders[query.order].as('rank'))
      .where('drivers.archivedAt', query.archived ? 'is not' : 'is', null)
      .where(containsText(['drivers.name', 'licenseNo'], query.search ?? ''));
    const ranked = db
      .selectFrom(listed.as('ranked'))
      .select(['rank', 'name', 'id', 'vehicleLabel']);
    const { items, next } = await paginate(ranked, query, { rank: 'rank', name: 'name', id: 'id' });
    return { items: await withFigures(context, items), next };
  });

  http.route(scoreRoutes.read, async (context) => {
    const { org, params } = context;
    const driver = await fleet.drivers.get(org.id, params.id);
    const [figures] = (await withFigures(context, [driver])) as [DriverScore];
    const period = daysEnding(clock.today(org.timeZone), org.timeZone);
    const own = await recordOf(context, { ...period, driverIds: [driver.id] }, figures.km);
    return {
      ...figures,
      history: await historyOf(context, driver.id),
      counts: own.tallies.toSorted((a, b) => b.events - a.events),
      insight: costliestBehavior(own, await fleetRecord(context, period)),
    };
  });
}
