import { test as baseTest } from '@playwright/test';
import { TEST_DATE, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { accountFixtures } from '../../backend/test/support/accountFixtures';
import { BrowserPhone } from '../../dev/harness/BrowserPhone';
import { getLaunchOptions } from '../../dev/harness/chromium';
import { startTestApi } from '../../dev/harness/testApi';

export { expect } from '@playwright/test';

/** Each test has its own API and business, and starts on Monday 8 March 2027 at 09:00 in Sydney. */
export const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, ...getLaunchOptions() }),
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  api: async ({}, use) => {
    const api = await startTestApi(process.env.E2E_DATABASE_URL);
    api.setCurrentTime(toTestInstant('09:00'));
    await use(api);
    await api.stop();
  },
  ...accountFixtures,

  /** Signs `account` in on a new phone. Each phone has its own context: tabs cannot share SQLite. */
  openPhone: async ({ api, browser }, use) => {
    await use(async (account, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      await context.clock.setSystemTime(api.getCurrentTime());
      const phone = new BrowserPhone(await context.newPage(), {
        webAppUrl: process.env.E2E_WEB_APP_URL,
        apiUrl: api.url,
      });
      await phone.signIn(account.credentials);
      return phone;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  /** Sets the clocks of the API and of every phone to a Sydney time. */
  setTime: ({ api, browser }, use) =>
    use(async (time, date = TEST_DATE) => {
      const instant = toTestInstant(time, date);
      api.setCurrentTime(instant);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(instant)));
    }),
});
