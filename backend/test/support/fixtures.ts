import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { inject, test } from 'vitest';

import { createTestBusiness, createTestEmployee } from '../../../dev/harness/testAccounts';
import { startTestApi } from '../../../dev/harness/testApi';

/** Wednesday 10 March 2027, 18:00 in Sydney: the API's time at the start of each test. */
export const TEST_NOW = toTestInstant('18:00', '2027-03-10');

/** Each test gets its own business, and only the accounts that it names. */
export const it = test.extend({
  databaseUrl: [inject('databaseUrl'), { scope: 'file' }],
  sharedApi: [
    async ({ databaseUrl }, use) => {
      const api = await startTestApi(databaseUrl);
      await use(api);
      await api.stop();
    },
    { scope: 'file' },
  ],
  api: async ({ sharedApi }, use) => {
    sharedApi.setCurrentTime(TEST_NOW);
    await use(sharedApi);
  },
  business: async ({ api }, use) => use(await createTestBusiness(api)),
  connector: ({ business }, use) => use(business.connector),
  employee: async ({ business }, use) =>
    use(await createTestEmployee(business, { defaultBreakMinutes: 30 })),
  colleague: async ({ business }, use) =>
    use(await createTestEmployee(business, { firstName: 'Tom', lastName: 'Okafor' })),
  manager: async ({ business }, use) =>
    use(
      await createTestEmployee(business, { firstName: 'Grace', lastName: 'Chen', role: 'manager' }),
    ),
  otherBusinessManager: async ({ api }, use) =>
    use(await createTestEmployee(await createTestBusiness(api), { role: 'manager' })),
});
