import type { LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import { and, eq, gte, lte, not, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../data/database';
import { toJsonArray, toJsonObject } from '../../data/jsonSelection';
import { employees } from '../../models/employees';
import { leaveBlocks } from '../../models/leaveBlocks';

/** Selects the leave of the outer query's employee that has a date between `from` and `to`. */
export function selectLeavePeriods(
  database: Database,
  { from, to }: Record<'from' | 'to', string | SQLWrapper>,
): SQL<LeavePeriod[]> {
  const { start, end, startTime, endTime, weekdays } = leaveBlocks;
  return toJsonArray(
    database
      .select({ row: toJsonObject({ start, end, startTime, endTime, weekdays }) })
      .from(leaveBlocks)
      .where(
        and(
          eq(leaveBlocks.employeeId, employees.id),
          gte(end, from),
          lte(start, to),
          eq(leaveBlocks.kind, 'leave'),
          not(leaveBlocks.isCancelled),
        ),
      ),
  );
}
