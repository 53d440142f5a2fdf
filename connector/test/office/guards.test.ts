import { request } from 'node:http';

import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/office';

/** Unlike `fetch`, can set the Host header. */
function sendRequest(url, options = {}) {
  return new Promise((resolve) =>
    request(url, options, (response) => resolve(response.resume())).end(),
  );
}

async function getCookie(office) {
  return (await sendRequest(office.url)).headers['set-cookie'][0].split(';')[0];
}

describe('the secret', () => {
  it('is in a loopback URL', ({ office }) => {
    expect(office.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/\?secret=[0-9a-f]{64}$/);
  });

  it.for(['/', '/staff', '/assets/office.css', '/?secret=wrong'])(
    'is required for %s',
    async (path, { office }) => {
      expect((await sendRequest(office.origin + path)).statusCode).toBe(403);
    },
  );

  it('is required in the cookie', async ({ office }) => {
    const cookie = (await getCookie(office)).replace(/=.*/, '=wrong');

    expect((await sendRequest(office.origin, { headers: { cookie } })).statusCode).toBe(403);
  });

  it('moves from the URL to a cookie that scripts and other sites cannot use', async ({
    office,
  }) => {
    const { headers } = await sendRequest(office.url);

    expect(headers).toMatchObject({
      location: '/',
      'set-cookie': [expect.stringMatching(/; HttpOnly; SameSite=Strict$/)],
    });
  });
});

it.for([
  ['a foreign Host', 'GET', { host: 'other.example' }],
  ['a GET with a foreign Origin', 'GET', { origin: 'https://other.example' }],
  ['a POST with a foreign Origin', 'POST', { origin: 'https://other.example' }],
  ['a POST with an opaque Origin', 'POST', { origin: 'null' }],
  ['a POST without an Origin', 'POST', {}],
])('rejects %s', async ([, method, headers], { office }) => {
  const cookie = await getCookie(office);

  const response = await sendRequest(`${office.origin}/settings`, {
    method,
    headers: { ...headers, cookie },
  });

  expect(response.statusCode).toBe(403);
});

it('lets a page load only its own resources', async ({ office }) => {
  const { headers } = await office.fetchPath('/');

  expect(headers.get('content-security-policy')).toBe(
    "default-src 'self'; style-src 'self'; frame-ancestors 'none'; form-action 'self'; base-uri 'none'",
  );
});

it('rejects a request body over 40 MB', async ({ office }) => {
  const cookie = await getCookie(office);

  const response = await sendRequest(`${office.origin}/files/drafts/unknown/discard`, {
    method: 'POST',
    agent: false,
    headers: { cookie, origin: office.origin, 'content-length': 40 * 2 ** 20 + 1 },
  });

  expect(response.statusCode).toBe(422);
});

it('forbids caching a page', async ({ office }) => {
  expect((await office.fetchPath('/staff')).headers.get('cache-control')).toBe('no-store');
});

it('escapes a name that contains markup', async ({ office, business }) => {
  await publishTestEmployee(business, { externalId: '1', firstName: '<b>Jo</b>' });

  expect((await office.openPage('/staff')).html).toContain('&lt;b&gt;Jo&lt;/b&gt; Nair');
});

it('serves the font itself', async ({ office }) => {
  const response = await office.fetchPath('/assets/nunito/files/nunito-latin-wght-normal.woff2');

  expect(response.headers.get('content-type')).toBe('font/woff2');
});

it('serves no printout from outside the invitations directory', async ({ office }) => {
  office.writeFile('private.html', 'private');

  expect((await office.fetchPath('/staff/printouts/..%2Fprivate.html')).status).toBe(404);
});
