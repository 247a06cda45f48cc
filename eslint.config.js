const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const tests = ['**/*.test.{ts,tsx}', 'tests/**'];
const notOnHermes = 'Hermes, the engine on phones, lacks this or runs it badly.';

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    rules: {
      // The type checker and dependency-cruiser cover these, many times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  { files: ['tests/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,tools}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 350],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.{web,node}.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'Temporal', 'crypto', 'Buffer', 'Intl'].map((name) => ({
          name,
          message: notOnHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromBase64', 'toBase64', 'localeCompare'].map((property) => ({
          property,
          message: notOnHermes,
        })),
        ...['kitApi', 'verifyPurchaseWithProvider'].map((property) => ({
          property,
          message: 'It calls a third party.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/*.',
        },
        { name: 'date-fns', message: 'Import from date-fns/*: Metro bundles a whole barrel.' },
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing on web: use useOverlays.',
        },
        {
          name: 'expo-iap',
          importNames: ['kitApi', 'verifyPurchaseWithProvider'],
          message: 'It calls a third party.',
        },
      ],
    },
  },
]);
