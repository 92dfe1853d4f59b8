const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['App.tsx'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['services', 'locales', 'constants'],
  ['database'],
  ['domain'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: screens, components and hooks, services, database, domain.',
}));

const NAVIGATION_ZONE = {
  target: LAYERS.slice(3).flat(),
  from: './src/navigation',
  message: 'Only screens, components and hooks know about routes.',
};

const TOOLING_ZONE = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './benchmarks', './scripts'],
  message: 'The phone bundle must not contain development tooling.',
};

const BUNDLE_RESTRICTIONS = [
  ...['@expo/vector-icons', '@expo-google-fonts/inter', 'date-fns'].map((name) => ({
    name,
    message: 'Import by subpath: Metro bundles everything that the package root exports.',
  })),
  {
    name: 'kysely',
    allowTypeImports: true,
    message: 'Import values from src/database/kysely.ts: Hermes rejects the ES module build.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, NAVIGATION_ZONE, TOOLING_ZONE] },
      ],
      'no-restricted-imports': ['error', { paths: BUNDLE_RESTRICTIONS }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['src/{domain,database,services}/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BUNDLE_RESTRICTIONS,
          patterns: [
            {
              regex: '^@?(react|expo)|/device/',
              message: 'Pure layers import nothing from React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
