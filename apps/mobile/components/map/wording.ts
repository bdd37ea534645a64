// A position in words.
import type { LatestPosition, Point } from '@fleet/core/tracking';
import { vehicleStateLabels } from '@fleet/core/tracking';
import { formatAgo, type Formats } from '@/lib/format';

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** "NE 48°". */
export const headingText = (heading: number | null) =>
  heading === null ? '–' : `${COMPASS[Math.round(heading / 45) % 8]} ${Math.round(heading) % 360}°`;

export const coordinatesText = ({ lat, lon }: Point) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** The time alone for today, and with its date otherwise. */
export const momentText = (at: string, format: Formats) =>
  format.dayOf(at) === format.today() ? format.time(at) : format.dateTime(at);

export const parkedText = ({ parkedSince }: LatestPosition, format: Formats) =>
  parkedSince && `Parked since ${momentText(parkedSince, format)}`;

/** One short line: "Moving · 42 km/h", "Offline · Parked since 4:15 PM". */
export function stateText(position: LatestPosition, format: Formats): string {
  const { state, speedKmh, lastReportAt } = position;
  const details = {
    moving: format.speed(speedKmh ?? 0),
    idle: 'Engine running',
    stopped: parkedText(position, format),
    offline: parkedText(position, format) ?? (lastReportAt && `Seen ${formatAgo(lastReportAt)}`),
    none: null,
  };
  return [vehicleStateLabels[state], details[state]].filter(Boolean).join(' · ');
}
