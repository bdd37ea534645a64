// A day's route as GPX and as CSV.
import { tzOffset } from '@date-fns/tz';
import { fromKm, MINUTE, roundTo, toIso } from '@fleet/core/common';
import { type RoutePoint, wrapLon } from '@fleet/core/tracking';
import { type Organization, toCsv } from '@fleet/server/platform';
import type { StoredReport } from '../store/packing';

const xmlText = (text: string) =>
  text.replace(/\p{Cc}/gu, ' ').replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** A new segment starts after each gap. GPX has no longitude 180, only -180. */
export function toGpx(name: string, route: readonly RoutePoint[]): string {
  const points = route.map(
    ({ ts, lat, lon, afterGap }, index) =>
      (afterGap && index > 0 ? '</trkseg>\n<trkseg>\n' : '') +
      `<trkpt lat="${lat.toFixed(7)}" lon="${wrapLon(lon).toFixed(7)}"><time>${toIso(ts)}</time></trkpt>\n`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Fleet" xmlns="http://www.topografix.com/GPX/1/1">
<trk>
<name>${xmlText(name)}</name>
<trkseg>
${points.join('')}</trkseg>
</trk>
</gpx>
`;
}

const OFFSET_HOLDS_MS = 15 * MINUTE;

/** The API's columns, which `fleet simulate` can replay, then the organization's time and unit. */
export function positionsCsv(reports: readonly StoredReport[], { timeZone, unit }: Organization) {
  const offsets = new Map<number, number>();
  function localTime(ts: number) {
    const slot = Math.floor(ts / OFFSET_HOLDS_MS);
    const offset = offsets.get(slot) ?? tzOffset(timeZone, new Date(ts));
    offsets.set(slot, offset);
    return toIso(ts + offset * MINUTE)
      .slice(0, 19)
      .replace('T', ' ');
  }
  const inMiles = unit === 'mi';
  return toCsv([
    [
      'ts',
      'lat',
      'lon',
      'speedKmh',
      'heading',
      'ignition',
      'localTime',
      ...(inMiles ? ['speedMph'] : []),
    ],
    ...reports.map(({ ts, lat, lon, speedKmh, heading, ignition }) => [
      toIso(ts),
      lat,
      lon,
      speedKmh,
      heading,
      ignition === null ? null : String(ignition),
      localTime(ts),
      ...(inMiles ? [speedKmh && roundTo(fromKm(speedKmh, unit), 1)] : []),
    ]),
  ]);
}
