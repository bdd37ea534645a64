// Hands over, or erases, everything that is kept about one driver.
import { toIso } from '@fleet/core/common';
import { driverSchema } from '@fleet/core/fleet';
import { personalDataRoutes } from '@fleet/core/operations';
import { zipStream, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { OperationsDeps } from './deps';

async function tripsOf(db: Db, driverId: string) {
  const startedAt = sql`to_timestamp(from_ts / 1000.0)`;
  const trips = await db
    .selectFrom('assignments')
    .innerJoin('vehicles', 'vehicles.id', 'assignments.vehicleId')
    .innerJoin('trackSegments', 'trackSegments.track', 'vehicles.key')
    .select(['plate', 'fromTs', 'toTs', 'meters', 'maxSpeedKmh'])
    .where('driverId', '=', driverId)
    .where('kind', '=', 'trip')
    .where(sql<boolean>`tstzrange(assignments."from", assignments."to") @> ${startedAt}`)
    .orderBy('fromTs')
    .execute();
  return trips.map(({ fromTs, toTs, meters, ...trip }) => ({
    ...trip,
    startTs: toIso(fromTs),
    endTs: toIso(toTs),
    distanceKm: meters / 1000,
  }));
}

export function servePersonalData({
  platform,
  fleet,
  notices,
  video,
  safety,
  compliance,
}: OperationsDeps): void {
  const { http, files } = platform;

  http.route(personalDataRoutes.export, async ({ db, org, params: { id } }) => {
    const driver = driverSchema.parse(await fleet.drivers.get(org.id, id));
    const file = await compliance.exportDriver(org.id, id);
    const records = {
      driver,
      consents: await db
        .selectFrom('pastConsents')
        .select(['grantedOn', 'withdrawnOn'])
        .where('driverId', '=', id)
        .execute(),
      assignments: await fleet.assignments
        .select(db)
        .where('driverId', '=', id)
        .orderBy('from')
        .execute(),
      trips: await tripsOf(db, id),
      ...(await safety.retention.exportDriver(org.id, id)),
      clips: await db
        .selectFrom('clips')
        .select(['id', 'camera', 'startTs', 'durationS', 'eventId'])
        .where('driverId', '=', id)
        .orderBy('startTs')
        .execute(),
      compliance: file.records,
    };
    return {
      filename: `${driver.name}.zip`,
      content: zipStream([
        ...Object.entries(records).map(([name, data]) => ({
          path: `${name}.json`,
          content: JSON.stringify(data, null, 2),
        })),
        ...file.files.map(({ key, name }) => ({
          path: `documents/${name}`,
          content: () => files.get(key),
        })),
      ]),
    };
  });

  // Each step is safe to repeat, and the name goes last: an erasure cut short can be run again.
  http.route(
    personalDataRoutes.erase,
    async ({ org, params: { id } }) => {
      await fleet.drivers.get(org.id, id);
      await fleet.drivers.archive(org.id, id);
      await video.retention.eraseDriver(org.id, id);
      await safety.retention.eraseDriver(org.id, id);
      await compliance.eraseDriver(org.id, id);
      await notices.eraseDriver(org.id, id);
      await fleet.drivers.erase(org.id, id);
    },
    { transaction: false },
  );
}
