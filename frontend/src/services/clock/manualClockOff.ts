import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import { getManualClockOffTime } from '@shiftlark/domain/clock/serverEvent';
import { findOpenWorkPeriod } from '@shiftlark/domain/hours/workPeriod';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';
import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { ClockQueue } from './ClockQueue';

/** Ends the open work period, if `correction` replaces it, at the corrected end and with no position. */
export async function saveManualClockOff(
  clockQueue: ClockQueue,
  { workPeriods, replacedShiftOnEventIds = [] }: CorrectionInput,
  { serverEvents, capturedOffline }: { serverEvents: ClockEvent[]; capturedOffline: boolean },
): Promise<void> {
  const events = mergeClockEvents(serverEvents, await clockQueue.listEvents());
  const lastEvent = findOpenWorkPeriod(events)?.events.at(-1);
  if (!lastEvent || !replacedShiftOnEventIds.includes(lastEvent.shiftOnEventId)) return;

  // Sequence numbers order only one phone's events, so `at` must differ from that of `lastEvent`.
  const at = getManualClockOffTime(addMilliseconds(lastEvent.at, 1).toISOString(), workPeriods);
  await clockQueue.savePress(
    {
      kind: 'shift_off',
      at,
      date: lastEvent.date,
      shiftId: null,
      capturedOffline,
      isManualEntry: true,
    },
    serverEvents,
  );
}
