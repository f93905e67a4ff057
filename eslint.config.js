const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

// The directories of `src`, top layer first. A layer imports only from itself and those below it.
const LAYERS = [
  ['navigation'],
  ['features'],
  ['session'],
  ['queries'],
  ['components', 'hooks'],
  ['config', 'device', 'i18n', 'services', 'stores', 'theme', 'utils'],
];

// A feature imports only from the features after it in this list, which rules out a cycle.
// No feature imports one that is not listed.
const IMPORTED_FEATURES = [
  'reservations',
  'guests',
  'team',
  'properties',
  'cleaning',
  'unlock',
  'messages',
  'auth',
  'feeds',
  'history',
  'notifications',
  'billing',
  'extras',
  'registration',
];

const DEV_ZONE = { target: ['./src', './index.js'], from: './dev' };

function listLayerZones() {
  const getPaths = (names) => names.map((name) => `./src/${name}`);
  return LAYERS.slice(1).map((layer, index) => ({
    target: getPaths(layer),
    from: getPaths(LAYERS.slice(0, index + 1).flat()),
  }));
}

function listFeatureZones() {
  return readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...IMPORTED_FEATURES.slice(IMPORTED_FEATURES.indexOf(feature) + 1)],
  }));
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/build', 'server', '**/.expo', 'src/services/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // Babel compiles `const` to `var`, so an early use reads undefined instead of throwing.
      'no-use-before-define': ['error', { functions: false, variables: false }],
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
        { zones: [DEV_ZONE, ...listLayerZones(), ...listFeatureZones()] },
      ],
    },
  },
  // A test can render a screen of any layer.
  {
    files: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [DEV_ZONE] }] },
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
