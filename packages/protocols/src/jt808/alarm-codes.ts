// What safety alarm codes mean. The same byte differs by region.
import type { EventType } from '@fleet/core/devices';
import type { AlarmDialect } from '@fleet/core/fleet';
import { safetySources, type SafetyItem, type SafetySource } from './safety-item';

/** `ignore` marks a code that is known and is none of the event types. */
type CodeTable = Record<number, EventType | 'ignore'>;

const ignored = (...codes: number[]): CodeTable =>
  Object.fromEntries(codes.map((code) => [code, 'ignore']));

const adas: CodeTable = {
  0x01: 'forward_collision',
  0x02: 'lane_departure',
  0x04: 'pedestrian',
  ...ignored(0x03, 0x05, 0x06, 0x07, 0x10, 0x11, 0x12, 0x13),
};

const harshDriving: CodeTable = {
  0x02: 'harsh_brake',
  ...ignored(0x01, 0x03, 0x04, 0x05, 0x06, 0x07),
};

const jiangsu: CodeTable = {
  0x01: 'fatigue',
  0x02: 'distraction',
  0x04: 'distraction',
  ...ignored(0x03, 0x05, 0x10, 0x11),
};
const sichuan: CodeTable = { ...jiangsu, 0x08: 'no_seatbelt', ...ignored(0x06, 0x07) };

const dsm: Record<AlarmDialect, CodeTable> = {
  jiangsu,
  sichuan,
  hunan: { ...sichuan, 0x09: 'distraction' },
  guangdong: {
    ...jiangsu,
    0x0a: 'no_seatbelt',
    0x0d: 'distraction',
    ...ignored(0x06, 0x08, 0x0b, 0x0c),
  },
};

const tablesOf = (dialect: AlarmDialect): Record<SafetySource, CodeTable> => ({
  [safetySources.adas]: adas,
  [safetySources.dsm]: dsm[dialect],
  [safetySources.harshDriving]: harshDriving,
});

const dialectByIdentificationBytes: Record<number, AlarmDialect> = {
  39: 'sichuan',
  40: 'guangdong',
};

/** Undefined for an unknown code. Without a `dialect`, the item's length tells it. */
export function meaningOf(item: SafetyItem, dialect: AlarmDialect | null) {
  const region = dialect ?? dialectByIdentificationBytes[item.identification.length] ?? 'jiangsu';
  return tablesOf(region)[item.source][item.code];
}

/** The item that says `type` in a region, or null if the region has none. */
export function safetyCodeFor(type: EventType, dialect: AlarmDialect) {
  for (const source of Object.values(safetySources)) {
    const found = Object.entries(tablesOf(dialect)[source]).find(([, meaning]) => meaning === type);
    if (found) return { source, code: Number(found[0]) };
  }
  return null;
}

const hex = (byte: number) => `0x${byte.toString(16).toUpperCase().padStart(2, '0')}`;

/** As admins see and map it, such as `0x65/0x0A`. */
export const alarmCodeName = ({ source, code }: SafetyItem) => `${hex(source)}/${hex(code)}`;
