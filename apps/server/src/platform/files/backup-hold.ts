// While a backup runs, a removed file is set aside first, since the backup's rows may still name it.
import { HOUR } from '@fleet/core/common';
import type { Database } from '../database/database';
import { ApiError } from '../errors';
import type { Jobs } from '../jobs';
import type { FileStore } from './file-store';

const JOB = 'backup';
const ASIDE = 'removed-during-backup/';

type Visit = (file: { key: string; size: number; content: AsyncIterable<Buffer> }) => Promise<void>;

export function withBackupHold(store: FileStore, database: Database, jobs: Jobs) {
  const openIfThere = (key: string) =>
    store.get(key).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    });

  async function remove(key: string) {
    const { rowCount } = await database.query(
      'select from jobs where name = $1 and leased_until > now()',
      [JOB],
    );
    const content = rowCount ? await openIfThere(key) : undefined;
    if (content) await store.put(ASIDE + key, content);
    await store.remove(key);
  }

  async function clearAside() {
    for await (const { key } of store.list(ASIDE)) await store.remove(key);
  }
  // Holds the same lease as a backup, so it clears only what a killed one left.
  jobs.every(JOB, HOUR, clearAside);

  async function forEachFile(visit: Visit) {
    const visited = new Set<string>();
    for (const folder of ['', ASIDE]) {
      for await (const { key: storedKey, size } of store.list(folder)) {
        const key = storedKey.slice(folder.length);
        const content =
          visited.has(key) || key.startsWith(ASIDE) ? undefined : await openIfThere(storedKey);
        if (!content) continue;
        visited.add(key);
        await visit({ key, size, content });
      }
    }
  }

  return {
    files: { ...store, remove } satisfies FileStore,
    /** During `work`, `forEachFile` visits at least every file that existed when it began. */
    holdFiles: (work: (each: typeof forEachFile) => Promise<void>) =>
      jobs.instead(JOB, () => work(forEachFile).finally(clearAside)),
  };
}
