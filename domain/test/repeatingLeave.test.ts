import { describe, expect, it } from 'vitest';

import { isCoveredByLeave, sumLeaveMinutes } from '../src/hours/shiftLeave';
import { describeLeaveOutcome } from '../src/notificationText';
import { listLeaveDates } from '../src/roster/leaveDates';
import { areLeavePeriodsOverlapping, isLeaveCovered } from '../src/roster/leavePeriods';
import { isRequestShownOnDate } from '../src/roster/rosterDays';
import { isLeaveDuringShift } from '../src/roster/shiftClashes';
import { toInterval } from '../src/roster/shiftTimes';

const TIMEZONE = 'Australia/Sydney';
/** From Monday 1 to Sunday 14 March. */
const SERIES = {
  kind: 'unavailable',
  type: 'Uni',
  start: '2027-03-01',
  end: '2027-03-14',
  startTime: '13:00',
  endTime: '18:00',
  weekdays: ['tue', 'thu'],
};

function buildShift(date, startTime = '14:00', endTime = '17:00') {
  return toInterval({ date, startTime, endTime }, TIMEZONE);
}

describe('a repeating block', () => {
  it('has only the dates of its weekdays', () => {
    expect(listLeaveDates(SERIES)).toEqual([
      '2027-03-02',
      '2027-03-04',
      '2027-03-09',
      '2027-03-11',
    ]);
  });

  it('lists only the dates in a range', () => {
    const range = { from: '2027-03-10', to: '2027-12-31' };

    expect(listLeaveDates(SERIES, range)).toEqual(['2027-03-11']);
  });

  it('sums the minutes of its dates', () => {
    expect(sumLeaveMinutes(SERIES, TIMEZONE)).toBe(1200);
  });

  it.each([
    ['2027-03-09', true],
    ['2027-03-10', false],
  ])('clashes with a shift on %s: %s', (date, expected) => {
    expect(isLeaveDuringShift(SERIES, buildShift(date), TIMEZONE)).toBe(expected);
  });

  it('clashes on the next morning when it is overnight', () => {
    const overnightSeries = { ...SERIES, startTime: '22:00', endTime: '06:00' };
    const shift = buildShift('2027-03-10', '05:00');

    expect(isLeaveDuringShift(overnightSeries, shift, TIMEZONE)).toBe(true);
  });

  it('does not cover a shift on another weekday', () => {
    expect(isCoveredByLeave(buildShift('2027-03-10'), [SERIES], TIMEZONE)).toBe(false);
  });

  it.each([
    [{ weekdays: ['mon', 'wed'] }, false],
    [{ weekdays: ['thu'], start: '2027-03-05' }, true],
    [{ weekdays: null, start: '2027-03-05', end: '2027-03-08' }, false],
    [{ weekdays: ['wed'], startTime: '22:00', endTime: '14:00' }, true],
  ])('overlaps %o: %s', (overrides, expected) => {
    expect(areLeavePeriodsOverlapping(SERIES, { ...SERIES, ...overrides })).toBe(expected);
  });

  it.each([
    [[['tue'], ['thu']], true],
    [[['tue']], false],
  ])('is covered by blocks on %j: %s', (weekdayLists, expected) => {
    const blocks = weekdayLists.map((weekdays) => ({ ...SERIES, weekdays }));

    expect(isLeaveCovered(SERIES, blocks)).toBe(expected);
  });

  it('shows a declined request on its first date', () => {
    expect(isRequestShownOnDate({ ...SERIES, status: 'declined' }, '2027-03-02')).toBe(true);
  });

  it('has its weekdays and times in a notification', () => {
    expect(describeLeaveOutcome(SERIES, 'approved').body).toBe(
      'Tuesdays and Thursdays, Mon 1 March – Sun 14 March, 1:00 pm – 6:00 pm',
    );
  });
});
