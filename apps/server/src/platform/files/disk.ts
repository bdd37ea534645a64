// The file store in the data folder.
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { errorCode, found } from '../errors';
import { checkedKey, type FileStore } from './file-store';

function unlessMissing(error: unknown): undefined {
  if (errorCode(error) !== 'ENOENT') throw error;
  return undefined;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and journals renames itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** `scratchDir` must be on the same volume as `root`, so that a rename publishes a file. */
export function diskStore(root: string, scratchDir: string): FileStore {
  const pathOf = (key: string) => join(root, checkedKey(key));
  const size = async (key: string) => (await stat(pathOf(key)).catch(unlessMissing))?.size;

  async function* list(folder: string): ReturnType<FileStore['list']> {
    const entries = await readdir(join(root, folder), { withFileTypes: true }).catch(unlessMissing);
    for (const entry of entries ?? []) {
      const key = folder + entry.name;
      if (entry.name.startsWith('.')) continue;
      if (entry.isDirectory()) yield* list(`${key}/`);
      else {
        const bytes = await size(key);
        if (bytes !== undefined) yield { key, size: bytes };
      }
    }
  }

  return {
    size,
    list,
    async put(key, content) {
      const path = pathOf(key);
      const draft = join(scratchDir, randomUUID());
      try {
        await writeFile(draft, content);
        const file = await open(draft, 'r+');
        const [written] = await Promise.all([file.stat(), file.sync()]).finally(() => file.close());
        const firstNewFolder = await mkdir(dirname(path), { recursive: true });
        await rename(draft, path);
        for (
          let entry = path;
          entry.length >= (firstNewFolder ?? path).length;
          entry = dirname(entry)
        ) {
          await syncFolder(dirname(entry));
        }
        return { size: written.size };
      } finally {
        await rm(draft, { force: true });
      }
    },
    async get(key, range) {
      const file = await open(pathOf(key), 'r').catch(unlessMissing);
      return found(file, 'File').createReadStream(range);
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
