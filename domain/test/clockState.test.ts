import { describe, expect, it } from 'vitest';

import { listKindsForPress, sortClockEvents } from '../src/clock/clockState';
import { buildClockEvent } from './support/clockEventBuilders';

describe('listKindsForPress', () => {
  it.each([
    ['off', 'shift_on', ['shift_on']],
    ['off', 'break_on', []],
    ['off', 'break_off', []],
    ['off', 'shift_off', []],
    ['on_shift', 'shift_on', []],
    ['on_shift', 'break_on', ['break_on']],
    ['on_shift', 'break_off', []],
    ['on_shift', 'shift_off', ['shift_off']],
    ['on_break', 'shift_on', []],
    ['on_break', 'break_on', []],
    ['on_break', 'break_off', ['break_off']],
    ['on_break', 'shift_off', ['break_off', 'shift_off']],
  ])('in state %s, a %s press records %j', (state, pressKind, expectedKinds) => {
    expect(listKindsForPress(state, pressKind)).toEqual(expectedKinds);
  });
});

describe('sortClockEvents', () => {
  it('orders events with the same time by sequenceNumber', () => {
    const clockEvents = [
      buildClockEvent({ sequenceNumber: 10 }),
      buildClockEvent({ sequenceNumber: 9 }),
    ];

    const sortedEvents = sortClockEvents(clockEvents);

    expect(sortedEvents.map((event) => event.sequenceNumber)).toEqual([9, 10]);
  });
});
