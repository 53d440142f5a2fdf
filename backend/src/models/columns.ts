import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that reads and writes as an ISO 8601 UTC string, the form that domain/ uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
