// Builds the web console into dist/web at the repository's root, with compressed copies beside it.
import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import process from 'node:process';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { trimIconFont } from './trim-icon-font.mjs';

const app = join(import.meta.dirname, '..');
const exported = join(app, 'dist/web');
const served = join(app, '../../dist/web');
// The best compression takes several seconds, which a rebuild during development can skip.
const quality = process.argv.includes('--quick') ? 4 : 11;

async function compress(file) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', exported], {
  cwd: app,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

await trimIconFont(exported);

const files = (await readdir(exported, { recursive: true })).map((file) => join(exported, file));
await Promise.all(files.filter((file) => /\.(js|css|json|ttf|svg)$/.test(file)).map(compress));
await rm(served, { recursive: true, force: true });
await cp(exported, served, { recursive: true });
