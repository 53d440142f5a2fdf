import { randomUUID } from 'node:crypto';

import { listDates } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates, isActiveCorrection } from '@shiftlark/domain/correction';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';
import { calculateTimesheet } from '@shiftlark/domain/timesheet';
import { and, eq, sql } from 'drizzle-orm';

import { buildUpsertAssignments, isAnyOf, selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { type TimesheetRow, timesheets } from '../../models/timesheets';
import { findClockEvents, loadTimesheetSources, type TimesheetScope } from './timesheetSources';

const isExportedAndUnchanged = sql`${timesheets.status} = 'exported' and excluded.status = 'closed'
  and (${timesheets.workedMinutes}, ${timesheets.breakMinutes}, ${timesheets.workPeriods})
    = (excluded.worked_minutes, excluded.break_minutes, excluded.work_periods)`;

const upsertTimesheets = definePreparedQuery((database) =>
  database
    .insert(timesheets)
    .select(selectJsonRows(timesheets, sql.placeholder('rowsJson')))
    .onConflictDoUpdate({
      target: [timesheets.employeeId, timesheets.date],
      set: {
        ...buildUpsertAssignments([
          'workedMinutes',
          'breakMinutes',
          'isDefaultBreak',
          'workPeriods',
          'reviewReasons',
          'clockOffOverdueAt',
        ]),
        status: sql`case when ${isExportedAndUnchanged} then 'exported' else excluded.status end`,
      },
    })
    .prepare('upsert_timesheets'),
);

/**
 * The one place that writes a timesheet's totals. Null `totals` delete it. The transaction must hold
 * the lock of `lockEmployee`.
 */
export async function saveTimesheets(
  transaction: Database,
  employeeId: string,
  updates: { date: string; totals: TimesheetTotals | null }[],
): Promise<void> {
  const rows = updates.flatMap(({ date, totals }): TimesheetRow[] =>
    totals ? [{ id: randomUUID(), employeeId, date, ...totals }] : [],
  );
  await upsertTimesheets(transaction).execute({ rowsJson: JSON.stringify(rows) });

  const emptyDates = updates.filter(({ totals }) => !totals).map(({ date }) => date);
  if (emptyDates.length === 0) return;
  await transaction
    .delete(timesheets)
    .where(and(eq(timesheets.employeeId, employeeId), isAnyOf(timesheets.date, emptyDates)));
}

/**
 * Recalculates `changedDate` and the dates beside it, whose work periods a correction can overlap. A
 * date has a timesheet while it has an accepted event, or a pending or approved correction.
 */
export async function recalculateTimesheets(
  transaction: Database,
  scope: TimesheetScope,
  changedDate: string,
): Promise<void> {
  const range = includeAdjacentDates({ from: changedDate, to: changedDate });
  const storedEvents = await findClockEvents(transaction, scope.employeeId, range);
  const sources = await loadTimesheetSources(transaction, scope, range);
  const correctedDates = sources.corrections.filter(isActiveCorrection).map(({ date }) => date);

  const updates = listDates(range).map((date) => {
    const events = storedEvents.filter(
      (event) => event.date === date && event.syncState === 'synced',
    );
    const hasTimesheet = events.length > 0 || correctedDates.includes(date);
    return { date, totals: hasTimesheet ? calculateTimesheet(events, { ...sources, date }) : null };
  });
  await saveTimesheets(transaction, scope.employeeId, updates);
}
