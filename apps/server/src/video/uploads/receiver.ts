// Makes a clip ready from a file or from frames, or refuses them and leaves it pending.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND, toIso } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import { clipSpan } from '@fleet/core/video';
import type { VideoFrame } from '@fleet/protocols/h26x';
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet } from '@fleet/server/fleet';
import { ApiError, invalid, type Platform } from '@fleet/server/platform';
import type { Catalog } from '../clips/catalog';
import type { Holds } from '../clips/holds';
import { liveBatchOf } from '../clips/live-batch';
import { FrameRecorder } from '../media/frame-recorder';
import { NotVideoError } from '../media/not-video';
import { makePlayable, type Playable } from '../media/playable';
import type { Blocks } from '../privacy/blocks';
import type { Dispatcher } from '../requests/dispatcher';
import { NO_SHORTFALL, shortfallAfter, supersedes } from '../requests/shortfall';
import type { ClipRow } from '../schema';
import { fileKeysOf, type Vault } from '../vault';
import type { Parts, Upload } from './parts';
import { sha256Of, type Original, type Shelf } from './shelf';

export interface Claims extends Omit<Upload, 'size'> {
  /** For a file with no known start: its middle is taken to be the middle of what was asked for. */
  centered?: boolean;
}

type LiveClip = Pick<ClipRow, 'orgId' | 'deviceId' | 'vehicleId' | 'camera'> & { startTs: number };

interface Deps {
  platform: Platform;
  accounts: Accounts;
  fleet: Fleet;
  blocks: Blocks;
  catalog: Catalog;
  holds: Holds;
  vault: Vault;
  parts: Parts;
  shelf: Shelf;
  dispatcher: Dispatcher;
}

