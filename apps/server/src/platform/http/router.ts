// Serves a route from its shared definition: access, validation, transaction and change hints.
import { Readable } from 'node:stream';
import { errorSchema, type RouteDefinition } from '@fleet/core/common';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Bus } from '../bus';
import type { Database } from '../database/database';
import { errorCode, tooLarge } from '../errors';
import { createCallers } from './callers';
import type { Download, Member, RouteContext, RouteHandler, RouteOptions } from './context';
import type { Idempotency } from './idempotency';

const DEADLOCK = '40P01';

export interface Change {
  route: RouteDefinition;
  member: Member;
  request: FastifyRequest;
  answer: unknown;
}

function describe(route: RouteDefinition): FastifySchema {
  const { access, params, query, body, response, download } = route;
  const status = route.status ?? (response || download ? 200 : 204);
  return {
    summary: route.summary,
    description: `Access: ${access}${route.upload ? `. The body is the file itself, up to ${route.upload.maxBytes} bytes` : ''}.`,
    tags: [route.path.split('/')[1] ?? ''],
    security:
      access === 'public' ? [] : [access === 'device' ? { deviceKey: [] } : { userToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      [status]: response ?? (download ? z.string().describe(download) : z.undefined()),
      default: errorSchema,
    },
  };
}

/** Forms send an unset filter as `?state=`. */
const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function uploadedBytes(request: FastifyRequest, maxBytes: number): Readable {
  const refusal = () => tooLarge(`This upload may hold ${maxBytes.toLocaleString('en')} bytes`);
  if (Number(request.headers['content-length']) > maxBytes) throw refusal();
  async function* counted() {
    let total = 0;
    // Left open on a refusal, so that the client still gets its answer.
    for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
      total += (chunk as Buffer).length;
      if (total > maxBytes) throw refusal();
      yield chunk as Buffer;
    }
  }
  return Readable.from(counted(), { objectMode: false });
}

function sendDownload(reply: FastifyReply, type: string, file: Download) {
  if (file.filename) {
    reply.header('content-disposition', contentDisposition(file.filename.replace(/[\\/]/g, '-')));
  }
  reply.type(file.contentType ?? type);
  if (reply.request.method !== 'HEAD' || !(file.content instanceof Readable)) {
    return reply.send(file.content);
  }
  // Fastify would read the stream to its end, only to throw it away.
  file.content.destroy();
  return reply.send(Readable.from([]));
}

export function createRouter(parts: {
  app: FastifyInstance;
  database: Database;
  bus: Bus;
  once: Idempotency;
}) {
  const { app, database, bus, once } = parts;
  const callers = createCallers(app, database);
  const changeListeners: ((change: Change) => Promise<void>)[] = [];
  const routes: RouteDefinition[] = [];

  /** The loser of a deadlock is rolled back whole, so it can simply run again. */
  async function inTransaction(work: () => Promise<unknown>, triesLeft = 5): Promise<unknown> {
    return database.transaction(work).catch((error: unknown) => {
      if (errorCode(error) !== DEADLOCK || triesLeft === 1) throw error;
      return inTransaction(work, triesLeft - 1);
    });
  }

  function route<Route extends RouteDefinition>(
    definition: Route,
    handle: RouteHandler<Route>,
    options: RouteOptions = {},
  ): void {
    const { method, upload, response, download, changes } = definition;
    const transactional = options.transaction ?? (method !== 'GET' && !upload && !download);
    routes.push(definition);

    async function perform(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      const caller = callers.of(request);
      const { params, query } = request;
      const body = upload ? uploadedBytes(request, upload.maxBytes) : request.body;
      const context = { ...caller, params, query, body, request, reply };
      const answer: unknown = await handle(context as RouteContext<Route>);
      const orgId = caller.org?.id ?? caller.device?.orgId;
      const isPreview = (query as { dryRun?: unknown }).dryRun === true;
      if (changes && !isPreview && orgId !== undefined)
        bus.publish('changed', { orgId, resources: changes });
      const isDownload = download && request.method !== 'HEAD';
      if ((method !== 'GET' || isDownload) && !isPreview && caller.org && caller.db) {
        const change = { route: definition, member: caller as Member, request, answer };
        for (const listener of changeListeners) await listener(change);
      }
      if (!response) return download ? answer : undefined;
      return options.checkAnswer === false ? answer : response.parse(answer);
    }

    async function handler(request: FastifyRequest, reply: FastifyReply) {
      reply.status(definition.status ?? (response || download ? 200 : 204));
      reply.header('cache-control', 'no-store');
      const work = () => perform(request, reply);
      const workOnce = () => (download ? work() : once(request, callers.idOf(request), work));
      const answer = await (transactional ? inTransaction(workOnce) : workOnce());
      return download ? sendDownload(reply, download, answer as Download) : reply.send(answer);
    }

    const register = (scope: FastifyInstance) =>
      scope.route({
        method,
        url: `/api${definition.path}`,
        schema: describe(definition),
        onRequest: callers.guard(definition, options.perMinute),
        preValidation(request, _reply, done) {
          if (definition.body) request.body ??= {};
          if (method === 'GET') request.query = withoutBlanks(request.query as object);
          done();
        },
        handler,
      });
    if (!upload) return void register(app);
    void app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
      // What the handler left unread would stall a client that sends before it listens.
      scope.addHook('onResponse', async (request) => void request.raw.resume());
      register(scope);
    });
  }

  return {
    route,
    routes: routes as readonly RouteDefinition[],
    authenticate: callers.authenticate,
    /** Hears every successful change or download by a member, inside its transaction. */
    onChange: (listener: (change: Change) => Promise<void>) => void changeListeners.push(listener),
  };
}
