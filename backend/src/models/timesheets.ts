import {
  REVIEW_REASONS,
  TIMESHEET_STATUSES,
  type WorkPeriod,
} from '@shiftlark/domain/schemas/timesheet';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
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

/** A timesheet needs review when this matches, or when its `clockOffOverdueAt` has come. */
export function buildReviewReasonsCondition(table: { reviewReasons: SQLWrapper }): SQL {
  return sql`${table.reviewReasons} <> '{}'`;
}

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
    reviewReasons: text({ enum: REVIEW_REASONS }).array().notNull().default([]),
    clockOffOverdueAt: instant(),
  },
  (table) => [
    // A second timesheet for a date would be paid twice.
    uniqueIndex('timesheets_date_unique').on(table.employeeId, table.date),
    index('timesheets_review_index')
      .on(table.employeeId, table.date)
      .where(buildReviewReasonsCondition(table)),
    index('timesheets_overdue_index')
      .on(table.clockOffOverdueAt)
      .where(sql`${table.clockOffOverdueAt} is not null`),
    index('timesheets_unexported_index')
      .on(table.employeeId, table.date)
      .where(sql`${table.status} <> 'exported'`),
    check('timesheets_worked_minutes_check', sql`${table.workedMinutes} >= 0`),
  ],
);

export type TimesheetRow = typeof timesheets.$inferSelect;

/** Matches an unexported timesheet whose joined employee has released their number to another person. */
export function buildReusedNumberCondition(): SQL<boolean> {
  return sql`(${employees.releasedExternalId} is not null and ${timesheets.status} <> 'exported') is true`;
}

/** Matches a timesheet whose hours an export may include. The query must join `employees`. */
export function buildReadyForPayrollCondition(): SQL {
  return sql`not (${timesheets.status} = 'open' or ${buildReviewReasonsCondition(timesheets)}
    or ${buildReusedNumberCondition()})`;
}

/** Selects what the hours of `row` consist of. Matched shifts are left out: they follow the roster. */
function selectHours(row: SQLWrapper): SQL {
  const workPeriodFields = ['shiftOnEventId', 'start', 'end', 'breakMinutes'].map(
    (field) => sql`jsonb_path_query_array(${row}.work_periods, ${sql.raw(`'$[*].${field}'`)})`,
  );
  return sql`(${row}.worked_minutes, ${row}.break_minutes, ${sql.join(workPeriodFields, sql`, `)})`;
}

/** Matches a timesheet whose hours equal those of `otherRow`, a table or its alias. */
export function buildUnchangedHoursCondition(otherRow: SQLWrapper): SQL {
  return sql`${selectHours(timesheets)} = ${selectHours(otherRow)}`;
}