/** Call all of these outside a transaction. */
export function createReceiver(deps: Deps) {
  const { accounts, fleet, blocks, catalog, holds, vault, parts, shelf, dispatcher } = deps;
  const { database, clock, live } = deps.platform;

  const assertFetchable = async (
    clip: Pick<ClipRow, 'orgId' | 'vehicleId' | 'camera' | 'startTs' | 'durationS'>,
  ) =>
    blocks.assertVisible(
      await accounts.org(clip.orgId),
      clip.vehicleId,
      clip.camera,
      clipSpan(clip),
    );

  async function inFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
    const folder = await shelf.newFolder();
    try {
      return await work(folder);
    } catch (error) {
      throw error instanceof NotVideoError ? invalid({ body: error.message }) : error;
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** A ready clip gives way only to more of the same footage, and never while it is held. */
  async function accepts(clip: ClipRow, got: Span): Promise<boolean> {
    if (!clip.receivedAt) return true;
    if (!clip.shortfall || !supersedes(got, clipSpan(clip))) return false;
    await holds.locked(clip.orgId);
    return !(await holds.isHeld(clip));
  }

  async function commit(
    clip: ClipRow,
    original: Original,
    playable: Playable,
    { startTs, isWhole }: { startTs: string; isWhole: boolean },
  ) {
    const footage = { startTs, durationS: playable.durationS };
    await assertFetchable({ ...clip, ...footage });
    const { columns, keys } = await shelf.put(clip, original, playable);
    const db = database.forOrg(clip.orgId);
    const update = db.updateTable('clips').where('id', '=', clip.id).returning('id');
    const got = clipSpan(footage);

    /** False if the row keeps the files that it has. */
    async function offerTo(before: ClipRow): Promise<boolean> {
      if (await accepts(before, got)) {
        const lack = isWhole ? NO_SHORTFALL : shortfallAfter(before, got, got);
        return Boolean(await update.set({ ...columns, startTs, ...lack }).executeTakeFirst());
      }
      if (before.shortfall)
        await update.set(shortfallAfter(before, got, clipSpan(before))).execute();
      return false;
    }

    await database.transaction(async () => {
      await database.lock(`clip-requests:${clip.deviceId}`);
      const before = await db
        .selectFrom('clips')
        .selectAll()
        .where('id', '=', clip.id)
        .executeTakeFirst();
      if (before && (await offerTo(before))) {
        await vault.keep(clip.orgId, keys);
        await vault.discard(clip.orgId, fileKeysOf(before));
      } else await vault.discard(clip.orgId, keys);
      await parts.drop(clip.orgId, [clip.id]);
      await dispatcher.advance({ id: clip.deviceId, orgId: clip.orgId });
      live.changed(clip.orgId, ['clips', 'cameras']);
    });
  }

  async function refusing(clip: ClipRow, work: (folder: string) => Promise<void>) {
    try {
      await inFolder(work);
    } catch (error) {
      const isRefusal = error instanceof ApiError && [403, 422].includes(error.status);
      if (isRefusal) await parts.reset(clip, error.status === 422 ? error.message : null);
      throw error;
    }
  }

  /** Frames have no container of their own, so their MP4 is the original too. */
  async function playableOf(recorder: FrameRecorder, folder: string) {
    await recorder.finish();
    const playable = await makePlayable(recorder.path, folder, recorder.lengthMs / SECOND);
    return { playable, original: { path: playable.path, sha256: await sha256Of(playable.path) } };
  }

  async function record(folder: string, frames: Iterable<VideoFrame> | AsyncIterable<VideoFrame>) {
    const recorder = new FrameRecorder(join(folder, 'frames.mp4'));
    try {
      for await (const frame of frames) await recorder.add(frame);
      return { ...(await playableOf(recorder, folder)), skippedMs: recorder.skippedMs };
    } finally {
      await recorder.abandon();
    }
  }

  return {
    assertFetchable,

    /** Throws a 422 for what is not a whole video, and a 403 for footage under the block. */
    fromFile: (clip: ClipRow, content: AsyncIterable<Uint8Array>, claims: Claims) =>
      refusing(clip, async (folder) => {
        const path = join(folder, 'received');
        await writeFile(path, content);
        const sha256 = await sha256Of(path);
        if ((claims.sha256 ?? sha256) !== sha256) {
          throw invalid({ sha256: 'The file does not have the SHA-256 that the device stated' });
        }
        const playable = await makePlayable(path, folder, clip.durationS);
        const { durationS, skippedMs } = playable;
        const shortMs = (clip.durationS - durationS) * SECOND - skippedMs;
        const fileStartMs = claims.startTs
          ? Date.parse(claims.startTs)
          : Date.parse(clip.startTs) + (claims.centered ? shortMs / 2 : 0);
        const startTs = toIso(Math.round(fileStartMs + skippedMs));
        await commit(clip, { path, sha256 }, playable, { startTs, isWhole: true });
      }),

    /** Playback has no end marker, so whatever came is kept, and marked if it is short. */
    fromPlayback: (clip: ClipRow, frames: AsyncIterable<VideoFrame>) =>
      refusing(clip, async (folder) => {
        const { original, playable, skippedMs } = await record(folder, frames);
        // The command's times are whole seconds.
        const startTs = toIso(Math.floor(Date.parse(clip.startTs) / SECOND) * SECOND + skippedMs);
        await commit(clip, original, playable, { startTs, isWhole: false });
      }),

    /** Stores frames from a live view as a clip of their own. */
    saveFrames: (source: LiveClip, frames: Iterable<VideoFrame> | AsyncIterable<VideoFrame>) =>
      inFolder(async (folder) => {
        const { orgId, deviceId, vehicleId, camera } = source;
        const { original, playable, skippedMs } = await record(folder, frames);
        const [id, startMs] = [randomUUID(), source.startTs + skippedMs];
        const clip = { id, orgId, deviceId, vehicleId, camera, startTs: toIso(startMs) };
        await assertFetchable({ ...clip, durationS: playable.durationS });
        const { columns, keys } = await shelf.put(clip, original, playable);
        await database.transaction(async () => {
          const driverId = await fleet.assignments.driverAt(orgId, vehicleId, startMs);
          const batchId = await liveBatchOf(deps.platform, { ...clip, ...columns });
          await database
            .forOrg(orgId)
            .insertInto('clips')
            .values({
              ...clip,
              ...columns,
              kind: 'live',
              batchId,
              driverId,
              requestedAt: clock.iso(),
            })
            .execute();
          await vault.keep(orgId, keys);
          live.changed(orgId, ['clips', 'cameras']);
        });
        return catalog.get(await accounts.org(orgId), id);
      }),
  };
}
export type Receiver = ReturnType<typeof createReceiver>;
