// Chooses what a replay shows from the clips at hand.
import { SECOND } from '@fleet/core/common';
import { cameras } from '@fleet/core/devices';
import type { Span } from '@fleet/core/fleet';
import { clipSpan, EVENT_CLIP_MARGIN, spanAbout, type LinkedClip } from '@fleet/core/video';

const readiness = { failed: 0, pending: 1, uploading: 2, ready: 3 };

/** To the nearest second, so that a frame more or less decides nothing. */
function secondsAround(clip: LinkedClip, moment: number) {
  const [has, wanted] = [clipSpan(clip), spanAbout(moment, EVENT_CLIP_MARGIN)];
  const overlapMs = Math.min(has.to, wanted.to) - Math.max(has.from, wanted.from);
  return Math.round(Math.max(0, overlapMs) / SECOND);
}

/**
 * For each camera, the ready clip that shows most of the time around `moment`, and of those the
 * longest: an extra clip may have broken off before it. Otherwise the one nearest to being ready.
 */
export const bestPerCamera = (clips: readonly LinkedClip[], moment: number) =>
  cameras.flatMap((camera) =>
    clips
      .filter((clip) => clip.camera === camera && !clip.blocked)
      .sort(
        (a, b) =>
          readiness[b.status] - readiness[a.status] ||
          secondsAround(b, moment) - secondsAround(a, moment) ||
          b.durationS - a.durationS,
      )
      .slice(0, 1),
  );

export const spanOfAll = (spans: readonly Span[]): Span => ({
  from: Math.min(...spans.map((span) => span.from)),
  to: Math.max(...spans.map((span) => span.to)),
});

/** From the first frame of any ready clip to the last. */
export function footageSpan(clips: readonly LinkedClip[]): Span | null {
  const ready = clips.filter((clip) => clip.status === 'ready');
  return ready.length > 0 ? spanOfAll(ready.map(clipSpan)) : null;
}
