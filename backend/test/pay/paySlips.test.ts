import { listDates } from '@shiftlark/domain/businessDate';
import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { listAuditEntries } from '../support/auditEntries';
import { it as baseIt } from '../support/fixtures';
import { buildPublishedPaySlip, listPaySlips, publishPayRun } from '../support/payRequests';

const it = baseIt.extend({
  paySlip: async ({ connector, employee }, use) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
    const [paySlip] = await listPaySlips(employee);
    await use(paySlip);
  },
});

describe('GET /payslips', () => {
  it('pages by payDate, newest first', async ({ connector, employee }) => {
    const payDates = listDates({ from: '2027-01-01', to: '2027-01-31' });
    for (const payDate of payDates)
      await publishPayRun(connector, [buildPublishedPaySlip(employee)], {
        externalId: payDate,
        payDate,
      });

    const { body: firstPage } = await employee.get('/payslips');
    const { body: lastPage } = await employee.get(`/payslips?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items.map((item) => item.payDate)).toEqual(payDates.slice(1).toReversed());
    expect(lastPage).toMatchObject({ items: [{ payDate: '2027-01-01' }], nextCursor: null });
  });

  it("defaults to a manager's own slips", async ({ connector, employee, manager }) => {
    await publishPayRun(connector, [
      buildPublishedPaySlip(employee),
      buildPublishedPaySlip(manager),
    ]);

    expect(await listPaySlips(manager)).toMatchObject([{ employeeId: manager.id }]);
  });
});

describe('GET /payslips/:id', () => {
  it('returns the slip with its lines', async ({ employee, paySlip }) => {
    const response = await employee.get(`/payslips/${paySlip.id}`);

    expect(response.body).toMatchObject({
      net: '1696.00',
      lines: [{ amount: '1680.00' }, { amount: '300.00' }],
    });
  });

  it('returns 404 for a voided slip', async ({ connector, employee, paySlip }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee, { voided: true })]);

    const response = await employee.get(`/payslips/${paySlip.id}`);

    expect(response.status).toBe(404);
  });
});

describe.for([
  ['the list', (paySlip) => `/payslips?employeeId=${paySlip.employeeId}`],
  ['one slip', (paySlip) => `/payslips/${paySlip.id}`],
])('access to %s', ([, buildPath]) => {
  it('returns 404 to a manager after their employmentEndDate', async ({
    business,
    manager,
    paySlip,
  }) => {
    await publishTestEmployee(business, {
      externalId: manager.externalId,
      employmentEndDate: '2027-03-01',
    });

    const response = await manager.get(buildPath(paySlip));

    expect(response.status).toBe(404);
  });

  it('returns 200 to the employee after their employmentEndDate', async ({
    business,
    employee,
    paySlip,
  }) => {
    await publishTestEmployee(business, {
      externalId: employee.externalId,
      employmentEndDate: '2027-03-01',
    });

    const response = await employee.get(buildPath(paySlip));

    expect(response.status).toBe(200);
  });

  it("audit-logs a manager's read", async ({ api, business, manager, paySlip }) => {
    const response = await manager.get(buildPath(paySlip));

    expect(response.status).toBe(200);
    expect(await listAuditEntries(api, business, 'pay_slip.read')).toMatchObject([
      { actorEmployeeId: manager.id, subjectEmployeeId: paySlip.employeeId },
    ]);
  });

  it("does not audit-log the employee's own read", async ({ api, business, employee, paySlip }) => {
    await employee.get(buildPath(paySlip));

    expect(await listAuditEntries(api, business, 'pay_slip.read')).toEqual([]);
  });
});
