// These packages publish ES modules or TypeScript, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'kdbush',
  'supercluster',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    roots: ['<rootDir>/src', '<rootDir>/test/phone'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts', '<rootDir>/test/jest/nativeModules.ts'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/test/jest/SvgMock.ts',
      // The CommonJS build reads every export of react-native, including unmocked native modules.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    clearMocks: true,
  };
}

const PER_PLATFORM_TESTS = ['<rootDir>/test/phone/{entry,services/*}.test.{ts,tsx}'];
const PLATFORM_NEUTRAL_TESTS = ['<rootDir>/{src,test/phone/projects}/**/*.test.{ts,tsx}'];

module.exports = {
  projects: [
    createProject('ios', [...PER_PLATFORM_TESTS, ...PLATFORM_NEUTRAL_TESTS]),
    createProject('android', PER_PLATFORM_TESTS),
  ],
  // React Native loads its components lazily, so a test's first render includes transforming them.
  testTimeout: 120_000,
};
