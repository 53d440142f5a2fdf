import { type DateRange, isDateInRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Banner } from '../../../components/layouts/Banner';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { useChangedShifts } from '../../../hooks/useRoster';

interface OtherWeekChangesProps {
  week: DateRange;
  onSelectDate: (date: string) => void;
}

/** Leads to the unacknowledged changes outside `week`. Repeated presses visit each of their weeks. */
export function OtherWeekChanges({ week, onSelectDate }: OtherWeekChangesProps): ReactNode {
  const { timezone } = useBusinessTime();
  const dates = useChangedShifts()
    .map((shift) => toBusinessDate(shift.start, timezone))
    .filter((date) => !isDateInRange(date, week));
  const nextDate = dates.find((date) => date > week.to) ?? dates[0];
  if (nextDate === undefined) return null;

  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      message={
        dates.length === 1
          ? `1 change on ${formatDate(nextDate, 'short')}`
          : `${dates.length} changes in other weeks`
      }
      trailing={
        <ActionButton
          mode="text"
          tone="warning"
          label="Show"
          accessibilityLabel={`Show the change on ${formatDate(nextDate, 'long')}`}
          onPress={() => onSelectDate(nextDate)}
        />
      }
    />
  );
}
