import { toWallClock } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Business } from '@shiftlark/domain/schemas/business';
import { DETAIL_FIELD_NAMES, type DetailFieldName } from '@shiftlark/domain/schemas/detailChange';
import type {
  ExportedDetailChange,
  ExportedLeaveRequest,
  ExportedShiftRequest,
} from '@shiftlark/domain/schemas/exportBatch';
import type { LeaveDetails } from '@shiftlark/domain/schemas/leaveBlock';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import { compact } from 'es-toolkit/array/compact';

import { formatCount, formatDate, formatDateOrRange } from '../formatting';

export const DETAIL_LABELS: Record<DetailFieldName, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  emergencyName: 'Emergency name',
  emergencyPhone: 'Emergency phone',
};

export function describeDetailChange({ fields, previousFields }: ExportedDetailChange): string {
  return DETAIL_FIELD_NAMES.filter((name) => name in fields)
    .map(
      (name) =>
        `${DETAIL_LABELS[name]}: ${fields[name] || 'empty'} (was ${previousFields[name] || 'empty'})`,
    )
    .join('; ');
}

function describeShift(shift: ExportedShiftRequest['shift'], timezone: string): string {
  const start = toWallClock(shift.start, timezone);
  const end = toWallClock(shift.end, timezone);
  const endText = end.date === start.date ? end.time : `${formatDate(end.date)} ${end.time}`;
  const times = `${formatDate(start.date)} ${start.time} to ${endText}`;
  return compact([times, shift.role, shift.location]).join(', ');
}

function describeLeave({
  kind,
  type,
  start,
  end,
  startTime,
  endTime,
  weekdays,
}: LeaveDetails): string {
  return compact([
    kind === 'unavailable' && 'Unavailable',
    type,
    weekdays && formatWeekdays(weekdays),
    formatDateOrRange(start, end),
    startTime && `${startTime} to ${endTime}`,
  ]).join(', ');
}

export function describeShiftRequest(
  { shift, coveredEmployee, clashingLeave = [] }: ExportedShiftRequest,
  { timezone }: Business,
): string {
  const description = [
    describeShift(shift, timezone),
    ...clashingLeave.map(
      (leave) => `Clashes with ${leave.isPending ? 'a request for ' : ''}${describeLeave(leave)}`,
    ),
  ].join('. ');
  if (!coveredEmployee) return description;
  return `Cover for ${formatFullName(coveredEmployee)} (${coveredEmployee.employeeExternalId}): ${description}`;
}

export function describeLeaveRequest(request: ExportedLeaveRequest): string {
  const { note, clashingShifts = [] } = request;
  return compact([
    describeLeave(request),
    clashingShifts.length > 0 &&
      `Clashes with ${formatCount(clashingShifts.length, 'rostered shift')}`,
    note && `Note: ${note}`,
  ]).join('. ');
}
