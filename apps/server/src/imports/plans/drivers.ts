// Works out what a driver list would add and change. The license number identifies a driver.
import { driverForm, plateKey, type DriverForm } from '@fleet/core/fleet';
import type { ImportField } from '@fleet/core/imports';
import { quoted } from '../reading/problems';
import { passForm, readRows, repeatGuard, required, type Row, type Source } from '../reading/rows';
import { readCode } from '../reading/values';
import { differences, type Change } from './change';
import { lookup, vehicleLookup, type KnownDriver, type KnownVehicle } from './lookup';

const layout = {
  kind: 'drivers',
  needs: [['name', 'lastName'], ['licenseNo'], ['licenseExpiry']],
  dates: ['licenseExpiry', 'consentAt'],
} as const;

/** Beside "Surname" or "First name" alone, a "Name" column may hold just the other half. */
function nameIn(row: Row<ImportField<'drivers'>>) {
  const [name, first, last] = [row.get('name'), row.get('firstName'), row.get('lastName')];
  const words = (text = '') => ` ${text.toLowerCase()} `.replace(/[\s,]+/g, ' ');
  if (name && words(name).includes(words(last ?? first))) return name;
  return [first, first && last ? undefined : name, last].filter(Boolean).join(' ') || undefined;
}

export function planDrivers(
  source: Source,
  known: readonly KnownDriver[],
  vehicles: readonly KnownVehicle[],
) {
  const byLicense = lookup('driver', known, ['licenseNo']);
  const fleet = vehicleLookup(vehicles);
  const refuseRepeat = repeatGuard();

  return readRows(layout, source, (row): { row: number; change: Change<DriverForm> } => {
    const licenseNo = required(row.get('licenseNo', readCode), 'license number');
    const current = byLicense.find(licenseNo);
    const vehicle = row.get('vehicle', fleet.read);
    const form = passForm('drivers', driverForm, {
      name: required(nameIn(row) ?? current?.name, 'name'),
      licenseNo: current?.licenseNo ?? licenseNo,
      licenseExpiry: required(
        row.date('licenseExpiry') ?? current?.licenseExpiry,
        'license expiry',
      ),
      consentAt: row.date('consentAt'),
      currentVehicleId: vehicle?.id,
    });
    refuseRepeat(plateKey(licenseNo), row.number, `License number ${quoted(licenseNo)}`);
    if (vehicle) refuseRepeat(vehicle.id, row.number, `Vehicle ${quoted(vehicle.plate)}`);
    if (!current) return { row: row.number, change: form };
    // An old list must not bring back a consent that has since been withdrawn.
    if ((form.consentAt ?? '') < (current.withdrawnOn ?? '')) delete form.consentAt;
    // Nor an expiry that has since been renewed.
    if (form.licenseExpiry <= (current.renewedExpiry ?? ''))
      form.licenseExpiry = current.licenseExpiry;
    return { row: row.number, change: { ...differences(form, current), id: current.id } };
  });
}
