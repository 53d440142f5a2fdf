import { describe, expect, it } from 'vitest';

import { evaluateBatch } from '../src/clock/batchEvaluation';
import { buildClockEvent, TEST_NOW } from './support/clockEventBuilders';

describe('evaluateBatch', () => {
  it("overwrites an event's employeeId with the authenticated employee's", () => {
    const events = [buildClockEvent({ employeeId: 'colleague' })];

    const evaluatedEvents = evaluateBatch(
      { deviceSentAt: TEST_NOW, events },
      {
        employee: { id: 'caller', employmentEndDate: null },
        business: { timezone: 'Australia/Sydney' },
        now: new Date(TEST_NOW),
        acceptedEvents: [],
        rosteredShifts: [],
      },
    );

    expect(evaluatedEvents).toMatchObject([{ employeeId: 'caller' }]);
  });
});
