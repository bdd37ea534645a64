// The consent block: when a vehicle's inward cameras may not be streamed, fetched or shown.
import { z } from 'zod';
import { defineRoute, idParams, instantSchema, requiredText } from '../common';
import type { Camera } from '../devices';
import type { Span } from '../fleet';

export const isInward = (camera: Camera) => camera !== 'road';

export const blockReasons = ['no_consent', 'after_unassignment'] as const;
export type BlockReason = (typeof blockReasons)[number];

/** These name no driver: an event without consent must not be traceable to one from its screen. */
export const blockExplanations: Record<BlockReason, string> = {
  no_consent:
    'The cabin and driver cameras are blocked because the driver has not consented to monitoring.',
  after_unassignment:
    'The cabin and driver cameras are blocked because the last driver had not consented to ' +
    'monitoring. The block lasts until a consenting driver is assigned or an admin clears it.',
};

export interface DriverHistory {
  /** Oldest first and never overlapping. `to` is exclusive, and Infinity while the driver stays. */
  assignments: { driverId: string; from: number; to: number }[];
  hasConsent(driverId: string, at: number): boolean;
  /** When an admin cleared a block. */
  clearings: number[];
}

/** Why inward footage of a span is blocked, or null. One blocked moment blocks all of it. */
export function cameraBlockDuring(history: DriverHistory, footage: Span): BlockReason | null {
  let reason: BlockReason | null = null;
  for (const [index, { driverId, from, to: end }] of history.assignments.entries()) {
    if (from > footage.to) break;
    if (end > footage.from) {
      // Consent changes by the day and footage is shorter than one, so its two ends decide.
      const ends = [Math.max(from, footage.from), Math.min(end - 1, footage.to)];
      if (ends.some((at) => !history.hasConsent(driverId, at))) return 'no_consent';
      continue;
    }
    const nextDriverFrom = history.assignments[index + 1]?.from ?? Infinity;
    const lifted =
      nextDriverFrom <= footage.from ||
      history.clearings.some((at) => at >= end && at <= footage.from);
    if (!lifted && !history.hasConsent(driverId, end - 1)) reason = 'after_unassignment';
  }
  return reason;
}

const cameraBlockSchema = z.object({
  blocked: z.boolean(),
  reason: z.enum(blockReasons).nullable(),
});

export const clearBlockForm = z.object({ note: requiredText(500) });

export const cameraBlockRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/vehicles/:id/camera-block',
    summary: "Whether a vehicle's inward cameras are blocked, now or during a span",
    access: 'view',
    params: idParams,
    query: z.object({ from: instantSchema.optional(), to: instantSchema.optional() }),
    response: cameraBlockSchema,
    reads: ['cameras', 'assignments', 'drivers'],
  }),
  clear: defineRoute({
    method: 'POST',
    path: '/vehicles/:id/camera-block/clear',
    summary: 'Lift, from now on, a block that outlasted its driver',
    access: 'managePrivacy',
    params: idParams,
    body: clearBlockForm,
    response: cameraBlockSchema,
    changes: ['cameras', 'viewLog'],
  }),
};
