import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { describeError } from '../../formatting/errors';
import type { ApiClient } from '../../services/api/ApiClient';
import { rosterQueryKeys } from './rosterQueryKeys';

export interface RosterAction {
  run: () => void;
  /** Lasts until the roster has been refetched, so a button never offers an action that is done. */
  isPending: boolean;
}

interface RosterActionOptions {
  sendRequest: (api: ApiClient) => Promise<unknown>;
  successMessage?: string;
  messagesByCode?: Record<string, string>;
}

/** A one-press write. A refusal also refetches the roster, because it means that the screen was stale. */
export function useRosterAction({
  sendRequest,
  successMessage,
  messagesByCode,
}: RosterActionOptions): RosterAction {
  const { api, queryClient } = useSession();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendRequest(api),
    onSuccess: () => {
      if (successMessage) showToast({ tone: 'success', message: successMessage });
    },
    onError: (error) => showToast({ tone: 'error', message: describeError(error, messagesByCode) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: rosterQueryKeys.all }),
  });
  return { run: () => mutate(), isPending };
}
