import { randomUUID } from 'node:crypto';

import { listDates } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates, isActiveCorrection } from '@shiftlark/domain/hours/correction';
import { calculateTimesheet } from '@shiftlark/domain/hours/timesheet';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { groupBy, partition, uniq } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { timesheetRevisions } from '../../models/timesheetRevisions';
import {
  buildUnchangedHoursCondition,
  type TimesheetRow,
  timesheets,
} from '../../models/timesheets';
import { loadTimesheetSources, type TimesheetScope } from './timesheetSources';

export const EMPTY_TOTALS: TimesheetTotals = {
  workedMinutes: 0,
  breakMinutes: 0,
  isDefaultBreak: false,
  status: 'closed',
  workPeriods: [],
  reviewReasons: [],
  clockOffOverdueAt: null,
};

const STILL_EXPORTED_CONDITION = and(
  eq(timesheets.status, 'exported'),
  sql`excluded.status = 'closed'`,
  buildUnchangedHoursCondition(sql`excluded`),
);

const upsertTimesheets = definePreparedQuery((database) =>
  database
    .insert(timesheets)
    .select(selectJsonRows(timesheets, sql.placeholder('rowsJson')))
    .onConflictDoUpdate({
      target: [timesheets.employeeId, timesheets.date],
      set: {
        ...buildUpsertAssignments(timesheets, [
          'workedMinutes',
          'breakMinutes',
          'isDefaultBreak',
          'workPeriods',
          'reviewReasons',
          'clockOffOverdueAt',
        ]),
        status: sql`case when ${STILL_EXPORTED_CONDITION} then 'exported' else excluded.status end`,
      },
    })
    .prepare('upsert_timesheets'),
);

/** Deletes the timesheets of `dates` that were never exported, and returns the dates of the others. */
async function deleteUnexportedTimesheets(
  transaction: Database,
  employeeId: string,
  dates: string[],
): Promise<string[]> {
  if (dates.length === 0) return [];
  const dateCondition = and(
    eq(timesheets.employeeId, employeeId),
    buildAnyOfCondition(timesheets.date, dates),
  );
  const revisions = transaction
    .select()
    .from(timesheetRevisions)
    .where(eq(timesheetRevisions.timesheetId, timesheets.id));
  await transaction.delete(timesheets).where(and(dateCondition, notExists(revisions)));
  const remainingRows = await transaction
    .select({ date: timesheets.date })
    .from(timesheets)
    .where(dateCondition);
  return remainingRows.map((row) => row.date);
}

/**
 * The only writer of a timesheet's totals. A date has a timesheet while it has an accepted event, or a
 * pending or approved correction. `transaction` must hold the employee's lock.
 */
export async function recalculateTimesheets(
  transaction: Database,
  scope: TimesheetScope,
  changedDates: string[],
): Promise<void> {
  const { employeeId } = scope;
  const dates = uniq(changedDates).toSorted();
  const [from, to] = [dates.at(0), dates.at(-1)];
  if (!from || !to) return;

  const { acceptedEvents, corrections, shifts } = await loadTimesheetSources(transaction, scope, {
    from,
    to,
  });
  const eventsByDate = groupBy(acceptedEvents, (event) => event.date);
  const correctedDates = corrections.filter(isActiveCorrection).map(({ date }) => date);
  const [workedDates, emptyDates] = partition(
    dates,
    (date) => date in eventsByDate || correctedDates.includes(date),
  );

  // An exported timesheet stays, with zero totals, so that the next export reverses its hours.
  const exportedEmptyDates = await deleteUnexportedTimesheets(transaction, employeeId, emptyDates);
  const rows = [...workedDates, ...exportedEmptyDates].map((date): TimesheetRow => ({
    ...calculateTimesheet(eventsByDate[date] ?? [], { date, corrections, shifts }),
    id: randomUUID(),
    employeeId,
    date,
  }));
  await upsertTimesheets(transaction).execute({ rowsJson: JSON.stringify(rows) });
}

/** Recalculates `date` and its adjacent dates, whose work periods a correction can overlap. */
export function recalculateTimesheetsAround(
  transaction: Database,
  scope: TimesheetScope,
  date: string,
): Promise<void> {
  const dates = listDates(includeAdjacentDates({ from: date, to: date }));
  return recalculateTimesheets(transaction, scope, dates);
}
