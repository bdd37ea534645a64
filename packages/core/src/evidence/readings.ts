// An event's sensor values in plain words. Devices name them freely, so the names give the units.
import { fromKm, roundTo, type DistanceUnit } from '../common';
import type { SafetyEvent } from '../safety';

const unitsBySuffix = new Map([
  ['s', ' s'],
  ['ms', ' ms'],
  ['g', ' g'],
  ['m', ' m'],
  ['pct', '%'],
  ['deg', '°'],
]);

export const speedText = (kmh: number, unit: DistanceUnit) =>
  `${Math.round(fromKm(kmh, unit))} ${unit === 'km' ? 'km/h' : 'mph'}`;

/** The spaces let a long list wrap. */
function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.map((item) => JSON.stringify(item)).join(', ');
  return String(value);
}

/** A group of values, such as an accelerometer's axes, gives a reading for each. */
function flattened(values: object, group = ''): [name: string, value: unknown][] {
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) =>
    value instanceof Object && !Array.isArray(value)
      ? flattened(value, `${group}${name} `)
      : [[group + name, value]],
  );
}

function readingOf(name: string, value: unknown, unit: DistanceUnit) {
  const words = name
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_]+/);
  const labelOf = (parts: string[]) =>
    parts.join(' ').replace(/^./, (first) => first.toUpperCase());
  if (typeof value === 'boolean') return { label: labelOf(words), value: value ? 'Yes' : 'No' };
  if (typeof value !== 'number') return { label: labelOf(words), value: textOf(value) };
  const suffix = words.length > 1 ? (words.at(-1) ?? '') : '';
  const label = labelOf(words.slice(0, -1));
  if (suffix === 'kmh') return { label, value: speedText(value, unit) };
  const sign = unitsBySuffix.get(suffix);
  return { label: sign ? label : labelOf(words), value: `${roundTo(value, 6)}${sign ?? ''}` };
}

export function sensorReadings(
  event: Pick<SafetyEvent, 'speedKmh' | 'sensorData'>,
  unit: DistanceUnit,
) {
  return flattened({ speedKmh: event.speedKmh, ...event.sensorData })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => readingOf(name, value, unit));
}
