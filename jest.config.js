// Without this, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// A zone with daylight saving and a nonzero offset exposes more date faults than UTC.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/support/mockNativeLibraries.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/configureTests.js'],
  // The default leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
  // A worker that has grown over many suites exits too slowly, and Jest then kills it with a warning.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|d3-|internmap))',
  ],
};
