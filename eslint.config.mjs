import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const forbiddenImportsByDirectory = {
  'contract/src': ['app', 'server', 'dev'],
  'server/src': ['app', 'dev', 'server/test'],
  'app/src': ['server', 'dev', 'app/test'],
  'app/src/domain': [
    'app/src/data',
    'app/src/services',
    'app/src/presentation',
  ],
  'app/src/data': ['app/src/services', 'app/src/presentation'],
  'app/src/services': ['app/src/data', 'app/src/presentation'],
  'app/src/presentation': ['app/src/services'],
};

export default defineConfig(
  { ignores: ['**/dist/', '**/test-results/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: Object.entries(forbiddenImportsByDirectory).map(
            ([target, from]) => ({ target, from }),
          ),
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['dev/preview/public/*.js'],
    languageOptions: { globals: globals.browser },
  },
);
