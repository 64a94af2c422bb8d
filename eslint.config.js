const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Each layer may import only itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['stores', 'services'],
  ['api', 'db', 'adapters', 'i18n'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const LAYER_ZONES = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

/** Node and Chromium implement these, so no test would detect their absence on a phone. */
const MISSING_IN_HERMES = [
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', '**/.expo', 'server', 'src/api/generated', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    // The factory of jest.mock cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: './src', from: ['./dev', './test', './e2e'] }, ...LAYER_ZONES] },
      ],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'localStorage', 'Temporal', 'Iterator'],
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
        { selector: 'Literal[value="web"]', message: 'Hand browser behavior in from dev/.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|@?expo|axios)' }] }],
    },
  },
]);
