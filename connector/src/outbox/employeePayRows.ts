import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';

import type { PayCalendar } from '../payroll/payCalendar';
import { buildUncategorizedAmount, type PayAmount, type PayRows } from '../payroll/payLine';
import { findRuleTable, type PayRules } from '../payroll/payRules';
import { formatEmployee } from './cellFormats';
import type { Ledger } from './Ledger';
import { recalculateWeeks } from './recalculateWeeks';
import type { TimesheetChange } from './reconcileTimesheets';

interface PayContext {
  ledger: Ledger;
  calendar: PayCalendar;
  payRules: PayRules | null;
  periodStart: string;
}

/** Updates the ledger's categories, and returns what payroll has to add, by date. */
function calculateDifferences(
  { ledger, calendar, payRules }: PayContext,
  employee: ExportedTimesheet,
  changes: TimesheetChange[],
): Map<string, PayAmount[]> {
  const groupTable = payRules && findRuleTable(payRules, employee.payGroup);
  const uncategorizedByDate = new Map<string, PayAmount[]>();
  for (const { timesheet, entry } of changes) {
    const { date, revision, deltaMinutes } = timesheet;
    if (groupTable && revision === 1) {
      const pay = { ruleTableId: ledger.saveRuleTable(groupTable), amounts: [] };
      ledger.saveEntry({ ...entry, pay }, date);
    } else if (!payRules || !entry.pay) {
      ledger.saveEntry({ ...entry, pay: undefined }, date);
      if (deltaMinutes !== 0)
        uncategorizedByDate.set(date, [buildUncategorizedAmount(deltaMinutes)]);
    }
  }

  const currentTable = groupTable ?? (payRules && findRuleTable(payRules, null));
  if (!currentTable) return uncategorizedByDate;
  const scope = { ledger, calendar, employee, currentTable };
  return new Map([...uncategorizedByDate, ...recalculateWeeks(scope, changes)]);
}

function findAdjustmentReason(
  timesheet: ExportedTimesheet | undefined,
  periodStart: string,
): string | null {
  if (!timesheet) return 'Another day of its week changed, which moved the overtime.';
  if (timesheet.revision > 1) return 'Changed after it was exported.';
  return timesheet.date < periodStart ? 'Worked before this pay period.' : null;
}

/** Turns the `changes` of one employee into pay lines and adjustments, in date order. */
export function buildEmployeePayRows(
  context: PayContext,
  employee: ExportedTimesheet,
  changes: TimesheetChange[],
): PayRows {
  const { employeeExternalId, firstName, lastName, payGroup } = employee;
  const isGroupUnknown = context.payRules && !findRuleTable(context.payRules, payGroup);
  const groupProblem = `${formatEmployee(employee)} is in the pay group "${payGroup}", which pay-rules.json does not have.`;
  const differencesByDate = calculateDifferences(context, employee, changes);

  const rows: PayRows = { payLines: [], adjustments: [], problems: [] };
  for (const date of [...differencesByDate.keys()].sort()) {
    const timesheet = changes.find((change) => change.timesheet.date === date)?.timesheet;
    const lacksRules = isGroupUnknown && timesheet?.revision === 1;
    if (lacksRules) rows.problems = [groupProblem];
    const reason = lacksRules ? groupProblem : findAdjustmentReason(timesheet, context.periodStart);
    for (const amount of differencesByDate.get(date) ?? []) {
      const line = { employeeExternalId, firstName, lastName, date, ...amount };
      if (reason) rows.adjustments.push({ ...line, reason });
      else rows.payLines.push(line);
    }
  }
  return rows;
}
