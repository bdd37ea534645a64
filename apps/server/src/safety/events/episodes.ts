// Finds the stretches in which a vehicle stayed above a speed limit.
import { MINUTE, SECOND } from '@fleet/core/common';

export const EPISODE_MS = 30 * SECOND;
/** Across a longer silence, nobody knows that the vehicle stayed fast. */
export const MAX_FIX_GAP_MS = 2 * MINUTE;

export interface SpeedFix {
  ts: number;
  lat: number;
  lon: number;
  speedKmh: number;
}

export interface Episode {
  start: SpeedFix;
  to: number;
  topKmh: number;
}

/** `fixes` are in time order. */
export function overspeedEpisodes(fixes: readonly SpeedFix[], limitKmh: number): Episode[] {
  const runs: Episode[] = [];
  let run: Episode | undefined;
  for (const fix of fixes) {
    if (fix.speedKmh <= limitKmh) {
      run = undefined;
    } else if (run && fix.ts - run.to <= MAX_FIX_GAP_MS) {
      run.to = fix.ts;
      run.topKmh = Math.max(run.topKmh, fix.speedKmh);
    } else {
      run = { start: fix, to: fix.ts, topKmh: fix.speedKmh };
      runs.push(run);
    }
  }
  return runs.filter(({ start, to }) => to - start.ts >= EPISODE_MS);
}
