// Builds dist/server: the bundled program, and the blank database that a first start unpacks.
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
  dependencies: Record<string, string>;
};

/** These read files of their own. The rest are bundled, which halves the time to start. */
const LEFT_OUTSIDE = ['@electric-sql/pglite', '@node-rs/argon2', 'pdfkit'];

async function blankDatabase(): Promise<string> {
  const file = `.cache/blank-database-${dependencies['@electric-sql/pglite']}.tgz`;
  if (existsSync(file)) return file;
  const engine = await PGlite.create();
  // Two thirds of the files, and only `create database` reads them.
  await engine.exec('update pg_database set datistemplate = false');
  for (const name of ['template0', 'template1']) await engine.exec(`drop database ${name}`);
  const archive = await engine.dumpDataDir('gzip');
  await engine.close();
  mkdirSync('.cache', { recursive: true });
  writeFileSync(file, new Uint8Array(await archive.arrayBuffer()));
  return file;
}

const blank = await blankDatabase();
rmSync('dist/server', { recursive: true, force: true });
const { outputFiles } = await build({
  entryPoints: {
    main: 'apps/server/src/cli/main.ts',
    'embedded-worker': 'apps/server/src/platform/database/embedded-worker.ts',
    'xlsx-worker': 'apps/server/src/platform/documents/xlsx-worker.ts',
    'socket-worker': 'apps/server/src/gateway/tcp/thread/worker.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: LEFT_OUTSIDE,
  inject: ['scripts/server-globals.ts'],
  // For the bundled CommonJS libraries, which `require` Node's own modules.
  banner: {
    js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`,
  },
  logLevel: 'warning',
  write: false,
});
// V8 keeps the source in memory, at twice the size if even one comment or pattern is not ASCII.
const escaped = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
mkdirSync('dist/server', { recursive: true });
for (const { path, text } of outputFiles) {
  writeFileSync(path, text.replace(/[\u0080-\uffff]/g, escaped), { mode: 0o755 });
}
copyFileSync(blank, 'dist/server/blank-database.tgz');
