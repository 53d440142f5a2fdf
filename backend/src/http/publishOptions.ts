import { setImmediate } from 'node:timers/promises';

import { isPlainObject } from 'es-toolkit';
import type { FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { InvalidInputError } from '../services/errors';
import { MAX_INVALID_VALUE_COUNT, PUBLISH_BODY_LIMIT_BYTES } from './limits';
import { compileValidator, type ParseResult, parseValue } from './validation';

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
    await setImmediate();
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
