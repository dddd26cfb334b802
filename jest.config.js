/** Packages that ship untranspiled code or only ES modules. */
const transformedPackages = [
  '@formatjs',
  '@gorhom',
  '@noble',
  '@notifee',
  '@rapideditor',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'nativewind',
  'react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/jest/emptyStylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/jest/removeUnsupportedApis.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
};
