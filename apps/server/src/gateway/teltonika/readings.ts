// Reads Teltonika records for their fixes and alarms.
import type { AlarmReport, EventType, PositionReport } from '@fleet/core/devices';
import * as teltonika from '@fleet/protocols/teltonika';
import type { KnownDevice } from '@fleet/server/fleet';
import { repeatMs, stateMs, type Onsets } from '../intake/onsets';
import { alarmAt, type Readings } from '../intake/readings';

const { elementIds } = teltonika;

function reportOf(record: teltonika.AvlRecord): PositionReport {
  // Some models count satellites in view, and mark "no fix" with a latitude of 0x7FFFFFFF.
  const isOnEarth = Math.abs(record.lat) <= 90 && Math.abs(record.lon) <= 180;
  const hasFix = record.satellites > 0 && isOnEarth && (record.lat !== 0 || record.lon !== 0);
  const ignition = record.elements.get(elementIds.ignition);
  return {
    ts: record.ts,
    lat: hasFix ? record.lat : null,
    lon: hasFix ? record.lon : null,
    speedKmh: hasFix ? record.speedKmh : null,
    heading: hasFix ? record.heading : null,
    ignition: ignition === undefined ? null : ignition !== 0,
  };
}

function sensorValuesOf(
  { elements }: teltonika.AvlRecord,
  type: EventType,
): AlarmReport['sensorData'] {
  const scaled = (name: string, id: number, divisor: number) =>
    elements.get(id) ? { [name]: elements.get(id)! / divisor } : {};
  if (type === 'harsh_brake') {
    return {
      ...scaled('decelerationG', elementIds.greenDrivingCentiG, 100),
      ...scaled('durationS', elementIds.greenDrivingDurationMs, 1000),
    };
  }
  return type === 'forward_collision'
    ? scaled('timeToCollisionS', elementIds.timeToCollision, 10)
    : {};
}

function readRecord(
  record: teltonika.AvlRecord,
  device: KnownDevice,
  onsets: Onsets,
  into: Readings,
) {
  const { ts, eventId, elements } = record;
  const report = reportOf(record);
  into.positions.push(report);

  function raise(
    id: number,
    value: number,
    standard: EventType | 'ignore' | undefined,
    withinMs: number,
  ) {
    const code = teltonika.elementCodeName(id, value);
    const type = device.alarmCodes[code] ?? standard;
    if (!type || type === 'ignore' || !onsets.begins(code, ts, withinMs)) return;
    const sensorData = { code, ...sensorValuesOf(record, type) };
    into.alarms.push({
      ...alarmAt(report, { name: code, type, sensorData }),
      speedKmh: record.speedKmh,
    });
  }

  let causeIsCamera = false;
  for (const { id, value, type } of teltonika.cameraElements) {
    const state = elements.get(id);
    causeIsCamera ||= id === eventId;
    // A record that the element caused marks a change; any other only repeats the state.
    if (state === value) raise(id, value, type, id === eventId ? repeatMs : stateMs);
    else if (state !== undefined) onsets.ends(teltonika.elementCodeName(id, value), ts);
  }

  const cause = elements.get(eventId);
  if (cause === undefined || causeIsCamera) return;
  if (eventId === elementIds.overspeed) {
    if (!onsets.crosses('overspeed', ts, cause)) return;
    const alarm = alarmAt(report, { name: 'overspeed', type: 'overspeed', sensorData: {} });
    into.alarms.push({ ...alarm, speedKmh: record.speedKmh || cause });
  } else if (eventId === elementIds.greenDriving) {
    const standard = teltonika.greenDrivingMeanings[cause];
    const code = teltonika.elementCodeName(eventId, cause);
    if (cause !== 0 && !standard && !device.alarmCodes[code]) into.unknownCodes.push(code);
    raise(eventId, cause, standard, repeatMs);
  } else if (eventId !== 0) {
    raise(eventId, cause, undefined, repeatMs);
  }
}

export function readRecords(
  records: teltonika.AvlRecord[],
  device: KnownDevice,
  onsets: Onsets,
  into: Readings,
) {
  // Packets may list their records newest first.
  for (const record of records.toSorted((a, b) => a.ts - b.ts))
    readRecord(record, device, onsets, into);
}
