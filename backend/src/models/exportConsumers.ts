import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';

/** The one connector directory that receives each business's export batches. */
export const exportConsumers = pgTable('export_consumers', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  id: text().notNull(),
  name: text().notNull(),
});
