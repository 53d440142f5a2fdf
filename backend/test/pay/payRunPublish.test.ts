import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { it, TEST_NOW } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';
import {
  buildPayRun,
  buildPublishedPaySlip,
  listPaySlips,
  publishPayRun,
} from '../support/payRequests';

const PAY_RUN_PATH = '/connector/pay-runs/R1';
const AMENDED_TOTALS = { tax: '260.00', net: '1700.00' };

describe('publishing a pay run', () => {
  it('stores a slip that has only the required fields', async ({ connector, employee }) => {
    const counts = await publishPayRun(connector, [buildPublishedPaySlip(employee)]);

    expect(counts).toEqual({
      addedCount: 1,
      changedCount: 0,
      unchangedCount: 0,
      cancelledCount: 0,
    });
    expect(await listPaySlips(employee)).toMatchObject([
      {
        payDate: '2027-03-03',
        gross: '1980.00',
        net: '1696.00',
        amendedAt: null,
        lines: [{ category: 'earning', label: 'Ordinary hours' }, { label: 'Saturday' }],
      },
    ]);
  });

  it.for([
    { label: 'Not recomputed', units: '7.6', rate: '39.3036', amount: '298.71' },
    { label: 'Negative', amount: '-120.00' },
    { label: '야간 수당 <b>&"', units: null, rate: null, amount: '1.00' },
    { label: 'Union fees', category: 'deduction', amount: '20.00', yearToDate: '340.00' },
  ])('returns the line $label as published', async (line, { connector, employee }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee, { lines: [line] })]);

    expect(await listPaySlips(employee)).toMatchObject([{ lines: [line] }]);
  });

  it('checks and stores totals that a float cannot represent', async ({ connector, employee }) => {
    const totals = {
      gross: '900719925474099.30',
      tax: '0.10',
      deductions: '0.19',
      net: '900719925474099.01',
    };

    await publishPayRun(connector, [buildPublishedPaySlip(employee, totals)]);

    expect(await listPaySlips(employee)).toMatchObject([totals]);
  });

  it('sends payroll_complete without figures', async ({ api, connector, employee }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee)]);

    const [paySlip] = await listPaySlips(employee);
    expect(await listStoredNotifications(api, employee, 'payroll_complete')).toMatchObject([
      {
        title: 'Your pay slip is ready',
        body: 'Pay period ending Sun 28 February',
        target: { kind: 'pay_slip', paySlipId: paySlip.id },
      },
    ]);
  });

  it('writes nothing in a dry run', async ({ api, connector, employee }) => {
    const payRun = buildPayRun([buildPublishedPaySlip(employee)]);

    const response = await connector.put(`${PAY_RUN_PATH}?dryRun=true`, payRun);

    expect(response.body.addedCount).toBe(1);
    expect(await listPaySlips(employee)).toEqual([]);
    expect(await listStoredNotifications(api, employee, 'payroll_complete')).toEqual([]);
  });

  it('stores one slip for two concurrent requests', async ({ connector, employee }) => {
    const paySlips = [buildPublishedPaySlip(employee)];

    await Promise.all([publishPayRun(connector, paySlips), publishPayRun(connector, paySlips)]);

    expect(await listPaySlips(employee)).toMatchObject([{ amendedAt: null }]);
  });

  it('keeps the bankLast4 of the first publish', async ({ business, connector, employee }) => {
    await publishTestEmployee(business, { externalId: employee.externalId, bankLast4: '4821' });
    await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
    await publishTestEmployee(business, { externalId: employee.externalId, bankLast4: '0007' });

    await publishPayRun(connector, [buildPublishedPaySlip(employee, AMENDED_TOTALS)]);

    expect(await listPaySlips(employee)).toMatchObject([{ bankLast4: '4821' }]);
  });

  it('stores no bankLast4 for a payDate over 7 days ago', async ({
    business,
    connector,
    employee,
  }) => {
    await publishTestEmployee(business, { externalId: employee.externalId, bankLast4: '4821' });

    await publishPayRun(connector, [buildPublishedPaySlip(employee)], { payDate: '2027-03-02' });

    expect(await listPaySlips(employee)).toMatchObject([{ bankLast4: null }]);
  });
});

