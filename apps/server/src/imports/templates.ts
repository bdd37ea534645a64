// The header rows of the empty files that users can download.
import type { DistanceUnit } from '@fleet/core/common';
import type { ImportKind } from '@fleet/core/imports';

export const templateHeaders = (unit: DistanceUnit): Record<ImportKind, string[]> => ({
  vehicles: ['Plate', 'Name', 'Type (car, van, truck, bus, other)', 'Group', `Odometer (${unit})`],
  drivers: [
    'Name',
    'License number',
    'License expiry (YYYY-MM-DD)',
    'Consent date (YYYY-MM-DD)',
    'Vehicle (plate or name)',
  ],
  compliance: [
    'Vehicle (plate or name)',
    'Driver (license number or name)',
    'Title',
    'Kind (license, inspection, service, coaching)',
    'Due date (YYYY-MM-DD)',
  ],
});
