// What devices say about their cameras: each one's condition, and the road camera's still.
import { MINUTE, toIso } from '@fleet/core/common';
import { cameraLabels, cameras } from '@fleet/core/devices';
import { vehicleLabel } from '@fleet/core/fleet';
import { cameraStatusLabels, MAX_STILL_BYTES, type CameraConditions } from '@fleet/core/streaming';
import { oneForEachDevice, pairingAt, type Fleet, type KnownDevice } from '@fleet/server/fleet';
import type { Notices } from '@fleet/server/notices';
import { excluded, invalid, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export function createCameraReports(deps: { platform: Platform; fleet: Fleet; notices: Notices }) {
  const { fleet, notices } = deps;
  const { database, clock, bus, live } = deps.platform;
  // JT/T 808 devices repeat their conditions with every position.
  const known = new LRUCache<string, CameraConditions>({ ...oneForEachDevice, ttl: 5 * MINUTE });
  bus.subscribe('cameraConditionsChanged', ({ deviceId }) => known.delete(deviceId));

  /** At most once a day for each, since a loose cable comes and goes with every bump. */
  async function announceFaults(device: KnownDevice, conditions: CameraConditions) {
    const { id, orgId, vehicleId } = device;
    for (const camera of device.cameras) {
      const condition = conditions[camera] ?? 'ok';
      if (condition === 'ok' || !vehicleId) continue;
      const vehicle = await fleet.vehicles.get(orgId, vehicleId);
      await notices.post(orgId, {
        kind: 'device',
        severity: 'info',
        title: `${cameraStatusLabels[condition]}: ${vehicleLabel(vehicle)}`,
        body: `${cameraLabels[camera]} camera`,
        link: `/vehicles/${vehicleId}/live`,
        dedupeKey: `camera:${id}:${camera}:${condition}:${clock.today('UTC')}`,
      });
    }
  }

  async function store(device: KnownDevice, conditions: CameraConditions) {
    const { id: deviceId, orgId } = device;
    const merged = sql<CameraConditions>`camera_conditions.conditions || excluded.conditions`;
    const changed = await database
      .forOrg(orgId)
      .insertInto('cameraConditions')
      .values({ deviceId, conditions })
      .onConflict((taken) =>
        taken
          .columns(['orgId', 'deviceId'])
          .doUpdateSet({ conditions: merged })
          .where('cameraConditions.conditions', '!=', merged),
      )
      .returning('deviceId')
      .executeTakeFirst();
    if (!changed) return;
    bus.publish('cameraConditionsChanged', { deviceId });
    live.changed(orgId, ['cameras']);
    await announceFaults(device, conditions);
  }

  return {
    async report(device: KnownDevice, conditions: CameraConditions) {
      const before = known.get(device.id);
      if (cameras.every((camera) => [undefined, before?.[camera]].includes(conditions[camera])))
        return;
      // Most are all well, and a whole fleet says so when it reconnects.
      const isWell = Object.values(conditions).every((condition) => condition === 'ok');
      const save = () => store(device, conditions);
      await (isWell ? save() : database.transaction(save));
      database.afterCommit(() => known.set(device.id, { ...before, ...conditions }));
    },

    /** Keeps the newest still of the vehicle that the device was in at the time. */
    async saveStill(device: KnownDevice, jpeg: Buffer, takenAt = clock.now()) {
      if (jpeg.length > MAX_STILL_BYTES || !jpeg.subarray(0, 3).equals(JPEG_START)) {
        throw invalid({ body: 'Send a JPEG of at most 2 MB' });
      }
      const ts = Math.min(takenAt, clock.now());
      const vehicleId = pairingAt(device, ts)?.vehicleId;
      if (!vehicleId) return;
      await database
        .forOrg(device.orgId)
        .insertInto('roadStills')
        .values({ vehicleId, ts: toIso(ts), jpeg })
        .onConflict((taken) =>
          taken
            .columns(['orgId', 'vehicleId'])
            .doUpdateSet(excluded('ts', 'jpeg'))
            .where('roadStills.ts', '<=', toIso(ts)),
        )
        .execute();
      live.changed(device.orgId, ['cameras']);
    },

    /** A still is a frame of video, so it goes when clips of its age do. */
    async purgeStills(orgId: number, scope: { before: string; archivedOnly?: boolean }) {
      const db = database.forOrg(orgId);
      const archived = db.selectFrom('vehicles').select('id').where('archivedAt', 'is not', null);
      await db
        .deleteFrom('roadStills')
        .where('ts', '<', scope.before)
        .$if(Boolean(scope.archivedOnly), (old) => old.where('vehicleId', 'in', archived))
        .execute();
    },
  };
}
