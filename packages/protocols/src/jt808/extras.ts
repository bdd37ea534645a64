// The extras of a JT/T 808 position. Vendors reuse ids, so each counts only at its own length.
import { decodeSafetyItem, safetySources, type SafetyItem } from './safety-item';
import { u8, withLength } from './fields';

export interface Extras {
  safetyItems: SafetyItem[];
  /** Channels with a fault, bit 0 being channel 1. */
  signalLost: number;
  lensBlocked: number;
  /** Harsh braking, told in a vendor's private extra. */
  vendorHarshBrake: boolean;
  /** The zone that Jimi dashcams name in their reports. */
  announcedUtcOffsetMin: number | null;
}

export const extraIds = {
  signalLost: 0x15,
  lensBlocked: 0x16,
  trackerAlarms: 0x57,
  jimiAlarm: 0xe8,
  jimiZone: 0xeb,
} as const;

const trackerHarshBrakeBit = 1 << 9;
const jimiHarshBrakeCodes = [0x0401, 0x0413];

function zoneOffsetMin(text: string): number | null {
  const [, sign, hours, minutes] = /^UTC([+-])(\d\d):(\d\d)/.exec(text) ?? [];
  return sign ? (Number(hours) * 60 + Number(minutes)) * (sign === '-' ? -1 : 1) : null;
}

/** Stops, keeping what it has, where the list overruns its bytes. */
export function decodeExtras(list: Buffer, utcOffsetMin: number): Extras {
  const extras: Extras = {
    safetyItems: [],
    signalLost: 0,
    lensBlocked: 0,
    vendorHarshBrake: false,
    announcedUtcOffsetMin: null,
  };
  for (let next = 0; next + 2 <= list.length;) {
    const id = list[next]!;
    const length = list[next + 1]!;
    const at = next + 2;
    next = at + length;
    if (next > list.length) break;
    switch (id) {
      case extraIds.signalLost:
        if (length === 4) extras.signalLost = list.readUInt32BE(at);
        break;
      case extraIds.lensBlocked:
        if (length === 4) extras.lensBlocked = list.readUInt32BE(at);
        break;
      case safetySources.adas:
      case safetySources.dsm:
      case safetySources.harshDriving: {
        const item = decodeSafetyItem(id, list.subarray(at, next), utcOffsetMin);
        if (item) extras.safetyItems.push(item);
        break;
      }
      case extraIds.trackerAlarms:
        extras.vendorHarshBrake ||=
          length === 8 && !!(list.readUInt16BE(at) & trackerHarshBrakeBit);
        break;
      case extraIds.jimiAlarm:
        extras.vendorHarshBrake ||=
          length >= 2 && jimiHarshBrakeCodes.includes(list.readUInt16BE(at));
        break;
      case extraIds.jimiZone:
        extras.announcedUtcOffsetMin ??= zoneOffsetMin(list.toString('latin1', at, next));
    }
  }
  return extras;
}

export const encodeExtra = (id: number, value: Buffer) =>
  Buffer.concat([u8(id), withLength(value)]);
