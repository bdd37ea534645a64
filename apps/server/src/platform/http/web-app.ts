// Serves the app's web build at `/`, under its content policy.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError, notFound } from '../errors';
import { packageRoot } from '../package-root';

const root = join(packageRoot, 'dist', 'web');

// Pictures and fetches may go to any https host, or a LAN one where the page itself is plain,
// because an admin can point the map at their own tile server. Scripts come from here alone.
const contentPolicy = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob: https: http:",
  "connect-src 'self' blob: https: http:",
  "media-src 'self' blob: https: http:",
  "font-src 'self' data:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook('onSend', async (request, reply) => {
      const isHashed = /[.-][0-9a-f]{32}[.@]/.test(request.url) && reply.statusCode < 400;
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      reply.header('content-security-policy', contentPolicy);
      // Map providers check the origin; paths and their codes stay private.
      reply.header('referrer-policy', 'strict-origin');
    });
    await scope.register(serveStatic, { root, preCompressed: true });
    scope.setNotFoundHandler((request, reply) => {
      const isScreen = /^\/(?!api(\/|\?|$)|_expo\/|assets\/)/.test(request.url);
      if (!isScreen || !['GET', 'HEAD'].includes(request.method)) throw notFound('Route');
      if (!existsSync(join(root, 'index.html'))) {
        throw new ApiError(404, 'not_built', 'The web app is not built. Run: npm run build');
      }
      return reply.sendFile('index.html');
    });
  });
}
