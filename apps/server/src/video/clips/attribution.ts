// Keeps each clip's driver right. An event's clips follow the event, which may name nobody.
import { isAnyOf, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';

export function createAttribution({ database, effects, live }: Platform) {
  effects.on('assignmentsChanged', async ({ orgId, vehicleIds, from, to }) => {
    const { numUpdatedRows } = await database
      .forOrg(orgId)
      .updateTable('clips')
      .set((row) => ({
        driverId: row
          .selectFrom('assignments')
          .select('assignments.driverId')
          .whereRef('assignments.vehicleId', '=', 'clips.vehicleId')
          .whereRef('assignments.from', '<=', 'clips.startTs')
          .where(sql<boolean>`coalesce(assignments."to", 'infinity') > clips.start_ts`)
          .limit(1),
      }))
      .where(isAnyOf('vehicleId', vehicleIds))
      .where('eventId', 'is', null)
      .where('startTs', '>=', from)
      .where('startTs', '<', to ?? 'infinity')
      .executeTakeFirst();
    if (numUpdatedRows > 0) live.changed(orgId, ['clips']);
  });

  return {
    async setEventDriver(orgId: number, eventIds: string[], driverId: string | null) {
      await database
        .forOrg(orgId)
        .updateTable('clips')
        .set({ driverId })
        .where(isAnyOf('eventId', eventIds))
        .execute();
      live.changed(orgId, ['clips']);
    },
  };
}
