// A vehicle's past: trips, one day's route and timeline, and its use over recent days.
import { z } from 'zod';
import { daySchema, defineRoute, idParams, listOf, pageQuery } from '../common';

const tripSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  startTs: z.string(),
  /** Null while the trip is under way. */
  endTs: z.string().nullable(),
  distanceKm: z.number(),
  idleMin: z.number(),
  maxSpeedKmh: z.number(),
  /** Google's encoded polyline, to five decimals. */
  polyline: z.string(),
  startPlaceName: z.string().nullable(),
  endPlaceName: z.string().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const routePointSchema = z.object({
  /** Epoch milliseconds. */
  ts: z.number(),
  lat: z.number(),
  lon: z.number(),
  speedKmh: z.number(),
  heading: z.number(),
  /** The way from the point before to this one is unknown. */
  afterGap: z.boolean(),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

/**
 * Trips, stops and gaps follow one another. An `idle` entry is a long spell with the engine
 * running inside the trip or stop before it, and a short `gap` can lie inside a trip too.
 */
const timelineEntrySchema = z.object({
  kind: z.enum(['trip', 'stop', 'idle', 'gap']),
  /** May lie on the day before, as `to` may on the day after. */
  from: z.string(),
  /** Null while it lasts. */
  to: z.string().nullable(),
  /** Where it began. */
  lat: z.number(),
  lon: z.number(),
  /** Counts the day's stops from 1; null for other kinds. */
  stopNumber: z.number().nullable(),
  placeName: z.string().nullable(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  /** Driven on a trip; as the crow flies over a gap. */
  distanceKm: z.number(),
  maxSpeedKmh: z.number(),
  idleMin: z.number(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const dayTotalsSchema = z.object({
  distanceKm: z.number(),
  drivingMin: z.number(),
  idleMin: z.number(),
  /** Driving and idling together. */
  engineMin: z.number(),
  maxSpeedKmh: z.number(),
  trips: z.number(),
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;

const dayHistorySchema = z.object({
  day: z.string(),
  /** The day's bounds in the organization's zone. */
  from: z.string(),
  to: z.string(),
  /** Thinned to a few thousand points that keep its shape, timing and speeds. */
  route: z.array(routePointSchema),
  timeline: z.array(timelineEntrySchema),
  totals: dayTotalsSchema,
  /** How many reports the day holds. */
  positions: z.number(),
  /** Its positions were deleted under the retention period; trips and totals remain. */
  purged: z.boolean(),
});
export type DayHistory = z.infer<typeof dayHistorySchema>;

const vehicleSummarySchema = z.object({
  day: z.string(),
  today: dayTotalsSchema,
  /** The figures below cover this many days, ending today. */
  days: z.number(),
  distanceKm: z.number(),
  engineHours: z.number(),
  utilizationPct: z.number(),
  downtimeHours: z.number(),
});

const ofVehicle = { method: 'GET', access: 'view', params: idParams } as const;
/** Today when left out. */
const dayQuery = z.object({ day: daySchema.optional() });

export const historyRoutes = {
  trips: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/trips',
    summary: 'List the trips that touch a day, oldest first',
    query: pageQuery.extend(dayQuery.shape),
    response: listOf(tripSchema),
    reads: ['trips', 'places'],
  }),
  day: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/history',
    summary: "A day's route, timeline and totals",
    query: dayQuery,
    response: dayHistorySchema,
    reads: ['trips', 'places'],
  }),
  trail: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/trail',
    summary: 'The route of the minutes before the latest position',
    query: z.object({ minutes: z.coerce.number().int().min(1).max(240).default(30) }),
    response: z.object({ route: z.array(routePointSchema) }),
    reads: ['trips'],
  }),
  drivingDays: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/driving-days',
    summary: 'List the days with driving, oldest first',
    query: z.object({ from: daySchema.optional(), to: daySchema.optional() }),
    response: z.object({ items: z.array(z.object({ day: z.string(), distanceKm: z.number() })) }),
    reads: ['trips'],
  }),
  summary: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/summary',
    summary: "Today's totals, and utilization and downtime over recent days",
    query: z.object({ days: z.coerce.number().int().min(1).max(366).default(7) }),
    response: vehicleSummarySchema,
    reads: ['trips', 'downtime'],
  }),
  gpx: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/history.gpx',
    summary: "Export a day's route as GPX",
    query: dayQuery,
    download: 'application/gpx+xml',
  }),
  csv: defineRoute({
    ...ofVehicle,
    path: '/vehicles/:id/history.csv',
    summary: "Export a day's positions as CSV",
    query: dayQuery,
    download: 'text/csv',
  }),
};
