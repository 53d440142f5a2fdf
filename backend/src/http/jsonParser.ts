import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { ErrorDetail } from '@shiftlark/domain/schemas/error';
import type { FastifyInstance } from 'fastify';

import { InvalidInputError } from '../services/errors';
import { MAX_BODY_CONTAINER_COUNT, MAX_BODY_DEPTH } from './limits';

/** An unclosed array or object, with the index or name of its current item. */
interface OpenContainer {
  itemIndex: number;
  fieldName?: string;
}

function buildPath(containers: OpenContainer[]): ErrorDetail['path'] {
  return containers.map(({ fieldName, itemIndex }) => fieldName ?? itemIndex);
}

function findClosingQuote(json: string, startIndex: number): number {
  let index = startIndex;
  while (index < json.length && json[index] !== '"') index += json[index] === '\\' ? 2 : 1;
  return index;
}

/**
 * Finds a list, object or nesting that no route accepts. It scans the text, because `JSON.parse`
 * blocks the process for seconds to build millions of values. Syntax errors are left to the parser.
 */
function findOversizedValue(json: string): ErrorDetail | null {
  const openContainers: OpenContainer[] = [];
  let containerCount = 0;
  let lastString = '';

  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    const container = openContainers.at(-1);
    if (character === '"') {
      const startIndex = index + 1;
      index = findClosingQuote(json, startIndex);
      lastString = json.slice(startIndex, index);
    } else if (character === '{' || character === '[') {
      containerCount += 1;
      if (containerCount > MAX_BODY_CONTAINER_COUNT) {
        const message = `must have at most ${MAX_BODY_CONTAINER_COUNT} lists and objects`;
        return { path: [], message };
      }
      if (openContainers.length === MAX_BODY_DEPTH) {
        const message = `must be nested at most ${MAX_BODY_DEPTH} levels deep`;
        return { path: buildPath(openContainers), message };
      }
      openContainers.push({ itemIndex: 0 });
    } else if (character === '}' || character === ']') {
      openContainers.pop();
    } else if (character === ':' && container) {
      container.fieldName = lastString;
    } else if (character === ',' && container) {
      container.itemIndex += 1;
      if (container.itemIndex === MAX_PUBLISH_ROW_COUNT) {
        const message = `must have at most ${MAX_PUBLISH_ROW_COUNT} items`;
        return { path: buildPath(openContainers.slice(0, -1)), message };
      }
    }
  }
  return null;
}

/** Rejects an oversized JSON body before Fastify's own parser reads it. */
export function registerJsonParser(app: FastifyInstance): void {
  // Both are Fastify's defaults: a `__proto__` or `constructor.prototype` key is a 400.
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      const oversizedValue = findOversizedValue(json);
      if (oversizedValue) done(new InvalidInputError([oversizedValue]));
      else void parseJson(request, json, done);
    },
  );
}
