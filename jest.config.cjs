/** Packages that ship code which Jest must compile first. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'sonner-native',
  'supercluster',
  'kdbush',
];

module.exports = {
  // The first run compiles React Native itself.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/native-modules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  })),
};
