import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { CLOCK_EVENT_APPEARANCES, REJECTION_EXPLANATIONS } from '../../constants/appearances';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { describeCorrectionError } from '../../formatting/timesheets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type RejectedEvent, useRejectedEvents } from '../../hooks/useClockEvents';
import { useQueuedCorrections } from '../../hooks/useCorrections';
import { type EmployeeDay, useTimesheetDay } from '../../hooks/useTimesheets';
import { PromptCard } from './PromptCard';

/**
 * The server stops listing an event that an approval resolves, so a stored event that is still listed
 * arrived after any approval, and only a new correction resolves it.
 */
function isCorrected(event: RejectedEvent, day: EmployeeDay): boolean {
  const isStored = event.rejectionReason !== 'id_conflict';
  const corrections = day.corrections.filter(
    ({ status }) => status === 'pending' || (status === 'approved' && !isStored),
  );
  return [...corrections, day.queuedCorrection?.body].some((correction) =>
    correction?.replacedShiftOnEventIds?.includes(event.shiftOnEventId),
  );
}

function RejectedEventCard({ event }: { event: RejectedEvent }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDateTime } = useBusinessTime();
  const { day: sourceDay } = useTimesheetDay(event.correctionDate);
  const cutOffEvent = sourceDay.cutOffEvents.find(({ id }) => id === event.id);
  const { day } = useTimesheetDay(cutOffEvent?.date ?? sourceDay.date);
  if (isCorrected(event, day)) return null;

  const eventText = `${CLOCK_EVENT_APPEARANCES[event.kind].label}: ${formatDateTime(event.at)}.`;
  const explanation = event.rejectionReason && REJECTION_EXPLANATIONS[event.rejectionReason];
  return (
    <PromptCard
      tone="error"
      icon="alert-circle-outline"
      title="A clock time was not counted"
      message={explanation ? `${eventText} ${explanation}` : eventText}
    >
      <ActionButton
        tone="error"
        label="Request a correction"
        onPress={() =>
          navigation.navigate('Correction', {
            date: day.date,
            sourceDate: cutOffEvent && sourceDay.date,
          })
        }
      />
    </PromptCard>
  );
}

/** One card per work period: its first rejected event explains the rest. */
export function RejectedEvents(): ReactNode {
  return uniqBy(useRejectedEvents(), (event) => event.shiftOnEventId).map((event) => (
    <RejectedEventCard key={event.id} event={event} />
  ));
}

/** Shown on Home, because the API can reject a queued correction after its form has closed. */
export function RejectedCorrections(): ReactNode {
  const navigation = useAppNavigation();
  return useQueuedCorrections().map(
    ({ body: { id, date }, errorCode }) =>
      errorCode !== null && (
        <PromptCard
          key={id}
          tone="error"
          icon="pencil-off-outline"
          title={`Your correction for ${formatDate(date, 'short')} was not sent`}
          message={describeCorrectionError(errorCode)}
        >
          <ActionButton
            tone="error"
            label="Open that day"
            onPress={() => navigation.navigate('TimesheetDetail', { date })}
          />
        </PromptCard>
      ),
  );
}
