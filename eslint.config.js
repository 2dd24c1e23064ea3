import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/test/**', '**/*.test.{js,jsx}'];
const PRODUCT_FILES = ['{backend,console,domain,mobile}/**/*.{js,jsx}'];
const REACT_FILES = ['{console,mobile}/**/*.{js,jsx}', 'dev/app/**/*.js'];

const DEV_IMPORTS = {
  group: ['@stowhood/dev', '@stowhood/dev/*', '**/dev/**', '@notifee/*'],
  message: 'Product source must not import dev/. Pass the stand-in from a dev entry point.',
};
const AXIOS_IMPORT = {
  name: 'axios',
  message: 'Only mobile/src/api may import axios. Call one of its hooks.',
};
const UNVALIDATED_INPUT_IMPORTS = {
  name: '@nestjs/common',
  importNames: ['Body', 'Query'],
  message: 'Body() and Query() skip validation in JavaScript. Use ValidBody() or ValidQuery().',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Color literals belong in the theme.',
};

const LINK_PATH_LITERAL = {
  selector:
    "ObjectExpression:has(> Property[key.name='topic']) > Property[key.name='path'] > :matches(Literal, TemplateLiteral)",
  message: 'Build the path of a notice with buildAppPath(), whose paths are tested in the app.',
};

function restrictImports(paths) {
  return { 'no-restricted-imports': ['error', { paths, patterns: [DEV_IMPORTS] }] };
}

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    '**/playwright-report/',
    'backend/generated/',
    'dev/.state/',
  ]),
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    extends: [js.configs.recommended],
    plugins: { 'import-x': importX },
    languageOptions: {
      globals: globals.node,
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['decorators-legacy', 'jsx'] },
        },
      },
    },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules', 'backend/(dist|generated)'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx'] })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'max-lines': ['error', 350],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['**/public/**', '{bench,e2e}/**'], languageOptions: { globals: globals.browser } },
  {
    files: REACT_FILES,
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.browser },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: PRODUCT_FILES, ignores: TEST_FILES, rules: restrictImports([]) },
  {
    files: ['mobile/src/**/*.js'],
    ignores: [...TEST_FILES, 'mobile/src/api/**'],
    rules: restrictImports([AXIOS_IMPORT]),
  },
  {
    files: ['{console,mobile}/src/**/*.{js,jsx}'],
    ignores: [...TEST_FILES, '*/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  },
  {
    files: ['backend/src/**/*.js'],
    rules: { 'no-restricted-syntax': ['error', LINK_PATH_LITERAL] },
  },
  {
    files: ['backend/src/**/*.js'],
    ignores: ['backend/src/http/parameters.js'],
    rules: restrictImports([UNVALIDATED_INPUT_IMPORTS]),
  },
]);
