// What devices report and what they are told, in terms that name no protocol.
import { z } from 'zod';

export const cameras = ['road', 'cabin', 'dms'] as const;
export const cameraSchema = z.enum(cameras);
export type Camera = z.infer<typeof cameraSchema>;

export const cameraLabels = { road: 'Road', cabin: 'Cabin', dms: 'Driver' } as const;

export const eventTypes = [
  'forward_collision',
  'lane_departure',
  'pedestrian',
  'fatigue',
  'distraction',
  'no_seatbelt',
  'harsh_brake',
  'overspeed',
] as const;
export const eventTypeSchema = z.enum(eventTypes);
export type EventType = z.infer<typeof eventTypeSchema>;

export interface PositionReport {
  /** The device's time, in epoch milliseconds. */
  ts: number;
  /** Null without a fix; the report still shows that the device is alive. */
  lat: number | null;
  lon: number | null;
  speedKmh: number | null;
  heading: number | null;
  ignition: boolean | null;
}

export interface AlarmReport {
  /** The device's own name for the alarm. Reports with the same one make one event. */
  key: string;
  ts: number;
  type: EventType;
  lat: number | null;
  lon: number | null;
  speedKmh: number | null;
  sensorData: Record<string, unknown>;
  /** The device's handle on footage that it saved for this alarm, passed back to fetch it. */
  attachmentRef?: string;
}

export const deviceCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('stream.start'), streamId: z.string(), camera: cameraSchema }),
  z.object({ type: z.literal('stream.stop'), streamId: z.string(), camera: cameraSchema }),
  z.object({
    type: z.literal('clip.upload'),
    clipId: z.string(),
    camera: cameraSchema,
    from: z.string(),
    to: z.string(),
  }),
  /** JT/T 808 only: send the files saved for an alarm, quoting `ticket` as the alarm number. */
  z.object({
    type: z.literal('attachments.upload'),
    attachmentRef: z.string(),
    ticket: z.string(),
  }),
  z.object({ type: z.literal('notice'), text: z.string() }),
]);
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;
