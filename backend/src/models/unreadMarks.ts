import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';
import { employees } from './employees';

/**
 * An employee's message that another manager has read and `managerId` has not. A message that nobody
 * has read needs no mark, because its `readAt` is null. A new manager therefore starts with only those.
 */
export const unreadMarks = pgTable(
  'unread_marks',
  {
    managerId: uuid()
      .notNull()
      .references(() => employees.id),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    threadEmployeeId: uuid()
      .notNull()
      .references(() => employees.id),
    sequenceNumber: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'unread_marks_pk',
      columns: [table.managerId, table.threadEmployeeId, table.sequenceNumber],
    }),
    index().on(table.createdAt),
  ],
);

export type UnreadMarkRow = typeof unreadMarks.$inferSelect;
