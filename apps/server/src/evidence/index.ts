// The evidence feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0011_evidence'.
export const evidenceMigrations: Migrations = {};

export function createEvidence(_deps: { platform: Platform }) {
  return {};
}
export type Evidence = ReturnType<typeof createEvidence>;
