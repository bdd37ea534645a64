// Finds the device behind a serial or key. It is on every report's path, so answers are cached.
import { MINUTE } from '@fleet/core/common';
import { serialKey, type Device } from '@fleet/core/fleet';
import { hashToken, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

export interface Pairing {
  vehicleId: string;
  vehicleKey: number;
  /** Epoch milliseconds; null is an open end. */
  from: number | null;
  to: number | null;
}

type Settings =
  | 'id'
  | 'serial'
  | 'protocol'
  | 'vehicleId'
  | 'cameras'
  | 'channels'
  | 'utcOffsetMin'
  | 'dialect'
  | 'speedUnit'
  | 'alarmCodes'
  | 'firmware';

export interface KnownDevice extends Pick<Device, Settings> {
  orgId: number;
  key: number;
  /** The hashes are in hex: a small Buffer that is kept holds on to its whole pool. */
  authCodeHash: string | null;
  authCodeSettled: boolean;
  /** Of its HTTP key. A change means that an admin reset the device. */
  keyHash: string;
  pairings: Pairing[];
}

declare module '@fleet/server/platform' {
  interface DeviceCaller extends KnownDevice {}
}

/** The vehicle that a record of this time belongs to, however late it arrives. */
export const pairingAt = ({ pairings }: KnownDevice, ts: number) =>
  pairings.find(({ from, to }) => (from === null || from <= ts) && (to === null || ts < to));

/** The bounds of a cache of devices. Not `max`, which takes all its memory at once. */
export const oneForEachDevice = { maxSize: 100_000, sizeCalculation: () => 1 };

export function createDirectory({ database, bus }: Platform) {
  // The time limit covers a lost bus message.
  const cache = new LRUCache<string, KnownDevice>({
    ...oneForEachDevice,
    ttl: 5 * MINUTE,
    ttlResolution: 1000,
  });
  const idsByName = new LRUCache<string, string>(oneForEachDevice);
  let changes = 0;
  bus.subscribe('deviceChanged', ({ deviceId }) => {
    changes += 1;
    cache.delete(deviceId);
  });
  bus.onResync(() => cache.clear());

  async function load(column: 'serialKey' | 'keyHash' | 'deviceId', value: string | Buffer) {
    const changesBefore = changes;
    const row = await database.unscoped
      .selectFrom('deviceDirectory as entry')
      .innerJoin('devices', (join) =>
        join.onRef('devices.orgId', '=', 'entry.orgId').onRef('devices.id', '=', 'entry.deviceId'),
      )
      .selectAll('devices')
      .select('keyHash')
      .select(
        sql<Pairing[]>`(
          select coalesce(json_agg(json_build_object(
            'vehicleId', vehicles.id, 'vehicleKey', vehicles.key,
            'from', extract(epoch from "from") * 1000, 'to', extract(epoch from "to") * 1000
          ) order by "from" desc nulls last), '[]')
          from pairings join vehicles on (vehicles.org_id, vehicles.id) = (pairings.org_id, pairings.vehicle_id)
          where pairings.org_id = devices.org_id and pairings.device_id = devices.id
        )`.as('pairings'),
      )
      .where(column, '=', value)
      .executeTakeFirst();
    if (!row) return undefined;
    const device: KnownDevice = Object.assign(row, {
      keyHash: row.keyHash.toString('hex'),
      authCodeHash: row.authCodeHash?.toString('hex') ?? null,
    });
    if (changes === changesBefore) cache.set(device.id, device);
    return device;
  }

  async function find(
    name: string,
    matches: (device: KnownDevice) => boolean,
    read: () => ReturnType<typeof load>,
  ) {
    const cached = cache.get(idsByName.get(name) ?? '');
    if (cached && matches(cached)) return cached;
    const device = await read();
    if (device) idsByName.set(name, device.id);
    return device;
  }

  return {
    byId: async (id: string) => cache.get(id) ?? load('deviceId', id),
    bySerial(serial: string) {
      const key = serialKey(serial.replaceAll('\0', ''));
      return find(
        `serial:${key}`,
        (device) => serialKey(device.serial) === key,
        () => load('serialKey', key),
      );
    },
    byKey(key: string) {
      const hash = hashToken(key);
      const hex = hash.toString('hex');
      return find(
        `key:${hex}`,
        (device) => device.keyHash === hex,
        () => load('keyHash', hash),
      );
    },
  };
}
