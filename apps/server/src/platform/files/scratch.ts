// A folder for this process's temporary files, and the clearing of those that dead ones left.
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode } from '../errors';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return errorCode(error) === 'EPERM';
  }
}

export async function makeScratchDir(dataDir: string, soleUser: boolean): Promise<string> {
  const root = join(dataDir, 'scratch');
  await mkdir(root, { recursive: true });
  for (const name of await readdir(root)) {
    if (soleUser || !isRunning(parseInt(name)))
      await rm(join(root, name), { recursive: true, force: true });
  }
  return mkdtemp(join(root, `${process.pid}-`));
}
