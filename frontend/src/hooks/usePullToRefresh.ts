import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useAppTheme } from '../constants/theme';
import { useSession } from '../contexts/SessionContext';

/** Returns the props of a RefreshControl that sends the queue and refetches what is on screen. */
export function usePullToRefresh(): RefreshControlProps {
  const { queryClient, syncEngine } = useSession();
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([syncEngine.requestSync(), queryClient.invalidateQueries()]);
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
