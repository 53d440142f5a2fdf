import { LEAVE_BLOCK_KINDS } from '@shiftlark/domain/schemas/leaveBlock';
import { WEEKDAYS } from '@shiftlark/domain/weekdays';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text } from 'drizzle-orm/pg-core';

import { exportFlagColumns, requestColumns } from './requestColumns';

/** The columns that a block shares with the request for it. */
export const leaveColumns = {
  kind: text({ enum: LEAVE_BLOCK_KINDS }).notNull(),
  type: text().notNull(),
  start: date().notNull(),
  end: date().notNull(),
  /** `HH:mm` in the business's zone, like `endTime`. */
  startTime: text(),
  endTime: text(),
  weekdays: text({ enum: WEEKDAYS }).array(),
};

export const leaveRequests = pgTable(
  'leave_requests',
  {
    ...requestColumns,
    ...exportFlagColumns,
    ...leaveColumns,
    note: text().notNull(),
    /** Given with the decision. */
    reason: text(),
  },
  (table) => [
    index().on(table.employeeId, table.end),
    index('leave_requests_pending_index')
      .on(table.employeeId)
      .where(sql`${table.status} = 'pending'`),
    index('leave_requests_unexported_index')
      .on(table.employeeId)
      .where(sql`not ${table.isExported}`),
  ],
);
