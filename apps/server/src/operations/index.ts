// Running the product: monitoring, backups, retention and drivers' personal data.
import type { Migrations, Platform } from '@fleet/server/platform';
import { serveMonitoring } from './monitoring';

export type { OnProgress, Progress } from './backup/format';
export { checkBackup, restoreBackup } from './backup/restore';
export { writeBackup } from './backup/write';

export const operationsMigrations: Migrations = {};

export function createOperations({ platform }: { platform: Platform }) {
  serveMonitoring(platform);
  return {};
}
