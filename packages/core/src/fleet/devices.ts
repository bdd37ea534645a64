// Devices: shape, form and routes.
import { z } from 'zod';
import {
  crudRoutes,
  defineRoute,
  idParams,
  idSchema,
  orgIdSchema,
  pageQuery,
  requiredText,
} from '../common';
import { cameraSchema, eventTypeSchema } from '../devices';

export const deviceProtocols = ['http', 'osmand', 'jt808', 'teltonika'] as const;
const deviceProtocolSchema = z.enum(deviceProtocols);
export type DeviceProtocol = z.infer<typeof deviceProtocolSchema>;

/** Regional variants of the JT/T 808 safety items, which number their alarms differently. */
export const alarmDialects = ['jiangsu', 'guangdong', 'sichuan', 'hunan'] as const;
export type AlarmDialect = (typeof alarmDialects)[number];

/** Only JT/T 808 sends its times without a zone. Its standard says UTC+8. */
export const defaultUtcOffsetMin = (protocol: DeviceProtocol) => (protocol === 'jt808' ? 480 : 0);

/** OsmAnd senders disagree on the unit of speed. */
export const speedUnits = ['knots', 'mps', 'kmh'] as const;

/** JT/T 808 pads serials with zeros to 12 or 20 digits, so leading zeros tell nothing apart. */
export const serialKey = (serial: string) => serial.replace(/^0+(?=\d+$)/, '').toUpperCase();

const channel = z.int().min(1).max(255);
const channelsSchema = z.object({ road: channel, cabin: channel, dms: channel });
export const defaultChannels = { road: 1, cabin: 2, dms: 3 };

/** An admin's meaning for alarm codes that the protocol's tables lack. */
const alarmCodesSchema = z
  .record(z.string().max(40), z.union([eventTypeSchema, z.literal('ignore')]))
  .refine((codes) => Object.keys(codes).length <= 200, 'Map at most 200 codes');

const deviceSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema,
  serial: z.string(),
  protocol: deviceProtocolSchema,
  vehicleId: z.string().nullable(),
  vehicleLabel: z.string().nullable(),
  cameras: z.array(cameraSchema),
  channels: channelsSchema,
  utcOffsetMin: z.number(),
  dialect: z.enum(alarmDialects).nullable(),
  speedUnit: z.enum(speedUnits).nullable(),
  alarmCodes: alarmCodesSchema,
  firmware: z.string(),
  /** Any message, heartbeats included. */
  lastSeenAt: z.string().nullable(),
  /** Set while a JT/T 808 or Teltonika device holds a connection. */
  connectedAt: z.string().nullable(),
  /** Device time minus arrival time of its newest report, in seconds. */
  clockSkewS: z.number().nullable(),
  /** What last went wrong, in plain words, until it is mended or a day of reports has followed. */
  trouble: z.string().nullable(),
  troubleAt: z.string().nullable(),
  unknownAlarmCodes: z.array(z.string()),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceForm = z.object({
  serial: requiredText(64).regex(/^[\x21-\x7e]*$/, 'Use letters, digits and signs, with no spaces'),
  protocol: deviceProtocolSchema.optional(),
  vehicleId: idSchema.nullish(),
  cameras: z.array(cameraSchema).max(3).optional(),
  channels: channelsSchema.partial().optional(),
  utcOffsetMin: z.int().min(-720).max(840).optional(),
  /** Null reads the variant from each message. */
  dialect: z.enum(alarmDialects).nullish(),
  /** Null takes the unit that is usual for each form of the OsmAnd protocol. */
  speedUnit: z.enum(speedUnits).nullish(),
  firmware: z.string().trim().max(100).optional(),
});
export type DeviceForm = z.output<typeof deviceForm>;

const deviceWithKey = deviceSchema.extend({ key: z.string() });

const crud = crudRoutes({
  path: '/devices',
  one: 'a device',
  many: 'devices',
  write: 'manageFleet',
  entity: deviceSchema,
  filter: pageQuery.extend({
    search: z.string().max(100).optional(),
    vehicleId: idSchema.optional(),
  }),
  create: deviceForm,
  update: deviceForm.partial(),
  reads: ['devices'],
  changes: ['devices', 'vehicles', 'cameras'],
});

export const deviceRoutes = {
  ...crud,
  create: defineRoute({ ...crud.create, response: deviceWithKey }),
  rotateKey: defineRoute({
    method: 'POST',
    path: '/devices/:id/rotate-key',
    summary: "Replace a device's key, and let it register anew",
    access: 'manageFleet',
    params: idParams,
    response: deviceWithKey,
    changes: ['devices'],
  }),
  mapAlarmCodes: defineRoute({
    method: 'PUT',
    path: '/devices/:id/alarm-codes',
    summary: "Say what a device's unknown alarm codes mean",
    access: 'manageRules',
    params: idParams,
    body: z.object({ alarmCodes: alarmCodesSchema }),
    response: deviceSchema,
    changes: ['devices'],
  }),
  endpoints: defineRoute({
    method: 'GET',
    path: '/device-endpoints',
    summary: 'Where devices reach this server',
    access: 'view',
    response: z.object({
      url: z.string(),
      host: z.string(),
      jt808Port: z.number().nullable(),
      teltonikaPort: z.number().nullable(),
      tls: z.boolean(),
    }),
  }),
};
