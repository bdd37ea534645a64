// Each vehicle's cameras: whether they can be watched, and the road camera's latest picture.
import { z } from 'zod';
import { defineRoute, flagSchema, idParams, instantSchema, listOf, pageQuery } from '../common';
import { cameraSchema, type Camera } from '../devices';
import { vehicleTypeSchema } from '../fleet';
import { OFFLINE_AFTER_MS } from '../tracking';
import { blockReasons } from '../video';

const cameraConditionSchema = z.enum(['ok', 'signal_lost', 'lens_blocked']);
export type CameraCondition = z.infer<typeof cameraConditionSchema>;
/** What a device says of its cameras. One that is left out keeps its last condition. */
export type CameraConditions = Partial<Record<Camera, CameraCondition>>;

const cameraStatuses = ['online', 'offline', 'signal_lost', 'lens_blocked'] as const;
export type CameraStatus = (typeof cameraStatuses)[number];

export const cameraStatusLabels: Record<CameraStatus, string> = {
  online: 'Online',
  offline: 'Offline',
  signal_lost: 'Signal lost',
  lens_blocked: 'Lens blocked',
};

/** The map's rule for offline, except that a vehicle needs no fix to be watched. */
export const isReporting = ({ lastReportAt }: { lastReportAt: string | null }, now: number) =>
  lastReportAt !== null && now - Date.parse(lastReportAt) <= OFFLINE_AFTER_MS;

export const MAX_STILL_BYTES = 2 * 1024 * 1024;

const vehicleCamerasSchema = z.object({
  vehicleId: z.string(),
  label: z.string(),
  plate: z.string(),
  type: vehicleTypeSchema,
  deviceId: z.string().nullable(),
  online: z.boolean(),
  lastReportAt: z.string().nullable(),
  cameras: z.array(z.object({ camera: cameraSchema, status: z.enum(cameraStatuses) })),
  /** Why the cabin and driver cameras may not be watched now. */
  blockReason: z.enum(blockReasons).nullable(),
  /** Always of the road: a JPEG from the device, or an MP4 of one frame of its newest clip. */
  picture: z
    .object({ kind: z.enum(['still', 'clip']), url: z.string(), ts: z.string() })
    .nullable(),
});
export type VehicleCameras = z.infer<typeof vehicleCamerasSchema>;

const reads = ['cameras', 'vehicles', 'devices', 'assignments', 'drivers'] as const;

export const cameraRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/cameras',
    summary: 'List the vehicles that have cameras, by name',
    access: 'view',
    query: pageQuery.extend({
      search: z.string().max(100).optional(),
      online: flagSchema.optional(),
    }),
    response: listOf(vehicleCamerasSchema).extend({
      /** Of the vehicles that match the search. */
      counts: z.object({ vehicles: z.number(), cameras: z.number(), online: z.number() }),
    }),
    reads,
  }),
  ofVehicle: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/cameras',
    summary: "Read a vehicle's cameras",
    access: 'view',
    params: idParams,
    response: vehicleCamerasSchema,
    reads,
  }),
  still: defineRoute({
    method: 'GET',
    path: '/camera-stills/:token',
    summary: "A road camera's latest still, by its signed URL",
    access: 'public',
    params: z.object({ token: z.string() }),
    download: 'image/jpeg',
  }),
  reportConditions: defineRoute({
    method: 'POST',
    path: '/ingest/cameras',
    summary: 'Report each camera as ok, signal_lost or lens_blocked',
    access: 'device',
    body: z.partialRecord(cameraSchema, cameraConditionSchema),
  }),
  uploadStill: defineRoute({
    method: 'PUT',
    path: '/ingest/still',
    summary: "Replace the road camera's still with a JPEG",
    access: 'device',
    query: z.object({ ts: instantSchema.optional() }),
    upload: { maxBytes: MAX_STILL_BYTES },
  }),
};
