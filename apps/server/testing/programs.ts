// Starts and stops the outside programs that service tests and benchmarks use.
import { spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** Retries until `attempt` stops throwing. */
export async function eventually<Result>(
  attempt: () => Promise<Result>,
  withinMs = 60_000,
): Promise<Result> {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

export async function endProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

export function requireProgram(name: string, howToInstall: string): void {
  if (spawnSync(name, ['version']).error)
    throw new Error(`This test needs ${name}. Install it with: ${howToInstall}`);
}
