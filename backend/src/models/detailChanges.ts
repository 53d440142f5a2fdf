import { DETAIL_CHANGE_STATUSES, type DetailFields } from '@shiftlark/domain/schemas/detailChange';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { exportFlagColumns } from './requestColumns';

export const detailChanges = pgTable(
  'detail_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    fields: jsonb().$type<Partial<DetailFields>>().notNull(),
    previousFields: jsonb().$type<Partial<DetailFields>>().notNull(),
    status: text({ enum: DETAIL_CHANGE_STATUSES }).notNull(),
    reason: text(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
    ...exportFlagColumns,
  },
  (table) => [
    index().on(table.employeeId, table.sequenceNumber),
    // Two pending changes could be accepted in either order, and the older would overwrite the newer.
    uniqueIndex('detail_changes_pending_unique')
      .on(table.employeeId)
      .where(sql`${table.status} = 'pending'`),
    index('detail_changes_unexported_index')
      .on(table.employeeId)
      .where(sql`not ${table.isExported}`),
  ],
);
