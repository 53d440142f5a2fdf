import type { PublishedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { sourceColumns } from './columns';
import { employees } from './employees';
import { leaveColumns, leaveRequests } from './leaveRequests';

export const leaveBlocks = pgTable(
  'leave_blocks',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    ...sourceColumns,
    /** The request whose approval created the block. */
    requestId: uuid().references(() => leaveRequests.id),
    externalId: text(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    ...leaveColumns,
    isCancelled: boolean().notNull(),
    /** The desktop system's last values. `replaceRange` cancels a block without changing them. */
    lastPublished: jsonb().$type<PublishedLeaveBlock>(),
  },
  (table) => [
    // The desktop system identifies a leave block by externalId alone.
    uniqueIndex('leave_blocks_external_id_unique').on(table.businessId, table.externalId),
    index().on(table.employeeId, table.end),
    index().on(table.businessId, table.start),
  ],
);

export type LeaveBlockRow = typeof leaveBlocks.$inferSelect;
