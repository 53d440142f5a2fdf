import { suggestWorkPeriods } from '@shiftlark/domain/hours/correctionDraft';
import type { HoursPolicy } from '@shiftlark/domain/hours/policy';
import { previewCorrection } from '@shiftlark/domain/hours/timesheetDays';
import { isUnresolvedRejection } from '@shiftlark/domain/hours/timesheetReview';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniq } from 'es-toolkit/array/uniq';
import { useState } from 'react';

import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useRejectedEvents } from '../../../hooks/useClockEvents';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay, TimesheetOwner } from '../../../hooks/useTimesheets';
import type { StartDraft } from './formValues';

export interface DraftSources {
  day: EmployeeDay;
  /** The earlier date whose `cutOffEvents` may belong to `day`. */
  sourceDay: EmployeeDay;
  owner: TimesheetOwner;
  policy: HoursPolicy;
}

interface CorrectionDrafts {
  dayDraft: CorrectionInput;
  /** Undefined unless the employee is clocked on. */
  startDraft: StartDraft | undefined;
}

/**
 * The forms' initial corrections. One that the API rejected keeps its id and its values. Computed
 * once, so a draft replaces only the work periods that were known when the form opened.
 */
export function useCorrectionDrafts({
  day,
  sourceDay,
  owner,
  policy,
}: DraftSources): CorrectionDrafts {
  const { createId } = useServices();
  const { timezone } = useBusinessTime();
  const now = useCurrentTime();
  const ownRejectedEvents = useRejectedEvents().filter(
    (event) => event.correctionDate === day.date,
  );
  const { date, pendingCorrection, queuedCorrection } = day;
  const rejectedBody = queuedCorrection?.errorCode ? queuedCorrection.body : undefined;
  const draftDay = pendingCorrection
    ? { ...day, ...previewCorrection(day, pendingCorrection) }
    : day;

  function buildEmptyDraft(): CorrectionInput {
    const records = [...day.clockEvents, ...day.corrections, pendingCorrection];
    return {
      id: rejectedBody?.id ?? createId(),
      date,
      employeeId: owner.isSelf ? undefined : owner.id,
      workPeriods: [],
      reason: '',
      seenRecordIds: uniq(records.flatMap((record) => record?.id ?? [])),
    };
  }

  function buildDayDraft(): CorrectionInput {
    if (rejectedBody && !rejectedBody.correctedStart) return rejectedBody;
    const rejectedEvents = owner.isSelf
      ? ownRejectedEvents
      : day.clockEvents.filter(isUnresolvedRejection);
    const uncountedEvents = [
      ...differenceBy(rejectedEvents, day.cutOffEvents, (event) => event.id),
      ...sourceDay.cutOffEvents.filter((event) => event.date === date),
    ];
    const missedClockOffReason = owner.isSelf ? 'I forgot to clock off' : 'Missed clock off';
    return {
      ...buildEmptyDraft(),
      workPeriods: suggestWorkPeriods({
        day: draftDay,
        uncountedEvents,
        shifts: day.shifts,
        policy,
        timezone,
        now,
      }),
      reason: day.workPeriods.some(({ end }) => end === null) ? missedClockOffReason : '',
      replacedShiftOnEventIds: uniq(
        [...day.clockEvents, ...uncountedEvents].map((event) => event.shiftOnEventId),
      ),
    };
  }

  function buildStartDraft(): StartDraft | undefined {
    const { shiftOnEventId, start } = draftDay.workPeriods.at(-1) ?? {};
    if (day.status !== 'open' || !shiftOnEventId || !start) return undefined;
    return rejectedBody?.correctedStart
      ? { ...rejectedBody, correctedStart: rejectedBody.correctedStart }
      : { ...buildEmptyDraft(), correctedStart: { shiftOnEventId, at: start } };
  }

  const [drafts] = useState(() => ({ dayDraft: buildDayDraft(), startDraft: buildStartDraft() }));
  return drafts;
}
