// Runs a command in view of the user. If it fails, so does this process in the end.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

export async function run(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  const [code] = await once(child, 'exit');
  if (code !== 0) process.exitCode = 1;
}

export const runVitest = (args: string[], env?: NodeJS.ProcessEnv) =>
  run(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...args], env);
