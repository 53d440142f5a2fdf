import { findLeaveOverlap } from '@shiftlark/domain/roster/leavePeriods';
import type { LeaveDetails } from '@shiftlark/domain/schemas/leaveBlock';
import { findLeaveEndError } from '@shiftlark/domain/schemas/leaveRequest';

import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatLeaveDates, getLeaveTitle } from '../../../formatting/roster';
import { useLeaveRequests } from '../../../hooks/useLeave';
import { useRosterRange } from '../../../hooks/useRoster';

/**
 * Describes the downloaded leave or request for which the API would reject `leave`, or returns null.
 * `requestId` is the form's own, which is already stored if only a response was lost.
 */
export function useLeaveOverlap(leave: LeaveDetails, requestId: string): string | null {
  const { today } = useBusinessTime();
  const end = findLeaveEndError(leave.start, leave.end) === null ? leave.end : leave.start;
  const { data: roster } = useRosterRange({ from: leave.start, to: end });
  const { data: requests = [] } = useLeaveRequests();
  const otherRequests = requests.filter(({ id }) => id !== requestId);
  const overlap = findLeaveOverlap({ ...leave, end }, otherRequests, roster?.leaveBlocks ?? []);
  if (!overlap) return null;

  const dates = formatLeaveDates(overlap, today);
  if ('status' in overlap)
    return `You already have a pending request for ${dates}. Withdraw it first, or choose other days.`;
  if (overlap.kind === 'unavailable')
    return `You are already unavailable for some of this time (${dates}). Choose other days or times.`;
  return `You already have ${getLeaveTitle(overlap)} for ${dates}. Choose other days.`;
}
