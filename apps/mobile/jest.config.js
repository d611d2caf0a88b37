const reactNativePreset = require('@react-native/jest-preset');

/** Packages that publish ES modules, JSX or Flow under the `react-native` export condition. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@lodev09',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'd3-[^/]+',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mock-native-libraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/configure-testing-library.js'],
  };
}

module.exports = {
  // The first test of a file transforms React Native's lazily loaded modules when the cache is cold.
  testTimeout: 90_000,
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only screens, components and native adapters depend on the platform.
    createProject('android', ['**/*.test.tsx', '**/platform/**/*.test.ts']),
  ],
};
