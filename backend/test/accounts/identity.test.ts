import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { activateEmployee } from '../../../dev/harness/accounts';
import { createApiClient, requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { employees } from '../../src/models/employees';
import { syncWorkPeriod } from '../support/clockRequests';
import { exportRecords } from '../support/exportRequests';
import { it as baseIt } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { buildPublishedPaySlip, listPaySlips, publishPayRun } from '../support/payRequests';

const PRIYA = { externalId: '1001', firstName: 'Priya', lastName: 'Nair' };
const TOM = { externalId: '1002', firstName: 'Tom', lastName: 'Okafor' };
const NEW_PERSON = { ...TOM, externalId: '1001', identity: 'new_person' };
const RENUMBERED_PRIYA = { ...PRIYA, externalId: '2001', previousExternalId: '1001' };

const it = baseIt.extend({
  priya: [
    async ({ business }, use) => use(await createTestEmployee(business, PRIYA)),
    { auto: true },
  ],
  putEmployees: ({ connector }, use) =>
    use((...rows) => connector.put('/connector/employees', { employees: rows })),
  listEmployees: ({ connector }, use) => use(() => listItems(connector, '/connector/employees')),
});

describe("a number that arrives with another person's name", () => {
  it('is rejected without an identity', async ({ putEmployees }) => {
    const response = await putEmployees({ ...TOM, externalId: '1001' });

    expect(response.body.message).toBe(
      'employees[0].identity: must be same_person or new_person, because 1001 belongs to Priya Nair and the row has Tom Okafor',
    );
  });

  it('renames the account for same_person', async ({ priya, putEmployees }) => {
    await putEmployees({ ...PRIYA, firstName: 'Pia', identity: 'same_person' });

    expect(await priya.get('/me')).toMatchObject({
      body: { externalId: '1001', firstName: 'Pia' },
    });
  });

  it.for(['Priya', 'Pia'])(
    'is accepted as %s after an accepted detail change',
    async (firstName, { connector, priya, putEmployees }) => {
      const { id } = await requireSuccess(
        priya.post('/detail-changes', { fields: { firstName: 'Pia' } }),
      );
      await requireSuccess(
        connector.post(`/connector/detail-changes/${id}/decision`, { status: 'accepted' }),
      );

      expect(await putEmployees({ ...PRIYA, firstName })).toMatchObject({ status: 200 });
    },
  );
});

describe('new_person', () => {
  it('adds an account and ends the old one, once', async ({
    priya,
    putEmployees,
    listEmployees,
  }) => {
    await putEmployees(NEW_PERSON);
    await putEmployees(NEW_PERSON);

    expect(await listEmployees()).toMatchObject([
      { externalId: '1001', firstName: 'Tom', activatedAt: null },
      { id: priya.id, externalId: '1001-former', employmentEndDate: '2027-03-09' },
    ]);
  });

  it('shows each person only their own pay slips', async ({
    business,
    connector,
    priya,
    putEmployees,
  }) => {
    await publishPayRun(connector, [buildPublishedPaySlip(PRIYA)]);
    await putEmployees(NEW_PERSON);
    await publishPayRun(connector, [buildPublishedPaySlip(NEW_PERSON)], {
      externalId: 'R2',
      payDate: '2027-03-10',
    });

    const tom = await activateEmployee(business, '1001', 'toms-password');

    expect(await listPaySlips(priya)).toMatchObject([{ payDate: '2027-03-03' }]);
    expect(await listPaySlips(tom)).toMatchObject([{ payDate: '2027-03-10' }]);
  });

  it("is rejected while an unacknowledged batch has the number's hours", async ({
    connector,
    priya,
    putEmployees,
  }) => {
    await syncWorkPeriod(priya);
    await requireSuccess(connector.post('/connector/exports', { timesheetEndDate: '2027-03-09' }));

    const response = await putEmployees(NEW_PERSON);

    expect(response.body.message).toContain('has hours of Priya Nair in an unfinished export');
  });

  it('signs the former holder in to her own account with the old number', async ({
    api,
    business,
    priya,
    putEmployees,
  }) => {
    await putEmployees(NEW_PERSON);
    await activateEmployee(business, '1001', 'toms-password');

    const { body } = await api.anonymous.post('/auth/sign-in', priya.credentials);

    expect(await createApiClient(api.url, body.token).get('/me')).toMatchObject({
      body: { id: priya.id },
    });
  });

  it('gives each holder of a number their own ledger key', async ({
    api,
    business,
    putEmployees,
  }) => {
    await putEmployees(NEW_PERSON);
    await putEmployees({ ...NEW_PERSON, firstName: 'Mei', lastName: 'Lin' });

    const rows = await api.database
      .select()
      .from(employees)
      .where(eq(employees.businessId, business.id))
      .orderBy(employees.firstName);

    expect(rows).toMatchObject([
      { firstName: 'Mei', externalId: '1001', ledgerKey: '1001#3' },
      { firstName: 'Priya', externalId: '1001-former', ledgerKey: '1001' },
      { firstName: 'Tom', externalId: '1001-former#2', ledgerKey: '1001#2' },
    ]);
  });

  it('lists both accounts in a dry run', async ({ connector }) => {
    const response = await connector.put('/connector/employees?dryRun=true', {
      employees: [NEW_PERSON],
    });

    expect(response.body.changes).toMatchObject([
      { outcome: 'changed', rowIndex: null, before: PRIYA, after: { externalId: '1001-former' } },
      { outcome: 'added', rowIndex: 0, before: null, after: { firstName: 'Tom' } },
    ]);
  });
});

describe('previousExternalId', () => {
  it('renumbers the account, which stays signed in', async ({ priya, putEmployees }) => {
    await putEmployees(RENUMBERED_PRIYA);

    expect(await priya.get('/me')).toMatchObject({ body: { externalId: '2001' } });
  });

  it('exports earlier hours under the new number', async ({ connector, priya, putEmployees }) => {
    await syncWorkPeriod(priya);

    await putEmployees(RENUMBERED_PRIYA);

    expect(await exportRecords(connector, 'timesheets')).toMatchObject([
      { employeeExternalId: '2001', deltaMinutes: 480 },
    ]);
  });

  it('exports the hours of an account that had released its number', async ({
    connector,
    priya,
    putEmployees,
  }) => {
    await syncWorkPeriod(priya);
    await putEmployees(NEW_PERSON);

    await putEmployees({ ...RENUMBERED_PRIYA, previousExternalId: '1001-former' });

    expect(await exportRecords(connector, 'timesheets')).toMatchObject([
      { employeeExternalId: '2001', deltaMinutes: 480 },
    ]);
  });

  it('applies once, though another person has taken the previous number', async ({
    putEmployees,
  }) => {
    const rows = [RENUMBERED_PRIYA, { ...TOM, externalId: '1001' }];
    await putEmployees(...rows);

    expect(await putEmployees(...rows)).toMatchObject({ body: { unchangedCount: 2 } });
  });

  it('swaps two numbers', async ({ priya, putEmployees }) => {
    await putEmployees(TOM);

    await putEmployees(
      { ...PRIYA, externalId: '1002', previousExternalId: '1001' },
      { ...TOM, externalId: '1001', previousExternalId: '1002' },
    );

    expect(await priya.get('/me')).toMatchObject({
      body: { externalId: '1002', firstName: 'Priya' },
    });
  });

  it.for([
    ['an unknown number', { previousExternalId: '9999' }, 'previousExternalId'],
    ["another person's number", { previousExternalId: '1002' }, 'identity'],
    ['a new number that has an account', { externalId: '1002' }, 'externalId'],
  ])('rejects %s', async ([, overrides, field], { putEmployees }) => {
    await putEmployees(TOM);

    const response = await putEmployees({ ...RENUMBERED_PRIYA, ...overrides });

    expect(response.body.details).toMatchObject([{ path: ['employees', 0, field] }]);
  });

  it('rejects two rows with one previous number', async ({ putEmployees }) => {
    const response = await putEmployees(RENUMBERED_PRIYA, {
      ...RENUMBERED_PRIYA,
      externalId: '2002',
    });

    expect(response.body.details[0].message).toBe('is given for more than one employee');
  });
});
