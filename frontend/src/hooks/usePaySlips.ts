import { type PaySlip, paySlipSchema } from '@shiftlark/domain/schemas/paySlip';
import {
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

/** The employee's own pay slips, newest first. */
export function usePaySlips(): UseInfiniteQueryResult<PaySlip[]> {
  const { api } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions(queryKeys.paySlips, (cursor) =>
      api.getPage('/payslips', paySlipSchema, { cursor }),
    ),
  );
}

function handleNotFound(error: Error): null {
  if (getErrorCode(error) !== 'not_found') throw error;
  return null;
}

/** Reads the list's copy, and fetches only a slip that the list lacks. `paySlip` is null once voided. */
export function usePaySlip(paySlipId: string): {
  query: UseQueryResult | UseInfiniteQueryResult;
  paySlip: PaySlip | null | undefined;
} {
  const { api } = useSession();
  const listQuery = usePaySlips();
  const listedSlip = listQuery.data?.find(({ id }) => id === paySlipId);
  const unlistedQuery = useQuery({
    // `isListed` discards this copy once the list has the slip, so it cannot return after a void.
    queryKey: [...queryKeys.unlistedPaySlip, paySlipId, { isListed: listedSlip !== undefined }],
    queryFn: () => api.get(`/payslips/${paySlipId}`, paySlipSchema).catch(handleNotFound),
    enabled: !listedSlip,
    gcTime: 0,
  });
  return listedSlip
    ? { query: listQuery, paySlip: listedSlip }
    : { query: unlistedQuery, paySlip: unlistedQuery.data };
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
