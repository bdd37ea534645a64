// Reports that wait: for their own time to come, or for their device's first pairing.
import type { Platform } from '@fleet/server/platform';
import type { TrackId } from '../schema';
import { unpackReports } from '../store/packing';
import type { Pipeline } from './pipeline';

const BATCHES_AT_ONCE = 500;

async function releaseDue({ database, clock }: Platform, pipeline: Pipeline) {
  const due = await database.unscoped
    .selectFrom('tracks')
    .select(['orgId', 'track'])
    .where('dueTs', '<=', clock.now())
    .where('track', '>', 0)
    .execute();
  await Promise.all(due.map((track) => pipeline.redeliver(track, [])));
}

/** Deletes only after the copy is on disk; a crash in between costs a harmless repeat. */
async function adoptUnpaired({ database, lifecycle }: Platform, pipeline: Pipeline) {
  // Look-ups and no joins: just after a large import, the planner would join these for minutes.
  const { rows } = await database.query<TrackId & { vehicleKey: number | null }>(
    `select org_id as "orgId", track, (
       select (select key from vehicles where (org_id, id) = (pairings.org_id, vehicle_id))
       from pairings where org_id = tracks.org_id and "from" is null
         and device_id = (select id from devices where (org_id, key) = (tracks.org_id, -track))
     ) as "vehicleKey"
     from tracks where track < 0 and exists (
       select from position_batches batches
       where (batches.org_id, batches.track) = (tracks.org_id, tracks.track) offset 0)`,
  );
  for (const { orgId, track, vehicleKey } of rows) {
    if (vehicleKey === null) continue;
    const db = database.forOrg(orgId);
    while (!lifecycle.stopping.aborted) {
      const batches = await db
        .selectFrom('positionBatches')
        .select(['seq', 'data'])
        .where('track', '=', track)
        .orderBy('seq')
        .fetch(BATCHES_AT_ONCE, 'with ties')
        .execute();
      const last = batches.at(-1);
      if (!last) break;
      await Promise.all(
        batches.map(({ data }) =>
          pipeline.redeliver({ orgId, track: vehicleKey }, unpackReports(data)),
        ),
      );
      await db
        .deleteFrom('positionBatches')
        .where('track', '=', track)
        .where('seq', '<=', last.seq)
        .execute();
    }
  }
}

export async function deliverWaiting(platform: Platform, pipeline: Pipeline) {
  await releaseDue(platform, pipeline);
  await adoptUnpaired(platform, pipeline);
}
