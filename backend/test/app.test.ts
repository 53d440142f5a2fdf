import { describe, expect } from 'vitest';

import { it } from './support/fixtures';
import { buildTestApp } from './support/testApp';

describe('the API', () => {
  it('serves its OpenAPI document', async ({ api }) => {
    const response = await api.anonymous.get('/openapi.json');

    expect(Object.keys(response.body.paths['/clock-events'])).toEqual(['post', 'get']);
  });

  it('forbids caching of responses', async ({ employee }) => {
    const response = await employee.get('/me');

    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  it('forbids a browser to run a response, even an error', async ({ api }) => {
    const response = await api.anonymous.get('/me');

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  });

  it('returns 404 for an unknown path', async ({ api }) => {
    expect(await api.anonymous.get('/unknown')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it('returns 400 for malformed JSON', async ({ api }) => {
    const response = await fetch(`${api.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"businessCode":',
    });

    expect(response.status).toBe(400);
  });

  it('rejects every caller of a route that declares no roles', async ({ api, manager }) => {
    const app = await buildTestApp(api);
    app.get('/undeclared', () => ({}));

    const response = await app.inject({
      url: '/undeclared',
      headers: { authorization: `Bearer ${manager.token}` },
    });

    expect(response.statusCode).toBe(403);
  });
});
