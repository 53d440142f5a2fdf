import { useIsFocused } from '@react-navigation/native';
import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { sortTeamMembers } from '@shiftlark/domain/hours/attendance';
import { type TeamMember, teamMemberSchema } from '@shiftlark/domain/schemas/team';
import { type QueryObserverBaseResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { useProfile } from './useProfile';

const REFRESH_INTERVAL_MS = 30_000;

/** A list that was cached on an earlier date counts as not downloaded. */
export function useTeamToday(): QueryObserverBaseResult<TeamMember[]> {
  const { api } = useSession();
  const { language } = useProfile();
  const { today, timezone } = useBusinessTime();
  const query = useQuery({
    queryKey: queryKeys.teamToday,
    queryFn: async () => {
      // The API sorts only within a page.
      const members = await api.getAllItems('/team/today', teamMemberSchema);
      return sortTeamMembers(members, language);
    },
    subscribed: useIsFocused(),
    refetchOnMount: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const { data, dataUpdatedAt, refetch } = query;
  const isFromEarlierDate =
    data !== undefined && toBusinessDate(new Date(dataUpdatedAt), timezone) < today;

  useEffect(() => {
    if (isFromEarlierDate) void refetch({ cancelRefetch: false });
  }, [isFromEarlierDate, refetch]);

  return isFromEarlierDate ? { ...query, data: undefined } : query;
}
