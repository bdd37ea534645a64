// The query cache, how often it is renewed, and what a change makes stale.
import { MINUTE, SECOND, type Resource, type RouteDefinition } from '@fleet/core/common';
import { QueryClient, type Query } from '@tanstack/react-query';
import { useSession } from '../session';

/** Polling is the safety net; the live connection usually brings a change sooner. */
export const pollMs = {
  positions: 5 * SECOND,
  /** Something that the user is waiting for, such as a clip or a device's first report. */
  waiting: 3 * SECOND,
  alerts: 10 * SECOND,
  lists: 30 * SECOND,
  slow: 2 * MINUTE,
} as const;

export type Pace = keyof typeof pollMs;

// The HTTP client retries, and a request made offline should fail at once, not wait.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export const queryKeyOf = (route: RouteDefinition, input?: unknown) => [route.path, input ?? {}];

const awaitingTurn = new WeakSet<Query>();

// A fetch under way may predate the change, but canceling it would starve a query whose
// resource changes faster than it answers. So it finishes, and one more follows.
async function renew(query: Query) {
  if (awaitingTurn.has(query)) return;
  if (query.state.fetchStatus === 'fetching') {
    awaitingTurn.add(query);
    await query.promise?.catch(() => {});
    awaitingTurn.delete(query);
  }
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

const queriesReading = (resources: readonly Resource[]) =>
  queryClient
    .getQueryCache()
    .getAll()
    .filter(({ meta }) =>
      resources.some((resource) => (meta?.reads as Resource[] | undefined)?.includes(resource)),
    );

/** Refetches every query on screen whose route reads one of `resources`. */
export async function invalidate(resources: readonly Resource[] = []) {
  await Promise.all(queriesReading(resources).map(renew));
}

/** A large fleet changes all the time, so a slow query rests this many times as long as it took. */
const REST_PER_FETCH = 4;
const resting = new WeakMap<Query, { isStale: boolean }>();

async function renewAndRest(query: Query) {
  const current = resting.get(query);
  if (current) return void (current.isStale = true);
  const rest = { isStale: false };
  resting.set(query, rest);
  const startedAt = performance.now();
  await renew(query);
  const restMs = Math.min((performance.now() - startedAt) * REST_PER_FETCH, pollMs.lists);
  setTimeout(() => {
    resting.delete(query);
    if (rest.isStale) void renewAndRest(query);
  }, restMs);
}

/** As `invalidate`, for changes made elsewhere. */
export const followChange = (resources: readonly Resource[]) =>
  queriesReading(resources).forEach((query) => void renewAndRest(query));

useSession.subscribe((session, before) => {
  if (session.account?.id !== before.account?.id) queryClient.clear();
});
