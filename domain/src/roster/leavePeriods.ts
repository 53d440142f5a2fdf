import {
  addCalendarDays,
  type DateRange,
  DAYS_PER_WEEK,
  isSameOrAdjacentDate,
} from '../businessDate';
import type { LeaveDetails, LeavePeriod } from '../schemas/leaveBlock';
import type { LeaveRequest } from '../schemas/leaveRequest';
import { WEEKDAYS } from '../weekdays';
import { hasLeaveDates, listLeaveDates } from './leaveDates';
import { getLeaveInterval } from './shiftClashes';
import { areTimesOverlapping } from './shiftTimes';

export type LeaveDates = Pick<LeavePeriod, 'start' | 'end'>;
type KindAndDates = Pick<LeaveDetails, 'kind' | 'start' | 'end'>;

/** Equal for leave of the same kind and type, in any letter case. */
export function getLeaveTypeKey({ kind, type }: Pick<LeaveDetails, 'kind' | 'type'>): string {
  return `${kind}/${type.trim().toLowerCase()}`;
}

export function hasSameKindAndDates(left: KindAndDates, right: KindAndDates): boolean {
  return left.kind === right.kind && left.start === right.start && left.end === right.end;
}

/** An overnight period extends into the date after its `end`. */
export function areLeavePeriodsOverlapping(left: LeavePeriod, right: LeavePeriod): boolean {
  // The times repeat weekly, so periods that overlap do so within a week of the later start.
  const laterStart = left.start > right.start ? left.start : right.start;
  const from = addCalendarDays(laterStart, -1);
  if (left.end < from || right.end < from) return false;

  const range: DateRange = { from, to: addCalendarDays(laterStart, DAYS_PER_WEEK) };
  const rightDates = listLeaveDates(right, range);
  return listLeaveDates(left, range).some((leftDate) =>
    rightDates.some(
      (rightDate) =>
        isSameOrAdjacentDate(leftDate, rightDate) &&
        areTimesOverlapping(
          getLeaveInterval(left, leftDate, 'UTC'),
          getLeaveInterval(right, rightDate, 'UTC'),
        ),
    ),
  );
}

/** Whether both have the same kind and type, and overlap. */
export function isSameLeave(left: LeaveDetails, right: LeaveDetails): boolean {
  return (
    getLeaveTypeKey(left) === getLeaveTypeKey(right) && areLeavePeriodsOverlapping(left, right)
  );
}

/** Returns the runs of consecutive dates of `period` that are in none of `removedPeriods`. */
export function subtractDates(period: LeaveDates, removedPeriods: LeaveDates[]): LeaveDates[] {
  let runs = [{ start: period.start, end: period.end }];
  for (const { start, end } of removedPeriods) {
    runs = runs.flatMap((run) => {
      if (end < run.start || run.end < start) return run;
      return [
        { start: run.start, end: addCalendarDays(start, -1) },
        { start: addCalendarDays(end, 1), end: run.end },
      ].filter((part) => part.start <= part.end);
    });
  }
  return runs;
}

function coversTimes(block: LeavePeriod, { startTime, endTime }: LeavePeriod): boolean {
  return block.startTime === null || (block.startTime === startTime && block.endTime === endTime);
}

/** Whether `blocks` of its kind and type have every date of `leave`, for whole days or its times. */
export function isLeaveCovered(leave: LeaveDetails, blocks: LeaveDetails[]): boolean {
  const similarBlocks = blocks.filter(
    (block) => getLeaveTypeKey(block) === getLeaveTypeKey(leave) && coversTimes(block, leave),
  );
  return (leave.weekdays ?? WEEKDAYS).every((weekday) => {
    const weekdayBlocks = similarBlocks.filter(
      ({ weekdays }) => weekdays?.includes(weekday) ?? true,
    );
    const uncoveredRuns = subtractDates(leave, weekdayBlocks);
    return !uncoveredRuns.some((run) => hasLeaveDates({ ...run, weekdays: [weekday] }));
  });
}

/** Whether `blocks` cover `request`, or one of them has its kind and dates under another type. */
export function isRequestGranted(request: LeaveDetails, blocks: LeaveDetails[]): boolean {
  return (
    isLeaveCovered(request, blocks) ||
    blocks.some(
      (block) =>
        hasSameKindAndDates(block, request) &&
        isLeaveCovered(request, [{ ...block, type: request.type }]),
    )
  );
}

/**
 * Returns the pending request of the same kind, or the block of the same type, that overlaps a new
 * `request`. An unavailable time without a reason has the type of any other.
 */
export function findLeaveOverlap<Block extends LeaveDetails>(
  request: LeaveDetails,
  requests: LeaveRequest[],
  blocks: Block[],
): LeaveRequest | Block | undefined {
  const hasSameType = (block: Block): boolean =>
    getLeaveTypeKey(block) === getLeaveTypeKey(request) ||
    (block.kind === 'unavailable' && (block.type === '' || request.type.trim() === ''));
  return [
    ...requests.filter(({ status }) => status === 'pending'),
    ...blocks.filter(hasSameType),
  ].find((leave) => leave.kind === request.kind && areLeavePeriodsOverlapping(leave, request));
}
