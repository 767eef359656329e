const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf.tsx', 'test/**'];

/** The directories of src/, highest first. None imports from one above it. */
const LAYERS = ['screens', 'components', 'store', 'engine', 'rules'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `Imports go one way: ${LAYERS.join(' -> ')}.`,
}));

const USER_FACING_PROPS = [
  '.*([lL]abel|[tT]itle|[pP]laceholder|[hH]int|[mM]essage|[cC]aption|[dD]escription)',
  'text',
  'help',
  'error',
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage', 'e2e/output']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['./src/engine', './src/rules'],
              from: './src',
              except: ['./engine', './rules'],
              message: 'engine/ and rules/ import nothing else from src/.',
            },
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './e2e', './test'],
              message: 'Production code imports nothing from dev/, e2e/ or test/.',
            },
          ],
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: USER_FACING_PROPS },
          words: { exclude: [/^\P{L}*$/u] },
          message: 'User-facing text belongs in src/i18n/locales',
        },
      ],
    },
  },
  {
    files: ['src/{engine,rules}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'engine/ and rules/ import nothing from React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
