// Checks one report on arrival, and rounds it to the precision that is stored.
import { DAY } from '@fleet/core/common';
import type { PositionReport } from '@fleet/core/devices';
import { COORDINATE_STEPS, MOTION_STEPS, StoredReport } from '../store/packing';

/** GPS counts weeks in ten bits, so an old receiver's date can fall back by 1,024 weeks. */
const WEEK_ROLLOVER_MS = 7168 * DAY;
const ROLLOVER_BACKLOG_MS = 7 * DAY;
const FUTURE_LIMIT_MS = DAY;
/** Devices send values above this, and negative ones, to say "unknown". */
const TOP_SPEED_KMH = 500;
/** Well above any parked receiver's phantom speed. */
const ROAD_SPEED_KMH = 50;

function hasRolledOver(ts: number, now: number): boolean {
  const ahead = ts + WEEK_ROLLOVER_MS - now;
  return ahead >= -ROLLOVER_BACKLOG_MS && ahead <= FUTURE_LIMIT_MS;
}

/** A sentence for the device's page, if its reports show a fault that an installer can mend. */
export function troubleIn(reports: readonly PositionReport[], now: number): string | undefined {
  for (const { ts, ignition, speedKmh } of reports) {
    if (hasRolledOver(ts, now))
      return 'Its dates are 1,024 weeks behind (GPS week rollover). They are corrected on arrival; a firmware update would cure it.';
    if (ignition === false && speedKmh && speedKmh > ROAD_SPEED_KMH && speedKmh <= TOP_SPEED_KMH)
      return 'It reported road speed with the ignition off, which counts as no trip. Unless the vehicle was towed or ferried, check its ignition wire.';
  }
  return undefined;
}

// Adding 0 turns -0 into 0.
const rounded = (value: number, steps: number) => Math.round(value * steps) / steps + 0;

const motion = (value: number | null, top: number) =>
  value !== null && value >= 0 && value <= top ? rounded(value, MOTION_STEPS) : null;

/** Null for a report that is discarded. A senseless speed or heading costs only that value. */
export function admit(report: PositionReport, device: number, now: number): StoredReport | null {
  const { lat, lon } = report;
  const ts = Math.round(report.ts) + (hasRolledOver(report.ts, now) ? WEEK_ROLLOVER_MS : 0);
  if (!(ts >= 0 && ts <= now + FUTURE_LIMIT_MS)) return null;
  if (!(Math.abs(lat ?? 0) <= 90 && Math.abs(lon ?? 0) <= 180)) return null;
  const fixed = lat !== null && lon !== null && (lat !== 0 || lon !== 0);
  return new StoredReport(
    ts,
    fixed ? rounded(lat, COORDINATE_STEPS) : null,
    fixed ? rounded(lon, COORDINATE_STEPS) : null,
    motion(report.speedKmh, TOP_SPEED_KMH),
    motion(report.heading, 360),
    report.ignition,
    device,
  );
}
