import type { Page } from '@shiftlark/domain/schemas/common';
import { type PaySlip, paySlipSchema } from '@shiftlark/domain/schemas/paySlip';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../contexts/SessionContext';
import { createMoneyFormatter, type MoneyFormatter } from '../formatting/decimals';
import { getErrorCode } from '../formatting/errors';
import { type SendMethod, sendPaySlip } from '../services/pay/sendPaySlip';
import { buildPagedQueryOptions } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useProfile } from './useProfile';

/** Without this, a slip that the list shows as amended would open offline with its old figures. */
function updateOpenedPaySlips(queryClient: QueryClient, paySlips: PaySlip[]): void {
  for (const paySlip of paySlips) {
    const queryKey = [...queryKeys.paySlip, paySlip.id];
    if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, paySlip);
  }
}

/** The employee's own pay slips, newest first. */
export function usePaySlips(): UseInfiniteQueryResult<PaySlip[]> {
  const { api, queryClient } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions(queryKeys.paySlips, async (cursor) => {
      const page = await api.getPage('/payslips', paySlipSchema, { cursor });
      updateOpenedPaySlips(queryClient, page.items);
      return page;
    }),
  );
}

/** Starts from the list's copy, so a listed slip opens offline. `data` is null for a voided slip. */
export function usePaySlip(paySlipId: string): UseQueryResult<PaySlip | null> {
  const { api, queryClient } = useSession();
  const listState = queryClient.getQueryState<InfiniteData<Page<PaySlip>>>(queryKeys.paySlips);

  function handleNotFound(error: Error): null {
    if (getErrorCode(error) !== 'not_found') throw error;
    void queryClient.invalidateQueries({ queryKey: queryKeys.paySlips });
    return null;
  }

  return useQuery({
    queryKey: [...queryKeys.paySlip, paySlipId],
    queryFn: () => api.get(`/payslips/${paySlipId}`, paySlipSchema).catch(handleNotFound),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === paySlipId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    // A void sends no notification, so nothing else would invalidate the slip.
    refetchOnMount: 'always',
  });
}

/** Has no `successMessage`, because Android reports a cancelled e-mail as sent. */
export function useSendPaySlip(paySlip: PaySlip): AppMutation<SendMethod> {
  const session = useSession();
  const profile = useProfile();
  return useAppMutation({
    mutationFn: (method) =>
      sendPaySlip(method, session.services.documents, paySlip, profile, () => session.isOpen),
    errorMessages: {
      unknown:
        'Couldn’t attach this pay slip. Check that your phone has free space, then try again.',
    },
  });
}

export function useMoneyFormatter(): MoneyFormatter {
  const { currency, countryCode } = useProfile().business;
  return useMemo(() => createMoneyFormatter({ currency, countryCode }), [currency, countryCode]);
}
