// The `fleet` command as a process of its own, for tests that kill it and benchmarks that weigh it.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { packageRoot, type Environment } from '@fleet/server/platform';
import { apiClient } from '@fleet/simulator/api';
import { createTestOrg, type OrgOptions } from './organizations';
import { endProcess } from './programs';
import type { TestStorage } from './storage';
import { testSettings } from './test-server';

/** Runs the built command; `wrapper` is a program to run it under, such as strace. */
export function spawnFleet(args: string[], env: Environment, wrapper: string[] = []) {
  const [command = '', ...rest] = [
    ...wrapper,
    process.execPath,
    join(packageRoot, 'dist/server/main.js'),
    ...args,
  ];
  // Away from the checkout, so that a developer's own .env stays out of it.
  const child: ChildProcess = spawn(command, rest, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));

  /** The first match in what it prints; rejects if it ends first. */
  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const look = () => {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout?.off('data', look);
        resolve(match);
      };
      child.stdout?.on('data', look);
      look();
      ended.then(() => reject(new Error(`fleet ended early:\n${output}`)), reject);
    });

  return {
    child,
    ended,
    printed,
    output: () => output,
    kill: (signal?: NodeJS.Signals) => endProcess(child, signal),
  };
}

interface ProcessOptions {
  storage: TestStorage;
  env?: Environment;
  devicePorts?: boolean;
  wrapper?: string[];
}

export async function startServerProcess(options: ProcessOptions) {
  const env = { ...(await testSettings(options)), ...options.storage.env, ...options.env };
  const fleet = spawnFleet(['serve'], env, options.wrapper);
  const [, url = ''] = await fleet.printed(/running at (\S+)\n/);
  return {
    ...fleet,
    url,
    jt808Port: Number(env.FLEET_JT808_PORT),
    teltonikaPort: Number(env.FLEET_TELTONIKA_PORT),
    api: (token?: string) => apiClient(url, token),
    newOrg: (org?: OrgOptions) => createTestOrg(url, org),
  };
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
