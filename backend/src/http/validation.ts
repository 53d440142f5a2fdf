import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { InvalidInputError, listErrorDetails } from '../services/errors';

export interface ParseResult {
  value?: unknown;
  /** Empty when the input is valid. */
  details: ErrorDetail[];
}

export function parseValue(
  schema: z.ZodType,
  data: unknown,
  path: ErrorDetail['path'] = [],
): ParseResult {
  const { data: value, error } = schema.safeParse(data, { reportInput: true });
  return { value, details: error ? listErrorDetails(error, path) : [] };
}

/** Validates a request part with its zod schema. A 400 reports each invalid field, row and value. */
export const compileValidator: FastifySchemaCompiler<unknown> =
  ({ schema }) =>
  (data) => {
    const { value, details } = parseValue(schema as z.ZodType, data);
    return details.length > 0 ? { error: new InvalidInputError(details) } : { value };
  };
