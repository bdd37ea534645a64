// Calls the API as one user or device would.
import {
  errorSchema,
  routeUrl,
  type RouteDefinition,
  type RouteInput,
  type RouteOutput,
} from '@fleet/core/common';
import { RefusedError } from '../links/link';

interface Failure {
  error: { code: string; message: string; fields?: Record<string, string> };
}

export function apiClient(origin: string, token?: string) {
  /** Any request, with `path` from the origin on. Bytes and text go as they are, the rest as JSON. */
  function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isRaw = body instanceof Uint8Array || typeof body === 'string';
    return fetch(new URL(path, origin), {
      method,
      body: isRaw ? (body as string | Uint8Array<ArrayBuffer>) : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isRaw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  type Input<Route> =
    object extends RouteInput<Route> ? [input?: RouteInput<Route>] : [input: RouteInput<Route>];

  /** The status and body, whatever they are. */
  async function attempt<Route extends RouteDefinition>(
    route: Route,
    ...[input = {} as RouteInput<Route>]: Input<Route>
  ) {
    const parts = input as { params?: object; query?: object; body?: unknown };
    const response = await send(route.method, routeUrl(route, parts), parts.body);
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: (isJson ? JSON.parse(text) : text) as RouteOutput<Route> & Failure,
    };
  }

  /** The answer; throws on a refusal. */
  async function call<Route extends RouteDefinition>(
    route: Route,
    ...input: Input<Route>
  ): Promise<RouteOutput<Route>> {
    const { status, body } = await attempt(route, ...input);
    if (status < 300) return body;
    // A proxy in between may answer in words of its own.
    const reason = errorSchema.safeParse(body).data?.error.message ?? 'No reason was given';
    throw new RefusedError(`${route.summary}: ${status} ${reason}`);
  }

  return { origin, token, send, attempt, call };
}
export type ApiClient = ReturnType<typeof apiClient>;
