import { date, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { employees } from './employees';

export const leaveBalances = pgTable(
  'leave_balances',
  {
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    type: text().notNull(),
    hours: numeric().notNull(),
    asOf: date().notNull(),
  },
  // An employee has one balance per leave type, which a publish replaces.
  (table) => [primaryKey({ columns: [table.employeeId, table.type] })],
);

export type LeaveBalanceRow = typeof leaveBalances.$inferSelect;
