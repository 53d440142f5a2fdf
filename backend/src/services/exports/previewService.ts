import { type DateRange, getWeekRange } from '@shiftlark/domain/businessDate';
import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import type { BatchPreview } from '@shiftlark/domain/schemas/exportPreview';
import { and, between, eq, type SQL, sql } from 'drizzle-orm';
import { memoize, uniqBy } from 'es-toolkit';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import { timesheets } from '../../models/timesheets';
import type { BusinessContext } from '../context';
import { findConsumer } from './consumerService';
import { findUnacknowledgedBatch } from './exportBatchService';
import {
  buildTimesheetRecords,
  findDueTimesheets,
  findTimesheetRevisions,
  hashTimesheets,
  MAX_BATCH_TIMESHEET_COUNT,
} from './timesheetExport';

/**
 * Matches each exported timesheet that shares its employee and business week with one of `records`.
 * Includes the date on either side, whose night shift can run into the week.
 */
function buildSameWeekCondition(records: ExportedTimesheet[], weekStartsOn: number): SQL {
  const getWeek = memoize((date: string) => getWeekRange(date, weekStartsOn));
  const weeks = uniqBy(
    records,
    ({ employeeExternalId, date }) => `${getWeek(date).from} ${employeeExternalId}`,
  ).map(({ id, date }) => ({ id, ...getWeek(date) }));
  return sql`${timesheets.id} = any(array(
    select other.id
    from jsonb_to_recordset(${JSON.stringify(weeks)}) as week(id uuid, "from" date, "to" date)
    join ${timesheets} as record on record.id = week.id
    join ${timesheets} as other on other.employee_id = record.employee_id
      and other.date between week."from" - 1 and week."to" + 1 and other.status = 'exported'
  ))`;
}

async function listEarlierTimesheets(
  { database, business }: BusinessContext,
  period: DateRange,
  records: ExportedTimesheet[],
): Promise<ExportedTimesheet[]> {
  const weekRows = await findTimesheetRevisions(
    database,
    business.id,
    buildSameWeekCondition(records, business.weekStartsOn),
  );
  const periodRows = await findTimesheetRevisions(
    database,
    business.id,
    and(eq(timesheets.status, 'exported'), between(timesheets.date, period.from, period.to)),
  );
  // An interrupted acknowledgement has already marked some of its batch's timesheets as exported.
  const recordIds = new Set(records.map(({ id }) => id));
  const rows = uniqBy([...weekRows, ...periodRows], ({ id }) => id);
  return buildTimesheetRecords(
    database,
    rows.filter(({ id }) => !recordIds.has(id)),
  );
}

/** Returns the timesheets that the next export of `period` would deliver. Locks and writes nothing. */
export async function previewBatch(
  context: BusinessContext,
  period: DateRange,
): Promise<BatchPreview> {
  const { database, business, now } = context;
  const batch = await findUnacknowledgedBatch(database, business.id);
  const records = batch?.timesheets.length
    ? batch.timesheets
    : await buildTimesheetRecords(
        database,
        await findDueTimesheets(database, business.id, period.to),
      );
  return {
    createdAt: now.toISOString(),
    consumer: await findConsumer(database, business.id),
    unacknowledgedBatch: batch && { ...batch, hasTimesheets: batch.timesheets.length > 0 },
    timesheets: records,
    timesheetsHash: hashTimesheets(records),
    hasMore: records.length === MAX_BATCH_TIMESHEET_COUNT,
    earlierTimesheets: await listEarlierTimesheets(context, period, records),
  };
}

export async function findExportedTimesheets(
  { database, business }: BusinessContext,
  ids: string[],
): Promise<{ timesheets: ExportedTimesheet[] }> {
  const condition = and(eq(timesheets.status, 'exported'), buildAnyOfCondition(timesheets.id, ids));
  const rows = await findTimesheetRevisions(database, business.id, condition);
  return { timesheets: await buildTimesheetRecords(database, rows) };
}
