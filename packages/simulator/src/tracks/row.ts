// A track's row as text, and the rules that turn rows into position reports.
import type { PositionReport } from '@fleet/core/devices';
import { readTimes } from './times';

export interface TrackRow {
  /** Where it stands in the file, for messages: "Line 7". */
  where: string;
  ts: string;
  lat: string;
  lon: string;
  speed: string;
  /** Kilometers an hour in one unit of `speed`. */
  speedUnit: number;
  heading: string;
  ignition: string;
}

export const KMH_PER_METER_A_SECOND = 3.6;

const isBlank = (text: string) => /^(|-|n\/?a|#n\/a|nan|null|none)$/i.test(text);

function numberIn(row: TrackRow, field: 'lat' | 'lon' | 'speed' | 'heading', limit: number) {
  const text = row[field];
  if (isBlank(text)) return null;
  const value = Number(text.replace(',', '.').replace('−', '-').replace(/°$/, ''));
  if (Math.abs(value) <= limit) return value;
  throw new Error(`${row.where}: ${field} "${text}" is not a number from -${limit} to ${limit}.`);
}

function ignitionIn({ where, ignition }: TrackRow) {
  if (isBlank(ignition)) return null;
  if (/^(1|true|on|yes|y)$/i.test(ignition)) return true;
  if (/^(0|false|off|no|n)$/i.test(ignition)) return false;
  throw new Error(`${where}: ignition "${ignition}" is neither on nor off. Use 1 or 0.`);
}

/** Oldest first. */
export function toReports(rows: TrackRow[]): PositionReport[] {
  if (rows.length === 0) throw new Error('The file holds no track points.');
  const times = readTimes(rows);
  const reports = rows.map((row, index) => {
    const speed = numberIn(row, 'speed', 2000);
    const heading = numberIn(row, 'heading', 360);
    return {
      ts: times[index]!,
      lat: numberIn(row, 'lat', 90),
      lon: numberIn(row, 'lon', 180),
      // Loggers write -1 for "unknown".
      speedKmh: speed === null || speed < 0 ? null : speed * row.speedUnit,
      heading: heading === null || heading < 0 ? null : heading % 360,
      ignition: ignitionIn(row),
    };
  });
  return reports.sort((a, b) => a.ts - b.ts);
}
