import { describe, expect, it } from 'vitest';

import { calculateAttendance } from '../src/hours/attendance';
import { calculateTimesheet } from '../src/hours/timesheet';
import { buildWorkPeriod, TEST_TIMEZONE, toTestInstant } from './support/clockEventBuilders';

const YESTERDAY = '2027-03-07';
const DAY_SHIFT = { start: toTestInstant('09:00'), end: toTestInstant('17:00') };
const EVENING_SHIFT = { start: toTestInstant('19:00'), end: toTestInstant('23:00') };
const LAST_NIGHT_SHIFT = { start: toTestInstant('22:00', YESTERDAY), end: toTestInstant('06:00') };

function calculateAttendanceAt(time, { clockEvents = [], rosteredShifts = [] }) {
  const date = clockEvents[0]?.date;
  const timesheet = calculateTimesheet(clockEvents, { date, corrections: [], shifts: [] });
  return calculateAttendance(
    { clockEvents, rosteredShifts, timesheets: [timesheet] },
    { now: toTestInstant(time), startOfToday: toTestInstant('00:00'), timezone: TEST_TIMEZONE },
  );
}

describe('calculateAttendance', () => {
  it.each([
    ['08:59', 'rostered_later'],
    ['09:00', 'not_clocked_on'],
    ['18:00', 'not_clocked_on'],
  ])('at %s, a 09:00 to 17:00 shift with no events is %s', (time, expectedState) => {
    expect(calculateAttendanceAt(time, { rosteredShifts: [DAY_SHIFT] }).state).toBe(expectedState);
  });

  it('is on_shift since the shift_on once a break has ended', () => {
    const clockEvents = buildWorkPeriod({ start: '08:58', breaks: [['12:00', '12:30']] });

    expect(calculateAttendanceAt('13:00', { clockEvents })).toMatchObject({
      state: 'on_shift',
      start: toTestInstant('08:58'),
    });
  });

  it('is on_break since the break_on', () => {
    const clockEvents = buildWorkPeriod({ start: '08:58', breaks: [['12:00']] });

    expect(calculateAttendanceAt('12:10', { clockEvents })).toMatchObject({
      state: 'on_break',
      start: toTestInstant('12:00'),
    });
  });

  it.each([
    ['12:00', 'on_shift'],
    ['12:01', 'missing_clock_off'],
  ])('at %s, a work period that is open since 22:00 yesterday is %s', (time, expectedState) => {
    const clockEvents = buildWorkPeriod({ date: YESTERDAY, start: '22:00' });

    expect(calculateAttendanceAt(time, { clockEvents }).state).toBe(expectedState);
  });

  it('is finished after a shift_off before the rostered end', () => {
    const clockEvents = buildWorkPeriod({ start: '09:00', end: '12:00' });

    expect(
      calculateAttendanceAt('13:00', { clockEvents, rosteredShifts: [DAY_SHIFT] }),
    ).toMatchObject({ state: 'finished', end: toTestInstant('12:00') });
  });

  it.each([
    ['18:00', 'rostered_later'],
    ['19:05', 'not_clocked_on'],
  ])('at %s, the unworked second part of a split shift is %s', (time, expectedState) => {
    const clockEvents = buildWorkPeriod({ start: '09:00', end: '17:00' });

    const attendance = calculateAttendanceAt(time, {
      clockEvents,
      rosteredShifts: [EVENING_SHIFT, DAY_SHIFT],
    });

    expect(attendance).toMatchObject({ state: expectedState, start: toTestInstant('19:00') });
  });

  it("includes the date and the events of last night's open work period", () => {
    const clockEvents = buildWorkPeriod({ date: YESTERDAY, start: '22:00', breaks: [['01:00']] });

    expect(calculateAttendanceAt('01:10', { clockEvents })).toMatchObject({
      date: '2027-03-07',
      clockEvents: [{ kind: 'shift_on' }, { kind: 'break_on' }],
    });
  });

  it("includes only today's events of last night's closed work period", () => {
    const clockEvents = buildWorkPeriod({ date: YESTERDAY, start: '22:00', end: '06:00' });

    expect(calculateAttendanceAt('09:00', { clockEvents })).toMatchObject({
      state: 'finished',
      clockEvents: [{ kind: 'shift_off' }],
    });
  });

  it("is not_clocked_on during last night's unworked shift", () => {
    expect(calculateAttendanceAt('01:00', { rosteredShifts: [LAST_NIGHT_SHIFT] }).state).toBe(
      'not_clocked_on',
    );
  });

  it("is null once last night's unworked shift has ended", () => {
    expect(calculateAttendanceAt('06:00', { rosteredShifts: [LAST_NIGHT_SHIFT] })).toBeNull();
  });

  it('is null after a shift_off before midnight in an overnight shift', () => {
    const clockEvents = buildWorkPeriod({ date: YESTERDAY, start: '22:00', end: '23:30' });

    expect(
      calculateAttendanceAt('01:00', { clockEvents, rosteredShifts: [LAST_NIGHT_SHIFT] }),
    ).toBeNull();
  });
});
