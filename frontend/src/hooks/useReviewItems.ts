import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { type CorrectionDecision, correctionSchema } from '@shiftlark/domain/schemas/correction';
import {
  recountSchema,
  type ReviewDecision,
  type ReviewItem,
  type ReviewItemCount,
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

/** Undefined for an employee, and until the first download. */
function useReviewSummary(): ReviewItemCount | undefined {
  const { api } = useSession();
  const { role } = useProfile();
  const { data } = useQuery({
    queryKey: queryKeys.reviewItemCount,
    queryFn: () => api.get('/review-items/count', reviewItemCountSchema),
    enabled: role === 'manager',
  });
  return data;
}

export function useReviewItemCount(): number {
  return useReviewSummary()?.itemCount ?? 0;
}

export function useCanReviewOwnHours(): boolean {
  return useReviewSummary()?.canReviewOwnHours ?? false;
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

/** The dates whose rejected events a recount would accept. Empty until the first download. */
export function useRecountableDates(employeeId: string): string[] {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: [...queryKeys.recount, employeeId],
    queryFn: () => api.get('/review-items/recount', recountSchema, { employeeId }),
  });
  return data?.dates ?? [];
}

export function useRecountClockEvents(employeeId: string): AppMutation {
  const { api } = useSession();
  return useDecision(
    () => api.post('/review-items/recount', recountSchema, { employeeId }),
    'Times counted.',
  );
}
