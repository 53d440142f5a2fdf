import { describe, expect } from 'vitest';

import { access } from '../src/http/authorization';
import { it } from './support/fixtures';
import { buildPayRun, buildPublishedPaySlip } from './support/payRequests';
import { buildTestApp } from './support/testApp';

describe('error responses', () => {
  it('are limited to 20,000 details for a pay run with 100,000 invalid values', async ({
    connector,
    employee,
  }) => {
    const paySlip = buildPublishedPaySlip(employee, { lines: Array(500).fill({}) });

    const response = await connector.put(
      '/connector/pay-runs/R1',
      buildPayRun(Array(100).fill(paySlip)),
    );

    expect(response.body.details).toHaveLength(20_000);
    expect(response.body.details.at(-1).path).toEqual(['paySlips', 19, 'lines', 499, 'amount']);
  });

  it.for([
    ['employees', 'employees'],
    ['shifts', 'shifts'],
    ['leave-blocks', 'leaveBlocks'],
    ['leave-balances', 'leaveBalances'],
    ['work-sites', 'workSites'],
  ])(
    'are limited to 20,000 details for 20,000 empty %s',
    async ([path, listName], { connector }) => {
      const response = await connector.put(`/connector/${path}`, {
        [listName]: Array(20_000).fill({}),
      });

      expect(response.body.details).toHaveLength(20_000);
    },
  );

  it('have status 503 after a deadlock', async ({ api }) => {
    const app = await buildTestApp(api);
    app.get('/deadlock', { config: access.anyone }, async () =>
      api.database.execute("do 'begin raise deadlock_detected; end'"),
    );

    expect(await app.inject('/deadlock')).toMatchObject({ statusCode: 503 });
  });

  it('are described in the OpenAPI document', async ({ api }) => {
    const { body } = await api.anonymous.get('/openapi.json');

    const { schema } = body.paths['/me'].get.responses.default.content['application/json'];
    expect(schema.required).toEqual(['code', 'message']);
  });
});
