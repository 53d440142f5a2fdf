import { describe, expect, it } from 'vitest';

import { toEpochMinute } from '../src/duration';
import { compareHours, createComparedPeriod, sortByDifference } from '../src/hours/teamHours';
import {
  TEST_DATE,
  TEST_NOW,
  TEST_POLICY,
  TEST_TIMEZONE,
  toTestInstant,
} from './support/clockEventBuilders';
import { buildInterval } from './support/correctionBuilders';

const WEEK = { from: TEST_DATE, to: '2027-03-14' };
const DAY_SHIFT = buildInterval('09:00', '17:00');
const WHOLE_DAY_LEAVE = { start: TEST_DATE, end: TEST_DATE, startTime: null, endTime: null };
const OPEN_TOTALS = { workedMinutes: 0, clockOffOverdueAt: toTestInstant('19:00') };

function buildTimesheet(overrides = {}) {
  return {
    date: TEST_DATE,
    workedMinutes: 450,
    breakMinutes: 30,
    reviewReasons: [],
    clockOffOverdueAt: null,
    ...overrides,
  };
}

/** Compares a week with `DAY_SHIFT` and a default break of 30 minutes, unless `records` says otherwise. */
function compareWeek({ now = TEST_NOW, policy = {}, shifts = [DAY_SHIFT], ...records }) {
  return compareHours(
    {
      shifts: shifts.map((shift) => ({
        ...shift,
        start: toEpochMinute(shift.start),
        end: toEpochMinute(shift.end),
      })),
      timesheets: [],
      leavePeriods: [],
      policy: { ...TEST_POLICY, ...policy },
      ...records,
    },
    createComparedPeriod(WEEK, new Date(now), TEST_TIMEZONE),
  );
}

describe('the rostered minutes of compareHours', () => {
  it('exclude the default break', () => {
    expect(compareWeek({}).rosteredMinutes).toBe(450);
  });

  it('exclude the default break once from a split shift', () => {
    const shifts = [buildInterval('07:00', '11:00'), buildInterval('17:00', '21:00')];

    expect(compareWeek({ shifts }).rosteredMinutes).toBe(450);
  });

  it('exclude no break below the threshold', () => {
    expect(compareWeek({ policy: { defaultBreakThresholdMinutes: 500 } }).rosteredMinutes).toBe(
      480,
    );
  });

  it('exclude the break that was taken, for an employee with no default break', () => {
    const timesheets = [buildTimesheet({ breakMinutes: 45 })];

    expect(compareWeek({ timesheets, policy: { defaultBreakMinutes: null } }).rosteredMinutes).toBe(
      435,
    );
  });

  it("include all of an overnight shift that starts on the week's last date", () => {
    const shifts = [buildInterval('22:00', '06:00', '2027-03-14')];

    expect(compareWeek({ shifts, now: toTestInstant('07:00', '2027-03-15') }).rosteredMinutes).toBe(
      450,
    );
  });

  it.each([
    [{}, { rosteredMinutes: 0, leaveMinutes: 450 }],
    [
      { startTime: '15:00', endTime: '17:00' },
      { rosteredMinutes: 330, leaveMinutes: 120 },
    ],
  ])('exclude leave with the times %j', (times, expectedMinutes) => {
    expect(compareWeek({ leavePeriods: [{ ...WHOLE_DAY_LEAVE, ...times }] })).toMatchObject(
      expectedMinutes,
    );
  });
});

describe('compareHours', () => {
  it.each([
    ['before the shift', '08:00', []],
    [
      'after an early clock off, until the shift ends',
      '16:00',
      [buildTimesheet({ workedMinutes: 300 })],
    ],
    ['after the shift, until the clock off', '17:20', [buildTimesheet(OPEN_TOTALS)]],
  ])('counts a date as upcoming %s', (_title, time, timesheets) => {
    expect(compareWeek({ timesheets, now: toTestInstant(time) })).toMatchObject({
      rosteredMinutes: 0,
      workedMinutes: 0,
      upcomingMinutes: 450,
    });
  });

  it('puts a date with a missing clock off on neither side', () => {
    expect(compareWeek({ timesheets: [buildTimesheet(OPEN_TOTALS)] })).toMatchObject({
      rosteredMinutes: 0,
      upcomingMinutes: 0,
      reviewDayCount: 1,
    });
  });

  it('compares a date that needs review for another reason', () => {
    const timesheets = [buildTimesheet({ workedMinutes: 700, reviewReasons: ['outside_roster'] })];

    expect(compareWeek({ timesheets })).toMatchObject({ workedMinutes: 700, reviewDayCount: 1 });
  });

  it('counts an absence without leave as rostered and not worked', () => {
    expect(compareWeek({ shifts: [{ ...DAY_SHIFT, isAbsent: true }] })).toMatchObject({
      rosteredMinutes: 450,
      workedMinutes: 0,
      absenceCount: 1,
    });
  });
});

describe('sortByDifference', () => {
  it('orders by the size of the difference, then days to review, then name', () => {
    const members = [
      ['Bea', 450, 0],
      ['Ali', 450, 0],
      ['Zoe', 450, 1],
      ['Tom', 480, 0],
      ['Sam', 390, 0],
    ].map(([firstName, workedMinutes, reviewDayCount]) => ({
      firstName,
      lastName: '',
      rosteredMinutes: 450,
      workedMinutes,
      reviewDayCount,
    }));

    expect(sortByDifference(members, 'en').map((member) => member.firstName)).toEqual([
      'Sam',
      'Tom',
      'Zoe',
      'Ali',
      'Bea',
    ]);
  });
});
