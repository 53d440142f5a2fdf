import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { TEST_DATE, TEST_TIMEZONE } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect, it } from 'vitest';

import { calculatePayAmounts } from '../../src/payroll/calculatePayAmounts';
import { createPayCalendar } from '../../src/payroll/payCalendar';
import { sumByCategory } from '../../src/payroll/payLine';
import { findRuleTable, parsePayRules } from '../../src/payroll/payRules';
import { buildExportedWorkPeriod, buildRulesFile, ORDINARY, OVERTIME } from '../support/payroll';

const EVENING = { name: 'Evening', from: '19:00', to: '24:00' };
const EVENING_RULES = { categories: [EVENING, ORDINARY] };
const UNITS_RULES = { categories: [{ ...EVENING, unitsName: 'Loading' }, ORDINARY] };
const CALIFORNIA_RULES = {
  dailyOvertimeHours: 8,
  weeklyOvertimeHours: 40,
  overtimeDay: 'calendar',
  categories: [{ name: 'Double', afterWorkedHours: 12 }, OVERTIME, ORDINARY],
};

/** Each of `days` holds the options of one work period, or is an array of them. */
function calculateAmounts(rules, days, { timezone = TEST_TIMEZONE, weekStartsOn = 1 } = {}) {
  const ruleTable = findRuleTable(parsePayRules(buildRulesFile(rules)), null);
  const workDays = days.map((day) => ({
    date: day.date ?? TEST_DATE,
    workPeriods: [day].flat().map((options) => buildExportedWorkPeriod({ ...options, timezone })),
    ruleTable,
  }));
  const calendar = createPayCalendar({ timezone, weekStartsOn });
  return [...calculatePayAmounts(workDays, calendar).values()].flat();
}

/** Returns the hours, or the units, of each category. */
function calculateTotals(...parameters) {
  return Object.fromEntries(
    sumByCategory(calculateAmounts(...parameters)).map(({ category, minutes, units }) => [
      category,
      units || minutes / 60,
    ]),
  );
}

/** Builds consecutive days that start at 06:00. */
function buildDays(hourCounts, firstDate = TEST_DATE) {
  return hourCounts.map((hourCount, index) => ({
    date: addCalendarDays(firstDate, index),
    start: '06:00',
    end: `${6 + hourCount}:00`,
  }));
}

describe('time bands', () => {
  it('splits a work period at a band, and rounds its units up', () => {
    expect(calculateTotals(UNITS_RULES, [{ start: '17:00', end: '21:15' }])).toEqual({
      Ordinary: 2,
      Evening: 2.25,
      Loading: 3,
    });
  });

  it("rounds units once for all of a date's work periods", () => {
    const workPeriods = [
      { start: '19:00', end: '19:20', location: 'Quay' },
      { start: '20:00', end: '20:20', location: 'Wharf' },
    ];

    expect(calculateTotals(UNITS_RULES, [workPeriods]).Loading).toBe(1);
  });

  it('matches a band that crosses midnight', () => {
    const rules = { categories: [{ name: 'Night', from: '22:00', to: '05:00' }, ORDINARY] };

    expect(calculateTotals(rules, [{ start: '20:00', end: '06:00' }])).toEqual({
      Ordinary: 3,
      Night: 7,
    });
  });

  it('pays the hour that the end of daylight saving repeats', () => {
    const rules = { categories: [{ name: 'Late', from: '22:00', to: '24:00' }, ORDINARY] };
    const day = { date: '2013-11-02', start: '23:00', end: '06:00' };

    expect(calculateTotals(rules, [day], { timezone: 'America/Vancouver' })).toEqual({
      Late: 1,
      Ordinary: 7,
    });
  });

  it('starts a band at its local time after daylight saving starts', () => {
    const rules = { categories: [{ name: 'Morning', from: '05:00', to: '12:00' }, ORDINARY] };

    expect(calculateTotals(rules, [{ date: '2027-10-02', start: '23:00', end: '06:00' }])).toEqual({
      Ordinary: 5,
      Morning: 1,
    });
  });
});

