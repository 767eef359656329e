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

const TEXT_PROP_PATTERN =
  /^(.*(label|title|placeholder|hint|message|caption|description)|text|body|help|error)$/i;
const LITERAL_TEXT_MESSAGE = 'User-facing text belongs in src/i18n/locales';

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage', 'e2e/output']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // fast-check's documented style is `fc.assert(...)` on its default import.
    files: TEST_FILES,
    rules: { 'import/no-named-as-default-member': 'off' },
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
          'jsx-attributes': { include: [TEXT_PROP_PATTERN] },
          // These take keys and identifiers, as in `getSchemeText(t, scheme, 'name')`.
          callees: { exclude: ['t', 'includes', '(find|format|get|has|is)[A-Z]\\w*'] },
          'should-validate-template': true,
          words: { exclude: [/^\P{L}*$/u] },
          message: LITERAL_TEXT_MESSAGE,
        },
      ],
      // The rule above skips JSX inside other props, such as `footer={<Button label="Save" />}`.
      'no-restricted-syntax': [
        'error',
        ...[
          'JSXAttribute JSXText[value=/\\p{L}/u]',
          `JSXAttribute JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > Literal`,
        ].map((selector) => ({ selector, message: LITERAL_TEXT_MESSAGE })),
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
