import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import { buildPublishedShift, listShifts, publishShifts } from '../support/rosterRequests';

describe('PUT /connector/shifts', () => {
  it('shows a shift only to its employee', async ({ connector, employee, colleague }) => {
    await publishShifts(connector, [buildPublishedShift(employee)]);

    expect(await listShifts(employee)).toMatchObject([{ role: 'Barista', status: 'rostered' }]);
    expect(await listShifts(colleague)).toEqual([]);
  });

  it('refuses a shift that ends before it starts', async ({ connector, employee }) => {
    const shifts = [buildPublishedShift(employee, { end: toTestInstant('08:00') })];

    const response = await connector.put('/connector/shifts', { shifts });

    expect(response).toMatchObject({
      status: 400,
      body: { details: [{ path: ['shifts', 0, 'end'] }] },
    });
  });
});
