import { setImmediate } from 'node:timers/promises';

import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import { isPlainObject } from 'es-toolkit';
import type { FastifyRequest, FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { type z } from 'zod';

import { InvalidInputError, listErrorDetails } from '../services/errors';
import { ITEMS_PER_TURN } from '../services/mapWithoutBlocking';
import { MAX_INVALID_VALUE_COUNT, PUBLISH_BODY_LIMIT_BYTES } from './limits';

interface ParseResult {
  value?: unknown;
  /** Empty when the input is valid. */
  details: ErrorDetail[];
}

function parseValue(schema: z.ZodType, data: unknown, path: ErrorDetail['path'] = []): ParseResult {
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

/**
 * Validates a response and omits the fields that its schema lacks. The type provider's serializer
 * calls zod's `encode`, which visits each value twice.
 */
export const compileSerializer: FastifySerializerCompiler<unknown> =
  ({ schema }) =>
  (data) =>
    JSON.stringify((schema as z.ZodType).parse(data));

interface PublishOptions {
  bodyLimit: number;
  validatorCompiler: FastifySchemaCompiler<unknown>;
  preHandler: (request: FastifyRequest) => Promise<void>;
}

/** One zod call for the whole body would collect every issue, and block clock events for seconds. */
async function parseRowByRow(
  { body, routeOptions }: FastifyRequest,
  listName: string,
  rowSchema: z.ZodType,
): Promise<ParseResult> {
  const bodySchema = routeOptions.schema?.body as z.ZodType;
  if (!isPlainObject(body) || !Array.isArray(body[listName])) return parseValue(bodySchema, body);

  const { value: otherFields, details } = parseValue(bodySchema, { ...body, [listName]: [] });
  const rows: unknown[] = [];
  for (const [index, row] of body[listName].entries()) {
    if (details.length >= MAX_INVALID_VALUE_COUNT) break;
    if (index % ITEMS_PER_TURN === 0) await setImmediate();
    const result = parseValue(rowSchema, row, [listName, index]);
    rows.push(result.value);
    details.push(...result.details.slice(0, MAX_INVALID_VALUE_COUNT - details.length));
  }
  return { value: { ...(otherFields as object), [listName]: rows }, details };
}

/** Returns the route options of a connector `PUT` whose rows are in the body's `listName`. */
export function createPublishOptions(listName: string, rowSchema: z.ZodType): PublishOptions {
  return {
    bodyLimit: PUBLISH_BODY_LIMIT_BYTES,
    // `preHandler` validates the body, because Fastify discards an asynchronous validator's value.
    validatorCompiler: (route) =>
      route.httpPart === 'body' ? () => true : compileValidator(route),
    preHandler: async (request) => {
      const { value, details } = await parseRowByRow(request, listName, rowSchema);
      if (details.length > 0) throw new InvalidInputError(details);
      request.body = value;
    },
  };
}
