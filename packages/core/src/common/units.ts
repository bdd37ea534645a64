// The API is metric; these convert for display, entry and export.
export const distanceUnits = ['km', 'mi'] as const;
export type DistanceUnit = (typeof distanceUnits)[number];

const KM_PER_UNIT = { km: 1, mi: 1.609344 };

export const fromKm = (km: number, unit: DistanceUnit) => km / KM_PER_UNIT[unit];
export const toKm = (distance: number, unit: DistanceUnit) => distance * KM_PER_UNIT[unit];

/** "1 vehicle", "1,200 vehicles". */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}
