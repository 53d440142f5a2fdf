import type { StoredShift } from '@shiftlark/domain/roster/storedShift';
import { SHIFT_STATUSES } from '@shiftlark/domain/schemas/shift';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant, rosterRecordColumns } from './columns';
import { employees } from './employees';

/** Matches a posted shift whose current values are in no export batch. A partial index holds them. */
export function buildUnexportedShiftCondition(
  table: Record<'source' | 'isExported', SQLWrapper>,
): SQL {
  return sql`${table.source} = 'app' and not ${table.isExported}`;
}

/** `StoredShift` describes the columns. */
export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    ...rosterRecordColumns,
    externalId: text(),
    employeeId: uuid().references(() => employees.id),
    start: instant().notNull(),
    end: instant().notNull(),
    role: text().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
    changedAt: instant(),
    status: text({ enum: SHIFT_STATUSES }).notNull(),
    isOfferedForCover: boolean().notNull().default(false),
    isCoverNeeded: boolean().notNull().default(false),
    formerEmployeeIds: jsonb().$type<StoredShift['formerEmployeeIds']>().notNull().default([]),
    /** Applies only while `source` is `app`. Every write but an offer for cover sets it to false. */
    isExported: boolean().notNull().default(false),
  },
  (table) => [
    // The desktop system identifies a shift by externalId alone. The index is partial because an upsert
    // that assigns a column of a full unique index blocks foreign key checks on its row, and so
    // the clock events that reference the shift, until the publish commits.
    uniqueIndex('shifts_external_id_unique')
      .on(table.businessId, table.externalId)
      .where(sql`${table.externalId} is not null`),
    index().on(table.employeeId, table.start),
    index().on(table.employeeId, table.end),
    index().on(table.businessId, table.start),
    // Finds whether an employee has worked a role without reading their other shifts.
    index('shifts_role_index').on(sql`lower(${table.role})`, table.employeeId, table.start),
    index('shifts_unfilled_index')
      .on(table.businessId, table.start)
      .where(sql`${table.employeeId} is null`),
    index('shifts_offered_index')
      .on(table.businessId, table.start)
      .where(sql`${table.isOfferedForCover}`),
    index('shifts_unexported_index')
      .on(table.businessId)
      .where(buildUnexportedShiftCondition(table)),
    index('shifts_posted_index')
      .on(table.businessId, table.end)
      .where(sql`${table.source} = 'app'`),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;
