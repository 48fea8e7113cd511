const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A feature may import `core` and the features that precede it here. */
const FEATURE_ORDER = [
  'settings',
  'location',
  'catalog',
  'arrivals',
  'map',
  'nearby',
  'journeys',
  'routes',
  'ride',
  'home',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const getLayerGlob = (layer) => `./src/features/*/${layer}/**`;

const layerZones = [
  { target: './src', from: ['./dev', './scripts', './tests'] },
  { target: './src/core', from: ['./src/features', './src/composition'] },
  { target: './src/features', from: ['./src/composition', './src/app'] },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map(
      (laterFeature) => `./src/features/${laterFeature}`
    ),
  })),
  {
    target: getLayerGlob('domain'),
    from: [getLayerGlob('data'), getLayerGlob('presentation')],
  },
  { target: getLayerGlob('data'), from: getLayerGlob('presentation') },
  { target: getLayerGlob('presentation'), from: getLayerGlob('data') },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      'coverage',
      'dev/public',
      'ios',
      'android',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { property: 'groupBy', message: 'Hermes lacks groupBy.' },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|axios|zustand|@react-native|@maplibre)',
              message: 'The domain layer must not depend on a framework.',
            },
          ],
        },
      ],
    },
  },
]);
