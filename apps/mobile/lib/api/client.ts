// Calls a route of the API, typed and checked by its definition in core.
import {
  routeUrl,
  SECOND,
  type RouteDefinition,
  type RouteInput,
  type RouteOutput,
} from '@fleet/core/common';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { randomUUID } from 'expo-crypto';
import { noteServerTime } from '../clock';
import { reportApiFailure } from '../crash';
import { isOnline, noteServerAnswers } from '../online';
import { endSession, useSession } from '../session';
import { ApiError, refusalError, unreachableError } from './errors';

/** What a proxy says while the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

const isUnanswered = (status?: number) => !status || GATEWAY_STATUSES.includes(status);

const http = create({ timeout: 20 * SECOND });

// Every method is safe to repeat, because each POST carries an Idempotency-Key.
axiosRetry(http, {
  retries: 2,
  retryDelay: (attempt) => exponentialDelay(attempt, undefined, 200),
  retryCondition: (error) => !isCancel(error) && isOnline() && isUnanswered(error.response?.status),
});

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress' | 'headers' | 'data' | 'responseType'
> {
  /** Pass the same key again to repeat a POST harmlessly, even after a restart. */
  idempotencyKey?: string;
  /** A token or server that is not yet the session's. */
  token?: string;
  server?: string;
}

interface Parts {
  params?: object;
  query?: object;
  body?: unknown;
}

export const absoluteUrl = (route: RouteDefinition, input?: unknown) =>
  `${useSession.getState().server}${routeUrl(route, input as Parts)}`;

export const bearer = (token = useSession.getState().token): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

export function parseAnswer<Route extends RouteDefinition>(route: Route, answer: unknown) {
  if (!route.response) return answer as RouteOutput<Route>;
  const parsed = route.response.safeParse(answer);
  if (parsed.success) return parsed.data as RouteOutput<Route>;
  reportApiFailure(route, 200);
  throw new ApiError(200, 'unexpected', 'This app does not understand the server. Update the app.');
}

async function bodyOf(data: unknown): Promise<unknown> {
  const isJsonBlob = data instanceof Blob && data.type.includes('json');
  return isJsonBlob ? JSON.parse(await data.text()) : data;
}

export async function callApi<Route extends RouteDefinition>(
  route: Route,
  input?: RouteInput<Route>,
  { idempotencyKey, token, server, headers, ...config }: CallOptions = {},
): Promise<RouteOutput<Route>> {
  const session = useSession.getState();
  const sentToken = route.access === 'public' ? null : (token ?? session.token);
  try {
    const response = await http.request<unknown>({
      method: route.method,
      url: `${server ?? session.server}${routeUrl(route, input as Parts)}`,
      data: (input as Parts | undefined)?.body ?? (route.method === 'POST' ? {} : undefined),
      headers: {
        ...bearer(sentToken),
        ...(route.method === 'POST' && { 'Idempotency-Key': idempotencyKey ?? randomUUID() }),
        ...headers,
      },
      ...config,
    });
    noteServerAnswers(true);
    noteServerTime(String(response.headers.date));
    return parseAnswer(route, response.data);
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { response } = error;
    noteServerAnswers(!isUnanswered(response?.status));
    if (!response || isUnanswered(response.status)) throw unreachableError();
    if (response.status >= 500) reportApiFailure(route, response.status);
    const isOwnToken = sentToken !== null && sentToken === useSession.getState().token;
    if (response.status === 401 && isOwnToken) await endSession();
    throw refusalError(response.status, await bodyOf(response.data));
  }
}
