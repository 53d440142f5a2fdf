import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { describeShiftTime } from '@shiftlark/domain/notificationText';
import { formatFullName } from '@shiftlark/domain/personName';
import { type Employee, isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { PublishWarning } from '@shiftlark/domain/schemas/publish';
import { and, eq, gt } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { shifts } from '../../models/shifts';
import type { BusinessContext } from '../context';

/**
 * Reports the first unfinished shift after the `employmentEndDate` of each of `publishedEmployees`,
 * which are in row order.
 */
export async function listEmploymentEndWarnings(
  transaction: Database,
  { business: { timezone }, now }: BusinessContext,
  publishedEmployees: Employee[],
): Promise<PublishWarning[]> {
  const employeeIds = publishedEmployees.flatMap(({ id, employmentEndDate }) =>
    employmentEndDate === null ? [] : id,
  );
  const unfinishedShifts = await transaction
    .select({ employeeId: shifts.employeeId, start: shifts.start, end: shifts.end })
    .from(shifts)
    .where(
      and(
        buildAnyOfCondition(shifts.employeeId, employeeIds),
        eq(shifts.status, 'rostered'),
        gt(shifts.end, now.toISOString()),
      ),
    )
    .orderBy(shifts.start);
  const shiftsByEmployeeId = groupBy(unfinishedShifts, (shift) => shift.employeeId ?? '');

  return publishedEmployees.flatMap((employee, rowIndex) => {
    const firstShift = shiftsByEmployeeId[employee.id]?.find(
      (shift) => !isEmployedOn(employee, toBusinessDate(shift.start, timezone)),
    );
    if (!firstShift) return [];
    const message = `${formatFullName(employee)} is still rostered after their End date, first on ${describeShiftTime(firstShift, timezone)}`;
    return { rowIndex, code: 'employment_ended', message };
  });
}
