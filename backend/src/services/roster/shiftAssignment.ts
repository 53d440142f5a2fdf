import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { isEmployedOn } from '@shiftlark/domain/employment';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import { and, eq, gt, lt } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';
import { ConflictError, NotFoundError } from '../errors';

export async function loadShift(
  transaction: Database,
  { business }: BusinessContext,
  shiftId: string,
): Promise<ShiftRow> {
  const [shift] = await transaction
    .select()
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), eq(shifts.businessId, business.id)));
  if (!shift) throw new NotFoundError('Shift', shiftId);
  return shift;
}

/** Throws unless `employee` can take `shift` now. A request and its approval both check this. */
export async function assertShiftAssignable(
  transaction: Database,
  { business, now }: BusinessContext,
  shift: ShiftRow,
  employee: Employee,
): Promise<void> {
  if (!isShiftOpen(shift, now))
    throw new ConflictError('shift_unavailable', 'Shift no longer available');

  const date = toBusinessDate(shift.start, business.timezone);
  if (!isEmployedOn(employee, date)) {
    throw new ConflictError(
      'employment_ended',
      `The shift's date (${date}) is after employmentEndDate (${employee.employmentEndDate})`,
    );
  }

  const overlapCount = await transaction.$count(
    shifts,
    and(
      eq(shifts.employeeId, employee.id),
      eq(shifts.status, 'rostered'),
      gt(shifts.end, shift.start),
      lt(shifts.start, shift.end),
    ),
  );
  if (overlapCount > 0)
    throw new ConflictError('shift_overlap', 'This shift overlaps one that is already rostered');
}