describe('days', () => {
  it.for([
    ['2027-12-24', { Ordinary: 2, Holiday: 6 }],
    ['2027-12-25', { Holiday: 8 }],
  ])("categorizes a night from %s by each minute's calendar date", ([date, expectedTotals]) => {
    const rules = {
      holidays: ['2027-12-25', '2027-12-26'],
      categories: [{ name: 'Holiday', days: ['holiday'] }, ORDINARY],
    };

    expect(calculateTotals(rules, [{ date, start: '22:00', end: '06:00' }])).toEqual(
      expectedTotals,
    );
  });

  it('starts a weekday at local midnight', () => {
    const rules = { categories: [{ name: 'Weekend', days: ['Sat', 'sun'] }, ORDINARY] };

    expect(calculateTotals(rules, [{ date: '2027-03-12', start: '18:00', end: '02:00' }])).toEqual({
      Ordinary: 6,
      Weekend: 2,
    });
  });
});

describe('breaks', () => {
  it('excludes a clocked break at its own times', () => {
    const day = { start: '15:00', end: '22:00', breaks: [['20:00', '20:30']] };

    expect(calculateTotals(EVENING_RULES, [day])).toEqual({ Ordinary: 4, Evening: 2.5 });
  });

  it('excludes a break without times from the middle of its work period', () => {
    const day = { start: '15:00', end: '23:00', breakMinutes: 30 };

    expect(calculateTotals(EVENING_RULES, [day])).toEqual({ Ordinary: 3.75, Evening: 3.75 });
  });
});

describe('overtime', () => {
  const WEEKLY_RULES = { weeklyOvertimeHours: 40, categories: [OVERTIME, ORDINARY] };

  it('does not average weeks of 30 and 50 hours', () => {
    const days = [...buildDays([10, 10, 10]), ...buildDays([10, 10, 10, 10, 10], '2027-03-15')];

    expect(calculateTotals(WEEKLY_RULES, days)).toEqual({ Ordinary: 70, Overtime: 10 });
  });

  it("starts the week on the business's weekStartsOn", () => {
    const days = buildDays([10, 10, 10, 10, 10]);

    expect(calculateTotals(WEEKLY_RULES, days, { weekStartsOn: 3 })).toEqual({ Ordinary: 50 });
  });

  it('applies a step after 2 hours of weekly overtime', () => {
    const step = { name: 'Step', isOvertime: true, afterOvertimeHours: 2 };
    const rules = { weeklyOvertimeHours: 38, categories: [step, OVERTIME, ORDINARY] };

    expect(calculateTotals(rules, buildDays([6, 8, 8, 8, 11]))).toEqual({
      Ordinary: 38,
      Overtime: 2,
      Step: 1,
    });
  });

  it('applies double time after 12 worked hours', () => {
    expect(calculateTotals(CALIFORNIA_RULES, buildDays([14]))).toEqual({
      Ordinary: 8,
      Overtime: 4,
      Double: 2,
    });
  });

  it('does not count daily overtime toward the weekly limit', () => {
    expect(calculateTotals(CALIFORNIA_RULES, buildDays([9, 9, 9, 9, 9, 9]))).toEqual({
      Ordinary: 40,
      Overtime: 14,
    });
  });

  it.for([
    ['calendar', { Ordinary: 12 }],
    ['timesheet', { Ordinary: 8, Overtime: 4 }],
  ])('counts a night of 12 hours by overtimeDay %s', ([overtimeDay, expectedTotals]) => {
    const rules = { ...CALIFORNIA_RULES, overtimeDay };

    expect(calculateTotals(rules, [{ start: '18:00', end: '06:00' }])).toEqual(expectedTotals);
  });

  it.for([
    ['calendar', { Ordinary: 46, Overtime: 2 }],
    ['timesheet', { Ordinary: 40, Overtime: 8 }],
  ])("counts a week's last night by overtimeDay %s", ([overtimeDay, expectedTotals]) => {
    const days = [
      ...buildDays([10, 10, 10, 10]),
      { date: '2027-03-14', start: '22:00', end: '06:00' },
    ];

    expect(calculateTotals({ ...WEEKLY_RULES, overtimeDay }, days)).toEqual(expectedTotals);
  });
});

it("returns an amount for each location, with its rule's code", () => {
  const workPeriods = [
    { start: '09:00', end: '12:00', location: 'Quay' },
    { start: '13:00', end: '14:00', location: 'Wharf' },
  ];

  expect(calculateAmounts({ categories: [{ ...ORDINARY, code: '1' }] }, [workPeriods])).toEqual([
    { category: 'Ordinary', code: '1', location: 'Quay', minutes: 180, units: 0 },
    { category: 'Ordinary', code: '1', location: 'Wharf', minutes: 60, units: 0 },
  ]);
});
