// OsmAnd and Traccar Client requests: a query string, a form body or JSON.
import type { PositionReport } from '@fleet/core/devices';
import { readFlag, readMagnitude, readNumber, readTimestamp } from './values';

const kmhPerSpeedUnit = { knots: 1.852, mps: 3.6, kmh: 1 };

export interface OsmandRequest {
  /** Without the `?`. */
  query: string;
  body: string;
}

export interface OsmandMessage {
  deviceId: string | null;
  /** A report whose time is unreadable has a `ts` of NaN. */
  reports: PositionReport[];
}

export interface Reading {
  /** Dates a report that has no time. */
  now: number;
  /** Of query and form speeds, knots unless set. JSON is always in meters a second. */
  speedUnit?: keyof typeof kmhPerSpeedUnit | null;
}

type Members = Record<string, unknown>;
const membersOf = (value: unknown) =>
  typeof value === 'object' && value ? (value as Members) : {};
const idOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

function reportOf(fields: Members, kmhPerUnit: number, now: number): PositionReport {
  const lat = readNumber(fields.lat);
  const lon = readNumber(fields.lon);
  const speed = readMagnitude(fields.speed);
  const hasFix =
    lat !== null && lon !== null && (fields.valid === undefined || readFlag(fields.valid));
  return {
    ts: (fields.timestamp ?? '') === '' ? now : readTimestamp(fields.timestamp),
    lat: hasFix ? lat : null,
    lon: hasFix ? lon : null,
    speedKmh: speed === null ? null : speed * kmhPerUnit,
    heading: readMagnitude(fields.bearing ?? fields.heading),
    ignition: readFlag(fields.ignition),
  };
}

function decodeParameters(
  { query, body }: OsmandRequest,
  { now, speedUnit }: Reading,
): OsmandMessage {
  const fields = Object.fromEntries(
    [...new URLSearchParams(query), ...new URLSearchParams(body.trim())].map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
  const [lat, lon] = fields.location?.split(',') ?? [];
  return {
    deviceId: fields.id || fields.deviceid || null,
    reports: [reportOf({ lat, lon, ...fields }, kmhPerSpeedUnit[speedUnit ?? 'knots'], now)],
  };
}

function decodeJson(json: Members, now: number): OsmandMessage {
  const reports = [json.location].flat().map((entry) => {
    const { timestamp, coords, extras } = membersOf(entry);
    const { latitude: lat, longitude: lon, speed, heading } = membersOf(coords);
    const { ignition } = membersOf(extras);
    return reportOf({ timestamp, lat, lon, speed, heading, ignition }, kmhPerSpeedUnit.mps, now);
  });
  return { deviceId: idOf(json.device_id) || null, reports };
}

/** Goes by the body's look, since clients mislabel it. Null for JSON that does not parse. */
export function decodeRequest(request: OsmandRequest, reading: Reading): OsmandMessage | null {
  if (!request.body.trimStart().startsWith('{')) return decodeParameters(request, reading);
  let json: unknown;
  try {
    json = JSON.parse(request.body.trimStart());
  } catch {
    return null;
  }
  const fromQuery = decodeParameters({ query: request.query, body: '' }, reading);
  if (!membersOf(json).location)
    return { ...fromQuery, deviceId: idOf(membersOf(json).device_id) || fromQuery.deviceId };
  const { deviceId, reports } = decodeJson(membersOf(json), reading.now);
  return { deviceId: deviceId ?? fromQuery.deviceId, reports };
}

/** A query string, which also serves as a form body. */
export function encodeParameters(deviceId: string, report: PositionReport): string {
  const { ts, lat, lon, speedKmh, heading, ignition } = report;
  const speed = speedKmh === null ? null : speedKmh / kmhPerSpeedUnit.knots;
  const timestamp = new Date(ts).toISOString();
  const fields = { id: deviceId, timestamp, lat, lon, speed, bearing: heading, ignition };
  const present = Object.entries(fields).filter(([, value]) => value !== null);
  return new URLSearchParams(
    present.map(([name, value]): [string, string] => [name, String(value)]),
  ).toString();
}

export function encodeJson(deviceId: string, report: PositionReport): string {
  const { ts, lat, lon, speedKmh, heading, ignition } = report;
  const speed = speedKmh === null ? -1 : speedKmh / kmhPerSpeedUnit.mps;
  return JSON.stringify({
    device_id: deviceId,
    location: {
      timestamp: new Date(ts).toISOString(),
      coords: { latitude: lat, longitude: lon, speed, heading: heading ?? -1 },
      extras: { ignition },
    },
  });
}
