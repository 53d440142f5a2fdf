import { REQUEST_STATUSES } from '@shiftlark/domain/schemas/request';
import { text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { exportFlagColumns } from './exportFlag';

/** The columns that shift requests and leave requests share. */
export const requestColumns = {
  id: uuid().primaryKey(),
  employeeId: uuid()
    .notNull()
    .references(() => employees.id),
  status: text({ enum: REQUEST_STATUSES }).notNull(),
  createdAt: instant().notNull(),
  ...exportFlagColumns,
};
