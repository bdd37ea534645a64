// The safety feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0008_safety'.
export const safetyMigrations: Migrations = {};

export function createSafety(_deps: { platform: Platform }) {
  return {};
}
export type Safety = ReturnType<typeof createSafety>;
