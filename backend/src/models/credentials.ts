import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

/** Kept apart from `employees`, so that no employee query can return a hash. */
export const credentials = pgTable('credentials', {
  employeeId: uuid()
    .primaryKey()
    .references(() => employees.id),
  passwordHash: text(),
  /** The `requestId` of the activation or password change that set `passwordHash`. */
  passwordRequestId: uuid(),
  activationCodeHash: text(),
  activationCodeExpiresAt: instant(),
  /** The manager who issued the code. Null when the connector did. */
  activationCodeIssuerId: uuid().references(() => employees.id),
});
