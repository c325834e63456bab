import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const UNTYPED_FILES = [...TEST_FILES, '**/*.{js,cjs,mjs}', '*.config.ts'];

/** Returns a config that forbids, in `files`, the imports that match the keys of `messages`. */
function forbidImports(files, messages) {
  const patterns = Object.entries({
    '(^|/)dev(/|$)': 'Only tests and benchmarks import dev/.',
    '^@dishvane/core/testing$': 'Only tests and benchmarks import the test factories.',
    '^(\\.\\./)+(packages|backend|frontend|core|food-analysis|menu-extraction)/(src|data|[a-z-]+/src)/':
      'Import another workspace by its package name.',
    ...messages,
  }).map(([regex, message]) => ({ regex, message }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const PURE_PACKAGE = { '^node:': 'This package also runs on the phone.' };
const FRONTEND_BOUNDARY = {
  '^@dishvane/(?!core$|food-analysis/profile$)':
    'The app imports only core and food-analysis/profile.',
};
const AXIOS_BOUNDARY = { '^axios$': 'Only services/api imports axios.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/coverage', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: UNTYPED_FILES, extends: [tseslint.configs.disableTypeChecked] },
  {
    files: ['**/*.cjs', '{frontend,dev}/**/*.js'],
    languageOptions: {
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['frontend/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // React Compiler caches what a render computes, so renders must be pure.
      'react-hooks/globals': 'error',
      'react-hooks/immutability': 'error',
      'react-hooks/purity': 'error',
    },
  },
  forbidImports(['packages/core/src/**'], {
    ...PURE_PACKAGE,
    '^@dishvane/': 'core imports no other workspace.',
  }),
  forbidImports(['packages/food-analysis/src/**'], {
    ...PURE_PACKAGE,
    '^@dishvane/(?!core$)': 'food-analysis imports only core.',
  }),
  forbidImports(['packages/menu-extraction/src/**'], {
    '^@dishvane/(?!core$|food-analysis$)': 'menu-extraction imports only core and food-analysis.',
    '^(node:(https?|net|dns)|undici|pg|kysely)$': 'menu-extraction has no network or database.',
  }),
  forbidImports(['backend/src/**'], {
    '^@dishvane/frontend': 'The server does not import the app.',
  }),
  forbidImports(['frontend/**'], { ...FRONTEND_BOUNDARY, ...AXIOS_BOUNDARY }),
  forbidImports(['frontend/src/services/api/**'], FRONTEND_BOUNDARY),
  forbidImports(['frontend/src/{screens,components}/**'], {
    ...FRONTEND_BOUNDARY,
    ...AXIOS_BOUNDARY,
    'services/api/endpoints': 'Screens call store actions, not endpoint modules.',
  })
);
