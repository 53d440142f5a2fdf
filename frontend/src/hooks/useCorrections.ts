import { type CorrectionInput, correctionSchema } from '@shiftlark/domain/schemas/correction';
import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useRef } from 'react';

import { useSession } from '../contexts/SessionContext';
import { TIMESHEET_ERROR_MESSAGES } from '../formatting/timesheets';
import { ConnectionError } from '../services/api/apiErrors';
import { saveManualClockOff } from '../services/clock/manualClockOff';
import { cacheCorrection } from '../services/clock/timesheetRecords';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { QueuedRequest } from '../services/RequestQueue';
import { type AppMutation, useAppMutation } from './useAppMutation';

export type QueuedCorrection = QueuedRequest<CorrectionInput>;

/** The corrections on this phone that are unsent, or that the API rejected. */
export function useQueuedCorrections(): QueuedCorrection[] {
  const { correctionQueue } = useSession();
  const { data = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.queuedCorrections,
    queryFn: () => correctionQueue.listRequests(),
  });
  return data;
}

/** A manager's correction for another employee applies at once, so it is sent and never queued. */
export function useSubmitCorrection(isOwnCorrection: boolean): AppMutation<CorrectionInput> {
  const { api, clockQueue, correctionQueue, queryClient, services, syncEngine } = useSession();
  const lastAttempt = useRef<{ id: string; input: CorrectionInput }>(null);

  async function queueCorrection(input: CorrectionInput): Promise<void> {
    await correctionQueue.addRequest(input);
    await saveManualClockOff(clockQueue, input, {
      serverEvents: queryClient.getQueryData(queryKeys.latestEvents) ?? [],
      capturedOffline: !services.isOnline.get(),
    });
    await queryClient.invalidateQueries({ queryKey: queryKeys.queuedCorrections });
    await queryClient.invalidateQueries({ queryKey: queryKeys.localEvents });
    void syncEngine.requestSync();
  }

  async function sendCorrection(input: CorrectionInput): Promise<void> {
    // An edit after a lost response needs a new id, or the API would treat it as a retry.
    if (!lastAttempt.current || !isEqual(lastAttempt.current.input, input))
      lastAttempt.current = { id: services.createId(), input };
    const body = { ...input, id: lastAttempt.current.id };
    cacheCorrection(queryClient, await api.post('/timesheet-corrections', correctionSchema, body));
  }

  return useAppMutation({
    isForm: true,
    mutationFn: isOwnCorrection ? queueCorrection : sendCorrection,
    invalidatedKey: queryKeys.clock,
    successMessage: isOwnCorrection ? 'Saved for a manager to review.' : 'Timesheet corrected.',
    errorMessages: TIMESHEET_ERROR_MESSAGES,
  });
}

export function useWithdrawCorrection(id: string, isQueued: boolean): AppMutation {
  const { api, correctionQueue, queryClient, syncEngine } = useSession();

  /** Resolves with false when the API has stored the correction. Rejects when that is unknown. */
  async function cancelQueuedCorrection(): Promise<boolean> {
    if (await correctionQueue.cancelRequest(id)) return true;
    // An in-flight request could reach the API after its withdrawal, so it needs a response first.
    const isQueueSent = await syncEngine.requestSync();
    if (!isQueueSent) throw new ConnectionError('The sync before a withdrawal failed');
    // A correction that the API rejected during the sync is still queued.
    return correctionQueue.cancelRequest(id);
  }

  return useAppMutation({
    mutationFn: async () => {
      if (isQueued && (await cancelQueuedCorrection())) return;
      const url = `/timesheet-corrections/${id}/withdrawal`;
      cacheCorrection(queryClient, await api.post(url, correctionSchema));
    },
    invalidatedKey: queryKeys.clock,
    successMessage: 'Correction withdrawn.',
    errorMessages: TIMESHEET_ERROR_MESSAGES,
  });
}
