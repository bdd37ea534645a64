// One definition per API route, shared by the server, its OpenAPI document and the app.
import type { z } from 'zod';
import type { Permission } from './permissions';

/** What a route reads or changes. A change makes open apps refetch the routes that read it. */
export type Resource =
  | 'org'
  | 'users'
  | 'vehicles'
  | 'devices'
  | 'drivers'
  | 'assignments'
  | 'downtime'
  | 'positions'
  | 'trips'
  | 'places'
  | 'baseMap'
  | 'events'
  | 'notes'
  | 'alertRules'
  | 'scores'
  | 'clips'
  | 'cameras'
  | 'streams'
  | 'viewLog'
  | 'compliance'
  | 'requirements'
  | 'imports'
  | 'notices'
  | 'retention';

/**
 * `public` needs no token (signed links check their own), `account` a user with or without an
 * organization, `device` a device key, and a permission a member whose role has it.
 */
export type Access = 'public' | 'account' | 'device' | Permission;

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is raw bytes, handed to the handler as a stream. */
  upload?: { maxBytes: number };
  /** JSON answer. A route with neither this nor `download` answers 204. */
  response?: z.ZodType;
  /** Media type of an answer that is not JSON. */
  download?: string;
  status?: 200 | 201;
  reads?: readonly Resource[];
  changes?: readonly Resource[];
}

export const defineRoute = <const Route extends RouteDefinition>(route: Route): Route => route;

type Part = 'params' | 'query' | 'body';

/** A part as the handler gets it, after validation. */
export type Parsed<Route, Name extends Part | 'response'> =
  Route extends Record<Name, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A part as its sender writes it. */
export type Written<Route, Name extends Part | 'response'> =
  Route extends Record<Name, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** What a client passes to call a route. */
export type RouteInput<Route> = (Route extends { params: z.ZodType }
  ? { params: Written<Route, 'params'> }
  : unknown) &
  (Route extends { query: z.ZodType } ? { query?: Partial<Parsed<Route, 'query'>> } : unknown) &
  (Route extends { body: z.ZodType } ? { body: Written<Route, 'body'> } : unknown);

export type RouteOutput<Route> = Parsed<Route, 'response'>;

/** The route's address below the server's origin, with parameters and query filled in. */
export function routeUrl(
  route: Pick<RouteDefinition, 'path'>,
  input: { params?: object; query?: object } = {},
): string {
  const params = new Map<string, unknown>(Object.entries(input.params ?? {}));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return `/api${path}${query && `?${query}`}`;
}
