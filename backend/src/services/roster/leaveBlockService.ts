import type { DateRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { type LeaveBlock, leaveBlockSchema } from '@shiftlark/domain/schemas/leaveBlock';
import { and, eq, gte, lte } from 'drizzle-orm';

import { leaveBlocks } from '../../models/leaveBlocks';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const leaveBlockKeyset = defineKeyset({
  columns: { start: leaveBlocks.start, id: leaveBlocks.id },
  schema: leaveBlockSchema.pick({ start: true, id: true }),
});

/** Lists the caller's leave and unavailable blocks that touch the range. */
export async function listLeaveBlocks(
  { database, employee }: EmployeeContext,
  { from, to, cursor }: DateRangeQuery,
): Promise<Page<LeaveBlock>> {
  const rows = await database
    .select()
    .from(leaveBlocks)
    .where(
      and(
        eq(leaveBlocks.employeeId, employee.id),
        gte(leaveBlocks.end, from),
        lte(leaveBlocks.start, to),
        eq(leaveBlocks.isCancelled, false),
        leaveBlockKeyset.isAfterCursor(cursor),
      ),
    )
    .orderBy(...leaveBlockKeyset.orderBy)
    .limit(leaveBlockKeyset.limit);
  return leaveBlockKeyset.buildPage(rows);
}
