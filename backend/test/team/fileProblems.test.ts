import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { businesses } from '../../src/models/businesses';
import { FILE_PROBLEM, reportFileProblems } from '../support/fileProblems';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';

it("replaces a source's earlier report", async ({ connector, manager }) => {
  await reportFileProblems(connector, [FILE_PROBLEM]);

  await reportFileProblems(connector, []);

  expect(await listItems(manager, '/file-problems')).toEqual([]);
});

it("keeps another source's report", async ({ connector, manager }) => {
  await reportFileProblems(connector, [FILE_PROBLEM]);

  await reportFileProblems(connector, [], 'laptop');

  expect(await listItems(manager, '/file-problems')).toEqual([FILE_PROBLEM]);
});

it('omits a report from over 14 days before connectorLastSeen', async ({
  api,
  business,
  connector,
  manager,
}) => {
  await reportFileProblems(connector, [FILE_PROBLEM]);

  await api.database
    .update(businesses)
    .set({ connectorLastSeen: '2027-03-25T00:00:00.000Z' })
    .where(eq(businesses.id, business.id));

  expect(await listItems(manager, '/file-problems')).toEqual([]);
});
