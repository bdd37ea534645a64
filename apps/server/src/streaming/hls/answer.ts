// Answers a player's request from a feed, holding it until the video exists where HLS allows that.
import { Readable } from 'node:stream';
import type { Feed } from './feed';
import { RECENT_FILE, recentVideo } from './recent';
import type { Part, SegmentWindow } from './segment-window';
import { PART_HOLD_BACK_MS, PART_MS } from './timing';

export interface MediaRequest {
  file: string;
  /** The `_HLS_msn` and `_HLS_part` directives of a blocking reload. */
  sequence?: string | undefined;
  part?: string | undefined;
}

/** The body, or the status that refuses it. */
export type MediaAnswer =
  { body: Buffer | Readable; type: string; startTs?: number } | 400 | 404 | 503;

export const LOW_LATENCY_FILE = 'live.m3u8';
export const PLAIN_FILE = 'plain.m3u8';
export const PLAYLIST = 'application/vnd.apple.mpegurl';
const MP4 = 'video/mp4';
/** HLS's Advance Part Limit. */
const MAX_PARTS_AHEAD = 3000 / PART_MS;

/** A part number past the end of its segment means the next segment's first part. */
function lists({ open, listed }: SegmentWindow, sequence: number, part: number | null): boolean {
  if (part === null) return sequence < open.sequence;
  if (sequence >= open.sequence) return sequence === open.sequence && part < open.parts.length;
  const isNewest = sequence === open.sequence - 1;
  return !isNewest || part < (listed.at(-1)?.parts.length ?? 0) || open.parts.length > 0;
}

/** What the playlist must hold before it is sent; null if the request may not be made. */
function readiness(window: SegmentWindow, request: MediaRequest): (() => boolean) | null {
  if (request.file === PLAIN_FILE) return () => Boolean(window.listed.at(-1)?.init);
  // A player starts this far from the end, and must find video there.
  const hasStart = () => window.totalMs >= PART_HOLD_BACK_MS - 1;
  if (request.sequence === undefined) return request.part === undefined ? hasStart : null;
  if (![request.sequence, request.part ?? '0'].every((text) => /^\d{1,15}$/.test(text)))
    return null;
  const sequence = Number(request.sequence);
  const part = request.part === undefined ? null : Number(request.part);
  const { open } = window;
  const partsAhead = (part ?? 0) - (sequence === open.sequence ? open.parts.length : 0);
  if (sequence > open.sequence + 2) return null;
  if (sequence >= open.sequence && partsAhead >= MAX_PARTS_AHEAD) return null;
  return () => hasStart() && lists(window, sequence, part);
}

/** One part at a time, so that a viewer who stops reading holds no more than that. */
async function* bytesOf(parts: Part[]): AsyncGenerator<Buffer> {
  for (const part of parts) yield await part.bytes.read();
}

export async function answerFrom(feed: Feed, request: MediaRequest): Promise<MediaAnswer> {
  const { window } = feed;
  if (request.file === RECENT_FILE) return recentVideo(window) ?? 404;
  if (request.file === LOW_LATENCY_FILE || request.file === PLAIN_FILE) {
    const isReady = readiness(window, request);
    if (!isReady) return 400;
    if (!(await feed.until(isReady))) return 503;
    return {
      body: feed.playlist(request.file === PLAIN_FILE ? 'plain' : 'lowLatency'),
      type: PLAYLIST,
    };
  }
  const [, kind, digits] = /^(init|part|segment)(\d{1,15})\.mp4$/.exec(request.file) ?? [];
  const number = Number(digits);
  if (kind === 'part') {
    // The preload hint names the next part before it exists.
    if (
      number === window.nextPartNumber &&
      !(await feed.until(() => window.nextPartNumber > number))
    ) {
      return 503;
    }
    const part = window.part(number);
    return part ? { body: await part.bytes.read(), type: MP4 } : 404;
  }
  if (kind === 'init') {
    const init = window.segments.find((segment) => segment.init?.number === number)?.init;
    return init ? { body: init.bytes, type: MP4 } : 404;
  }
  const segment = window.segments.find(({ sequence }) => sequence === number);
  if (!segment?.init || segment === window.open) return 404;
  return { body: Readable.from(bytesOf(segment.parts), { objectMode: false }), type: MP4 };
}
