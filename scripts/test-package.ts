// Installs the package outside the checkout, from a tarball and from git, and checks that it serves.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { endProcess, eventually, freePorts } from '@fleet/server/testing';

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function checkInstall(folder: string, source: string): Promise<void> {
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  const port = await freePorts();
  const server = spawn(join(folder, 'node_modules/.bin/fleet'), ['serve'], {
    cwd: folder,
    env: { PATH: process.env.PATH, FLEET_PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  async function read(path: string) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`);
    assert.equal(response.status, 200, path);
    return response.text();
  }
  try {
    await eventually(() => read('/api/health'));
    const [, script = ''] = /<script src="([^"]+)"/.exec(await read('/')) ?? [];
    assert.match(await read(script), /Sign in/);
    console.log(`Installed from ${source}: serves the API and the app`);
  } finally {
    await endProcess(server);
  }
}

const scratch = mkdtempSync(join(tmpdir(), 'fleet-package-'));
try {
  const tarball =
    npm('.', 'pack', '--loglevel=warn', '--pack-destination', scratch).split('\n').at(-1) ?? '';
  await checkInstall(join(scratch, 'from-tarball'), join(scratch, tarball));
  await checkInstall(join(scratch, 'from-git'), `git+${pathToFileURL('.').href}`);
} finally {
  rmSync(scratch, { recursive: true });
}
