import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { OfficeScene, OfficeSceneContext } from './runScene';
import { chooseFileKind, connectToServer, followLink, pressButton, uploadFile } from './steps';

/** Starts after the first days that are due, which makes those days adjustments. */
const LATE_PERIOD_PATH = '/pay-day?from=2027-03-09&to=2027-03-09';
const COLUMN_COUNT_WITHOUT_NOTES = 7;
const ROSTER_HEADER = 'Name,Date,Start,End,Role,Location';
const INVALID_ROSTER = [
  ROSTER_HEADER,
  'Priya Nair,31/2/2027,09:00,17:00,Barista,Harbour St',
  'Tom Okafor,23/6/2027,ten,16:00,Floor,Harbour St',
];
const AMBIGUOUS_ROSTER = [
  ROSTER_HEADER,
  'Priya Nair,22/6/2027,09:00,17:00,Barista,Harbour St',
  'Tom O,23/6/2027,10:00,16:00,Floor,Harbour St',
];
const UNKNOWN_LAYOUT = ['Badge,Known as,Surname,Locker', '2001,Ana,Costa,14', '2002,Wiremu,Tane,9'];

async function syncUnresolvedFiles({ office, page }: OfficeSceneContext): Promise<void> {
  await writeFile(join(office.directory, 'inbox/roster.csv'), AMBIGUOUS_ROSTER.join('\n'));
  await writeFile(join(office.directory, 'inbox/balances.csv'), 'Employee number,Hours\n1001,12');
  await office.syncDirectory();
  await page.reload();
}

async function uploadChangedRoster({ page }: OfficeSceneContext): Promise<void> {
  const text = await readFile(
    new URL('../samples/roster-2027-03-08-2027-03-14.csv', import.meta.url),
    'utf8',
  );
  const lines = text
    .replace('2027-03-11,09:00', '2027-03-11,07:00')
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('1003-2027-03-12'))
    .map((line) => line.split(',').slice(0, COLUMN_COUNT_WITHOUT_NOTES).join());
  await uploadFile(page, 'roster.csv', [
    ...lines,
    'extra,1012,2027-03-13,17:30,22:30,Floor,Harbour St',
  ]);
}

async function sendNewStarters({ page }: OfficeSceneContext): Promise<void> {
  await uploadFile(page, 'employees.csv', ['Staff ID,Name', '2001,Ana Costa', '2002,Wiremu Tane']);
  await pressButton(page, 'Send staff list');
  await page.getByText('2 employees added').waitFor();
  await followLink(page, /^Staff$/);
}

async function exportWithAdjustments({ page }: OfficeSceneContext): Promise<void> {
  await pressButton(page, 'Export for MYOB');
  await page.waitForURL(/exports/);
}

