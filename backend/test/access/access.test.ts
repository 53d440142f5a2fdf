import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { mapValues, once, pick, pickBy, uniq, without } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { buildTestApp } from '../support/testApp';
import { CALLER_NAMES } from './expectedStatuses';
import { it } from './fixtures';
import { ROUTE_TABLE } from './routeTable';

// Fastify derives HEAD from GET, with the same access rule. OPTIONS is the CORS preflight.
const DERIVED_ROUTE_PATTERN = /^(HEAD|OPTIONS) /;

/** Unlike the OpenAPI document, includes the routes that are hidden from it. */
async function listRegisteredRoutes(api) {
  const routes = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', recordRoutes);
  const app = await buildTestApp(api);
  unsubscribe('fastify.initialization', recordRoutes);
  await app.ready();
  await app.close();
  return routes.filter((route) => !DERIVED_ROUTE_PATTERN.test(route));
}

describe('the route table', () => {
  it('has a row for every registered route', async ({ api }) => {
    const registeredRoutes = await listRegisteredRoutes(api);

    expect(uniq(ROUTE_TABLE.map((row) => row.route)).sort()).toEqual(registeredRoutes.sort());
  });

  it('has visibleTo for every GET', () => {
    const incompleteRows = ROUTE_TABLE.filter(
      (row) => row.route.startsWith('GET ') && !row.visibleTo,
    );

    expect(incompleteRows).toEqual([]);
  });
});

describe.each(ROUTE_TABLE.map((row) => [row.route, row]))('%s', (_route, row) => {
  /** Sends the request once as each caller. The row's tests share the responses. */
  const sendAsAllCallers = once(async (sendRequest) => {
    const responses = {};
    for (const name of CALLER_NAMES) responses[name] = await sendRequest(name, row);
    return responses;
  });

  it('gives each caller the expected status', async ({ sendRequest }) => {
    const responses = await sendAsAllCallers(sendRequest);

    expect(mapValues(responses, (response) => response.status)).toEqual(row.statuses);
  });

  const rejectedNames = CALLER_NAMES.filter((name) => row.statuses[name] >= 400);
  if (rejectedNames.length > 0) {
    it('changes no row for a rejected caller', async ({ sendRequest }) => {
      const responses = pick(await sendAsAllCallers(sendRequest), rejectedNames);

      expect(Object.values(responses).flatMap((response) => response.changedTables)).toEqual([]);
    });
  }

  if (row.route.startsWith('GET ')) {
    it('writes only connectorLastSeen and the audit log', async ({ sendRequest }) => {
      const responses = pick(await sendAsAllCallers(sendRequest), [
        'owner',
        'manager',
        'connector',
      ]);

      const changedTables = Object.values(responses).flatMap((response) => response.changedTables);
      expect(without(changedTables, 'businesses', 'audit_entries')).toEqual([]);
    });
  }

  if (row.visibleTo) {
    it(`shows the owner's record to [${row.visibleTo.join(', ')}] only`, async ({
      sendRequest,
      records,
    }) => {
      const marker = row.getMarker?.(records) ?? records.owner.id;
      const allowedNames = CALLER_NAMES.filter((name) => !rejectedNames.includes(name));

      const responses = pick(await sendAsAllCallers(sendRequest), allowedNames);

      const markedResponses = pickBy(responses, ({ body }) =>
        JSON.stringify(body).includes(marker),
      );
      expect(Object.keys(markedResponses)).toEqual(row.visibleTo);
    });
  }
});
