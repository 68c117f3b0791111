const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@dr.pogodin',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  // The first render of a file transpiles React Native's lazily required modules.
  testTimeout: 60_000,
  // StatusBar clears its last immediate in the next test. A fake one would stall Node's queue.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
};
