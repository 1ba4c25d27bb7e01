const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const { compilerOptions } = require('./tsconfig.json');

// Without it, Google's libraries look for a metadata server on the network.
process.env.METADATA_SERVER_DETECTION = 'none';
// West of UTC, so that a date taken from a UTC instant is visibly wrong in the evening.
process.env.TZ = 'America/Chicago';

const ES_MODULE_PACKAGES = 'd3-|internmap|jose|firebase/|@firebase/|@shopify/flash-list';

const commonOptions = {
  moduleNameMapper: Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
      `^${alias.replace('*', '(.*)')}$`,
      `<rootDir>/${directory.replace('*', '$1')}`,
    ]),
  ),
  modulePathIgnorePatterns: ['<rootDir>/artifacts/', '<rootDir>/.cache/', 'functions/build/'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};

function createAppProject(displayName, platform, testMatch) {
  return {
    ...commonOptions,
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    transformIgnorePatterns: [
      transformIgnorePatterns[0].replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...transformIgnorePatterns.slice(1),
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/failOnConsoleOutput.ts'],
  };
}

const ACCEPTANCE_TESTS = ['<rootDir>/tests/acceptance/*.test.tsx'];

module.exports = {
  // With a cold cache, a worker's first screen test compiles the whole app.
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    createAppProject('unit', 'ios', [
      '<rootDir>/{components,constants,context,contracts,dev,hooks,lib,modules,plugins,stores}/**/*.test.{ts,tsx}',
      '!**/dev/{eval,functions}/**',
      '!**/*.node.test.ts',
    ]),
    createAppProject('ios', 'ios', ACCEPTANCE_TESTS),
    createAppProject('android', 'android', ACCEPTANCE_TESTS),
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{functions,dev/eval,dev/functions}/**/*.test.ts',
        '<rootDir>/**/*.node.test.ts',
      ],
    },
    { ...nodeOptions, displayName: 'emulator', testMatch: ['<rootDir>/tests/emulator/*.test.ts'] },
  ],
};
