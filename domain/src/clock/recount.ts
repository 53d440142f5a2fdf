import { partition } from 'es-toolkit/array/partition';

import { type ClockedWorkPeriod, isOpen, listWorkPeriods } from '../hours/workPeriod';
import type { ClockEvent } from '../schemas/clockEvent';
import { findRejections, type RejectionRules } from './eventRejection';
import { buildManualClockOff } from './serverEvent';

export interface RecountPlan {
  /** Those of the rejected events that now form a valid sequence, each with its `shift_on`'s date. */
  countedEvents: ClockEvent[];
  /** The manual clock off of the work period that lost its `shift_off`. */
  closingEvents: ClockEvent[];
  /** The events that a phone added to that work period after the rejected ones, to get clocked off. */
  dismissedEvents: ClockEvent[];
}

export const EMPTY_RECOUNT_PLAN: RecountPlan = {
  countedEvents: [],
  closingEvents: [],
  dismissedEvents: [],
};

/** A rejected work period of the same date can be a second phone's duplicate, so it proves nothing. */
function isBlockedBy(rejected: ClockedWorkPeriod, accepted: ClockedWorkPeriod): boolean {
  const { date, start, end } = rejected;
  if (date <= accepted.date || start <= accepted.start) return false;
  return isOpen(accepted) || (end !== null && accepted.events.some(({ at }) => at > end));
}

/** Splits the events of the work period that blocks one of `rejectedPeriods` at that one's start. */
function splitBlockingPeriod(
  acceptedPeriods: ClockedWorkPeriod[],
  rejectedPeriods: ClockedWorkPeriod[],
): [earlierEvents: ClockEvent[], laterEvents: ClockEvent[]] {
  for (const rejected of rejectedPeriods) {
    const blockingPeriod = acceptedPeriods.find((accepted) => isBlockedBy(rejected, accepted));
    if (blockingPeriod) return partition(blockingPeriod.events, ({ at }) => at < rejected.start);
  }
  return [[], []];
}

/** Evaluates `rejectedEvents` again, for a sequence that lost a `shift_off`, as in a restore. */
export function planRecount(
  acceptedEvents: ClockEvent[],
  rejectedEvents: ClockEvent[],
  rules: RejectionRules & { createId: () => string },
): RecountPlan {
  const rejectedPeriods = listWorkPeriods(
    rejectedEvents.map((event) => ({ ...event, syncState: 'synced', rejectionReason: null })),
  );
  const [earlierEvents, dismissedEvents] = splitBlockingPeriod(
    listWorkPeriods(acceptedEvents),
    rejectedPeriods,
  );
  const lastEvent = earlierEvents.at(-1);
  const closingEvents = lastEvent ? buildManualClockOff(lastEvent, [], rules.createId) : [];

  // An open work period would clock on an employee who has since pressed Clock off.
  const newEvents = rejectedPeriods
    .filter((period) => !isOpen(period) || dismissedEvents.length === 0)
    .flatMap(({ date, events }) => events.map((event) => ({ ...event, date })));
  const rejections = findRejections({
    ...rules,
    acceptedEvents: [
      ...acceptedEvents.filter((event) => !dismissedEvents.includes(event)),
      ...closingEvents,
    ],
    newEvents,
  });
  const countedEvents = newEvents.filter(({ id }) => !rejections.has(id));
  return countedEvents.length > 0
    ? { countedEvents, closingEvents, dismissedEvents }
    : EMPTY_RECOUNT_PLAN;
}
