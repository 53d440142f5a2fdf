import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';

import { formatEmployee } from '../outbox/cellFormats';
import type { PayCalendar } from '../payroll/payCalendar';
import { buildUncategorizedAmount, type PayAmount, type PayRows } from '../payroll/payLine';
import { findRuleTable, type PayRules } from '../payroll/payRules';
import type { Ledger, LedgerEntry } from './Ledger';
import { recalculateWeeks } from './recalculateWeeks';
import type { TimesheetChange } from './reconcileTimesheets';

interface PayContext {
  ledger: Ledger;
  calendar: PayCalendar;
  payRules: PayRules | null;
  periodStart: string;
}

/** Returns the rules and amounts that a changed date starts from, or undefined if it has no categories. */
function getInitialPay(
  { ledger, payRules }: PayContext,
  { timesheet, entry }: TimesheetChange,
): LedgerEntry['pay'] {
  if (!payRules) return undefined;
  if (timesheet.revision > 1) return entry.pay;
  const ruleTable = findRuleTable(payRules, timesheet.payGroup);
  return ruleTable && { ruleTableId: ledger.saveRuleTable(ruleTable), amounts: [] };
}

/** Updates the ledger's categories, and returns what payroll has to add, by date. */
function calculateDifferences(
  context: PayContext,
  employee: ExportedTimesheet,
  changes: TimesheetChange[],
): Map<string, PayAmount[]> {
  const { ledger, calendar, payRules } = context;
  const uncategorizedTimesheets: ExportedTimesheet[] = [];
  for (const change of changes) {
    const pay = getInitialPay(context, change);
    ledger.saveEntry({ ...change.entry, pay }, change.timesheet.date);
    if (!pay && change.timesheet.deltaMinutes !== 0) uncategorizedTimesheets.push(change.timesheet);
  }

  const currentTable =
    payRules && (findRuleTable(payRules, employee.payGroup) ?? findRuleTable(payRules, null));
  const differencesByDate = currentTable
    ? recalculateWeeks({ ledger, calendar, employee, currentTable }, changes)
    : new Map<string, PayAmount[]>();
  for (const { date, deltaMinutes } of uncategorizedTimesheets) {
    const movedAmounts = differencesByDate.get(date) ?? [];
    differencesByDate.set(date, [buildUncategorizedAmount(deltaMinutes), ...movedAmounts]);
  }
  return differencesByDate;
}

function findGroupProblem({ payRules }: PayContext, timesheet: ExportedTimesheet): string | null {
  const { revision, payGroup } = timesheet;
  if (!payRules || revision > 1 || findRuleTable(payRules, payGroup)) return null;
  return `${formatEmployee(timesheet)} is in the pay group "${payGroup}", which your pay rules do not have. Add the group to your pay rules, or correct your staff list.`;
}

/** Returns null for an amount that belongs in the pay lines. */
function findAdjustmentReason(
  context: PayContext,
  timesheet: ExportedTimesheet | undefined,
  { category }: PayAmount,
): string | null {
  if (!timesheet) return 'Another day of its week changed, which moved the overtime.';
  if (timesheet.revision > 1) {
    return context.payRules && category === null
      ? "Changed after it was exported. Choose its category, and check its week's overtime."
      : 'Changed after it was exported.';
  }
  const isLate = timesheet.date < context.periodStart;
  return findGroupProblem(context, timesheet) ?? (isLate ? 'Worked before this pay period.' : null);
}

/** Turns the `changes` of one employee into pay lines and adjustments, in date order. */
export function buildEmployeePayRows(
  context: PayContext,
  employee: ExportedTimesheet,
  changes: TimesheetChange[],
): PayRows {
  const { employeeExternalId, firstName, lastName } = employee;
  const timesheets = changes.map((change) => change.timesheet);
  const problems = timesheets.flatMap((timesheet) => findGroupProblem(context, timesheet) ?? []);
  const differencesByDate = calculateDifferences(context, employee, changes);

  const rows: PayRows = { payLines: [], adjustments: [], problems };
  for (const date of [...differencesByDate.keys()].sort()) {
    const timesheet = timesheets.find((candidate) => candidate.date === date);
    for (const amount of differencesByDate.get(date) ?? []) {
      const line = { employeeExternalId, firstName, lastName, date, ...amount };
      const reason = findAdjustmentReason(context, timesheet, amount);
      if (reason) rows.adjustments.push({ ...line, reason });
      else rows.payLines.push(line);
    }
  }
  return rows;
}
