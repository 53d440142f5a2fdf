import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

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
    /** The token that this sign-in registered, so that its sign-out leaves another phone's alone. */
    pushToken: text(),
  },
  (table) => [index().on(table.employeeId)],
);
