// Keeps each driver's stored score true: on change, as they drive, and when the day turns.
import { MINUTE, SECOND, slicesOf } from '@fleet/core/common';
import { safetyScore } from '@fleet/core/safety';
import { excluded, isAnyOf, type Organization } from '@fleet/server/platform';
import type { SafetyDeps } from '../deps';
import { daysEnding, tallyBy } from './tallies';

/** Keeps each transaction short. */
const DRIVERS_PER_SLICE = 250;

export function createScores({ platform, accounts, fleet, tracking }: SafetyDeps) {
  const { database, clock, effects, jobs, live } = platform;

  /** Take it before changing a driver's events: whoever holds it last then sees every change. */
  const lock = (orgId: number, driverIds: string[]) =>
    database
      .forOrg(orgId)
      .selectFrom('drivers')
      .select(['id', 'score'])
      .where(isAnyOf('id', driverIds))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();

  /** Call it in a transaction. */
  async function refresh(org: Organization, driverIds: string[]) {
    const drivers = await lock(org.id, driverIds);
    const period = daysEnding(clock.today(org.timeZone), org.timeZone);
    const tallies = await tallyBy(database.forOrg(org.id), 'driverId', { ...period, driverIds });
    // Without events, distance makes no difference.
    const km = await tracking.kmByDriver(org.id, period, [...tallies.keys()]);
    const changed = drivers.flatMap(({ id: driverId, score: stored }) => {
      const score = safetyScore(tallies.get(driverId)?.weight ?? 0, km.get(driverId) ?? 0);
      return score === stored ? [] : [{ driverId, score }];
    });
    if (changed.length === 0) return;
    await fleet.drivers.setScores(org.id, changed);
    live.changed(org.id, ['scores']);
  }

  async function refreshInSlices(org: Organization, driverIds: string[]) {
    for (const slice of slicesOf(driverIds, DRIVERS_PER_SLICE)) {
      await database.transaction(() => refresh(org, slice));
    }
  }

  /** Has the scores worked out within seconds, outside the caller's transaction. */
  async function markStale(orgId: number, driverIds: string[]) {
    if (driverIds.length === 0) return;
    const rows = [...new Set(driverIds)].map((driverId) => ({ driverId }));
    await database.forOrg(orgId).insertInto('staleScores').values(rows).execute();
  }

  effects.on('totalsChanged', ({ orgId, driverIds }) => markStale(orgId, driverIds));

  jobs.every('stale-scores', 2 * SECOND, async () => {
    const orgs = await database.unscoped
      .selectFrom('staleScores')
      .select('orgId')
      .distinct()
      .execute();
    for (const { orgId } of orgs) {
      const db = database.forOrg(orgId);
      const stale = await db.selectFrom('staleScores').select(['seq', 'driverId']).execute();
      await refreshInSlices(await accounts.org(orgId), [
        ...new Set(stale.map((row) => row.driverId)),
      ]);
      const seen = stale.map(({ seq }) => seq);
      await db.deleteFrom('staleScores').where(isAnyOf('seq', seen)).execute();
    }
  });

  // Each organization has its own midnight, so this looks often and mostly finds nothing to do.
  jobs.every('nightly-scores', MINUTE, async () => {
    const done = await database.unscoped.selectFrom('scoreDays').selectAll().execute();
    const lastDays = new Map(done.map(({ orgId, day }) => [orgId, day]));
    for (const org of await accounts.orgs()) {
      const day = clock.today(org.timeZone);
      if (lastDays.get(org.id) === day) continue;
      const db = database.forOrg(org.id);
      await database.transaction(async () => {
        await db
          .insertInto('staleScores')
          .columns(['driverId'])
          .expression(db.selectFrom('drivers').select('id'))
          .execute();
        await db
          .insertInto('scoreDays')
          .values({ day })
          .onConflict((before) => before.column('orgId').doUpdateSet(excluded('day')))
          .execute();
      });
    }
  });

  return { lock, refresh, markStale };
}
export type Scores = ReturnType<typeof createScores>;
