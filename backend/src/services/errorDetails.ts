import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { z } from 'zod';

const SECRET_FIELD_PATTERN = /password|activationCode|token/i;
const MAX_QUOTED_VALUE_LENGTH = 100;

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
