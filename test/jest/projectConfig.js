const path = require('node:path');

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

/** @param {'android' | 'ios'} platform Selects `Platform.OS` and each module's platform file. */
function createProjectConfig(platform) {
  return {
    displayName: platform,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-worklets/jest/resolver',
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
    setupFilesAfterEnv: ['<rootDir>/test/jest/failOnConsole.ts', '<rootDir>/test/jest/setup.ts'],
  };
}

module.exports = { createProjectConfig };
