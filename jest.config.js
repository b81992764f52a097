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
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup/hermesIntl.ts',
    '<rootDir>/test/setup/nativeLibraries.ts',
  ],
  // Metro resolves the source too. The prebuilt copy has lost its worklet markers.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  // With an empty cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 180_000,
};
