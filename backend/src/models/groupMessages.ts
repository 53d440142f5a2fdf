import type { Audience } from '@shiftlark/domain/schemas/groupMessage';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

/** Each recipient has a copy in `messages`, whose `readAt` is their read receipt. */
export const groupMessages = pgTable(
  'group_messages',
  {
    // The phone makes the id, so a retry cannot send a second copy.
    id: uuid().primaryKey(),
    senderId: uuid()
      .notNull()
      .references(() => employees.id),
    body: text().notNull(),
    audience: jsonb().$type<Audience>().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.senderId, table.sentAt, table.id)],
);

export type GroupMessageRow = typeof groupMessages.$inferSelect;
