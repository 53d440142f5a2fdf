import { sql } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { leaveColumns } from './leaveBlocks';
import { requestColumns } from './requestColumns';

export const leaveRequests = pgTable(
  'leave_requests',
  {
    ...requestColumns,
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
