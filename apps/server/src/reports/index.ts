// The reports feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0012_reports'.
export const reportsMigrations: Migrations = {};

export function createReports(_deps: { platform: Platform }) {
  return {};
}
export type Reports = ReturnType<typeof createReports>;
