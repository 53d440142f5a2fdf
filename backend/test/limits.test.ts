import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, vi } from 'vitest';

import { it } from './support/fixtures';
import { postMessage } from './support/messageRequests';
import { buildTestApp } from './support/testApp';

// Lowers the rate limits, so that a test reaches them within one window on any machine.
vi.mock('../src/http/limits', async (importOriginal) => ({
  ...(await importOriginal()),
  MAX_REQUESTS_PER_MINUTE: { session: 20, connector: 20, calendar: 20 },
  MAX_ADDRESS_FAILURES_PER_MINUTE: 3,
}));

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(range(requestCount).map(sendRequest));
}

describe('size limits', () => {
  it('returns 413 to a body over 1 MiB', async ({ employee }) => {
    const response = await employee.post('/clock-events', { deviceId: 'x'.repeat(1024 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });

  it('rejects 30,001 rows without validating them', async ({ connector }) => {
    const response = await connector.put('/connector/employees', { employees: range(30_001) });

    expect(response.body.details).toEqual([
      { path: ['employees'], message: 'must have at most 30000 items' },
    ]);
  });

  it('rejects a body nested 11 levels deep', async ({ employee }) => {
    const response = await employee.post(
      '/clock-events',
      JSON.parse('['.repeat(11) + ']'.repeat(11)),
    );

    expect(response.body.message).toContain('must be nested at most 10 levels deep');
  });

  it('accepts a list of 30,000 items', async ({ connector }) => {
    const response = await connector.post('/connector/requests/lookup', {
      ids: Array(30_000).fill(randomUUID()),
    });

    expect(response.status).toBe(200);
  });

  it('reports the row of an object with 30,001 fields', async ({ connector }) => {
    const response = await connector.put('/connector/employees', {
      employees: [{}, { firstName: 'Priya', address: { ...range(30_001) } }],
    });

    expect(response.body.message).toBe('employees[1].address: must have at most 30000 items');
  });

  it('rejects a body of over 1,250,000 lists and objects', async ({ connector }) => {
    const response = await connector.put('/connector/pay-runs/R1', {
      paySlips: Array(2500).fill({ lines: Array(500).fill({}) }),
    });

    expect(response.body.message).toBe('body: must have at most 1250000 lists and objects');
  });

  it('does not count the brackets within a text', async ({ employee }) => {
    const response = await postMessage(employee, { body: '[[[[[[[[[[[ " [[[[[[[[[[[ \\' });

    expect(response.status).toBe(200);
  });

  it('returns 400 to an e-mail address of 20 MB', async ({ connector }) => {
    const response = await connector.put('/connector/employees', {
      employees: [{ externalId: '1', firstName: 'Priya', lastName: '', email: 'a.'.repeat(1e7) }],
    });

    expect(response.body.details).toMatchObject([{ path: ['employees', 0, 'email'] }]);
  });
});

describe('request rate', () => {
  it('returns 429 with Retry-After to a token over its limit', async ({ employee }) => {
    await repeatRequest(20, () => employee.get('/me'));

    const response = await employee.get('/me');

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  });

  it('does not limit a colleague at the same address', async ({ employee, colleague }) => {
    await repeatRequest(21, () => employee.get('/me'));

    expect(await colleague.get('/me')).toMatchObject({ status: 200 });
  });

  it('returns 429 to a calendar token over its limit', async ({ api, employee }) => {
    const { body } = await employee.post('/me/calendar-subscription');
    const fetchFeed = () => fetch(`${api.url}/calendars/${body.token}/roster.ics`);
    await repeatRequest(20, fetchFeed);

    expect(await fetchFeed()).toMatchObject({ status: 429 });
  });

  it('returns 429 to a connector key over its limit', async ({ connector }) => {
    await repeatRequest(20, () => connector.get('/connector/business'));

    expect(await connector.get('/connector/business')).toMatchObject({ status: 429 });
  });
});

describe('sign-in from one address', () => {
  /** Returns a function that signs in through a proxy at 127.0.0.1 and resolves with the status. */
  async function createProxiedSignIn(api, trustedProxies = '127.0.0.1') {
    const app = await buildTestApp(api, { trustedProxies });
    return async (clientAddress, body) => {
      const response = await app.inject({
        method: 'POST',
        url: '/auth/sign-in',
        headers: { 'x-forwarded-for': clientAddress },
        body,
      });
      return response.statusCode;
    };
  }

  function failSignIns(signIn, clientAddress, { credentials }) {
    return repeatRequest(3, (index) =>
      signIn(clientAddress, { ...credentials, username: `unknown-${index}` }),
    );
  }

  function buildWrongCredentials({ credentials }) {
    return { ...credentials, password: 'wrong-password' };
  }

  it('does not count successes', async ({ api, employee }) => {
    const signIn = await createProxiedSignIn(api);

    await repeatRequest(3, () => signIn('127.0.0.2', employee.credentials));

    expect(await signIn('127.0.0.2', buildWrongCredentials(employee))).toBe(401);
  });

  it("limits failures by the client's address behind a trusted proxy", async ({
    api,
    employee,
  }) => {
    const signIn = await createProxiedSignIn(api);

    await failSignIns(signIn, '127.0.0.2', employee);

    expect(await signIn('127.0.0.2', buildWrongCredentials(employee))).toBe(429);
    expect(await signIn('127.0.0.3', buildWrongCredentials(employee))).toBe(401);
  });

  it('accepts a correct password over the limit', async ({ api, employee }) => {
    const signIn = await createProxiedSignIn(api);

    await failSignIns(signIn, '127.0.0.2', employee);

    expect(await signIn('127.0.0.2', employee.credentials)).toBe(200);
  });

  it.for([
    [200, 1],
    [429, 2],
  ])(
    'over the limit, returns %i to a correct password after %i wrong ones',
    async ([expectedStatus, failureCount], { api, employee }) => {
      const signIn = await createProxiedSignIn(api);
      await failSignIns(signIn, '127.0.0.2', employee);

      await repeatRequest(failureCount, () => signIn('127.0.0.2', buildWrongCredentials(employee)));

      expect(await signIn('127.0.0.2', employee.credentials)).toBe(expectedStatus);
    },
  );

  it('ignores X-Forwarded-For from an untrusted sender', async ({ api, employee }) => {
    const signIn = await createProxiedSignIn(api, '127.0.0.9');

    await failSignIns(signIn, '127.0.0.2', employee);

    expect(await signIn('127.0.0.3', buildWrongCredentials(employee))).toBe(429);
  });
});
