// The streaming feature.
import type { Migrations, Platform } from '@fleet/server/platform';

// Name the migration '0007_streaming'.
export const streamingMigrations: Migrations = {};

export function createStreaming(_deps: { platform: Platform }) {
  return {};
}
export type Streaming = ReturnType<typeof createStreaming>;
