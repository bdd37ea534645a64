// Cameras saved from one live view come one by one, and are joined so that they play together.
import { SECOND, toIso } from '@fleet/core/common';
import { SAVED_LIVE_SPAN } from '@fleet/core/streaming';
import type { Platform } from '@fleet/server/platform';
import type { ClipRow } from '../schema';

type Saved = Pick<ClipRow, 'id' | 'orgId' | 'vehicleId' | 'camera' | 'startTs' | 'durationS'>;

/** The batch just saved of the same moments, if it lacks this camera. Call it in a transaction. */
export async function liveBatchOf({ database, clock }: Platform, clip: Saved): Promise<string> {
  await database.lock(`live-saves:${clip.vehicleId}`);
  const startMs = Date.parse(clip.startTs);
  const clips = database.forOrg(clip.orgId).selectFrom('clips').select(['batchId', 'camera']);
  const latest = await clips
    .where('vehicleId', '=', clip.vehicleId)
    .where('kind', '=', 'live')
    .where('startTs', '>', toIso(startMs - SAVED_LIVE_SPAN))
    .where('startTs', '<', toIso(startMs + clip.durationS * SECOND))
    .where('requestedAt', '>', clock.iso(-SAVED_LIVE_SPAN))
    .orderBy('requestedAt', 'desc')
    .executeTakeFirst();
  if (!latest) return clip.id;
  const batch = await clips.where('batchId', '=', latest.batchId).execute();
  return batch.some(({ camera }) => camera === clip.camera) ? clip.id : latest.batchId;
}
