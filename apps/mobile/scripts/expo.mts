// Runs Expo's command line in the app's folder, without network or telemetry.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const appFolder = join(import.meta.dirname, '..');

/** Expo lists every file that it writes, so what it prints shows only when it fails. */
export function expo(args: string[], env: Record<string, string> = {}, cwd = appFolder) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status, stdout, stderr, error } = spawnSync(process.execPath, [cli, ...args], {
    cwd,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status === 0) return;
  throw error ?? new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}
