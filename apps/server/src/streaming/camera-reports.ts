// What devices say about their cameras: each one's condition, and the road camera's still.
import { MINUTE, toIso } from '@fleet/core/common';
import { cameras } from '@fleet/core/devices';
import { MAX_STILL_BYTES, type CameraConditions } from '@fleet/core/streaming';
import { pairingAt, type KnownDevice } from '@fleet/server/fleet';
import { excluded, invalid, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export function createCameraReports({ database, clock, bus, live }: Platform) {
  // JT/T 808 devices repeat their conditions with every position.
  const known = new LRUCache<string, CameraConditions>({ max: 100_000, ttl: 5 * MINUTE });
  bus.subscribe('cameraConditionsChanged', ({ deviceId }) => known.delete(deviceId));

  return {
    async report({ id: deviceId, orgId }: KnownDevice, conditions: CameraConditions) {
      const before = known.get(deviceId);
      if (cameras.every((camera) => [undefined, before?.[camera]].includes(conditions[camera])))
        return;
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
      if (changed) {
        bus.publish('cameraConditionsChanged', { deviceId });
        live.changed(orgId, ['cameras']);
      }
      database.afterCommit(() => known.set(deviceId, { ...before, ...conditions }));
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
  };
}
