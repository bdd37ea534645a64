// Clip files in the file store. A file is listed as trash until a row takes it and again once the
// row lets go, so a crash between the two steps never leaves footage behind that nothing lists.
import { DAY, MINUTE } from '@fleet/core/common';
import { excluded, isAnyOf, type FileContent, type Platform } from '@fleet/server/platform';
import type { ClipRow } from './schema';

const JOB = 'clip-trash';
const BATCH = 200;

export const fileKeysOf = (clip: Pick<ClipRow, 'storageKey' | 'playKey' | 'posterKey'>) =>
  [clip.storageKey, clip.playKey, clip.posterKey].filter((key) => key !== null);

export function createVault({ database, files, clock, jobs, lifecycle }: Platform) {
  const list = (orgId: number, keys: string[], dueAt: string) =>
    database
      .forOrg(orgId)
      .insertInto('clipTrash')
      .values([...new Set(keys)].map((key) => ({ key, dueAt })))
      .onConflict((listed) => listed.columns(['orgId', 'key']).doUpdateSet(excluded('dueAt')))
      .execute();

  async function emptyTrash() {
    const db = database.unscoped;
    while (!lifecycle.stopping.aborted) {
      const due = await db
        .selectFrom('clipTrash')
        .select('key')
        .where('dueAt', '<=', clock.iso())
        .limit(BATCH)
        .execute();
      const keys = due.map(({ key }) => key);
      if (keys.length === 0) return;
      for (const key of keys) await files.remove(key);
      await db.deleteFrom('clipTrash').where(isAnyOf('key', keys)).execute();
    }
  }
  jobs.every(JOB, 10 * MINUTE, emptyTrash);

  return {
    /** Call it outside a transaction, then `keep` or `discard` the keys. Gives the files' sizes. */
    async put(orgId: number, contents: Map<string, () => FileContent>) {
      await list(orgId, [...contents.keys()], clock.iso(DAY));
      const sizes = new Map<string, number>();
      for (const [key, open] of contents) sizes.set(key, (await files.put(key, open())).size);
      return sizes;
    },
    /** In the transaction that writes the keys to a row. */
    keep: (orgId: number, keys: string[]) =>
      database.forOrg(orgId).deleteFrom('clipTrash').where(isAnyOf('key', keys)).execute(),
    /** In the transaction that takes the keys from their rows. */
    async discard(orgId: number, keys: string[]) {
      if (keys.length === 0) return;
      await list(orgId, keys, clock.iso());
      jobs.wake(JOB);
    },
    emptyNow: () => jobs.runNow(JOB),
  };
}
export type Vault = ReturnType<typeof createVault>;
