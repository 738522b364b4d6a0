/** Packages that publish untranspiled code, as name prefixes. */
const untranspiledPackages = [
  '@expo',
  '@gorhom',
  '@hookform',
  '@open-draft',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'kdbush',
  'nativewind',
  'openapi-msw',
  'react-native',
  'react-redux',
  'rettime',
  'sonner-native',
  'standard-navigation',
  'supercluster',
  'until-async',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      // Metro resolves this to the source. The CommonJS build's gesture callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transform: {
      // The preset's own entry, plus the React Compiler, with which the app is built.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!.*node_modules/)(?!${untranspiledPackages.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also loads the whole app.
  testTimeout: 60_000,
};
