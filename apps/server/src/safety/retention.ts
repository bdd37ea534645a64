// Removing old events, and handing over or erasing what is kept about a driver.
import { isAnyOf } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { SafetyDeps } from './deps';
import { selectNotes } from './events/log';
import type { Scores } from './scores/scores';

const PURGE_BATCH = 200;

export function createRetention({ platform, accounts, video }: SafetyDeps, scores: Scores) {
  const { database, lifecycle, live } = platform;

  /** Deletes events from before an instant, with their notes and clips, but for those on hold. */
  async function purge(orgId: number, scope: { before: string; archivedOnly?: boolean }) {
    const db = database.forOrg(orgId);
    const archived = db.selectFrom('vehicles').select('id').where('archivedAt', 'is not', null);
    const old = db
      .selectFrom('safetyEvents')
      .select(['id', 'ts', 'driverId'])
      .where('ts', '<', scope.before)
      .$if(Boolean(scope.archivedOnly), (query) => query.where('vehicleId', 'in', archived))
      .orderBy('ts')
      .orderBy('id')
      .limit(PURGE_BATCH);

    let removed = 0;
    let batch = await old.execute();
    for (let last = batch.at(-1); last && !lifecycle.stopping.aborted; last = batch.at(-1)) {
      const ids = batch.map(({ id }) => id);
      const held = await video.holds.heldEvents(orgId, ids);
      await video.retention.removeEventClips(
        orgId,
        ids.filter((id) => !held.has(id)),
      );
      removed += await database.transaction(async () => {
        // Asked again, since a hold may have been set while the files were going.
        await video.holds.locked(orgId);
        const kept = await video.holds.heldEvents(orgId, ids);
        const going = batch.filter(({ id }) => !held.has(id) && !kept.has(id));
        await db
          .deleteFrom('safetyEvents')
          .where(
            isAnyOf(
              'id',
              going.map(({ id }) => id),
            ),
          )
          .execute();
        await scores.markStale(
          orgId,
          going.flatMap(({ driverId }) => driverId ?? []),
        );
        return going.length;
      });
      batch = await old.where(sql<boolean>`(ts, id) > (${last.ts}, ${last.id})`).execute();
    }
    if (removed > 0) live.changed(orgId, ['events']);
    return removed;
  }

  const eventsOf = (orgId: number, driverId: string) =>
    database.forOrg(orgId).selectFrom('safetyEvents').where('driverId', '=', driverId);

  const exportDriver = async (orgId: number, driverId: string) => ({
    events: await eventsOf(orgId, driverId)
      .select(['id', 'vehicleId', 'ts', 'type', 'severity', 'state'])
      .select(['lat', 'lon', 'speedKmh', 'sensorData'])
      .orderBy('ts')
      .execute(),
    notes: await selectNotes(database.forOrg(orgId))
      .where((is) =>
        is('driverId', '=', driverId).or('eventId', 'in', eventsOf(orgId, driverId).select('id')),
      )
      .orderBy('seq')
      .execute(),
  });

  /** Their events stay with the vehicle. Notes go, since they may name them, unless on hold. */
  const eraseDriver = (orgId: number, driverId: string) =>
    database.transaction(async () => {
      const db = database.forOrg(orgId);
      await scores.lock(orgId, [driverId]);
      const unlinked = await db
        .updateTable('safetyEvents')
        .set({ driverId: null })
        .where('driverId', '=', driverId)
        .returning('id')
        .execute();
      await db
        .updateTable('safetyEvents')
        .set({ withheldFrom: null })
        .where('withheldFrom', '=', driverId)
        .execute();
      const ids = unlinked.map(({ id }) => id);
      const held = await video.holds.heldEvents(orgId, ids);
      const free = ids.filter((id) => !held.has(id));
      await db
        .deleteFrom('safetyLog')
        .where('action', '=', 'note')
        .where((is) => is.or([is('driverId', '=', driverId), isAnyOf('eventId', free)]))
        .execute();
      await video.clips.setEventDriver(orgId, ids, null);
      await scores.refresh(await accounts.org(orgId), [driverId]);
      live.changed(orgId, ['events', 'notes']);
    });

  return { purge, exportDriver, eraseDriver };
}
