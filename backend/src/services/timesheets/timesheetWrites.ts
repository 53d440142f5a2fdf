import { randomUUID } from 'node:crypto';

import { listDates } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates, isActiveCorrection } from '@shiftlark/domain/hours/correction';
import { calculateTimesheet } from '@shiftlark/domain/hours/timesheet';
import { MISSED_PRESS_REASONS, type TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';
import { and, eq, notExists, sql } from 'drizzle-orm';
import type { PgInsert } from 'drizzle-orm/pg-core';
import { groupBy, mapValues, partition, uniq } from 'es-toolkit';

import {
  buildAnyOfCondition,
  buildUpsertAssignments,
  selectJsonRows,
} from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { timesheetRevisions } from '../../models/timesheetRevisions';
import {
  buildUnchangedHoursCondition,
  type TimesheetRow,
  timesheets,
} from '../../models/timesheets';
import { type EmployeeSources, loadTimesheetSources, type TimesheetKey } from './timesheetSources';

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

// Hours that payroll has are not judged again by a later roster or setting.
const REASONS_OF_EXPORTED_HOURS = sql`array(
  select reason from unnest(excluded.review_reasons) as reason
  where reason <> all(${sql.param(MISSED_PRESS_REASONS)}))`;

/** The only writer of totals. Its `timesheetsJson` placeholder holds rows from `calculateTimesheetRows`. */
export function buildTimesheetUpsert(
  database: Pick<Database, 'insert'>,
): PgInsert<typeof timesheets> {
  return database
    .insert(timesheets)
    .select(selectJsonRows(timesheets, sql.placeholder('timesheetsJson')))
    .onConflictDoUpdate({
      target: [timesheets.employeeId, timesheets.date],
      set: {
        ...buildUpsertAssignments(timesheets, [
          'workedMinutes',
          'breakMinutes',
          'isDefaultBreak',
          'clockOffOverdueAt',
        ]),
        workPeriods: sql`case when ${STILL_EXPORTED_CONDITION} then ${timesheets.workPeriods} else excluded.work_periods end`,
        reviewReasons: sql`case when ${STILL_EXPORTED_CONDITION} then ${REASONS_OF_EXPORTED_HOURS} else excluded.review_reasons end`,
        status: sql`case when ${STILL_EXPORTED_CONDITION} then 'exported' else excluded.status end`,
      },
    })
    .$dynamic();
}

/** `sources` must have every accepted event of `dates`. */
export function calculateTimesheetRows(sources: EmployeeSources, dates: string[]): TimesheetRow[] {
  const eventsByDate = groupBy(sources.acceptedEvents, (event) => event.date);
  return dates.map((date) => ({
    id: randomUUID(),
    employeeId: sources.employeeId,
    date,
    ...calculateTimesheet(eventsByDate[date] ?? [], { date, ...sources }),
  }));
}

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

/** Calculates the timesheets of `dates`, and deletes those that no longer have a source. */
async function prepareRows(
  transaction: Database,
  sources: EmployeeSources,
  dates: string[],
): Promise<TimesheetRow[]> {
  const { employeeId, acceptedEvents, corrections } = sources;
  const records = [...acceptedEvents, ...corrections.filter(isActiveCorrection)];
  const recordDates = new Set(records.map(({ date }) => date));
  const [workedDates, emptyDates] = partition(dates, (date) => recordDates.has(date));

  // An exported timesheet stays, with zero totals, so that the next export reverses its hours.
  const exportedEmptyDates = await deleteUnexportedTimesheets(transaction, employeeId, emptyDates);
  return calculateTimesheetRows(sources, [...workedDates, ...exportedEmptyDates]);
}

/**
 * A date has a timesheet while it has an accepted event, or a pending or approved correction.
 * `transaction` must hold the lock of each employee in `keys`.
 */
export async function recalculateTimesheets(
  transaction: Database,
  keys: TimesheetKey[],
): Promise<void> {
  const datesByEmployeeId = mapValues(
    groupBy(keys, (key) => key.employeeId),
    (employeeKeys) => uniq(employeeKeys.map((key) => key.date)).toSorted(),
  );
  const ranges = Object.entries(datesByEmployeeId).flatMap(([employeeId, dates]) => {
    const [from, to] = [dates.at(0), dates.at(-1)];
    return from && to ? { employeeId, from, to } : [];
  });

  const rows: TimesheetRow[] = [];
  for (const sources of await loadTimesheetSources(transaction, ranges))
    rows.push(
      ...(await prepareRows(transaction, sources, datesByEmployeeId[sources.employeeId] ?? [])),
    );
  await buildTimesheetUpsert(transaction).execute({ timesheetsJson: JSON.stringify(rows) });
}

/** Recalculates `date` and its adjacent dates, whose work periods a correction can overlap. */
export function recalculateTimesheetsAround(
  transaction: Database,
  { employeeId, date }: TimesheetKey,
): Promise<void> {
  const dates = listDates(includeAdjacentDates({ from: date, to: date }));
  const keys = dates.map((nearbyDate) => ({ employeeId, date: nearbyDate }));
  return recalculateTimesheets(transaction, keys);
}
