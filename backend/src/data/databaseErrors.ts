import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION_SQL_STATE = '23505';
const UNAVAILABLE_SQL_STATE_PREFIXES = [
  '08', // connection_exception
  '25P03', // idle_in_transaction_session_timeout
  '40P01', // deadlock_detected
  '53', // insufficient_resources
  '55P03', // lock_not_available
  '57', // operator_intervention, which includes a statement timeout
];
// pg reports these without a SQLSTATE.
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

/** Returns the driver's error. Drizzle's wrapper quotes the query's parameters: never log it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION_SQL_STATE;
}

/** Whether `error` is transient, so that the same request can succeed later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError)
    return UNAVAILABLE_SQL_STATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return (
    cause instanceof Error && ('syscall' in cause || LOST_CONNECTION_PATTERN.test(cause.message))
  );
}
