import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';
import { employees } from './employees';
import { groupMessages } from './groupMessages';

export const messages = pgTable(
  'messages',
  {
    // The phone makes the id, so a retry cannot store a message twice.
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    threadEmployeeId: uuid()
      .notNull()
      .references(() => employees.id),
    sequenceNumber: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => employees.id),
    body: text().notNull(),
    sentAt: instant().notNull(),
    readAt: instant(),
    /** Null for a direct message. */
    groupMessageId: uuid().references(() => groupMessages.id),
  },
  (table) => [
    // Paging and read marks need a total order, which sentAt does not give.
    uniqueIndex('messages_sequence_number_unique').on(table.threadEmployeeId, table.sequenceNumber),
    index('messages_unread_index')
      .on(table.businessId, table.threadEmployeeId)
      .where(isNull(table.readAt)),
    index('messages_group_message_index')
      .on(table.groupMessageId)
      .where(isNotNull(table.groupMessageId)),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
