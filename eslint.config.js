import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-plugin-prettier/recommended';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const HERMES = 'Hermes lacks this, and tests on Node and Chromium will not notice.';

const oneWayImports = [
  { target: ['./app', './src', './server', './scripts'], from: ['./dev', './test', './bench'] },
  { target: ['./app', './src'], from: './server' },
  { target: './server', from: './src', except: ['./validation', './i18n', './theme/tokens.js'] },
  { target: './src', from: './app' },
  { target: ['./src/components', './src/lib', './src/services'], from: './src/features' },
  { target: './src/validation', from: './src', except: ['./validation'] },
  { target: './app', from: './src/features/*/*.{store,rules,api}.js' },
  { target: './src/features/*/*.js', from: './src/features/*/hooks/*' },
  {
    target: './src/features/*/*.rules.js',
    from: ['./src/features/*/*.store.js', './src/{services,providers,lib/api,lib/storage}/*'],
  },
];

export default defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    ignores: ['**/*.test.{js,jsx}'],
    rules: { 'import/no-restricted-paths': ['error', { zones: oneWayImports }] },
  },
  {
    files: ['{app,src}/**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal',
          message: 'A phone draws text only inside Text.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES })),
      ],
    },
  },
  {
    files: ['src/features/*/*.rules.js', 'src/validation/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|zustand)' }] }],
    },
  },
  {
    files: [
      '*.{js,cjs}',
      '{server,dev,test,bench,scripts,plugins}/**/*.{js,jsx,cjs}',
      '**/*.test.js',
    ],
    languageOptions: { globals: globals.node },
    // Only bundled code has process.env inlined.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['{dev,bench,scripts}/**/*.js', 'server/main.js'], rules: { 'no-console': 'off' } },
  {
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    files: ['test/browser/support/fixtures.js'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['test/native/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
]);
