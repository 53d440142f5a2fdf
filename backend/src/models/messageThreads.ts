import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';
import { employees } from './employees';

/** Lets the thread list and the app's polling skip the messages, however many there are. */
export const messageThreads = pgTable(
  'message_threads',
  {
    // An employee has one thread, which their managers share.
    employeeId: uuid()
      .primaryKey()
      .references(() => employees.id),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    lastSequenceNumber: integer().notNull(),
    lastSentAt: instant().notNull(),
    // These two ignore group messages, and are null in a thread that has no other.
    lastDirectSequenceNumber: integer(),
    lastDirectSentAt: instant(),
    /** Incremented whenever a message of the thread is sent or read. */
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.businessId, table.lastSentAt, table.employeeId)],
);

export type MessageThreadRow = typeof messageThreads.$inferSelect;
