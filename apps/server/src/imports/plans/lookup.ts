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

/** Tries `keys` in turn. Names compare as plates do: without case, spaces or hyphens. */
export function lookup<Item>(what: string, items: readonly Item[], keys: (keyof Item)[]) {
  const indexes = keys.map((key) => {
    const index = new Map<string, Item | 'several'>();
    for (const item of items) {
      const name = plateKey(String(item[key] ?? ''));
      index.set(name, index.has(name) ? 'several' : item);
    }
    return index;
  });
  const find = (text: string): Item | undefined => {
    const name = plateKey(text);
    const found = indexes.find((index) => index.has(name))?.get(name);
    if (found === 'several') throw new RowProblem(`More than one ${what} matches ${quoted(text)}.`);
    return found;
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
