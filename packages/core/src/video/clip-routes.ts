// Routes for finding, requesting, playing, holding and uploading clips.
import { z } from 'zod';
import {
  daySchema,
  defineRoute,
  flagSchema,
  idParams,
  idSchema,
  instantSchema,
  listOf,
  pageQuery,
} from '../common';
import { cameraSchema, eventTypeSchema } from '../devices';
import { routePointSchema } from '../tracking';
import {
  clipKindSchema,
  clipSchema,
  clipStatusSchema,
  footageRequestForm,
  linkedClipSchema,
  MAX_CLIP_BYTES,
} from './clips';

const clipFilter = z.object({
  vehicleId: idSchema.optional(),
  driverId: idSchema.optional(),
  eventId: idSchema.optional(),
  camera: cameraSchema.optional(),
  /** An event type, or the kind of a clip. */
  type: z.union([eventTypeSchema, clipKindSchema]).optional(),
  status: clipStatusSchema.optional(),
  held: flagSchema.optional(),
  /** Days on which the footage starts, both included. */
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type ClipFilter = z.output<typeof clipFilter>;

const reads = ['clips', 'cameras'] as const;
const signed = z.object({ token: z.string().max(2000).default('') });

const clipAction = (name: string, summary: string) =>
  defineRoute({
    method: 'POST',
    path: `/clips/:id/${name}`,
    summary,
    access: 'requestVideo',
    params: idParams,
    response: clipSchema,
    changes: ['clips', 'viewLog'],
  });

export const clipRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/clips',
    summary: 'List clips, newest footage first',
    access: 'view',
    query: pageQuery.extend(clipFilter.shape),
    response: listOf(clipSchema),
    reads,
  }),
  /** Each answer carries a new link, so the app reads it once per player and never refetches. */
  read: defineRoute({
    method: 'GET',
    path: '/clips/:id',
    summary: 'Read a clip, with a short-lived address that plays it',
    access: 'view',
    params: idParams,
    response: linkedClipSchema,
  }),
  renewLink: defineRoute({
    method: 'POST',
    path: '/clip-links/:id/renew',
    summary: 'Keep an address that you are playing valid for another five minutes',
    access: 'view',
    params: idParams,
    response: z.object({ expiresAt: z.string() }),
  }),
  replay: defineRoute({
    method: 'GET',
    path: '/clips/:id/replay',
    summary: "A clip with the other cameras' clips of its request, and the vehicle's track",
    access: 'view',
    params: idParams,
    response: z.object({ clips: z.array(linkedClipSchema), track: z.array(routePointSchema) }),
    reads,
  }),
  request: defineRoute({
    method: 'POST',
    path: '/footage-requests',
    summary: 'Ask a vehicle for recorded footage',
    access: 'requestVideo',
    body: footageRequestForm,
    response: listOf(clipSchema),
    status: 201,
    changes: ['clips'],
  }),
  retry: clipAction('retry', 'Ask the vehicle again for a clip that has not arrived or is short'),
  hold: clipAction('hold', 'Exempt a clip from purging'),
  release: clipAction('release', "Release a clip's hold"),
  download: defineRoute({
    method: 'GET',
    path: '/clips/:id/download',
    summary: 'Download a clip without sound or, as an admin, exactly as it was received',
    access: 'view',
    params: idParams,
    query: z.object({ original: flagSchema.optional() }),
    download: 'video/mp4',
  }),
  media: defineRoute({
    method: 'GET',
    path: '/clip-media/:id/clip.mp4',
    summary: 'Play a clip from its signed address, with Range',
    access: 'public',
    params: idParams,
    query: signed,
    download: 'video/mp4',
  }),
  poster: defineRoute({
    method: 'GET',
    path: '/clip-media/:id/poster.mp4',
    summary: "A road clip's first frame, from its signed address",
    access: 'public',
    params: idParams,
    query: signed,
    download: 'video/mp4',
  }),
  upload: defineRoute({
    method: 'PUT',
    path: '/ingest/clips/:id',
    summary: 'Upload a clip, whole or in parts with Content-Range (202 until complete)',
    access: 'device',
    params: idParams,
    query: z.object({
      startTs: instantSchema.optional(),
      sha256: z
        .string()
        .regex(/^[0-9a-f]{64}$/i, 'Use 64 hexadecimal digits')
        .toLowerCase()
        .optional(),
    }),
    upload: { maxBytes: MAX_CLIP_BYTES },
    response: z.object({
      id: z.string(),
      status: clipStatusSchema,
      /** Bytes held from the start of the file: where the next part begins. */
      received: z.number(),
      sha256: z.string().nullable(),
    }),
  }),
};
