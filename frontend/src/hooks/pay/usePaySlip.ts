import type { Page } from '@shiftlark/domain/schemas/common';
import { type PaySlip, paySlipSchema } from '@shiftlark/domain/schemas/paySlip';
import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { getErrorCode } from '../../formatting/errors';
import { payQueryKeys } from './payQueryKeys';

/** Starts from the list's copy, so a listed slip opens offline. `data` is null for a voided slip. */
export function usePaySlip(paySlipId: string): UseQueryResult<PaySlip | null> {
  const { api, queryClient } = useSession();
  const listState = queryClient.getQueryState<InfiniteData<Page<PaySlip>>>(payQueryKeys.paySlips);

  function handleNotFound(error: Error): null {
    if (getErrorCode(error) !== 'not_found') throw error;
    void queryClient.invalidateQueries({ queryKey: payQueryKeys.paySlips });
    return null;
  }

  return useQuery({
    queryKey: payQueryKeys.paySlip(paySlipId),
    queryFn: () => api.get(`/payslips/${paySlipId}`, paySlipSchema).catch(handleNotFound),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === paySlipId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    // A void sends no notification, so nothing else would invalidate the slip.
    refetchOnMount: 'always',
  });
}
