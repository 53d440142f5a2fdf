import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { describeError } from '../../formatting/errors';
import { ConnectionError } from '../../services/api/apiErrors';
import { ActionButton } from '../forms/ActionButton';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part that plain and infinite query results share. */
export interface QueryState extends Pick<
  UseQueryResult,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching'
> {
  refetch: () => Promise<unknown>;
}

/**
 * Goes above a query's content. Shows a skeleton while it first loads, an error when that fails,
 * the age of the cached data when a refetch fails, and otherwise nothing.
 */
export function QueryStatus({
  query,
  skeletonCardCount,
}: {
  query: QueryState;
  skeletonCardCount?: number;
}): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const { data, error, dataUpdatedAt, isFetching } = query;
  if (!error) return data === undefined ? <Skeleton cardCount={skeletonCardCount} /> : null;

  const retryProps = { label: 'Retry', isLoading: isFetching, onPress: query.refetch };
  if (data === undefined) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={error instanceof ConnectionError ? 'Not downloaded yet' : 'Couldn’t load this'}
        message={describeError(error)}
        action={<ActionButton {...retryProps} mode="outlined" />}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={`Last updated: ${formatDateTime(new Date(dataUpdatedAt).toISOString())}`}
      trailing={<ActionButton {...retryProps} mode="text" />}
    />
  );
}
