import type { ErrorResponse } from '@shiftlark/domain/schemas/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

import { isDatabaseUnavailable, isUniqueViolation, unwrapQueryError } from '../data/databaseErrors';
import { ApiError, ConflictError, DatabaseUnavailableError } from '../services/errors';

function toApiError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) return error;
  if (statusCode === 413) return new ApiError(413, 'too_large', message);
  if (statusCode < 500) return new ApiError(400, 'invalid_input', message);
  if (isUniqueViolation(error)) {
    return new ConflictError(
      'concurrent_write',
      'A concurrent request wrote the same record; retry',
    );
  }
  if (isDatabaseUnavailable(error)) return new DatabaseUnavailableError();
  return new ApiError(500, 'internal_error', 'Internal server error');
}

/** Omits PostgreSQL's message and detail, which can quote the values of a row. */
export function buildLogFields(error: unknown): Record<string, string | undefined> {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint, message, stack } = cause;
    return {
      sqlState: code,
      routine,
      table,
      column,
      constraint,
      stack: stack?.replace(message, '[redacted]'),
    };
  }
  return { stack: cause instanceof Error ? cause.stack : undefined };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error(buildLogFields(error), message);
  reply.code(statusCode).send({ code, message, details } satisfies ErrorResponse);
}
