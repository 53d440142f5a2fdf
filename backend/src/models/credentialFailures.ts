import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Recent wrong passwords and activation codes. Stored here so that all API processes share them. */
export const credentialFailures = pgTable(
  'credential_failures',
  {
    accountKey: text().notNull(),
    failedAt: instant().notNull(),
  },
  (table) => [index().on(table.accountKey), index().on(table.failedAt)],
);
