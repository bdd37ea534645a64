// Before the browser tests: installs a Chromium on a machine that has none.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser';

export default function installBrowser() {
  if (launchOptions.executablePath || existsSync(chromium.executablePath())) return;
  const cli = createRequire(import.meta.url).resolve('@playwright/test/cli');
  const { status } = spawnSync(process.execPath, [cli, 'install', 'chromium'], {
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(
      'No Chromium was found, and installing one failed. Set FLEET_CHROMIUM to its path, or run:\n' +
        '  npx playwright install --with-deps chromium',
    );
  }
}
