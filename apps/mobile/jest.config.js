// The phone's screens, as iOS and as Android, against one real server.
const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['./testing/phone-parts.ts', './lib/timeZones.ts'],
    setupFilesAfterEnv: ['./testing/each-test.ts'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    // These come only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(supercluster|kdbush|@hookform|@formatjs|'),
    ),
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: './testing/start-server.js',
  globalTeardown: './testing/stop-server.js',
  // Each platform compiles the app for itself, so two run side by side even on two cores.
  maxWorkers: 2,
  // The first test also compiles the app, which takes over a minute with an empty cache.
  testTimeout: 300_000,
};
