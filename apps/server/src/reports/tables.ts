// The report's two tables as spreadsheet rows, in the organization's unit.
import { type DistanceUnit, fromKm, roundTo, toKm } from '@fleet/core/common';
import type { DriverRank, Report } from '@fleet/core/reports';
import type { SheetRow } from '@fleet/server/platform';

const drivingHeaders = (unit: DistanceUnit) => [
  `Distance (${unit})`,
  'Events',
  `Events per 100 ${unit}`,
];

const drivingCells = (
  row: Pick<DriverRank, 'distanceKm' | 'events' | 'eventsPer100Km'>,
  unit: DistanceUnit,
) => [
  roundTo(fromKm(row.distanceKm, unit), 1),
  row.events,
  row.eventsPer100Km && roundTo(row.eventsPer100Km * toKm(1, unit), 2),
];

export const reportTables = {
  vehicles: ({ vehicles }: Report, unit: DistanceUnit): SheetRow[] => [
    [
      'Vehicle',
      'Group',
      'Utilization (%)',
      'Engine hours',
      'Downtime (hours)',
      ...drivingHeaders(unit),
    ],
    ...vehicles.map((row) => [
      row.label,
      row.group,
      row.utilizationPct,
      row.engineHours,
      row.downtimeHours,
      ...drivingCells(row, unit),
    ]),
  ],
  drivers: ({ drivers }: Report, unit: DistanceUnit): SheetRow[] => [
    ['Rank', 'Driver', 'Score', ...drivingHeaders(unit)],
    ...drivers.map((row) => [row.rank, row.name, row.score, ...drivingCells(row, unit)]),
  ],
};
