import { type PaySlip, paySlipSchema } from '@shiftlark/domain/schemas/paySlip';
import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { buildPagedQueryOptions } from '../pagedQueryOptions';
import { payQueryKeys } from './payQueryKeys';

/** Without this, a slip that the list shows as amended would open offline with its old figures. */
function updateOpenedPaySlips(queryClient: QueryClient, paySlips: PaySlip[]): void {
  for (const paySlip of paySlips) {
    const queryKey = payQueryKeys.paySlip(paySlip.id);
    if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, paySlip);
  }
}

/** The employee's own pay slips, newest first. */
export function usePaySlips(): UseInfiniteQueryResult<PaySlip[]> {
  const { api, queryClient } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions(payQueryKeys.paySlips, async (cursor) => {
      const page = await api.getPage('/payslips', paySlipSchema, { cursor });
      updateOpenedPaySlips(queryClient, page.items);
      return page;
    }),
  );
}
