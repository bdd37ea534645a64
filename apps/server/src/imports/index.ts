// The imports feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0010_imports'.
export const importsMigrations: Migrations = {};

export function createImports(_deps: { platform: Platform }) {
  return {};
}
export type Imports = ReturnType<typeof createImports>;
