/** Prefixes of the packages that ship untranspiled code or imported assets. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'gifted-charts-core',
  '@lobehub/fluent-emoji-3d',
];

function buildProject(displayName, platform, testFilePattern) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: [testFilePattern],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/emptyModule.ts' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/libraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    buildProject('unit', 'ios', '**/*.test.ts'),
    buildProject('ios', 'ios', '**/*.test.tsx'),
    buildProject('android', 'android', '**/*.test.tsx'),
  ],
};
