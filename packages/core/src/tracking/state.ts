// What a vehicle is doing, as the server and the app both work it out.
import { MINUTE } from '../common';

export const vehicleStates = ['moving', 'idle', 'stopped', 'offline', 'none'] as const;
export type VehicleState = (typeof vehicleStates)[number];

export const vehicleStateLabels = {
  moving: 'Moving',
  idle: 'Idle',
  stopped: 'Stopped',
  offline: 'Offline',
  none: 'No position yet',
} as const satisfies Record<VehicleState, string>;

export const MOVING_ABOVE_KMH = 5;
export const OFFLINE_AFTER_MS = 10 * MINUTE;

interface StateInputs {
  lat: number | null;
  speedKmh: number | null;
  ignition: boolean | null;
  lastReportAt: string | null;
}

/** `now` is the server's time, in epoch milliseconds. */
export function vehicleState(latest: StateInputs, now: number): VehicleState {
  if (latest.lat === null || latest.lastReportAt === null) return 'none';
  if (now - Date.parse(latest.lastReportAt) > OFFLINE_AFTER_MS) return 'offline';
  if ((latest.speedKmh ?? 0) > MOVING_ABOVE_KMH) return 'moving';
  return latest.ignition ? 'idle' : 'stopped';
}

export const PLANNED_HOURS_PER_DAY = 10;

/** Engine-on hours as a share of the planned ones, from 0 to 100. */
export const utilizationPct = (engineHours: number, days: number) =>
  days > 0 ? Math.min(100, (100 * engineHours) / (days * PLANNED_HOURS_PER_DAY)) : 0;
