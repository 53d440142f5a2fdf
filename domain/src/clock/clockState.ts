import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ClockEvent, PressKind } from '../schemas/clockEvent';

export type ClockState = 'off' | 'on_shift' | 'on_break';

/** The fields that decide an event's position in the state sequence. */
export type SequencedEvent = Pick<
  ClockEvent,
  'id' | 'kind' | 'at' | 'sequenceNumber' | 'shiftOnEventId'
>;

const TRANSITIONS: Record<PressKind, { from: ClockState; to: ClockState }> = {
  shift_on: { from: 'off', to: 'on_shift' },
  break_on: { from: 'on_shift', to: 'on_break' },
  break_off: { from: 'on_break', to: 'on_shift' },
  shift_off: { from: 'on_shift', to: 'off' },
};

/** Orders by `at`, then `sequenceNumber`. The id makes the order total across devices. */
export function compareClockEvents(left: SequencedEvent, right: SequencedEvent): number {
  if (left.at !== right.at) return left.at < right.at ? -1 : 1;
  return left.sequenceNumber - right.sequenceNumber || left.id.localeCompare(right.id);
}

export function sortClockEvents<Event extends SequencedEvent>(events: Event[]): Event[] {
  return [...events].sort(compareClockEvents);
}

/** Merges by id, in order. `serverEvents` take precedence, because their sync results are final. */
export function mergeClockEvents(
  serverEvents: ClockEvent[],
  localEvents: ClockEvent[],
): ClockEvent[] {
  return sortClockEvents(uniqBy([...serverEvents, ...localEvents], (event) => event.id));
}

/** Returns the state of a valid sequence that ends with `lastEvent`. */
export function getStateAfter(lastEvent: SequencedEvent | undefined): ClockState {
  if (!lastEvent || lastEvent.kind === 'auto_break') return 'off';
  return TRANSITIONS[lastEvent.kind].to;
}

/** Whether `event` is a valid transition after `previousEvent`, within the right work period. */
export function canFollow(
  previousEvent: SequencedEvent | undefined,
  event: SequencedEvent,
): boolean {
  if (event.kind === 'auto_break') return false;
  const expectedShiftOnEventId =
    event.kind === 'shift_on' ? event.id : previousEvent?.shiftOnEventId;
  return (
    TRANSITIONS[event.kind].from === getStateAfter(previousEvent) &&
    event.shiftOnEventId === expectedShiftOnEventId
  );
}

/** Returns the event kinds that a press records in `state`: none when the press is invalid. */
export function listKindsForPress(state: ClockState, pressKind: PressKind): PressKind[] {
  if (state === 'on_break' && pressKind === 'shift_off') return ['break_off', 'shift_off'];
  return TRANSITIONS[pressKind].from === state ? [pressKind] : [];
}
