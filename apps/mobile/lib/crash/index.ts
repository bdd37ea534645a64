// Crash reports with no personal data in them.
import type { RouteDefinition } from '@fleet/core/common';
import { loadReporter } from './reporter';

const record = loadReporter();

/** Sends the route's pattern and the status, never its ids, query, body or the server's words. */
export function reportApiFailure(route: RouteDefinition, status: number) {
  record?.(new Error(`${route.method} ${route.path} failed with ${status}`));
}