describe('an invalid pay run', () => {
  it('stores nothing and reports the employee when a net is off by a cent', async ({
    connector,
    employee,
    colleague,
  }) => {
    const paySlips = [
      buildPublishedPaySlip(employee),
      buildPublishedPaySlip(colleague, { net: '1696.01' }),
    ];

    const response = await connector.put(PAY_RUN_PATH, buildPayRun(paySlips));

    expect(response.status).toBe(400);
    expect(response.body.message).toBe(
      `paySlips[1].net: net (1696.01) of employee ${colleague.externalId} must equal gross (1980.00) - tax (264.00) - deductions (20.00) = 1696`,
    );
    expect(await listPaySlips(employee)).toEqual([]);
  });

  it.for([1980, '1,980.00', '1.98e3', 'NaN', '', null])(
    'rejects the gross %j',
    async (gross, { connector, employee }) => {
      const response = await connector.put(
        PAY_RUN_PATH,
        buildPayRun([buildPublishedPaySlip(employee, { gross })]),
      );

      expect(response).toMatchObject({
        status: 400,
        body: { details: [{ path: ['paySlips', 0, 'gross'] }] },
      });
    },
  );

  it('stores nothing when an employee is unknown', async ({ connector, employee }) => {
    const paySlips = [
      buildPublishedPaySlip(employee),
      buildPublishedPaySlip({ externalId: '9999' }),
    ];

    const response = await connector.put(PAY_RUN_PATH, buildPayRun(paySlips));

    expect(response.body.details).toMatchObject([
      { path: ['paySlips', 1, 'employeeExternalId'], value: '9999' },
    ]);
    expect(await listPaySlips(employee)).toEqual([]);
  });

  it('rejects a repeated employee', async ({ connector, employee }) => {
    const paySlip = buildPublishedPaySlip(employee);

    const response = await connector.put(PAY_RUN_PATH, buildPayRun([paySlip, paySlip]));

    expect(response.body.details).toMatchObject([
      { path: ['paySlips', 1, 'employeeExternalId'], message: 'repeats paySlips[0]' },
    ]);
  });

  it('rejects a periodEnd before periodStart', async ({ connector }) => {
    const response = await connector.put(
      PAY_RUN_PATH,
      buildPayRun([], { periodEnd: '2027-02-14' }),
    );

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: ['periodEnd'] }] } });
  });
});

describe('republishing a pay run', () => {
  it('marks only the changed slip as amended', async ({ connector, employee, colleague }) => {
    const colleagueSlip = buildPublishedPaySlip(colleague);
    await publishPayRun(connector, [buildPublishedPaySlip(employee), colleagueSlip]);

    const counts = await publishPayRun(connector, [
      buildPublishedPaySlip(employee, AMENDED_TOTALS),
      colleagueSlip,
    ]);

    expect(counts).toMatchObject({ changedCount: 1, unchangedCount: 1 });
    expect(await listPaySlips(employee)).toMatchObject([{ net: '1700.00', amendedAt: TEST_NOW }]);
    expect(await listPaySlips(colleague)).toMatchObject([{ amendedAt: null }]);
  });

  it('notifies only the employee whose slip changed', async ({
    api,
    connector,
    employee,
    colleague,
  }) => {
    const colleagueSlip = buildPublishedPaySlip(colleague);
    await publishPayRun(connector, [buildPublishedPaySlip(employee), colleagueSlip]);

    await publishPayRun(connector, [
      buildPublishedPaySlip(employee, AMENDED_TOTALS),
      colleagueSlip,
    ]);

    expect(await listStoredNotifications(api, employee, 'payroll_complete')).toHaveLength(2);
    expect(await listStoredNotifications(api, colleague, 'payroll_complete')).toHaveLength(1);
  });

  it('amends a slip when only a line label changes', async ({ connector, employee }) => {
    const paySlip = buildPublishedPaySlip(employee);
    await publishPayRun(connector, [paySlip]);
    const lines = paySlip.lines.with(1, { ...paySlip.lines[1], label: 'Sunday' });

    const counts = await publishPayRun(connector, [{ ...paySlip, lines }]);

    expect(counts.changedCount).toBe(1);
  });

  it('ignores trailing zeros and line order', async ({ connector, employee }) => {
    const paySlip = buildPublishedPaySlip(employee);
    await publishPayRun(connector, [paySlip]);

    const counts = await publishPayRun(connector, [
      { ...paySlip, gross: '1980', lines: paySlip.lines.toReversed() },
    ]);

    expect(counts.unchangedCount).toBe(1);
  });

  it('keeps a slip that is not listed', async ({ connector, employee }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee)]);

    await publishPayRun(connector, []);

    expect(await listPaySlips(employee)).toHaveLength(1);
  });

  it('keeps yearToDate when it is omitted', async ({ connector, employee }) => {
    await publishPayRun(connector, [
      buildPublishedPaySlip(employee, { yearToDate: { gross: '33660.00' } }),
    ]);

    await publishPayRun(connector, [buildPublishedPaySlip(employee, AMENDED_TOTALS)]);

    expect(await listPaySlips(employee)).toMatchObject([{ yearToDate: { gross: '33660.00' } }]);
  });

  it('lists an amended slip in a dry run', async ({ connector, employee }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
    const payRun = buildPayRun([buildPublishedPaySlip(employee, AMENDED_TOTALS)]);

    const { body } = await connector.put(`${PAY_RUN_PATH}?dryRun=true`, payRun);

    expect(body.changes).toMatchObject([
      {
        before: { net: '1696.00' },
        after: { net: '1700.00' },
        notifiedEmployeeExternalIds: [employee.externalId],
      },
    ]);
  });

  it('removes a slip with voided true', async ({ connector, employee }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(employee)]);

    const counts = await publishPayRun(connector, [
      buildPublishedPaySlip(employee, { voided: true }),
    ]);

    expect(counts.cancelledCount).toBe(1);
    expect(await listPaySlips(employee)).toEqual([]);
  });

  it.for([
    [undefined, 0],
    [false, 1],
  ])(
    'after a void, voided %s leaves %i slips',
    async ([voided, expectedCount], { connector, employee }) => {
      await publishPayRun(connector, [buildPublishedPaySlip(employee)]);
      await publishPayRun(connector, [buildPublishedPaySlip(employee, { voided: true })]);

      await publishPayRun(connector, [buildPublishedPaySlip(employee, { voided })]);

      expect(await listPaySlips(employee)).toHaveLength(expectedCount);
    },
  );
});
