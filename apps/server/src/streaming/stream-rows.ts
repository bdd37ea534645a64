// Reads streams with their uplinks, and shows them as the API does.
import { DAY, routeUrl } from '@fleet/core/common';
import { streamRoutes, type Stream } from '@fleet/core/streaming';
import type { Db, Platform } from '@fleet/server/platform';
import { LOW_LATENCY_FILE, PLAIN_FILE } from './hls/answer';

export const MEDIA_PURPOSE = 'live-media';
/** A URL is checked against its stream on every request. This only caps the extensions. */
export const LONGEST_STREAM_MS = DAY;

export type MediaClaims = [orgId: number, streamId: string];

export const selectStreams = (db: Db) =>
  db
    .selectFrom('streams')
    .innerJoin('uplinks', (join) =>
      join
        .onRef('uplinks.orgId', '=', 'streams.orgId')
        .onRef('uplinks.id', '=', 'streams.uplinkId'),
    )
    .selectAll('streams')
    .select(['deviceId', 'uplinks.vehicleId', 'camera', 'state', 'codec', 'problem', 'ownerUrl']);

export const streamById = (db: Db, id: string) =>
  selectStreams(db).where('streams.id', '=', id).executeTakeFirst();

export type StreamRow = NonNullable<Awaited<ReturnType<typeof streamById>>>;

/** The time limit holds to the millisecond, whenever the sweep gets to it. */
export function endReasonOf(row: StreamRow, now: number) {
  if (row.endReason) return row.endReason;
  if (row.state === 'ended') return 'removed';
  return now >= Date.parse(row.expiresAt) ? 'time_limit' : null;
}

export function mediaPath({ signer }: Platform, row: StreamRow, file: string): string {
  const claims: MediaClaims = [row.orgId, row.id];
  const token = signer.sign(MEDIA_PURPOSE, claims, Date.parse(row.createdAt) + LONGEST_STREAM_MS);
  return routeUrl(streamRoutes.media, { params: { token, file } });
}

export function toStream(platform: Platform, row: StreamRow): Stream {
  const endReason = endReasonOf(row, platform.clock.now());
  return {
    ...row,
    url: platform.publicUrl() + mediaPath(platform, row, LOW_LATENCY_FILE),
    plainUrl: platform.publicUrl() + mediaPath(platform, row, PLAIN_FILE),
    state: endReason ? 'ended' : row.state,
    endReason,
  };
}
