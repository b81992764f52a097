const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Imports point one way: screens → components, context, hooks → services → domain. */
const UI_DIRECTORIES = ['src/navigation', 'src/screens', 'src/components', 'src/context', 'src/hooks'];
const IMPORT_ZONES = [
  { target: ['src', 'index.tsx'], from: ['dev', 'test', 'bench'] },
  { target: [...UI_DIRECTORIES, 'src/App.tsx', 'src/services', 'src/domain'], from: 'src/native' },
  { target: ['src/components', 'src/context', 'src/hooks'], from: 'src/screens' },
  { target: ['src/services', 'src/native', 'src/domain', 'src/i18n', 'src/theme', 'src/utils'], from: UI_DIRECTORIES },
  { target: 'src/domain', from: 'src/services' },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', '**/.expo', 'watch/.build', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', '{src,dev,test/fakes}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
]);
