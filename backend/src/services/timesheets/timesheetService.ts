import { randomUUID } from 'node:crypto';

import type { EmployeeRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { type Timesheet, timesheetSchema } from '@shiftlark/domain/schemas/timesheet';
import type { TimesheetUpdate } from '@shiftlark/domain/timesheetUpdates';
import { and, between, eq, sql } from 'drizzle-orm';

import { buildUpsertAssignments, selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { type TimesheetRow, timesheets } from '../../models/timesheets';
import { getAccessibleEmployee } from '../accounts/employeeService';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const timesheetKeyset = defineKeyset({
  columns: { date: timesheets.date },
  schema: timesheetSchema.pick({ date: true }),
});

export async function listTimesheets(
  context: EmployeeContext,
  query: EmployeeRangeQuery,
): Promise<Page<Timesheet>> {
  const employee = await getAccessibleEmployee(context, query.employeeId);
  const rows = await context.database
    .select()
    .from(timesheets)
    .where(
      and(
        eq(timesheets.employeeId, employee.id),
        between(timesheets.date, query.from, query.to),
        timesheetKeyset.isAfterCursor(query.cursor),
      ),
    )
    .orderBy(...timesheetKeyset.orderBy)
    .limit(timesheetKeyset.limit);
  return timesheetKeyset.buildPage(rows);
}

const upsertTimesheets = definePreparedQuery((database) =>
  database
    .insert(timesheets)
    .select(selectJsonRows(timesheets, sql.placeholder('rowsJson')))
    .onConflictDoUpdate({
      target: [timesheets.employeeId, timesheets.date],
      set: buildUpsertAssignments([
        'workedMinutes',
        'breakMinutes',
        'isDefaultBreak',
        'status',
        'workPeriods',
      ]),
    })
    .prepare('upsert_timesheets'),
);

/** The transaction must hold the lock of `lockEmployee`. */
export async function saveTimesheets(
  transaction: Database,
  employeeId: string,
  updates: TimesheetUpdate[],
): Promise<void> {
  const rows = updates.map(({ date, totals }): TimesheetRow => ({
    id: randomUUID(),
    employeeId,
    date,
    ...totals,
  }));
  await upsertTimesheets(transaction).execute({ rowsJson: JSON.stringify(rows) });
}
