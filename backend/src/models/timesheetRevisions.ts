import type { WorkPeriod } from '@shiftlark/domain/schemas/timesheet';
import { index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { exportBatches } from './exportBatches';
import { timesheets } from './timesheets';

/** A timesheet's totals as each export batch found them. */
export const timesheetRevisions = pgTable(
  'timesheet_revisions',
  {
    timesheetId: uuid()
      .notNull()
      .references(() => timesheets.id),
    revision: integer().notNull(),
    batchId: uuid()
      .notNull()
      .references(() => exportBatches.id),
    workedMinutes: integer().notNull(),
    breakMinutes: integer().notNull(),
    workPeriods: jsonb().$type<WorkPeriod[]>().notNull(),
  },
  (table) => [
    // A revision in two batches would be paid twice.
    primaryKey({ name: 'timesheet_revisions_pk', columns: [table.timesheetId, table.revision] }),
    index().on(table.batchId),
  ],
);

export type TimesheetRevisionRow = typeof timesheetRevisions.$inferSelect;
