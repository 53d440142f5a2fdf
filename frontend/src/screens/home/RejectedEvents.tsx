import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { CLOCK_EVENT_APPEARANCES, REJECTION_EXPLANATIONS } from '../../constants/clockAppearance';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../../hooks/clock/useRecentClockEvents';

/** One banner per work period: its first rejected event explains the rest. */
export function RejectedEvents(): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const rejectedEvents = useRecentClockEvents().filter((event) => event.syncState === 'rejected');

  return uniqBy(rejectedEvents, (event) => event.shiftOnEventId).map(
    ({ id, kind, at, rejectionReason }) =>
      rejectionReason && (
        <Banner
          key={id}
          tone="error"
          icon="alert-circle-outline"
          title={`Not counted: ${CLOCK_EVENT_APPEARANCES[kind].label} · ${formatDateTime(at)}`}
          message={`${REJECTION_EXPLANATIONS[rejectionReason]} Tell your manager the hours you worked.`}
        />
      ),
  );
}
