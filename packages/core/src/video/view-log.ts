// The view log: who saw or took which footage, and who changed what protects it.
import { z } from 'zod';
import { defineRoute, idSchema, listOf, pageQuery } from '../common';
import { cameraSchema } from '../devices';

export const viewActionLabels = {
  live: 'Watched live',
  play: 'Played a clip',
  download: 'Downloaded a clip',
  download_original: 'Downloaded an original',
  export: 'Exported an incident',
  export_originals: 'Exported an incident with originals',
  hold: 'Placed a hold',
  release: 'Released a hold',
  block_cleared: 'Cleared a camera block',
} as const;
export type ViewAction = keyof typeof viewActionLabels;
export const viewActions = Object.keys(viewActionLabels) as ViewAction[];

const viewLogEntrySchema = z.object({
  id: z.string(),
  at: z.string(),
  action: z.enum(viewActions),
  userId: z.string(),
  userName: z.string(),
  userEmail: z.string(),
  vehicleId: z.string(),
  vehicleLabel: z.string(),
  camera: cameraSchema.nullable(),
  clipId: z.string().nullable(),
  eventId: z.string().nullable(),
  /** When the footage was recorded. */
  footageTs: z.string().nullable(),
  note: z.string().nullable(),
});
export type ViewLogEntry = z.infer<typeof viewLogEntrySchema>;

export const viewLogRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/view-log',
    summary: 'List live views, plays, downloads, holds and cleared blocks, newest first',
    access: 'managePrivacy',
    query: pageQuery.extend({
      vehicleId: idSchema.optional(),
      userId: idSchema.optional(),
      action: z.enum(viewActions).optional(),
    }),
    response: listOf(viewLogEntrySchema),
    reads: ['viewLog'],
  }),
};
