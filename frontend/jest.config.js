const PACKAGES_SHIPPED_UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

/** These import nothing from React Native, so one preset is enough. */
const PLATFORM_INDEPENDENT_TESTS = [
  'pinLayout',
  'paySlipDocument',
  'sanitizeError',
  'unknownEnumValues',
];

function defineProject(platform, testPathIgnorePatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: module.path,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${PACKAGES_SHIPPED_UNTRANSPILED.join('|')})`,
      '/node_modules/react-native-paper/lib/commonjs/.+\\.js$',
    ],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String', 'Symbol'],
    moduleNameMapper: { '^sql.js$': 'sql.js/dist/sql-wasm-inline.js' },
  };
}

module.exports = {
  projects: [defineProject('ios', PLATFORM_INDEPENDENT_TESTS), defineProject('android')],
  // `npm test` runs the other suites at the same time.
  maxWorkers: '50%',
  // A worker otherwise grows to 1.5 GB, and then takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '1GB',
  // With an empty cache, a worker's first test transforms the modules that load lazily.
  testTimeout: 180_000,
};
