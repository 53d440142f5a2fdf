import { findAppliedCorrection } from '@shiftlark/domain/hours/correction';
import {
  calculateHours,
  previewCorrection,
  type TimesheetDay,
} from '@shiftlark/domain/hours/timesheetDays';
import type { Correction } from '@shiftlark/domain/schemas/correction';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layouts/Banner';
import { Caption } from '../../../components/layouts/Caption';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import type { StatusChipProps } from '../../../components/layouts/StatusChip';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { CorrectionCard } from './CorrectionCard';

function getDecisionStatus(day: TimesheetDay, correction: Correction): StatusChipProps {
  if (correction.status === 'declined') return { label: 'Declined', tone: 'error' };
  const isApplied = correction.correctedStart
    ? day.workPeriods.some(({ start }) => start === correction.correctedStart?.at)
    : correction === findAppliedCorrection(day.corrections, day.date);
  return isApplied
    ? { label: 'Approved', tone: 'success' }
    : { label: 'Replaced', tone: 'neutral' };
}

interface DecidedCorrectionProps {
  day: TimesheetDay;
  correction: Correction;
}

/** Compares `correction` with the clocked times, and shows `decidedByName`. */
export function DecidedCorrection({ day, correction }: DecidedCorrectionProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const { decidedAt, decidedByName, decisionReason } = correction;
  if (!decidedAt) return null;

  const status = getDecisionStatus(day, correction);
  const isRequested = correction.createdById === correction.employeeId;
  const isDeclined = correction.status === 'declined';
  const decisionVerb = isDeclined ? 'Declined' : 'Approved';
  return (
    <CorrectionCard
      title={isRequested ? 'Correction' : 'Manager’s correction'}
      status={status}
      before={calculateHours(day, [])}
      after={previewCorrection(day, correction)}
      reason={correction.reason}
      isDeclined={isDeclined}
    >
      <Caption>{`${isRequested ? decisionVerb : 'Entered'} by ${decidedByName} · ${formatDateTime(decidedAt)}`}</Caption>
      {decisionReason !== null && (
        <Banner tone={status.tone} icon="message-outline" message={decisionReason} />
      )}
    </CorrectionCard>
  );
}

/** The decisions before the latest correction, newest first. */
export function CorrectionHistory({ day }: { day: TimesheetDay }): ReactNode {
  const corrections = day.corrections.slice(0, -1).filter(({ decidedAt }) => decidedAt);
  if (corrections.length === 0) return null;
  return (
    <>
      <SectionTitle>Earlier corrections</SectionTitle>
      {corrections.reverse().map((correction) => (
        <DecidedCorrection key={correction.id} day={day} correction={correction} />
      ))}
    </>
  );
}
