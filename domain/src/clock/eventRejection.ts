import { addSeconds } from 'date-fns/addSeconds';

import { toBusinessDate } from '../businessDate';
import { collectWorkPeriodEvents } from '../hours/workPeriod';
import type { RejectionReason } from '../schemas/clockEvent';
import { isEmployedOn } from '../schemas/employee';
import { canFollow, compareClockEvents, type SequencedEvent, sortClockEvents } from './clockState';

const CLOCK_TOLERANCE_SECONDS = 300;

export interface RejectionRules {
  now: Date;
  timezone: string;
  employmentEndDate: string | null;
}

interface RejectionInput extends RejectionRules {
  /** The accepted events, from at least the one before `newEvents` to the one after them. */
  acceptedEvents: SequencedEvent[];
  newEvents: SequencedEvent[];
}

export function hasClockSkew(deviceSentAt: string, now: Date): boolean {
  return Math.abs(Date.parse(deviceSentAt) - now.getTime()) > CLOCK_TOLERANCE_SECONDS * 1000;
}

/** Whether `pressedAt` is further before a time that the phone has seen than the tolerance allows. */
export function isBehindServerTime(pressedAt: string, serverTime: string): boolean {
  return Date.parse(serverTime) - Date.parse(pressedAt) > CLOCK_TOLERANCE_SECONDS * 1000;
}

function findTimeRejection(event: SequencedEvent, input: RejectionInput): RejectionReason | null {
  if (new Date(event.at) > addSeconds(input.now, CLOCK_TOLERANCE_SECONDS))
    return 'future_timestamp';
  if (event.kind === 'shift_on' && !isEmployedOn(input, toBusinessDate(event.at, input.timezone))) {
    return 'employment_ended';
  }
  return null;
}

/**
 * Returns the events that can join `sequence` starting with `event`: itself at the end of the
 * sequence, its whole work period in an earlier gap, and otherwise none.
 */
function selectInsertableEvents(
  event: SequencedEvent,
  candidates: SequencedEvent[],
  sequence: SequencedEvent[],
): SequencedEvent[] {
  const insertionIndex = sequence.filter((other) => compareClockEvents(other, event) < 0).length;
  if (!canFollow(sequence[insertionIndex - 1], event)) return [];

  const nextEvent = sequence[insertionIndex];
  if (!nextEvent) return [event];
  if (event.kind !== 'shift_on') return [];

  const workPeriodEvents = collectWorkPeriodEvents(event, candidates);
  const lastEvent = workPeriodEvents.at(-1);
  const fitsGap = lastEvent?.kind === 'shift_off' && compareClockEvents(lastEvent, nextEvent) < 0;
  return fitsGap ? workPeriodEvents : [];
}

/**
 * Returns the rejection reason of each of `newEvents` that must be rejected, by event id. The others
 * form a valid state sequence together with `acceptedEvents`.
 */
export function findRejections(input: RejectionInput): Map<string, RejectionReason> {
  const rejections = new Map<string, RejectionReason>();
  for (const event of input.newEvents) {
    const reason = findTimeRejection(event, input);
    if (reason) rejections.set(event.id, reason);
  }

  const candidates = sortClockEvents(input.newEvents.filter((event) => !rejections.has(event.id)));
  let sequence = sortClockEvents(
    input.acceptedEvents.filter((event) => event.kind !== 'auto_break'),
  );
  for (const event of candidates) {
    if (sequence.includes(event)) continue;
    const insertableEvents = selectInsertableEvents(event, candidates, sequence);
    if (insertableEvents.length === 0) rejections.set(event.id, 'invalid_order');
    else sequence = sortClockEvents([...sequence, ...insertableEvents]);
  }
  return rejections;
}
