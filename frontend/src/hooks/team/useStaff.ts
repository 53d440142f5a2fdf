import { type StaffMember, staffMemberSchema } from '@shiftlark/domain/schemas/staff';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useDebouncedValue } from '../useDebouncedValue';

const SEARCH_DELAY_MS = 250;

/** The previous results stay on screen while those of a new `searchText` load. */
export function useStaff(searchText: string): UseInfiniteQueryResult<StaffMember[]> {
  const { api } = useSession();
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  return useInfiniteQuery({
    queryKey: ['staff', 'list', search],
    queryFn: ({ pageParam }) =>
      api.getPage('/staff', staffMemberSchema, { search, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    meta: { isPersisted: search === '' },
  });
}
