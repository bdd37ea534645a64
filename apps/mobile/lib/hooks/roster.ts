// Every vehicle on the map with its latest position, also while offline.
import type { Vehicle } from '@fleet/core/fleet';
import { vehicleRoutes } from '@fleet/core/fleet';
import type { LatestPosition } from '@fleet/core/tracking';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { callApi, pollMs } from '../api';
import { useStoredCopy } from '../useStoredCopy';
import { useLatestPositions } from './positions';

type Listed = Pick<
  Vehicle,
  'id' | 'plate' | 'name' | 'type' | 'group' | 'status' | 'driverName' | 'deviceId'
>;

export interface TrackedVehicle {
  vehicle: Listed;
  position: LatestPosition;
}

async function fetchRoster(signal: AbortSignal) {
  const roster: Listed[] = [];
  let cursor: string | undefined;
  do {
    const page = await callApi(vehicleRoutes.list, { query: { limit: 1000, cursor } }, { signal });
    for (const { id, plate, name, type, group, status, driverName, deviceId } of page.items) {
      roster.push({ id, plate, name, type, group, status, driverName, deviceId });
    }
    cursor = page.next ?? undefined;
  } while (cursor);
  return roster;
}

/** In order of name, with Van 9 before Van 10. */
export function useTrackedVehicles() {
  const { query, positions, dataFrom } = useLatestPositions();
  const { data, error, refetch } = useQuery({
    queryKey: ['roster'],
    queryFn: ({ signal }) => fetchRoster(signal),
    meta: { reads: vehicleRoutes.list.reads },
    refetchInterval: pollMs.slow,
  });
  const roster = useStoredCopy('roster', data);
  const items = useMemo(() => {
    if (!roster || !positions) return undefined;
    const byVehicle = new Map<string, LatestPosition>();
    for (const position of positions) byVehicle.set(position.vehicleId, position);
    const tracked: TrackedVehicle[] = [];
    for (const vehicle of roster) {
      const position = byVehicle.get(vehicle.id);
      if (position) tracked.push({ vehicle, position });
    }
    return tracked;
  }, [roster, positions]);

  // The poll alone must bring a new vehicle, should the live connection be down.
  const strangers = (positions?.length ?? 0) - (items?.length ?? Infinity);
  useEffect(() => {
    if (strangers > 0) void refetch({ cancelRefetch: false });
  }, [strangers, refetch]);

  return {
    items,
    dataFrom,
    feed: query,
    error: query.error ?? error,
    refetch: () => Promise.all([query.refetch(), refetch()]),
  };
}
