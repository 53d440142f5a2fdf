import { randomUUID } from 'node:crypto';

import { listDates } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates, isActiveCorrection } from '@shiftlark/domain/hours/correction';
import { calculateTimesheet } from '@shiftlark/domain/hours/timesheet';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';
import { and, eq, notExists, type Placeholder, sql } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgInsert } from 'drizzle-orm/pg-core';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { timesheetRevisions } from '../../models/timesheetRevisions';
import { type TimesheetRow, timesheets } from '../../models/timesheets';
import { findClockEvents, loadTimesheetSources, type TimesheetScope } from './timesheetSources';

interface TimesheetUpdate {
  date: string;
  totals: TimesheetTotals | null;
}

export const EMPTY_TOTALS: TimesheetTotals = {
  workedMinutes: 0,
  breakMinutes: 0,
  isDefaultBreak: false,
  status: 'closed',
  workPeriods: [],
  reviewReasons: [],
  clockOffOverdueAt: null,
};

const isExportedAndUnchanged = sql`${timesheets.status} = 'exported' and excluded.status = 'closed'
  and (${timesheets.workedMinutes}, ${timesheets.breakMinutes}, ${timesheets.workPeriods})
    = (excluded.worked_minutes, excluded.break_minutes, excluded.work_periods)`;

/** The one statement that writes a timesheet's totals. `rowsJson` holds `TimesheetRow` values. */
export function buildTimesheetUpsert(
  database: Database,
  rowsJson: string | Placeholder,
): PgInsert<typeof timesheets, NodePgQueryResultHKT, undefined> {
  return database
    .insert(timesheets)
    .select(selectJsonRows(timesheets, rowsJson))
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
        status: sql`case when ${isExportedAndUnchanged} then 'exported' else excluded.status end`,
      },
    })
    .$dynamic();
}

export function buildTimesheetRow(
  employeeId: string,
  { date, totals }: TimesheetUpdate,
): TimesheetRow {
  return { id: randomUUID(), employeeId, date, ...(totals ?? EMPTY_TOTALS) };
}

/** Deletes the timesheets of `dates` that were never exported, and returns the dates of the others. */
async function deleteUnexportedTimesheets(
  transaction: Database,
  employeeId: string,
  dates: string[],
): Promise<string[]> {
  if (dates.length === 0) return [];
  const isListed = and(
    eq(timesheets.employeeId, employeeId),
    buildAnyOfCondition(timesheets.date, dates),
  );
  const revisions = transaction
    .select()
    .from(timesheetRevisions)
    .where(eq(timesheetRevisions.timesheetId, timesheets.id));
  await transaction.delete(timesheets).where(and(isListed, notExists(revisions)));
  const remainingRows = await transaction
    .select({ date: timesheets.date })
    .from(timesheets)
    .where(isListed);
  return remainingRows.map((row) => row.date);
}

/**
 * Null `totals` delete a timesheet, or empty it if it has been exported, so that the next export takes
 * its hours back. The transaction must hold the lock of `lockEmployee`.
 */
export async function saveTimesheets(
  transaction: Database,
  employeeId: string,
  updates: TimesheetUpdate[],
): Promise<void> {
  const emptyDates = updates.filter(({ totals }) => !totals).map(({ date }) => date);
  const exportedEmptyDates = await deleteUnexportedTimesheets(transaction, employeeId, emptyDates);
  const rows = updates
    .filter(({ date, totals }) => totals !== null || exportedEmptyDates.includes(date))
    .map((update) => buildTimesheetRow(employeeId, update));
  await buildTimesheetUpsert(transaction, JSON.stringify(rows));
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
