// Holds, which exempt a clip, or an event with all its clips, from purging.
import { isAnyOf, type Platform } from '@fleet/server/platform';

export function createHolds({ database }: Platform) {
  /** Waits for a purge's batch, so that nothing is deleted after its hold was confirmed. */
  async function locked(orgId: number) {
    await database.lock(`clip-holds:${orgId}`);
    return database.forOrg(orgId);
  }

  return {
    locked,
    async isHeld({ orgId, id }: { orgId: number; id: string }): Promise<boolean> {
      const clip = await database
        .forOrg(orgId)
        .selectFrom('clips')
        .leftJoin('heldEvents', 'heldEvents.eventId', 'clips.eventId')
        .select(['held', 'heldEvents.eventId'])
        .where('clips.id', '=', id)
        .executeTakeFirst();
      return Boolean(clip?.held || clip?.eventId);
    },
    async setClip(orgId: number, id: string, held: boolean) {
      await (await locked(orgId)).updateTable('clips').set({ held }).where('id', '=', id).execute();
    },
    /** Releasing an event also releases the holds on its single clips. */
    async setEvent(orgId: number, eventId: string, held: boolean) {
      const db = await locked(orgId);
      await db.deleteFrom('heldEvents').where('eventId', '=', eventId).execute();
      if (held) await db.insertInto('heldEvents').values({ eventId }).execute();
      else await db.updateTable('clips').set({ held }).where('eventId', '=', eventId).execute();
    },
    /** Those of the events that are held, themselves or through one of their clips. */
    async heldEvents(orgId: number, eventIds: string[]): Promise<Set<string>> {
      const db = database.forOrg(orgId);
      const among = isAnyOf('eventId', eventIds);
      const held = await Promise.all([
        db.selectFrom('heldEvents').select('eventId').where(among).execute(),
        db.selectFrom('clips').select('eventId').where(among).where('held', '=', true).execute(),
      ]);
      return new Set(held.flat().flatMap(({ eventId }) => eventId ?? []));
    },
  };
}
export type Holds = ReturnType<typeof createHolds>;
