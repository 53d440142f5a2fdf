import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { shifts } from './shifts';

/** The managers who have turned late notifications on. */
export const lateSubscriptions = pgTable('late_subscriptions', {
  employeeId: uuid()
    .primaryKey()
    .references(() => employees.id),
});

/** The recent shifts that were found late. Only the process that inserts a row notifies for it. */
export const lateShifts = pgTable('late_shifts', {
  shiftId: uuid()
    .primaryKey()
    .references(() => shifts.id),
  detectedAt: instant().notNull(),
});
