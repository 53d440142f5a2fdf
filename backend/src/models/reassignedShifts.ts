import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { shifts } from './shifts';

/** A shift as it was when it was reassigned from `employeeId`, who sees this copy as cancelled. */
export const reassignedShifts = pgTable(
  'reassigned_shifts',
  {
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    start: instant().notNull(),
    end: instant().notNull(),
    role: text().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
    changedAt: instant().notNull(),
    isCovered: boolean().notNull().default(false),
    /** The shift's `revision` after the reassignment. */
    revision: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.shiftId, table.employeeId] }),
    index().on(table.employeeId, table.start),
  ],
);

export type ReassignedShiftRow = typeof reassignedShifts.$inferSelect;
