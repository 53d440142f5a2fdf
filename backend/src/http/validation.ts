import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { isPlainObject } from 'es-toolkit';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { listErrorDetails } from '../services/errorDetails';
import { InvalidInputError } from '../services/errors';
import { findOversizedValue } from './bodySize';
import { MAX_INVALID_VALUE_COUNT } from './limits';

interface ParseResult {
  value?: unknown;
  /** Empty when the input is valid. */
  details: ErrorDetail[];
}

function parseValue(schema: z.ZodType, data: unknown, path: ErrorDetail['path'] = []): ParseResult {
  const { data: value, error } = schema.safeParse(data, { reportInput: true });
  return { value, details: error ? listErrorDetails(error, path) : [] };
}

function createValidatorCompiler(
  parse: (schema: z.ZodType, data: unknown) => ParseResult,
): FastifySchemaCompiler<unknown> {
  return ({ schema }) =>
    (data) => {
      const oversizedValue = findOversizedValue(data);
      if (oversizedValue) return { error: new InvalidInputError([oversizedValue]) };
      const { value, details } = parse(schema as z.ZodType, data);
      return details.length > 0 ? { error: new InvalidInputError(details) } : { value };
    };
}

/** Validates a request part with its zod schema. The 400 names each invalid field, row and value. */
export const compileValidator = createValidatorCompiler(parseValue);

/**
 * For a list whose rows hold lists of their own. zod collects every issue of a body, and millions
 * of them would exhaust the process's memory, so the rows are parsed one by one, up to a limit.
 */
export function createRowByRowCompiler(
  listName: string,
  rowSchema: z.ZodType,
): FastifySchemaCompiler<unknown> {
  return createValidatorCompiler((schema, data) => {
    if (!isPlainObject(data) || !Array.isArray(data[listName])) return parseValue(schema, data);

    const { value: otherFields, details } = parseValue(schema, { ...data, [listName]: [] });
    const rows: unknown[] = [];
    for (const [index, row] of data[listName].entries()) {
      if (details.length >= MAX_INVALID_VALUE_COUNT) break;
      const result = parseValue(rowSchema, row, [listName, index]);
      rows.push(result.value);
      details.push(...result.details.slice(0, MAX_INVALID_VALUE_COUNT - details.length));
    }
    return { value: { ...(otherFields as object), [listName]: rows }, details };
  });
}
