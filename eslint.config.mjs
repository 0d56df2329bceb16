import eslint from '@eslint/js';
import prettierConfig from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.*', '**/test-support/**', 'e2e/**'];

// Imports point downwards: each target lists the directories it must not use.
const importBoundaries = [
  { target: 'domain', from: ['src', 'functions', 'web', 'dev'] },
  { target: 'functions', from: ['src', 'web', 'dev'] },
  { target: ['src', 'App.tsx', 'index.js'], from: ['functions', 'web', 'dev'] },
  {
    target: 'web',
    from: ['functions', 'dev', 'src/screens', 'src/components', 'src/native'],
  },
  {
    target: 'src/services',
    from: ['src/redux', 'src/hooks', 'src/runtime', 'src/native'],
  },
  {
    target: ['src/services', 'src/redux', 'src/hooks', 'src/themes'],
    from: ['src/screens', 'src/navigation'],
  },
  { target: 'src/components', from: ['src/screens'] },
  {
    target: [
      'App.tsx',
      'src/components',
      'src/hooks',
      'src/navigation',
      'src/redux',
      'src/runtime',
      'src/screens',
    ],
    from: ['src/native'],
  },
];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'functions/lib',
    '**/dist',
    '.cache',
    'coverage',
  ]),
  eslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.tsx', '**/use*.ts'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{src,domain,functions,web}/**/*.{ts,tsx}', 'App.tsx', 'index.js'],
    ignores: testFiles,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importBoundaries }],
    },
  },
  {
    files: ['domain/**', 'src/services/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', '@reduxjs/*'] },
      ],
    },
  },
  {
    files: testFiles,
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
  },
  prettierConfig,
);
