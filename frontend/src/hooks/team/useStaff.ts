import { type StaffMember, staffMemberSchema } from '@shiftlark/domain/schemas/staff';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { buildPagedQueryOptions } from '../pagedQueryOptions';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DELAY_MS = 250;

/** The previous results stay on screen while those of a new `searchText` load. */
export function useStaff(searchText: string): UseInfiniteQueryResult<StaffMember[]> {
  const { api } = useSession();
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return useInfiniteQuery({
    ...buildPagedQueryOptions(['staff', 'list', search], (cursor) =>
      api.getPage('/staff', staffMemberSchema, { search, cursor }),
    ),
    placeholderData: keepPreviousData,
    meta: { isPersisted: search === '' },
  });
}
