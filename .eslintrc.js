const DEV_PATTERN = {
  group: ['**/dev', '**/dev/**'],
  message: 'Only dev/ and tests may import dev/.',
};
const NATIVE_ADAPTER_PATTERN = {
  group: ['**/services/native', '**/services/native/**'],
  message: 'Entry points supply the native adapters; call useServices() instead.',
};

/** For each directory of mobile/src, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  components: ['screens'],
  hooks: ['screens'],
  api: ['screens', 'navigation', 'components', 'hooks'],
  store: ['screens', 'navigation', 'components', 'hooks'],
  utils: ['screens', 'navigation', 'components', 'hooks', 'store'],
  theme: ['screens', 'navigation', 'components', 'hooks', 'api', 'store'],
  services: ['screens', 'navigation', 'components', 'hooks', 'api', 'store'],
};

const GLOBALS_MISSING_ON_PHONES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'groupBy' },
  { property: 'toSorted' },
];

function restrictImports(patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

function createLayerOverride([layer, forbiddenLayers]) {
  const layerPattern = {
    group: forbiddenLayers.map((forbiddenLayer) => `../**/${forbiddenLayer}`),
    message: `${layer}/ must not import ${forbiddenLayers.join('/, ')}/.`,
    allowTypeImports: true,
  };
  return {
    files: [`mobile/src/${layer}/**/*`],
    rules: restrictImports([DEV_PATTERN, NATIVE_ADAPTER_PATTERN, layerPattern]),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: [
    'backend/',
    'mobile/android/',
    'mobile/build/',
    'mobile/ios/',
    'mobile/src/api/schema.ts',
  ],
  rules: {
    ...restrictImports([DEV_PATTERN]),
    '@typescript-eslint/no-explicit-any': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.js', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['mobile/src/**/*'],
      excludedFiles: '**/__tests__/**/*',
      rules: {
        ...restrictImports([DEV_PATTERN, NATIVE_ADAPTER_PATTERN]),
        'no-console': 'error',
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      },
    },
    ...Object.entries(FORBIDDEN_LAYERS).map(createLayerOverride),
    {
      files: ['mobile/src/screens/**/*', 'mobile/src/components/**/*'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    {
      files: ['mobile/dev/**/*', '**/__tests__/**/*', 'e2e/**/*'],
      rules: { '@typescript-eslint/no-restricted-imports': 'off' },
    },
  ],
};
