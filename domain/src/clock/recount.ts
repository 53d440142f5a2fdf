import { findOpenWorkPeriod } from '../hours/workPeriod';
import type { ClockEvent } from '../schemas/clockEvent';
import { findRejections, type RejectionRules } from './eventRejection';
import { buildManualClockOff } from './serverEvent';

interface Recount {
  /** Those of the rejected events that form a valid sequence with the accepted ones. */
  countedEvents: ClockEvent[];
  /** The manual clock off of the open work period that caused their rejection, if it is still open. */
  closingEvents: ClockEvent[];
}

/** Evaluates `rejectedEvents` again, for a sequence that lost a `shift_off`, as in a restore. */
export function planRecount(
  acceptedEvents: ClockEvent[],
  rejectedEvents: ClockEvent[],
  rules: RejectionRules & { createId: () => string },
): Recount {
  const lastEvent = findOpenWorkPeriod(acceptedEvents)?.events.at(-1);
  const shiftOnEvents = rejectedEvents.filter(({ kind }) => kind === 'shift_on');
  // A rejected `shift_on` of the open work period's own date can be a second phone's duplicate.
  const isBlocking = lastEvent && shiftOnEvents.some(({ date }) => date > lastEvent.date);
  const closingEvents = isBlocking ? buildManualClockOff(lastEvent, [], rules.createId) : [];

  const newEvents = rejectedEvents.filter(({ shiftOnEventId }) =>
    shiftOnEvents.some(({ id }) => id === shiftOnEventId),
  );
  const rejections = findRejections({
    ...rules,
    acceptedEvents: [...acceptedEvents, ...closingEvents],
    newEvents,
  });
  const countedEvents = newEvents
    .filter(({ id }) => !rejections.has(id))
    .map((event): ClockEvent => ({ ...event, syncState: 'synced', rejectionReason: null }));
  return { countedEvents, closingEvents: countedEvents.length > 0 ? closingEvents : [] };
}
