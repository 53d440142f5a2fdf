import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/useSync';
import { type QueryState, QueryStatus } from '../layouts/QueryStatus';
import { Skeleton } from '../layouts/Skeleton';
import { useScreenContentStyle } from '../layouts/useScreenContentStyle';

type Paging = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>;

interface ListScreenProps<Item> {
  /** An infinite query loads its next page as the list nears its end. */
  query: QueryState & Partial<Paging>;
  /** Undefined until the first download. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
  /** A `CreateButton`. The list gets bottom padding of the button's height. */
  createButton?: ReactNode;
}

/** A virtualized list with the five states of a screen. It refreshes on pull. */
export function ListScreen<Item>({
  query,
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  createButton,
}: ListScreenProps<Item>): ReactNode {
  const contentStyle = useScreenContentStyle({ hasCreateButton: Boolean(createButton) });
  const refreshProps = usePullToRefresh();
  // An empty header would still add a gap above the first item.
  const hasHeader = Boolean(header || query.error) || query.data === undefined;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.error)
      void query.fetchNextPage?.();
  }

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={
          hasHeader ? (
            <>
              {header}
              <QueryStatus query={query} />
            </>
          ) : null
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={items ? emptyState : null}
        ListFooterComponent={query.hasNextPage && !query.error ? <Skeleton cardCount={1} /> : null}
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshProps} />}
        // Android would otherwise rebuild a map in the header each time it scrolls back into view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      {createButton}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
