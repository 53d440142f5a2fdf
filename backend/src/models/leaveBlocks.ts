import type { LeaveChange } from '@shiftlark/domain/schemas/leaveBlock';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { rosterRecordColumns } from './columns';
import { employees } from './employees';
import { leaveColumns, leaveRequests } from './leaveRequests';

/** `StoredLeaveBlock` describes the columns. */
export const leaveBlocks = pgTable(
  'leave_blocks',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    ...rosterRecordColumns,
    requestId: uuid().references(() => leaveRequests.id),
    externalId: text(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    ...leaveColumns,
    isCancelled: boolean().notNull(),
    unacknowledgedChange: jsonb().$type<LeaveChange>(),
  },
  (table) => [
    // The desktop system identifies a leave block by externalId alone.
    uniqueIndex('leave_blocks_external_id_unique').on(table.businessId, table.externalId),
    index().on(table.employeeId, table.end),
    index().on(table.businessId, table.start),
    index('leave_blocks_changed_index')
      .on(table.employeeId)
      .where(isNotNull(table.unacknowledgedChange)),
  ],
);

export type LeaveBlockRow = typeof leaveBlocks.$inferSelect;
