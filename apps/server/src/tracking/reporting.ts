// Which vehicles of a whole fleet are reporting, without the cost of their full positions.
import { OFFLINE_AFTER_MS } from '@fleet/core/tracking';
import type { Db } from '@fleet/server/platform';
import { sql } from 'kysely';
import { MARKER_BYTES, unpackMarker } from './ingest/marker';

export async function reportingVehicleIds(db: Db, now: number): Promise<Set<string>> {
  const { ids, markers } = await db
    .selectFrom('tracks')
    .select([
      sql<string[] | null>`json_agg(vehicle_id order by track)`.as('ids'),
      sql<string | null>`encode(string_agg(marker, '' order by track), 'base64')`.as('markers'),
    ])
    .where('track', '>', 0)
    .where('marker', 'is not', null)
    .executeTakeFirstOrThrow();
  const packed = Buffer.from(markers ?? '', 'base64');
  const silenceOf = (row: number) => now - unpackMarker(packed, row * MARKER_BYTES).lastReportAt;
  return new Set(ids?.filter((_, row) => silenceOf(row) <= OFFLINE_AFTER_MS));
}
