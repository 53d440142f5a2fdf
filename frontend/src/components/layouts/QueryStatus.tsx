import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { describeError, getErrorCode } from '../../formatting/errors';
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

interface QueryStatusProps {
  query: QueryState;
  skeletonCardCount?: number;
  /** For one section of a screen, whose error must not push the other sections out of view. */
  isCompact?: boolean;
}

/**
 * Render above `query`'s content. Shows a skeleton during the first fetch, that fetch's error,
 * the age of the cached data when a refetch fails, and otherwise nothing.
 */
export function QueryStatus({
  query,
  skeletonCardCount,
  isCompact = false,
}: QueryStatusProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const { data, error, dataUpdatedAt, isFetching } = query;
  if (!error) return data === undefined ? <Skeleton cardCount={skeletonCardCount} /> : null;

  const isFullScreen = data === undefined && !isCompact;
  if (isFullScreen && getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="No longer available"
        message="This was removed, or you no longer have access to it. Go back to see the latest."
      />
    );
  }

  const retryProps = { label: 'Retry', isLoading: isFetching, onPress: query.refetch };
  const title = error instanceof ConnectionError ? 'Not downloaded yet' : 'Couldn’t load this';
  if (isFullScreen) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={title}
        message={describeError(error)}
        action={<ActionButton {...retryProps} mode="outlined" />}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={
        data === undefined
          ? title
          : `Last updated: ${formatDateTime(new Date(dataUpdatedAt).toISOString())}`
      }
      action={retryProps}
    />
  );
}
