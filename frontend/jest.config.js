const PACKAGES_SHIPPED_UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: module.path,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_SHIPPED_UNTRANSPILED.join('|')})`],
    moduleNameMapper: { '^sql.js$': 'sql.js/dist/sql-wasm-inline.js' },
  };
}

module.exports = { projects: ['ios', 'android'].map(defineProject), testTimeout: 60_000 };
