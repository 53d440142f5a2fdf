import { countDays, DAYS_PER_WEEK, toBusinessDate } from '@shiftlark/domain/businessDate';
import { findNextShift, listStartedShifts } from '@shiftlark/domain/hours/shiftMatching';
import { listWorkPeriods } from '@shiftlark/domain/hours/workPeriod';
import type { Roster } from '@shiftlark/domain/roster/rosterDays';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { difference } from 'es-toolkit/array/difference';
import { type ReactNode } from 'react';

import { Caption } from '../../components/layouts/Caption';
import { IconCircle } from '../../components/layouts/IconCircle';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { DayCard } from '../../components/lists/DayCard';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import {
  AbsenceStatusBanner,
  OwnAbsence,
  ReportAbsenceButton,
} from '../../components/shifts/OwnAbsence';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../../contexts/ClockEventsContext';
import { formatDate } from '../../formatting/dates';
import { describeDayOffset, describeShiftClash } from '../../formatting/roster';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useProfile } from '../../hooks/useProfile';
import { useRosterWindow } from '../../hooks/useRoster';

interface NextShiftCardProps {
  shift: Shift;
  roster: Roster;
}

function NextShiftCard({ shift, roster }: NextShiftCardProps): ReactNode {
  const profile = useProfile();
  const { timezone, today } = useBusinessTime();
  const date = toBusinessDate(shift.start, timezone);
  // The card's weekday and day number identify a date only within the coming week.
  const isDistant = countDays({ from: today, to: date }) > DAYS_PER_WEEK;
  return (
    <>
      <DayCard date={date}>
        <ShiftRow shift={shift} clash={describeShiftClash(shift, roster, profile, timezone)} />
      </DayCard>
      {isDistant && (
        <Caption>{`${formatDate(date, 'long')}, ${describeDayOffset(date, today)}`}</Caption>
      )}
      {shift.absence ? (
        <AbsenceStatusBanner absence={shift.absence} />
      ) : (
        <ReportAbsenceButton shiftId={shift.id} mode="text" />
      )}
    </>
  );
}

/** For the shift that the employee has clocked on to, and may have to leave early. */
function StartedShiftAbsence({ shift }: { shift: Shift }): ReactNode {
  if (!shift.absence)
    return <ReportAbsenceButton shiftId={shift.id} mode="text" label="I can’t finish my shift" />;
  return <OwnAbsence shift={shift} absence={shift.absence} />;
}

/** The next rostered shift that the employee has not clocked on to. */
export function NextShift(): ReactNode {
  const now = useCurrentTime();
  const query = useRosterWindow();
  const shifts = query.data?.shifts ?? [];
  const workPeriods = listWorkPeriods(useRecentClockEvents().recentEvents);
  const startedShifts = listStartedShifts(workPeriods, shifts, now);
  const startedShift = findNextShift(startedShifts, now.toISOString());
  const shift = findNextShift(difference(shifts, startedShifts), now.toISOString());

  return (
    <>
      {startedShift && <StartedShiftAbsence shift={startedShift} />}
      <SectionTitle>Next shift</SectionTitle>
      {query.data && shift && <NextShiftCard shift={shift} roster={query.data} />}
      {query.data && !shift && (
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="calendar-blank-outline" size={40} />}
            title="No shifts rostered"
            subtitle="Shifts for the next six weeks appear here once they are published."
          />
        </RowGroup>
      )}
      <QueryStatus query={query} skeletonCardCount={1} isCompact />
    </>
  );
}
