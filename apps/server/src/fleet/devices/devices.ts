// Adding, changing and pairing devices.
import { MINUTE } from '@fleet/core/common';
import { cameras as allCameras } from '@fleet/core/devices';
import {
  defaultChannels,
  defaultUtcOffsetMin,
  serialKey,
  type Device,
  type DeviceForm,
} from '@fleet/core/fleet';
import {
  found,
  hashToken,
  invalid,
  randomToken,
  whenTaken,
  type Db,
  type Platform,
} from '@fleet/server/platform';
import { sql } from 'kysely';
import { requireListed, vehicleLabelSql } from '../expressions';
import type { KnownDevice } from './directory';
import { printable } from './presence';

/** A killed server leaves its connections marked open, so long silence counts as closed. */
const SILENT_CONNECTION_MS = 11 * MINUTE;

const serialTaken = whenTaken('device_directory_serial', {
  serial: 'A device with this serial number already exists',
});
const vehicleTaken = whenTaken('devices_vehicle', {
  vehicleId: 'This vehicle already has a device. Unpair that one first.',
});

const unregistered = { authCodeHash: null, authCodeSettled: false };

type DeviceChange = Partial<DeviceForm> & Partial<Pick<Device, 'alarmCodes'>>;

function checkChannels({ cameras, channels }: Pick<Device, 'cameras' | 'channels'>): void {
  if (new Set(cameras.map((camera) => channels[camera])).size < cameras.length) {
    throw invalid({ channels: 'Give each camera its own channel' });
  }
}

