// Start-up and shutdown steps. Shutdown runs in reverse, so each part outlives its users.
import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';

type Step = () => unknown;

export function createLifecycle(log: Logger) {
  const starts: Step[] = [];
  const stops: Step[] = [];
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  return {
    /** Runs when serving begins; commands such as `backup` never start it. */
    onStart: (step: Step) => void starts.push(step),
    onStop: (step: Step) => void stops.push(step),
    /** Aborts as shutdown begins: long polls and long jobs should end on it. */
    stopping: stopping.signal,
    async start() {
      for (const step of starts) await step();
    },
    async stop() {
      stopping.abort();
      for (const step of stops.splice(0).reverse()) {
        try {
          await step();
        } catch (error) {
          log.error({ err: error }, 'A shutdown step failed');
        }
      }
    },
  };
}
export type Lifecycle = ReturnType<typeof createLifecycle>;
