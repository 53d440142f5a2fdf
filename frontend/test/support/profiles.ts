import { randomUUID } from 'node:crypto';

import {
  TEST_EMPLOYEE_ID,
  TEST_TIMEZONE,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';

export const TEST_BUSINESS_ID = randomUUID();

/** Priya Nair, employee number 1001, with a default break of 30 minutes. */
export function buildProfile({ business = {}, ...overrides } = {}) {
  return {
    id: TEST_EMPLOYEE_ID,
    authSubject: TEST_EMPLOYEE_ID,
    businessId: TEST_BUSINESS_ID,
    externalId: '1001',
    role: 'employee',
    firstName: 'Priya',
    lastName: 'Nair',
    email: 'priya@example.com',
    phone: '+61491570156',
    address: '4/18 Wattle Lane, Newtown NSW 2042',
    emergencyName: 'Anil Nair',
    emergencyPhone: '+61491570157',
    bankLast4: '4821',
    defaultBreakMinutes: 30,
    employmentEndDate: null,
    activatedAt: '2026-11-02T00:00:00.000Z',
    ...overrides,
    business: {
      id: TEST_BUSINESS_ID,
      name: 'Harbour Coffee Co',
      code: 'HARBOUR',
      timezone: TEST_TIMEZONE,
      taxNumber: '12 345 678 901',
      currency: 'AUD',
      countryCode: 'AU',
      weekStartsOn: 1,
      defaultBreakThresholdMinutes: 0,
      connectorLastSeen: toTestInstant('08:59'),
      ...business,
    },
  };
}

export const COLLEAGUE_PROFILE = buildProfile({
  id: randomUUID(),
  externalId: '1002',
  firstName: 'Tom',
  lastName: 'Okafor',
});
