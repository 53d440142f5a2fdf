import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import { uniq } from 'es-toolkit/array/uniq';
import { once } from 'es-toolkit/function/once';

import {
  calculatePayAmounts,
  listOvertimeWeeks,
  type WorkDay,
} from '../payroll/calculatePayAmounts';
import type { PayCalendar } from '../payroll/payCalendar';
import { type PayAmount, subtractAmounts } from '../payroll/payLine';
import type { RuleTable } from '../payroll/ruleTable';
import type { Ledger, LedgerEntry } from './Ledger';
import type { TimesheetChange } from './reconcileTimesheets';

interface EmployeeLedger {
  ledger: Ledger;
  calendar: PayCalendar;
  employee: ExportedTimesheet;
  /** Counts a date that was delivered without categories toward overtime. */
  currentTable: RuleTable;
}

function toWorkDay(
  { ledger, currentTable }: EmployeeLedger,
  entry: LedgerEntry | undefined,
  date: string,
): WorkDay {
  const ruleTable = (entry && ledger.findRuleTable(entry)) ?? currentTable;
  return { date, workPeriods: entry?.workPeriods ?? [], ruleTable };
}

/** Returns the dates of `days`, and every other date that shares an overtime week with one of them. */
function expandToWeeks(scope: EmployeeLedger, days: WorkDay[]): WorkDay[] {
  const { ledger, calendar, employee } = scope;
  const dates = days.map((day) => day.date);
  const weeks = uniq(days.flatMap((day) => listOvertimeWeeks(day, calendar)));
  return uniq([...dates, ...weeks.flatMap((week) => calendar.listDatesAroundWeek(week))])
    .sort()
    .map((date) => toWorkDay(scope, ledger.findEntry(employee, date), date))
    .filter(
      (day) =>
        dates.includes(day.date) ||
        listOvertimeWeeks(day, calendar).some((week) => weeks.includes(week)),
    );
}

/** A change without categories is not reverted, because the payroll officer calculates its overtime. */
function revertCategorizedChanges(
  scope: EmployeeLedger,
  days: WorkDay[],
  changes: TimesheetChange[],
): WorkDay[] {
  return days.map((day) => {
    const change = changes.find(({ timesheet }) => timesheet.date === day.date);
    const isCategorized = scope.ledger.findEntry(scope.employee, day.date)?.pay !== undefined;
    return change && isCategorized ? toWorkDay(scope, change.previousEntry, day.date) : day;
  });
}

/**
 * Recalculates the weeks of one employee's `changes`, which the ledger already holds. Updates each
 * entry that has categories, and returns the differences from the delivered amounts by date. A date
 * without categories has only the overtime that `changes` moved, which sums to 0 minutes.
 */
export function recalculateWeeks(
  scope: EmployeeLedger,
  changes: TimesheetChange[],
): Map<string, PayAmount[]> {
  const { ledger, calendar, employee } = scope;
  const changedDays = changes.flatMap(({ timesheet: { date }, previousEntry }) =>
    [previousEntry, ledger.findEntry(employee, date)].map((entry) => toWorkDay(scope, entry, date)),
  );
  const affectedDays = expandToWeeks(scope, changedDays);
  // An affected night shift can run into another week, whose work its amounts depend on too.
  const days = expandToWeeks(scope, affectedDays);
  const amountsByDate = calculatePayAmounts(days, calendar);
  const getPreviousAmountsByDate = once(() =>
    calculatePayAmounts(revertCategorizedChanges(scope, days, changes), calendar),
  );

  const differencesByDate = new Map<string, PayAmount[]>();
  for (const { date } of affectedDays) {
    const entry = ledger.findEntry(employee, date);
    if (!entry) continue;
    const amounts = amountsByDate.get(date) ?? [];
    const deliveredAmounts = entry.pay?.amounts ?? getPreviousAmountsByDate().get(date) ?? [];
    const differences = subtractAmounts(amounts, deliveredAmounts);
    if (differences.length === 0) continue;
    if (entry.pay) ledger.saveEntry({ ...entry, pay: { ...entry.pay, amounts } }, date);
    differencesByDate.set(date, differences);
  }
  return differencesByDate;
}

/**
 * The delivery of `missedTimesheet` to another directory also adjusted the overtime of its week's
 * later dates. Discards their outdated amounts, from which those adjustments would be written again.
 */
export function discardOutdatedAmounts(
  { ledger, calendar }: Pick<EmployeeLedger, 'ledger' | 'calendar'>,
  missedTimesheet: ExportedTimesheet,
): void {
  const week = calendar.getWeekStart(missedTimesheet.date);
  const laterDates = calendar
    .listDatesAroundWeek(week)
    .filter((date) => date > missedTimesheet.date && calendar.getWeekStart(date) === week);
  for (const date of laterDates) {
    const entry = ledger.findEntry(missedTimesheet, date);
    if (entry && ledger.findRuleTable(entry)?.weeklyOvertimeHours) {
      ledger.saveEntry({ ...entry, pay: undefined }, date);
    }
  }
}
