import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise/delay';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { describeError } from '../formatting/errors';

const DOUBLE_TAP_TIMEOUT_MS = 500;

interface AppMutationOptions<Input, Result> extends Omit<
  UseMutationOptions<Result, Error, Input>,
  'onSettled'
> {
  /** Also invalidated after an error: the cache may be stale, or only the response was lost. */
  invalidatedKey?: QueryKey;
  successMessage?: string;
  /** By error code, as for `describeError`. */
  errorMessages?: Record<string, string>;
  errorPrefix?: string;
  /**
   * A form renders `errorMessage` itself, and does not wait for the refetch. Any other mutation shows
   * its error in a toast, and is pending until the refetch ends, so that its button cannot repeat it.
   */
  isForm?: boolean;
}

export type AppMutation<Input = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Input
> & {
  errorMessage: string | null;
};

/** Runs `mutationFn`, shows the outcome, then invalidates. It completes after an unmount too. */
export function useAppMutation<Input = void, Result = unknown>({
  invalidatedKey,
  successMessage,
  errorMessages,
  errorPrefix = '',
  isForm = false,
  ...options
}: AppMutationOptions<Input, Result>): AppMutation<Input, Result> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = (error: Error): string =>
    errorPrefix + describeError(error, errorMessages);

  const mutation = useMutation({
    ...options,
    onSettled: async (_result, error) => {
      if (!error && successMessage) showToast({ tone: 'success', message: successMessage });
      if (error && !isForm) showToast({ tone: 'error', message: getErrorMessage(error) });
      if (!invalidatedKey) return;
      const refetch = queryClient.invalidateQueries({ queryKey: invalidatedKey });
      if (!isForm) await refetch;
    },
  });
  return { ...mutation, errorMessage: mutation.error && getErrorMessage(mutation.error) };
}

/** An id that is constant for one form, so that a retry after a lost response creates one record. */
export function useRecordId(): string {
  return useState(useServices().createId)[0];
}

/** Await before a refetch that removes a list item, so that a double tap cannot press the next item. */
export function waitForDoubleTapTimeout(): Promise<void> {
  return delay(DOUBLE_TAP_TIMEOUT_MS);
}
