import { groupBy } from 'es-toolkit/array/groupBy';

import { type SequencedEvent, sortClockEvents } from './clockState';

/**
 * Returns the earliest of `queuedEvents`, at most `maxEventCount`. The batch ends at a work period
 * boundary, because the server accepts a late work period only whole. Only a work period that is
 * itself longer than `maxEventCount` is split.
 */
export function selectSyncBatch<Event extends SequencedEvent>(
  queuedEvents: Event[],
  maxEventCount: number,
): Event[] {
  const eventsByWorkPeriod = groupBy(
    sortClockEvents(queuedEvents),
    (event) => event.shiftOnEventId,
  );
  const batch: Event[] = [];
  for (const events of Object.values(eventsByWorkPeriod)) {
    if (batch.length > 0 && batch.length + events.length > maxEventCount) break;
    batch.push(...events);
  }
  return batch.slice(0, maxEventCount);
}
