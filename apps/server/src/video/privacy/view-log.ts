// The view log. Nothing changes or deletes an entry.
import { viewLogRoutes } from '@fleet/core/video';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { paginate, type Platform, type Tables } from '@fleet/server/platform';
import type { Insertable } from 'kysely';
import type { ClipRow } from '../schema';

type Entry = Omit<Insertable<Tables['viewLog']>, 'at' | 'orgId'>;

/** The part of an entry that names a clip. */
export const aboutClip = (
  clip: Pick<ClipRow, 'id' | 'vehicleId' | 'camera' | 'eventId' | 'startTs'>,
) => ({
  clipId: clip.id,
  vehicleId: clip.vehicleId,
  camera: clip.camera,
  eventId: clip.eventId,
  footageTs: clip.startTs,
});

export function createViewLog({ database, clock, http, live }: Platform) {
  http.route(viewLogRoutes.list, ({ db, query }) => {
    let entries = db
      .selectFrom('viewLog')
      .innerJoin('users', 'users.id', 'viewLog.userId')
      .innerJoin('vehicles', 'vehicles.id', 'viewLog.vehicleId')
      .selectAll('viewLog')
      .select([
        'users.name as userName',
        'email as userEmail',
        vehicleLabelSql().as('vehicleLabel'),
      ]);
    for (const column of ['vehicleId', 'userId', 'action'] as const) {
      if (query[column]) entries = entries.where(column, '=', query[column]);
    }
    return paginate(entries, query, { at: 'at', 'viewLog.id': 'id' }, 'desc');
  });

  return {
    /** An entry with an `id` is written once, however often it is recorded. */
    async record(orgId: number, entry: Entry) {
      const written = await database
        .forOrg(orgId)
        .insertInto('viewLog')
        .values({ ...entry, at: clock.iso() })
        .onConflict((logged) => logged.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (written) live.changed(orgId, ['viewLog']);
    },
  };
}
export type ViewLog = ReturnType<typeof createViewLog>;
