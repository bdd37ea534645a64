// Drivers' scores as the Drivers list and Driver Detail show them.
import { z } from 'zod';
import { defineRoute, flagSchema, idParams, listOf, pageQuery } from '../common';
import { eventTypeSchema } from '../devices';

const driverScoreSchema = z.object({
  driverId: z.string(),
  name: z.string(),
  vehicleLabel: z.string().nullable(),
  score30d: z.number(),
  /** Points gained since 30 days ago; null when either period has no driving and no events. */
  trend: z.number().nullable(),
  km: z.number(),
  events: z.number(),
  eventsPer100Km: z.number().nullable(),
});
export type DriverScore = z.infer<typeof driverScoreSchema>;

const scorecardSchema = driverScoreSchema.extend({
  /** The 30-day score as it stands at the end of each day since their first record, oldest first. */
  history: z.array(z.object({ day: z.string(), score: z.number() })),
  counts: z.array(z.object({ type: eventTypeSchema, events: z.number() })),
  insight: z
    .object({
      type: eventTypeSchema,
      events: z.number(),
      points: z.number(),
      per100Km: z.number().nullable(),
      fleetPer100Km: z.number().nullable(),
    })
    .nullable(),
});
export type Scorecard = z.infer<typeof scorecardSchema>;

export const scoreOrders = ['name', 'lowest', 'highest'] as const;

export const scoreRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/driver-scores',
    summary: 'List drivers with their 30-day score and its trend',
    access: 'view',
    query: pageQuery.extend({
      search: z.string().max(100).optional(),
      archived: flagSchema.optional(),
      order: z.enum(scoreOrders).default('lowest'),
    }),
    response: listOf(driverScoreSchema),
    reads: ['scores', 'drivers', 'assignments'],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/drivers/:id/scorecard',
    summary: "A driver's score, its history, counts per type and an insight",
    access: 'view',
    params: idParams,
    response: scorecardSchema,
    reads: ['scores', 'drivers', 'assignments'],
  }),
};
