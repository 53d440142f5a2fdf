import { useEffect } from 'react';

import { useSession } from '../contexts/SessionContext';
import { applyUpdates } from '../services/offline/offlineQueries';

/** Keeps the offline queries at most `intervalMs` behind the server while the caller is mounted. */
export function useUpdatePolling(intervalMs: number): void {
  const { queryClient, updatePoller } = useSession();
  useEffect(
    () => updatePoller.subscribe((updates) => applyUpdates(queryClient, updates), intervalMs),
    [intervalMs, queryClient, updatePoller],
  );
}
