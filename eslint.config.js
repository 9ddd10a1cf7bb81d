import { defineConfig, globalIgnores } from 'eslint/config';
import native from 'eslint-config-universe/flat/native.js';

const sources = [
  'packages/*/src/**/*.ts',
  'apps/server/src/**/*.ts',
  'apps/mobile/**/*.{ts,tsx}',
  'scripts/**/*.ts',
];

// Imports point one way: mobile → core → protocol ← server.
function mayNotImport(files, group) {
  return {
    files: [files],
    ignores: ['**/test/**', '**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}
const server = ['@docvault/server', '**/apps/server/**', '**/server/src/**'];
const mobile = [
  '@docvault/mobile',
  '**/mobile/**',
  'react',
  'react-*',
  'expo',
  'expo-*',
  '@expo/*',
];
const core = ['@docvault/core', '@docvault/core/*', '**/packages/core/**', '**/core/src/**'];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '**/fixtures/',
    'docvault-data/',
    'apps/mobile/{android,ios}/',
    '**/*-env.d.ts',
  ]),
  native,
  // `prettier --check` does this job, and also covers what is not code.
  { rules: { 'prettier/prettier': 'off' } },
  { rules: { 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { process: 'readonly', __dirname: 'readonly' } },
  },
  {
    files: sources,
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  { files: ['**/test/**', 'e2e/**', 'bench/**'], rules: { 'no-void': 'off' } },
  {
    files: ['apps/server/src/{features,content,reading}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'realtime', message: 'Send events through `announce` or `afterCommit`.' },
      ],
    },
  },
  mayNotImport('packages/protocol/**', [...server, ...mobile, ...core, 'node:*']),
  mayNotImport('packages/core/**', [...server, ...mobile, 'node:*']),
  mayNotImport('apps/server/**', [...mobile, ...core]),
  mayNotImport('apps/mobile/**', [...server, 'node:*']),
]);
