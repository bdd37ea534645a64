// Runs Expo's command line in the app's folder, without network or telemetry.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const appFolder = join(import.meta.dirname, '..');

export function expo(args: string[], env: Record<string, string> = {}, cwd = appFolder) {
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    },
  );
}
