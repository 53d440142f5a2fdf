import { toInstantRange } from '@shiftlark/domain/businessDate';
import type { DateRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { and, eq, gte, lt } from 'drizzle-orm';

import { shifts } from '../../models/shifts';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const shiftKeyset = defineKeyset({
  columns: { start: shifts.start, id: shifts.id },
  schema: shiftSchema.pick({ start: true, id: true }),
});

/** Lists the caller's shifts that start on a business date in the range. */
export async function listShifts(
  { database, employee, business }: EmployeeContext,
  query: DateRangeQuery,
): Promise<Page<Shift>> {
  const { start, end } = toInstantRange(query, business.timezone);
  const rows = await database
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.employeeId, employee.id),
        gte(shifts.start, start),
        lt(shifts.start, end),
        shiftKeyset.isAfterCursor(query.cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);
  return shiftKeyset.buildPage(rows);
}
