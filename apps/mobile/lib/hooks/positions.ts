// The fleet's latest positions: polled, hurried by the live connection, and kept for offline use.
import { SECOND } from '@fleet/core/common';
import {
  applyFeed,
  type FleetPositions,
  type LatestPosition,
  type Point,
  positionRoutes,
  vehicleState,
} from '@fleet/core/tracking';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { callApi, onLiveMessage, pollMs, queryClient } from '../api';
import { useNow } from '../clock';
import { useOnline } from '../online';
import { useStoredCopy } from '../useStoredCopy';

const queryKey = [positionRoutes.feed.path];

/** A large fleet always has news, so it rests between fetches to leave the map time to draw. */
const REST_MS_PER_VEHICLE = 0.2;

const known = () => queryClient.getQueryData<FleetPositions>(queryKey);

async function fetchChanges() {
  const previous = known();
  return applyFeed(
    previous,
    await callApi(positionRoutes.feed, { query: { since: previous?.cursor } }),
  );
}

let hasNews = false;
let isCatchingUp = false;

/** One fetch at a time, and one more if news came during it. */
async function catchUp() {
  hasNews = true;
  if (isCatchingUp) return;
  isCatchingUp = true;
  while (hasNews) {
    // A poll that is already under way may have left before the news.
    hasNews = queryClient.isFetching({ queryKey }) > 0;
    await queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    const rest = Object.keys(known()?.byKey ?? {}).length * REST_MS_PER_VEHICLE;
    await new Promise((resolve) => setTimeout(resolve, Math.min(rest, 2 * SECOND)));
  }
  isCatchingUp = false;
}

export type LocatedPosition = LatestPosition & Point;

export const isLocated = (position?: LatestPosition): position is LocatedPosition =>
  position?.lat != null && position.lon != null;

/** `positions` holds every vehicle on the map, each in the state that it has by now. */
export function useLatestPositions() {
  const query = useQuery({
    queryKey,
    queryFn: fetchChanges,
    refetchInterval: pollMs.positions,
    structuralSharing: false,
  });
  useEffect(
    () =>
      onLiveMessage((message) => {
        if (message.type === 'ready' || message.resources.includes('positions')) void catchUp();
      }),
    [],
  );
  const fleet = useStoredCopy('positions', query.data);
  const ticking = useNow(pollMs.positions);
  const dataFrom = fleet?.serverTime;
  // Without news from the server, a vehicle's silence says nothing: it stays as last known.
  const now = useOnline() && query.data ? Math.max(ticking, dataFrom ?? 0) : (dataFrom ?? 0);
  const positions = useMemo(
    () =>
      fleet &&
      Object.values(fleet.byKey).map((position) => {
        const state = vehicleState(position, now);
        return state === position.state ? position : { ...position, state };
      }),
    [fleet, now],
  );
  return { query, positions, dataFrom };
}

export const useLatestPosition = (vehicleId?: string | null) =>
  useLatestPositions().positions?.find((position) => position.vehicleId === vehicleId);
