const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const accessibility = require('eslint-plugin-jsx-a11y');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** Each folder of src/ may import only those after it. */
const LAYERS = [
  'app',
  'components',
  'actions',
  'flows',
  'forms',
  'modes',
  'calls',
  'voice',
  'navigation',
  'speech',
  'glasses',
  'stores',
  'theme',
  'i18n',
  'services',
  'time',
  'ports',
];

const TESTS = ['**/*.mts'];
const PHONE_CODE = ['index.ts', 'src/**', 'modules/**'];

module.exports = defineConfig([
  globalIgnores([
    '.cache/',
    '**/.expo/',
    '**/dist/',
    'android/',
    'dev/public/',
    '**/expo-env.d.ts',
  ]),
  expo,
  {
    files: TESTS,
    languageOptions: {
      ...expo.find((config) => config.languageOptions?.parser).languageOptions,
      globals: globals.node,
    },
  },
  {
    files: ['**/*.tsx'],
    extends: [accessibility.flatConfigs.strict],
    // A log that scrolls must be reachable by keyboard.
    rules: { 'jsx-a11y/no-noninteractive-tabindex': ['error', { roles: ['log'] }] },
  },
  {
    settings: { 'import/resolver': { typescript: true } },
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  {
    files: PHONE_CODE,
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: './modules' },
            {
              target: ['./src', './modules', './index.ts'],
              from: ['./dev', './server', './scripts'],
            },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'Timers stop when the screen locks. Use the clock port.',
        })),
        { name: 'crypto', message: 'Hermes has none. Use the newId port.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'groupBy', 'Segmenter'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/primitives/{Touch,Words}.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'Button', 'Switch', 'TouchableOpacity', 'Alert'],
          allowTypeImports: true,
          message: 'Use Words and Touch, which guarantee a font, a label and a large target.',
        },
      ],
    },
  },
]);
