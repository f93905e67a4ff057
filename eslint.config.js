const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const SHARED_DIRECTORIES = [
  'components',
  'config',
  'device',
  'hooks',
  'i18n',
  'services',
  'stores',
  'theme',
  'utils',
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/build', 'server', '**/.expo', 'src/services/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Sort a copy instead.' },
        { property: 'resolvedLanguage', message: 'It can be "en-US". Use getLanguageCode.' },
      ],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: './dev' },
            {
              target: SHARED_DIRECTORIES.map((name) => `./src/${name}`),
              from: ['./src/features', './src/navigation'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  // A Playwright fixture must destructure its first parameter, even if it uses no other fixture.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/__tests__/**', 'jest/**'], languageOptions: { globals: globals.jest } },
]);
