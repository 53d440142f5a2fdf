import { setImmediate } from 'node:timers/promises';

import type { DateRange } from '@shiftlark/domain/businessDate';
import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import { uniq } from 'es-toolkit/array/uniq';

import { groupByEmployee } from '../payroll/groupByEmployee';
import { fitToLayout } from '../payroll/layouts/fitToLayout';
import { LAYOUTS } from '../payroll/layouts/layouts';
import { fetchSharedIdentifiers } from '../payroll/layouts/sharedIdentifiers';
import { createPayCalendar } from '../payroll/payCalendar';
import type { PayRows } from '../payroll/payLine';
import type { PayrollSettings } from '../payroll/payrollSettings';
import type { Session } from '../session';
import { buildEmployeePayRows } from './employeePayRows';
import { type Conflict, Ledger } from './Ledger';
import type { LedgerScope } from './ledgerFiles';
import { discardOutdatedAmounts } from './recalculateWeeks';
import { reconcileTimesheets, type ServerHours } from './reconcileTimesheets';

export interface PlanOptions {
  period: DateRange;
  settings: PayrollSettings;
  /** Whether a person has chosen to pay a restored server's hours. */
  isConfirmed: (conflict: Conflict) => boolean;
}

/** What a delivery of some hours would write. */
export interface HoursPlan extends PayRows {
  period: DateRange;
  settings: PayrollSettings;
  timesheets: ExportedTimesheet[];
  duplicateCount: number;
  /** As it would be after the delivery. */
  ledger: Ledger;
}

/** Writes nothing, so a preview and a delivery share it. */
export async function planHours(
  scope: LedgerScope & Pick<Session, 'api'>,
  serverHours: ServerHours,
  { period, settings, isConfirmed }: PlanOptions,
): Promise<HoursPlan> {
  const ledger = new Ledger(scope);
  const { changes, duplicateCount, missedTimesheets } = reconcileTimesheets(
    ledger,
    serverHours,
    isConfirmed,
  );
  const timesheets = changes.map((change) => change.timesheet);

  const calendar = createPayCalendar(scope.business);
  const context = { ledger, calendar, payRules: settings.payRules, periodStart: period.from };
  for (const timesheet of missedTimesheets) discardOutdatedAmounts(context, timesheet);

  const employeeRows: PayRows[] = [];
  for (const { employee, items } of groupByEmployee(changes, (change) => change.timesheet)) {
    employeeRows.push(buildEmployeePayRows(context, employee, items));
    // Yields to the timer that refreshes the directory's lock.
    await setImmediate();
  }

  const payLines = employeeRows.flatMap((rows) => rows.payLines);
  const layoutInput = { payLines, timesheets, settings, timezone: calendar.timezone };
  const layout = settings.layout && LAYOUTS[settings.layout];
  const layoutRows =
    layout &&
    fitToLayout(layout, layoutInput, await fetchSharedIdentifiers(scope.api, layout, settings));
  const allRows = layoutRows ? [...employeeRows, layoutRows] : employeeRows;
  return {
    period,
    settings,
    timesheets,
    duplicateCount,
    ledger,
    payLines: layoutRows?.payLines ?? payLines,
    adjustments: allRows.flatMap((rows) => rows.adjustments),
    problems: uniq(allRows.flatMap((rows) => rows.problems)),
  };
}
