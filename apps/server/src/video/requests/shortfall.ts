// Playback has no end marker, so a dropped link looks like the end of the recording. These rules
// say when a clip is short, when a later playback replaces it, and when to stop asking.
import { SECOND } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import { clipSpan } from '@fleet/core/video';
import type { ClipRow } from '../schema';

export const FURTHER_TRIES = 3;
export const NO_SHORTFALL = { problem: null, shortfall: null };
/** Commands name whole seconds, and devices stop at a frame of their own choice. */
const END_SLACK_MS = 2 * SECOND;

const secondsOf = ({ from, to }: Span) => Math.round((to - from) / SECOND);

export const askedSpan = (clip: ClipRow): Span => clip.shortfall?.asked ?? clipSpan(clip);

export const hasTriesLeft = ({ shortfall }: Pick<ClipRow, 'shortfall'>) =>
  shortfall !== null && shortfall.triesLeft > 0;

/** Whether nothing is lost, and something gained, by keeping `got` in place of `stored`. */
export const supersedes = (got: Span, stored: Span) =>
  got.from <= stored.from && got.to >= stored.to && got.to - got.from > stored.to - stored.from;

/** What a clip lacks after a playback that brought `got`, now that it holds `kept`. */
export function shortfallAfter(
  clip: ClipRow,
  got: Span,
  kept: Span,
): Pick<ClipRow, 'problem' | 'shortfall'> {
  const asked = askedSpan(clip);
  const isShort = kept.to < asked.to - END_SLACK_MS || secondsOf(kept) < 0.8 * secondsOf(asked);
  if (!isShort) return NO_SHORTFALL;
  const problem = `The device sent ${secondsOf(kept)} s of the ${secondsOf(asked)} s asked for`;
  if (!clip.shortfall) return { problem, shortfall: { asked, triesLeft: FURTHER_TRIES } };
  // A link hardly drops twice on the same frame: that is where the recording ends.
  const endsAsBefore = got.to === clipSpan(clip).to;
  const triesLeft = endsAsBefore ? 0 : clip.shortfall.triesLeft - 1;
  return { problem, shortfall: { asked, triesLeft } };
}