export const OFFICE_SCENES: OfficeScene[] = [
  { name: 'office-setup', start: 'firstRun', expectedText: 'Step 1 of 2' },
  {
    name: 'office-setup-wrong-key',
    start: 'firstRun',
    prepare: ({ page, connection }) =>
      connectToServer(page, { ...connection, connectorKey: 'slk_wrong' }),
    expectedText: 'did not accept',
  },
  {
    name: 'office-setup-business',
    start: 'firstRun',
    prepare: ({ page, connection }) => connectToServer(page, connection),
    expectedText: 'Step 2 of 2',
  },

  { name: 'office-today-empty', start: 'empty', expectedText: 'Start with your staff list' },
  { name: 'office-today', expectedText: 'hours so far' },
  {
    name: 'office-today-failed-files',
    prepare: syncUnresolvedFiles,
    expectedText: 'needs an answer',
  },
  {
    name: 'office-today-offline',
    prepare: async ({ page, stopApi }) => {
      await stopApi();
      await page.reload();
    },
    expectedText: 'could not be reached',
  },

  { name: 'office-files-empty', start: 'empty', path: '/files', expectedText: 'What you can send' },
  {
    name: 'office-files',
    path: '/files',
    prepare: syncUnresolvedFiles,
    expectedText: 'needs an answer',
  },
  {
    name: 'office-file-kind',
    prepare: ({ page }) => uploadFile(page, 'Export (3).csv', UNKNOWN_LAYOUT),
    expectedText: 'What is in it?',
  },
  {
    name: 'office-file-columns',
    prepare: async ({ page }) => {
      await uploadFile(page, 'Export (3).csv', UNKNOWN_LAYOUT);
      await chooseFileKind(page, 'Staff list');
    },
    expectedText: 'column is missing',
  },
  { name: 'office-file-changes', prepare: uploadChangedRoster, expectedText: 'will be told' },
  {
    name: 'office-file-question',
    prepare: ({ page }) => uploadFile(page, 'roster.csv', AMBIGUOUS_ROSTER),
    expectedText: 'Use these answers',
  },
  {
    name: 'office-file-progress',
    prepare: async (context) => {
      await uploadChangedRoster(context);
      // Acts as the lock of a running command until it is stale.
      await mkdir(join(context.office.directory, '.connector.lock'));
      // A 204 cancels the page's refresh.
      await context.page.route('**/jobs/*', (route) => route.fulfill({ status: 204 }));
      await pressButton(context.page, 'Send roster');
    },
    expectedText: 'Working on it',
  },
  {
    name: 'office-file-errors',
    prepare: ({ page }) => uploadFile(page, 'roster.csv', INVALID_ROSTER),
    expectedText: '2 errors to fix',
  },
  {
    name: 'office-file-replacements',
    prepare: async ({ page }) => {
      await uploadFile(page, 'employees.csv', ['Staff ID,Name,Role', '2001,Ana Costa,Lead']);
      await page.getByText('Replace words').click();
      await page.getByLabel('Replacement 1, column').selectOption('Role');
      await page.getByLabel('Replacement 1, in your file').fill('Lead');
      await page.getByLabel('Replacement 1, read as').fill('manager');
    },
    expectedText: 'must be employee or manager',
  },

  {
    name: 'office-requests-empty',
    start: 'empty',
    path: '/requests',
    expectedText: 'Nobody is waiting',
  },
  { name: 'office-requests', path: '/requests', expectedText: 'To put in your roster' },
  {
    name: 'office-request-decline',
    path: '/requests',
    prepare: ({ page }) => pressButton(page, 'Decline'),
    expectedText: 'Reason (optional)',
  },
  {
    name: 'office-request-offline',
    path: '/requests',
    prepare: async ({ page, stopApi }) => {
      await stopApi();
      await pressButton(page, 'Approve');
    },
    expectedText: 'What you entered is kept',
  },

  { name: 'office-pay-day-empty', start: 'empty', path: '/pay-day', expectedText: 'No new hours' },
  {
    name: 'office-pay-day',
    path: '/pay-day?from=2027-03-08&to=2027-03-09',
    prepare: ({ page }) => page.locator('.hours summary', { hasText: 'Grace Chen' }).click(),
    expectedText: 'Ready for payroll',
  },
  { name: 'office-pay-day-unfinished', path: '/pay-day', expectedText: 'runs until' },
  {
    name: 'office-pay-day-invalid',
    path: '/pay-day?from=2027-03-08&to=2027-03-01',
    expectedText: 'not a pay period',
  },
  {
    name: 'office-pay-day-problem',
    prepare: async ({ page }) => {
      await uploadFile(page, 'employees.csv', [
        'Staff ID,Name,Pay group',
        '1001,Priya Nair,Casual',
      ]);
      await pressButton(page, 'Send staff list');
      await page.getByText('0 employees added').waitFor();
      await followLink(page, 'Pay day');
    },
    expectedText: 'Not ready for payroll',
  },
  {
    name: 'office-export',
    path: LATE_PERIOD_PATH,
    prepare: exportWithAdjustments,
    expectedText: 'Download for MYOB',
  },
  {
    name: 'office-export-hours',
    path: LATE_PERIOD_PATH,
    prepare: async (context) => {
      await exportWithAdjustments(context);
      await followLink(context.page, 'See the hours');
    },
    expectedText: 'Everyone',
  },
  {
    name: 'office-export-copy',
    path: LATE_PERIOD_PATH,
    prepare: async (context) => {
      await exportWithAdjustments(context);
      await followLink(context.page, 'Totals');
    },
    expectedText: 'The file to import',
  },
  {
    name: 'office-pay-day-exported',
    path: LATE_PERIOD_PATH,
    prepare: async (context) => {
      await exportWithAdjustments(context);
      await context.page.goto(context.office.origin + LATE_PERIOD_PATH);
    },
    expectedText: 'Earlier exports',
  },

  { name: 'office-staff-empty', start: 'empty', path: '/staff', expectedText: 'No staff yet' },
  {
    name: 'office-staff',
    prepare: sendNewStarters,
    expectedText: 'Not using the app yet',
  },
  {
    name: 'office-invitations',
    prepare: async (context) => {
      await sendNewStarters(context);
      await pressButton(context.page, 'Print invitations');
      await pressButton(context.page, /^Make \d+ invitations/);
    },
    expectedText: 'To print them again',
  },
  { name: 'office-employee', path: '/staff/employee?number=1001', expectedText: 'Lost phone' },
  {
    name: 'office-employee-suspended',
    path: '/staff/employee?number=1001',
    prepare: async ({ page }) => {
      await pressButton(page, 'Suspend');
      await pressButton(page, 'Suspend access');
    },
    expectedText: 'Access is suspended',
  },
  { name: 'office-staff-no-match', path: '/staff?search=zz', expectedText: 'Nobody matches' },

  { name: 'office-settings', path: '/settings', expectedText: 'Your business' },
  {
    name: 'office-settings-invalid',
    path: '/settings',
    prepare: async ({ page }) => {
      await page.getByLabel('Name').fill('');
      await page.getByLabel('Longest paid break').fill('-5');
      await pressButton(page, 'Save settings');
    },
    expectedText: 'Nothing was saved',
  },
  {
    name: 'office-settings-payroll',
    path: '/settings/payroll',
    prepare: ({ page }) => page.getByRole('radio', { name: 'QuickBooks' }).check(),
    expectedText: 'Company create time',
  },
  {
    name: 'office-pay-rules-empty',
    start: 'empty',
    path: '/settings/pay-rules',
    expectedText: 'no pay rules yet',
  },
  { name: 'office-pay-rules', path: '/settings/pay-rules', expectedText: 'Goes to' },
  {
    name: 'office-pay-rules-invalid',
    path: '/settings/pay-rules',
    prepare: async ({ page }) => {
      await page.getByLabel('After this many hours in a week').fill('');
      await pressButton(page, 'Save pay rules');
    },
    expectedText: 'can never apply',
  },
  { name: 'office-answers-empty', path: '/settings/answers', expectedText: 'No answers' },
  {
    name: 'office-answers',
    prepare: async ({ office, page }) => {
      await uploadFile(page, 'roster.csv', AMBIGUOUS_ROSTER);
      await page.getByRole('radio', { name: 'Tom Okafor' }).check();
      await pressButton(page, 'Use these answers');
      await page.getByText('2 shifts would be added').waitFor();
      await page.goto(`${office.origin}/settings/answers`);
    },
    expectedText: 'Remembered answers',
  },
];
