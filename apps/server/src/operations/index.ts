// Running the product: monitoring, the audit log, backups, retention and drivers' personal data.
import { keepAuditLog } from './audit-log';
import type { OperationsDeps } from './deps';
import { serveMonitoring } from './monitoring';
import { servePersonalData } from './personal-data';
import { keepRetention } from './retention';

export type { OnProgress, Progress } from './backup/format';
export { checkBackup, restoreBackup } from './backup/restore';
export { writeBackup } from './backup/write';
export { operationsMigrations } from './schema';

export function createOperations(deps: OperationsDeps): void {
  serveMonitoring(deps.platform);
  keepAuditLog(deps.platform);
  keepRetention(deps);
  servePersonalData(deps);
}
