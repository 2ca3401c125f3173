const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@gluestack',
  '@legendapp',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testPathIgnorePatterns: ['<rootDir>/test/e2e/', '<rootDir>/test/screenshots/'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a cold run waits for Babel to compile the whole app.
  testTimeout: 300_000,
  // A worker's heap grows with each file, and freeing 2 GB takes about the 500 ms that Jest allows
  // a worker to exit before it reports a leak.
  workerIdleMemoryLimit: '800MB',
};
