import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/layouts/EmptyState';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { buildSection } from '../../components/lists/buildSection';
import { ListScreen } from '../../components/lists/ListScreen';
import { AbsenceSummaryCard } from '../../components/shifts/AbsenceSummaryCard';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useAbsences } from '../../hooks/useAbsences';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTeamRequests } from '../../hooks/useTeamRequests';
import { LeaveRequestCard } from './LeaveRequestCard';
import { ShiftRequestsCard } from './ShiftRequestsCard';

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
