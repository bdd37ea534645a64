// Builds the web console into dist/web at the repository's root, with compressed copies beside it.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { appFolder, expo } from './expo.mjs';
import { trimIconFont } from './trim-icon-font.mjs';

const exported = join(appFolder, 'dist/web');
const served = join(appFolder, '../../dist/web');
// The best compression takes several seconds, which a rebuild during development can skip.
const quality = process.argv.includes('--quick') ? 4 : 11;

async function compress(file: string) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

expo(['export', '--platform', 'web', '--output-dir', exported]);
await trimIconFont(exported);

const files = (await readdir(exported, { recursive: true })).map((file) => join(exported, file));
await Promise.all(files.filter((file) => /\.(js|css|json|svg)$/.test(file)).map(compress));
await rm(served, { recursive: true, force: true });
await cp(exported, served, { recursive: true });
