import {
  type OwnShiftRequest,
  SHIFT_REQUEST_STATUSES,
} from '@shiftlark/domain/schemas/shiftRequest';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { exportFlagColumns } from './exportFlag';
import { shifts } from './shifts';

export const shiftRequests = pgTable(
  'shift_requests',
  {
    id: uuid().primaryKey(),
    shiftId: uuid()
      .notNull()
      .references(() => shifts.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    status: text({ enum: SHIFT_REQUEST_STATUSES }).notNull(),
    /** The shift as it was at `createdAt`. */
    requestedShift: jsonb().$type<OwnShiftRequest['shift']>().notNull(),
    createdAt: instant().notNull(),
    ...exportFlagColumns,
  },
  (table) => [
    // A double tap or a retry must not store a second pending request.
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
