import { defineConfig } from 'vitest/config';

/** These call `vi.mock`, which needs a module cache of its own. */
const MOCKING_TEST_FILES = [
  'backend/test/accounts/signInCost.test.ts',
  'backend/test/limits.test.ts',
  'connector/test/inbox/inbox.test.ts',
  'connector/test/session.test.ts',
];

const BAD_INPUT_TEST_FILE = 'backend/test/access/badInput.test.ts';

const COMMON_OPTIONS = {
  // A test that starts several processes takes a minute while the other suites fill their caches.
  testTimeout: 180_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 20_000 } },
  unstubEnvs: true,
};

export default defineConfig({
  test: {
    globalSetup: 'backend/test/support/globalSetup.ts',
    projects: [
      {
        test: {
          ...COMMON_OPTIONS,
          name: 'shared',
          include: ['{domain,backend,connector,dev}/test/**/*.test.ts'],
          exclude: [...MOCKING_TEST_FILES, BAD_INPUT_TEST_FILE],
          // Loading the API's modules takes longer than most files' tests, so a worker does it once.
          isolate: false,
        },
      },
      { test: { ...COMMON_OPTIONS, name: 'isolated', include: MOCKING_TEST_FILES } },
      { test: { ...COMMON_OPTIONS, name: 'bad-input', include: [BAD_INPUT_TEST_FILE] } },
    ],
  },
});
