import type { DateRange } from '@shiftlark/domain/businessDate';
import { sortByDifference } from '@shiftlark/domain/hours/teamHours';
import { type MemberHours, memberHoursSchema } from '@shiftlark/domain/schemas/teamHours';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { useProfile } from './useProfile';

/** Fetches every page, because the largest difference can be on any of them. */
export function useTeamHours(week: DateRange): UseQueryResult<MemberHours[]> {
  const { api } = useSession();
  const { language } = useProfile();
  return useQuery({
    queryKey: [...queryKeys.teamHours, week.from],
    queryFn: async () =>
      sortByDifference(await api.getAllItems('/team/hours', memberHoursSchema, week), language),
  });
}
