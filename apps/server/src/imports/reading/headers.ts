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

// Patterns for a whole header as `wordKey` spells it. Their spaces are only for reading.
const plate = [
  '(vehicle|veh)? (license|lic|registration|reg|no|tag)? plate (tag)? (no)?',
  '(vehicle|veh|car|van|truck)? (registration|reg|regn|rego) (no|mark)?',
  'vrm|vrn|(kfz|amtliches)? kennzeichen|immatriculation|matricula|placa|kenteken|targa',
];
const unit = [
  '(vehicle|unit|asset) name',
  'unit (no|id)?',
  '(fleet|vehicle|veh|van|truck|bus) no',
  '(fleet|asset|equipment|equip) (no|id)',
];
const license = '((driver|drivers|driving)? (license|lic)|c?dl (license)?)';
const expiry = '(date of)? (exp|expire|valid (until|till|to|thru|through)) (date|dt|on)?';
const person = '(driver|drivers|employee|staff|operator)';
const driverName = [`${person} (full)? name|full name`, 'driver|employee'];

/** Each list runs from the surest name to the least sure. */
const knownHeaders: { [Kind in ImportKind]: Record<ImportField<Kind>, string[]> } = {
  vehicles: {
    plate: [...plate, '(vehicle|veh)? (license|lic) (tag)? (no)?', 'tag (no)?'],
    name: ['name', ...unit, 'nickname|call sign'],
    type: ['(vehicle|veh) type|type of vehicle', '(asset|unit|equipment|body)? type|body style'],
    group: ['(vehicle)? group (name)?', '(depot|department|dept) (name)?', 'division|team|branch'],
    status: ['(vehicle|asset|unit|current)? status'],
    odometer: [
      '(current|last|latest)? (odometer|odo|mileage) (reading)? (km|mi|miles)?',
      'kilometers|kilometres|km|miles',
    ],
  },
  drivers: {
    name: ['name', ...driverName],
    firstName: [`${person}? (first|given|fore) names?`, 'first'],
    lastName: [`${person}? (last|sur|family) name`, 'last'],
    licenseNo: [`${license} (no|id)`, license],
    licenseExpiry: [`${license} ${expiry}`, expiry],
    consentAt: ['(monitoring|date of)? consent (signed|given)? (at|on|date)?'],
    vehicle: ['(current|assigned) (vehicle|truck|unit) (id)?', 'vehicle', ...plate, ...unit],
  },
  compliance: {
    vehicle: [...plate, 'vehicle (id)?', ...unit],
    driver: [...driverName, 'driver id'],
    licenseNo: [`${license} no`],
    subject: ['subject (type)?'],
    subjectId: ['subject (id|name)', 'name'],
    title: [
      'title',
      '(requirement|item|document) (name|type)?|renewal type|(service)? task',
      'description',
    ],
    kind: ['kind', 'type|category'],
    dueDate: ['(next|date)? due (date|on|by)?', expiry, 'renewal date|deadline'],
    state: ['status', 'state'],
  },
};

/** Every column that has the surest of the names found. */
function columnsNamed(keys: readonly string[], names: readonly RegExp[]) {
  const [surest] = names.flatMap((name) => keys.find((key) => name.test(key)) ?? []);
  return surest ? keys.flatMap((key, index) => (key === surest ? index : [])) : undefined;
}

export interface HeaderMatch {
  columns: ColumnMap;
  /** Fields left without a column because several have its name, as "Expiry" twice. */
  contested: string[];
}

/** Returns a function, since every row near the top of a sheet is tried as its header. */
export function headerMatcher(kind: ImportKind) {
  const known = Object.entries<string[]>(knownHeaders[kind]).map(
    ([field, names]) =>
      [field, names.map((name) => new RegExp(`^(${name.replaceAll(' ', '')})$`))] as const,
  );
  return (cells: readonly string[]): HeaderMatch => {
    const keys = cells.map(wordKey);
    // "Due date (YYYY-MM-DD)" is a due date, while "Odometer (mi)" is known as a whole.
    const bare = cells.map((cell) => wordKey(withoutRemarks(cell)));
    const match: HeaderMatch = { columns: {}, contested: [] };
    for (const [field, names] of known) {
      const [index, twin] = columnsNamed(keys, names) ?? columnsNamed(bare, names) ?? [];
      if (twin !== undefined) match.contested.push(field);
      else if (index !== undefined) match.columns[field] = index;
    }
    return match;
  };
}

const withoutRemarks = (header: string) => header.replace(/\([^()]*\)/g, '');

/** What a column of dates is for: "MOT" for "Next MOT due", and nothing for "Due date". */
export const topicOf = (header: string) =>
  withoutRemarks(header)
    .split(/[ _]/)
    .filter((word) => !/^(next|(due|exp)?(date)?|on|valid|until)$/.test(wordKey(word)))
    .join(' ');
