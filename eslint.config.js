import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOL_DIRECTORIES = ['./dev', './test', './bench'];

export default defineConfig(
  globalIgnores(['android', 'ios', '**/build', 'test-results', 'playwright-report', 'vendor']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/internal-regex': '^(@/|@naranhi/)',
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['src/**', 'dev/preview/**'], extends: [reactHooks.configs.flat.recommended]},
  {
    name: 'source has type annotations',
    files: ['{src,core,server,scripts,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    name: 'import boundaries',
    files: ['index.js', 'src/**', 'core/**', 'server/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: ['./index.js', './src'], from: ['./server', ...TOOL_DIRECTORIES]},
            {target: './server', from: ['./src', ...TOOL_DIRECTORIES]},
            {target: './core', from: ['./src', './server', ...TOOL_DIRECTORIES]},
          ],
        },
      ],
      'import-x/no-extraneous-dependencies': ['error', {devDependencies: false}],
    },
  },
  {
    name: 'code that runs on a phone',
    files: ['src/**', 'core/**'],
    ignores: TEST_FILES,
    rules: {'import-x/no-nodejs-modules': 'error', 'no-console': 'error'},
  },
  {
    name: 'screens use the shared primitives',
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Alert'],
          message: 'Use Text, Touchable or Sheet from @/components.',
        },
      ],
    },
  },
  {files: TEST_FILES, rules: {'@typescript-eslint/no-non-null-assertion': 'off'}},
);
