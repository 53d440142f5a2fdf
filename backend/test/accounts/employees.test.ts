import { describe, expect } from 'vitest';

import { it, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';

function buildEmployee(overrides = {}) {
  return { externalId: '1001', firstName: 'Priya', lastName: 'Nair', ...overrides };
}

function putEmployees(connector, employees, query = '') {
  return connector.put(`/connector/employees${query}`, { employees });
}

function listEmployees(connector) {
  return listItems(connector, '/connector/employees');
}

describe('PUT /connector/employees', () => {
  it('counts added, changed and unchanged rows', async ({ connector }) => {
    await putEmployees(connector, [buildEmployee(), buildEmployee({ externalId: '1002' })]);

    const response = await putEmployees(connector, [
      buildEmployee(),
      buildEmployee({ externalId: '1002', lastName: 'Shah' }),
      buildEmployee({ externalId: '1003' }),
    ]);

    expect(response.body).toEqual({
      addedCount: 1,
      changedCount: 1,
      unchangedCount: 1,
      cancelledCount: 0,
    });
  });

  it('keeps the stored value of an omitted field', async ({ connector }) => {
    await putEmployees(connector, [buildEmployee({ defaultBreakMinutes: 30 })]);

    await putEmployees(connector, [buildEmployee({ lastName: 'Shah' })]);

    expect(await listEmployees(connector)).toMatchObject([
      { lastName: 'Shah', defaultBreakMinutes: 30 },
    ]);
  });

  it('clears a field that is published as null', async ({ connector }) => {
    await putEmployees(connector, [buildEmployee({ defaultBreakMinutes: 30 })]);

    await putEmployees(connector, [buildEmployee({ defaultBreakMinutes: null })]);

    expect(await listEmployees(connector)).toMatchObject([{ defaultBreakMinutes: null }]);
  });

  it('counts null in a field that was never published as unchanged', async ({ connector }) => {
    await putEmployees(connector, [buildEmployee()]);

    const response = await putEmployees(connector, [buildEmployee({ address: null })]);

    expect(response.body.unchangedCount).toBe(1);
  });

  it('stores a national phone number as E.164', async ({ connector }) => {
    await putEmployees(connector, [buildEmployee({ phone: '0412 345 678' })]);

    expect(await listEmployees(connector)).toMatchObject([{ phone: '+61412345678' }]);
  });

  it('writes nothing in a dry run', async ({ connector }) => {
    const response = await putEmployees(connector, [buildEmployee()], '?dryRun=true');

    expect(response.body.addedCount).toBe(1);
    expect(await listEmployees(connector)).toEqual([]);
  });

  it.for([
    ['phone', '12'],
    ['email', 'priya.example.com'],
    ['bankLast4', '482'],
    ['defaultBreakMinutes', -5],
    ['externalId', '1001'],
  ])('stores nothing and reports the row when %s is %j', async ([field, value], { connector }) => {
    const response = await putEmployees(connector, [
      buildEmployee(),
      buildEmployee({ externalId: '1002', [field]: value }),
    ]);

    expect(response).toMatchObject({
      status: 400,
      body: { details: [{ path: ['employees', 1, field], value }] },
    });
    expect(await listEmployees(connector)).toEqual([]);
  });
});

describe('GET /connector/employees', () => {
  it('continues after 1,000 rows from nextCursor', async ({ connector }) => {
    const rows = Array.from({ length: 1001 }, (_, index) =>
      buildEmployee({ externalId: `${1000 + index}` }),
    );
    await putEmployees(connector, rows);
    const firstPage = await connector.get('/connector/employees');

    const secondPage = await connector.get(
      `/connector/employees?cursor=${firstPage.body.nextCursor}`,
    );

    expect(secondPage.body).toMatchObject({ items: [{ externalId: '2000' }], nextCursor: null });
  });

  it('reports when an employee activated', async ({ connector, employee }) => {
    expect(await listEmployees(connector)).toMatchObject([
      { id: employee.id, activatedAt: TEST_NOW },
    ]);
  });
});

describe('GET /me', () => {
  it('reports the time of the last connector call', async ({ api, connector, employee }) => {
    api.setCurrentTime('2027-03-11T01:00:00.000Z');
    await connector.get('/connector/business');

    const response = await employee.get('/me');

    expect(response.body.business.connectorLastSeen).toBe('2027-03-11T01:00:00.000Z');
  });

  it('omits the connector key hash', async ({ employee }) => {
    const response = await employee.get('/me');

    expect(response.body.business).not.toHaveProperty('connectorKeyHash');
  });
});
