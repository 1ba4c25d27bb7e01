const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];

// A layer imports only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'stores', 'lib', 'constants', 'contracts'];
const PRODUCTION_DIRECTORIES = [...LAYERS, 'functions', 'modules'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
  })),
  {
    target: [...PRODUCTION_DIRECTORIES, '*.{ts,tsx}'],
    from: ['dev', 'tests', 'benchmarks'],
    message: 'Production code must work with dev/, tests/ and benchmarks/ deleted.',
  },
  {
    target: ['app', 'components', 'hooks', 'context', 'stores', 'lib/!(adapters)/**'],
    from: 'lib/adapters',
    message: 'Only entry points choose an adapter. Use the interface in lib/services.',
  },
  {
    target: 'functions',
    from: LAYERS.filter((directory) => directory !== 'contracts'),
    message: 'The functions share only contracts/ with the app.',
  },
  { target: LAYERS, from: 'functions', message: 'The app must not bundle server code.' },
];

module.exports = defineConfig(
  globalIgnores(['artifacts', '**/build', '**/dist', '**/.expo', '.cache', 'android', 'ios']),
  expoConfig,
  {
    settings: {
      // Parsing dependencies to check their exports would repeat tsc's work, slowly.
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', 'date-fns', 'lodash'].map((name) => ({
          name,
          message: 'Import the module that you need; the index adds all of them to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // A fake implements an asynchronous interface with nothing to await.
    files: ['dev/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
