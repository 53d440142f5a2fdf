import { randomUUID } from 'node:crypto';

import { TEST_EMPLOYEE_ID, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

export function buildDetailChange(overrides = {}) {
  return {
    id: randomUUID(),
    employeeId: TEST_EMPLOYEE_ID,
    fields: { phone: '+61412345678' },
    previousFields: { phone: '+61491570156' },
    status: 'pending',
    reason: null,
    createdAt: toTestInstant('08:00'),
    decidedAt: null,
    ...overrides,
  };
}
