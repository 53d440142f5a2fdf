import {
  CLOCK_EVENT_KINDS,
  type ClockEvent,
  REJECTION_REASONS,
} from '@shiftlark/domain/schemas/clockEvent';
import type { WorkSite } from '@shiftlark/domain/schemas/workSite';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { shifts } from './shifts';

/** Matches a rejected or flagged event that no manager has reviewed. A partial index holds them. */
export function buildPendingReviewCondition(
  table: Record<'reviewedAt' | 'syncState' | 'isLocationMocked' | 'isOffSite', SQLWrapper>,
): SQL {
  return sql`${table.reviewedAt} is null and (${table.syncState} = 'rejected' or ${table.isLocationMocked} or ${table.isOffSite})`;
}

/** Matches an accepted event that is in no export batch yet. A partial index holds them. */
export function buildPendingExportCondition(
  table: Record<'isExported' | 'syncState', SQLWrapper>,
): SQL {
  return sql`not ${table.isExported} and ${table.syncState} = 'synced'`;
}

export const clockEvents = pgTable(
  'clock_events',
  {
    // The phone makes the id, so a retry cannot store an event twice.
    id: uuid().primaryKey(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    kind: text({ enum: CLOCK_EVENT_KINDS }).notNull(),
    at: instant().notNull(),
    date: date().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    // No foreign key: a rejected event may reference a shift_on that never arrived.
    shiftOnEventId: uuid().notNull(),
    shiftId: uuid().references(() => shifts.id),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    /** A copy, so that moving or removing the site rewrites no history. */
    workSite: jsonb().$type<WorkSite>(),
    /** Follows from the position and `workSite`. Stored for the index of `buildPendingReviewCondition`. */
    isOffSite: boolean().notNull().default(false),
    capturedOffline: boolean().notNull(),
    isLocationMocked: boolean().notNull(),
    hasClockSkew: boolean().notNull(),
    isManualEntry: boolean().notNull().default(false),
    /** A copy of the business's setting, so that a change to it rewrites no history. */
    maxPaidBreakMinutes: integer().notNull().default(0),
    durationMinutes: integer(),
    syncState: text().$type<ClockEvent['syncState']>().notNull(),
    rejectionReason: text({ enum: REJECTION_REASONS }),
    /** Null for an event that the server recorded. */
    deviceId: text(),
    receivedAt: instant().notNull(),
    /** A manager's mark. What the phone recorded never changes. */
    reviewedAt: instant(),
    isExported: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.employeeId, table.date),
    index('clock_events_awaiting_manager_index')
      .on(table.employeeId, table.date)
      .where(buildPendingReviewCondition(table)),
    index('clock_events_awaiting_export_index')
      .on(table.employeeId)
      .where(buildPendingExportCondition(table)),
    // A second auto_break would deduct the default break twice.
    uniqueIndex('clock_events_auto_break_unique')
      .on(table.employeeId, table.date)
      .where(sql`${table.kind} = 'auto_break'`),
  ],
);

export type ClockEventRow = typeof clockEvents.$inferSelect;
