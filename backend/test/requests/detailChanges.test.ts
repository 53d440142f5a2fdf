import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { listAuditEntries } from '../support/auditEntries';
import { updateEmployee } from '../support/employeeRequests';
import { exportRecords, requestAddressChange } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';

function postChange(employee, fields = { address: '2 New St' }) {
  return employee.post('/detail-changes', { fields });
}

function postDecision(connector, change, decision) {
  return connector.post(`/connector/detail-changes/${change.id}/decision`, decision);
}

/** Requests the address "2 New St" and decides it. */
async function decideAddressChange(employee, decision) {
  const change = await requireSuccess(postChange(employee));
  return requireSuccess(postDecision(employee.business.connector, change, decision));
}

function getProfile(employee) {
  return requireSuccess(employee.get('/me'));
}

describe('POST /detail-changes', () => {
  it('saves "0412 345 678" as +61412345678', async ({ employee }) => {
    const response = await postChange(employee, { phone: '0412 345 678' });

    expect(response.body.fields).toEqual({ phone: '+61412345678' });
  });

  it("reads a phone number in the business's country", async ({ connector, employee }) => {
    await connector.patch('/connector/business', { countryCode: 'NZ' });

    const response = await postChange(employee, { emergencyPhone: '021 123 4567' });

    expect(response.body.fields).toEqual({ emergencyPhone: '+64211234567' });
  });

  it('keeps the old and new values of the changed fields only', async ({ employee }) => {
    const response = await postChange(employee, { firstName: 'Priya', lastName: 'Shah' });

    expect(response.body.fields).toEqual({ lastName: 'Shah' });
    expect(response.body.previousFields).toEqual({ lastName: 'Nair' });
  });

  it.for([null, ' '])('clears a field that is given as %j', async (address, { employee }) => {
    await updateEmployee(employee, { address: '1 Old St' });

    const response = await postChange(employee, { address });

    expect(response.body.fields).toEqual({ address: null });
  });

  it('leaves the profile unchanged while pending', async ({ employee }) => {
    const response = await postChange(employee);

    expect(response.body.status).toBe('pending');
    expect(await getProfile(employee)).toMatchObject({ address: null });
  });

  it.for([
    [{ email: 'priya@' }, 'fields.email'],
    [{ phone: '0412' }, 'fields.phone'],
    [{ emergencyPhone: '02 9374 4000 ext. 12' }, 'An extension can’t be saved'],
    [{ phone: '0412 345 678 x3' }, 'An extension can’t be saved'],
    [{ firstName: null }, 'fields.firstName'],
    [{ address: 'a\0b' }, 'fields.address'],
    [{ address: '2 New St', bankLast4: '1234' }, 'bankLast4'],
    [{ address: '2 New St', role: 'manager' }, 'role'],
    [{ firstName: 'Priya' }, 'must change at least one value'],
  ])('rejects %j', async ([fields, expectedText], { employee }) => {
    const response = await postChange(employee, fields);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedText) },
    });
  });

  it('returns the pending change to a retry', async ({ employee }) => {
    const change = await requireSuccess(postChange(employee));

    const response = await postChange(employee);

    expect(response.body).toEqual(change);
  });

  it('returns the accepted change to a retry', async ({ employee }) => {
    const change = await decideAddressChange(employee, { status: 'accepted' });

    const response = await postChange(employee);

    expect(response.body).toEqual(change);
  });

  it('returns 409 to a retry with an additional field', async ({ employee }) => {
    await postChange(employee);

    const response = await postChange(employee, { address: '2 New St', lastName: 'Shah' });

    expect(response.status).toBe(409);
  });

  it('returns 409 to one of two concurrent changes', async ({ employee }) => {
    const responses = await Promise.all([
      postChange(employee),
      postChange(employee, { lastName: 'Shah' }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('GET /detail-changes', () => {
  it('lists a change made after a rejection first', async ({ employee }) => {
    await decideAddressChange(employee, { status: 'rejected', reason: 'Add the postcode' });
    await postChange(employee);

    const response = await employee.get('/detail-changes');

    expect(response.body.items).toMatchObject([
      { status: 'pending', reason: null },
      { status: 'rejected', reason: 'Add the postcode' },
    ]);
  });
});

describe('POST /connector/detail-changes/:id/decision', () => {
  it('applies an accepted change', async ({ employee }) => {
    await decideAddressChange(employee, { status: 'accepted' });

    expect(await getProfile(employee)).toMatchObject({ address: '2 New St' });
  });

  it('does not apply a rejected change', async ({ employee }) => {
    await decideAddressChange(employee, { status: 'rejected' });

    expect(await getProfile(employee)).toMatchObject({ address: null });
  });

  it('is not undone by a publish that still has the old value', async ({ employee }) => {
    await updateEmployee(employee, { address: '1 Old St' });
    await decideAddressChange(employee, { status: 'accepted' });

    await updateEmployee(employee, { address: '1 Old St', bankLast4: '1234' });

    expect(await getProfile(employee)).toMatchObject({ address: '2 New St', bankLast4: '1234' });
  });

  it('is replaced by a publish that has a newer value', async ({ employee }) => {
    await decideAddressChange(employee, { status: 'accepted' });

    await updateEmployee(employee, { address: '3 Newer St' });

    expect(await getProfile(employee)).toMatchObject({ address: '3 Newer St' });
  });

  it('notifies the employee', async ({ api, employee }) => {
    await decideAddressChange(employee, { status: 'rejected' });

    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      { title: 'Details not updated', target: { kind: 'my_details' } },
    ]);
  });

  it('writes an audit entry', async ({ api, business, employee }) => {
    const { id } = await decideAddressChange(employee, { status: 'accepted' });

    expect(await listAuditEntries(api, business, 'detail_change.accepted')).toMatchObject([
      { recordId: id, subjectEmployeeId: employee.id, actorEmployeeId: null },
    ]);
  });

  it('changes nothing when a decision is repeated', async ({ connector, employee }) => {
    const change = await decideAddressChange(employee, { status: 'accepted' });
    await updateEmployee(employee, { address: '3 Newer St' });

    const response = await postDecision(connector, change, { status: 'accepted' });

    expect(response).toMatchObject({ status: 200, body: change });
    expect(await getProfile(employee)).toMatchObject({ address: '3 Newer St' });
  });
});

describe('POST /detail-changes/:id/withdrawal', () => {
  it('allows another change', async ({ employee }) => {
    const { id } = await requestAddressChange(employee);

    await employee.post(`/detail-changes/${id}/withdrawal`);

    expect(await postChange(employee)).toMatchObject({ status: 200, body: { status: 'pending' } });
  });

  it('exports the change again', async ({ connector, employee }) => {
    const { id } = await requestAddressChange(employee);
    await exportRecords(connector, 'detailChanges');

    await employee.post(`/detail-changes/${id}/withdrawal`);

    expect(await exportRecords(connector, 'detailChanges')).toMatchObject([
      { status: 'withdrawn' },
    ]);
  });
});
