import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { isOffSite } from '@shiftlark/domain/workSite';
import { sql } from 'drizzle-orm';

import { selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { clockEvents } from '../../models/clockEvents';
import type { TimesheetRow } from '../../models/timesheets';
import { buildTimesheetUpsert } from '../timesheets/timesheetWrites';

const insertEventRows = definePreparedQuery((database) =>
  database
    .with(
      database
        .$with('timesheet_upsert')
        .as(buildTimesheetUpsert(database, sql.placeholder('timesheetsJson'))),
    )
    .insert(clockEvents)
    .select(selectJsonRows(clockEvents, sql.placeholder('eventsJson')))
    .prepare('insert_clock_events'),
);

/** Stores `events`, and any `timesheetRows` that they change, in one statement. */
export async function insertClockEvents(
  transaction: Database,
  events: ClockEvent[],
  receivedAt: Date,
  timesheetRows: TimesheetRow[] = [],
): Promise<void> {
  const eventRows = events.map((event) => ({
    isOffSite: isOffSite(event),
    receivedAt: receivedAt.toISOString(),
    isExported: false,
    ...event,
  }));
  await insertEventRows(transaction).execute({
    eventsJson: JSON.stringify(eventRows),
    timesheetsJson: JSON.stringify(timesheetRows),
  });
}
