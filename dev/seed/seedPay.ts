import {
  addCalendarDays,
  countDays,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekRange,
  isDateInRange,
  toInstant,
} from '@shiftlark/domain/businessDate';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { PublishedEmployee } from '@shiftlark/domain/schemas/employee';
import type { PublishedLeaveBalance } from '@shiftlark/domain/schemas/leaveBalance';
import type { PaySlipLine, PayTotals, PublishedPaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { Timesheet } from '@shiftlark/domain/schemas/timesheet';
import Big from 'big.js';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { mapValues, range, sumBy } from 'es-toolkit';

import { requireSuccess } from '../harness/apiClient';
import { buildAmountLine, buildHourlyLine, calculateSamplePay, PAY_DELAY_DAYS } from './samplePay';
import type { SeedContext } from './SeedContext';
import { HISTORY_WEEK_COUNT, SEED_TIMEZONE, STAFF } from './staff';

const PAID_EMPLOYEES = STAFF.filter(({ patterns }) => patterns.length > 0).map(
  ({ employee }) => employee,
);
const BASE_RATES = { employee: '30.00', manager: '38.40' };
const EARNING_TYPES = [
  { label: 'Ordinary hours', isoDays: [1, 2, 3, 4, 5], multiplier: '1' },
  { label: 'Saturday', isoDays: [6], multiplier: '1.25' },
  { label: 'Sunday', isoDays: [7], multiplier: '1.5' },
];
const RECURRING_LINES = [
  buildAmountLine('earning', 'Laundry allowance', '6.00'),
  buildAmountLine('deduction', 'Union fees', '10.00'),
];

interface PayHistory {
  employee: PublishedEmployee;
  timesheets: Timesheet[];
  /** As of the latest pay run so far. */
  yearToDate?: PayTotals;
}

/** Lists the clocked weeks with a pay date on or before `today`, earliest first. */
function listPaidWeeks(today: string): DateRange[] {
  return range(-HISTORY_WEEK_COUNT, 0)
    .map((weekOffset) => getWeekRange(addCalendarDays(today, weekOffset * DAYS_PER_WEEK), 1))
    .filter((week) => addCalendarDays(week.to, PAY_DELAY_DAYS) <= today);
}

async function loadPayHistory(
  { getAccount, today }: SeedContext,
  employee: PublishedEmployee,
): Promise<PayHistory> {
  const from = addCalendarDays(today, -(HISTORY_WEEK_COUNT + 1) * DAYS_PER_WEEK);
  const { items: timesheets } = await requireSuccess(
    getAccount(employee.externalId).get<Page<Timesheet>>(`/timesheets?from=${from}&to=${today}`),
  );
  return { employee, timesheets };
}

function buildHourlyLines({ employee, timesheets }: PayHistory, week: DateRange): PaySlipLine[] {
  return EARNING_TYPES.flatMap(({ label, isoDays, multiplier }) => {
    const matchingTimesheets = timesheets.filter(
      ({ date }) => isDateInRange(date, week) && isoDays.includes(getISODay(parseISO(date))),
    );
    const workedMinutes = sumBy(matchingTimesheets, (timesheet) => timesheet.workedMinutes);
    if (workedMinutes === 0) return [];
    const rate = Big(BASE_RATES[employee.role ?? 'employee']).times(multiplier);
    return buildHourlyLine(label, Big(workedMinutes).div(60).toFixed(2), rate.toFixed(2));
  });
}

/** Counts the weekly pay dates from 1 July through `payDate`. */
function countPayRunsInTaxYear(payDate: string): number {
  const year = Number.parseInt(payDate, 10);
  const startYear = payDate < `${year}-07-01` ? year - 1 : year;
  return Math.ceil(countDays({ from: `${startYear}-07-01`, to: payDate }) / DAYS_PER_WEEK);
}

/** Assumes that each week before the seeded history paid the same as the first seeded week. */
function calculateYearToDate(
  totals: PayTotals,
  previous: PayTotals | undefined,
  payDate: string,
): PayTotals {
  const payRunCount = countPayRunsInTaxYear(payDate);
  if (!previous || payRunCount === 1)
    return mapValues(totals, (amount) => Big(amount).times(payRunCount).toFixed(2));
  return mapValues(totals, (amount, name) => Big(amount).plus(previous[name]).toFixed(2));
}

async function publishWeek(
  { api, business }: SeedContext,
  histories: PayHistory[],
  week: DateRange,
): Promise<void> {
  const payDate = addCalendarDays(week.to, PAY_DELAY_DAYS);
  const paySlips: PublishedPaySlip[] = [];
  for (const history of histories) {
    const { totals, lines } = calculateSamplePay([
      ...buildHourlyLines(history, week),
      ...RECURRING_LINES,
    ]);
    const yearToDate = calculateYearToDate(totals, history.yearToDate, payDate);
    history.yearToDate = yearToDate;
    paySlips.push({
      employeeExternalId: history.employee.externalId,
      ...totals,
      lines,
      yearToDate,
    });
  }

  api.setCurrentTime(toInstant(addCalendarDays(payDate, -1), '15:00', SEED_TIMEZONE));
  const payRun = { periodStart: week.from, periodEnd: week.to, payDate, paySlips };
  await requireSuccess(business.connector.put(`/connector/pay-runs/week-${week.to}`, payRun));
}

function buildLeaveBalances(asOf: string): PublishedLeaveBalance[] {
  return PAID_EMPLOYEES.flatMap(({ externalId: employeeExternalId }, index) =>
    Object.entries({
      'Annual leave': `${76 - index * 5}.25`,
      'Personal and carer’s leave': `${22 + index * 3}.8`,
      'Time off in lieu': index === 0 ? '-4.5' : `${index % 4}`,
    }).map(([type, hours]) => ({ employeeExternalId, type, hours, asOf })),
  );
}

/** Publishes a weekly pay run for the seeded timesheets, and leave balances as of the last one. */
export async function seedPay(context: SeedContext): Promise<void> {
  const histories = await Promise.all(
    PAID_EMPLOYEES.map((employee) => loadPayHistory(context, employee)),
  );
  const paidWeeks = listPaidWeeks(context.today);
  for (const week of paidWeeks) await publishWeek(context, histories, week);

  const leaveBalances = buildLeaveBalances(paidWeeks.at(-1)?.to ?? context.today);
  await requireSuccess(
    context.business.connector.put('/connector/leave-balances', { leaveBalances }),
  );
}
