import { addCalendarDays, DAYS_PER_WEEK } from '../businessDate';
import type { LeaveDetails } from '../schemas/leaveBlock';
import type { LeaveRequest } from '../schemas/leaveRequest';
import { hasLeaveDates } from './leaveDates';
import { isLeaveCovered, isRequestGranted } from './leavePeriods';

/** Whether `series` has every date of `leave`, at the same times. */
function isPartOfSeries(leave: LeaveDetails, series: LeaveDetails): boolean {
  return leave.startTime === series.startTime && isRequestGranted(leave, [series]);
}

/**
 * Returns the repeating unavailable time that `block` belongs to. The last approved one of `requests`
 * takes precedence, because publishing can divide its block into several.
 */
export function findSeries(
  block: LeaveDetails,
  requests: LeaveRequest[],
): LeaveDetails | undefined {
  const approvedRequests = requests.filter(({ status }) => status === 'approved');
  return [...approvedRequests.reverse(), block].find(
    (series) => series.kind === 'unavailable' && series.weekdays && isPartOfSeries(block, series),
  );
}

/** Extends `series` over `block` if that continues it, as the rows of consecutive monthly files do. */
export function extendSeries(series: LeaveDetails, block: LeaveDetails): LeaveDetails {
  const extendedSeries = { ...series, end: block.end };
  const isNext =
    series.end < block.end && block.start <= addCalendarDays(series.end, DAYS_PER_WEEK);
  return block.weekdays && isNext && isPartOfSeries(block, extendedSeries)
    ? extendedSeries
    : series;
}

/** Returns the part of `leave` on and after `date`. */
export function sliceLeave(leave: LeaveDetails, date: string): LeaveDetails {
  return leave.start < date ? { ...leave, start: date } : leave;
}

/** Whether `leave` has dates from `ending.start` on, and `ending` removed all of them. */
export function isEndedBy(leave: LeaveDetails, ending: LeaveDetails): boolean {
  const laterPart = sliceLeave(leave, ending.start);
  return hasLeaveDates(laterPart) && isPartOfSeries(laterPart, ending);
}

/** Whether a published `row` lists dates that `ending` removed, and that `blocks` have not regained. */
export function isStaleRow(
  row: LeaveDetails,
  ending: LeaveDetails,
  blocks: LeaveDetails[],
): boolean {
  return isEndedBy(row, ending) && !isLeaveCovered(sliceLeave(row, ending.start), blocks);
}

/** Returns the `end` that `leave` has after `ending`, or null when none of its dates remains. */
export function findRemainingEnd(leave: LeaveDetails, ending: LeaveDetails): string | null {
  const end = addCalendarDays(ending.start, -1);
  return hasLeaveDates({ ...leave, end }) ? end : null;
}
