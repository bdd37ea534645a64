// Removes clips together with their files, in small batches. A held clip is never removed.
import type { Fleet } from '@fleet/server/fleet';
import { isAnyOf, type Platform, type Tables } from '@fleet/server/platform';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Parts } from '../uploads/parts';
import { fileKeysOf, type Vault } from '../vault';
import type { Holds } from './holds';

type Choice = (is: ExpressionBuilder<Tables, 'clips'>) => Expression<SqlBool>;

const BATCH = 200;

const isHeld: Choice = (is) =>
  is.or([
    is('held', '=', true),
    is.exists(
      is
        .selectFrom('heldEvents')
        .select('heldEvents.eventId')
        .whereRef('heldEvents.eventId', '=', 'clips.eventId'),
    ),
  ]);

/** Inward footage of any moment at which the driver was at the wheel, linked to them or not. */
const shows =
  (driverId: string): Choice =>
  (is) =>
    is('camera', '!=', 'road').and(
      is('driverId', '=', driverId).or(
        is.exists(
          is
            .selectFrom('assignments')
            .select('assignments.id')
            .where('assignments.driverId', '=', driverId)
            .whereRef('assignments.vehicleId', '=', 'clips.vehicleId')
            .where(
              sql<boolean>`tstzrange(assignments."from", assignments."to")
                && tstzrange(start_ts, start_ts + duration_s * interval '1 second')`,
            ),
        ),
      ),
    );

interface Deps {
  platform: Platform;
  fleet: Fleet;
  vault: Vault;
  parts: Parts;
  holds: Holds;
}

/** Call these outside a transaction: they return once the files are gone. */
export function createRetention({
  platform: { database, lifecycle, live },
  fleet,
  vault,
  parts,
  holds,
}: Deps) {
  async function removeBatch(orgId: number, chosen: Choice): Promise<number> {
    const db = await holds.locked(orgId);
    const clips = await db
      .selectFrom('clips')
      .select(['id', 'deviceId', 'askAt', 'storageKey', 'playKey', 'posterKey'])
      .where(chosen)
      .where((is) => is.not(isHeld(is)))
      .limit(BATCH)
      .forUpdate()
      .execute();
    const ids = clips.map(({ id }) => id);
    for (const { id: clipId, deviceId, askAt } of clips) {
      if (askAt) await fleet.commands.cancel({ id: deviceId, orgId }, { clipId });
    }
    await parts.drop(orgId, ids);
    await db.deleteFrom('clips').where(isAnyOf('id', ids)).execute();
    await vault.discard(orgId, clips.flatMap(fileKeysOf));
    return ids.length;
  }

  async function remove(orgId: number, chosen: Choice): Promise<number> {
    let removed = 0;
    for (let batch = BATCH; batch === BATCH; removed += batch) {
      // Returning early would tell the caller that all were removed.
      lifecycle.stopping.throwIfAborted();
      batch = await database.transaction(() => removeBatch(orgId, chosen));
    }
    if (removed > 0) {
      live.changed(orgId, ['clips', 'events']);
      await vault.emptyNow();
    }
    return removed;
  }

  return {
    /** Clips whose footage starts before a time. Gives their number. */
    purge: (orgId: number, { before, archivedOnly }: { before: string; archivedOnly?: boolean }) =>
      remove(orgId, (is) => {
        const isOld = is('startTs', '<', before);
        const archived = is
          .selectFrom('vehicles')
          .select('vehicles.id')
          .where('archivedAt', 'is not', null);
        return archivedOnly ? isOld.and('vehicleId', 'in', archived) : isOld;
      }),

    removeEventClips: (orgId: number, eventIds: string[]) =>
      remove(orgId, () => isAnyOf('eventId', eventIds)),

    /** Call it while the driver's assignments still stand. Their other clips lose the link. */
    async eraseDriver(orgId: number, driverId: string) {
      const db = database.forOrg(orgId);
      const removed = await remove(orgId, shows(driverId));
      const held = await db.selectFrom('clips').select('id').where(shows(driverId)).execute();
      await db
        .updateTable('clips')
        .set({ driverId: null })
        .where('driverId', '=', driverId)
        .execute();
      return { removed, held: held.length };
    },

    usage: (orgId: number) =>
      database
        .forOrg(orgId)
        .selectFrom('clips')
        .select(({ fn }) => [
          fn.countAll<number>().as('clips'),
          sql<number>`coalesce(sum(stored_bytes), 0)`.as('bytes'),
          fn.min<string | null>('startTs').as('oldestTs'),
        ])
        .where('receivedAt', 'is not', null)
        .executeTakeFirstOrThrow(),
  };
}
