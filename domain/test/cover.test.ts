import { describe, expect, it } from 'vitest';

import { getUnworkedInterval, rankCandidates, toCoveringLeavePeriod } from '../src/roster/cover';
import { TEST_TIMEZONE, toTestInstant } from './support/clockEventBuilders';

const SHIFT = { start: toTestInstant('09:00'), end: toTestInstant('17:00') };

describe('getUnworkedInterval at 12:30', () => {
  it.each([
    ['work before the shift', '05:00', '08:00', '09:00'],
    ['ended work', '09:00', '12:00', '12:00'],
    ['open work', '09:00', null, '12:30'],
  ])('after %s, from %s to %s, starts at %s', (_name, start, end, expectedStart) => {
    const workPeriod = { start: toTestInstant(start), end: end && toTestInstant(end) };

    const interval = getUnworkedInterval(SHIFT, [workPeriod], new Date(toTestInstant('12:30')));

    expect(interval.start).toBe(toTestInstant(expectedStart));
  });
});

describe('toCoveringLeavePeriod', () => {
  it('keeps an overnight shift on its start date', () => {
    const shift = { start: toTestInstant('18:00'), end: toTestInstant('02:00', '2027-03-09') };

    expect(toCoveringLeavePeriod(shift, TEST_TIMEZONE)).toEqual({
      start: '2027-03-08',
      end: '2027-03-08',
      startTime: '18:00',
      endTime: '02:00',
    });
  });

  it.each(['09:00', '10:00'])('uses whole days from 09:00 to %s the next day', (endTime) => {
    const shift = { ...SHIFT, end: toTestInstant(endTime, '2027-03-09') };

    expect(toCoveringLeavePeriod(shift, TEST_TIMEZONE)).toMatchObject({
      end: '2027-03-09',
      startTime: null,
    });
  });
});

describe('rankCandidates', () => {
  it('orders by request, pending leave, role and then hours', () => {
    const defaults = {
      hasPendingRequest: false,
      hasPendingLeave: false,
      hasWorkedRole: true,
      weekMinutes: 0,
    };
    const candidates = [
      { ...defaults, id: 'pendingLeave', hasPendingLeave: true },
      { ...defaults, id: 'otherRole', hasWorkedRole: false },
      { ...defaults, id: 'mostHours', weekMinutes: 2000 },
      { ...defaults, id: 'noHours' },
      { ...defaults, id: 'requester', hasPendingRequest: true, hasWorkedRole: false },
    ];

    expect(rankCandidates(candidates).map(({ id }) => id)).toEqual([
      'requester',
      'noHours',
      'mostHours',
      'otherRole',
      'pendingLeave',
    ]);
  });
});
