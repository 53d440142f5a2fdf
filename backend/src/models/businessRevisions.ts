import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';

/** Counts the writes under a business's lock, so that a manager's poll reads one row, not every shift. */
export const businessRevisions = pgTable('business_revisions', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  writeCount: bigint({ mode: 'number' }).notNull(),
});
