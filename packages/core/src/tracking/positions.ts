// Positions: stored ones, the latest of each vehicle, and the route that devices post them to.
import { z } from 'zod';
import { defineRoute, idParams, instantSchema, listOf, pageQuery } from '../common';
import { vehicleStates } from './state';

const positionSchema = z.object({
  deviceId: z.string(),
  vehicleId: z.string(),
  ts: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** As reported: null where the device sent none. */
  speedKmh: z.number().nullable(),
  heading: z.number().nullable(),
  ignition: z.boolean().nullable(),
});
export type Position = z.infer<typeof positionSchema>;

/** Speed, heading and ignition are worked out from movement where the device sends none. */
const latestPositionSchema = z.object({
  vehicleId: z.string(),
  state: z.enum(vehicleStates),
  ts: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  speedKmh: z.number().nullable(),
  heading: z.number().nullable(),
  ignition: z.boolean().nullable(),
  lastReportAt: z.string().nullable(),
  /** Set while the ignition is off. */
  parkedSince: z.string().nullable(),
});
export type LatestPosition = z.infer<typeof latestPositionSchema>;

const column = z.array(z.number().nullable());

/** The latest positions as columns of numbers; `applyFeed` turns them back into objects. */
const feedSchema = z.object({
  cursor: z.string(),
  serverTime: z.number(),
  /** The whole fleet, and not changes to it. */
  whole: z.boolean(),
  /** Vehicle ids by key, for the vehicles that are new since the cursor. */
  ids: z.record(z.string(), z.string()),
  removed: z.array(z.number()),
  key: z.array(z.number()),
  /** Milliseconds before `serverTime`. */
  reportAge: column,
  /** Milliseconds before the last report. */
  fixAge: column,
  parkedAge: column,
  lat: column,
  lon: column,
  speedKmh: column,
  heading: column,
  /** 1 or 0. */
  ignition: column,
});
export type Feed = z.infer<typeof feedSchema>;

const sinceQuery = z.object({ since: z.string().max(100).optional() });

export const MAX_POSITIONS_PER_POST = 5000;

const ingestResultSchema = z.object({
  stored: z.number(),
  duplicates: z.number(),
  discarded: z.number(),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

export const positionRoutes = {
  latest: defineRoute({
    method: 'GET',
    path: '/positions/latest',
    summary: "Every vehicle's latest position, or the changes since a cursor",
    access: 'view',
    query: sinceQuery,
    response: z.object({
      items: z.array(latestPositionSchema),
      removed: z.array(z.string()),
      cursor: z.string(),
      serverTime: z.string(),
    }),
    reads: ['positions'],
  }),
  feed: defineRoute({
    method: 'GET',
    path: '/positions/feed',
    summary: 'The latest positions in the compact form that the map polls',
    access: 'view',
    query: sinceQuery,
    response: feedSchema,
    reads: ['positions'],
  }),
  list: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/positions',
    summary: "List a vehicle's stored positions, oldest first; both ends are included",
    access: 'view',
    params: idParams,
    query: pageQuery.extend({ from: instantSchema.optional(), to: instantSchema.optional() }),
    response: listOf(positionSchema),
    reads: ['trips'],
  }),
  ingest: defineRoute({
    method: 'POST',
    path: '/ingest/positions',
    summary: 'Store up to 5,000 positions: {ts, lat, lon, speedKmh?, heading?, ignition?}',
    access: 'device',
    // Each position is checked on its own, so that a bad one never sinks the rest.
    body: z.object({ positions: z.array(z.unknown(), 'Send a list of positions') }),
    response: ingestResultSchema,
  }),
};
