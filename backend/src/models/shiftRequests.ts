import { type OwnShiftRequest, REQUEST_END_REASONS } from '@shiftlark/domain/schemas/shiftRequest';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { employees } from './employees';
import { exportFlagColumns, requestColumns } from './requestColumns';
import { shifts } from './shifts';

export const shiftRequests = pgTable(
  'shift_requests',
  {
    ...requestColumns,
    ...exportFlagColumns,
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    /** The shift as it was at `createdAt`. */
    requestedShift: jsonb().$type<OwnShiftRequest['shift']>().notNull(),
    /** The employee who offered the shift for cover. Only exports include it. */
    coveredEmployeeId: uuid().references(() => employees.id),
    endReason: text({ enum: REQUEST_END_REASONS }),
    /** Given with the decision. */
    reason: text(),
    /** Null unless a manager decided. The audit log holds the manager's id. */
    decidedByName: text(),
  },
  (table) => [
    // A concurrent call or a retry must not store a second pending request.
    uniqueIndex('shift_requests_pending_unique')
      .on(table.shiftId, table.employeeId)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.shiftId),
    index().on(table.employeeId, table.createdAt),
    index('shift_requests_unexported_index')
      .on(table.employeeId)
      .where(sql`not ${table.isExported}`),
  ],
);

export type ShiftRequestRow = typeof shiftRequests.$inferSelect;
