// Tables of vehicles, devices and drivers. Higher features may read them, and write through the service.
import type { User } from '@fleet/core/accounts';
import type { Camera, DeviceCommand } from '@fleet/core/devices';
import type {
  AlarmDialect,
  Device,
  DeviceProtocol,
  VehicleStatus,
  VehicleType,
} from '@fleet/core/fleet';
import type { Generated } from 'kysely';

interface Tenant {
  orgId: Generated<number>;
}
interface Entity extends Tenant {
  id: Generated<string>;
}

export type Editor = Pick<User, 'name' | 'role'>;

declare module '@fleet/server/platform' {
  interface Tables {
    vehicles: Entity & {
      /** A compact stand-in for the id, for tables with very many rows. */
      key: Generated<number>;
      plate: string;
      plateKey: string;
      sortKey: string;
      name: string | null;
      type: VehicleType;
      group: string | null;
      status: VehicleStatus;
      /** The last reading entered, and when; never entered reads 0 and null. */
      readingKm: number;
      readingAt: string | null;
      createdAt: string;
      archivedAt: string | null;
    };
    vehicleUsage: Tenant & { vehicleId: string; kmSinceReading: number; engineHours: number };
    /** Time in the workshop or retired; all other time is active. */
    statusSpans: Entity & {
      vehicleId: string;
      status: VehicleStatus;
      from: string;
      to: string | null;
    };
    downtime: Entity & { vehicleId: string; from: string; to: string | null; reason: string };
    devices: Entity & {
      key: Generated<number>;
      serial: string;
      protocol: DeviceProtocol;
      vehicleId: string | null;
      cameras: Camera[];
      channels: Device['channels'];
      utcOffsetMin: number;
      dialect: AlarmDialect | null;
      alarmCodes: Generated<Device['alarmCodes']>;
      speedUnit: Device['speedUnit'];
      /** Of its JT/T 808 code, which is settled once the device has presented it. */
      authCodeHash: Buffer | null;
      authCodeSettled: Generated<boolean>;
      firmware: string;
      removedAt: string | null;
    };
    /** Global: finds a device before its organization is known, and keeps serials unique. */
    deviceDirectory: Tenant & { serialKey: string; keyHash: Buffer; deviceId: string };
    deviceStatus: Tenant & {
      deviceId: string;
      lastSeenAt: string | null;
      connectedAt: string | null;
      clockSkewS: number | null;
      trouble: string | null;
      troubleAt: string | null;
      unknownAlarmCodes: Generated<string[]>;
    };
    /** `from` is null on a device's first pairing, which covers all that came before. */
    pairings: Entity & {
      deviceId: string;
      vehicleId: string;
      from: string | null;
      to: string | null;
    };
    deviceCommands: Entity & {
      seq: Generated<number>;
      deviceId: string;
      command: DeviceCommand;
      expiresAt: string;
    };
    drivers: Entity & {
      name: string;
      licenseNo: string;
      licenseExpiry: string;
      /** The day on which the consent now in force began. */
      consentAt: string | null;
      score: Generated<number>;
      createdAt: string;
      archivedAt: string | null;
    };
    /** Held from `grantedOn` up to, and not on, `withdrawnOn`. */
    pastConsents: Entity & { driverId: string; grantedOn: string; withdrawnOn: string };
    assignments: Entity & { driverId: string; vehicleId: string; from: string; to: string | null };
  }

  interface Effects {
    /** Added, changed or archived. */
    vehicleSaved: { orgId: number; ids: string[] };
    /** Added, changed or archived, or their consent changed. */
    driverSaved: {
      orgId: number;
      ids: string[];
      /** Present when a user edited the records themselves, in the form or by import. */
      edit?: { by: Editor; changedConsents: { id: string; consentAt?: string | null }[] };
    };
    /** Who drove these vehicles may have changed from `from` until `to` (null: ever since). */
    assignmentsChanged: {
      orgId: number;
      vehicleIds: string[];
      driverIds: string[];
      from: string;
      to: string | null;
    };
    /** Removed, or corrected to another vehicle or driver. */
    assignmentRemoved: {
      orgId: number;
      vehicleId: string;
      driverId: string;
      from: string;
      to: string | null;
    };
    /** With `first`, the pairing also covers what the device recorded before. */
    pairingChanged: {
      orgId: number;
      deviceId: string;
      deviceKey: number;
      vehicleId: string | null;
      first: boolean;
    };
  }

