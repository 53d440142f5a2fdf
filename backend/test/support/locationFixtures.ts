import { createTestEmployee, publishTestEmployee } from '../../../dev/harness/testAccounts';
import { it as apiTest } from './fixtures';

export function createLocationManager(business, location, fields = {}) {
  return createTestEmployee(business, {
    role: 'manager',
    locations: [location],
    managedLocations: [location],
    ...fields,
  });
}

export function updateEmployee({ business, externalId }, fields) {
  return publishTestEmployee(business, { externalId, ...fields });
}

/** `manager` has the whole business, and `employee` no location. */
export const it = apiTest.extend({
  harbourEmployee: async ({ business }, use) =>
    use(await createTestEmployee(business, { locations: ['Harbour St'] })),
  airportEmployee: async ({ business }, use) =>
    use(await createTestEmployee(business, { locations: ['Airport'] })),
  harbourManager: async ({ business }, use) =>
    use(await createLocationManager(business, 'Harbour St')),
  airportManager: async ({ business }, use) =>
    use(await createLocationManager(business, 'Airport')),
});
