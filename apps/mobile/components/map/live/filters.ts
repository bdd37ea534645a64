// The map's search and filters, and how many vehicles each choice would show.
import { plateKey, type VehicleType } from '@fleet/core/fleet';
import type { VehicleState } from '@fleet/core/tracking';
import type { TrackedVehicle } from '@/lib/hooks/roster';

export interface FleetFilter {
  search: string;
  state: VehicleState | null;
  type: VehicleType | null;
  group: string | null;
}

export const noFilter: FleetFilter = { search: '', state: null, type: null, group: null };

/** Without case, accents, spaces or hyphens. */
const searchKey = (text: string) => plateKey(text).normalize('NFD').replace(/\p{M}/gu, '');

const searchKeys = new WeakMap<object, string>();

function searchableText(vehicle: TrackedVehicle['vehicle']) {
  if (!searchKeys.has(vehicle)) {
    const texts = [vehicle.plate, vehicle.name ?? '', vehicle.driverName ?? ''];
    searchKeys.set(vehicle, texts.map(searchKey).join('\n'));
  }
  return searchKeys.get(vehicle)!;
}

/** Each choice is counted under the other filters, so a count says what choosing it would show. */
export function filterFleet(fleet: readonly TrackedVehicle[], filter: FleetFilter) {
  const wanted = searchKey(filter.search);
  const shown: TrackedVehicle[] = [];
  const counts = {
    state: new Map<VehicleState, number>(),
    type: new Map<VehicleType, number>(),
    group: new Map<string, number>(),
  };
  const tally = <Key>(tallies: Map<Key, number>, key: Key, counted: boolean) =>
    tallies.set(key, (tallies.get(key) ?? 0) + Number(counted));

  for (const tracked of fleet) {
    const { vehicle, position } = tracked;
    const found = wanted === '' || searchableText(vehicle).includes(wanted);
    const state = !filter.state || filter.state === position.state;
    const type = !filter.type || filter.type === vehicle.type;
    const group = !filter.group || filter.group === vehicle.group;
    tally(counts.state, position.state, found && type && group);
    tally(counts.type, vehicle.type, found && state && group);
    if (vehicle.group) tally(counts.group, vehicle.group, found && state && type);
    if (found && state && type && group) shown.push(tracked);
  }
  return { shown, counts };
}

export type FleetCounts = ReturnType<typeof filterFleet>['counts'];
