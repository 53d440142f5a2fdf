import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

export const calendarSubscriptions = pgTable(
  'calendar_subscriptions',
  {
    id: uuid().primaryKey(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    tokenHash: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // An employee has one token, so issuing another revokes it.
    uniqueIndex('calendar_subscriptions_employee_unique').on(table.employeeId),
    // A feed request identifies its employee by the token alone.
    uniqueIndex('calendar_subscriptions_token_unique').on(table.tokenHash),
  ],
);
