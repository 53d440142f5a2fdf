import { describe, expect, it } from 'vitest';

import { calculateAttendance } from '../src/hours/attendance';
import { calculateTimesheet } from '../src/hours/timesheet';
import {
  buildWorkPeriod,
  TEST_DATE,
  TEST_POLICY,
  TEST_TIMEZONE,
  toTestInstant,
} from './support/clockEventBuilders';
import { buildCorrection, buildInterval } from './support/correctionBuilders';

const YESTERDAY = '2027-03-07';
const DAY_SHIFT = { start: toTestInstant('09:00'), end: toTestInstant('17:00') };
const EVENING_SHIFT = { start: toTestInstant('19:00'), end: toTestInstant('23:00') };
const LAST_NIGHT_SHIFT = { start: toTestInstant('22:00', YESTERDAY), end: toTestInstant('06:00') };

function calculateAttendanceAt(
  time,
  { clockEvents = [], rosteredShifts = [], leavePeriods = [], corrections = [] },
) {
  const date = clockEvents[0]?.date ?? TEST_DATE;
  const timesheet = calculateTimesheet(clockEvents, {
    date,
    corrections,
    shifts: rosteredShifts,
    policy: TEST_POLICY,
  });
  return calculateAttendance(
    {
      clockEvents,
      rosteredShifts,
      leavePeriods,
      timesheets: clockEvents.length + corrections.length > 0 ? [{ ...timesheet, date }] : [],
    },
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
    ['08:00', 'on_shift'],
    ['08:01', 'missing_clock_off'],
  ])('at %s, a work period that is open since 22:00 yesterday is %s', (time, expectedState) => {
    const clockEvents = buildWorkPeriod({ date: YESTERDAY, start: '22:00' });

    expect(calculateAttendanceAt(time, { clockEvents }).state).toBe(expectedState);
  });

  it('is on_shift during the second of two consecutive shifts', () => {
    const rosteredShifts = [buildInterval('07:00', '11:00'), buildInterval('11:00', '17:00')];
    const clockEvents = buildWorkPeriod({ start: '07:00' });

    expect(calculateAttendanceAt('16:00', { clockEvents, rosteredShifts }).state).toBe('on_shift');
  });

  it.each([
    ['10:00', null, null, 'on_leave'],
    ['10:00', '09:00', '11:00', 'on_leave'],
    ['12:00', '09:00', '11:00', 'not_clocked_on'],
    ['08:00', '09:00', '11:00', 'rostered_later'],
  ])('at %s, a shift with leave from %s to %s is %s', (time, startTime, endTime, expectedState) => {
    const leavePeriods = [{ start: TEST_DATE, end: TEST_DATE, startTime, endTime }];

    expect(calculateAttendanceAt(time, { rosteredShifts: [DAY_SHIFT], leavePeriods }).state).toBe(
      expectedState,
    );
  });

  it('is not_worked after a correction without work periods', () => {
    const corrections = [buildCorrection({ times: [] })];

    expect(calculateAttendanceAt('10:00', { rosteredShifts: [DAY_SHIFT], corrections }).state).toBe(
      'not_worked',
    );
  });

  it("is not_clocked_on after today's manual clock off of yesterday's work period", () => {
    const clockEvents = buildWorkPeriod({
      date: YESTERDAY,
      start: '10:00',
      end: '09:30',
      isManualEntry: true,
    });

    expect(calculateAttendanceAt('10:00', { clockEvents, rosteredShifts: [DAY_SHIFT] }).state).toBe(
      'not_clocked_on',
    );
  });

  it('lists both worked parts of a split shift', () => {
    const clockEvents = [
      ...buildWorkPeriod({ start: '09:00', end: '17:00' }),
      ...buildWorkPeriod({ start: '19:00', end: '23:00' }),
    ];

    expect(calculateAttendanceAt('23:30', { clockEvents }).finishedWorkPeriods).toEqual([
      DAY_SHIFT,
      EVENING_SHIFT,
    ]);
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
