import { describe, expect, it } from 'vitest';

import { findShiftForClockEvent } from '../src/hours/shiftMatching';
import { toTestInstant } from './support/clockEventBuilders';

const shifts = [
  {
    id: 'afternoon',
    start: toTestInstant('13:00'),
    end: toTestInstant('17:00'),
    status: 'rostered',
  },
  { id: 'morning', start: toTestInstant('09:00'), end: toTestInstant('12:00'), status: 'rostered' },
  {
    id: 'evening',
    start: toTestInstant('19:00'),
    end: toTestInstant('22:00'),
    status: 'cancelled',
  },
];

describe('findShiftForClockEvent', () => {
  it.each([
    ['06:59', undefined],
    ['07:00', 'morning'],
    ['11:59', 'morning'],
    ['12:30', 'afternoon'],
    ['20:00', undefined],
  ])('matches a clock event at %s to %s', (time, expectedShiftId) => {
    expect(findShiftForClockEvent(shifts, toTestInstant(time))?.id).toBe(expectedShiftId);
  });
});
