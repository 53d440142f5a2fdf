import { TEST_NOW } from '@shiftlark/domain/testing/clockEventBuilders';
import { test } from 'vitest';

import { createScratchDatabase } from '../../../dev/harness/postgres';
import { startTestApi } from '../../../dev/harness/testApi';
import { takeDatabaseSnapshot } from './databaseSnapshot';
import { createCallers, createRecords } from './records';

function buildPath(pattern, { params = {}, query = {}, cursor }) {
  const path = pattern.replaceAll(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const searchParams = new URLSearchParams();
  for (const [name, values] of Object.entries(query)) {
    for (const value of [values ?? []].flat()) searchParams.append(name, value);
  }
  if (cursor !== undefined)
    searchParams.set('cursor', Buffer.from(JSON.stringify(cursor)).toString('base64url'));
  return `${path}?${searchParams}`;
}

/** Unlike `ApiClient`, also reads a response that is not JSON. */
async function fetchResponse(url, method, token, body) {
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (body !== undefined) headers.set('content-type', 'application/json');
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

/** A file has its own database, so that any changed row is the doing of the request under test. */
export const it = test.extend({
  api: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
    async ({}, use) => {
      const scratchDatabase = await createScratchDatabase();
      const api = await startTestApi(scratchDatabase.url);
      api.setCurrentTime(TEST_NOW);
      await use(api);
      await api.stop();
      await scratchDatabase.drop();
    },
    { scope: 'file' },
  ],
  callers: [async ({ api }, use) => use(await createCallers(api)), { scope: 'file' }],
  records: [async ({ callers }, use) => use(await createRecords(callers)), { scope: 'file' }],
  /** Sends a row's request, as `editRequest` changes it, and then undoes what the request wrote. */
  sendRequest: [
    async ({ api, callers, records }, use) => {
      const snapshot = await takeDatabaseSnapshot(api.database);
      await use(async (callerName, row, editRequest = (request) => request) => {
        const [method, pattern] = row.route.split(' ');
        const request = editRequest(structuredClone(row.buildRequest?.(records) ?? {}));
        const url = api.url + buildPath(pattern, request);
        const response = await fetchResponse(url, method, callers[callerName].token, request.body);
        return { ...response, changedTables: await snapshot.restore() };
      });
    },
    { scope: 'file' },
  ],
});
