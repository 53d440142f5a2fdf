import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { LeaveDetails } from '@shiftlark/domain/schemas/leaveBlock';
import type { ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { listValueChanges, ValueChange } from '../../../components/lists/ValueChange';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import {
  formatLeaveDates,
  formatLeaveTimes,
  getLeaveReason,
  getLeaveTitle,
} from '../../../formatting/roster';

export function ChangedShiftFields({
  before,
  after,
}: Record<'before' | 'after', ShiftDetails>): ReactNode {
  const { timezone, formatTime, formatTimeWithWeekday } = useBusinessTime();

  return listValueChanges(before, after, {
    Date: ({ start }) => formatDate(toBusinessDate(start, timezone), 'short'),
    Start: ({ start }) => formatTime(start),
    Finish: ({ start, end }) => formatTimeWithWeekday(end, toBusinessDate(start, timezone)),
    Role: ({ role }) => role || 'None',
    Location: ({ location }) => location || 'None',
    Notes: ({ notes }) => notes || 'None',
  }).map((field) => <ValueChange key={field.label} {...field} />);
}

export function ChangedLeaveFields({
  before,
  after,
}: Record<'before' | 'after', LeaveDetails>): ReactNode {
  const { today, formatTimeOfDay } = useBusinessTime();
  return listValueChanges(before, after, {
    Type: getLeaveTitle,
    Dates: (leave) => formatLeaveDates(leave, today),
    Time: (leave) => formatLeaveTimes(leave, formatTimeOfDay) ?? 'All day',
    Reason: (leave) => getLeaveReason(leave) ?? 'None',
  }).map((field) => <ValueChange key={field.label} {...field} />);
}
