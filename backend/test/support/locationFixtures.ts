import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { createLocationManager } from './employeeRequests';
import { it as baseIt } from './fixtures';

/** `manager` has the whole business, and `employee` no location. */
export const it = baseIt.extend({
  harbourEmployee: async ({ business }, use) =>
    use(await createTestEmployee(business, { locations: ['Harbour St'] })),
  airportEmployee: async ({ business }, use) =>
    use(await createTestEmployee(business, { locations: ['Airport'] })),
  harbourManager: async ({ business }, use) =>
    use(await createLocationManager(business, 'Harbour St')),
  airportManager: async ({ business }, use) =>
    use(await createLocationManager(business, 'Airport')),
});
