import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { describe, expect } from 'vitest';

import { createApiClient } from '../../../dev/harness/apiClient';
import { listTimesheets, syncWorkPeriod } from '../support/clockRequests';
import { pullBatch, requestAddressChange } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, putLeaveBlocks } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { buildPublishedShift, publishShifts } from '../support/rosterRequests';

function createVersion1Phone({ business, token }) {
  return createApiClient(business.apiUrl, token, {});
}

function createVersion1Connector({ apiUrl, connectorKey }) {
  return createApiClient(apiUrl, connectorKey, {});
}

function listVersion1Exceptions(business) {
  return listItems(
    createVersion1Connector(business),
    '/connector/timesheet-exceptions?from=2027-03-08&to=2027-03-14',
  );
}

function publishShift(employee) {
  return publishShifts(employee.business.connector, [
    buildPublishedShift(employee, buildInterval('09:00', '17:00')),
  ]);
}

async function syncWorkOutsideRoster(employee) {
  await publishShift(employee);
  await syncWorkPeriod(employee, { end: '21:00' });
}

async function publishShiftDuringLeave(employee) {
  await publishShift(employee);
  await putLeaveBlocks(employee.business.connector, [
    buildLeaveBlock(employee, { start: '2027-03-08', end: '2027-03-08' }),
  ]);
}

async function createWithdrawnChange(employee) {
  const { id } = await requestAddressChange(employee);
  await employee.post(`/detail-changes/${id}/withdrawal`, {});
  return id;
}

describe('a version 2 review reason, for a version 1 client', () => {
  it('is omitted from a timesheet', async ({ employee }) => {
    await syncWorkOutsideRoster(employee);

    expect(await listTimesheets(createVersion1Phone(employee))).toMatchObject([
      { reviewReasons: [], needsReview: true },
    ]);
  });

  it('is omitted from a review item', async ({ employee, manager }) => {
    await publishShift(employee);
    await syncWorkPeriod(employee, { end: '21:00', isLocationMocked: true });

    expect(await listItems(createVersion1Phone(manager), '/review-items')).toMatchObject([
      { date: '2027-03-08', reasons: ['mocked_location'] },
    ]);
  });

  it('still lists its date as an exception', async ({ business, employee }) => {
    await syncWorkOutsideRoster(employee);

    expect(await listVersion1Exceptions(business)).toMatchObject([
      { date: '2027-03-08', reasons: [], isHeldBack: true },
    ]);
  });
});

describe('a shift during leave, for a version 1 client', () => {
  it('has the exception reason not_clocked', async ({ business, employee }) => {
    await publishShiftDuringLeave(employee);

    expect(await listVersion1Exceptions(business)).toMatchObject([{ reasons: ['not_clocked'] }]);
  });

  it('has the attendance state not_clocked_on', async ({ api, employee, manager }) => {
    await publishShiftDuringLeave(employee);
    api.setCurrentTime('2027-03-08T12:00:00+11:00');

    expect(await listItems(createVersion1Phone(manager), '/team/today')).toMatchObject([
      { state: 'not_clocked_on' },
    ]);
  });
});

describe('a withdrawn detail change, for a version 1 client', () => {
  it('is rejected in the list', async ({ employee }) => {
    await createWithdrawnChange(employee);

    expect(await listItems(createVersion1Phone(employee), '/detail-changes')).toMatchObject([
      { status: 'rejected', reason: 'The request was withdrawn.' },
    ]);
  });

  it('is rejected in an export batch', async ({ business, employee }) => {
    await createWithdrawnChange(employee);

    expect(await pullBatch(createVersion1Connector(business))).toMatchObject({
      detailChanges: [{ status: 'rejected' }],
    });
  });

  it('is rejected in a lookup', async ({ business, employee }) => {
    const ids = [await createWithdrawnChange(employee)];

    expect(
      await createVersion1Connector(business).post('/connector/requests/lookup', { ids }),
    ).toMatchObject({ body: { detailChanges: [{ status: 'rejected' }] } });
  });
});

describe('a version 1 client', () => {
  it('gets no exception for a partly clocked shift', async ({ business, employee }) => {
    await publishShift(employee);
    await syncWorkPeriod(employee, { end: '12:00' });

    expect(await listVersion1Exceptions(business)).toEqual([]);
  });

  it('gets an error response unchanged', async ({ employee }) => {
    expect(await createVersion1Phone(employee).get('/review-items')).toMatchObject({
      status: 403,
      body: { code: 'forbidden' },
    });
  });
});
