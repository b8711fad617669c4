const expo = require('eslint-config-expo/flat');
const a11y = require('eslint-plugin-react-native-a11y');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder may import only from those after it (docs/architecture.md).
const LAYERS = [
  'app',
  'components',
  'hooks',
  'context',
  'services',
  'data',
  'core',
  'utils',
  'constants',
  'types',
];
const SCREEN_LAYERS = LAYERS.slice(0, LAYERS.indexOf('services'));
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('data'));
const UNSHIPPED = ['dev', 'e2e', 'test-utils'];
const TESTS = ['**/__tests__/**', 'test-utils/**', 'e2e/**'];

const paths = (folders) => folders.map((folder) => `./${folder}`);
const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);
const forbid = (importers, folders) => ({ target: paths(importers), from: paths(folders) });

const zones = [
  ...LAYERS.slice(1).map((layer, i) => forbid([layer], LAYERS.slice(0, i + 1))),
  forbid([...LAYERS, 'modules'], [...UNSHIPPED, 'server', 'scripts', 'widgets', 'config']),
  forbid([...SCREEN_LAYERS, ...PURE_LAYERS, 'widgets', 'server', 'scripts'], ['modules']),
  forbid(['widgets'], [...SCREEN_LAYERS, ...UNSHIPPED, 'server', 'scripts']),
  forbid(['server', 'scripts'], [...SCREEN_LAYERS, 'services', 'widgets', ...UNSHIPPED]),
  forbid(['index.tsx', 'AppRoot.tsx'], [...UNSHIPPED, 'server', 'scripts']),
];

// What Node and browsers have, and React Native 0.86's Hermes lacks even with Expo's polyfills.
const NOT_IN_HERMES = 'Hermes lacks this, so it would throw on a phone.';
const MISSING_GLOBALS = ['Iterator', 'FinalizationRegistry', 'Temporal', 'Buffer', 'crypto'];
const MISSING_METHODS = ['toSorted', 'getOrInsert', 'getOrInsertComputed', 'toBase64'];
const MISSING_STATICS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64'],
  // These of valibot's are built on Intl.Segmenter.
  v: ['graphemes', 'maxGraphemes', 'minGraphemes', 'words', 'maxWords', 'minWords'],
};
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|flatMap|filter|find|some|every|reduce|forEach|take|drop|toArray)$/]';
const MISSING_SYNTAX = [
  `${ITERATOR_HELPER}[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]`,
  `${ITERATOR_HELPER}[object.callee.property.name="matchAll"]`,
  'Literal[regex.flags=/v/]',
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.cache/',
      'android/',
      'ios/',
      '**/generated/',
      'test-results/',
    ],
  },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  // tsc checks these, and the plugin's versions parse every dependency to do so.
  {
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: filesIn([...LAYERS, 'widgets', 'server']),
    ignores: [...TESTS, 'services/clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'CallExpression[arguments.length=0] > MemberExpression.callee[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|Seconds|TimezoneOffset)$/]',
          'MemberExpression[property.name=/^to(Locale)?(Date|Time)String$/]',
          'NewExpression[callee.name="Date"][arguments.length!=1]',
        ].map((selector) => ({
          selector,
          message: "Hermes's local Date keeps a stale zone. Use core/dates with the clock's zone.",
        })),
        ...MISSING_SYNTAX.map((selector) => ({ selector, message: NOT_IN_HERMES })),
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/^ +$/]',
          message:
            'A space is text, which React Native refuses outside a Text. Put it in the string.',
        },
      ],
    },
  },
  {
    files: [...filesIn([...LAYERS, 'widgets', 'modules']), 'index.tsx', 'AppRoot.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: NOT_IN_HERMES })),
        ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: NOT_IN_HERMES }))
        ),
      ],
    },
  },
  {
    files: filesIn(PURE_LAYERS),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|node:|axios)',
              allowTypeImports: true,
              message: 'This layer is pure: no React, Expo or I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    files: filesIn(SCREEN_LAYERS),
    ignores: TESTS,
    plugins: { 'react-native-a11y': a11y },
    rules: {
      ...a11y.configs.all.rules,
      // A hint is for a control whose label leaves its result unclear; on every one it is noise.
      'react-native-a11y/has-accessibility-hint': 'off',
      'react/jsx-no-literals': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(axios|@react-native-async-storage/|expo-(notifications|file-system|network|sharing))|\\.device$',
              message: 'Storage, network and notifications are reached through services.',
            },
          ],
        },
      ],
    },
  },
]);
