// The tracking feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0005_tracking'.
export const trackingMigrations: Migrations = {};

export function createTracking(_deps: { platform: Platform }) {
  return {};
}
export type Tracking = ReturnType<typeof createTracking>;
