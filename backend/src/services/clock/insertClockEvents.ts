import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { isOffSite } from '@shiftlark/domain/workSite';
import { sql } from 'drizzle-orm';

import { selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { clockEvents } from '../../models/clockEvents';

const insertEventRows = definePreparedQuery((database) =>
  database
    .insert(clockEvents)
    .select(selectJsonRows(clockEvents, sql.placeholder('rowsJson')))
    .prepare('insert_clock_events'),
);

export async function insertClockEvents(
  transaction: Database,
  events: ClockEvent[],
  receivedAt: Date,
): Promise<void> {
  const rows = events.map((event) => ({
    isOffSite: isOffSite(event),
    receivedAt: receivedAt.toISOString(),
    isExported: false,
    ...event,
  }));
  await insertEventRows(transaction).execute({ rowsJson: JSON.stringify(rows) });
}
