const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${directory.replace('*', '$1')}`,
  ]),
);

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      preset: 'jest-expo/ios',
      moduleNameMapper,
      testMatch: ['<rootDir>/{lib,stores,constants,contracts,dev,plugins}/**/*.test.ts'],
    },
  ],
};
