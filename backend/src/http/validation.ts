import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { InvalidInputError } from '../services/errors';
import { findOversizedValue } from './bodySize';

const SECRET_FIELD_PATTERN = /password|activationCode|token/i;
const MAX_QUOTED_VALUE_LENGTH = 100;

function getQuotableValue({ path, input }: z.core.$ZodIssue): ErrorDetail['value'] {
  if (SECRET_FIELD_PATTERN.test(path.join('.'))) return undefined;
  if (typeof input === 'string') return input.slice(0, MAX_QUOTED_VALUE_LENGTH);
  return typeof input === 'number' || typeof input === 'boolean' ? input : undefined;
}

function toErrorDetail(issue: z.core.$ZodIssue): ErrorDetail {
  const path = issue.path.filter((key) => typeof key !== 'symbol');
  return { path, message: issue.message, value: getQuotableValue(issue) };
}

/** Validates a request part with its zod schema. The 400 names each invalid field, row and value. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (data) => {
    const oversizedValue = findOversizedValue(data);
    if (oversizedValue) return { error: new InvalidInputError([oversizedValue]) };

    const result = schema.safeParse(data, { reportInput: true });
    if (result.success) return { value: result.data };
    return { error: new InvalidInputError(result.error.issues.map(toErrorDetail)) };
  };
