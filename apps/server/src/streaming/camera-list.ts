// Lists vehicles' cameras with their status and the road's latest picture.
import { MINUTE, routeUrl } from '@fleet/core/common';
import { cameras } from '@fleet/core/devices';
import { cameraRoutes, isReporting, type VehicleCameras } from '@fleet/core/streaming';
import { vehicleLabelSql } from '@fleet/server/fleet';
import {
  containsText,
  found,
  isAnyOf,
  paginate,
  type Db,
  type Organization,
  type Platform,
} from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';
import type { Video } from '@fleet/server/video';
import { sql } from 'kysely';

const STILL_PURPOSE = 'road-still';
/** A still's URL stays the same for this long, so that apps can cache it. It lasts twice that. */
const STILL_PERIOD_MS = 15 * MINUTE;

type StillClaims = [orgId: number, vehicleId: string, ts: string];

const withDevices = (db: Db) =>
  db.selectFrom('vehicles').leftJoin('devices', 'devices.vehicleId', 'vehicles.id');

const withDetails = (vehicles: ReturnType<typeof withDevices>) =>
  vehicles
    .leftJoin('cameraConditions', 'cameraConditions.deviceId', 'devices.id')
    .leftJoin('roadStills', 'roadStills.vehicleId', 'vehicles.id')
    .select(['vehicles.id as vehicleId', 'plate', 'type', 'sortKey', vehicleLabelSql().as('label')])
    .select(['devices.id as deviceId', 'cameras', 'conditions', 'roadStills.ts as stillTs']);

type Row = Awaited<ReturnType<ReturnType<typeof withDetails>['execute']>>[number];

export function serveCameraList({
  platform,
  tracking,
  video,
}: {
  platform: Platform;
  tracking: Tracking;
  video: Video;
}) {
  const { http, database, clock, signer } = platform;

  function stillOf(orgId: number, { vehicleId, stillTs: ts }: Row) {
    if (!ts) return null;
    const token = signer.signForCaching(
      STILL_PURPOSE,
      [orgId, vehicleId, ts] satisfies StillClaims,
      STILL_PERIOD_MS,
    );
    const url = platform.publicUrl() + routeUrl(cameraRoutes.still, { params: { token } });
    return { kind: 'still', url, ts } as const;
  }

  async function present(org: Organization, rows: Row[]): Promise<VehicleCameras[]> {
    const ids = rows.map(({ vehicleId }) => vehicleId);
    const [positions, blocks, posters] = await Promise.all([
      tracking.latestOfMany(org.id, ids),
      video.privacy.blocksOf(org, ids, clock.now()),
      video.clips.latestPosters(org.id, ids),
    ]);
    return rows.map((row, index) => {
      const lastReportAt = positions[index]?.lastReportAt ?? null;
      const online = isReporting({ lastReportAt }, clock.now());
      const [still, poster] = [stillOf(org.id, row), posters.get(row.vehicleId)];
      return {
        ...row,
        online,
        lastReportAt,
        cameras: cameras
          .filter((camera) => row.cameras?.includes(camera))
          .map((camera) => {
            const condition = row.conditions?.[camera] ?? 'ok';
            return {
              camera,
              status: !online ? 'offline' : condition === 'ok' ? 'online' : condition,
            };
          }),
        blockReason: blocks.get(row.vehicleId) ?? null,
        picture: poster && poster.ts > (still?.ts ?? '') ? { kind: 'clip', ...poster } : still,
      };
    });
  }

  http.route(cameraRoutes.list, async ({ db, org, query }) => {
    let matching = withDevices(db)
      .where('status', '!=', 'retired')
      .where(sql<boolean>`cardinality(cameras) > 0`);
    if (query.search)
      matching = matching.where(containsText(['name', 'plate', 'group'], query.search));
    const all = await matching
      .select(['vehicles.id', sql<number>`cardinality(cameras)`.as('cameras')])
      .execute();
    const reporting = await tracking.reportingVehicleIds(org.id);
    const online = all.map(({ id }) => id).filter((id) => reporting.has(id));
    if (query.online !== undefined) {
      const isOnline = isAnyOf('vehicles.id', online);
      matching = matching.where((is) => (query.online ? isOnline : is.not(isOnline)));
    }
    const listed = db.selectFrom(withDetails(matching).as('listed')).selectAll();
    const { items, next } = await paginate(listed, query, {
      sortKey: 'sortKey',
      vehicleId: 'vehicleId',
    });
    const cameraCount = all.reduce((sum, vehicle) => sum + vehicle.cameras, 0);
    return {
      items: await present(org, items),
      next,
      counts: { vehicles: all.length, cameras: cameraCount, online: online.length },
    };
  });

  http.route(cameraRoutes.ofVehicle, async ({ db, org, params }) => {
    const rows = await withDetails(withDevices(db)).where('vehicles.id', '=', params.id).execute();
    return found((await present(org, rows))[0], 'Vehicle');
  });

  http.route(cameraRoutes.still, async ({ params, reply }) => {
    const [orgId, vehicleId] = found(
      signer.verify<StillClaims>(STILL_PURPOSE, params.token),
      'Picture',
    );
    const still = await database
      .forOrg(orgId)
      .selectFrom('roadStills')
      .select('jpeg')
      .where('vehicleId', '=', vehicleId)
      .executeTakeFirst();
    const content = found(still, 'Picture').jpeg;
    reply.header('cache-control', `private, max-age=${STILL_PERIOD_MS / 1000}`);
    return { content };
  });
}
