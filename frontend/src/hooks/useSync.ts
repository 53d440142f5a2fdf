import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAppTheme } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { applyUpdates } from '../services/offline/offlineQueries';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useObservableValue } from './useObservableValue';

export function useIsOnline(): boolean {
  return useObservableValue(useServices().isOnline);
}

/** Sends the queue and refetches at start-up, on reconnecting and on returning to the foreground. */
export function useSyncTriggers(): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const isForeground = useObservableValue(session.services.isForeground);

  useEffect(() => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
    void session.sendQueues();
    // At start-up, this request overlaps the cache's restore and Home's first render.
    session.updatePoller.pollIfActive();
  }, [isOnline, isForeground, session]);
}

/** Keeps the offline queries at most `intervalMs` behind the server while the caller is mounted. */
export function useUpdatePolling(intervalMs: number): void {
  const { queryClient, updatePoller } = useSession();
  useEffect(
    () => updatePoller.subscribe((updates) => applyUpdates(queryClient, updates), intervalMs),
    [intervalMs, queryClient, updatePoller],
  );
}

/** Sends the queue and refetches everything. Its data is whether the whole queue was sent. */
export function useManualSync(): AppMutation<void, boolean> {
  const session = useSession();
  return useAppMutation({
    isForm: true,
    mutationFn: async () => {
      await session.waitForPresses();
      const isQueueSent = await session.synchronizeRecords();
      await session.queryClient.invalidateQueries(undefined, { throwOnError: true });
      return isQueueSent;
    },
  });
}

/** Returns the props of a RefreshControl that sends the queue and refetches what is on screen. */
export function usePullToRefresh(): RefreshControlProps {
  const session = useSession();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([session.sendQueues(), session.queryClient.invalidateQueries()]);
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: () => void refreshData(),
    colors: [colors.primary],
    tintColor: colors.primary,
    progressBackgroundColor: colors.surface,
  };
}
