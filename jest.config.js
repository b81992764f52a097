const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@?expo',
  'd3-',
  'internmap',
  'lucide-react-native',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/setup/hermesIntl.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};
