// Collects what is known around an event: its clips, its track, its hold and any camera block.
import type { EventStep, SafetyEvent } from '@fleet/core/safety';
import type { RoutePoint } from '@fleet/core/tracking';
import { EVENT_CLIP_MARGIN, EXTRA_CLIP_MARGIN, isInward, spanAbout } from '@fleet/core/video';
import type { Fleet } from '@fleet/server/fleet';
import type { Organization, Platform } from '@fleet/server/platform';
import type { Safety } from '@fleet/server/safety';
import type { Tracking } from '@fleet/server/tracking';
import { trackDuring, type Video } from '@fleet/server/video';

export interface EvidenceDeps {
  platform: Platform;
  fleet: Fleet;
  tracking: Tracking;
  video: Video;
  safety: Safety;
}

/** The event is a fix too, and often the only one at its very moment. */
function withOwnFix(fixes: RoutePoint[], { lat, lon, speedKmh, ...event }: SafetyEvent) {
  const ts = Date.parse(event.ts);
  const next = fixes.find((fix) => fix.ts >= ts);
  if (lat === null || lon === null || speedKmh === null || next?.ts === ts) return fixes;
  const { heading = 0, afterGap = false } = next ?? { heading: fixes.at(-1)?.heading };
  return [...fixes, { ts, lat, lon, speedKmh, heading, afterGap }].sort((a, b) => a.ts - b.ts);
}

export async function gatherEvidence(
  { video, tracking }: EvidenceDeps,
  org: Organization,
  event: SafetyEvent,
) {
  const { id, vehicleId } = event;
  const ts = Date.parse(event.ts);
  const [clips, held, device, fixes] = await Promise.all([
    video.clips.ofEvent(org, id),
    video.holds.heldEvents(org.id, [id]),
    video.clips.deviceAt(org.id, vehicleId, ts),
    trackDuring(tracking, org.id, vehicleId, spanAbout(ts, EXTRA_CLIP_MARGIN)),
  ]);
  const cameras = device?.cameras ?? [];
  const block = [...cameras, ...clips.map(({ camera }) => camera)].some(isInward)
    ? await video.privacy.blockOf(org, vehicleId, spanAbout(ts, EVENT_CLIP_MARGIN))
    : null;
  return { clips, held: held.size > 0, cameras, block, track: withOwnFix(fixes, event) };
}

export interface Incident extends Awaited<ReturnType<typeof gatherEvidence>> {
  org: Organization;
  event: SafetyEvent;
  plate: string;
  history: EventStep[];
  /** Whether the export holds the files as received. */
  originals: boolean;
  exportedBy: string;
  exportedAt: string;
}
