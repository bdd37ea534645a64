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

/** The first of `count` free ports in a row, below the range that the system hands out itself. */
export async function freePorts(count = 1): Promise<number> {
  const first = randomInt(12_000, 32_000);
  const free = await Promise.all(
    Array.from({ length: count }, (_, index) => isFree(first + index)),
  );
  return free.every(Boolean) ? first : freePorts(count);
}
