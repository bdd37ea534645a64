// `fleet serve`: runs the server until it is told to stop.
import { readConfig, type Platform } from '@fleet/server/platform';
import { assemble } from './assemble';
import { acceptMaintenance } from './maintenance';

/** Repeats are ignored: under npm, one Ctrl-C arrives twice. */
export function stopOnSignal({ lifecycle }: Platform): void {
  const signals = ['SIGINT', 'SIGTERM'] as const;
  function stop() {
    for (const signal of signals) process.off(signal, stop).on(signal, () => {});
    void lifecycle.stop().then(() => process.exit(0));
  }
  for (const signal of signals) process.on(signal, stop);

  // npm passes a signal to the shell that it started us in, which dies without passing it on.
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  const watch = setInterval(() => process.ppid === shell || stop(), 250);
  lifecycle.onStop(() => clearInterval(watch));
}

export async function serve(): Promise<void> {
  const features = await assemble(readConfig(process.env));
  const { platform, accounts } = features;
  acceptMaintenance(features);
  stopOnSignal(platform);
  console.log(`Fleet is running at ${platform.publicUrl()}`);
  const setupUrl = await accounts.setupUrl();
  if (setupUrl) console.log(`Create the first account at ${setupUrl}`);
}
