// The vehicle's track under a stretch of footage.
import { MINUTE } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import type { Tracking } from '@fleet/server/tracking';

const LOOK_BEYOND_MS = 2 * MINUTE;

/** With the fix just beyond each end, so that a line can be drawn across the whole span. */
export async function trackDuring(
  tracking: Tracking,
  orgId: number,
  vehicleId: string,
  { from, to }: Span,
) {
  const fixes = await tracking.fixes(orgId, vehicleId, from - LOOK_BEYOND_MS, to + LOOK_BEYOND_MS);
  return fixes.filter(
    (fix, index) => (fixes[index + 1] ?? fix).ts > from && (fixes[index - 1] ?? fix).ts < to,
  );
}
