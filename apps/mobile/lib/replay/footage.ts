// Chooses what a replay shows from the clips at hand.
import { cameras } from '@fleet/core/devices';
import type { Span } from '@fleet/core/fleet';
import { clipSpan, type LinkedClip } from '@fleet/core/video';

const worth = { failed: 0, pending: 1, uploading: 2, ready: 3 };

/** For each camera, its longest ready clip or else the one nearest to being ready. */
export const bestPerCamera = (clips: readonly LinkedClip[]) =>
  cameras.flatMap((camera) =>
    clips
      .filter((clip) => clip.camera === camera && !clip.blocked)
      .sort((a, b) => worth[b.status] - worth[a.status] || b.durationS - a.durationS)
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
