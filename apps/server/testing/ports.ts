// Ports for tests. A free port stays unbound while its server starts or restarts, so each of the
// workers that run side by side takes its ports from a band of its own, in turn.
import { randomInt } from 'node:crypto';
import { freePortsFrom } from '@fleet/server/platform';

const BAND = 2000;
const worker = Number(process.env.VITEST_POOL_ID ?? process.env.TEST_PARALLEL_INDEX ?? 0);
let next = 12_000 + (worker % 10) * BAND + randomInt(BAND / 2);

/** The first of `count` free ports in a row. */
export const freePorts = (count = 1) => freePortsFrom(() => (next += count) - count, count);
