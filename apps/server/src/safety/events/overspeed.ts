// Raises one overspeed event for each episode above the rule's limit, merged with the device's own.
import { MINUTE, SECOND, toIso } from '@fleet/core/common';
import { isAnyOf, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { SafetyDeps } from '../deps';
import { ruleFor } from '../rules';
import { EPISODE_MS, MAX_FIX_GAP_MS, overspeedEpisodes, type Episode } from './episodes';
import { vehicleLock, type Raise } from './raise';

const JOB = 'overspeed';
const CHECKS_PER_ROUND = 500;
/** Enough fixes on both sides of new ones to see the episode that they belong to. */
const CONTEXT_MS = EPISODE_MS + MAX_FIX_GAP_MS;
/** A device has its own limit and delay, so its report can lie a little outside the episode. */
const DEVICE_SLACK_MS = 30 * SECOND;

const episodesTouching = (db: Db, vehicleId: string, from: number, to: number) =>
  db
    .selectFrom('safetyEvents')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .where('episodeTo', '>=', toIso(from))
    .where('episodeFrom', '<=', toIso(to))
    .orderBy('episodeTo')
    .executeTakeFirst();

/** The event of the episode that a device's overspeed report is about, if there is one yet. */
export const episodeAround = (db: Db, vehicleId: string, ts: number) =>
  episodesTouching(db, vehicleId, ts - DEVICE_SLACK_MS, ts + DEVICE_SLACK_MS);

const reportedDuring = (db: Db, vehicleId: string, from: number, to: number) =>
  db
    .selectFrom('safetyEvents')
    .select('id')
    .where('vehicleId', '=', vehicleId)
    .where('type', '=', 'overspeed')
    .where('episodeTo', 'is', null)
    .where('ts', '>=', toIso(from - DEVICE_SLACK_MS))
    .where('ts', '<=', toIso(to + DEVICE_SLACK_MS))
    .orderBy('ts')
    .executeTakeFirst();

export function watchSpeeds({ platform, tracking }: SafetyDeps, raise: Raise): void {
  const { database, effects, jobs, lifecycle, live } = platform;

  async function store(orgId: number, vehicleId: string, episode: Episode, limitKmh: number) {
    const { start, to, topKmh } = episode;
    const db = database.forOrg(orgId);
    await database.lock(vehicleLock(vehicleId));
    const known =
      (await episodesTouching(db, vehicleId, start.ts, to)) ??
      (await reportedDuring(db, vehicleId, start.ts, to));
    if (!known) {
      const sensorData = { limitKmh, topSpeedKmh: topKmh, durationS: (to - start.ts) / SECOND };
      const span = { from: start.ts, to };
      return raise(orgId, { ...start, vehicleId, type: 'overspeed', sensorData, episode: span });
    }
    const episodeFrom = sql<string>`least(episode_from, ${toIso(start.ts)})`;
    const episodeTo = sql<string>`greatest(episode_to, ${toIso(to)})`;
    const topSoFar = sql`case when episode_to is not null then (sensor_data->'topSpeedKmh')::float8 end`;
    await db
      .updateTable('safetyEvents')
      .set({
        episodeFrom,
        episodeTo,
        sensorData: sql`jsonb_build_object('limitKmh', ${limitKmh}::float8) || sensor_data
          || jsonb_build_object(
            'topSpeedKmh', greatest(${topSoFar}, ${topKmh}::float8),
            'durationS', date_part('epoch', ${episodeTo} - ${episodeFrom}))`,
      })
      .where('id', '=', known.id)
      .execute();
    live.changed(orgId, ['events']);
  }

  async function check(orgId: number, vehicleId: string, from: number, to: number) {
    const limitKmh = (await ruleFor(database.forOrg(orgId), 'overspeed'))?.speedOverKmh;
    if (!limitKmh) return;
    const fixes = await tracking.fixes(orgId, vehicleId, from - CONTEXT_MS, to + CONTEXT_MS);
    for (const episode of overspeedEpisodes(fixes, limitKmh)) {
      await database.transaction(() => store(orgId, vehicleId, episode, limitKmh));
    }
  }

  // Tracking's transaction only leaves a note, so that alerts never hold up positions.
  effects.on('fixesDerived', async ({ orgId, vehicles }) => {
    const db = database.forOrg(orgId);
    const limitKmh = (await ruleFor(db, 'overspeed'))?.speedOverKmh;
    if (!limitKmh) return;
    const checks = vehicles.flatMap(({ vehicleId, fixes }) => {
      const fast = fixes.filter(({ speedKmh }) => speedKmh > limitKmh);
      const [first, last] = [fast[0], fast.at(-1)];
      return first && last ? [{ vehicleId, from: toIso(first.ts), to: toIso(last.ts) }] : [];
    });
    if (checks.length === 0) return;
    await db.insertInto('speedChecks').values(checks).execute();
    jobs.wake(JOB);
  });

  jobs.every(JOB, MINUTE, async () => {
    const all = database.unscoped;
    const checks = await all
      .selectFrom('speedChecks')
      .selectAll()
      .orderBy('seq')
      .limit(CHECKS_PER_ROUND)
      .execute();
    for (const { orgId, vehicleId, from, to } of checks) {
      if (lifecycle.stopping.aborted) return;
      await check(orgId, vehicleId, Date.parse(from), Date.parse(to));
    }
    const done = checks.map(({ seq }) => seq);
    await all.deleteFrom('speedChecks').where(isAnyOf('seq', done)).execute();
    if (checks.length === CHECKS_PER_ROUND) jobs.wake(JOB);
  });
}