  interface Topics {
    /** Its settings, key or pairing changed, or it was removed. */
    deviceChanged: { deviceId: string };
    commandQueued: { deviceId: string };
  }
}

const entity = `org_id integer not null,
      id uuid not null default gen_random_uuid(),
      primary key (org_id, id)`;
const belongsTo = (one: string) => `${one}_id uuid not null,
      foreign key (org_id, ${one}_id) references ${one}s`;

export const fleetMigrations = {
  '0004_fleet': `
    create table vehicles (
      ${entity},
      key serial,
      plate text not null,
      plate_key text not null,
      sort_key text not null,
      name text,
      type text not null,
      "group" text,
      status text not null,
      reading_km double precision not null,
      reading_at timestamptz,
      created_at timestamptz not null,
      archived_at timestamptz,
      unique (org_id, key)
    );
    create unique index vehicles_plate on vehicles (org_id, plate_key) where archived_at is null;
    create index vehicles_sorted on vehicles (org_id, sort_key, id);
    create table vehicle_usage (
      org_id integer not null,
      ${belongsTo('vehicle')},
      km_since_reading double precision not null,
      engine_hours double precision not null,
      primary key (org_id, vehicle_id)
    ) with (fillfactor = 50);
    create table status_spans (
      ${entity},
      ${belongsTo('vehicle')},
      status text not null,
      "from" timestamptz not null,
      "to" timestamptz
    );
    create index status_spans_vehicle on status_spans (org_id, vehicle_id);
    create table downtime (
      ${entity},
      ${belongsTo('vehicle')},
      "from" timestamptz not null,
      "to" timestamptz,
      reason text not null
    );
    create index downtime_vehicle on downtime (org_id, vehicle_id);

    create table devices (
      ${entity},
      key serial,
      serial text not null,
      protocol text not null,
      vehicle_id uuid,
      cameras text[] not null,
      channels jsonb not null,
      utc_offset_min integer not null,
      dialect text,
      alarm_codes jsonb not null default '{}',
      speed_unit text,
      auth_code_hash bytea,
      auth_code_settled boolean not null default false,
      firmware text not null,
      removed_at timestamptz,
      unique (org_id, key),
      constraint devices_vehicle unique (org_id, vehicle_id),
      foreign key (org_id, vehicle_id) references vehicles
    );
    create index devices_serial on devices (org_id, serial);
    create table device_directory (
      serial_key text constraint device_directory_serial primary key,
      key_hash bytea not null unique,
      org_id integer not null,
      device_id uuid not null unique
    );
    create table device_status (
      org_id integer not null,
      ${belongsTo('device')},
      last_seen_at timestamptz,
      connected_at timestamptz,
      clock_skew_s double precision,
      trouble text,
      trouble_at timestamptz,
      unknown_alarm_codes text[] not null default '{}',
      primary key (org_id, device_id)
    ) with (fillfactor = 50);
    create table pairings (
      ${entity},
      ${belongsTo('device')},
      ${belongsTo('vehicle')},
      "from" timestamptz,
      "to" timestamptz
    );
    create index pairings_device on pairings (org_id, device_id);
    create index pairings_vehicle on pairings (org_id, vehicle_id);
    create table device_commands (
      ${entity},
      seq bigserial,
      ${belongsTo('device')},
      command jsonb not null,
      expires_at timestamptz not null
    );
    create index device_commands_device on device_commands (org_id, device_id);

    create table drivers (
      ${entity},
      name text not null,
      license_no text not null,
      license_expiry date not null,
      consent_at date,
      score double precision not null default 100,
      created_at timestamptz not null,
      archived_at timestamptz
    );
    create index drivers_name on drivers (org_id, name, id);
    create table past_consents (
      ${entity},
      ${belongsTo('driver')},
      granted_on date not null,
      withdrawn_on date not null
    );
    create index past_consents_driver on past_consents (org_id, driver_id);
    create table assignments (
      ${entity},
      ${belongsTo('driver')},
      ${belongsTo('vehicle')},
      "from" timestamptz not null,
      "to" timestamptz
    );
    create index assignments_from on assignments (org_id, "from", id);
    create index assignments_vehicle on assignments (org_id, vehicle_id, "from");
    create index assignments_driver on assignments (org_id, driver_id, "from");`,
};
