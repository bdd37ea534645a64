// How much this process holds in buffers.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

/** Garbage is collected first: when it would be is a matter of luck. */
export async function heldMegabytes(): Promise<number> {
  setFlagsFromString('--expose-gc');
  const collect = runInNewContext('gc') as () => void;
  collect();
  // Buffers are freed in the background, and the next collection waits for that.
  await nextTurn();
  collect();
  return process.memoryUsage().arrayBuffers / 2 ** 20;
}
