import type { DateRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { type LeaveBlock, leaveBlockSchema } from '@shiftlark/domain/schemas/leaveBlock';
import { and, eq, gte, lte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { definePagedQuery } from '../../data/database';
import { leaveBlocks } from '../../models/leaveBlocks';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const leaveBlockKeyset = defineKeyset({
  columns: { start: leaveBlocks.start, id: leaveBlocks.id },
  schema: leaveBlockSchema.pick({ start: true, id: true }),
});

/** Matches an employee's blocks that are not cancelled and that overlap `from` to `to`. */
export function buildActiveLeaveCondition({
  employeeId,
  from,
  to,
}: Record<'employeeId' | 'from' | 'to', string | Placeholder>): SQL | undefined {
  return and(
    eq(leaveBlocks.employeeId, employeeId),
    gte(leaveBlocks.end, from),
    lte(leaveBlocks.start, to),
    eq(leaveBlocks.isCancelled, false),
  );
}

const selectLeaveBlocks = definePagedQuery('select_leave_blocks', (database, cursor) =>
  database
    .select()
    .from(leaveBlocks)
    .where(
      and(
        buildActiveLeaveCondition({
          employeeId: sql.placeholder('employeeId'),
          from: sql.placeholder('from'),
          to: sql.placeholder('to'),
        }),
        leaveBlockKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveBlockKeyset.orderBy)
    .limit(leaveBlockKeyset.limit),
);

/** Lists the caller's leave and unavailable blocks that overlap `from` to `to`. */
export async function listLeaveBlocks(
  { database, employee }: EmployeeContext,
  { from, to, cursor }: DateRangeQuery,
): Promise<Page<LeaveBlock>> {
  const query = selectLeaveBlocks(database, cursor);
  return leaveBlockKeyset.buildPage(await query.execute({ employeeId: employee.id, from, to }));
}
