import { createApiClient, requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee, publishTestEmployee } from '../../../dev/harness/testAccounts';

/** Their scope also has every unmanaged location, unless the business has a whole-business manager. */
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

export function setSuspension(manager, employee, isSuspended) {
  return requireSuccess(manager.put(`/staff/${employee.id}/suspension`, { isSuspended }));
}

export function postActivation({ business, credentials }, activationCode) {
  return createApiClient(business.apiUrl).post('/auth/activate', {
    ...credentials,
    activationCode,
  });
}
