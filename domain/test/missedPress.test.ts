import { chunk } from 'es-toolkit/array';
import { describe, expect, it, vi } from 'vitest';

import { findMissedPress } from '../src/hours/missedPress';
import { calculateTimesheet } from '../src/hours/timesheet';
import { findOpenWorkPeriod } from '../src/hours/workPeriod';
import {
  buildWorkPeriod,
  TEST_DATE,
  TEST_NOW,
  TEST_POLICY,
  toTestInstant,
} from './support/clockEventBuilders';
import { buildInterval } from './support/correctionBuilders';

const NEXT_DATE = '2027-03-09';
const ROSTERS = {
  none: [],
  day: [buildInterval('07:00', '15:00')],
  consecutive: [buildInterval('07:00', '11:00'), buildInterval('11:00', '17:00')],
  split: [buildInterval('07:00', '11:00'), buildInterval('16:00', '20:00')],
  twoDays: [buildInterval('07:00', '15:00'), buildInterval('05:00', '06:00', NEXT_DATE)],
  fullDay: [{ start: toTestInstant('07:00'), end: toTestInstant('07:00', NEXT_DATE) }],
};

/** `times` lists the clock on, and each break's start and end. */
function buildOpenPeriod(times) {
  const [start, ...breakTimes] = times.split(' ');
  return buildWorkPeriod({ start, breaks: chunk(breakTimes, 2) });
}

/** `times` lists the clock on, each break's start and end, and the clock off. */
function buildEndedPeriod(times, overrides) {
  const [start, ...breakTimes] = times.split(' ');
  const end = breakTimes.pop();
  return buildWorkPeriod({ start, end, breaks: chunk(breakTimes, 2), ...overrides });
}

function calculateDay(clockEvents, roster, policy) {
  return calculateTimesheet(clockEvents, {
    date: TEST_DATE,
    corrections: [],
    shifts: ROSTERS[roster],
    policy: { ...TEST_POLICY, ...policy },
  });
}

describe('the review reasons of an ended work period', () => {
  it.each([
    ['consecutive', '07:00 17:00', []],
    ['fullDay', '07:00 06:59', []],
    ['day', '06:00 16:00:59', []],
    ['day', '06:00 16:01', ['outside_roster']],
    ['day', '05:00 17:50', ['outside_roster']],
    ['day', '07:00 15:00 15:30 17:30', []],
    ['split', '07:00 20:00', ['roster_gap_worked']],
    ['split', '07:00 11:00 16:00 20:00', []],
    ['split', '07:00 11:30 15:30 20:00', []],
    ['split', '07:00 11:31 15:30 20:00', ['roster_gap_worked']],
    ['twoDays', '07:00 15:00 05:00 06:00', ['long_break']],
    ['none', '08:00 18:00', []],
    ['none', '08:00 18:01', ['long_work_period']],
    ['none', '18:00 06:58', ['long_work_period']],
    ['day', '16:00 22:00', []],
    ['day', '07:00 10:00 12:00 15:00', []],
    ['day', '07:00 10:00 12:01 15:00', ['long_break']],
    ['none', '09:00 12:00 15:48 15:49', ['long_break']],
    ['day', '07:00 14:00 15:00 15:00', []],
    ['day', '07:00 13:54 14:55 15:00', ['long_break']],
    ['day', '07:00 13:53 14:54 15:00', []],
    ['none', '09:00 12:00 12:00:15 17:00', ['short_break']],
    ['none', '09:00 12:00 12:02 14:00 14:03 17:00', []],
  ])('with roster %s and clock events at %s are %j', (roster, times, expectedReasons) => {
    expect(calculateDay(buildEndedPeriod(times), roster).reviewReasons).toEqual(expectedReasons);
  });

  it.each([
    [{ maxMinutesOutsideRoster: 300 }, 'day', '05:00 17:50'],
    [{ maxUnrosteredMinutes: 780 }, 'none', '18:00 06:58'],
    [{ defaultBreakMinutes: null }, 'none', '09:00 12:00 12:01 17:00'],
    [{ defaultBreakThresholdMinutes: 300 }, 'none', '09:00 12:00 12:01 13:00'],
  ])('are empty with policy %j, roster %s and clock events at %s', (policy, roster, times) => {
    expect(calculateDay(buildEndedPeriod(times), roster, policy).reviewReasons).toEqual([]);
  });

  it.each([
    [{ hasClockSkew: true }, '07:00 15:00', ['clock_skew']],
    [{ isLocationMocked: true }, '07:00 15:00', []],
    [{ hasClockSkew: true, reviewedAt: TEST_NOW }, '03:00 12:00 12:01 23:00', []],
  ])('with events that have %j at %s are %j', (overrides, times, expectedReasons) => {
    expect(calculateDay(buildEndedPeriod(times, overrides), 'day').reviewReasons).toEqual(
      expectedReasons,
    );
  });
});

describe('clockOffOverdueAt', () => {
  it.each([
    ['none', '07:00:30', '17:01'],
    ['day', '07:00', '17:01'],
    ['day', '06:00', '16:01'],
    ['day', '03:00', '15:01'],
    ['day', '07:00 15:00', '17:01'],
    ['consecutive', '07:00', '19:01'],
    ['split', '07:00', '13:01'],
    ['split', '07:00 11:00', '22:01'],
  ])('with roster %s and clock events at %s is %s', (roster, times, expectedTime) => {
    expect(calculateDay(buildOpenPeriod(times), roster).clockOffOverdueAt).toBe(
      toTestInstant(expectedTime),
    );
  });

  it("counts 10 real hours that end in the device's repeated hour", () => {
    vi.stubEnv('TZ', 'Australia/Sydney');

    const timesheet = calculateDay(buildWorkPeriod({ date: '2027-04-03', start: '17:30' }), 'none');

    expect(timesheet.clockOffOverdueAt).toBe('2027-04-03T16:31:00.000Z');
  });
});

describe('findMissedPress', () => {
  it.each([
    ['consecutive', '07:00', '16:00', null],
    ['fullDay', '07:00', '06:00', null],
    ['day', '07:00', '17:00', null],
    ['day', '07:00', '17:01', 'shift_off'],
    ['none', '18:00', '06:58', 'shift_off'],
    ['split', '07:00', '16:05', 'shift_off'],
    ['split', '07:00 11:00', '15:55', null],
    ['none', '09:00 12:00', '13:00', null],
    ['none', '09:00 12:00', '13:01', 'break_off'],
    ['none', '09:00 12:00 13:10', '13:11', null],
    ['none', '09:00 12:00 15:48', '15:49', 'break_off'],
  ])(
    'with roster %s and clock events at %s returns at %s: %s',
    (roster, times, time, expectedKind) => {
      const workPeriod = findOpenWorkPeriod(buildOpenPeriod(times));
      const [startTime] = times.split(' ');
      const now = new Date(toTestInstant(time, time < startTime ? NEXT_DATE : TEST_DATE));

      expect(
        findMissedPress(workPeriod, now, { shifts: ROSTERS[roster], policy: TEST_POLICY }),
      ).toBe(expectedKind);
    },
  );
});
