// Packages that publish JSX or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
  'yoga-layout',
];

exports.createJestConfig = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver.js',
  fakeTimers: { enableGlobally: true },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/mockNativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/resetDevice.js'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});
