import type { ShiftSnapshot } from '@shiftlark/domain/schemas/shift';
import { index, jsonb, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { shifts } from './shifts';

/** Unacknowledged changes. An acknowledgement deletes the row. */
export const shiftChanges = pgTable(
  'shift_changes',
  {
    id: uuid().primaryKey(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    /** The values to compare with. Null when the shift was not on the employee's roster. */
    previous: jsonb().$type<ShiftSnapshot>(),
    /** For an addition, the shift's `end`. Maintenance deletes the row then. */
    expiresAt: instant(),
  },
  (table) => [
    // Successive changes to a shift share one row per employee.
    uniqueIndex('shift_changes_employee_unique').on(table.shiftId, table.employeeId),
    index().on(table.employeeId),
    index().on(table.expiresAt),
  ],
);

export type ShiftChangeRow = typeof shiftChanges.$inferSelect;
