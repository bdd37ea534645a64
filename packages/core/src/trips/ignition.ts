// Some devices send their ignition only with some reports, so the last word holds for a while.
import type { PositionReport } from '../devices';
import { OFFLINE_AFTER_MS } from '../tracking';

/** Faster than a parked receiver's phantom speed. */
export const CLEARLY_DRIVING_KMH = 20;

/** Null when unknown. It lapses in a silence, and "off" also once the vehicle plainly drives. */
export function ignitionAt(
  report: PositionReport,
  last: { ts: number; ignition: boolean | null },
  speedKmh: number,
): boolean | null {
  if (report.ignition !== null || report.ts - last.ts > OFFLINE_AFTER_MS) return report.ignition;
  return last.ignition === false && speedKmh > CLEARLY_DRIVING_KMH ? null : last.ignition;
}
