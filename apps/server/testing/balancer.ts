// Caddy in front of several servers, sending each request to the next one.
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { endProcess, eventually, requireProgram } from './programs';

/** It does not retry: Caddy 2.6 retries a POST without its body, which can fail every one in turn. */
export async function startBalancer(port: number, servers: string[]) {
  requireProgram('caddy', 'apt-get install caddy');
  const folder = mkdtempSync(join(tmpdir(), 'fleet-caddy-'));
  const url = `http://127.0.0.1:${port}`;
  writeFileSync(
    join(folder, 'Caddyfile'),
    `{
      admin off
    }
    ${url} {
      bind 127.0.0.1
      reverse_proxy ${servers.join(' ')} {
        lb_policy round_robin
        flush_interval -1
      }
    }`,
  );
  const child = spawn('caddy', ['run'], {
    cwd: folder,
    stdio: 'ignore',
    env: { PATH: process.env.PATH, HOME: folder },
  });
  await eventually(() => fetch(`${url}/api/health`));
  return {
    url,
    async stop() {
      await endProcess(child, 'SIGKILL');
      rmSync(folder, { recursive: true });
    },
  };
}
