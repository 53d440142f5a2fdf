import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

/** Kept apart from `employees`, so that no employee query can return a hash. */
export const credentials = pgTable('credentials', {
  employeeId: uuid()
    .primaryKey()
    .references(() => employees.id),
  passwordHash: text(),
  activationCodeHash: text(),
  activationCodeExpiresAt: instant(),
});
