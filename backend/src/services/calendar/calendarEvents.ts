import { addCalendarDays, type DateRange, listDates } from '@shiftlark/domain/businessDate';
import { getLeaveInterval } from '@shiftlark/domain/roster/shiftClashes';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift, ShiftDetails } from '@shiftlark/domain/schemas/shift';
import { type ICalEventData, ICalEventStatus } from 'ical-generator';

export type CalendarShift = ShiftDetails & Pick<Shift, 'id' | 'status' | 'changedAt'>;

/** The shift's id is the UID, so a calendar moves a changed shift instead of adding another. */
export function buildShiftEvent(shift: CalendarShift, businessName: string): ICalEventData {
  const isCancelled = shift.status === 'cancelled';
  const summary = `${shift.role || 'Shift'} at ${businessName}`;
  return {
    id: shift.id,
    // UTC instants need no time zone definition, and stay right across a daylight saving change.
    start: new Date(shift.start),
    end: new Date(shift.end),
    // Some calendars ignore STATUS.
    summary: isCancelled ? `Cancelled: ${summary}` : summary,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    location: shift.location || null,
    description: shift.notes || null,
    lastModified: shift.changedAt,
  };
}

function formatLeaveSummary({ kind, type }: LeaveBlock): string {
  if (kind === 'leave') return type || 'Leave';
  return type ? `Unavailable: ${type}` : 'Unavailable';
}

/** Whole days are one event. A block with times is one event for each of its dates in `range`. */
export function buildLeaveEvents(
  block: LeaveBlock,
  range: DateRange,
  timezone: string,
): ICalEventData[] {
  const summary = formatLeaveSummary(block);
  if (block.startTime === null && block.endTime === null) {
    // `block.end` is inclusive and DTEND is exclusive.
    const end = new Date(addCalendarDays(block.end, 1));
    return [{ id: block.id, summary, allDay: true, start: new Date(block.start), end }];
  }

  const dates = listDates({
    from: block.start > range.from ? block.start : range.from,
    to: block.end < range.to ? block.end : range.to,
  });
  return dates.map((date) => {
    const { start, end } = getLeaveInterval(block, date, timezone);
    return { id: `${block.id}-${date}`, summary, start: new Date(start), end: new Date(end) };
  });
}
