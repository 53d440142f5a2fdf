import { doublePrecision, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';

export const workSites = pgTable(
  'work_sites',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** PostgreSQL's `lower(location)`, which shifts are matched on. */
    locationKey: text().notNull(),
    location: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull(),
  },
  // A roster location has one site, in whatever letter case it is written.
  (table) => [primaryKey({ columns: [table.businessId, table.locationKey] })],
);
