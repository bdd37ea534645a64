// Routes that join an event to its footage.
import { z } from 'zod';
import { defineRoute, flagSchema, idParams, SECOND } from '../common';
import { cameraSchema } from '../devices';
import { safetyEventSchema, type SafetyEvent } from '../safety';
import { routePointSchema } from '../tracking';
import { blockReasons, clipSchema, fileStem, linkedClipSchema } from '../video';

/** The speed trace covers at least this much on each side of an event. */
export const TRACE_MARGIN = 30 * SECOND;

const evidenceSchema = z.object({
  clips: z.array(linkedClipSchema),
  held: z.boolean(),
  /** The cameras of the device that was in the vehicle. */
  cameras: z.array(cameraSchema),
  /** Why its inward cameras were blocked around the event, if they were. */
  block: z.enum(blockReasons).nullable(),
  /** A minute on each side of the event, and the fix just beyond each end. */
  track: z.array(routePointSchema),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const evidenceFileName = (event: SafetyEvent) =>
  `${fileStem(event.vehicleLabel, event.ts, event.type)}.zip`;

const eventAction = (name: string, summary: string) =>
  defineRoute({
    method: 'POST',
    path: `/events/:id/${name}`,
    summary,
    access: 'requestVideo',
    params: idParams,
    response: safetyEventSchema.extend({ clips: z.array(clipSchema), held: z.boolean() }),
    changes: ['clips', 'events', 'viewLog'],
  });

export const evidenceRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/events/:id/evidence',
    summary: "An event's clips, track and hold",
    access: 'view',
    params: idParams,
    response: evidenceSchema,
    reads: ['clips', 'cameras'],
  }),
  requestExtra: eventAction('clip-request', 'Ask for 60 s before and after an event'),
  hold: eventAction('hold', 'Exempt an event and its clips from purging'),
  release: eventAction('release', "Release an event's hold"),
  export: defineRoute({
    method: 'GET',
    path: '/events/:id/export',
    summary: 'Download an incident as a ZIP: clips, PDF summary, track and SHA-256 list',
    access: 'view',
    params: idParams,
    /** Admins only: adds each clip as it was received, sound included. */
    query: z.object({ originals: flagSchema.optional() }),
    download: 'application/zip',
  }),
};
