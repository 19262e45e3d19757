const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'victory',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 30_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Use these packages' sources, as Metro does. Worklets do not compile from their CommonJS builds.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
