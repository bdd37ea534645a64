// A file that arrives in parts. Each part is in the file store and the database before it is
// acknowledged, so any server can carry on and a crash loses nothing.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@fleet/core/common';
import { conflict, isAnyOf, tooLarge, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { ClipRow } from '../schema';
import type { Vault } from '../vault';
import { coverage } from './coverage';

export type Upload = NonNullable<ClipRow['upload']>;
type ClipRef = Pick<ClipRow, 'orgId' | 'id'>;

const MAX_PARTS = 10_000;
/** A device that is sending is left alone for this long. */
const PATIENCE_MS = 3 * MINUTE;

export function createParts({ database, files, clock, live }: Platform, vault: Vault) {
  const update = ({ orgId, id }: ClipRef) =>
    database
      .forOrg(orgId)
      .updateTable('clips')
      .where('id', '=', id)
      .where('receivedAt', 'is', null);

  async function coverageOf({ orgId, id }: ClipRef, size: number) {
    const parts = database
      .forOrg(orgId)
      .selectFrom('clipParts')
      .select(['key', 'offset', 'length']);
    return coverage(await parts.where('clipId', '=', id).execute(), size);
  }

  async function drop(orgId: number, clipIds: string[]) {
    const dropped = await database
      .forOrg(orgId)
      .deleteFrom('clipParts')
      .where(isAnyOf('clipId', clipIds))
      .returning('key')
      .execute();
    await vault.discard(
      orgId,
      dropped.map(({ key }) => key),
    );
  }

  /** Locks the clip's row until the transaction ends. */
  const uploadOf = async (clip: ClipRef) =>
    (await update(clip).set({ problem: null }).returning('upload').executeTakeFirst())?.upload;

  /** A short clip that is being played back again keeps its channel, and stays ready. */
  async function noteProgress(clip: ClipRef, progress: number) {
    await database
      .forOrg(clip.orgId)
      .updateTable('clips')
      .set({
        progress: sql`case when received_at is null then ${progress} else progress end`,
        askAt: sql`greatest(ask_at, ${clock.iso(PATIENCE_MS)})`,
      })
      .where('id', '=', clip.id)
      .where((is) => is('receivedAt', 'is', null).or('turn', '=', 'playing'))
      .execute();
    live.changed(clip.orgId, ['clips']);
  }

  return {
    drop,
    noteProgress,
    gaps: async (clip: ClipRef, size: number) => (await coverageOf(clip, size)).gaps,

    /** Parts of a file with another size or hash are dropped. Gives all that is known of the file. */
    begin: (clip: ClipRef, stated: Upload) =>
      database.transaction(async () => {
        const known = await uploadOf(clip);
        const sha256 = stated.sha256 ?? known?.sha256;
        const continues = known?.size === stated.size && (known.sha256 ?? sha256) === sha256;
        if (!continues) await drop(clip.orgId, [clip.id]);
        const upload = continues
          ? { ...stated, sha256, startTs: stated.startTs ?? known.startTs }
          : stated;
        await update(clip)
          .set({ upload, ...(!continues && { progress: 0 }) })
          .execute();
        return upload;
      }),

    /** Bytes that are already held are not stored again. Call it outside a transaction. */
    async add(clip: ClipRef, size: number, at: number, bytes: Buffer) {
      const { gaps, pieces, missing } = await coverageOf(clip, size);
      const news = gaps
        .map((gap) => {
          const offset = Math.max(at, gap.offset);
          const length = Math.min(at + bytes.length, gap.offset + gap.length) - offset;
          return { clipId: clip.id, key: `${clip.orgId}/uploads/${randomUUID()}`, offset, length };
        })
        .filter(({ length }) => length > 0);
      if (news.length === 0) return;
      if (pieces.length + news.length > MAX_PARTS) {
        throw tooLarge(
          `A clip may come in ${MAX_PARTS.toLocaleString('en')} parts; send larger ones`,
        );
      }
      const contents = news.map(
        ({ key, offset, length }) =>
          [key, () => bytes.subarray(offset - at, offset - at + length)] as const,
      );
      await vault.put(clip.orgId, new Map(contents));
      const keys = news.map(({ key }) => key);
      const added = news.reduce((sum, { length }) => sum + length, 0);
      const wanted = await database.transaction(async () => {
        if ((await uploadOf(clip))?.size !== size) return vault.discard(clip.orgId, keys);
        await database.forOrg(clip.orgId).insertInto('clipParts').values(news).execute();
        await vault.keep(clip.orgId, keys);
        await noteProgress(clip, (size - missing + added) / size);
        return true;
      });
      if (!wanted) throw conflict('Another upload of this clip has taken over');
    },

    async *read(clip: ClipRef, size: number): AsyncGenerator<Buffer> {
      for (const { part, skip } of (await coverageOf(clip, size)).pieces) {
        yield* await files.get(part.key, { start: skip, end: part.length - 1 });
      }
    },

    /** Puts the clip back to pending, with the reason. */
    reset: (clip: ClipRef, problem: string | null) =>
      database.transaction(async () => {
        await update(clip).set({ upload: null, progress: 0, problem }).execute();
        await drop(clip.orgId, [clip.id]);
        live.changed(clip.orgId, ['clips']);
      }),
  };
}
export type Parts = ReturnType<typeof createParts>;
