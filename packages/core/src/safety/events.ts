// Safety events: their shape, and the routes that report, list and handle them.
import { z } from 'zod';
import {
  defineRoute,
  idParams,
  idSchema,
  instantSchema,
  listOf,
  orgIdSchema,
  pageQuery,
  severitySchema,
} from '../common';
import { cameraSchema, eventTypeSchema, type EventType } from '../devices';
import { eventActions, eventStates, transitions, type EventAction } from './workflow';

/** Seen by the driver-monitoring camera, so linked to a driver only with their consent. */
export const monitoringTypes: readonly EventType[] = ['fatigue', 'distraction', 'no_seatbelt'];

const eventStateSchema = z.enum(eventStates);

export const safetyEventSchema = z.object({
  id: z.string(),
  orgId: orgIdSchema,
  vehicleId: z.string(),
  vehicleLabel: z.string(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  ts: z.string(),
  type: eventTypeSchema,
  severity: severitySchema,
  /** Null when the device had no fix. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  speedKmh: z.number().nullable(),
  sensorData: z.record(z.string(), z.unknown()),
  state: eventStateSchema,
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  clipIds: z.array(z.string()),
});
export type SafetyEvent = z.infer<typeof safetyEventSchema>;

export const eventFilter = z.object({
  state: eventStateSchema.optional(),
  type: eventTypeSchema.optional(),
  severity: severitySchema.optional(),
  vehicleId: idSchema.optional(),
  driverId: idSchema.optional(),
  /** Inclusive. */
  from: instantSchema.optional(),
  /** Exclusive. */
  to: instantSchema.optional(),
});
export type EventFilter = z.output<typeof eventFilter>;

/** One line of an event's history: an action or a note. */
const eventStepSchema = z.object({
  id: z.string(),
  at: z.string(),
  action: z.enum([...eventActions, 'note']),
  userName: z.string(),
  /** The note, or the name of the assignee. */
  text: z.string().nullable(),
});
export type EventStep = z.infer<typeof eventStepSchema>;

/** Counting stops here, so that the tab's badge costs the same in any size of inbox. */
export const MAX_OPEN_COUNT = 1000;

const MAX_SENSOR_CHARS = 16_000;

const eventReportForm = z.object({
  id: z.union([z.string().min(1).max(128), z.int()], "Give the device's own id for the event"),
  ts: instantSchema,
  type: eventTypeSchema,
  lat: z.number().min(-90).max(90).nullish(),
  lon: z.number().min(-180).max(180).nullish(),
  speedKmh: z.number().min(0).max(1000).nullish(),
  sensorData: z
    .record(z.string(), z.unknown())
    .refine(
      (data) => JSON.stringify(data).length <= MAX_SENSOR_CHARS,
      `Use at most ${MAX_SENSOR_CHARS} characters of JSON`,
    )
    .nullish(),
});

const actionRoute = (action: EventAction, slug: string, summary: string) =>
  defineRoute({
    method: 'POST',
    path: `/events/:id/${slug}`,
    summary,
    access: transitions[action].access,
    params: idParams,
    response: safetyEventSchema,
    changes: ['events', 'scores'],
  });

export const eventRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/events',
    summary: 'List safety events, newest first',
    access: 'view',
    query: pageQuery.extend(eventFilter.shape),
    response: listOf(safetyEventSchema),
    reads: ['events'],
  }),
  openCount: defineRoute({
    method: 'GET',
    path: '/events/open-count',
    summary: `Count open events, up to ${MAX_OPEN_COUNT}`,
    access: 'view',
    response: z.object({ open: z.number() }),
    reads: ['events'],
  }),
  read: defineRoute({
    method: 'GET',
    path: '/events/:id',
    summary: 'Read a safety event',
    access: 'view',
    params: idParams,
    response: safetyEventSchema,
    reads: ['events'],
  }),
  history: defineRoute({
    method: 'GET',
    path: '/events/:id/history',
    summary: 'Who did what to an event, with its notes, oldest first',
    access: 'view',
    params: idParams,
    response: z.object({ items: z.array(eventStepSchema) }),
    reads: ['events', 'notes'],
  }),
  ack: actionRoute('ack', 'ack', 'Acknowledge an open event'),
  assign: defineRoute({
    ...actionRoute('assign', 'assign', 'Assign an acknowledged event to a user'),
    body: z.object({ assigneeId: idSchema }),
  }),
  close: actionRoute('close', 'close', 'Close an assigned event'),
  falsePositive: actionRoute('falsePositive', 'false-positive', 'Mark an event a false positive'),
  reopen: actionRoute('reopen', 'reopen', 'Reopen a closed or false-positive event'),
  report: defineRoute({
    method: 'POST',
    path: '/ingest/events',
    summary: 'Report a safety event, and learn which clips to upload',
    access: 'device',
    body: eventReportForm,
    response: z.object({
      eventId: z.string(),
      clips: z.array(z.object({ id: z.string(), camera: cameraSchema })),
    }),
  }),
};
