// Free loopback ports for listeners that cannot be given port 0.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function isFree(port: number): Promise<boolean> {
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/** The first of `count` free ports in a row, trying the ports that `suggest` gives. */
export async function freePortsFrom(suggest: () => number, count: number): Promise<number> {
  const first = suggest();
  const free = await Promise.all(
    Array.from({ length: count }, (_, index) => isFree(first + index)),
  );
  return free.every(Boolean) ? first : freePortsFrom(suggest, count);
}

/** Below the range that the system hands out itself. */
export const freePorts = (count: number) => freePortsFrom(() => randomInt(12_000, 32_000), count);
