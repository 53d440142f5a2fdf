import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import { shiftSchema } from '@shiftlark/domain/schemas/shift';
import { and, gte, lt, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { shifts } from '../../models/shifts';
import { defineKeyset } from '../pagination';

export const shiftCursorSchema = shiftSchema.pick({ start: true, id: true });

export const shiftKeyset = defineKeyset({
  columns: { start: shifts.start, id: shifts.id },
  schema: shiftCursorSchema,
});

export function isWithinInterval(
  column: PgColumn,
  { start, end }: Record<keyof Interval, string | Placeholder>,
): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}
