import { countDays, toBusinessDate } from '@shiftlark/domain/businessDate';
import { sumLeaveMinutes } from '@shiftlark/domain/hours/shiftLeave';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import { listLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import type { Roster } from '@shiftlark/domain/roster/rosterDays';
import { findClashingLeave, findRosterClash } from '@shiftlark/domain/roster/shiftClashes';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { Profile } from '@shiftlark/domain/schemas/employee';
import type {
  ChangedLeaveBlock,
  LeaveDetails,
  LeavePeriod,
} from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { formatWeekdays } from '@shiftlark/domain/weekdays';

import { formatCount } from './counts';
import { formatDate, formatDateRange } from './dates';
import { formatDuration } from './durations';
import { joinParts } from './joinParts';

const DAY_OFFSET_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats as "today", "tomorrow", "in 3 days" or "3 days ago". */
export function describeDayOffset(date: string, today: string): string {
  const offset = countDays({ from: today, to: date }) - 1;
  return DAY_OFFSET_NAMES[offset] ?? (offset > 0 ? `in ${offset} days` : `${-offset} days ago`);
}

/** Formats as "8 h", or as "8 h · finishes Sat 13 Mar" for a shift that ends on a later date. */
export function describeShiftLength(shift: Interval, timezone: string): string {
  const endDate = toBusinessDate(shift.end, timezone);
  return joinParts(
    formatDuration(calculateElapsedMinutes(shift)),
    endDate !== toBusinessDate(shift.start, timezone) && `finishes ${formatDate(endDate, 'short')}`,
  );
}

/** The label for a shift that is cancelled or has an unacknowledged change. */
export function getChangeLabel({
  status,
  isCovered,
  unacknowledgedChange,
}: Shift): 'Covered' | 'Cancelled' | 'Changed' | 'Added' {
  if (isCovered) return 'Covered';
  if (status === 'cancelled') return 'Cancelled';
  const previous = unacknowledgedChange?.previous;
  return previous && !previous.isCancelled ? 'Changed' : 'Added';
}

export function getLeaveChangeLabel({
  isCancelled,
  unacknowledgedChange,
}: ChangedLeaveBlock): 'Cancelled' | 'Changed' | 'Added' {
  if (isCancelled) return 'Cancelled';
  return unacknowledgedChange.previous ? 'Changed' : 'Added';
}

export function getLeaveTitle({ kind, type }: LeaveDetails): string {
  return kind === 'leave' ? type || 'Leave' : 'Unavailable';
}

/** The reason for an unavailable time, unless it is empty or repeats the title. */
export function getLeaveReason(block: LeaveDetails): string | null {
  const isTitle = block.type.toLowerCase() === getLeaveTitle(block).toLowerCase();
  return isTitle ? null : block.type || null;
}

/** Formats as "8 – 14 March", or as "Tuesdays and Thursdays, 9 Mar – 30 Jun". */
export function formatLeaveDates({ start, end, weekdays }: LeavePeriod, today: string): string {
  const dates = formatDateRange({ from: start, to: end }, today);
  return weekdays ? `${formatWeekdays(weekdays)}, ${dates}` : dates;
}

/** Formats as "4 days", "3 h" or "6 h over 2 days". */
export function formatLeaveLength(period: LeavePeriod, timezone: string): string {
  const dayCount = listLeaveDates(period).length;
  if (period.startTime === null) return formatCount(dayCount, 'day');
  const duration = formatDuration(sumLeaveMinutes(period, timezone));
  return dayCount === 1 ? duration : `${duration} over ${formatCount(dayCount, 'day')}`;
}

/** Formats as "1:00 pm – 6:00 pm". Returns null for a block of whole days. */
export function formatLeaveTimes(
  { startTime, endTime }: LeaveDetails,
  formatTimeOfDay: (time: string) => string,
): string | null {
  if (startTime === null || endTime === null) return null;
  const range = `${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`;
  return endTime <= startTime ? `${range} next day` : range;
}

export function getLeaveNoun({ kind }: LeaveDetails): string {
  return kind === 'leave' ? 'leave' : 'unavailable time';
}

export function describeLeaveClash(block: LeaveDetails): string {
  return `Clashes with your ${getLeaveNoun(block)}`;
}

export interface ShiftClashText {
  label: string;
  /** Completes "My shift on Monday…" in a message to management. */
  predicate: string;
}

export function describeShiftClash(
  shift: Shift,
  { shifts, leaveBlocks }: Roster,
  profile: Profile,
  timezone: string,
): ShiftClashText | undefined {
  if (shift.isCoverNeeded) return undefined;
  const rosterClash = findRosterClash(shift, shifts, profile, timezone);
  if (rosterClash?.code === 'employment_ended')
    return { label: 'After your last day', predicate: 'is after my last day' };
  const block = findClashingLeave(shift, leaveBlocks, timezone);
  const noun = rosterClash ? 'other shift' : block && getLeaveNoun(block);
  if (!noun) return undefined;
  return { label: `Clashes with your ${noun}`, predicate: `clashes with my ${noun}` };
}
