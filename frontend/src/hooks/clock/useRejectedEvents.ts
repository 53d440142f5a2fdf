import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import { useQuery } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import { useLocalClockEvents } from './useLocalClockEvents';

export interface RejectedEvent extends ClockEvent {
  /** The event's date, or today when a wrong phone clock put the event on a later one. */
  correctionDate: string;
}

/** The signed-in employee's rejected events that no manager has settled, in order. */
export function useRejectedEvents(): RejectedEvent[] {
  const { api } = useSession();
  const { today } = useBusinessTime();
  const { data: localEvents = [] } = useLocalClockEvents();
  const { data: serverEvents = [] } = useQuery({
    queryKey: clockQueryKeys.rejectedEvents,
    queryFn: () => api.getAllItems('/clock-events/rejected', clockEventSchema),
  });
  // The server cannot store an event whose id is another employee's.
  const unstoredEvents = localEvents.filter((event) => event.rejectionReason === 'id_conflict');

  return mergeClockEvents(serverEvents, unstoredEvents).map((event) => ({
    ...event,
    correctionDate: event.date < today ? event.date : today,
  }));
}
