// Takes a whole received file: hashes it, checks it, and puts it in the store with its playable copy.
import { createHash, randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { isInward } from '@fleet/core/video';
import type { Platform } from '@fleet/server/platform';
import type { Playable } from '../media/playable';
import type { ClipRow } from '../schema';
import type { Vault } from '../vault';

export async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}

export interface Original {
  path: string;
  sha256: string;
}

export function createShelf({ scratchDir, clock }: Platform, vault: Vault) {
  return {
    /** The caller removes it. */
    newFolder: () => mkdtemp(join(scratchDir, 'clip-')),

    /** Gives the columns that make the clip ready, and the keys to `keep` or `discard`. */
    async put(
      clip: Pick<ClipRow, 'orgId' | 'id' | 'camera'>,
      original: Original,
      playable: Playable,
    ) {
      const { path, posterPath, durationS, skippedMs: _skippedMs, ...video } = playable;
      // Two uploads may finish together. With names of their own, the loser overwrites nothing.
      const stem = `${clip.orgId}/clips/${clip.id.slice(0, 2)}/${clip.id}-${randomBytes(4).toString('hex')}`;
      const storageKey = `${stem}.${video.container}`;
      const playKey = path === original.path ? storageKey : `${stem}-play.mp4`;
      const posterKey = isInward(clip.camera) ? null : `${stem}-poster.mp4`;
      const contents = new Map([
        [storageKey, () => createReadStream(original.path)],
        [playKey, () => createReadStream(path)],
      ]);
      if (posterKey) contents.set(posterKey, () => createReadStream(posterPath));
      const sizes = await vault.put(clip.orgId, contents);
      const columns = {
        ...{ storageKey, playKey, posterKey, durationS },
        playBytes: sizes.get(playKey),
        storedBytes: [...sizes.values()].reduce((sum, size) => sum + size),
        file: { ...video, bytes: sizes.get(storageKey) ?? 0, sha256: original.sha256 },
        receivedAt: clock.iso(),
        progress: 1,
        upload: null,
      };
      return { columns, keys: [...sizes.keys()] };
    },
  };
}
export type Shelf = ReturnType<typeof createShelf>;
