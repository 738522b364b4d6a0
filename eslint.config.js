const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/.venv/',
    '**/dist/',
    '.local/',
    'mobile/{android,ios}/',
    'mobile/src/shared/api/schema.ts',
    'server/staticfiles/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks the same, and these rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: 'mobile', from: ['dev', 'mobile/test'], message: 'This code does not ship.' },
            {
              target: ['mobile/src/shared', 'mobile/src/platform'],
              from: 'mobile/src/features',
              message: 'shared/ and platform/ must not depend on a feature.',
            },
          ],
        },
      ],
    },
  },
]);
