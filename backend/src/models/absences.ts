import { ABSENCE_REASONS } from '@shiftlark/domain/schemas/absence';
import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { leaveRequests } from './leaveRequests';
import { shifts } from './shifts';

/** `absenceSchema` describes the columns. */
export const absences = pgTable(
  'absences',
  {
    id: uuid().primaryKey(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    reason: text({ enum: ABSENCE_REASONS }).notNull(),
    note: text().notNull(),
    leaveRequestId: uuid().references(() => leaveRequests.id),
    createdAt: instant().notNull(),
    isRecordedByManager: boolean().notNull(),
    seenAt: instant(),
    seenByName: text(),
    /** Set when the employee is expected at the shift again. Cover for the shift leaves it null. */
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex('absences_active_unique')
      .on(table.shiftId, table.employeeId)
      .where(isNull(table.endedAt)),
    index().on(table.employeeId),
  ],
);

export type AbsenceRow = typeof absences.$inferSelect;
