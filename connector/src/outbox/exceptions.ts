import { formatFullName } from '@shiftlark/domain/personName';
import type {
  ExceptionReason,
  TimesheetException,
} from '@shiftlark/domain/schemas/timesheetException';

import { formatDate } from '../formatting';
import { formatYesOrNo } from './cellFormats';
import { EMPLOYEE_COLUMNS, formatRows, type OutboxFile } from './OutboxFile';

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
  on_leave: 'Rostered, but on leave',
  unrostered: 'Worked without a rostered shift',
};

function describeReasons({ reasons }: TimesheetException): string {
  return reasons.map((reason) => REASON_TEXTS[reason]).join('. ');
}

export function describeException(exception: TimesheetException): string {
  const employee = `${formatFullName(exception)} (${exception.employeeExternalId})`;
  const effect = exception.isHeldBack ? ' Held back.' : '';
  return `${formatDate(exception.date)}, ${employee}: ${describeReasons(exception)}.${effect}`;
}

export function buildExceptionFile(exceptions: TimesheetException[]): OutboxFile {
  return {
    prefix: 'exceptions',
    rowNoun: 'exception',
    ...formatRows(exceptions, {
      ...EMPLOYEE_COLUMNS,
      Date: (exception) => exception.date,
      'Held back': (exception) => formatYesOrNo(exception.isHeldBack),
      Reason: describeReasons,
    }),
  };
}
