// The column names that people and other fleet products use for each field.
import type { ColumnMap, ImportField, ImportKind } from '@fleet/core/imports';

/** Lower-case letters and digits only, with spellings that vary brought to one form. */
export const wordKey = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/#|\b(nr|num)\b|number/g, 'no')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('licence', 'license')
    .replace(/expiration|expires|expiry/, 'exp');

const plate =
  'plate, plate no, license plate, license plate no, number plate, registration plate, ' +
  'registration, registration no, registration mark, vehicle plate, vehicle registration, ' +
  'vehicle reg, reg, reg no, rego, vrm, vrn, kennzeichen, immatriculation, matricula, kenteken, targa';
const unit =
  'vehicle name, unit, unit no, unit id, fleet no, vehicle no, truck no, asset name, asset no, ' +
  'asset id, equip id, equipment id, equipment no';
const licenseNo =
  'license no, driver license no, drivers license no, driving license no, cdl no, dl no';
const driverName = 'driver name, full name, driver, employee name, employee';

/** Each list runs from the surest name to the least sure. */
const knownHeaders: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  vehicles: {
    plate: `${plate}, license no, license, tag no`,
    name: `name, ${unit}, nickname`,
    type: 'type, vehicle type, asset type, body type',
    group: 'group, group name, vehicle group, depot, department, dept, division, team, branch',
    status: 'status, vehicle status',
    odometer:
      'odometer km, odometer mi, odometer miles, odometer, odometer reading, current odometer, ' +
      'mileage km, mileage mi, mileage, kilometers, kilometres, km, miles',
  },
  drivers: {
    name: `name, ${driverName}`,
    firstName: 'first name, given name, forename',
    lastName: 'last name, surname, family name',
    licenseNo: `${licenseNo}, driver license, drivers license, driving license, license, cdl`,
    licenseExpiry:
      'license expiry, license expiry date, license expires on, driver license expiry, ' +
      'driver license expiry date, drivers license expiry, driving license expiry, cdl expiry, ' +
      'cdl expiry date, dl expiry, license valid until, expiry, expiry date, expires on, valid until',
    consentAt: 'consent at, consent date, consent, consent on, consent signed, monitoring consent',
    vehicle: `current vehicle id, current vehicle, assigned vehicle, vehicle, ${plate}, ${unit}`,
  },
  compliance: {
    vehicle: `${plate}, vehicle, vehicle id, ${unit}`,
    driver: `${driverName}, driver id`,
    licenseNo,
    subject: 'subject, subject type',
    subjectId: 'subject id, subject name',
    title: 'title, requirement, item, document, renewal type, service task, task, description',
    kind: 'kind, type, category',
    dueDate: 'due date, due, due on, next due, next due date, expiry, expiry date, valid until',
  },
};

const knownKeys = (kind: ImportKind) =>
  Object.entries<string>(knownHeaders[kind]).map(
    ([field, names]) => [field, names.split(', ').map(wordKey)] as const,
  );

/** Returns a function, since every row near the top of a sheet is tried as its header. */
export function headerMatcher(kind: ImportKind) {
  const known = knownKeys(kind);
  return (cells: readonly string[]): ColumnMap => {
    const keys = cells.map(wordKey);
    // "Due date (YYYY-MM-DD)" is a due date, while "Odometer (mi)" is known as a whole.
    const bare = cells.map((cell) => wordKey(cell.replace(/\([^()]*\)/g, '')));
    const columns: ColumnMap = {};
    for (const [field, names] of known) {
      const index = [keys, bare]
        .flatMap((spellings) => names.map((name) => spellings.indexOf(name)))
        .find((found) => found >= 0);
      if (index !== undefined) columns[field] = index;
    }
    return columns;
  };
}