export function createDevices({ database, clock, bus, effects }: Platform) {
  const select = (db: Db) =>
    db
      .selectFrom('devices')
      .innerJoin('deviceStatus', 'deviceStatus.deviceId', 'devices.id')
      .leftJoin('vehicles', 'vehicles.id', 'devices.vehicleId')
      .selectAll('devices')
      .select([
        vehicleLabelSql<string | null>().as('vehicleLabel'),
        'lastSeenAt',
        sql<
          string | null
        >`case when last_seen_at > ${clock.iso(-SILENT_CONNECTION_MS)} then connected_at end`.as(
          'connectedAt',
        ),
        'clockSkewS',
        'trouble',
        'troubleAt',
        sql<
          string[]
        >`array(select code from unnest(unknown_alarm_codes) code where not alarm_codes ? code)`.as(
          'unknownAlarmCodes',
        ),
      ])
      .where('removedAt', 'is', null);

  const get = async (orgId: number, id: string) =>
    found(
      await select(database.forOrg(orgId)).where('devices.id', '=', id).executeTakeFirst(),
      'Device',
    );

  /** After a change that may have mended them. Those that remain are noted again. */
  const forgetTroubles = (db: Db, deviceId: string) =>
    db
      .updateTable('deviceStatus')
      .set({ clockSkewS: null, trouble: null, troubleAt: null })
      .where('deviceId', '=', deviceId)
      .execute();

  async function pair(
    orgId: number,
    { id: deviceId, key: deviceKey }: { id: string; key: number },
    vehicleId: string | null,
  ) {
    const db = database.forOrg(orgId);
    const now = clock.iso();
    if (vehicleId) await requireListed(db, 'vehicles', vehicleId);
    await db
      .updateTable('devices')
      .set({ vehicleId })
      .where('id', '=', deviceId)
      .execute()
      .catch(vehicleTaken);
    const earlier = await db
      .updateTable('pairings')
      .set({ to: sql`coalesce("to", ${now})` })
      .where('deviceId', '=', deviceId)
      .executeTakeFirst();
    const first = earlier.numUpdatedRows === 0n;
    if (vehicleId)
      await db
        .insertInto('pairings')
        .values({ deviceId, vehicleId, from: first ? null : now })
        .execute();
    await effects.emit('pairingChanged', { orgId, deviceId, deviceKey, vehicleId, first });
  }

  const change = (orgId: number, id: string, { vehicleId, ...form }: DeviceChange) =>
    database.transaction(async () => {
      const db = database.forOrg(orgId);
      await database.lock(`device:${id}`);
      const before = await get(orgId, id);
      const channels = { ...before.channels, ...form.channels };
      const cameras = allCameras.filter((camera) =>
        (form.cameras ?? before.cameras).includes(camera),
      );
      checkChannels({ cameras, channels });
      const key = serialKey(form.serial ?? before.serial);
      // Another serial is another unit, which has yet to register.
      const reset = key !== serialKey(before.serial) && unregistered;
      const { protocol = before.protocol } = form;
      const isOtherKind = protocol !== before.protocol;
      const { utcOffsetMin = isOtherKind ? defaultUtcOffsetMin(protocol) : before.utcOffsetMin } =
        form;
      await db
        .updateTable('devices')
        .set({ ...form, cameras, channels, utcOffsetMin, ...reset })
        .where('id', '=', id)
        .execute();
      await db
        .updateTable('deviceDirectory')
        .set({ serialKey: key })
        .where('deviceId', '=', id)
        .execute()
        .catch(serialTaken);
      if (reset || isOtherKind || utcOffsetMin !== before.utcOffsetMin)
        await forgetTroubles(db, id);
      if (vehicleId !== undefined && vehicleId !== before.vehicleId)
        await pair(orgId, before, vehicleId);
      bus.publish('deviceChanged', { deviceId: id });
    });

  async function takeAuthCode({ orgId, id }: KnownDevice, code: string, presented: boolean) {
    const authCodeHash = hashToken(code);
    const { numUpdatedRows } = await database
      .forOrg(orgId)
      .updateTable('devices')
      .set({ authCodeHash, authCodeSettled: presented })
      .where('id', '=', id)
      .where((is) =>
        presented
          ? is.or([is('authCodeHash', 'is', null), is('authCodeHash', '=', authCodeHash)])
          : is('authCodeSettled', '=', false),
      )
      .executeTakeFirst();
    if (numUpdatedRows > 0n) bus.publish('deviceChanged', { deviceId: id });
    return numUpdatedRows > 0n;
  }

  return {
    select,
    get,
    change,

    add: (orgId: number, form: DeviceForm) =>
      database.transaction(async () => {
        const db = database.forOrg(orgId);
        const { serial, protocol = 'http', firmware = '', dialect, speedUnit, vehicleId } = form;
        const { utcOffsetMin = defaultUtcOffsetMin(protocol) } = form;
        const cameras = allCameras.filter((camera) => form.cameras?.includes(camera));
        const channels = { ...defaultChannels, ...form.channels };
        checkChannels({ cameras, channels });
        const device = await db
          .insertInto('devices')
          .values({
            serial,
            protocol,
            firmware,
            dialect,
            speedUnit,
            utcOffsetMin,
            cameras,
            channels,
          })
          .returning(['id', 'key'])
          .executeTakeFirstOrThrow();
        const key = randomToken();
        await db
          .insertInto('deviceDirectory')
          .values({ deviceId: device.id, serialKey: serialKey(serial), keyHash: hashToken(key) })
          .execute()
          .catch(serialTaken);
        await db.insertInto('deviceStatus').values({ deviceId: device.id }).execute();
        if (vehicleId) await pair(orgId, device, vehicleId);
        return { ...(await get(orgId, device.id)), key };
      }),

    async rotateKey(orgId: number, id: string) {
      const db = database.forOrg(orgId);
      const key = randomToken();
      await db.updateTable('devices').set(unregistered).where('id', '=', id).execute();
      await db
        .updateTable('deviceDirectory')
        .set({ keyHash: hashToken(key) })
        .where('deviceId', '=', id)
        .execute();
      await forgetTroubles(db, id);
      bus.publish('deviceChanged', { deviceId: id });
      return { ...(await get(orgId, id)), key };
    },

    /** The row stays for the records that name it; the serial is free again. */
    async remove(orgId: number, id: string) {
      const db = database.forOrg(orgId);
      await change(orgId, id, { vehicleId: null });
      await db
        .updateTable('devices')
        .set({ removedAt: clock.iso() })
        .where('id', '=', id)
        .execute();
      await db.deleteFrom('deviceDirectory').where('deviceId', '=', id).execute();
    },

    /** Gives a JT/T 808 device its code. It may ask again until it presents one: replies get lost. */
    register: (device: KnownDevice, code: string) => takeAuthCode(device, code, false),

    /** A new or reset device has its first code adopted, since it may hold another server's. */
    async authenticate(device: KnownDevice, code: string) {
      if (device.authCodeSettled) return hashToken(code).toString('hex') === device.authCodeHash;
      return takeAuthCode(device, code, true);
    },

    async noteFirmware({ orgId, id, firmware: known }: KnownDevice, reported: string) {
      const firmware = printable(reported).trim();
      if (!firmware || firmware === known) return;
      await database
        .forOrg(orgId)
        .updateTable('devices')
        .set({ firmware })
        .where('id', '=', id)
        .execute();
      bus.publish('deviceChanged', { deviceId: id });
    },
  };
}
export type Devices = ReturnType<typeof createDevices>;
