// Finds the vehicle or driver that a cell names.
import { plateKey, type Driver, type Vehicle } from '@fleet/core/fleet';
import { quoted, RowProblem } from '../reading/problems';

export type KnownVehicle = Pick<
  Vehicle,
  'id' | 'plate' | 'name' | 'type' | 'group' | 'status' | 'odometerKm'
>;
export type KnownDriver = Pick<
  Driver,
  'id' | 'name' | 'licenseNo' | 'licenseExpiry' | 'consentAt' | 'currentVehicleId'
> & {
  /** When they last withdrew a consent. */
  withdrawnOn: string | null;
  /** The expiry of the last license that was replaced by a renewal. */
  renewedExpiry: string | null;
};

/** "O’Neil, José" is "Jose O'Neil". */
const nameKey = (text: string) =>
  plateKey(text.replace(/^([^,]+),([^,]+)$/, '$2 $1'))
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');

/** A spreadsheet saves 0048812 as 48812. Empty for anything but a whole number. */
const numberKey = (text: string) => (/^\d+$/.test(text) ? text.replace(/^0+/, '') : '');

/** Tries `keys` in turn, first as plates compare: without case, spaces or hyphens. */
export function lookup<Item>(what: string, items: readonly Item[], keys: (keyof Item)[]) {
  function searchBy(spell: (text: string) => string, among = keys) {
    const indexes = among.map((key) => {
      const index = new Map<string, Item | 'several'>();
      for (const item of items) {
        const name = spell(String(item[key] ?? ''));
        if (name) index.set(name, index.has(name) ? 'several' : item);
      }
      return index;
    });
    return (text: string) => {
      const name = spell(text);
      return indexes.find((index) => index.has(name))?.get(name);
    };
  }
  const exactly = searchBy(plateKey);
  const byName = searchBy(
    nameKey,
    keys.filter((key) => key === 'name'),
  );
  const byNumber = searchBy(numberKey);

  const find = (text: string): Item | undefined => {
    const found = exactly(text) ?? byName(text);
    if (found === 'several') throw new RowProblem(`More than one ${what} matches ${quoted(text)}.`);
    if (found || !byNumber(text)) return found;
    throw new RowProblem(
      `${quoted(text)} matches a ${what} but for leading zeros. Format the column as text.`,
    );
  };
  const read = (text: string): Item => {
    const found = find(text);
    if (!found) throw new RowProblem(`No ${what} matches ${quoted(text)}. Add the ${what} first.`);
    return found;
  };
  return { find, read };
}

export const vehicleLookup = (vehicles: readonly KnownVehicle[]) =>
  lookup('vehicle', vehicles, ['id', 'plate', 'name']);
