import { listDates } from '@shiftlark/domain/businessDate';
import Papa from 'papaparse';
import { expect } from 'vitest';

import { syncWorkPeriod } from '../../backend/test/support/clockRequests';
import {
  postCorrectionDecision,
  submitCorrection,
} from '../../backend/test/support/correctionRequests';
import { requestAddressChange } from '../../backend/test/support/exportRequests';
import { listItems } from '../../backend/test/support/listItems';
import {
  listShifts,
  listUpcomingShifts,
  publishAvailableShift,
  requestShift,
} from '../../backend/test/support/rosterRequests';
import { createApiClient, requireSuccess } from '../../dev/harness/apiClient';
import { it } from './support/fixtures';
import { importOutbox } from './support/outbox';

const WEEKDAYS = [
  ...listDates({ from: '2027-02-22', to: '2027-02-26' }),
  ...listDates({ from: '2027-03-01', to: '2027-03-05' }),
];

async function runSuccessfully(cli, ...commandArguments) {
  expect(await cli.runCommand(commandArguments)).toMatchObject({ exitCode: 0 });
}

/** Activates with the code that follows `username` on the invitation page. */
async function activateFromInvitation({ api, business, cli }, username) {
  const page = cli.readFile(`invitations/${cli.listFiles('invitations')[0]}`);
  const [, activationCode] = new RegExp(
    `>${username}<.*?Activation code</dt>\\s*<dd[^>]*>([^<]+)`,
    's',
  ).exec(page);
  const { token } = await requireSuccess(
    api.anonymous.post('/auth/activate', {
      businessCode: business.code,
      username,
      activationCode,
      password: 'test-password',
    }),
  );
  return createApiClient(api.url, token);
}

/** Takes a new business from its first files to its first export, and returns the employee. */
async function exportFortnight({ api, business, cli }) {
  cli.writeFile('inbox/employees.csv', [
    'Employee number,First name,Last name,Role,Default break minutes',
    '1001,Priya,Nair,employee,30',
    '1003,Grace,Chen,manager,',
  ]);
  cli.writeFile('inbox/roster.csv', [
    'Employee number,Date,Start,End,Role,Location',
    ...WEEKDAYS.map((date) => `1001,${date},9am,5pm,Barista,Harbour St`),
    '1003,2027-03-06,9am,5pm,Manager,Harbour St',
  ]);
  await runSuccessfully(cli, 'sync');
  await runSuccessfully(cli, 'invite');
  const employee = await activateFromInvitation({ api, business, cli }, '1001');
  const manager = await activateFromInvitation({ api, business, cli }, '1003');

  const shifts = await listShifts(employee, '2027-02-22', '2027-03-07');
  for (const [index, date] of WEEKDAYS.entries())
    await syncWorkPeriod(employee, { date, shiftId: shifts[index].id });
  await postCorrectionDecision(manager, await submitCorrection(employee, { date: '2027-02-22' }));
  await runSuccessfully(cli, 'export', '--from', '2027-02-22', '--to', '2027-03-07');
  return employee;
}

it('exports a fortnight', async ({ api, business, cli }) => {
  await exportFortnight({ api, business, cli });

  expect(importOutbox(cli)).toMatchObject({
    timesheets: [
      { Date: '2027-02-22', Hours: '8.0000' },
      ...WEEKDAYS.slice(1).map((date) => ({ Date: date, Hours: '7.5000' })),
    ],
    'work-periods': WEEKDAYS.map((date) => ({
      Date: date,
      Role: 'Barista',
      Location: 'Harbour St',
    })),
    exceptions: [
      { 'Employee number': '1003', Date: '2027-03-06', Reason: 'Rostered but not clocked' },
    ],
  });
});

it('exports only the difference that a late event makes', async ({ api, business, cli }) => {
  const employee = await exportFortnight({ api, business, cli });
  importOutbox(cli);

  await syncWorkPeriod(employee, {
    date: '2027-03-05',
    start: '18:00',
    end: '20:15',
    capturedOffline: true,
  });
  await runSuccessfully(cli, 'export', '--from', '2027-03-08', '--to', '2027-03-21');

  expect(importOutbox(cli)).toMatchObject({
    timesheets: [{ Date: '2027-03-05', Hours: '2.2500', 'Worked minutes': '585', Revision: '2' }],
    'revised-work-periods': [
      { Start: '2027-03-05T09:00:00+11:00' },
      { Start: '2027-03-05T18:00:00+11:00' },
    ],
    'clock-events': [{ Offline: 'yes' }, { Offline: 'yes' }],
  });
});

it('applies the decisions in a requests file from the outbox', async ({ cli, employee }) => {
  await requestAddressChange(employee);
  await requestShift(employee, await publishAvailableShift(employee));
  await runSuccessfully(cli, 'sync');

  const [detailChange, shiftRequest] = importOutbox(cli).requests;
  const decisions = [
    { ...detailChange, Decision: 'no', Reason: 'Add the postcode' },
    { ...shiftRequest, Decision: 'yes' },
  ];
  cli.writeFile('inbox/requests.csv', Papa.unparse(decisions));
  await runSuccessfully(cli, 'sync');

  expect(await listItems(employee, '/detail-changes')).toMatchObject([
    { status: 'rejected', reason: 'Add the postcode' },
  ]);
  expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'rostered' }]);
  expect(importOutbox(cli)).toEqual({});
});
