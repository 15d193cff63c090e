import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'testing/**', 'e2e/**'];

// Highest first. A layer imports only its own row and the rows below.
const LAYERS = [['providers', 'components'], ['hooks'], ['atoms'], ['storage', 'services'], ['utils', 'lib']];

const forbidFolders = (folders) => ({
  regex: `^(@/|(\\.\\./)+(src/)?)(${folders.join('|')})(/|$)`,
  message: 'Imports run one way: see docs/architecture.md.',
});
const FILE_SYSTEM = { regex: '^expo-file-system', message: 'Only src/storage touches the file system.' };
const WORKSPACE_PATH = {
  regex: '^(\\.\\./)+(modules/)?(planner|showtimes)/src',
  message: 'Import a workspace by its package name.',
};

function restrictImports(folder, ...patterns) {
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [WORKSPACE_PATH, ...patterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['dist', '.expo', '.wireit', 'ios', 'android', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
    },
  },
  { files: ['app/**', 'src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  restrictImports('app', forbidFolders(['server']), FILE_SYSTEM),
  LAYERS.flatMap((row, depth) =>
    row.map((layer) =>
      restrictImports(
        `src/${layer}`,
        forbidFolders(['app', 'server', ...LAYERS.slice(0, depth).flat()]),
        ...(layer === 'storage' ? [] : [FILE_SYSTEM]),
      ),
    ),
  ),
  restrictImports('server', forbidFolders(['app', ...LAYERS.flat()])),
  restrictImports('modules', forbidFolders(['app', 'server', ...LAYERS.flat()])),
  restrictImports('modules/planner', forbidFolders(['app', 'server', ...LAYERS.flat()]), {
    regex: '^(?!\\.|@cinema/showtimes/minutes$)',
    allowTypeImports: true,
    message: 'The planner imports only types and the minute arithmetic.',
  }),
);
