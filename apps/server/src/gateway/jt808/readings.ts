// Reads a JT/T 808 position for its fix, its alarms and the state of the cameras.
import type { AlarmReport, PositionReport } from '@fleet/core/devices';
import * as jt808 from '@fleet/protocols/jt808';
import type { KnownDevice } from '@fleet/server/fleet';
import { repeatMs, stateMs, type Onsets } from '../intake/onsets';
import { alarmAt, type Readings } from '../intake/readings';

/** All ones, which devices send for "not known". */
const unknownSpeedKmh = 6553.5;

function reportOf(position: jt808.Position, ts: number): PositionReport {
  // Without its time, a fix cannot be placed on a route.
  const isPlaced =
    position.hasFix && position.ts !== null && (position.lat !== 0 || position.lon !== 0);
  return {
    ts,
    lat: isPlaced ? position.lat : null,
    lon: isPlaced ? position.lon : null,
    speedKmh: position.speedKmh === unknownSpeedKmh ? null : position.speedKmh,
    heading: position.heading <= 360 ? position.heading : null,
    ignition: position.ignition,
  };
}

/** An item has no hemisphere of its own, and a report without a fix may have the wrong one. */
function placeOf(
  item: jt808.SafetyItem,
  { lat, lon }: PositionReport,
): Pick<AlarmReport, 'lat' | 'lon'> {
  const isUsable = (item.lat !== 0 || item.lon !== 0) && item.lat <= 90 && item.lon <= 180;
  if (lat === null || lon === null || !isUsable) return { lat, lon };
  return { lat: lat < 0 ? -item.lat : item.lat, lon: lon < 0 ? -item.lon : item.lon };
}

function readItem(
  item: jt808.SafetyItem,
  report: PositionReport,
  device: KnownDevice,
  into: Readings,
) {
  if (item.flag === jt808.safetyFlags.end) return;
  const code = jt808.alarmCodeName(item);
  const type = device.alarmCodes[code] ?? jt808.meaningOf(item, device.dialect);
  if (!type) into.unknownCodes.push(code);
  if (!type || type === 'ignore') return;

  const ts = item.ts ?? report.ts;
  const reference = item.identification.toString('hex');
  const identification = jt808.decodeAlarmIdentification(item.identification, device.utcOffsetMin);
  into.alarms.push({
    // Some devices leave the identification blank, so it alone would merge all their alarms.
    key: identification?.ts ? `${code}:${reference}` : `${code}:${item.counter}@${ts}`,
    ts,
    type,
    ...placeOf(item, report),
    speedKmh: item.speedKmh,
    sensorData: { code, ...jt808.sensorValuesOf(item) },
    ...(identification?.attachments ? { attachmentRef: reference } : {}),
  });
}

function cameraConditions({ signalLost, lensBlocked }: jt808.Extras, device: KnownDevice) {
  const conditions: Readings['cameras'] = {};
  for (const camera of device.cameras) {
    const channel = device.channels[camera];
    const isSet = (channels: number) => channel <= 32 && (channels >>> (channel - 1)) & 1;
    conditions[camera] = isSet(signalLost)
      ? 'signal_lost'
      : isSet(lensBlocked)
        ? 'lens_blocked'
        : 'ok';
  }
  return conditions;
}

const zoneName = (offsetMin: number) =>
  `UTC${offsetMin < 0 ? '-' : '+'}${new Date(Math.abs(offsetMin) * 60_000).toISOString().slice(11, 16)}`;

/** Reads one connection's positions. */
export class PositionReader {
  #newestTs = 0;
  #signalLost: number | undefined;
  #lensBlocked: number | undefined;

  constructor(readonly onsets: Onsets) {}

  /** `arrivedAt` dates a report from a device whose clock is not set. */
  read(position: jt808.Position, device: KnownDevice, arrivedAt: number, into: Readings) {
    const report = reportOf(position, position.ts ?? arrivedAt);
    into.positions.push(report);

    const extras = jt808.decodeExtras(position.extras, device.utcOffsetMin);
    for (const item of extras.safetyItems) readItem(item, report, device, into);
    if (extras.vendorHarshBrake && this.onsets.begins('harsh_brake', report.ts, repeatMs)) {
      into.alarms.push(
        alarmAt(report, { name: 'harsh_brake', type: 'harsh_brake', sensorData: {} }),
      );
    }
    if (!(position.alarmBits & jt808.overspeedAlarmBit)) {
      this.onsets.ends('overspeed', report.ts);
    } else if (this.onsets.begins('overspeed', report.ts, stateMs)) {
      into.alarms.push(alarmAt(report, { name: 'overspeed', type: 'overspeed', sensorData: {} }));
    }

    const zone = extras.announcedUtcOffsetMin ?? device.utcOffsetMin;
    if (zone !== device.utcOffsetMin) {
      into.trouble = `It says that its clock is on ${zoneName(zone)}, but it is set up as ${zoneName(device.utcOffsetMin)}.`;
    }
    // A backlog tells how the cameras were, not how they are.
    if (report.ts < this.#newestTs) return;
    this.#newestTs = Math.min(report.ts, arrivedAt);
    if (extras.signalLost === this.#signalLost && extras.lensBlocked === this.#lensBlocked) return;
    this.#signalLost = extras.signalLost;
    this.#lensBlocked = extras.lensBlocked;
    if (device.cameras.length > 0) into.cameras = cameraConditions(extras, device);
  }
}
