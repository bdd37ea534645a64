// Queries for a vehicle's trips, routes, use and downtime.
import { downtimeRoutes } from '@fleet/core/fleet';
import { historyRoutes, type LatestPosition } from '@fleet/core/tracking';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { mapMs } from '@/constants/map';
import { callApi, pollMs, queryKeyOf, useApiQuery, usePagedQuery } from '../api';

const TRAIL_MINUTES = 15;
const BEHIND_KM = 0.2;

export const useTrips = (id: string) =>
  useApiQuery(historyRoutes.trips, { params: { id }, query: { limit: 1000 } });

export const useVehicleSummary = (id: string, days: number) =>
  useApiQuery(historyRoutes.summary, { params: { id }, query: { days } }, { keepPrevious: true });

export const useDrivingDays = (id: string, from: string, to: string) =>
  useApiQuery(historyRoutes.drivingDays, { params: { id }, query: { from, to } }, { poll: 'slow' });

export const useDowntime = (vehicleId: string) =>
  usePagedQuery(downtimeRoutes.list, { query: { vehicleId, limit: 5 } });

/** A day is large, so it is fetched again when its own distance grows, not when any vehicle moves. */
export function useDayHistory(id: string, day: string, isToday: boolean) {
  const input = { params: { id }, query: { day } };
  const query = useQuery({
    queryKey: queryKeyOf(historyRoutes.day, input),
    queryFn: ({ signal }) => callApi(historyRoutes.day, input, { signal }),
    meta: { reads: ['places', 'assignments'] },
    refetchInterval: isToday ? pollMs.alerts : pollMs.slow,
  });
  const { data, refetch } = query;
  const drivenKm = useDrivingDays(id, day, day).data?.items[0]?.distanceKm;
  const isBehind = data && drivenKm && drivenKm - data.totals.distanceKm > BEHIND_KM;
  useEffect(() => {
    if (isBehind) void refetch({ cancelRefetch: false });
  }, [isBehind, drivenKm, refetch]);
  return query;
}

/** The way that led to a position, fetched anew with each fix of that vehicle. */
export function useTrail(position?: LatestPosition) {
  const id = position?.vehicleId ?? '';
  const input = { params: { id }, query: { minutes: TRAIL_MINUTES } };
  const { data } = useQuery({
    queryKey: ['trail', id, position?.ts],
    queryFn: () => callApi(historyRoutes.trail, input),
    enabled: Boolean(position?.ts),
    placeholderData: (before, query) => (query?.queryKey[1] === id ? before : undefined),
    gcTime: 0,
  });
  // The marker takes a while to reach each fix, and the line must not run ahead of it.
  const route = data?.route;
  const [reached, setReached] = useState({ id, route });
  // A vehicle's first trail shows at once, as its marker does.
  if (reached.id !== id || (route && !reached.route)) setReached({ id, route });
  useEffect(() => {
    if (!route) return;
    // Not canceled by the next fix, which may come sooner than a glide ends.
    setTimeout(() => setReached((now) => (now.id === id ? { id, route } : now)), mapMs.glide);
  }, [id, route]);
  return reached.route;
}
