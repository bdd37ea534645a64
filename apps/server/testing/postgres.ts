// A real PostgreSQL server on loopback, with its default durability, in a throwaway folder.
import { execFileSync, spawn } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePorts } from './ports';
import pg from 'pg';
import { endProcess, eventually } from './programs';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** Debian keeps these programs off the PATH. */
function program(name: string): string {
  const version = existsSync(DEBIAN_HOME) && readdirSync(DEBIAN_HOME).sort().at(-1);
  return version ? join(DEBIAN_HOME, version, 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(folder: string) {
  if (process.getuid?.() !== 0) return {};
  const [uid = 0, gid = 0] = ['-u', '-g'].map((flag) =>
    Number(execFileSync('id', [flag, 'postgres'])),
  );
  chownSync(folder, uid, gid);
  return { uid, gid };
}

export async function startPostgres(settings: string[] = []) {
  const folder = mkdtempSync(join(tmpdir(), 'fleet-postgres-'));
  const options = { ...unprivileged(folder), cwd: folder, stdio: 'ignore' as const };
  execFileSync(
    program('initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'],
    options,
  );
  const port = await freePorts();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = [
    `port=${port}`,
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];

  async function launch() {
    const child = spawn(
      program('postgres'),
      ['-D', folder, ...flags.flatMap((flag) => ['-c', flag])],
      options,
    );
    await eventually(async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    });
    return child;
  }
  let server = await launch();
  // The immediate kind of shutdown, after which PostgreSQL recovers as from a crash.
  const crash = () => endProcess(server, 'SIGQUIT');

  return {
    url,
    crash,
    restart: async () => void (server = await launch()),
    async stop() {
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}
