const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@sayem314',
  'lucide-react-native',
  'react-native',
  'reanimated-color-picker',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.ts'],
  fakeTimers: {enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask']},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  // The first test of a file includes Babel's compilation of the app.
  testTimeout: 180_000,
};
