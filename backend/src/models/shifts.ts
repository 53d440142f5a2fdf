import { type PublishedShift, SHIFT_STATUSES } from '@shiftlark/domain/schemas/shift';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { businesses } from './businesses';
import { instant } from './columns';
import { employees } from './employees';

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** Null, like `lastPublished`, for a shift that a manager posted in the app. */
    externalId: text(),
    employeeId: uuid().references(() => employees.id),
    start: instant().notNull(),
    end: instant().notNull(),
    role: text().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
    changedAt: instant(),
    status: text({ enum: SHIFT_STATUSES }).notNull(),
    /** The desktop system's last values. A publish applies only the fields that differ from them. */
    lastPublished: jsonb().$type<PublishedShift>(),
  },
  (table) => [
    // The desktop system identifies a shift by externalId alone.
    uniqueIndex('shifts_external_id_unique').on(table.businessId, table.externalId),
    index().on(table.employeeId, table.start),
    index().on(table.employeeId, table.end),
    index().on(table.businessId, table.start),
    index('shifts_unfilled_index')
      .on(table.businessId, table.start)
      .where(sql`${table.employeeId} is null`),
    index('shifts_posted_index')
      .on(table.businessId, table.end)
      .where(sql`${table.externalId} is null`),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;
