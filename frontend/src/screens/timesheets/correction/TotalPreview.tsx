import { sumWorkedMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { CorrectedWorkPeriod } from '@shiftlark/domain/schemas/correction';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDateWithYear } from '../../../formatting/dates';
import { formatDuration } from '../../../formatting/durations';

function describeDifference(minutes: number): string {
  if (minutes === 0) return 'No change to the total';
  return `${formatDuration(Math.abs(minutes))} ${minutes > 0 ? 'more' : 'less'} than on the timesheet`;
}

interface TotalPreviewProps {
  date: string;
  workPeriods: CorrectedWorkPeriod[];
  countedMinutes: number;
}

export function TotalPreview({ date, workPeriods, countedMinutes }: TotalPreviewProps): ReactNode {
  const { today } = useBusinessTime();
  const minutes = sumWorkedMinutes(workPeriods);
  const isPossible = Number.isInteger(minutes) && minutes >= 0;
  return (
    <SummaryCard
      label={`New total for ${formatDateWithYear(date, 'short', today)}`}
      value={isPossible ? formatDuration(minutes) : '–'}
      caption={
        isPossible ? describeDifference(minutes - countedMinutes) : 'Check the times and the break'
      }
    />
  );
}
