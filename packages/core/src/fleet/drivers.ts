// Drivers and their dated assignments to vehicles.
import { z } from 'zod';
import {
  crudRoutes,
  daySchema,
  flagSchema,
  idSchema,
  instantSchema,
  orgIdSchema,
  pageQuery,
  requiredText,
} from '../common';

export const driverSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema,
  name: z.string(),
  licenseNo: z.string(),
  licenseExpiry: z.string(),
  consentAt: z.string().nullable(),
  currentVehicleId: z.string().nullable(),
  vehicleLabel: z.string().nullable(),
  score30d: z.number(),
  archivedAt: z.string().nullable(),
});
export type Driver = z.infer<typeof driverSchema>;

export const driverForm = z.object({
  name: requiredText(100),
  licenseNo: requiredText(50),
  licenseExpiry: daySchema,
  /** Null says that there never was a consent; a withdrawal is recorded with its own date. */
  consentAt: daySchema.nullish(),
  currentVehicleId: idSchema.nullish(),
});
export type DriverForm = z.output<typeof driverForm>;

export const driverRoutes = crudRoutes({
  path: '/drivers',
  one: 'a driver',
  many: 'drivers',
  removeVerb: 'Archive',
  write: 'manageDrivers',
  entity: driverSchema,
  filter: pageQuery.extend({
    search: z.string().max(100).optional(),
    archived: flagSchema.optional(),
  }),
  create: driverForm,
  update: driverForm.partial(),
  reads: ['drivers', 'assignments', 'scores'],
  changes: ['drivers', 'assignments', 'compliance', 'cameras'],
});

const assignmentSchema = z.object({
  id: z.string(),
  driverId: z.string(),
  driverName: z.string(),
  vehicleId: z.string(),
  vehicleLabel: z.string(),
  from: z.string(),
  to: z.string().nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentForm = z.object({
  driverId: idSchema,
  vehicleId: idSchema,
  from: instantSchema,
  to: instantSchema.nullish(),
});
export type AssignmentForm = z.output<typeof assignmentForm>;

/** An assignment takes its span from any other of the same vehicle or driver. */
export const assignmentRoutes = crudRoutes({
  path: '/assignments',
  one: 'an assignment',
  many: 'assignments, newest first',
  write: 'manageFleet',
  entity: assignmentSchema,
  filter: pageQuery.extend({ driverId: idSchema.optional(), vehicleId: idSchema.optional() }),
  create: assignmentForm,
  update: assignmentForm.partial(),
  reads: ['assignments'],
  changes: ['assignments', 'trips', 'events', 'scores', 'cameras'],
});
