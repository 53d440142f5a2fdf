import { TIMESHEET_STATUSES, type WorkPeriod } from '@shiftlark/domain/schemas/timesheet';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { employees } from './employees';

export const timesheets = pgTable(
  'timesheets',
  {
    id: uuid().primaryKey(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    date: date().notNull(),
    workedMinutes: integer().notNull(),
    breakMinutes: integer().notNull(),
    isDefaultBreak: boolean().notNull(),
    status: text({ enum: TIMESHEET_STATUSES }).notNull(),
    workPeriods: jsonb().$type<WorkPeriod[]>().notNull(),
  },
  (table) => [
    // A second timesheet for a date would be paid twice.
    uniqueIndex('timesheets_date_unique').on(table.employeeId, table.date),
    check('timesheets_worked_minutes_check', sql`${table.workedMinutes} >= 0`),
  ],
);

export type TimesheetRow = typeof timesheets.$inferSelect;
