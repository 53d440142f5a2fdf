import { boolean, customType, integer, text } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as an ISO 8601 UTC string, the form that domain/ uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** The columns that shifts and leave blocks share. */
export const rosterRecordColumns = {
  /** The system that owns a shift or leave block. A matching published row changes `app` to `desktop`. */
  source: text({ enum: ['desktop', 'app'] })
    .notNull()
    .default('desktop'),
  isListedAsCancelled: boolean().notNull().default(false),
  revision: integer().notNull().default(0),
};
