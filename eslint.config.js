// Lint rules, including the direction in which imports may run.
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

// Lowest first. A feature may import only from the rows above its own.
const serverLayers = [
  ['platform'],
  ['accounts'],
  ['notices'],
  ['fleet'],
  ['tracking'],
  ['video'],
  ['streaming'],
  ['safety', 'compliance'],
  ['imports', 'evidence', 'reports'],
  ['operations'],
  ['gateway'],
  ['cli'],
];
const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', '*.config.ts'];

const forbid = (files, patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const packages = (names, message) => ({ regex: `^@fleet/(${names.join('|')})(/|$)`, message });

const layerRules = serverLayers.flatMap((layer, depth) =>
  layer.map((feature) =>
    forbid(
      [`apps/server/src/${feature}/**`],
      [
        packages(
          [
            ...serverLayers
              .slice(depth)
              .flatMap((higher) => higher.map((name) => `server/${name}`)),
            ...(feature === 'cli' ? [] : ['simulator']),
            'server/testing',
          ],
          'Imports run downward only; see docs/architecture.md.',
        ),
        {
          regex: `^(\\.\\./)+(${serverLayers.flat().join('|')})/`,
          message: 'Use another feature through its index: @fleet/server/<feature>.',
        },
      ],
    ),
  ),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'fleet-data/', 'test-results/']),
  js.configs.recommended,
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    ignores: ['apps/mobile/**'],
    plugins: { import: expo.find((config) => config.plugins?.import).plugins.import },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
  },
  {
    // The type checker already covers these, and they are slow.
    files: ['apps/mobile/**/*.{ts,tsx}'],
    rules: { 'import/namespace': 'off', 'import/default': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['{apps/server,packages}/**/*.ts'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['scripts/*.js'],
    languageOptions: { globals: { process: 'readonly', console: 'readonly' } },
  },
  {
    files: ['apps/mobile/*.config.js', 'apps/mobile/testing/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  ...layerRules,
  forbid(
    ['packages/core/**'],
    [
      packages(['server', 'protocols', 'simulator'], 'Core depends on no other workspace.'),
      { regex: '^node:', message: 'Core also runs in the app.' },
    ],
  ),
  forbid(['packages/protocols/**'], [packages(['server', 'simulator'], 'Codecs do no I/O.')]),
  forbid(['packages/simulator/**'], [packages(['server'], 'The simulator is a plain client.')]),
  forbid(
    ['apps/mobile/**'],
    [packages(['server', 'protocols', 'simulator'], 'The app shares only core with the server.')],
  ),
);
