import { getWeekRange } from '@shiftlark/domain/businessDate';
import { sumComparisons } from '@shiftlark/domain/hours/teamHours';
import type { MemberHours } from '@shiftlark/domain/schemas/teamHours';
import { type ReactNode, useState } from 'react';

import { Caption } from '../../../components/layouts/Caption';
import { DateRangeSwitcher } from '../../../components/layouts/DateRangeSwitcher';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { ListScreen } from '../../../components/lists/ListScreen';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDuration } from '../../../formatting/durations';
import { useProfile } from '../../../hooks/useProfile';
import { useTeamHours } from '../../../hooks/useTeamHours';
import { MemberHoursRow } from './MemberHoursRow';

const EMPTY_STATE = (
  <EmptyState
    icon="clipboard-text-clock-outline"
    title="No hours this week"
    message="People appear here when they are rostered or clock on."
  />
);

function TeamTotals({ members }: { members: MemberHours[] }): ReactNode {
  const { workedMinutes, rosteredMinutes, upcomingMinutes } = sumComparisons(members);
  return (
    <>
      <SummaryCard
        label={upcomingMinutes > 0 ? 'Worked so far' : 'Worked'}
        value={formatDuration(workedMinutes)}
        caption={`of ${formatDuration(rosteredMinutes)} rostered`}
      />
      <Caption isCentered>Finished days, less unpaid breaks and leave</Caption>
    </>
  );
}

export function TeamHoursScreen(): ReactNode {
  const { business } = useProfile();
  const { today } = useBusinessTime();
  const [selectedDate, setSelectedDate] = useState<string>();
  const week = getWeekRange(selectedDate ?? today, business.weekStartsOn);
  const hoursQuery = useTeamHours(week);
  const members = hoursQuery.data;

  return (
    <ListScreen
      query={hoursQuery}
      items={members}
      getKey={(member) => member.id}
      renderItem={(member) => <MemberHoursRow member={member} weekStart={week.from} />}
      header={
        <>
          <DateRangeSwitcher range={week} maxDate={today} onSelectDate={setSelectedDate} />
          {members && members.length > 0 && <TeamTotals members={members} />}
        </>
      }
      emptyState={EMPTY_STATE}
    />
  );
}
