import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION_CODE = '23505';
const DEADLOCK_CODE = '40P01';
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;
// pg reports these without a code.
const LOST_CONNECTION_PATTERN = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Returns the driver's error. Drizzle's wrapper quotes the query's parameters: never log it. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function hasSqlState(error: unknown, code: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === code;
}

export function isUniqueViolation(error: unknown): boolean {
  return hasSqlState(error, UNIQUE_VIOLATION_CODE);
}

export function isDeadlock(error: unknown): boolean {
  return hasSqlState(error, DEADLOCK_CODE);
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_CODE_PATTERN.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return (
    cause instanceof Error && ('syscall' in cause || LOST_CONNECTION_PATTERN.test(cause.message))
  );
}
