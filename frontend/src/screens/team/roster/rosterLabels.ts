import type { MemberDay } from '@shiftlark/domain/roster/teamRoster';
import type { LeaveDetails } from '@shiftlark/domain/schemas/leaveBlock';

import { formatDate } from '../../../formatting/dates';
import { joinParts } from '../../../formatting/joinParts';
import { formatLeaveTimes, getLeaveTitle } from '../../../formatting/roster';
import type { TimeFormatters } from '../../../formatting/times';

export const ABSENCE_APPEARANCE = {
  icon: 'account-off-outline',
  tone: 'error',
  label: 'Absent',
} as const;

export const AFTER_EMPLOYMENT_APPEARANCE = {
  icon: 'alert-outline',
  tone: 'error',
  label: 'Rostered after their last day',
} as const;

/** Formats as "Annual leave" or "Unavailable · 1:00 pm – 6:00 pm". */
export function describeLeave(block: LeaveDetails, { formatTimeOfDay }: TimeFormatters): string {
  return joinParts(getLeaveTitle(block), formatLeaveTimes(block, formatTimeOfDay));
}

/** Returns one line for each shift and block of `day`, such as "Mon: 9:00 am – 5:00 pm". */
export function describeMemberDay(day: MemberDay, formatters: TimeFormatters): string[] {
  return [
    ...day.shifts.map(({ start, end, isAbsent }) =>
      joinParts(formatters.formatTimeRange(start, end), isAbsent && ABSENCE_APPEARANCE.label),
    ),
    ...day.leaveBlocks.map((block) => describeLeave(block, formatters)),
  ].map((text) => `${formatDate(day.date, 'weekday')}: ${text}`);
}
