import { type ActivationCode, activationCodeSchema } from '@shiftlark/domain/schemas/auth';
import {
  type StaffDetails,
  staffDetailsSchema,
  type StaffMember,
  staffMemberSchema,
} from '@shiftlark/domain/schemas/staff';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { buildPagedQueryOptions } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

/** The previous results stay on screen while those of a new `searchText` load. */
export function useStaff(searchText: string): UseInfiniteQueryResult<StaffMember[]> {
  const { api } = useSession();
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const keyPrefix = search === '' ? queryKeys.staffList : queryKeys.staffSearch;
  return useInfiniteQuery({
    ...buildPagedQueryOptions([...keyPrefix, search], (cursor) =>
      api.getPage('/staff', staffMemberSchema, { search, cursor }),
    ),
    placeholderData: keepPreviousData,
  });
}

/** For managers. Fetches nothing while `employeeId` is undefined. */
export function useStaffMember(employeeId: string | undefined): UseQueryResult<StaffDetails> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.staffMember, employeeId],
    queryFn: () => api.get(`/staff/${employeeId}`, staffDetailsSchema),
    enabled: employeeId !== undefined,
  });
}

/** The code is a secret, so it is kept only in memory and only while its screen is mounted. */
export function useIssueActivationCode(employeeId: string): AppMutation<void, ActivationCode> {
  const { api } = useSession();
  return useAppMutation({
    isForm: true,
    mutationFn: () => api.post(`/staff/${employeeId}/activation-codes`, activationCodeSchema),
    errorMessages: { account_suspended: 'Their access is suspended. Restore it first.' },
    gcTime: 0,
  });
}

export function useSignOutStaffMember({ id, firstName }: StaffMember): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/staff/${id}/sign-out`, z.undefined()),
    successMessage: `${firstName} is signed out on every phone.`,
  });
}

export function useSetSuspension(
  { id, firstName }: StaffMember,
  isSuspended: boolean,
): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.put(`/staff/${id}/suspension`, z.undefined(), { isSuspended }),
    invalidatedKey: queryKeys.staff,
    successMessage: `${firstName}’s access is ${isSuspended ? 'suspended' : 'restored'}.`,
  });
}
