// A place's radius as the organization reads it: meters beside kilometers, feet beside miles.
import type { DistanceUnit } from '@fleet/core/common';
import { formatNumber } from '@/lib/format';

const shortUnits = {
  km: { name: 'm', meters: 1, choices: [50, 100, 250, 500, 1000] },
  mi: { name: 'ft', meters: 0.3048, choices: [150, 300, 750, 1500, 3000] },
};

export const radiusText = (meters: number, unit: DistanceUnit) =>
  `${formatNumber(meters / shortUnits[unit].meters)} ${shortUnits[unit].name}`;

export const radiusOptions = (unit: DistanceUnit) =>
  shortUnits[unit].choices
    .map((length) => length * shortUnits[unit].meters)
    .map((value) => ({ value, label: radiusText(value, unit) }));

export const usualRadius = (unit: DistanceUnit) => radiusOptions(unit)[1]!.value;
