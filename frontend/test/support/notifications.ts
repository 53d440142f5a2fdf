import { randomUUID } from 'node:crypto';

import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';
import { act } from '@testing-library/react-native';

import { flushPendingWork } from './actions';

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

export async function tapNotification({ services }, target) {
  act(() => services.notificationDisplay.tapNotification(buildNotification({ target })));
  await flushPendingWork();
}
