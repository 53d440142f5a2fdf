import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { FastifySchemaCompiler, preValidationHookHandler } from 'fastify';
import { z } from 'zod';

import { InvalidInputError } from '../services/errors';
import { findOversizedValue } from './bodySize';
import { MAX_INVALID_VALUE_COUNT } from './limits';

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

/**
 * For a list whose rows hold lists of their own. zod collects every issue of a body, and millions
 * of them would exhaust the process's memory, so this hook counts them row by row first.
 */
export function limitInvalidValues(
  listName: string,
  rowSchema: z.ZodType,
): preValidationHookHandler {
  const bodySchema = z.object({ [listName]: z.array(z.unknown()).max(MAX_PUBLISH_ROW_COUNT) });
  return (request, _reply, done) => {
    const rows = bodySchema.safeParse(request.body).data?.[listName] ?? [];
    const details: ErrorDetail[] = [];
    for (const [index, row] of rows.entries()) {
      for (const issue of rowSchema.safeParse(row, { reportInput: true }).error?.issues ?? []) {
        details.push(toErrorDetail({ ...issue, path: [listName, index, ...issue.path] }));
      }
      if (details.length >= MAX_INVALID_VALUE_COUNT) throw new InvalidInputError(details);
    }
    done();
  };
}
