// Resending with growing waits, as trackers do.
import { setTimeout as sleep } from 'node:timers/promises';
import { RefusedError } from './link';

const longestWaitMs = 5_000;

/** Null if the link was closed first. */
export async function untilAcknowledged<Answer>(
  closed: AbortSignal,
  attempt: () => Promise<Answer>,
): Promise<Answer | null> {
  for (let waitMs = 100; !closed.aborted; waitMs = Math.min(waitMs * 2, longestWaitMs)) {
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof RefusedError) throw error;
      await sleep(waitMs * (0.5 + Math.random()), null, { signal: closed }).catch(() => {});
    }
  }
  return null;
}

/** The answer's text. Rate limits and server faults are waited out; other errors are refusals. */
export const requestUntilAcknowledged = (closed: AbortSignal, url: string, init: RequestInit) =>
  untilAcknowledged(closed, async () => {
    const request = new AbortController();
    const abort = () => request.abort();
    closed.addEventListener('abort', abort);
    try {
      const response = await fetch(url, { ...init, signal: request.signal });
      const text = await response.text();
      if (response.ok) return text;
      const passing = response.status === 429 || response.status >= 500;
      throw new (passing ? Error : RefusedError)(`The server answered ${response.status}: ${text}`);
    } finally {
      closed.removeEventListener('abort', abort);
    }
  });
