// The Teltonika IO elements that carry ignition and safety alarms.
import type { EventType } from '@fleet/core/devices';

export const elementIds = {
  ignition: 239,
  greenDrivingDurationMs: 243,
  greenDriving: 253,
  greenDrivingCentiG: 254,
  overspeed: 255,
  timeToCollision: 609,
} as const;

/** Values of `greenDriving`. Acceleration and cornering are none of the event types. */
export const greenDrivingMeanings: Record<number, EventType | 'ignore'> = {
  1: 'ignore',
  2: 'harsh_brake',
  3: 'ignore',
};
export const harshBrakeValue = 2;

/** Camera accessories report states: an alarm lasts while its element holds `value`. */
export const cameraElements: { id: number; value: number; type: EventType }[] = [
  { id: 613, value: 2, type: 'forward_collision' },
  { id: 614, value: 2, type: 'pedestrian' },
  { id: 605, value: 2, type: 'lane_departure' },
  { id: 606, value: 2, type: 'lane_departure' },
  { id: 11700, value: 1, type: 'fatigue' },
  { id: 11701, value: 1, type: 'distraction' },
  { id: 11703, value: 1, type: 'distraction' },
  { id: 11713, value: 1, type: 'no_seatbelt' },
  // The same camera on the second serial port.
  { id: 12923, value: 1, type: 'fatigue' },
  { id: 12924, value: 1, type: 'distraction' },
  { id: 12926, value: 1, type: 'distraction' },
  { id: 12936, value: 1, type: 'no_seatbelt' },
];

/** As admins see and map it, such as `IO 253=3`. */
export const elementCodeName = (id: number, value: number) => `IO ${id}=${value}`;
