// Tells which running stream a signed URL belongs to, and notes that it is still being watched.
import { EventEmitter } from 'node:events';
import { SECOND } from '@fleet/core/common';
import type { Platform } from '@fleet/server/platform';
import { LRUCache } from 'lru-cache';
import { LONGEST_WAIT_MS } from './hls/timing';
import {
  endReasonOf,
  MEDIA_PURPOSE,
  streamById,
  type MediaClaims,
  type StreamRow,
} from './stream-rows';

/** Covers a lost bus message, and spaces out the writes. */
const CACHE_MS = 10 * SECOND;
/** A viewer who vanishes without stopping the stream has left after this long. */
const UNWATCHED_AFTER_MS = 30 * SECOND;

export function createViewers({ database, clock, signer, bus, lifecycle, log }: Platform) {
  // A player makes ten requests a second.
  const cache = new LRUCache<string, StreamRow>({ max: 10_000, ttl: CACHE_MS });
  const waiting = new EventEmitter().setMaxListeners(0);
  let changes = 0;
  bus.subscribe('uplinkChanged', ({ uplinkId }) => {
    changes++;
    for (const [token, row] of [...cache]) if (row.uplinkId === uplinkId) cache.delete(token);
    waiting.emit(uplinkId);
  });
  bus.onResync(() => cache.clear());
  lifecycle.stopping.addEventListener('abort', () => {
    for (const uplinkId of waiting.eventNames()) waiting.emit(uplinkId);
  });

  async function load(token: string) {
    const claims = signer.verify<MediaClaims>(MEDIA_PURPOSE, token);
    if (!claims) return undefined;
    const db = database.forOrg(claims[0]);
    const changesBefore = changes;
    const row = await streamById(db, claims[1]);
    if (!row || endReasonOf(row, clock.now())) return undefined;
    if (changes === changesBefore) cache.set(token, row);
    db.updateTable('streams')
      .set({ watchedUntil: clock.iso(UNWATCHED_AFTER_MS) })
      .where('id', '=', row.id)
      .execute()
      .catch((error: unknown) => log.warn({ err: error }, 'Could not note a viewer'));
    return row;
  }

  async function find(token: string) {
    const row = cache.get(token);
    return row && !endReasonOf(row, clock.now()) ? row : load(token);
  }

  const changeOf = (uplinkId: string, withinMs: number) =>
    new Promise<void>((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        waiting.off(uplinkId, wake);
        resolve();
      };
      const timer = setTimeout(wake, withinMs);
      waiting.on(uplinkId, wake);
    });

  /** Waits a while for the camera to connect. Undefined if the URL is false or has run out. */
  return async function streamOf(token: string): Promise<StreamRow | undefined> {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    let stream = await find(token);
    while (
      stream &&
      !stream.ownerUrl &&
      performance.now() < deadline &&
      !lifecycle.stopping.aborted
    ) {
      // A row that was not cached may already be out of date.
      await changeOf(stream.uplinkId, cache.has(token) ? SECOND : SECOND / 50);
      stream = await find(token);
    }
    return stream;
  };
}
