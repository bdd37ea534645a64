// What an operator's tools ask a server: readiness, metrics and the API's description.
import { serverRoutes } from '@fleet/core/operations';
import {
  ApiError,
  bearerToken,
  sameSecret,
  unauthorized,
  type Platform,
} from '@fleet/server/platform';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';

function collectMetrics({ http, metrics, database, clock }: Platform): void {
  collectDefaultMetrics({ register: metrics });
  const durations = new Histogram({
    name: 'fleet_http_request_seconds',
    help: 'Time to answer, by route and status',
    labelNames: ['route', 'status'],
    buckets: [0.01, 0.05, 0.2, 1, 5],
    registers: [metrics],
  });
  http.app.addHook('onResponse', (request, reply, done) => {
    const route = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
    durations.observe({ route, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
  new Gauge({
    name: 'fleet_job_late_seconds',
    help: 'How long each background job has been due without starting',
    labelNames: ['job'],
    registers: [metrics],
    async collect() {
      const jobs = await database.unscoped
        .selectFrom('jobs')
        .select(['name', 'dueAt'])
        .execute()
        .catch(() => []);
      for (const { name, dueAt } of jobs)
        this.set({ job: name }, Math.max(0, clock.now() - Date.parse(dueAt)) / 1000);
    },
  });
}

export function serveMonitoring(platform: Platform): void {
  const { http, database, config, metrics, lifecycle } = platform;
  const { metricsToken } = config;
  if (metricsToken) collectMetrics(platform);

  http.route(serverRoutes.health, async () => {
    if (lifecycle.stopping.aborted)
      throw new ApiError(503, 'unavailable', 'The server is shutting down');
    await database.query('select');
    return { status: 'ok' as const };
  });

  let description: string | undefined;
  http.route(serverRoutes.openApi, async () => ({
    content: (description ??= JSON.stringify(http.app.swagger())),
  }));

  http.route(serverRoutes.metrics, async ({ request }) => {
    if (!metricsToken || !sameSecret(bearerToken(request) ?? '', metricsToken)) {
      throw unauthorized('Send FLEET_METRICS_TOKEN as the bearer token');
    }
    return { content: await metrics.metrics() };
  });
}
