// Keeps trips and totals following their positions, and repairs them when their context changes.
import { SECOND } from '@fleet/core/common';
import { type DayAt, daysIn } from '@fleet/core/trips';
import type { Fleet } from '@fleet/server/fleet';
import type { Platform } from '@fleet/server/platform';
import { Gauge } from 'prom-client';
import type { TrackId } from '../schema';
import { inSlices } from '../store/slices';
import { deriveSlice } from './slice';

export const DERIVE_JOB = 'derive-trips';
const TRACKS_PER_SLICE = 150;
/** A round costs much the same for one report a vehicle as for ten, so busy rounds are spaced out. */
const REST_PER_WORK = 4;
const LONGEST_REST_MS = 3.5 * SECOND;
const FOREVER = Number.MAX_SAFE_INTEGER;

export function createDeriver(deps: { platform: Platform; fleet: Fleet }) {
  const { platform } = deps;
  const { database, clock, effects, jobs, lifecycle, metrics } = platform;

  // Only ever inserts, so that a user's change never waits for a derivation under way.
  const repair = (orgId: number, from: number, to: number, vehicleIds?: string[]) =>
    database.query(
      `insert into track_changes (org_id, track, from_ts, to_ts)
       select org_id, track, $2, $3 from tracks
       where org_id = $1 and track > 0 and seq > 0 and ($4::uuid[] is null or vehicle_id = any($4))`,
      [orgId, Math.max(0, from), to, vehicleIds],
    );
  effects.on('timeZoneChanged', ({ orgId }) => repair(orgId, 0, FOREVER));
  effects.on('assignmentsChanged', ({ orgId, vehicleIds, from, to }) =>
    repair(orgId, Date.parse(from), to ? Date.parse(to) : FOREVER, vehicleIds),
  );
  // It may have a new odometer reading.
  effects.on('vehicleSaved', ({ orgId, ids }) => repair(orgId, clock.now(), clock.now(), ids));

  const roundSeconds = new Gauge({
    name: 'fleet_derive_round_seconds',
    help: 'How long the last round over all changed vehicles took',
    registers: [metrics],
  });

  // Comparing every track is skipped for as long as no commit follows a look that found nothing.
  let quietAtCommits: number | undefined;
  async function changedTracks() {
    const counted = await database.query<{ sum: number }>('select sum(seq) from track_heads');
    const commits = counted.rows[0]?.sum;
    const { rows } = await database.query<TrackId>(
      `select org_id as "orgId", track from tracks left join track_progress progress using (org_id, track)
       where $2 and track > 0 and tracks.seq > coalesce(progress.seq, 0)
       union select org_id, track from track_changes where from_ts <= $1
       order by 1, 2`,
      [clock.now(), commits !== quietAtCommits],
    );
    if (rows.length === 0) quietAtCommits = commits;
    return rows;
  }

  /** Gives every changed track one turn, and says whether any has work left. */
  async function round(): Promise<boolean> {
    const changed = await changedTracks();
    const zones = new Map<string, DayAt>();
    const daysOf = (zone: string) => {
      const days = zones.get(zone) ?? daysIn(zone);
      zones.set(zone, days);
      return days;
    };
    let hasMore = false;
    await inSlices(platform, changed, TRACKS_PER_SLICE, async (tracks) => {
      const left = await deriveSlice(deps, tracks, daysOf);
      database.afterCommit(() => (hasMore ||= left));
    });
    return hasMore && !lifecycle.stopping.aborted;
  }

  let restUntil = 0;
  jobs.every(DERIVE_JOB, SECOND / 2, async () => {
    const startedAt = performance.now();
    if (startedAt < restUntil) return;
    const hasMore = await round();
    const workMs = performance.now() - startedAt;
    roundSeconds.set(workMs / SECOND);
    if (hasMore) jobs.wake(DERIVE_JOB);
    else restUntil = performance.now() + Math.min(workMs * REST_PER_WORK, LONGEST_REST_MS);
  });

  return {
    /** Resolves once everything stored so far shows in trips and totals. */
    deriveAll: () =>
      jobs.instead(DERIVE_JOB, async () => {
        while (await round());
      }),
  };
}
