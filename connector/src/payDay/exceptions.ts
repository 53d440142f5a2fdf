import type { DateRange } from '@shiftlark/domain/businessDate';
import type { EmployeeReference } from '@shiftlark/domain/schemas/exportBatch';
import {
  type ExceptionReason,
  timesheetExceptionSchema,
} from '@shiftlark/domain/schemas/timesheetException';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Conflict } from '../ledger/Ledger';
import { formatYesOrNo } from '../outbox/cellFormats';
import { EMPLOYEE_REFERENCE_COLUMNS, formatRows, type OutboxFile } from '../outbox/OutboxFile';
import type { Session } from '../session';
import { describeConflict } from './exportQuestions';

export interface PayDayException extends EmployeeReference {
  date: string;
  /** Whether the export excludes the date. */
  isHeldBack: boolean;
  /** User-facing text. */
  reason: string;
}

const REASON_TEXTS: Record<ExceptionReason, string> = {
  open: 'Still clocked on',
  pending_correction: 'A correction is waiting for a manager',
  clock_skew: "The phone's clock was wrong",
  correction_overlap: 'Clocked times overlap a correction',
  long_work_period: 'Clocked on for unusually long',
  outside_roster: 'Worked well outside the rostered times',
  roster_gap_worked: 'Stayed clocked on between two shifts',
  long_break: 'A break was unusually long',
  short_break: 'A very short break replaced the default break',
  missing_clock_off: 'Probably forgot to clock off',
  rejected_event: 'A clock on, break or clock off was not accepted',
  mocked_location: 'The phone reported a simulated location',
  off_site: 'Clocked away from the work site',
  not_clocked: 'Rostered but not clocked',
  partly_clocked: 'Over 2 hours of a rostered shift were not clocked',
  on_leave: 'Rostered, but on leave',
  absent: 'Reported absent, with no approved leave',
  unrostered: 'Worked without a rostered shift',
  number_reused:
    'Their employee number now belongs to someone else. To pay them, add them to your staff list with a new number, and this one as their Previous employee number',
};

function toException(conflict: Conflict): PayDayException {
  const { employeeExternalId, firstName, lastName, date } = conflict.timesheet;
  const reason = describeConflict(conflict);
  return { employeeExternalId, firstName, lastName, date, isHeldBack: true, reason };
}

export async function fetchExceptions(
  { api }: Session,
  { from, to }: DateRange,
): Promise<PayDayException[]> {
  const serverExceptions = await api.listItems(
    '/connector/timesheet-exceptions',
    timesheetExceptionSchema,
    { from, to },
  );
  return serverExceptions.map(({ reasons, ...exception }) => ({
    ...exception,
    reason: reasons.map((reason) => REASON_TEXTS[reason]).join('. '),
  }));
}

/** Returns `exceptions` and one for each of `conflicts`, in date order. */
export function addConflicts(
  exceptions: PayDayException[],
  conflicts: Conflict[],
): PayDayException[] {
  return sortBy([...exceptions, ...conflicts.map(toException)], ['date']);
}

export function buildExceptionFile(exceptions: PayDayException[]): OutboxFile {
  return {
    prefix: 'exceptions',
    rowNoun: 'exception',
    ...formatRows(exceptions, {
      ...EMPLOYEE_REFERENCE_COLUMNS,
      Date: (exception) => exception.date,
      'Held back': (exception) => formatYesOrNo(exception.isHeldBack),
      Reason: (exception) => exception.reason,
    }),
  };
}
