const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const tests = ['tests/**', '**/*.test.{ts,tsx}'];

// Imports run down this list of the folders in src/, and never back up.
const appLayers = [
  'app',
  'settings',
  'deck',
  'plans',
  'friends',
  'wishlist',
  'notifications',
  'swipes',
  'auth',
  'places',
  'api',
  'components',
  'device',
  'theme',
].map((folder) => `./src/${folder}`);
const upwardImports = appLayers.slice(1).map((layer, above) => ({
  target: layer,
  from: appLayers.slice(0, above + 1),
}));

const forbiddenImports = [
  {
    target: ['./index.tsx', './src', './functions', './importer', './domain'],
    from: ['./dev', './tests'],
    message: 'Shipped code must work with dev/ deleted.',
  },
  { target: './domain', from: ['./src', './functions', './importer'] },
  { target: ['./functions', './importer'], from: './src' },
  { target: './src', from: ['./functions', './importer'] },
  ...upwardImports,
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'functions/lib/',
    'dev/functions/lib/',
    '**/expo-env.d.ts',
  ]),
  expo,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { zones: forbiddenImports }],
    },
  },
  {
    files: tests,
    extends: [tseslint.configs.recommended],
    languageOptions: { globals: globals.jest },
  },
]);
