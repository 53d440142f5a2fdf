import {
  type CoverCandidate,
  type ShiftCover,
  shiftCoverSchema,
} from '@shiftlark/domain/schemas/cover';
import { shiftRequestSchema } from '@shiftlark/domain/schemas/shiftRequest';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

export function useShiftCover(shiftId: string): UseQueryResult<ShiftCover> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.shiftCover, shiftId],
    queryFn: () => api.get(`/shifts/${shiftId}/cover`, shiftCoverSchema),
    refetchOnMount: 'always',
  });
}

function buildErrorMessages({ firstName }: CoverCandidate): Record<string, string> {
  return {
    shift_unavailable: 'This shift no longer needs cover.',
    shift_overlap: `${firstName} already has a shift at that time.`,
    employment_ended: `This shift is after ${firstName}’s last day.`,
    not_found: `${firstName} can no longer take this shift.`,
    own_request: 'Another manager has to give you a shift.',
  };
}

export function useAssignCandidate(
  { shift, canDecide }: ShiftCover,
  candidate: CoverCandidate,
): AppMutation {
  const { api, updatePoller } = useSession();
  return useAppMutation({
    mutationFn: () =>
      api.post(`/shifts/${shift.id}/assignment`, shiftRequestSchema, { employeeId: candidate.id }),
    // Updates `requestCount`, which only a poll returns.
    onSuccess: () => updatePoller.pollIfActive(),
    invalidatedKey: queryKeys.roster,
    successMessage: canDecide
      ? `${candidate.firstName} has the shift.`
      : 'Sent to the office to approve.',
    errorMessages: buildErrorMessages(candidate),
  });
}

export function useSendDirectOffer(shiftId: string, candidate: CoverCandidate): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () =>
      api.post(`/shifts/${shiftId}/direct-offer`, z.unknown(), { employeeId: candidate.id }),
    invalidatedKey: queryKeys.shiftCover,
    successMessage: `Offered to ${candidate.firstName}.`,
    errorMessages: buildErrorMessages(candidate),
  });
}

export function useWithdrawDirectOffer(shiftId: string, employeeId: string): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () =>
      api.post(`/shifts/${shiftId}/direct-offer/withdrawal`, z.unknown(), { employeeId }),
    invalidatedKey: queryKeys.shiftCover,
    successMessage: 'Offer withdrawn.',
    errorMessages: { offer_accepted: 'Not withdrawn: they have already accepted it.' },
  });
}
