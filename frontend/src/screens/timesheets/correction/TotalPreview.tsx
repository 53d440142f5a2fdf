import { sumWorkedMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { formatDuration } from '../../../formatting/durations';
import { toWorkPeriods, type WorkPeriodValues } from './formValues';

function describeDifference(minutes: number): string {
  if (minutes === 0) return 'No change to the total';
  return `${formatDuration(Math.abs(minutes))} ${minutes > 0 ? 'more' : 'less'} than on the timesheet`;
}

interface TotalPreviewProps {
  date: string;
  workPeriods: WorkPeriodValues[];
  countedMinutes: number;
}

export function TotalPreview({ date, workPeriods, countedMinutes }: TotalPreviewProps): ReactNode {
  const { timezone } = useBusinessTime();
  const minutes = sumWorkedMinutes(toWorkPeriods(workPeriods, date, timezone));
  const isPossible = Number.isInteger(minutes) && minutes >= 0;
  return (
    <SummaryCard
      label={`New total for ${formatDate(date, 'short')}`}
      value={isPossible ? formatDuration(minutes) : '–'}
      caption={
        isPossible ? describeDifference(minutes - countedMinutes) : 'Check the times and the break'
      }
    />
  );
}
