import { sql } from 'drizzle-orm';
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
    /** When the session's latest bearer token was issued. */
    renewedAt: instant()
      .notNull()
      .default(sql`now()`),
    /** The token that this sign-in registered, so that its sign-out leaves another phone's alone. */
    pushToken: text(),
  },
  (table) => [index().on(table.employeeId), index().on(table.renewedAt)],
);
