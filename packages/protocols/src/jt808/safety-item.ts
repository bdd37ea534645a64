// Active-safety alarm items (T/JSATL 12 and its regional variants), carried as position extras.
import { readTime, u8, writeText, writeTime } from './fields';
import { toMicrodegrees } from './position';

export const safetySources = { adas: 0x64, dsm: 0x65, harshDriving: 0x70 } as const;
export type SafetySource = (typeof safetySources)[keyof typeof safetySources];

export const safetyFlags = { single: 0, start: 1, end: 2 } as const;

export interface SafetyItem {
  source: SafetySource;
  code: number;
  flag: number;
  counter: number;
  ts: number | null;
  hasFix: boolean;
  /** Without a sign: the hemispheres are those of the enclosing report. */
  lat: number;
  lon: number;
  speedKmh: number;
  /** Bytes 6 to 11, whose meaning depends on the source; see `sensorValuesOf`. */
  detail: Buffer;
  vehicleState: number;
  /** Opaque, and echoed exactly when asking for the alarm's files. */
  identification: Buffer;
}

const fixedBytes = 31;
const fixBit = 1 << 10;

/** Terminal id width by the identification's length, which differs by region. */
const terminalIdBytes: Record<number, number> = { 16: 7, 32: 7, 38: 30, 39: 30, 40: 30 };

/** The years, as two BCD digits, at which a camera's own clock starts until it is set. */
const unsetYears = [0x00, 0x70, 0x80];

const readSetTime = (bytes: Buffer, at: number, utcOffsetMin: number) =>
  unsetYears.includes(bytes.readUInt8(at)) ? null : readTime(bytes, at, utcOffsetMin);

export function decodeSafetyItem(
  source: SafetySource,
  value: Buffer,
  utcOffsetMin: number,
): SafetyItem | null {
  if (!terminalIdBytes[value.length - fixedBytes]) return null;
  const vehicleState = value.readUInt16BE(29);
  return {
    source,
    counter: value.readUInt32BE(0),
    flag: value[4]!,
    code: value[5]!,
    detail: value.subarray(6, 12),
    speedKmh: value[12]!,
    lat: value.readUInt32BE(15) / 1e6,
    lon: value.readUInt32BE(19) / 1e6,
    ts: readSetTime(value, 23, utcOffsetMin),
    hasFix: (vehicleState & fixBit) !== 0,
    vehicleState: vehicleState & ~fixBit,
    identification: value.subarray(fixedBytes),
  };
}

export function encodeSafetyItem(item: SafetyItem, utcOffsetMin: number): Buffer {
  const value = Buffer.alloc(fixedBytes + item.identification.length);
  value.writeUInt32BE(item.counter, 0);
  value.set([item.flag, item.code, ...item.detail], 4);
  value[12] = Math.min(255, Math.round(item.speedKmh));
  value.writeUInt32BE(toMicrodegrees(item.lat), 15);
  value.writeUInt32BE(toMicrodegrees(item.lon), 19);
  value.set(writeTime(item.ts, utcOffsetMin), 23);
  value.writeUInt16BE(item.vehicleState | (item.hasFix ? fixBit : 0), 29);
  value.set(item.identification, fixedBytes);
  return value;
}

export interface AlarmIdentification {
  ts: number | null;
  /** Tells apart the alarms of one second. */
  index: number;
  /** How many files the device saved. */
  attachments: number;
}

export function decodeAlarmIdentification(
  bytes: Buffer,
  utcOffsetMin: number,
): AlarmIdentification | null {
  const at = terminalIdBytes[bytes.length];
  if (!at) return null;
  return {
    ts: readSetTime(bytes, at, utcOffsetMin),
    index: bytes[at + 6]!,
    attachments: bytes[at + 7]!,
  };
}

/** 16 bytes is the Jiangsu form, 39 Sichuan's and 40 Guangdong's. */
export const encodeAlarmIdentification = (
  { terminalId, ts, index, attachments }: AlarmIdentification & { terminalId: string },
  utcOffsetMin: number,
  length: 16 | 39 | 40,
) =>
  Buffer.concat(
    [
      writeText(terminalId, terminalIdBytes[length]),
      writeTime(ts, utcOffsetMin),
      u8(index, attachments),
    ],
    length,
  );

const laneSides: Record<number, string> = { 1: 'left', 2: 'right' };
const signKinds: Record<number, string> = { 1: 'speed', 2: 'height', 3: 'weight' };

/** What the camera measured. Devices send zero for whatever does not apply, so zeros are left out. */
export function sensorValuesOf({ source, code, detail, vehicleState }: SafetyItem) {
  const values: Record<string, string | number | boolean | undefined> = {
    leftIndicator: !!(vehicleState & 2),
    rightIndicator: !!(vehicleState & 4),
    wipers: !!(vehicleState & 8),
    braking: !!(vehicleState & 16),
  };
  if (source === safetySources.adas) {
    values.level = detail[0];
    values.leadSpeedKmh = detail[1];
    values.headwayS = detail[2]! / 10;
    values.laneSide = laneSides[detail[3]!];
    values.sign = signKinds[detail[4]!];
    values.signValue = detail[5];
  } else if (source === safetySources.dsm) {
    values.level = detail[0];
    values.fatigueLevel = code === 1 ? detail[1] : 0;
  } else {
    values.thresholdS = detail.readUInt16BE(0);
    values.thresholdG = code <= 3 ? detail.readUInt16BE(2) / 100 : 0;
  }
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}
