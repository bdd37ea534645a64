// The video feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0006_video'.
export const videoMigrations: Migrations = {};

export function createVideo(_deps: { platform: Platform }) {
  return {};
}
export type Video = ReturnType<typeof createVideo>;
