// The operations feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0013_operations'.
export const operationsMigrations: Migrations = {};

export function createOperations(_deps: { platform: Platform }) {
  return {};
}
export type Operations = ReturnType<typeof createOperations>;
