import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { type CorrectionDecision, correctionSchema } from '@shiftlark/domain/schemas/correction';
import {
  type ReviewDecision,
  type ReviewItem,
  reviewItemCountSchema,
  reviewItemSchema,
} from '@shiftlark/domain/schemas/review';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { TIMESHEET_ERROR_MESSAGES } from '../formatting/timesheets';
import { cacheCorrection } from '../services/clock/timesheetRecords';
import { buildPagedQueryOptions } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useAppNavigation } from './useAppNavigation';
import { useProfile } from './useProfile';

export function useReviewItems(): UseInfiniteQueryResult<ReviewItem[]> {
  const { api } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions(queryKeys.reviewItems, (cursor) =>
      api.getPage('/review-items', reviewItemSchema, { cursor }),
    ),
  );
}

/** 0 for an employee, and until the first download. */
export function useReviewItemCount(): number {
  const { api } = useSession();
  const { role } = useProfile();
  const { data } = useQuery({
    queryKey: queryKeys.reviewItemCount,
    queryFn: () => api.get('/review-items/count', reviewItemCountSchema),
    enabled: role === 'manager',
  });
  return data?.itemCount ?? 0;
}

/** A successful decision navigates back to the review list, if the screen was opened from it. */
function useDecision<Input = void>(
  mutationFn: (input: Input) => Promise<unknown>,
  successMessage: string,
): AppMutation<Input> {
  const navigation = useAppNavigation();
  return useAppMutation({
    mutationFn,
    onSuccess: () => {
      const previousRoute = navigation.getState().routes.at(-2);
      if (navigation.isFocused() && previousRoute?.name === 'ReviewList') navigation.goBack();
    },
    invalidatedKey: queryKeys.clock,
    successMessage,
    errorMessages: TIMESHEET_ERROR_MESSAGES,
  });
}

export function useDecideReviewItem(
  decision: Omit<ReviewDecision, 'clockEventIds'>,
): AppMutation<ClockEvent[]> {
  const { api } = useSession();
  return useDecision((clockEvents) => {
    const clockEventIds = clockEvents.map((event) => event.id);
    return api.post('/review-items/decision', z.undefined(), { ...decision, clockEventIds });
  }, `Times ${decision.status}.`);
}

export function useDecideCorrection(
  correctionId: string,
  status: CorrectionDecision['status'],
): AppMutation<{ reason?: string }> {
  const { api, queryClient } = useSession();
  return useDecision(async ({ reason }) => {
    const url = `/timesheet-corrections/${correctionId}/decision`;
    cacheCorrection(queryClient, await api.post(url, correctionSchema, { status, reason }));
  }, `Correction ${status}.`);
}
