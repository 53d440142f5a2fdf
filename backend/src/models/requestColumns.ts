import { REQUEST_STATUSES } from '@shiftlark/domain/schemas/request';
import { boolean, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';

/** The columns of `requestSchema`. */
export const requestColumns = {
  id: uuid().primaryKey(),
  employeeId: uuid()
    .notNull()
    .references(() => employees.id),
  status: text({ enum: REQUEST_STATUSES }).notNull(),
  createdAt: instant().notNull(),
};

/** Every update clears `isExported`, so the changed row goes in the next batch. */
export const exportFlagColumns = {
  isExported: boolean()
    .notNull()
    .default(false)
    .$onUpdate(() => false),
};
