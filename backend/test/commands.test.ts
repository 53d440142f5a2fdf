import { describe, expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../dev/harness/apiClient';
import { createEmptyDatabase } from '../../dev/harness/postgres';
import { runScript } from '../../dev/harness/runScript';
import { accountFixtures } from './support/accountFixtures';
import { it } from './support/fixtures';
import { release1Fixtures } from './support/release1';
import { issueSecrets } from './support/secrets';

function runAdmin(databaseUrl, commandLine) {
  return runScript('backend/src/admin.ts', commandLine.split(' '), { DATABASE_URL: databaseUrl });
}

describe('admin create-business', () => {
  it('migrates an empty database and prints the credentials as JSON', async () => {
    const emptyDatabase = await createEmptyDatabase();
    onTestFinished(emptyDatabase.drop);

    const result = await runAdmin(
      emptyDatabase.url,
      'create-business --name Cafe --code cafe01 --timezone Pacific/Auckland',
    );

    expect(JSON.parse(result.stdout)).toEqual({
      businessId: expect.any(String),
      code: 'CAFE01',
      connectorKey: expect.any(String),
    });
  });

  it('rejects a code that is in use', async ({ databaseUrl, business }) => {
    const result = await runAdmin(
      databaseUrl,
      `create-business --name Cafe --code ${business.code} --timezone UTC`,
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `code ${business.code} is already in use\n`,
    });
  });

  it('rejects an unknown time zone', async ({ databaseUrl }) => {
    const result = await runAdmin(
      databaseUrl,
      'create-business --name Cafe --code CAFE02 --timezone Sydney',
    );

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'timezone: must be an IANA zone, such as Australia/Sydney\n',
    });
  });
});

describe('admin rotate-connector-key', () => {
  it('replaces the key', async ({ api, databaseUrl, business }) => {
    const result = await runAdmin(databaseUrl, `rotate-connector-key --code ${business.code}`);

    const newConnector = createApiClient(api.url, JSON.parse(result.stdout).connectorKey);
    expect(await newConnector.get('/connector/business')).toMatchObject({ status: 200 });
    expect(await business.connector.get('/connector/business')).toMatchObject({ status: 401 });
  });
});

describe('admin revoke-access', () => {
  const itWithOwnDatabase = test.extend({
    ...release1Fixtures,
    ...accountFixtures,
  });

  itWithOwnDatabase(
    'revokes tokens, calendar links and activation codes',
    async ({ scratchDatabase, employee }) => {
      const getStatuses = await issueSecrets(employee);

      await runAdmin(scratchDatabase.url, 'revoke-access');

      expect(await getStatuses()).toEqual({ token: 401, calendarLink: 404, activationCode: 401 });
    },
  );

  itWithOwnDatabase('replaces the connector key', async ({ api, scratchDatabase, business }) => {
    const result = await runAdmin(scratchDatabase.url, 'revoke-access');

    const { connectorKey } = JSON.parse(result.stdout).find(({ code }) => code === business.code);
    expect(await createApiClient(api.url, connectorKey).get('/connector/business')).toMatchObject({
      status: 200,
    });
    expect(await business.connector.get('/connector/business')).toMatchObject({ status: 401 });
  });
});

describe('server', () => {
  it('exits at start-up with a short JWT_SECRET', async ({ databaseUrl }) => {
    const result = await runScript('backend/src/server.ts', [], {
      DATABASE_URL: databaseUrl,
      JWT_SECRET: 'short',
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'JWT_SECRET: must have at least 32 characters\n',
    });
  });
});
