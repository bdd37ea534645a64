// The job that ends streams which may not go on, and keeps asking cameras that have gone quiet.
import { HOUR, SECOND } from '@fleet/core/common';
import type { StreamEndReason } from '@fleet/core/streaming';
import { isInward } from '@fleet/core/video';
import type { Accounts } from '@fleet/server/accounts';
import { isAnyOf, type Platform } from '@fleet/server/platform';
import type { Video } from '@fleet/server/video';
import { sql } from 'kysely';
import { LONGEST_STREAM_MS, selectStreams } from './stream-rows';
import type { Uplink, Uplinks } from './uplinks';

export const SWEEP_JOB = 'live-streams';
const NO_ANSWER_AFTER_MS = 15 * SECOND;

export function sweepStreams(
  { platform, accounts, video }: { platform: Platform; accounts: Accounts; video: Video },
  uplinks: Uplinks,
): void {
  const { database, clock, jobs, bus, effects, live } = platform;

  /** Ends the streams that may not go on; gives the uplinks that still have a viewer. */
  async function reviewStreams(orgId: number): Promise<Set<string>> {
    const db = database.forOrg(orgId);
    const running = await selectStreams(db)
      .innerJoin('devices', (join) =>
        join
          .onRef('devices.orgId', '=', 'uplinks.orgId')
          .onRef('devices.id', '=', 'uplinks.deviceId'),
      )
      .select(['devices.vehicleId as pairedTo', 'devices.cameras'])
      .where('state', '!=', 'ended')
      .where('endReason', 'is', null)
      .execute();
    const sessions = await database.unscoped
      .selectFrom('sessions')
      .select('id')
      .where(
        isAnyOf(
          'id',
          running.map(({ sessionId }) => sessionId),
        ),
      )
      .execute();
    const signedIn = new Set(sessions.map(({ id }) => id));
    const inward = running
      .filter(({ camera }) => isInward(camera))
      .map(({ vehicleId }) => vehicleId);
    const blocks = await video.privacy.blocksOf(await accounts.org(orgId), inward, clock.now());

    function reasonToEnd(stream: (typeof running)[number]): StreamEndReason | null {
      if (stream.pairedTo !== stream.vehicleId || !stream.cameras.includes(stream.camera))
        return 'removed';
      if (isInward(stream.camera) && blocks.has(stream.vehicleId)) return 'blocked';
      if (!signedIn.has(stream.sessionId)) return 'stopped';
      if (stream.expiresAt <= clock.iso()) return 'time_limit';
      return stream.watchedUntil <= clock.iso() ? 'unwatched' : null;
    }

    const watched = new Set<string>();
    for (const stream of running) {
      const endReason = reasonToEnd(stream);
      if (endReason) {
        await db.updateTable('streams').set({ endReason }).where('id', '=', stream.id).execute();
        bus.publish('uplinkChanged', { uplinkId: stream.uplinkId });
        live.changed(orgId, ['streams']);
      } else {
        watched.add(stream.uplinkId);
      }
    }
    return watched;
  }

  async function chase(uplink: Uplink & { isConnected: boolean }) {
    const { state, isConnected } = uplink;
    // Its owner died without a word.
    const wasLost = state === 'live' && !isConnected;
    const isWaiting = state === 'connecting' || state === 'reconnecting';
    if (wasLost || (isWaiting && uplink.waitingSince <= clock.iso(-NO_ANSWER_AFTER_MS))) {
      await uplinks
        .change(uplink)
        .where('state', '=', state)
        .set(
          wasLost ? { state: 'reconnecting', waitingSince: clock.iso() } : { state: 'no_answer' },
        )
        .execute();
      live.changed(uplink.orgId, ['streams']);
    }
    if (!isConnected && uplink.askAgainAt <= clock.iso()) await uplinks.askAgain(uplink);
  }

  jobs.every(SWEEP_JOB, 1.5 * SECOND, async () => {
    const open = await database.unscoped
      .selectFrom('uplinks')
      .selectAll()
      .select(sql<boolean>`(connected_until > now()) is true`.as('isConnected'))
      .where('state', '!=', 'ended')
      .execute();
    for (const orgId of new Set(open.map((uplink) => uplink.orgId))) {
      const watched = await reviewStreams(orgId);
      for (const uplink of open.filter((each) => each.orgId === orgId)) {
        await (watched.has(uplink.id) ? chase(uplink) : uplinks.endIfUnwatched(uplink));
      }
    }
  });
  for (const effect of ['assignmentsChanged', 'driverSaved', 'pairingChanged'] as const) {
    effects.on(effect, () => jobs.wake(SWEEP_JOB));
  }
  bus.subscribe('sessionsChanged', () => jobs.wake(SWEEP_JOB));

  // Who watched what stays in the view log.
  jobs.every('live-stream-expiry', HOUR, () =>
    database.unscoped
      .deleteFrom('uplinks')
      .where('state', '=', 'ended')
      .where('createdAt', '<', clock.iso(-2 * LONGEST_STREAM_MS))
      .execute(),
  );
}
