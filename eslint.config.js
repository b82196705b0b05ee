import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A layer may import only the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['store', 'services'],
  ['utils', 'constants', 'locales'],
];
const APP = APP_LAYERS.flat();
const TOOLING = ['dev', 'test', 'bench', 'scripts'];

const zones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: [...APP, 'index.tsx'], from: ['server', ...TOOLING] },
  { target: 'server', from: [...APP, ...TOOLING] },
  { target: 'contract', from: [...APP, 'server', ...TOOLING] },
  { target: './server/src/*/**/*', from: './server/src/**/*routes.ts' },
  { target: './server/src/**/*.entity.ts', from: './server/src/!(database)/**/!(*.entity).ts' },
];

/** The type checker's DOM and ES2022 libraries declare these, and Hermes or React Native lacks them. */
const BROWSER_ONLY_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
];
const BROWSER_ONLY_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'AbortSignal' },
  { property: 'throwIfAborted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: 'It is missing or incomplete on phones.' }));

export default defineConfig(
  globalIgnores(['**/dist', 'var', '.expo', 'ios', 'android', 'expo-env.d.ts']),
  expo,
  typescript.configs.strict,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type checker covers these, at a fraction of the time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    ignores: ['locales/**', 'server/src/migrations/**'],
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: ['index.tsx', ...[...APP, 'contract'].map((directory) => `${directory}/**`)],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_ONLY_GLOBALS],
      'no-restricted-properties': ['error', ...BROWSER_ONLY_PROPERTIES],
    },
  },
);
