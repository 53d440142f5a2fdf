import { ApiResponseError, ConnectionError, UnsupportedResponseError } from './api/apiErrors';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
const STACK_FRAME_PATTERN = /^\s+at /;

export interface CrashReporter {
  /** Records a non-fatal report. Never throws, and drops a report that it cannot send. */
  recordError: (sanitizedError: Error) => void;
}

export const DISABLED_CRASH_REPORTER: CrashReporter = { recordError: () => undefined };

/**
 * Copies the type and the stack frames of `error`. Any message may quote a pay figure or a user's
 * text, so only those of the API client, which hold the route and the status, are kept.
 */
export function sanitizeError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);

  const hasSafeMessage = error instanceof ApiResponseError || error instanceof ConnectionError;
  const message = hasSafeMessage ? error.message.replace(UUID_PATTERN, '{id}') : error.name;
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const sanitizedError = new Error(message);
  sanitizedError.stack = [`Error: ${message}`, ...stackFrames].join('\n');
  return sanitizedError;
}

/** Reports `error`, unless it is a lost connection, a newer API's response or a status other than 500. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  const isExpected =
    error instanceof UnsupportedResponseError ||
    error instanceof ConnectionError ||
    (error instanceof ApiResponseError && error.status !== 500);
  if (!isExpected) crashReporter.recordError(sanitizeError(error));
}
