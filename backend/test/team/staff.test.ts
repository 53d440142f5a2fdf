import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { listAuditEntries } from '../support/auditEntries';
import { postActivation } from '../support/employeeRequests';
import { it } from '../support/fixtures';

const FORMER_EMPLOYEE = {
  externalId: 'X-9',
  firstName: 'Ben',
  lastName: 'Taufa',
  employmentEndDate: '2027-03-09',
};
const SEARCHED_EMPLOYEES = [
  { externalId: 'X-1042', firstName: 'Zoë', lastName: "O'Brien" },
  { externalId: 'X_7', firstName: '하나', lastName: '김' },
  { externalId: 'X-8', firstName: 'Thảo', lastName: 'Đặng' },
  FORMER_EMPLOYEE,
];

function publishEmployees(connector, employees) {
  return requireSuccess(connector.put('/connector/employees', { employees }));
}

async function listFirstNames(manager, search = '') {
  const { items } = await requireSuccess(manager.get(`/staff?${new URLSearchParams({ search })}`));
  return items.map((member) => member.firstName);
}

function issueCode(caller, employee) {
  return caller.post(`/staff/${employee.id}/activation-codes`, {});
}

describe('GET /staff', () => {
  it('lists current employees by name, ignoring case', async ({ manager, connector }) => {
    await publishEmployees(connector, [
      { externalId: 'X-1', firstName: 'Tom', lastName: 'Okafor' },
      { externalId: 'X-2', firstName: 'aisha', lastName: '' },
      FORMER_EMPLOYEE,
    ]);

    expect(await listFirstNames(manager)).toEqual(['aisha', 'Grace', 'Tom']);
  });

  it.for([
    ['AU', ['Åsa', 'Élodie', 'Grace', 'Zoe']],
    ['SE', ['Élodie', 'Grace', 'Zoe', 'Åsa']],
  ])(
    'sorts by the alphabet of %s',
    async ([countryCode, expectedNames], { manager, connector }) => {
      await connector.patch('/connector/business', { countryCode });
      await publishEmployees(
        connector,
        ['Zoe', 'Åsa', 'Élodie'].map((firstName) => ({
          externalId: firstName,
          firstName,
          lastName: '',
        })),
      );

      expect(await listFirstNames(manager)).toEqual(expectedNames);
    },
  );

  it('lists each of 60 employees with one name once over two pages', async ({
    manager,
    connector,
  }) => {
    await publishEmployees(
      connector,
      Array.from({ length: 60 }, (_, index) => ({
        externalId: `X-${index}`,
        firstName: 'Sam',
        lastName: '',
      })),
    );

    const firstPage = await requireSuccess(manager.get('/staff'));
    const secondPage = await requireSuccess(manager.get(`/staff?cursor=${firstPage.nextCursor}`));

    const ids = [...firstPage.items, ...secondPage.items].map((member) => member.id);
    expect(ids).toHaveLength(61);
    expect(new Set(ids).size).toBe(61);
    expect(secondPage.nextCursor).toBeNull();
  });

  it.for([
    ['BRIEN zo', ['Zoë']],
    ['zoe o’brien', ['Zoë']],
    ['x-104', ['Zoë']],
    ['김', ['하나']],
    ['dang', ['Thảo']],
    ['ĐẶNG', ['Thảo']],
    ['taufa', ['Ben']],
    ['_', ['하나']],
    ['%', []],
    ['\\', []],
  ])('searching for %s finds %j', async ([search, expectedNames], { manager, connector }) => {
    await publishEmployees(connector, SEARCHED_EMPLOYEES);

    expect(await listFirstNames(manager, search)).toEqual(expectedNames);
  });

  it.for(['search=%00', 'cursor=x'])('returns 400 to %s', async (query, { manager }) => {
    expect(await manager.get(`/staff?${query}`)).toMatchObject({ status: 400 });
  });
});

describe('GET /staff/{id}', () => {
  it('returns the phone number and the emergency contact', async ({ business, manager }) => {
    const contacts = {
      phone: '+61491570156',
      emergencyName: 'Anil Nair',
      emergencyPhone: '+61491570157',
    };
    const { id } = await createTestEmployee(business, contacts);

    expect(await requireSuccess(manager.get(`/staff/${id}`))).toMatchObject(contacts);
  });

  it('returns no address, e-mail address or bank details', async ({ manager, employee }) => {
    expect(await requireSuccess(manager.get(`/staff/${employee.id}`))).toEqual({
      id: employee.id,
      externalId: employee.externalId,
      isSuspended: false,
      role: 'employee',
      firstName: 'Priya',
      lastName: 'Nair',
      locations: [],
      managedLocations: [],
      phone: null,
      emergencyName: null,
      emergencyPhone: null,
      defaultBreakMinutes: 30,
      employmentEndDate: null,
      activatedAt: '2027-03-10T07:00:00.000Z',
    });
  });
});

describe('POST /staff/{id}/activation-codes', () => {
  it('issues a code that activates the account', async ({ manager, employee }) => {
    const { activationCode } = await requireSuccess(issueCode(manager, employee));

    const response = await postActivation(employee, activationCode);

    expect(response.status).toBe(200);
  });

  it('writes an audit entry that references the manager', async ({
    api,
    business,
    manager,
    employee,
  }) => {
    await issueCode(manager, employee);

    expect(await listAuditEntries(api, business, 'activation_code.issued')).toContainEqual(
      expect.objectContaining({ actorEmployeeId: manager.id, subjectEmployeeId: employee.id }),
    );
  });

  it('returns 403 for a manager’s account', async ({ business, manager }) => {
    const otherManager = await createTestEmployee(business, { role: 'manager' });

    expect(await issueCode(manager, otherManager)).toMatchObject({ status: 403 });
  });
});
