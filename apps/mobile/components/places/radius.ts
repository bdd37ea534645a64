// A place's radius as the organization reads it: metres beside kilometres, feet beside miles.
import type { DistanceUnit } from '@fleet/core/common';
import { formatNumber } from '@/lib/format';

const shortUnits = {
  km: { name: 'm', metres: 1, choices: [50, 100, 250, 500, 1000] },
  mi: { name: 'ft', metres: 0.3048, choices: [150, 300, 750, 1500, 3000] },
};

export const radiusText = (metres: number, unit: DistanceUnit) =>
  `${formatNumber(metres / shortUnits[unit].metres)} ${shortUnits[unit].name}`;

export const radiusOptions = (unit: DistanceUnit) =>
  shortUnits[unit].choices
    .map((length) => length * shortUnits[unit].metres)
    .map((value) => ({ value, label: radiusText(value, unit) }));

export const usualRadius = (unit: DistanceUnit) => radiusOptions(unit)[1]!.value;
