import {
  type DateRange,
  getWeekRange,
  listDateIntervals,
  toDateInterval,
  toInstantRange,
} from '@shiftlark/domain/businessDate';
import { sumMinutes } from '@shiftlark/domain/hours/intervals';
import type { RosterMember } from '@shiftlark/domain/schemas/teamRoster';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { DateRangeSwipeArea } from '../../../components/layouts/DateRangeSwipeArea';
import { DateRangeSwitcher } from '../../../components/layouts/DateRangeSwitcher';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { OutdatedDataBanner } from '../../../components/layouts/OutdatedDataBanner';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { ListScreen } from '../../../components/lists/ListScreen';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDuration } from '../../../formatting/durations';
import { joinParts } from '../../../formatting/joinParts';
import { useProfile } from '../../../hooks/useProfile';
import { useTeamRoster } from '../../../hooks/useTeamRoster';
import { buildDayRows, buildWeekRows } from './memberRows';
import { RosterFilters, type RosterView } from './RosterFilters';
import { useUncoveredShiftRows } from './useUncoveredShiftRows';

const EMPTY_STATE = (
  <EmptyState
    icon="calendar-blank-outline"
    title="Nobody rostered"
    message="Shifts and leave appear here once they are published."
  />
);

/** Formats the shifts that start in `range`, without absences, as "8 shifts · 56 h". */
function describeTotals(
  members: RosterMember[],
  range: DateRange,
  timezone: string,
): string | undefined {
  const { start, end } = toInstantRange(range, timezone);
  const shifts = members
    .flatMap((member) => member.shifts)
    .filter((shift) => !shift.isAbsent && start <= shift.start && shift.start < end);
  if (shifts.length === 0) return undefined;
  return joinParts(formatCount(shifts.length, 'shift'), formatDuration(sumMinutes(shifts)));
}

export function TeamRosterScreen(): ReactNode {
  const { weekStartsOn } = useProfile().business;
  const { today, timezone } = useBusinessTime();
  const [view, setView] = useState<RosterView>('day');
  const [location, setLocation] = useState<string>();
  const [date = today, setDate] = useState<string>();
  const range = useMemo(
    () => (view === 'day' ? { from: date, to: date } : getWeekRange(date, weekStartsOn)),
    [view, date, weekStartsOn],
  );

  const { query, roster, hasNextPage } = useTeamRoster(range, location);
  const uncoveredShiftRows = useUncoveredShiftRows(roster?.uncoveredShifts ?? [], range);
  const memberRows = useMemo((): ReactElement[] | undefined => {
    if (!roster) return undefined;
    return view === 'day'
      ? buildDayRows(roster.members, toDateInterval(range.from, timezone))
      : buildWeekRows(roster.members, listDateIntervals(range, timezone));
  }, [roster, view, range, timezone]);

  const header = (
    <>
      <RosterFilters
        view={view}
        onSelectView={setView}
        location={location}
        onSelectLocation={setLocation}
      />
      <OutdatedDataBanner />
      <DateRangeSwitcher
        range={range}
        caption={
          roster && !hasNextPage ? describeTotals(roster.members, range, timezone) : undefined
        }
        onSelectDate={setDate}
      />
      <TimezoneNotice />
    </>
  );

  return (
    <DateRangeSwipeArea range={range} onSelectDate={setDate}>
      <ListScreen
        query={query}
        items={memberRows && [...uncoveredShiftRows, ...memberRows]}
        getKey={(row) => String(row.key)}
        renderItem={(row) => row}
        header={header}
        emptyState={EMPTY_STATE}
      />
    </DateRangeSwipeArea>
  );
}
