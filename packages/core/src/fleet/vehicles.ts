// Vehicles: shape, form and routes.
import { z } from 'zod';
import {
  crudRoutes,
  defineRoute,
  flagSchema,
  idSchema,
  optionalText,
  orgIdSchema,
  pageQuery,
  requiredText,
} from '../common';

export const vehicleTypes = ['car', 'van', 'truck', 'bus', 'other'] as const;
export const vehicleTypeSchema = z.enum(vehicleTypes);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const vehicleStatuses = ['active', 'in_service', 'retired'] as const;
const vehicleStatusSchema = z.enum(vehicleStatuses);
export type VehicleStatus = z.infer<typeof vehicleStatusSchema>;

export const vehicleStatusLabels = {
  active: 'Active',
  in_service: 'In workshop',
  retired: 'Retired',
} as const;

/** Plates compare without case, spaces or hyphens. */
export const plateKey = (plate: string) =>
  plate
    .normalize('NFKC')
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();

export const vehicleLabel = (vehicle: { plate: string; name: string | null }) =>
  vehicle.name ?? vehicle.plate;

const vehicleSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema,
  plate: z.string(),
  name: z.string().nullable(),
  type: vehicleTypeSchema,
  group: z.string().nullable(),
  status: vehicleStatusSchema,
  odometerKm: z.number(),
  engineHours: z.number(),
  deviceId: z.string().nullable(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  archivedAt: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleForm = z.object({
  plate: requiredText(32).refine((plate) => plateKey(plate) !== '', 'Required'),
  type: vehicleTypeSchema,
  name: optionalText(100),
  group: optionalText(100),
  status: vehicleStatusSchema.optional(),
  /** A new reading; distance driven from now on adds to it. */
  odometerKm: z.number('Enter a number').min(0).max(10_000_000).optional(),
});
export type VehicleForm = z.output<typeof vehicleForm>;

const vehicleBody = vehicleForm.extend({
  /** Pairs that device, in place of the present one; null unpairs. */
  deviceId: idSchema.nullish(),
});

export const vehicleRoutes = {
  ...crudRoutes({
    path: '/vehicles',
    one: 'a vehicle',
    many: 'vehicles',
    removeVerb: 'Archive',
    write: 'manageFleet',
    entity: vehicleSchema,
    filter: pageQuery.extend({
      search: z.string().max(100).optional(),
      type: vehicleTypeSchema.optional(),
      group: z.string().max(100).optional(),
      status: vehicleStatusSchema.optional(),
      archived: flagSchema.optional(),
    }),
    create: vehicleBody,
    update: vehicleBody.partial(),
    reads: ['vehicles', 'assignments', 'drivers'],
    changes: ['vehicles', 'devices', 'assignments', 'downtime', 'positions', 'compliance'],
  }),
  groups: defineRoute({
    method: 'GET',
    path: '/vehicle-groups',
    summary: 'List the groups in use',
    access: 'view',
    response: z.object({ items: z.array(z.object({ name: z.string(), vehicles: z.number() })) }),
    reads: ['vehicles'],
  }),
};
