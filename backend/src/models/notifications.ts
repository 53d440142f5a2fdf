import {
  NOTIFICATION_TYPES,
  type NotificationTarget,
} from '@shiftlark/domain/schemas/notification';
import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    refId: uuid().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
    /** When a phone confirmed receipt. */
    acknowledgedAt: instant(),
  },
  (table) => [
    // Partial, so that the cost of a poll does not grow with the delivered history.
    index('notifications_pending_index')
      .on(table.employeeId, table.sentAt)
      .where(isNull(table.acknowledgedAt)),
    index().on(table.sentAt),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
