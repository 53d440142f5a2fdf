import { describe, expect, it } from 'vitest';

import {
  findMatchingShift,
  findShiftForClockEvent,
  getWorkPeriodDate,
} from '../src/hours/shiftMatching';
import { TEST_TIMEZONE, toTestInstant } from './support/clockEventBuilders';
import { buildInterval } from './support/correctionBuilders';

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

describe('getWorkPeriodDate', () => {
  const nightShifts = [
    buildInterval('23:00', '07:00', '2027-03-07'),
    buildInterval('00:00', '08:00', '2027-03-09'),
  ];

  it.each([
    ['00:10', '2027-03-07'],
    ['07:00', '2027-03-08'],
    ['21:59', '2027-03-08'],
    ['22:00', '2027-03-09'],
  ])('puts a clock on at %s on 8 March on %s', (time, expectedDate) => {
    expect(getWorkPeriodDate(toTestInstant(time), nightShifts, TEST_TIMEZONE)).toBe(expectedDate);
  });
});

describe('findMatchingShift', () => {
  it.each([
    ['morning', '09:00', '14:00'],
    ['afternoon', '11:00', '16:00'],
  ])(
    'returns the %s shift, which shares the most minutes with %s to %s',
    (expectedId, start, end) => {
      expect(findMatchingShift(buildInterval(start, end), shifts).id).toBe(expectedId);
    },
  );
});
