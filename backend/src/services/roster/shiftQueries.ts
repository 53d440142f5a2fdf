import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import { shiftSchema } from '@shiftlark/domain/schemas/shift';
import { and, eq, gt, gte, lt, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../data/database';
import { type ShiftRow, shifts } from '../../models/shifts';
import { NotFoundError } from '../errors';
import { defineKeyset } from '../pagination';

export const shiftCursorSchema = shiftSchema.pick({ start: true, id: true });

export const shiftKeyset = defineKeyset({
  columns: { start: shifts.start, id: shifts.id },
  schema: shiftCursorSchema,
});

/** Until when an unfilled or offered shift can be requested, as in `isShiftOpen`. */
export const REQUEST_DEADLINE = sql`case when ${shifts.isCoverNeeded} then ${shifts.end} else ${shifts.start} end`;

export function buildIntervalCondition(
  column: PgColumn,
  { start, end }: Record<keyof Interval, string | Placeholder>,
): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}

/** Matches the rostered shifts of `employeeId` that overlap `start` to `end`, as in `findClashingShift`. */
export function buildClashingShiftCondition(
  employeeId: string | PgColumn,
  { start, end }: Interval,
): SQL | undefined {
  return and(
    eq(shifts.employeeId, employeeId),
    eq(shifts.status, 'rostered'),
    gt(shifts.end, start),
    lt(shifts.start, end),
  );
}

/** Throws `NotFoundError` unless the shift matches `scopeCondition`. */
export async function loadShift(
  transaction: Database,
  shiftId: string,
  scopeCondition: SQL,
): Promise<ShiftRow> {
  const [shift] = await transaction
    .select()
    .from(shifts)
    .where(and(eq(shifts.id, shiftId), scopeCondition));
  if (!shift) throw new NotFoundError('Shift', shiftId);
  return shift;
}
