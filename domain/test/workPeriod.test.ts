import { describe, expect, it } from 'vitest';

import { calculateRunningMinutes, findOpenWorkPeriod } from '../src/hours/workPeriod';
import { buildWorkPeriod, toTestInstant } from './support/clockEventBuilders';

describe('findOpenWorkPeriod', () => {
  it('returns nothing when a closed work period follows an open one', () => {
    const clockEvents = [
      ...buildWorkPeriod({ start: '08:55', syncState: 'local' }),
      ...buildWorkPeriod({ start: '09:00', end: '17:00' }),
    ];

    expect(findOpenWorkPeriod(clockEvents)).toBeUndefined();
  });
});

describe('calculateRunningMinutes', () => {
  it.each([
    { title: 'subtracts ended breaks', breaks: [['12:00', '12:30']], time: '13:00', expected: 210 },
    {
      title: 'stops at the start of a break in progress',
      breaks: [['12:00']],
      time: '12:20',
      expected: 180,
    },
    { title: 'is 0 when the clock was set back', breaks: [], time: '08:00', expected: 0 },
  ])('$title', ({ breaks, time, expected }) => {
    const workPeriod = findOpenWorkPeriod(buildWorkPeriod({ start: '09:00', breaks }));

    expect(calculateRunningMinutes(workPeriod, new Date(toTestInstant(time)))).toBe(expected);
  });
});
