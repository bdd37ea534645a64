// Keeps a second process out of the data folder. The lock is a listening socket, so it dies with
// its process, and commands such as `backup` reach the running server through it.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, realpath, rm, stat, symlink } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { errorCode, OperatorError } from './errors';

const SOCKET = 'server.sock';
const ABANDONED_TURN_MS = 3000;

/** Socket paths are limited to about 100 bytes, so the folder is reached through a short link. */
export async function withSocketPath<Result>(
  folder: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const real = await realpath(folder);
  if (process.platform === 'win32') {
    return use(`\\\\.\\pipe\\fleet-${createHash('sha256').update(real).digest('hex')}`);
  }
  const shortcuts = await mkdtemp(join(tmpdir(), 'fleet-'));
  try {
    await symlink(real, join(shortcuts, 'data'));
    return await use(join(shortcuts, 'data', SOCKET));
  } finally {
    await rm(shortcuts, { recursive: true });
  }
}

export const isFolderInUse = (folder: string) =>
  withSocketPath(folder, async (path) => {
    const socket = connect(path);
    await once(socket, 'connect');
    socket.destroy();
    return true;
  }).catch((error: unknown) => {
    if (errorCode(error) === 'ENOENT' || errorCode(error) === 'ECONNREFUSED') return false;
    throw error;
  });

/** Two processes starting at once must not both clear the same stale socket. */
async function takeTurn(marker: string): Promise<void> {
  for (;;) {
    try {
      return await mkdir(marker);
    } catch (error) {
      if (errorCode(error) !== 'EEXIST') throw error;
    }
    const since = await stat(marker).catch(() => undefined);
    if (since && Math.abs(Date.now() - since.mtimeMs) > ABANDONED_TURN_MS) {
      await rm(marker, { recursive: true, force: true });
    }
    await sleep(25);
  }
}

export async function lockFolder(folder: string): Promise<Server> {
  const marker = join(folder, 'starting');
  await takeTurn(marker);
  try {
    if (await isFolderInUse(folder)) {
      throw new OperatorError(
        `Another server is already using the data folder ${folder}. Stop it, or set FLEET_DATA_DIR to a different folder.`,
      );
    }
    await rm(join(folder, SOCKET), { force: true });
    const server = createServer();
    await withSocketPath(folder, (path) => once(server.listen(path), 'listening'));
    return server;
  } finally {
    await rm(marker, { recursive: true, force: true });
  }
}
