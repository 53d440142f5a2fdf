import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,connector,dev}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
