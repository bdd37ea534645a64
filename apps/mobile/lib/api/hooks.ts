// Typed hooks over the API's routes.
import type { RouteDefinition, RouteInput, RouteOutput } from '@fleet/core/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type MutateOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { toastError } from '../toast';
import { invalidate, pollMs, queryKeyOf, type Pace } from './cache';
import { callApi } from './client';

export interface QueryOptions {
  /** A row of the interval table, or false to fetch only on a change. */
  poll?: Pace | false;
  enabled?: boolean;
  /** Keeps the last answer on screen while a new search or filter loads. */
  keepPrevious?: boolean;
}

function settingsFor(
  route: RouteDefinition,
  { poll = 'lists', enabled, keepPrevious }: QueryOptions,
) {
  return {
    enabled,
    meta: { reads: route.reads },
    refetchInterval: poll && pollMs[poll],
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input?: RouteInput<Route>,
  options: QueryOptions = {},
) {
  return useQuery<RouteOutput<Route>>({
    queryKey: queryKeyOf(route, input),
    queryFn: ({ signal }) => callApi(route, input, { signal }),
    ...settingsFor(route, options),
  });
}

type ItemOf<Route> = RouteOutput<Route> extends { items: (infer Item)[] } ? Item : never;
type PageOf<Route> = Omit<RouteOutput<Route>, 'items' | 'next'> & {
  items: ItemOf<Route>[];
  next: string | null;
};

/** A list route, page by page. `items` holds every page loaded so far. */
export function usePagedQuery<Route extends RouteDefinition>(
  route: Route,
  input?: RouteInput<Route>,
  options: QueryOptions = {},
) {
  const query = useInfiniteQuery({
    queryKey: [...queryKeyOf(route, input), 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ signal, pageParam: cursor }) => {
      const parts = (input ?? {}) as { query?: object };
      const page = { ...parts, query: { ...parts.query, cursor } } as RouteInput<Route>;
      return (await callApi(route, page, { signal })) as unknown as PageOf<Route>;
    },
    getNextPageParam: (page) => page.next,
    ...settingsFor(route, { keepPrevious: true, ...options }),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): ItemOf<Route>[] => page.items), [pages]);
  return { ...query, items };
}

/** `mutate` shows a failure as a toast; `mutateAsync` throws it, for a form to show. */
export function useApiMutation<Route extends RouteDefinition>(route: Route) {
  const mutation = useMutation({
    mutationFn: (input: RouteInput<Route>) => callApi(route, input),
    // Also after a refusal, which often means that someone else changed it first.
    onSettled: () => void invalidate(route.changes),
  });
  const mutate = (
    input: RouteInput<Route>,
    options?: MutateOptions<RouteOutput<Route>, Error, RouteInput<Route>>,
  ) => void mutation.mutateAsync(input, options).catch(options?.onError ? () => {} : toastError);
  return { ...mutation, mutate };
}
