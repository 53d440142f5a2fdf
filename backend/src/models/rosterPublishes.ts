import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';

/** The sets of locations whose shifts one publish replaced. */
export const rosterPublishes = pgTable(
  'roster_publishes',
  {
    sequenceNumber: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** In lower case. */
    locations: text().array().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId)],
);
