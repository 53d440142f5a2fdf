import { addCalendarDays, toInstant, toInstantRange } from '@shiftlark/domain/businessDate';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import { type Shift, type ShiftQuery, shiftSchema } from '@shiftlark/domain/schemas/shift';
import type { Interval } from '@shiftlark/domain/shiftTimes';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { type PgColumn, unionAll } from 'drizzle-orm/pg-core';

import { reassignedShifts } from '../../models/reassignedShifts';
import { shiftChanges } from '../../models/shiftChanges';
import { shifts } from '../../models/shifts';
import type { EmployeeContext } from '../context';
import { NotFoundError } from '../errors';
import { defineKeyset } from '../pagination';

const cursorSchema = shiftSchema.pick({ start: true, id: true });

export const shiftKeyset = defineKeyset({
  columns: { start: shifts.start, id: shifts.id },
  schema: cursorSchema,
});

const ownShiftKeyset = defineKeyset({
  columns: { start: sql`coalesce(${reassignedShifts.start}, ${shifts.start})`, id: shifts.id },
  schema: cursorSchema,
});

function isWithinInterval(column: PgColumn, { start, end }: Interval): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}

/** Selects from the shifts on the caller's roster. One that was reassigned reads as cancelled. */
async function selectOwnShifts(
  { database, employee }: EmployeeContext,
  condition: SQL,
  cursor?: string,
): Promise<Page<Shift>> {
  const rows = await database
    .select({ shift: shifts, reassignedShift: reassignedShifts, change: shiftChanges })
    .from(shifts)
    .leftJoin(
      reassignedShifts,
      and(eq(reassignedShifts.shiftId, shifts.id), eq(reassignedShifts.employeeId, employee.id)),
    )
    .leftJoin(
      shiftChanges,
      and(eq(shiftChanges.shiftId, shifts.id), eq(shiftChanges.employeeId, employee.id)),
    )
    .where(
      and(
        or(eq(shifts.employeeId, employee.id), isNotNull(reassignedShifts.shiftId)),
        condition,
        ownShiftKeyset.isAfterCursor(cursor),
      ),
    )
    .orderBy(...ownShiftKeyset.orderBy)
    .limit(ownShiftKeyset.limit);

  return ownShiftKeyset.buildPage(
    rows.map(({ shift, reassignedShift, change }): Shift => ({
      ...shift,
      ...reassignedShift,
      status: reassignedShift ? 'cancelled' : shift.status,
      unacknowledgedChange: change ?? undefined,
    })),
  );
}

/** Selects the shifts that the caller can request: open, and within their employment. */
async function selectAvailableShifts(
  { database, business, employee: { employmentEndDate }, now }: EmployeeContext,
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
        isNull(shifts.employeeId),
        ne(shifts.status, 'cancelled'),
        gt(shifts.start, now.toISOString()),
        isWithinEmployment,
        isWithinInterval(shifts.start, interval),
        shiftKeyset.isAfterCursor(cursor),
      ),
    )
    .orderBy(...shiftKeyset.orderBy)
    .limit(shiftKeyset.limit);
  return shiftKeyset.buildPage(rows);
}

/** Lists the caller's shifts, or the available ones, that start on a business date in the range. */
export function listShifts(context: EmployeeContext, query: ShiftQuery): Promise<Page<Shift>> {
  const { database, employee, business } = context;
  const interval = toInstantRange(query, business.timezone);
  if (query.available) return selectAvailableShifts(context, interval, query.cursor);

  // A union, unlike an `or` across the join, lets each table use its index.
  const shiftIds = unionAll(
    database
      .select({ id: shifts.id })
      .from(shifts)
      .where(and(eq(shifts.employeeId, employee.id), isWithinInterval(shifts.start, interval))),
    database
      .select({ id: reassignedShifts.shiftId })
      .from(reassignedShifts)
      .where(
        and(
          eq(reassignedShifts.employeeId, employee.id),
          isWithinInterval(reassignedShifts.start, interval),
        ),
      ),
  );
  return selectOwnShifts(context, inArray(shifts.id, shiftIds), query.cursor);
}

export function listChangedShifts(
  context: EmployeeContext,
  { cursor }: PageQuery,
): Promise<Page<Shift>> {
  return selectOwnShifts(context, isNotNull(shiftChanges.id), cursor);
}

export async function getShift(context: EmployeeContext, shiftId: string): Promise<Shift> {
  const [shift] = (await selectOwnShifts(context, eq(shifts.id, shiftId))).items;
  if (!shift) throw new NotFoundError('Shift', shiftId);
  return shift;
}

/** Does nothing when the shift has changed again since `changeId`, so no change goes unseen. */
export async function acknowledgeShiftChange(
  context: EmployeeContext,
  shiftId: string,
  changeId: string,
): Promise<Shift> {
  await context.database
    .delete(shiftChanges)
    .where(
      and(
        eq(shiftChanges.id, changeId),
        eq(shiftChanges.shiftId, shiftId),
        eq(shiftChanges.employeeId, context.employee.id),
      ),
    );
  return getShift(context, shiftId);
}
