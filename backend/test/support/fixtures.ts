import { TEST_NOW } from '@shiftlark/domain/testing/clockEventBuilders';
import { inject, test } from 'vitest';

import { startTestApi } from '../../../dev/harness/testApi';
import { accountFixtures } from './accountFixtures';

export { TEST_NOW };

/** Each test gets its own business, and only the accounts that it references. */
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
  ...accountFixtures,
});
