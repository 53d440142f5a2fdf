import { customType, text } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as an ISO 8601 UTC string, the form that domain/ uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const sourceColumns = {
  /** The system that owns a shift or leave block. A matching published row changes `app` to `desktop`. */
  source: text({ enum: ['desktop', 'app'] })
    .notNull()
    .default('desktop'),
};
