import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { buildLeaveBlock, LEAVE_WEEK, publishLeaveBlocks } from '../support/leaveRequests';
import {
  buildUpcomingShift,
  publishShifts,
  publishUpcomingShift,
  UPCOMING_DATE,
} from '../support/rosterRequests';

function previewShifts(connector, shifts, query = '') {
  const replaceRange = { from: UPCOMING_DATE, to: UPCOMING_DATE };
  return requireSuccess(
    connector.put(`/connector/shifts?dryRun=true${query}`, { shifts, replaceRange }),
  );
}

describe('a dry run', () => {
  it('lists a reassignment with both employees', async ({ connector, employee, colleague }) => {
    await publishUpcomingShift(connector, employee);

    const { changes } = await previewShifts(connector, [buildUpcomingShift(colleague)]);

    expect(changes).toMatchObject([
      {
        outcome: 'changed',
        rowIndex: 0,
        before: { employeeExternalId: employee.externalId },
        after: { employeeExternalId: colleague.externalId },
        notifiedEmployeeExternalIds: [employee.externalId, colleague.externalId],
      },
    ]);
  });

  it('lists no unchanged shift', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    expect((await previewShifts(connector, [buildUpcomingShift(employee)])).changes).toEqual([]);
  });

  it('lists only the requested outcome', async ({ connector, employee, colleague }) => {
    await publishUpcomingShift(connector, employee);
    const rows = [buildUpcomingShift(colleague, { externalId: 'S2', role: 'Floor' })];

    const { changes } = await previewShifts(connector, rows, '&outcome=cancelled');

    expect(changes).toMatchObject([{ outcome: 'cancelled', rowIndex: null, after: null }]);
  });

  it('lists who would be notified of an available shift', async ({ connector, employee }) => {
    const { changes } = await previewShifts(connector, [buildUpcomingShift(null)]);

    expect(changes).toMatchObject([{ notifiedEmployeeExternalIds: [employee.externalId] }]);
  });

  it('lists cancelled leave', async ({ connector, employee }) => {
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);

    const { body } = await connector.put('/connector/leave-blocks?dryRun=true', {
      leaveBlocks: [],
      replaceRange: LEAVE_WEEK,
    });

    expect(body.changes).toMatchObject([
      {
        outcome: 'cancelled',
        before: { type: 'Annual leave' },
        notifiedEmployeeExternalIds: [employee.externalId],
      },
    ]);
  });
});

describe('warnings', () => {
  it('report a row that overlaps a stored shift at another location', async ({
    connector,
    employee,
  }) => {
    await publishUpcomingShift(connector, employee);

    const { warnings } = await publishUpcomingShift(connector, employee, {
      externalId: 'S2',
      location: 'Pier',
    });

    expect(warnings).toMatchObject([{ rowIndex: 0, code: 'shift_overlap' }]);
  });

  it('report two overlapping rows once', async ({ connector, employee }) => {
    const rows = ['S1', 'S2'].map((externalId) => buildUpcomingShift(employee, { externalId }));

    expect((await publishShifts(connector, rows)).warnings).toHaveLength(1);
  });

  it('report a row after employmentEndDate', async ({ business, connector }) => {
    const employee = await createTestEmployee(business, { employmentEndDate: '2027-03-10' });

    const { warnings } = await publishUpcomingShift(connector, employee);

    expect(warnings).toMatchObject([{ rowIndex: 0, code: 'employment_ended' }]);
  });
});

it.for([
  ['2027-03-10', ['employment_ended']],
  ['2027-03-11', []],
])(
  'publishing employmentEndDate %s for an employee with a shift on 11 March warns of %j',
  async ([employmentEndDate, expectedCodes], { connector, employee }) => {
    await publishUpcomingShift(connector, employee);
    const row = { externalId: employee.externalId, firstName: 'Priya', lastName: 'Nair' };

    const { warnings = [] } = await requireSuccess(
      connector.put('/connector/employees', { employees: [{ ...row, employmentEndDate }] }),
    );

    expect(warnings.map(({ code }) => code)).toEqual(expectedCodes);
  },
);
