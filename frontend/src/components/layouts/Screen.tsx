import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '../../hooks/useSync';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ScreenProps {
  children?: ReactNode;
  /** A `CreateButton`. It floats over the content, which scrolls clear of it. */
  createButton?: ReactNode;
}

/** A scrolling screen of cards that refreshes on pull. See also `ListScreen` and `FormScreen`. */
export function Screen({ children, createButton }: ScreenProps): ReactNode {
  const contentStyle = useScreenContentStyle({ hasCreateButton: Boolean(createButton) });
  const refreshProps = usePullToRefresh();
  return (
    <>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {children}
      </ScrollView>
      {createButton}
    </>
  );
}
