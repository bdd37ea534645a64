// The HTTP server with its plugins: limits, headers, compression, errors and the OpenAPI document.
import type { Socket } from 'node:net';
import type { Server as TlsServer } from 'node:tls';
import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { SECOND } from '@fleet/core/common';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Certificate } from '../certificate';
import type { Config } from '../config';
import { invalid } from '../errors';
import { MAX_JSON_BYTES, toApiError } from './failures';

const MAX_JSON_DEPTH = 16;
const MAX_CONNECTIONS = 30_000;
const IDLE_MS = 120 * SECOND;
const SHUTDOWN_GRACE_MS = 2 * SECOND;

const nestsDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(inner, depth - 1)));

function acceptJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      // Many clients name the type even on an action that has no body.
      parseJson(request, text || '{}', (error, body: unknown) => {
        if (!nestsDeeperThan(body, MAX_JSON_DEPTH)) return done(error, body);
        done(invalid({ body: `JSON may nest ${MAX_JSON_DEPTH} levels deep` }));
      }),
  );
}

export async function createHttpServer(config: Config, log: Logger, certificate?: Certificate) {
  function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const { status, code, message, fields } = toApiError(error);
    // The route's pattern, never its URL, which may hold a key or a signature.
    const route = `${request.method} ${request.routeOptions.url}`;
    if (status >= 500 && !request.raw.socket.destroyed) log.error({ err: error, route }, message);
    reply.removeHeader('content-disposition').removeHeader('content-length');
    return reply.status(status).type('application/json').send({ error: { code, message, fields } });
  }

  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: IDLE_MS,
    trustProxy: config.behindProxy ? (_address, hop) => hop === 0 : false,
    routerOptions: { maxParamLength: 1000, ignoreTrailingSlash: true },
    frameworkErrors: answerFailure,
    // Handlers use only what HTTP/1.1 and HTTP/2 requests have in common.
    ...((certificate && {
      http2: true,
      https: { allowHTTP1: true, ...certificate.options() },
    }) as object),
  });
  certificate?.keepFresh(app.server as unknown as TlsServer);
  app.server.maxConnections = MAX_CONNECTIONS;

  app.setErrorHandler(answerFailure);
  app.setValidatorCompiler(validatorCompiler);
  // The router has already checked and trimmed the answer.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  acceptJson(app);

  // Not through its Fastify plugin, which reads these options anew for each request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'none'", sandbox: ['allow-downloads'] },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: (certificate !== undefined || config.behindProxy) && {
      includeSubDomains: false,
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  // Any origin may call: nothing rides on cookies, so a page can do only what its own token can.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'content-range', 'date', 'retry-after'],
    maxAge: 7200,
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 4 } },
    zlibOptions: { level: 3 },
  });
  await app.register(rateLimit, { global: false });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fleet API', version: '1' },
      components: {
        securitySchemes: {
          userToken: { type: 'http', scheme: 'bearer' },
          deviceKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform: jsonSchemaTransform,
  });

  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  /** Lets requests finish, then cuts uplinks and stalled clients, who will come back. */
  async function close() {
    const cutOff = setTimeout(
      () => sockets.forEach((socket) => socket.destroy()),
      SHUTDOWN_GRACE_MS,
    );
    await app.close().finally(() => clearTimeout(cutOff));
  }
  return { app, close };
}
