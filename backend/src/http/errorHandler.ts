import type { ErrorResponse } from '@shiftlark/domain/schemas/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isUniqueViolation, unwrapQueryError } from '../data/databaseErrors';
import { ApiError, ConflictError } from '../services/errors';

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
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable; retry later');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) {
    // Only the stack is logged: a driver error's other properties can quote row values.
    const cause = unwrapQueryError(error);
    request.log.error({ stack: cause instanceof Error ? cause.stack : undefined }, message);
  }
  reply.code(statusCode).send({ code, message, details } satisfies ErrorResponse);
}
