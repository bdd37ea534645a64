// What a route's handler is given, by the route's access level.
import type { Readable } from 'node:stream';
import type { Org, User } from '@fleet/core/accounts';
import type { Parsed, RouteDefinition, Written } from '@fleet/core/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Db } from '../database/database';
import type { DeviceCaller } from '../registry';

export type Organization = Omit<Org, 'id'> & { id: number };

export interface Session {
  sessionId: string;
  user: Omit<User, 'orgId'> & { orgId: number | null };
  org: Organization | null;
}

export interface Member extends Session {
  org: Organization;
  /** Limited to the caller's organization. */
  db: Db;
}

type Caller<Level> = Level extends 'public'
  ? unknown
  : Level extends 'account'
    ? Session
    : Level extends 'device'
      ? { device: DeviceCaller; db: Db }
      : Member;

export type RouteContext<Route extends RouteDefinition> = Caller<Route['access']> & {
  params: Parsed<Route, 'params'>;
  query: Parsed<Route, 'query'>;
  body: Route extends { upload: object } ? Readable : Parsed<Route, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Download {
  content: string | Uint8Array | NodeJS.ReadableStream;
  /** Makes the browser save it under this name. */
  filename?: string;
  /** When it differs from the route's. */
  contentType?: string;
}

export type RouteHandler<Route extends RouteDefinition> = (
  context: RouteContext<Route>,
) => Promise<
  Route extends { response: object }
    ? Written<Route, 'response'>
    : Route extends { download: string }
      ? Download
      : unknown
>;

export interface RouteOptions {
  /** Changing routes run in one transaction, but for uploads. Turn it off to wait on other I/O. */
  transaction?: boolean;
  /** False sends the answer unchecked, for large ones that are built in exactly its shape. */
  checkAnswer?: boolean;
  /** Requests a minute from one address, on a public route. */
  perMinute?: number;
}
