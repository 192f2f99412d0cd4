const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'd3-',
  'internmap',
  'nanoevents',
  'p-limit',
  'yocto-queue',
];
// The presets transform .js files only, and d3 ships .mjs.
const transform = { '\\.mjs$': 'babel-jest' };
const transformIgnorePatterns = [
  `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Components, native adapters and acceptance checks run once as each phone platform. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/platform/native/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupPhoneMocks.ts'],
    transform,
    transformIgnorePatterns,
  };
}

module.exports = {
  // Without a cache, the first test of a run also waits for Babel to compile React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/native/', '/test/e2e/'],
      transform: { ...transform, '\\.[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'chromium',
      testMatch: ['**/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/globalSetup.ts',
      globalTeardown: '<rootDir>/test/e2e/globalTeardown.ts',
    },
  ],
};
