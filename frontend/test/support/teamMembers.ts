import { randomUUID } from 'node:crypto';

import {
  buildWorkPeriod,
  TEST_DATE,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';

export function buildTeamMember(firstName, lastName, overrides = {}) {
  return {
    id: randomUUID(),
    externalId: '2000',
    firstName,
    lastName,
    state: 'on_shift',
    start: toTestInstant('07:00'),
    end: null,
    date: TEST_DATE,
    rosteredShifts: [],
    finishedWorkPeriods: [],
    clockEvents: buildWorkPeriod({ start: '07:00' }),
    ...overrides,
  };
}
