// The fleet report: use, downtime and safety over a period.
import { z } from 'zod';
import { daysBetween, daySchema, defineRoute } from '../common';

const MAX_REPORT_DAYS = 366;
export const DEFAULT_REPORT_DAYS = 30;

/** What is wrong with a period, by the end to change; null if nothing is. */
export function periodErrors(from: string, to: string): Record<string, string> | null {
  const days = daysBetween(from, to) + 1;
  if (days < 1) return { to: 'The last day must not come before the first' };
  return days > MAX_REPORT_DAYS ? { from: `Use at most ${MAX_REPORT_DAYS} days` } : null;
}

const figures = z.object({
  utilizationPct: z.number(),
  engineHours: z.number(),
  downtimeHours: z.number(),
  distanceKm: z.number(),
  /** False positives are left out. */
  events: z.number(),
  /** Null with no distance to divide by. */
  eventsPer100Km: z.number().nullable(),
});

const vehicleFiguresSchema = figures.extend({
  vehicleId: z.string(),
  label: z.string(),
  group: z.string().nullable(),
});

const driverRankSchema = figures
  .pick({ distanceKm: true, events: true, eventsPer100Km: true })
  .extend({ rank: z.number(), driverId: z.string(), name: z.string(), score: z.number() });
export type DriverRank = z.infer<typeof driverRankSchema>;

const reportSchema = figures.extend({
  from: z.string(),
  to: z.string(),
  group: z.string().nullable(),
  /** Furthest driven first. */
  vehicles: z.array(vehicleFiguresSchema),
  /** Best score first. */
  drivers: z.array(driverRankSchema),
});
export type Report = z.infer<typeof reportSchema>;

/** Both days are included. Left out, the period is the 30 days that end today. */
const reportQuery = z.object({
  from: daySchema.optional(),
  to: daySchema.optional(),
  group: z.string().max(100).optional(),
});
export type ReportQuery = z.output<typeof reportQuery>;

export const reportRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/reports',
    summary: 'Utilization, downtime, distance, events and driver ranking for a period',
    access: 'view',
    query: reportQuery,
    response: reportSchema,
    reads: ['vehicles', 'downtime', 'assignments', 'scores'],
  }),
  csv: defineRoute({
    method: 'GET',
    path: '/reports.csv',
    summary: "Export the report's vehicles or drivers, in the organization's unit",
    access: 'view',
    query: reportQuery.extend({ table: z.enum(['vehicles', 'drivers']).default('vehicles') }),
    download: 'text/csv',
  }),
};
