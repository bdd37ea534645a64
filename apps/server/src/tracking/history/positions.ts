// A page of a vehicle's stored positions.
import { type Parsed, toIso } from '@fleet/core/common';
import type { Position, positionRoutes } from '@fleet/core/tracking';
import { hasFix } from '@fleet/core/trips';
import {
  type Db,
  decodeCursor,
  encodeCursor,
  invalid,
  isAnyOf,
  type Platform,
} from '@fleet/server/platform';
import type { StoredReport } from '../store/packing';
import { readDays } from '../store/reading';
import type { VehicleTrack } from './stored';

/** A page starts at a time, after skipping as many positions as were already given for it. */
function startOf(cursor: string) {
  const [ts, skip] = decodeCursor(cursor, 2).map(Number);
  if (ts === undefined || skip === undefined || ![ts, skip].every(isCount)) {
    throw invalid({ cursor: 'Use the "next" value of the previous page' });
  }
  return { ts, skip };
}
const isCount = (value: number) => Number.isSafeInteger(value) && value >= 0;

export async function positionsPage(
  { database }: Platform,
  db: Db,
  vehicle: VehicleTrack,
  query: Parsed<typeof positionRoutes.list, 'query'>,
) {
  const first = query.from ? Date.parse(query.from) : 0;
  const to = Date.parse(query.to ?? '3000');
  if (to < first) throw invalid({ to: 'The end must come after the start' });
  const start = query.cursor ? startOf(query.cursor) : { ts: first, skip: 0 };
  const from = Math.max(start.ts, vehicle.sealedBefore);
  const end = start.skip + query.limit;

  let fixes: (StoredReport & { lat: number; lon: number })[] = [];
  for await (const day of readDays(database, { ...vehicle, from, to })) {
    fixes = fixes.concat(day.filter(hasFix));
    if (fixes.length > end) break;
  }
  const page = fixes.slice(start.skip, end);
  const devices = await db
    .selectFrom('devices')
    .select(['key', 'id'])
    .where(isAnyOf('key', [...new Set(page.map(({ device }) => device))]))
    .execute();
  const deviceIds = new Map(devices.map(({ key, id }) => [key, id]));
  const nextTs = fixes[end]?.ts;
  return {
    items: page.map(({ device, ts, ...values }): Position => ({
      deviceId: deviceIds.get(device) ?? '',
      vehicleId: vehicle.vehicleId,
      ts: toIso(ts),
      ...values,
    })),
    next:
      nextTs === undefined
        ? null
        : encodeCursor([nextTs, end - fixes.findIndex(({ ts }) => ts === nextTs)]),
  };
}
