import { boolean } from 'drizzle-orm/pg-core';

/** For a table of requests. Any update clears the flag, so the changed row goes in the next batch. */
export const exportFlagColumns = {
  isExported: boolean()
    .notNull()
    .default(false)
    .$onUpdate(() => false),
};
