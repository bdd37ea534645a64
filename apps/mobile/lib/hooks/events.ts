// Queries for safety events and their history.
import { eventRoutes, type EventFilter, type SafetyEvent } from '@fleet/core/safety';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { callApi, pollMs, queryClient, queryKeyOf, useApiQuery, usePagedQuery } from '../api';
import { cacheKey } from '../session';

const PAGE = 50;
const openFilter = { state: 'open' } as const;

export const useEventList = (filter: EventFilter, limit = PAGE) =>
  usePagedQuery(
    eventRoutes.list,
    { query: { ...filter, limit } },
    { poll: 'alerts', keepPrevious: false },
  );

/** The events of one vehicle between two instants, for pins on its route. */
export const useVehicleEvents = (vehicleId: string, from: string, to: string) =>
  useApiQuery(eventRoutes.list, { query: { vehicleId, from, to, limit: 1000 } });

const listedEvent = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<{ items: SafetyEvent[] }>>({ queryKey: [eventRoutes.list.path] })
    .flatMap(([, list]) => list?.pages?.flatMap((page) => page.items) ?? [])
    .find((event) => event.id === id);

/** Starts from the list that led here, so that an incident opens at once, and offline too. */
export const useSafetyEvent = (id: string) =>
  useQuery({
    queryKey: queryKeyOf(eventRoutes.read, { params: { id } }),
    queryFn: ({ signal }) => callApi(eventRoutes.read, { params: { id } }, { signal }),
    initialData: () => listedEvent(id),
    initialDataUpdatedAt: 0,
    meta: { reads: eventRoutes.read.reads },
    refetchInterval: pollMs.alerts,
  });

export const useEventHistory = (id: string) => useApiQuery(eventRoutes.history, { params: { id } });

export const useOpenAlertCount = (enabled = true) =>
  useApiQuery(eventRoutes.openCount, {}, { poll: 'alerts', enabled }).data?.open ?? 0;

const SAVED_INBOX = cacheKey('inbox');
const savedInbox = z.object({ page: eventRoutes.list.response, updatedAt: z.number() });

/** Keeps the newest open alerts on the device, so that they can be acknowledged offline. */
export function useInboxKeptOffline() {
  const { data, dataUpdatedAt: updatedAt } = useEventList(openFilter);
  const page = data?.pages[0];
  useEffect(() => {
    if (page) void AsyncStorage.setItem(SAVED_INBOX, JSON.stringify({ page, updatedAt }));
  }, [page, updatedAt]);
  useEffect(() => {
    const key = [
      ...queryKeyOf(eventRoutes.list, { query: { ...openFilter, limit: PAGE } }),
      'pages',
    ];
    void AsyncStorage.getItem(SAVED_INBOX).then((json) => {
      const saved = savedInbox.safeParse(JSON.parse(json ?? 'null')).data;
      if (!saved || queryClient.getQueryData(key)) return;
      const pages = { pages: [saved.page], pageParams: [undefined] };
      queryClient.setQueryData(key, pages, { updatedAt: saved.updatedAt });
    });
  }, []);
}
