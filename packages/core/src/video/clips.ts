// Clips: their shape, states and limits.
import { z } from 'zod';
import { HOUR, idSchema, instantSchema, MINUTE, SECOND } from '../common';
import { cameraSchema, eventTypeSchema } from '../devices';

/** Footage asked for on each side of an event. */
export const EVENT_CLIP_MARGIN = 10 * SECOND;
export const EXTRA_CLIP_MARGIN = 60 * SECOND;
export const CLIP_LOST_AFTER = 24 * HOUR;
export const CLIP_LINK_LIFETIME = 5 * MINUTE;
export const MAX_FOOTAGE_MINUTES = 10;
export const MAX_CLIP_BYTES = 1024 ** 3;

export const spanAbout = (ts: number, margin: number) => ({ from: ts - margin, to: ts + margin });

const clipStatuses = ['pending', 'uploading', 'ready', 'failed'] as const;
export const clipStatusSchema = z.enum(clipStatuses);
export type ClipStatus = z.infer<typeof clipStatusSchema>;

export const clipStatusLabels: Record<ClipStatus, string> = {
  pending: 'Clip not yet available',
  uploading: 'Clip not yet available',
  ready: 'Ready',
  failed: 'Clip lost',
};

export const clipKinds = ['event', 'extra', 'request', 'live'] as const;
export const clipKindSchema = z.enum(clipKinds);
export type ClipKind = z.infer<typeof clipKindSchema>;

export const clipKindLabels: Record<ClipKind, string> = {
  event: 'Event clip',
  extra: 'Extra clip',
  request: 'Requested footage',
  live: 'Saved from live video',
};

export const clipSchema = z.object({
  id: z.string(),
  /** Shared by the cameras of one request. */
  batchId: z.string(),
  kind: clipKindSchema,
  eventId: z.string().nullable(),
  eventType: eventTypeSchema.nullable(),
  vehicleId: z.string(),
  vehicleLabel: z.string(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  camera: cameraSchema,
  /** What was asked for until the clip is ready, then what the file holds. */
  startTs: z.string(),
  durationS: z.number(),
  status: clipStatusSchema,
  /** The share that has arrived, from 0 to 1. */
  progress: z.number(),
  /** The clip has not arrived and its device is out of reach. */
  waitingForVehicle: z.boolean(),
  /** In plain words, why the last upload was refused or, once ready, how short the clip is. */
  problem: z.string().nullable(),
  /** The clip is ready but short, and its device is being asked for the whole. */
  fetchingAgain: z.boolean(),
  /** Under the consent block: listed, but neither played nor downloaded. */
  blocked: z.boolean(),
  /** Exempt from purging, by its own hold or its incident's. */
  held: z.boolean(),
  storageKey: z.string().nullable(),
  /** The file as it was received. */
  file: z
    .object({
      bytes: z.number(),
      sha256: z.string(),
      /** Its file extension: `mp4`, `h264` or `h265`. */
      container: z.string(),
      codec: z.string(),
      width: z.number(),
      height: z.number(),
      frameRate: z.number(),
      hasAudio: z.boolean(),
    })
    .nullable(),
  /** An MP4 of one frame, for road clips only. */
  posterUrl: z.string().nullable(),
  requestedAt: z.string(),
  receivedAt: z.string().nullable(),
});
export type Clip = z.infer<typeof clipSchema>;

/** With a short-lived address that plays it, if it is ready and not blocked. */
export const linkedClipSchema = clipSchema.extend({
  url: z.string().nullable(),
  linkId: z.string().nullable(),
  expiresAt: z.string().nullable(),
});
export type LinkedClip = z.infer<typeof linkedClipSchema>;

export const clipSpan = (clip: Pick<Clip, 'startTs' | 'durationS'>) => {
  const from = Date.parse(clip.startTs);
  return { from, to: from + Math.round(clip.durationS * SECOND) };
};

/** `Truck-12_20270308T161500Z_road`: safe on any file system, and sorted by vehicle and time. */
export const fileStem = (vehicleLabel: string, ts: string, subject: string) =>
  [
    vehicleLabel
      .match(/[\p{L}\p{N}]+/gu)
      ?.join('-')
      .slice(0, 40) ?? 'vehicle',
    ts.replace(/[-:]|\.\d+/g, ''),
    subject,
  ].join('_');

export function clipFileName(clip: Clip, original: boolean): string {
  const stem = fileStem(clip.vehicleLabel, clip.startTs, clip.camera);
  return original ? `${stem}_original.${clip.file?.container}` : `${stem}.mp4`;
}

export const footageRequestForm = z
  .object({
    vehicleId: idSchema,
    cameras: z.array(cameraSchema).min(1, 'Choose at least one camera').max(3),
    from: instantSchema,
    to: instantSchema,
  })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) >= SECOND, {
    path: ['to'],
    error: 'End at least a second after the start',
  })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) <= MAX_FOOTAGE_MINUTES * MINUTE, {
    path: ['to'],
    error: `Ask for at most ${MAX_FOOTAGE_MINUTES} minutes at a time`,
  });
