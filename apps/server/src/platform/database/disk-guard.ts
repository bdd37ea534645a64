// Turns the embedded database read-only before its disk fills, since a failed log write would
// take reading down too.
import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Database } from './database';

/** Three log segments. */
const RESERVE_BYTES = 48 * 1024 * 1024;
/** Given up when another program fills the disk, since a read may create a free-space map. */
const BALLAST_BYTES = 20 * 1024 * 1024;
const CHECK_EVERY_MS = 250;

/** Gives the way to stop. */
export function guardDisk(folder: string, database: Database, log: Logger) {
  const ballast = join(folder, 'spare-space');
  let lastFree = Infinity;
  let wasFull = false;
  let checking: Promise<void> | undefined;

  async function check() {
    const { bavail, bsize } = await statfs(folder);
    const free = bavail * bsize;
    const isFull = free < RESERVE_BYTES;
    // Only once the filling has stopped, or it would take this room too.
    if (free < BALLAST_BYTES && free >= lastFree) await rm(ballast, { force: true });
    lastFree = free;
    // Repeated while full, because a restarted engine forgets it.
    if (isFull || wasFull) await database.query(`set default_transaction_read_only = ${isFull}`);
    if (isFull && !wasFull) log.error('The disk is full: changes are refused until there is room');
    if (wasFull && !isFull) log.info('The disk has room again');
    wasFull = isFull;
    // By its size, since a kill can leave it half written.
    const isWhole = statSync(ballast, { throwIfNoEntry: false })?.size === BALLAST_BYTES;
    if (free > RESERVE_BYTES + BALLAST_BYTES && !isWhole) {
      await writeFile(ballast, randomBytes(BALLAST_BYTES));
    }
  }

  const timer = setInterval(() => {
    checking ??= check()
      .catch((error: unknown) => log.debug({ err: error }, 'Could not check the disk'))
      .finally(() => (checking = undefined));
  }, CHECK_EVERY_MS);
  return async () => {
    clearInterval(timer);
    await checking;
  };
}
