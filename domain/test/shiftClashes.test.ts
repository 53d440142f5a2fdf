import { describe, expect, it } from 'vitest';

import { findClashingLeave, findClashingShift } from '../src/roster/shiftClashes';
import { toInterval } from '../src/roster/shiftTimes';
import { TEST_TIMEZONE } from './support/clockEventBuilders';

function buildShift(date, startTime, endTime, status = 'rostered') {
  return { ...toInterval({ date, startTime, endTime }, TEST_TIMEZONE), status };
}

function buildTuesdayBlock(startTime = null, endTime = null) {
  return { start: '2027-03-09', end: '2027-03-09', startTime, endTime };
}

function hasLeaveClash(shift, block) {
  return findClashingLeave(shift, [block], TEST_TIMEZONE) !== undefined;
}

describe('findClashingLeave', () => {
  it.each([
    ['2027-03-09', '09:00', '17:00', true],
    ['2027-03-08', '18:00', '02:00', true],
    ['2027-03-08', '18:00', '00:00', false],
    ['2027-03-10', '00:00', '06:00', false],
  ])('compares all of 9 March with %s %s–%s: %s', (date, start, end, expected) => {
    expect(hasLeaveClash(buildShift(date, start, end), buildTuesdayBlock())).toBe(expected);
  });

  it.each([
    ['07:00', '13:00', false],
    ['07:00', '13:01', true],
    ['18:00', '22:00', false],
  ])('compares 13:00–18:00 with %s–%s: %s', (start, end, expected) => {
    const shift = buildShift('2027-03-09', start, end);

    expect(hasLeaveClash(shift, buildTuesdayBlock('13:00', '18:00'))).toBe(expected);
  });

  it('applies the times to each date, not to the hours between', () => {
    const block = { ...buildTuesdayBlock('13:00', '18:00'), end: '2027-03-11' };

    expect(hasLeaveClash(buildShift('2027-03-10', '07:00', '12:00'), block)).toBe(false);
    expect(hasLeaveClash(buildShift('2027-03-10', '12:00', '14:00'), block)).toBe(true);
  });

  it('extends an overnight block into the next morning', () => {
    const shift = buildShift('2027-03-10', '05:00', '11:00');

    expect(hasLeaveClash(shift, buildTuesdayBlock('22:00', '06:00'))).toBe(true);
  });

  it('ignores a cancelled shift', () => {
    const shift = buildShift('2027-03-09', '09:00', '17:00', 'cancelled');

    expect(hasLeaveClash(shift, buildTuesdayBlock())).toBe(false);
  });
});

describe('findClashingShift', () => {
  it.each([
    ['16:00', 'rostered', true],
    ['17:00', 'rostered', false],
    ['16:00', 'cancelled', false],
  ])('compares 09:00–17:00 with a shift from %s that is %s: %s', (start, status, expected) => {
    const ownShift = buildShift('2027-03-09', start, '22:00', status);

    const clash = findClashingShift(buildShift('2027-03-09', '09:00', '17:00'), [ownShift]);

    expect(clash !== undefined).toBe(expected);
  });
});
