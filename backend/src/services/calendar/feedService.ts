import {
  addCalendarDays,
  type DateRange,
  toBusinessDate,
  toInstantRange,
} from '@shiftlark/domain/businessDate';
import { listLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import { getLeaveInterval } from '@shiftlark/domain/roster/shiftClashes';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { ShiftDetails } from '@shiftlark/domain/schemas/shift';
import { secondsInHour } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import { escape, ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { Database } from '../../data/database';
import { businesses } from '../../models/businesses';
import { calendarSubscriptions } from '../../models/calendarSubscriptions';
import { employees } from '../../models/employees';
import type { LeaveBlockRow } from '../../models/leaveBlocks';
import { reassignedShifts } from '../../models/reassignedShifts';
import { type ShiftRow, shifts } from '../../models/shifts';
import { hashSecret } from '../accounts/secrets';
import type { RequestContext } from '../context';
import { ApiError } from '../errors';
import { loadActiveLeaveBlocks } from '../roster/leaveQueries';
import { buildIntervalCondition } from '../roster/shiftQueries';

type CalendarShift = ShiftDetails & Pick<ShiftRow, 'id' | 'status' | 'changedAt' | 'revision'>;

/** The shift's id is the UID, so a calendar moves a changed shift instead of adding another. */
function buildShiftEvent(shift: CalendarShift, businessName: string): ICalEventData {
  const isCancelled = shift.status === 'cancelled';
  const summary = `${shift.role || 'Shift'} at ${businessName}`;
  return {
    id: shift.id,
    sequence: shift.revision,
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

function formatLeaveSummary({ kind, type }: LeaveBlockRow): string {
  if (kind === 'leave') return type || 'Leave';
  return type ? `Unavailable: ${type}` : 'Unavailable';
}

/** `lastDate` is inclusive and DTEND is exclusive. */
function buildAllDayFields(firstDate: string, lastDate: string): ICalEventData {
  return { allDay: true, start: new Date(firstDate), end: new Date(addCalendarDays(lastDate, 1)) };
}

/** Consecutive whole days are one event. Any other block is one event for each of its dates in `range`. */
function buildLeaveEvents(
  block: LeaveBlockRow,
  range: DateRange,
  timezone: string,
): ICalEventData[] {
  const fields = { summary: formatLeaveSummary(block), sequence: block.revision };
  const isAllDay = block.startTime === null;
  if (isAllDay && !block.weekdays)
    return [{ ...fields, ...buildAllDayFields(block.start, block.end), id: block.id }];

  return listLeaveDates(block, range).map((date) => {
    const id = `${block.id}-${date}`;
    if (isAllDay) return { ...fields, ...buildAllDayFields(date, date), id };
    const { start, end } = getLeaveInterval(block, date, timezone);
    return { ...fields, id, start: new Date(start), end: new Date(end) };
  });
}

const PAST_DAY_COUNT = 60;
const FUTURE_DAY_COUNT = 365;

/** Returns a reassigned shift as cancelled, with its values from before the reassignment. */
async function selectShifts(
  database: Database,
  employeeId: string,
  interval: Interval,
): Promise<CalendarShift[]> {
  const ownRows = await database
    .select()
    .from(shifts)
    .where(and(eq(shifts.employeeId, employeeId), buildIntervalCondition(shifts.start, interval)))
    .orderBy(shifts.start);
  const reassignedRows = await database
    .select()
    .from(reassignedShifts)
    .where(
      and(
        eq(reassignedShifts.employeeId, employeeId),
        buildIntervalCondition(reassignedShifts.start, interval),
      ),
    );
  return [
    ...ownRows,
    ...reassignedRows.map((row): CalendarShift => ({
      ...row,
      id: row.shiftId,
      status: 'cancelled',
    })),
  ];
}

/** Returns the iCalendar text of the shifts and leave of the employee who holds `token`. */
export async function buildCalendarFeed(
  { database, now }: RequestContext,
  token: string,
): Promise<string> {
  const [subscriber] = await database
    .select({ employeeId: employees.id, name: businesses.name, timezone: businesses.timezone })
    .from(calendarSubscriptions)
    .innerJoin(employees, eq(employees.id, calendarSubscriptions.employeeId))
    .innerJoin(businesses, eq(businesses.id, employees.businessId))
    .where(eq(calendarSubscriptions.tokenHash, hashSecret(token)));
  // NotFoundError would quote the token.
  if (!subscriber) throw new ApiError(404, 'not_found', 'No calendar has this token');

  const { employeeId, name, timezone } = subscriber;
  const today = toBusinessDate(now, timezone);
  const range = {
    from: addCalendarDays(today, -PAST_DAY_COUNT),
    to: addCalendarDays(today, FUTURE_DAY_COUNT),
  };
  const [ownShifts, blocks] = await Promise.all([
    selectShifts(database, employeeId, toInstantRange(range, timezone)),
    loadActiveLeaveBlocks(database, [employeeId], range),
  ]);
  const events = [
    ...ownShifts.map((shift) => buildShiftEvent(shift, name)),
    ...blocks.flatMap((block) => buildLeaveEvents(block, range, timezone)),
  ];

  return new ICalCalendar({
    // The library escapes an event's text, but not the calendar's name.
    name: escape(`${name} roster`, false),
    prodId: { company: 'Shiftlark', product: 'Roster' },
    ttl: secondsInHour,
    events: events.map((event) => ({ ...event, stamp: now })),
  }).toString();
}
