import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/layouts/EmptyState';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { ListScreen } from '../../components/lists/ListScreen';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useAbsences } from '../../hooks/useAbsences';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTeamRequests } from '../../hooks/useTeamRequests';
import { AbsenceSummaryCard } from '../../components/shifts/AbsenceSummaryCard';
import { LeaveRequestCard } from './LeaveRequestCard';
import { ShiftRequestsCard } from './ShiftRequestsCard';

/** Returns `cards` under `title`, or nothing if there are none. */
function buildSection(title: string, cards: ReactElement[]): ReactElement[] {
  return cards.length === 0 ? [] : [<SectionTitle key={title}>{title}</SectionTitle>, ...cards];
}

export function RequestsScreen(): ReactNode {
  const query = useTeamRequests();
  const absenceQuery = useAbsences();
  const now = useCurrentTime();
  const { timezoneNotice } = useBusinessTime();
  const rows = query.data &&
    absenceQuery.data && [
      ...buildSection(
        'Absences',
        absenceQuery.data.map((absence) => (
          <AbsenceSummaryCard key={absence.id} absence={absence} />
        )),
      ),
      ...buildSection(
        'Shifts and cover',
        query.data.shifts
          .filter((shift) => isShiftOpen(shift, now))
          .map((shift) => <ShiftRequestsCard key={shift.id} shift={shift} />),
      ),
      ...buildSection(
        'Time off',
        query.data.leaveRequests.map((request) => (
          <LeaveRequestCard key={request.id} request={request} />
        )),
      ),
    ];

  return (
    <ListScreen
      query={query.data && !absenceQuery.isSuccess ? absenceQuery : query}
      items={rows}
      getKey={(row) => String(row.key)}
      renderItem={(row) => row}
      header={timezoneNotice !== null && <TimezoneNotice />}
      emptyState={
        <EmptyState
          icon="check-all"
          tone="success"
          title="No requests"
          message="Requests for shifts, cover and time off appear here."
        />
      }
    />
  );
}
