// Crash reports with no personal data in them.
import type { RouteDefinition } from '@fleet/core/common';
import { loadReporter } from './reporter';

const record = loadReporter();

/** Keeps an error's kind and stack frames. Its message may quote a name, a plate or a link. */
function anonymous(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('A value that is no Error was thrown');
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

// Crashlytics has installed its own handler by now, so it sees only what this one passes on.
if (record && !__DEV__) {
  const passOn = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => passOn(anonymous(error), isFatal));
}

export const reportCrash = (error: unknown) => record?.(anonymous(error));

/** Sends the route's pattern and the status, never its ids, query, body or the server's words. */
export function reportApiFailure(route: RouteDefinition, status: number) {
  record?.(new Error(`${route.method} ${route.path} failed with ${status}`));
}
