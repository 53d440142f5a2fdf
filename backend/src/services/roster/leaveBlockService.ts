import type { DateRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { type LeaveBlock, leaveBlockSchema } from '@shiftlark/domain/schemas/leaveBlock';
import { and, eq, gte, lte, sql } from 'drizzle-orm';

import { definePagedQuery } from '../../data/database';
import { leaveBlocks } from '../../models/leaveBlocks';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const leaveBlockKeyset = defineKeyset({
  columns: { start: leaveBlocks.start, id: leaveBlocks.id },
  schema: leaveBlockSchema.pick({ start: true, id: true }),
});

const selectLeaveBlocks = definePagedQuery('select_leave_blocks', (database, cursor) =>
  database
    .select()
    .from(leaveBlocks)
    .where(
      and(
        eq(leaveBlocks.employeeId, sql.placeholder('employeeId')),
        gte(leaveBlocks.end, sql.placeholder('from')),
        lte(leaveBlocks.start, sql.placeholder('to')),
        eq(leaveBlocks.isCancelled, false),
        leaveBlockKeyset.isAfterCursor(cursor),
      ),
    )
    .orderBy(...leaveBlockKeyset.orderBy)
    .limit(leaveBlockKeyset.limit),
);

/** Lists the caller's leave and unavailable blocks that touch the range. */
export async function listLeaveBlocks(
  { database, employee }: EmployeeContext,
  { from, to, cursor }: DateRangeQuery,
): Promise<Page<LeaveBlock>> {
  const query = selectLeaveBlocks(database, cursor);
  return leaveBlockKeyset.buildPage(await query.execute({ employeeId: employee.id, from, to }));
}
