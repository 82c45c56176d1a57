import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = { regex: '^(\\.\\./|\\./)+(dev|test|scripts)/', message: 'Release code only.' };
const SERVER = {
  regex: '^(h3-js|firebase-admin|firebase-functions)|/functions/src/',
  message: 'Server only.',
};
const FIREBASE = { regex: '^firebase/', message: 'Call Firebase from src/services.' };
const SERVICES = { regex: '/services/', message: 'Go through a store.', allowTypeImports: true };
const STORES = { regex: '/(stores|hooks)/', message: 'Services are stateless.' };
const VIEWS = { regex: '/(screens|components|navigation)/', message: 'Imports run one way.' };
const SCREENS = { regex: '/screens/', message: 'Shared code cannot depend on a screen.' };
const APP = { regex: '^(react|expo|@react)|^(\\.\\./)+src/', message: 'App only.' };
const DATE_FNS_INDEX = { regex: '^date-fns$', message: 'Import each function from its subpath.' };
const IO = { regex: '^(node:|firebase)', message: 'core performs no I/O.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [TOOLING, DATE_FNS_INDEX, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  { ignores: ['**/artifacts', 'functions/lib', 'dev/.data', '**/.expo'] },
  eslint.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: Object.fromEntries(
        ['__dirname', 'jest', 'fetch', 'Headers', 'Request', 'Response']
          .concat('setTimeout', 'clearTimeout', 'process')
          .map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 350],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts', 'src/**'], [SERVER, FIREBASE]),
  restrictImports(['src/screens/**', 'src/navigation/**'], [SERVER, FIREBASE, SERVICES]),
  restrictImports(['src/components/**', 'src/hooks/**'], [SERVER, FIREBASE, SERVICES, SCREENS]),
  restrictImports(['src/stores/**'], [SERVER, FIREBASE, VIEWS]),
  restrictImports(['src/services/**'], [SERVER, STORES, VIEWS]),
  restrictImports(['functions/src/**'], [APP]),
  restrictImports(['core/src/**'], [SERVER, APP, IO]),
);
