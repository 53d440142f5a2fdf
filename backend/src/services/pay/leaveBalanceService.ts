import type { EmployeePageQuery, Page } from '@shiftlark/domain/schemas/common';
import { type LeaveBalance, leaveBalanceSchema } from '@shiftlark/domain/schemas/leaveBalance';
import { and, eq } from 'drizzle-orm';

import { leaveBalances } from '../../models/leaveBalances';
import { getAccessibleEmployee } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const leaveBalanceKeyset = defineKeyset({
  columns: { type: leaveBalances.type },
  schema: leaveBalanceSchema.pick({ type: true }),
});

export async function listLeaveBalances(
  context: EmployeeContext,
  { employeeId, cursor }: EmployeePageQuery,
): Promise<Page<LeaveBalance>> {
  const employee = await getAccessibleEmployee(context, employeeId);
  const rows = await context.database
    .select()
    .from(leaveBalances)
    .where(
      and(
        eq(leaveBalances.employeeId, employee.id),
        leaveBalanceKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveBalanceKeyset.orderBy)
    .limit(leaveBalanceKeyset.limit);
  return leaveBalanceKeyset.buildPage(rows);
}
