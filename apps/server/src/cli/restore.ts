// `fleet restore`: fills an empty data folder or database from a backup.
import { checkBackup, restoreBackup } from '@fleet/server/operations';
import { createLifecycle, createLog, openStorage, readConfig } from '@fleet/server/platform';
import { migrations } from './assemble';
import { withProgress } from './progress';

export async function restore(path: string): Promise<void> {
  const config = readConfig(process.env);
  console.log('Checking the backup');
  const manifest = await checkBackup(path, migrations);
  const log = createLog(config.logLevel);
  const lifecycle = createLifecycle(log);
  try {
    const target = { ...(await openStorage(config, lifecycle, log)), migrations };
    const total = await withProgress(console.log, (onProgress) =>
      restoreBackup(path, manifest, target, onProgress),
    );
    console.log(`Restored ${total}, as they stood at ${manifest.createdAt}`);
  } finally {
    await lifecycle.stop();
  }
}
