// Works out what a vehicle list would add and change. The plate identifies a vehicle.
import type { DistanceUnit } from '@fleet/core/common';
import { plateKey, vehicleForm, type VehicleForm } from '@fleet/core/fleet';
import { quoted, RowProblem } from '../reading/problems';
import { passForm, readRows, repeatGuard, required, type Source } from '../reading/rows';
import { choiceReader, readCode, readDistance, unitNamedIn } from '../reading/values';
import { differences, type Change } from './change';
import { lookup, type KnownVehicle } from './lookup';

const types = choiceReader('vehicle type', {
  car: 'sedan, saloon, hatchback, suv, wagon, estate, passenger car, automobile, taxi, pkw',
  van: 'cargo van, panel van, minivan, lcv, transporter',
  truck:
    'lorry, pickup, pickup truck, box truck, semi, semi truck, tractor, tractor unit, hgv, lkw',
  bus: 'coach, minibus, school bus, shuttle',
  other: 'trailer, semi trailer, equipment, forklift, loader, motorcycle, atv, boat, mower',
});

const statuses = choiceReader('status', {
  active: 'in use, available',
  in_service: 'in workshop, workshop, in shop, maintenance, out of service',
  retired: 'sold, inactive, disposed, scrapped',
});

function readStatus(text: string) {
  // In a fleet list, "In service" means "in use" as often as "being serviced".
  if (/^in[ -]service$/i.test(text)) {
    throw new RowProblem(`${quoted(text)} is ambiguous. Write Active or In workshop.`);
  }
  return statuses.read(text);
}

export function planVehicles(source: Source, known: readonly KnownVehicle[], unit: DistanceUnit) {
  const byPlate = lookup('vehicle', known, ['plate']);
  const refuseRepeat = repeatGuard();
  const odometerUnit =
    unitNamedIn(source.table.headers[source.columns.odometer ?? -1] ?? '') ?? unit;

  const layout = { kind: 'vehicles', needs: [['plate']], dates: [] } as const;
  return readRows(layout, source, (row): { row: number; change: Change<VehicleForm> } => {
    const plate = required(row.get('plate', readCode), 'plate');
    const current = byPlate.find(plate);
    const form = passForm('vehicles', vehicleForm, {
      plate: current?.plate ?? plate,
      type: row.get('type', types.read) ?? current?.type ?? 'other',
      name: row.get('name'),
      group: row.get('group'),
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
