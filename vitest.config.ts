// Three suites: the default one, the one that needs outside programs, and the one on field data.
import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const suite = (name: string, include: string[], exclude: string[] = []) => ({
  test: {
    name,
    include,
    exclude: ['**/node_modules/**', ...exclude],
    // Loading the server once for each worker, and not for each file, halves the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      suite(
        'default',
        ['{apps/server,packages}/**/*.test.ts'],
        ['**/*.services.test.ts', '**/*.field.test.ts'],
      ),
      suite('services', ['{apps/server,packages,examples}/**/*.services.test.ts']),
      suite('field', ['{apps/server,packages}/**/*.field.test.ts']),
    ],
  },
});
