// Says once a second how far a backup or restore has come.
import type { OnProgress, Progress } from '@fleet/server/operations';

const describe = ({ rows, files, bytes }: Progress) =>
  `${rows.toLocaleString('en')} rows and ${files.toLocaleString('en')} files (${(bytes / 1e6).toFixed(1)} MB)`;

/** Gives the final count, in words. */
export async function withProgress(
  say: (line: string) => void,
  work: (onProgress: OnProgress) => Promise<void>,
) {
  let latest: Progress = { rows: 0, files: 0, bytes: 0 };
  const ticker = setInterval(() => say(`... ${describe(latest)}`), 1000);
  await work((progress) => (latest = progress)).finally(() => clearInterval(ticker));
  return describe(latest);
}
