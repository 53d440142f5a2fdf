import { listCutOffEvents, MAX_PLAUSIBLE_MINUTES } from '@shiftlark/domain/hours/correctionDraft';
import { sumWorkedMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';
import { useState } from 'react';

import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { formatDate } from '../../../formatting/dates';
import { formatDuration } from '../../../formatting/durations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCorrectionOverlap } from '../../../hooks/useCorrectionOverlap';
import { useSubmitCorrection } from '../../../hooks/useCorrections';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import {
  type EmployeeDay,
  type TimesheetOwner,
  useTimesheetDay,
} from '../../../hooks/useTimesheets';
import { lacksCutOffWork } from '../dayStatus';

interface CorrectionSubmission {
  submitCorrection: (correction: CorrectionInput) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Checks a valid form's correction against other dates, submits it, and closes the form. */
export function useCorrectionSubmission(
  day: EmployeeDay,
  owner: TimesheetOwner,
  hasUnsavedInput: boolean,
): CorrectionSubmission {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { timezone } = useBusinessTime();
  const { getDay } = useTimesheetDay(day.date, owner.id);
  const describeOverlap = useCorrectionOverlap(day.date, owner.id, 'submission');
  const { mutate, isPending, errorMessage } = useSubmitCorrection(owner.isSelf);
  const closeForm = useDiscardConfirmation(hasUnsavedInput);
  const [lastCorrection, setLastCorrection] = useState<CorrectionInput>();

  async function confirmTotal({ workPeriods }: CorrectionInput): Promise<boolean> {
    const workedMinutes = sumWorkedMinutes(workPeriods);
    if (workedMinutes <= MAX_PLAUSIBLE_MINUTES) return true;
    return requestConfirmation({
      icon: 'timer-sand',
      title: `Is ${formatDuration(workedMinutes)} right?`,
      message: 'That is a very long day. Check each start and finish, and the day that it is on.',
      confirmLabel: 'Yes, it is right',
      cancelLabel: 'Check again',
    });
  }

  async function offerCutOffDate({
    date,
    employeeId,
    workPeriods,
  }: CorrectionInput): Promise<void> {
    const cutOffEvents = listCutOffEvents(day.clockEvents, workPeriods, timezone);
    const event = cutOffEvents.find((cutOff) => lacksCutOffWork(getDay(cutOff.date), cutOffEvents));
    if (!event) return;
    const isConfirmed = await requestConfirmation({
      icon: 'calendar-clock-outline',
      title: `Add ${formatDate(event.date, 'long')} too?`,
      message:
        'Times were clocked on that day, and they are not counted. If they were work, add the day.',
      confirmLabel: 'Add that day',
      cancelLabel: 'Not now',
    });
    if (isConfirmed)
      navigation.push('Correction', { date: event.date, employeeId, sourceDate: date });
  }

  async function submitCorrection(correction: CorrectionInput): Promise<void> {
    setLastCorrection(correction);
    if (describeOverlap(correction) || !(await confirmTotal(correction))) return;
    mutate(correction, {
      onSuccess: () => {
        closeForm();
        void offerCutOffDate(correction);
      },
    });
  }

  const overlapMessage = lastCorrection && describeOverlap(lastCorrection);
  return { submitCorrection, isPending, errorMessage: overlapMessage ?? errorMessage };
}
