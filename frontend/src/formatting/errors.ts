import {
  ApiResponseError,
  ConnectionError,
  UnsupportedResponseError,
} from '../services/api/apiErrors';

const COMMON_MESSAGES: Record<string, string> = {
  throttled: 'Too many tries. Wait a few minutes, then try again.',
  not_found: 'This is no longer available.',
  forbidden: 'You no longer have access to this.',
  account_suspended: 'Your access has been suspended. Ask your manager about it.',
};

/** Returns the API's code for an `ApiResponseError`, or 'unknown' for any other error. */
export function getErrorCode(error: Error): string {
  return error instanceof ApiResponseError ? error.code : 'unknown';
}

/** Returns the user's message. `messagesByCode` holds one route's, keyed by `getErrorCode`. */
export function describeError(error: Error, messagesByCode: Record<string, string> = {}): string {
  if (error instanceof ConnectionError)
    return 'Can’t reach Shiftlark. Check your connection and try again.';
  if (error instanceof UnsupportedResponseError) return 'Update Shiftlark to see this.';
  const code = getErrorCode(error);
  return (
    messagesByCode[code] ?? COMMON_MESSAGES[code] ?? 'Something went wrong. Try again in a moment.'
  );
}
