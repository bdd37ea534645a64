// Bundles the server and the workspaces that it uses into dist/server. Libraries stay outside.
import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
  dependencies: object;
};

rmSync('dist/server', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'apps/server/src/cli/main.ts',
    'embedded-worker': 'apps/server/src/platform/database/embedded-worker.ts',
  },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
