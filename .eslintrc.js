/** Each layer imports only the layers after it. */
const LAYERS = ['presentation', 'store', 'data', 'services', 'domain', 'constants', 'utils'];

const SHARED_IMPORT_RESTRICTIONS = [
  { group: ['**/dev/**'], message: 'src/ must not import dev tooling.' },
  { group: ['**/services/native', '**/services/native/*'], message: 'Only index.js imports it.' },
  { group: ['dayjs/plugin/timezone'], message: 'It needs formatToParts, which crashes on iOS.' },
];

const layerOverrides = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`],
  excludedFiles: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...SHARED_IMPORT_RESTRICTIONS,
          ...LAYERS.slice(0, index).map(upperLayer => ({
            group: [`**/../${upperLayer}/**`],
            message: `${layer} must not import ${upperLayer}.`,
          })),
        ],
      },
    ],
  },
}));

const MISSING_ON_HERMES = 'Hermes or React Native does not implement it.';
const MISSING_GLOBALS = [
  'Iterator',
  'ReadableStream',
  'TextDecoder',
  'URL',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];
const MISSING_PROPERTIES = [
  { property: 'formatToParts' },
  { property: 'toSorted' },
  { property: 'getReader' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['src/data/api/generated', 'server', 'android', 'ios', '.tmp'],
  rules: {
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    ...layerOverrides,
    { files: ['*.ts', '*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    {
      files: ['src/**'],
      rules: {
        // A browser draws text outside `Text`; a phone reports an error.
        'react-native/no-raw-text': ['error', { skip: ['SvgText'] }],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: MISSING_ON_HERMES })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: MISSING_ON_HERMES })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(notation|signDisplay)$/]',
            message: 'Intl.NumberFormat ignores this option on iOS.',
          },
          {
            selector: 'Property[key.name="fontWeight"]:not([value.value="normal"])',
            message: 'Select the weight with fontFamily; Android falls back to the system font.',
          },
        ],
      },
    },
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
      rules: { 'no-console': 'off' },
    },
    { files: ['dev/preview/**'], env: { browser: true } },
  ],
};
