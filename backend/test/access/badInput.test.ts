import { findKey, without } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { it } from './fixtures';
import { ROUTE_TABLE } from './routeTable';

const SEED = 7;
const RUN_COUNT_PER_FIELD = 6;

const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  ['a', 'b'],
  [null],
  {},
  { constructor: 1 },
];
const NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 1e15, 2 ** 53 - 1, 1e21, -1e308];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\uD800',
  '\u202E\r\n',
  '__proto__',
  'constructor',
  'toString',
  `'"\\%_{},$1`,
  '😀'.repeat(50),
  'x'.repeat(10_000),
];
const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'];
const DECIMALS = ['-0', '1e3', 'NaN', '999999999999999.999999999999999', '9'.repeat(400)];
const DATES = ['0000-01-01', '1969-01-01', '2027-02-30', '2999-12-31', '9999-12-31'];
const INSTANTS = [
  '0000-01-01T00:00:00+23:59',
  '1969-01-01T00:00:00Z',
  '2027-03-08T23:59:60Z',
  '2027-03-01T00:00:00.123456789-23:59',
  '2999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
];

/** Returns the extremes of the type of `validValue`, some of which pass validation. */
function listExtremeValues(validValue) {
  if (typeof validValue === 'number') return NUMBERS;
  if (Array.isArray(validValue))
    return [[], [...validValue, ...validValue], Array(501).fill(validValue[0])];
  if (typeof validValue !== 'string') return WRONG_TYPES;
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return INSTANTS;
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return DATES;
  if (/^\d+\.\d+$/.test(validValue)) return DECIMALS;
  return /^[\da-f-]{36}$/.test(validValue) ? IDS : TEXTS;
}

function listChildPaths(value, path) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listChildPaths(child, [...path, key]),
  ]);
}

/** A body or a cursor can be replaced whole, and the URL's parameters only one by one. */
function listFieldPaths(request) {
  return listChildPaths(request, []).filter(
    (path) => path.length > 1 || (['body', 'cursor'].includes(path[0]) && request[path[0]]),
  );
}

function createReplacementArbitrary(request) {
  return fc.constantFrom(...listFieldPaths(request)).chain((path) =>
    fc.record({
      path: fc.constant(path),
      value: fc.oneof(
        fc.constantFrom(...listExtremeValues(get(request, path))),
        fc.constantFrom(...WRONG_TYPES, ...NUMBERS, ...TEXTS),
      ),
    }),
  );
}

describe.each(ROUTE_TABLE.map((row) => [row.route, row]))('%s', (_route, row) => {
  const callerName = findKey(row.statuses, (status) => status < 400);
  // The unknown parameter gives a field even to a route that takes no input.
  const addFields = (request) => ({
    ...request,
    query: { ...request.query, unknown: 'text' },
    cursor: structuredClone(row.cursor),
  });

  it('accepts the request whose values are replaced', async ({ sendRequest }) => {
    const response = await sendRequest(callerName, row, addFields);

    expect(response.status).toBe(row.statuses[callerName]);
  });

  it('accepts a bad value, or rejects it with a 4xx and changes no row', async ({
    sendRequest,
    records,
  }) => {
    const validRequest = addFields(row.buildRequest?.(records) ?? {});

    const property = fc.asyncProperty(
      createReplacementArbitrary(validRequest),
      async ({ path, value }) => {
        const response = await sendRequest(callerName, row, (request) =>
          set(addFields(request), path, value),
        );

        expect(response.status).toBeLessThan(500);
        if (response.status < 400) return;
        expect(response.body).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
        // A wrong password or activation code is counted for the throttle.
        expect(without(response.changedTables, 'credential_failures')).toEqual([]);
      },
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT_PER_FIELD * listFieldPaths(validRequest).length,
    });
  });
});
