const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'make-plural',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/app/dist/'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test-support/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test-support/mockModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test-support/resetAppState.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file transpiles React Native on a cold cache.
  testTimeout: 120_000,
};
