import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '../../hooks/useSync';
import { type QueryState, QueryStatus } from './QueryStatus';
import { useScreenContentStyle } from './useScreenContentStyle';

interface ScreenProps {
  children?: ReactNode;
  /** Its `QueryStatus` is rendered above `children`. */
  query?: QueryState;
  /** A `CreateButton`. The content gets bottom padding of the button's height. */
  createButton?: ReactNode;
}

/** A scrolling screen of cards that refreshes on pull. See also `ListScreen` and `FormScreen`. */
export function Screen({ children, query, createButton }: ScreenProps): ReactNode {
  const contentStyle = useScreenContentStyle({ hasCreateButton: Boolean(createButton) });
  const refreshProps = usePullToRefresh();
  return (
    <>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {query && <QueryStatus query={query} />}
        {children}
      </ScrollView>
      {createButton}
    </>
  );
}
