const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescriptEslint = require('typescript-eslint')

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|e2e)/|^react-dom|^react-native-web$',
  message: 'The app must not import development code. Pass stand-ins in through AppServices.',
}
const FEATURE_IMPORTS = {
  regex: '/(features|navigation)/',
  message: 'Shared code must not depend on a feature.',
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'server', 'test-results', 'src/services/api/generated.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'test/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
      'import/internal-regex': '^@/',
    },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      // An adapter implements an asynchronous interface even where its library is synchronous.
      '@typescript-eslint/require-await': 'off',
      // tsc checks this, and the rule misses re-exported enums.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ['src/{components,services,storage,theme,utils}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, FEATURE_IMPORTS] }] },
  },
])
