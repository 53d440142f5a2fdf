import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScreenContentStyle } from './useScreenContentStyle';

/** A scrolling screen of cards that refreshes on pull. See also `ListScreen` and `FormScreen`. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      contentContainerStyle={contentStyle}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}
