import { randomUUID } from 'node:crypto';

import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';

export function buildNotification(overrides = {}) {
  return {
    id: randomUUID(),
    employeeId: TEST_EMPLOYEE_ID,
    type: 'request_update',
    refId: randomUUID(),
    target: { kind: 'my_details' },
    title: 'Details updated',
    body: 'Your employer accepted your change.',
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}
