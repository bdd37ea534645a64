// The pieces of a vehicle's timeline.
import { type Box, boxAround } from '../tracking';
import { type Drive, type Moment, settledTallies } from './drive';
import { sumOf } from './tally';

/** `lat` and `lon` are where it began. */
export interface Segment extends Box {
  kind: 'trip' | 'stop' | 'idle' | 'gap';
  from: number;
  to: number;
  lat: number;
  lon: number;
  meters: number;
  idleMs: number;
  maxSpeedKmh: number;
}

export const segmentAt = (
  kind: Segment['kind'],
  start: Moment,
  to: number,
  meters = 0,
): Segment => ({
  kind,
  from: start.ts,
  to,
  lat: start.lat,
  lon: start.lon,
  meters: Math.round(meters),
  idleMs: 0,
  maxSpeedKmh: 0,
  ...boxAround([start]),
});

export function tripSegment(drive: Drive): Segment {
  const tallies = settledTallies(drive);
  const { start, halt } = drive;
  return {
    ...segmentAt('trip', start, halt.ts, sumOf(tallies, 'meters')),
    idleMs: Math.max(0, Math.round(halt.ts - start.ts - sumOf(tallies, 'drivingMs'))),
    maxSpeedKmh: Math.max(...tallies.map((tally) => tally.maxSpeedKmh)),
    ...drive.box,
  };
}
