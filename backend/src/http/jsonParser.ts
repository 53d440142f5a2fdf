import type { FastifyInstance } from 'fastify';

import { InvalidInputError } from '../services/errors';
import { findOversizedValue } from './jsonSize';

/** Refuses an oversized JSON body before Fastify's own parser reads it. */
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
