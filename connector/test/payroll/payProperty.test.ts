import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { listDates, toInstant } from '@shiftlark/domain/businessDate';
import { TEST_NOW, TEST_TIMEZONE } from '@shiftlark/domain/testing/clockEventBuilders';
import { addMinutes } from 'date-fns';
import { groupBy, mapValues, omitBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { planHours } from '../../src/ledger/planHours';
import { calculatePayAmounts } from '../../src/payroll/calculatePayAmounts';
import { createPayCalendar } from '../../src/payroll/payCalendar';
import { DEFAULT_PAYROLL_SETTINGS } from '../../src/payroll/payrollSettings';
import { findRuleTable, parsePayRules } from '../../src/payroll/payRules';
import { buildExportedTimesheet, buildRulesFile, ORDINARY, OVERTIME } from '../support/payroll';

/** Daylight saving ends in Sydney on 2027-04-04. */
const DATES = listDates({ from: '2027-03-28', to: '2027-04-06' });
const SEED = 20270404;

const rulesArbitrary = fc
  .record({
    dailyOvertimeHours: fc.constantFrom(undefined, 7.6, 10),
    weeklyOvertimeHours: fc.constantFrom(12, 20, 38),
    overtimeDay: fc.constantFrom('timesheet', 'calendar'),
    holidays: fc.subarray(DATES, { maxLength: 2 }),
    categories: fc.subarray([
      { name: 'Holiday', days: ['holiday'] },
      { name: 'Double', afterWorkedHours: 13 },
      { name: 'Step', afterOvertimeHours: 2 },
      OVERTIME,
      { name: 'Weekend', days: ['sat', 'sun'], code: '12' },
      { name: 'Ordinary', from: '21:30', to: '02:30', unitsName: 'Loading' },
    ]),
  })
  .map((group) => buildRulesFile({ ...group, categories: [...group.categories, ORDINARY] }));

/** Minutes after 07:00: the start, break start, break end and end of up to two work periods. */
const workPeriodsArbitrary = fc.record({
  offsets: fc.uniqueArray(fc.nat(1380), { minLength: 3, maxLength: 9 }),
  hasClockedBreaks: fc.boolean(),
  location: fc.constantFrom('Quay', null),
});

function buildWorkPeriods(date, { offsets, hasClockedBreaks, location }) {
  const sortedOffsets = offsets.toSorted((left, right) => left - right);
  const dayStart = toInstant(date, '07:00', TEST_TIMEZONE);
  return [sortedOffsets.slice(0, 4), sortedOffsets.slice(4, 8)]
    .filter((periodOffsets) => periodOffsets.length === 4)
    .map((periodOffsets) => {
      const [start, breakStart, breakEnd, end] = periodOffsets.map((offset) =>
        addMinutes(dayStart, offset).toISOString(),
      );
      const breaks = hasClockedBreaks ? [{ start: breakStart, end: breakEnd }] : [];
      const breakMinutes = periodOffsets[2] - periodOffsets[1];
      return { start, end, breaks, breakMinutes, role: null, location };
    });
}

function calculateFreshAmounts(timesheets, rulesFile, weekStartsOn) {
  const ruleTable = findRuleTable(parsePayRules(rulesFile), null);
  return calculatePayAmounts(
    timesheets.map((timesheet) => ({ ...timesheet, ruleTable })),
    createPayCalendar({ timezone: TEST_TIMEZONE, weekStartsOn }),
  );
}

/** Returns the non-zero totals of each category, code and location. */
function sumAmounts(amounts) {
  const groups = groupBy(
    amounts,
    ({ category, code, location }) => `${category}/${code}/${location}`,
  );
  const totals = mapValues(groups, (group) => ({
    minutes: sumBy(group, ({ minutes }) => minutes),
    units: sumBy(group, ({ units }) => units),
  }));
  return omitBy(totals, ({ minutes, units }) => minutes === 0 && units === 0);
}

/** Plans a delivery of `timesheets`, stores its ledger, and returns its lines and adjustments. */
async function deliverTimesheets(scope, rulesFile, timesheets, periodStart) {
  const plan = await planHours(
    scope,
    { createdAt: TEST_NOW, timesheets, earlierTimesheets: [] },
    {
      period: { from: periodStart, to: DATES.at(-1) },
      settings: { ...DEFAULT_PAYROLL_SETTINGS, payRules: parsePayRules(rulesFile) },
      isConfirmed: () => false,
    },
  );
  for (const { path, content } of plan.ledger.listChangedFiles()) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  return [...plan.payLines, ...plan.adjustments];
}

function buildNextRevision(previous, date, work) {
  const timesheet = buildExportedTimesheet({ date, workPeriods: buildWorkPeriods(date, work) });
  return {
    ...timesheet,
    revision: (previous?.revision ?? 0) + 1,
    deltaMinutes: timesheet.workedMinutes - (previous?.workedMinutes ?? 0),
  };
}

it("categorizes exactly each date's worked minutes", () => {
  const daysArbitrary = fc.tuple(...DATES.map(() => workPeriodsArbitrary));

  fc.assert(
    fc.property(rulesArbitrary, fc.nat(6), daysArbitrary, (rulesFile, weekStartsOn, days) => {
      const timesheets = DATES.map((date, index) => buildNextRevision(null, date, days[index]));

      const amountsByDate = calculateFreshAmounts(timesheets, rulesFile, weekStartsOn);

      expect(DATES.map((date) => sumBy(amountsByDate.get(date), ({ minutes }) => minutes))).toEqual(
        timesheets.map((timesheet) => timesheet.workedMinutes),
      );
    }),
    { seed: SEED, numRuns: 150 },
  );
});

it('delivers lines and adjustments that equal a fresh calculation, after any corrections and exports', async () => {
  const root = mkdtempSync(join(tmpdir(), 'shiftlark-ledger-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const exportsArbitrary = fc.array(
    fc.record({
      periodStart: fc.constantFrom(...DATES),
      workByDate: fc.dictionary(fc.constantFrom(...DATES), workPeriodsArbitrary, { maxKeys: 4 }),
    }),
    { minLength: 4, maxLength: 8 },
  );

  await fc.assert(
    fc.asyncProperty(
      rulesArbitrary,
      fc.nat(6),
      exportsArbitrary,
      async (rulesFile, weekStartsOn, exports) => {
        const business = { id: randomUUID(), timezone: TEST_TIMEZONE, weekStartsOn };
        const scope = { business, paths: { root, ledger: root } };
        const timesheetsByDate = new Map();
        const deliveredRows = [];

        for (const { periodStart, workByDate } of exports) {
          const timesheets = Object.entries(workByDate).map(([date, work]) =>
            buildNextRevision(timesheetsByDate.get(date), date, work),
          );
          for (const timesheet of timesheets) timesheetsByDate.set(timesheet.date, timesheet);
          deliveredRows.push(
            ...(await deliverTimesheets(scope, rulesFile, timesheets, periodStart)),
          );
        }

        const timesheets = [...timesheetsByDate.values()];
        for (const [date, amounts] of calculateFreshAmounts(timesheets, rulesFile, weekStartsOn)) {
          const dateRows = deliveredRows.filter((row) => row.date === date);
          expect(sumAmounts(dateRows)).toEqual(sumAmounts(amounts));
        }
      },
    ),
    { seed: SEED, numRuns: 100 },
  );
});
