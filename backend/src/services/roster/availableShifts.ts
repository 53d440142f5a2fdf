import { addCalendarDays, toInstant } from '@shiftlark/domain/businessDate';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, gt, isNull, lt, ne, or, sql } from 'drizzle-orm';

import { shifts } from '../../models/shifts';
import type { EmployeeContext } from '../context';
import { isWithinInterval, shiftKeyset } from './shiftQueries';

/** To colleagues, a shift that is offered for cover reads as an unfilled one without notes. */
function redactOfferedShift(shift: Shift): Shift {
  if (!shift.isOfferedForCover) return shift;
  return { ...shift, employeeId: null, notes: '', changedAt: null, status: 'available' };
}

/** Selects the shifts that the caller can request: open, and within their employment. */
export async function selectAvailableShifts(
  { database, business, employee: { id: employeeId, employmentEndDate }, now }: EmployeeContext,
  interval: Interval,
  cursor?: string,
): Promise<Page<Shift>> {
  const isWithinEmployment = employmentEndDate
    ? lt(shifts.start, toInstant(addCalendarDays(employmentEndDate, 1), '00:00', business.timezone))
    : undefined;
  const rows = await database
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.businessId, business.id),
        or(
          isNull(shifts.employeeId),
          and(sql`${shifts.isOfferedForCover}`, ne(shifts.employeeId, employeeId)),
        ),
        ne(shifts.status, 'cancelled'),
        gt(shifts.start, now.toISOString()),
        isWithinEmployment,
        isWithinInterval(shifts.start, interval),
        shiftKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);
  return shiftKeyset.buildPage(rows.map(redactOfferedShift));
}
