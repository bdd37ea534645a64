// Reads the vehicle's track under a stretch of footage.
import { MINUTE } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import { fixesAcross } from '@fleet/core/video';
import type { Tracking } from '@fleet/server/tracking';

const LOOK_BEYOND_MS = 2 * MINUTE;

export async function trackDuring(
  tracking: Tracking,
  orgId: number,
  vehicleId: string,
  { from, to }: Span,
) {
  const fixes = await tracking.fixes(orgId, vehicleId, from - LOOK_BEYOND_MS, to + LOOK_BEYOND_MS);
  return fixesAcross(fixes, { from, to });
}
