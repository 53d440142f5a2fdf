import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { findNextShift } from '@shiftlark/domain/shiftMatching';
import type { ReactNode } from 'react';

import { IconCircle } from '../../components/layouts/IconCircle';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { DayCard } from '../../components/lists/DayCard';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../../hooks/clock/useRecentClockEvents';
import { useUpcomingShifts } from '../../hooks/roster/useUpcomingShifts';
import { useCurrentTime } from '../../hooks/useCurrentTime';

/** The next rostered shift that the employee has not clocked on to. */
export function NextShift(): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  const now = useCurrentTime();
  const query = useUpcomingShifts();
  const shiftOnEvents = useRecentClockEvents().filter((event) => event.kind === 'shift_on');
  const startedShiftIds = new Set(shiftOnEvents.map((event) => event.shiftId));
  const unstartedShifts = query.data?.filter(({ id }) => !startedShiftIds.has(id)) ?? [];
  const shift = findNextShift(unstartedShifts, now.toISOString());

  return (
    <>
      <SectionTitle>Next shift</SectionTitle>
      {shift && (
        <DayCard date={toBusinessDate(shift.start, timezone)}>
          <ListRow
            title={formatTimeRange(shift.start, shift.end)}
            subtitle={`${shift.role} · ${shift.location}`}
          />
        </DayCard>
      )}
      {query.data && !shift && (
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="calendar-blank-outline" size={40} />}
            title="No shifts rostered"
            subtitle="Your next shift appears here once it is published."
          />
        </RowGroup>
      )}
      <QueryStatus query={query} skeletonCardCount={1} />
    </>
  );
}
