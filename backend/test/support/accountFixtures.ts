import { createTestBusiness, createTestEmployee } from '../../../dev/harness/testAccounts';

/** Fixtures for Vitest and Playwright alike. They depend on an `api` fixture. */
export const accountFixtures = {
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
};
