import { randomUUID } from 'node:crypto';

import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

/** Returns `shift` with its employee's absence. */
export function buildAbsentShift(shift, overrides = {}) {
  const absence = {
    id: randomUUID(),
    shiftId: shift.id,
    employeeId: shift.employeeId,
    reason: 'sick',
    note: '',
    leaveRequestId: null,
    createdAt: toTestInstant('08:00'),
    isRecordedByManager: false,
    seenAt: null,
    seenByName: null,
    ...overrides,
  };
  return { ...shift, isOfferedForCover: true, isCoverNeeded: true, absence };
}
