import { LEAVE_BLOCK_KINDS, type PublishedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import { boolean, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { employees } from './employees';

/** The columns that a block shares with the request for it. */
export const leaveColumns = {
  kind: text({ enum: LEAVE_BLOCK_KINDS }).notNull(),
  type: text().notNull(),
  start: date().notNull(),
  end: date().notNull(),
  /** `HH:mm` in the business's zone, like `endTime`. */
  startTime: text(),
  endTime: text(),
};

export const leaveBlocks = pgTable(
  'leave_blocks',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null, like `lastPublished`, for an approved request that no published block has taken over. */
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
