// Recorded tracks, read from CSV or GPX and moved to the present.
import type { PositionReport } from '@fleet/core/devices';
import { decodeText } from '@fleet/protocols/text';
import { csvRows } from './csv';
import { gpxRows } from './gpx';
import { toReports } from './row';

/** The file's reports, oldest first. A fault is an Error that names the line and the fix. */
export function readTrack(bytes: Buffer): PositionReport[] {
  const text = decodeText(bytes).text.trimEnd();
  if (text.includes('\0'))
    throw new Error('The file is neither CSV nor GPX. Save it as one of those.');
  return toReports(/^\s*</.test(text) ? gpxRows(text.trimStart()) : csvRows(text));
}

/** The same track with its first or last report at `now`, and the gaps between reports kept. */
export function shiftTrack(track: PositionReport[], anchor: 'start' | 'end', now: number) {
  const shift = now - (track.at(anchor === 'start' ? 0 : -1)?.ts ?? now);
  return track.map((report) => ({ ...report, ts: report.ts + shift }));
}
