import type { AttendanceState } from '@shiftlark/domain/schemas/team';
import { matchesStaffSearch } from '@shiftlark/domain/staffSearch';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/forms/SearchField';
import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { KeyboardAvoidingScreen } from '../../components/layouts/KeyboardAvoidingScreen';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { ListScreen } from '../../components/lists/ListScreen';
import { spacing } from '../../constants/theme';
import { formatDuration } from '../../formatting/durations';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTeamToday } from '../../hooks/useTeamToday';
import { StateCounts } from './StateCounts';
import { TeamMap } from './TeamMap';
import { TeamMemberRow } from './TeamMemberRow';

const NO_TEAM_STATE = (
  <EmptyState
    icon="account-group-outline"
    title="Nobody on today"
    message="People appear here when they are rostered or clock on."
  />
);
const NO_MATCH_STATE = (
  <EmptyState
    icon="account-search-outline"
    title="Nobody found"
    message="Clear the filters to see everyone who is on today."
  />
);

function UpdateAge({ updatedAtMs }: { updatedAtMs: number }): ReactNode {
  const ageMinutes = differenceInMinutes(useCurrentTime(), updatedAtMs, { roundingMethod: 'ceil' });
  const age = ageMinutes > 0 ? `${formatDuration(ageMinutes)} ago` : 'just now';
  return <Caption isCentered>{`Updated ${age}`}</Caption>;
}

export function TeamTodayScreen(): ReactNode {
  const teamQuery = useTeamToday();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [selectedState, setSelectedState] = useState<AttendanceState | null>(null);
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText);

  const members = teamQuery.data;
  const hasMembers = members !== undefined && members.length > 0;
  const matchingMembers = useMemo(
    () =>
      members
        ?.filter((member) => selectedState === null || member.state === selectedState)
        .filter((member) => matchesStaffSearch(member, search)),
    [members, selectedState, search],
  );

  const header = hasMembers && matchingMembers && (
    <>
      <View style={styles.controls}>
        {/* The map and the keyboard together would leave no room for the matches. */}
        {!isKeyboardVisible && <TeamMap members={matchingMembers} />}
        <StateCounts
          members={members}
          selectedState={selectedState}
          onSelectState={setSelectedState}
        />
        <SearchField label="Filter by employee" value={searchText} onChange={setSearchText} />
      </View>
      <UpdateAge updatedAtMs={teamQuery.dataUpdatedAt} />
      {matchingMembers.some((member) => member.state === 'not_clocked_on') && (
        <Caption isCentered>A phone with no signal sends its times later.</Caption>
      )}
      <TimezoneNotice />
    </>
  );

  return (
    <KeyboardAvoidingScreen>
      <ListScreen
        query={teamQuery}
        items={matchingMembers}
        getKey={(member) => member.id}
        renderItem={(member) => <TeamMemberRow member={member} />}
        header={header}
        emptyState={hasMembers ? NO_MATCH_STATE : NO_TEAM_STATE}
      />
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -spacing.lg },
});
