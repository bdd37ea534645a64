// Queries for places and the visits to them.
import type { RouteInput } from '@fleet/core/common';
import { placeRoutes } from '@fleet/core/tracking';
import { useEffect } from 'react';
import { useApiQuery, usePagedQuery } from '../api';

/** All of them, because a map shows them all. */
export function usePlaces() {
  const query = usePagedQuery(placeRoutes.list, { query: { limit: 1000 } }, { poll: 'slow' });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export const usePlace = (id: string) => useApiQuery(placeRoutes.read, { params: { id } });

export const usePlaceVisits = (id: string, span: { from: string; to?: string }) =>
  useApiQuery(placeRoutes.visits, { params: { id }, query: span });

export const useWhoWasHere = (query?: RouteInput<typeof placeRoutes.whoWasHere>['query']) =>
  useApiQuery(placeRoutes.whoWasHere, { query }, { enabled: Boolean(query), poll: false });
