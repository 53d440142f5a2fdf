import type { CorrectedWorkPeriod, Correction } from '@shiftlark/domain/schemas/correction';
import { sql } from 'drizzle-orm';
import { bigint, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { employees } from './employees';
import { requestColumns } from './requestColumns';

export const timesheetCorrections = pgTable(
  'timesheet_corrections',
  {
    ...requestColumns,
    /** Orders a date's corrections, whatever the clocks of the API servers say. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    date: date().notNull(),
    workPeriods: jsonb().$type<CorrectedWorkPeriod[]>().notNull(),
    correctedStart: jsonb().$type<Correction['correctedStart']>(),
    reason: text().notNull(),
    replacedShiftOnEventIds: uuid().array().notNull(),
    createdById: uuid()
      .notNull()
      .references(() => employees.id),
    decidedAt: instant(),
    /** The name shown to the employee. The audit log holds the manager's id. */
    decidedByName: text(),
    decisionReason: text(),
  },
  (table) => [
    index().on(table.employeeId, table.date),
    // With two pending corrections, the hours would depend on the order of their approval.
    uniqueIndex('timesheet_corrections_pending_unique')
      .on(table.employeeId, table.date)
      .where(sql`${table.status} = 'pending'`),
  ],
);
