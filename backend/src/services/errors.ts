import { type ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { z } from 'zod';
import { toDotPath } from 'zod/v4/core';

const MAX_SUMMARIZED_DETAIL_COUNT = 10;
const MAX_QUOTED_VALUE_LENGTH = 100;
const SECRET_FIELD_PATTERN = /password|activationCode|token/i;

/** An error that is sent to the client as `{code, message, details}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetail[],
  ) {
    super(message);
  }
}

function formatDetail({ path, message, value }: ErrorDetail): string {
  const valueSuffix = value === undefined ? '' : ` (received ${JSON.stringify(value)})`;
  return `${toDotPath(path) || 'body'}: ${message}${valueSuffix}`;
}

export class InvalidInputError extends ApiError {
  constructor(details: ErrorDetail[]) {
    const summary = details.slice(0, MAX_SUMMARIZED_DETAIL_COUNT).map(formatDetail).join('; ');
    super(400, 'invalid_input', summary, details);
  }
}

/** A 401 signs the user out, so only a bad token, sign-in or activation code may cause one. */
export class InvalidTokenError extends ApiError {
  constructor() {
    super(401, 'invalid_token', 'The bearer token is missing, expired or revoked');
  }
}

/** Identical for every cause, so that the response does not reveal which accounts exist. */
export class InvalidCredentialsError extends ApiError {
  constructor() {
    super(401, 'invalid_credentials', 'Not linked to an employer yet');
  }
}

/** Thrown only after the password is verified, so it reveals nothing to anyone else. */
export class SuspendedAccountError extends ApiError {
  constructor() {
    super(401, 'account_suspended', 'The account is suspended');
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for a row that exists outside the caller's scope. */
export class NotFoundError extends ApiError {
  constructor(recordName: string, id: string) {
    super(404, 'not_found', `${recordName} ${id} was not found`);
  }
}

/** Each conflict has its own `code`, which the app maps to a message. */
export class ConflictError extends ApiError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class ThrottledError extends ApiError {
  constructor(message: string) {
    super(429, 'throttled', message);
  }
}

export class DatabaseUnavailableError extends ApiError {
  constructor() {
    super(503, 'database_unavailable', 'The database is unavailable; retry later');
  }
}

function getQuotableValue({ path, input }: z.core.$ZodIssue): ErrorDetail['value'] {
  if (SECRET_FIELD_PATTERN.test(path.join('.'))) return undefined;
  if (typeof input === 'string') return input.slice(0, MAX_QUOTED_VALUE_LENGTH);
  return typeof input === 'number' || typeof input === 'boolean' ? input : undefined;
}

/** `parentPath` is the position in the request of the value that zod parsed. */
export function listErrorDetails(
  error: z.ZodError,
  parentPath: ErrorDetail['path'] = [],
): ErrorDetail[] {
  return error.issues.map((issue) => ({
    path: [...parentPath, ...issue.path.filter((key) => typeof key !== 'symbol')],
    message: issue.message,
    value: getQuotableValue(issue),
  }));
}
