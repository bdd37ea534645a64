// Turns the embedded database read-only before its disk fills, since a failed log write would
// take reading down too.
import { statfs } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Database } from './database';

/** Three log segments. */
const RESERVE_BYTES = 48 * 1024 * 1024;
const CHECK_EVERY_MS = 250;

/** Gives the way to stop. */
export function guardDisk(folder: string, database: Database, log: Logger): () => void {
  let wasFull = false;
  let checking: Promise<void> | undefined;

  async function check() {
    const { bavail, bsize } = await statfs(folder);
    const isFull = bavail * bsize < RESERVE_BYTES;
    // Repeated while full, because a restarted engine forgets it.
    if (isFull || wasFull) await database.query(`set default_transaction_read_only = ${isFull}`);
    if (isFull && !wasFull) log.error('The disk is full: changes are refused until there is room');
    if (wasFull && !isFull) log.info('The disk has room again');
    wasFull = isFull;
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch((error: unknown) => log.debug({ err: error }, 'Could not check the disk'))
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}
