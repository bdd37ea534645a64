// The compliance feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0009_compliance'.
export const complianceMigrations: Migrations = {};

export function createCompliance(_deps: { platform: Platform }) {
  return {};
}
export type Compliance = ReturnType<typeof createCompliance>;
