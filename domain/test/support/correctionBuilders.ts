import { randomUUID } from 'node:crypto';

import { addCalendarDays } from '../../src/businessDate';
import { TEST_DATE, TEST_EMPLOYEE_ID, TEST_NOW, toTestInstant } from './clockEventBuilders';

/** Builds an interval from Sydney times. An `end` before `start` is on the next day. */
export function buildInterval(start, end, date = TEST_DATE) {
  return {
    start: toTestInstant(start, date),
    end: toTestInstant(end, end < start ? addCalendarDays(date, 1) : date),
  };
}

/** `times` holds `[start, end, breakMinutes]` for each work period. */
export function buildCorrectionInput({
  times = [['09:00', '17:00', 0]],
  date = TEST_DATE,
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    date,
    workPeriods: times.map(([start, end, breakMinutes = 0]) => ({
      ...buildInterval(start, end, date),
      breakMinutes,
    })),
    reason: 'I worked through my break',
    ...overrides,
  };
}

/** Builds an approved correction that references the work periods of `replacedEvents`. */
export function buildCorrection({ replacedEvents = [], ...overrides } = {}) {
  return {
    employeeId: TEST_EMPLOYEE_ID,
    replacedShiftOnEventIds: replacedEvents.map((event) => event.shiftOnEventId),
    status: 'approved',
    createdById: TEST_EMPLOYEE_ID,
    createdAt: TEST_NOW,
    decidedAt: overrides.status === 'pending' ? null : TEST_NOW,
    decidedByName: 'Grace Chen',
    decisionReason: null,
    ...buildCorrectionInput(overrides),
  };
}
