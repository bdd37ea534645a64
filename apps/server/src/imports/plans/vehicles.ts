// Works out what a vehicle list would add and change. The plate identifies a vehicle.
import type { DistanceUnit } from '@fleet/core/common';
import { plateKey, vehicleForm, type VehicleForm } from '@fleet/core/fleet';
import { quoted } from '../reading/problems';
import {
  columnOf,
  headerOf,
  passForm,
  readRows,
  repeatGuard,
  required,
  type Source,
} from '../reading/rows';
import { readDistance, unitNamedIn } from '../reading/values';
import { readPlate, readType, statusReader } from '../reading/vehicle-words';
import { differences, type Change } from './change';
import { lookup, type KnownVehicle } from './lookup';

/** "NORTH" joins "North", or that group's requirements and filters would pass it by. */
function groupReader(known: readonly KnownVehicle[]) {
  const spellings = new Map(known.map(({ group }) => [group?.toLowerCase(), group]));
  return (text: string) => {
    const group = spellings.get(text.toLowerCase()) ?? text;
    spellings.set(text.toLowerCase(), group);
    return group;
  };
}

export function planVehicles(source: Source, known: readonly KnownVehicle[], unit: DistanceUnit) {
  const byPlate = lookup('vehicle', known, ['plate']);
  const refuseRepeat = repeatGuard();
  const readGroup = groupReader(known);
  const readStatus = statusReader(columnOf(source, 'status'));
  const odometerUnit = unitNamedIn(headerOf(source, 'odometer')) ?? unit;

  const layout = { kind: 'vehicles', needs: [['plate']], dates: [] } as const;
  return readRows(layout, source, (row): { row: number; change: Change<VehicleForm> } => {
    const plate = required(
      row.get('plate', (text) => readPlate(text, row.isLoneCell)),
      'plate',
    );
    const current = byPlate.find(plate);
    const form = passForm('vehicles', vehicleForm, {
      plate: current?.plate ?? plate,
      type: row.get('type', readType) ?? current?.type ?? 'other',
      name: row.get('name'),
      group: row.get('group', readGroup),
      status: row.get('status', readStatus),
      odometerKm: row.get('odometer', (text) => readDistance(text, odometerUnit)),
    });
    refuseRepeat(plateKey(plate), row.number, `Plate ${quoted(plate)}`);
    if (!current) return { row: row.number, change: form };

    // An old list must not turn back an odometer that has run on since.
    if ((form.odometerKm ?? 0) < current.odometerKm + 1) delete form.odometerKm;
    return { row: row.number, change: { ...differences(form, current), id: current.id } };
  });
}
