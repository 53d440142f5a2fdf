import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from '../dev/harness/chromium';

const ACCESSIBILITY_TEST_FILES = ['accessibility.test.ts', 'officeAccessibility.test.ts'];

export default defineConfig({
  projects: [
    { name: 'flows', testMatch: '*.test.ts', testIgnore: ACCESSIBILITY_TEST_FILES },
    { name: 'accessibility', testMatch: ACCESSIBILITY_TEST_FILES },
  ],
  globalSetup: './support/globalSetup.ts',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // `npm test` runs the other suites at the same time.
  workers: '50%',
  use: { ...PHONE_CONTEXT_OPTIONS, screenshot: 'only-on-failure' },
});
