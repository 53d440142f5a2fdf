import { type DateRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { listLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import {
  type ChangedLeaveBlock,
  type LeaveBlock,
  type LeaveBlockQuery,
  leaveBlockSchema,
  type LeaveChange,
} from '@shiftlark/domain/schemas/leaveBlock';
import { and, eq, getTableColumns, gte, isNotNull, sql } from 'drizzle-orm';

import { definePagedQuery } from '../../data/database';
import { leaveBlocks } from '../../models/leaveBlocks';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';
import { buildActiveLeaveCondition } from './leaveQueries';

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
        buildActiveLeaveCondition({ from: sql.placeholder('from'), to: sql.placeholder('to') }),
        leaveBlockKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveBlockKeyset.orderBy)
    .limit(leaveBlockKeyset.limit),
);

function expandBlock(block: LeaveBlock, range: DateRange): LeaveBlock[] {
  if (!block.weekdays) return [block];
  return listLeaveDates(block, range).map((date) => ({ ...block, start: date, end: date }));
}

/** Lists the caller's leave and unavailable blocks that overlap `from` to `to`. */
export async function listLeaveBlocks(
  { database, employee }: EmployeeContext,
  { from, to, cursor, expand }: LeaveBlockQuery,
): Promise<Page<LeaveBlock>> {
  const query = selectLeaveBlocks(database, cursor);
  const page = leaveBlockKeyset.buildPage(
    await query.execute({ employeeId: employee.id, from, to }),
  );
  if (!expand) return page;
  return { ...page, items: page.items.flatMap((block) => expandBlock(block, { from, to })) };
}

const selectChangedBlocks = definePagedQuery('select_changed_leave_blocks', (database, cursor) => {
  const previousEnd = sql`(${leaveBlocks.unacknowledgedChange} #>> '{previous,end}')::date`;
  return database
    .select({
      ...getTableColumns(leaveBlocks),
      unacknowledgedChange: sql<LeaveChange>`${leaveBlocks.unacknowledgedChange}`,
    })
    .from(leaveBlocks)
    .where(
      and(
        eq(leaveBlocks.employeeId, sql.placeholder('employeeId')),
        isNotNull(leaveBlocks.unacknowledgedChange),
        gte(sql`greatest(${leaveBlocks.end}, ${previousEnd})`, sql.placeholder('today')),
        leaveBlockKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...leaveBlockKeyset.orderBy)
    .limit(leaveBlockKeyset.limit);
});

/** Lists the caller's blocks that have an unacknowledged change to today or a later date. */
export async function listChangedLeaveBlocks(
  { database, business, employee, now }: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<ChangedLeaveBlock>> {
  const parameters = { employeeId: employee.id, today: toBusinessDate(now, business.timezone) };
  return leaveBlockKeyset.buildPage(
    await selectChangedBlocks(database, cursor).execute(parameters),
  );
}
