import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from '../dev/harness/chromium';

export default defineConfig({
  testMatch: '*.test.ts',
  globalSetup: './support/globalSetup.ts',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: 2,
  use: { ...PHONE_CONTEXT_OPTIONS, screenshot: 'only-on-failure' },
});
