import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import pg from 'pg';

import clients from '../../../dev/fixtures/release-1/clients.json';
import { createApiClient } from '../../../dev/harness/apiClient';
import { REPOSITORY_DIRECTORY } from '../../../dev/harness/paths';
import { createEmptyDatabase } from '../../../dev/harness/postgres';
import { startTestApi } from '../../../dev/harness/testApi';
import { migrateDatabase } from '../../src/data/migrate';
import { TEST_NOW } from './fixtures';

/** The secrets, requests and responses of release 1's phones and connector. */
export const RELEASE_1_CLIENTS = clients;
export const RELEASE_1_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/fixtures/release-1');

async function loadDump(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFileSync(join(RELEASE_1_DIRECTORY, 'database.sql'), 'utf8'));
  await client.end();
}

/** Each test gets the API on its own migrated copy of release 1's database. Grace is the manager. */
export const release1Fixtures = {
  // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from the pattern.
  scratchDatabase: async ({}, use) => {
    const scratchDatabase = await createEmptyDatabase();
    await use(scratchDatabase);
    await scratchDatabase.drop();
  },
  api: async ({ scratchDatabase }, use) => {
    await loadDump(scratchDatabase.url);
    const api = await startTestApi(scratchDatabase.url);
    await migrateDatabase(api.database);
    api.setCurrentTime(TEST_NOW);
    await use(api);
    await api.stop();
  },
  business: ({ api }, use) => use({ apiUrl: api.url, connectorKey: clients.connectorKey }),
  connector: ({ api }, use) => use(createApiClient(api.url, clients.connectorKey)),
  priya: ({ api }, use) => use(createApiClient(api.url, clients.tokens.priya)),
  tom: ({ api }, use) => use(createApiClient(api.url, clients.tokens.tom)),
  grace: ({ api }, use) => use(createApiClient(api.url, clients.tokens.grace)),
};
