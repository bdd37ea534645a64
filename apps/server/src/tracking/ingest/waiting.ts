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
  const { rows } = await database.query<TrackId & { vehicleKey: number }>(
    `select tracks.org_id as "orgId", track, vehicles.key as "vehicleKey" from tracks
     join devices on devices.org_id = tracks.org_id and devices.key = -track
     join pairings on (pairings.org_id, pairings.device_id) = (devices.org_id, devices.id)
     join vehicles on (vehicles.org_id, vehicles.id) = (pairings.org_id, pairings.vehicle_id)
     where track < 0 and pairings."from" is null and exists (
       select from position_batches batches
       where (batches.org_id, batches.track) = (tracks.org_id, tracks.track))`,
  );
  for (const { orgId, track, vehicleKey } of rows) {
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
