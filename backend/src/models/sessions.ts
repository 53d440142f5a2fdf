import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

/** One row per sign-in. Deleting it revokes its tokens in every API process at once. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.employeeId)],
);
