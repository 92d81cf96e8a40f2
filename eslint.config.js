const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['dist', 'server', 'dev/.output', '**/.expo', 'test-results', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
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
            { target: ['./src/screens', './src/forms', './src/components'], from: './src/api' },
          ],
        },
      ],
    },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.config.js', 'e2e/**', 'tests/**'], languageOptions: { globals: globals.node } },
]);
