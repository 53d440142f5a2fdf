/** Stops a command. `message` is printed verbatim, so it is user-facing text. */
export class ConnectorError extends Error {}

/** A transient failure, after which `sync --watch` keeps running. */
export class TemporaryError extends ConnectorError {}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Windows reports a file that another program has open with any of these codes. */
export function isLockedFileError(error: unknown): boolean {
  return hasErrorCode(error, 'EBUSY', 'EPERM', 'EACCES');
}

/** Rethrows an error that is a defect in the connector, so that its stack trace is printed. */
export function describeFailure(error: unknown): string {
  if (error instanceof ConnectorError) return error.message;
  if (error instanceof Error && 'syscall' in error) {
    return `A file or folder could not be read or saved (${error.message}).`;
  }
  throw error;
}
