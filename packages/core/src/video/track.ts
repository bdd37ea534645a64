// The part of a vehicle's track that lies under a stretch of footage.
import type { Span } from '../fleet';
import type { RoutePoint } from '../tracking';

/** With the fix just beyond each end, so that a line can be drawn across the whole span. */
export const fixesAcross = (fixes: readonly RoutePoint[], { from, to }: Span) =>
  fixes.filter(
    (fix, index) => (fixes[index + 1] ?? fix).ts > from && (fixes[index - 1] ?? fix).ts < to,
  );
