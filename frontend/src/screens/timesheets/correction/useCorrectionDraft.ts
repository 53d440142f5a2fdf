import { suggestWorkPeriods } from '@shiftlark/domain/hours/correctionDraft';
import type { DefaultBreakPolicy } from '@shiftlark/domain/hours/defaultBreak';
import { isUnresolvedRejection } from '@shiftlark/domain/hours/timesheetReview';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';

import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useRejectedEvents } from '../../../hooks/useClockEvents';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay, TimesheetOwner } from '../../../hooks/useTimesheets';

/**
 * The form's initial correction: `day.queuedCorrection`, if defined. Computed once, so the draft
 * replaces only the work periods that were known when the form opened.
 */
export function useCorrectionDraft(
  day: EmployeeDay,
  owner: TimesheetOwner,
  policy: DefaultBreakPolicy,
): CorrectionInput {
  const { createId } = useServices();
  const { timezone } = useBusinessTime();
  const now = useCurrentTime();
  const ownRejectedEvents = useRejectedEvents().filter(
    (event) => event.correctionDate === day.date,
  );

  function buildDraft(): CorrectionInput {
    const rejectedEvents = owner.isSelf
      ? ownRejectedEvents
      : day.clockEvents.filter(isUnresolvedRejection);
    const missedClockOffReason = owner.isSelf ? 'I forgot to clock off' : 'Missed clock off';
    return {
      id: createId(),
      date: day.date,
      employeeId: owner.isSelf ? undefined : owner.id,
      workPeriods: suggestWorkPeriods({
        day,
        rejectedEvents,
        shifts: day.shifts,
        policy,
        timezone,
        now,
      }),
      reason: day.status === 'open' ? missedClockOffReason : '',
      replacedShiftOnEventIds: uniq(
        [...day.clockEvents, ...rejectedEvents].map((event) => event.shiftOnEventId),
      ),
    };
  }

  const [draft] = useState(() => day.queuedCorrection?.body ?? buildDraft());
  return draft;
}
