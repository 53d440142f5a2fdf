import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { leaveBlocks } from '../../src/models/leaveBlocks';
import { release1Fixtures } from '../support/release1';

const it = test.extend(release1Fixtures);

describe('an approved leave block in a release 1 database', () => {
  it('gets the source app and its requestId', async ({ api }) => {
    const blocks = await api.database
      .select()
      .from(leaveBlocks)
      .where(eq(leaveBlocks.source, 'app'));

    expect(blocks).toMatchObject([
      { start: '2027-05-10', requestId: 'dc811ef3-2e17-41ed-9745-f194303627e5' },
    ]);
  });
});
