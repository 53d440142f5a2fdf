import { expect } from 'vitest';

import { itWithEmployee as it } from '../support/fixtures';
import { buildPayFile } from '../support/payFiles';

async function previewSecondFile(cli, fileName, firstFile, secondFile) {
  await cli.syncFile(fileName, firstFile);
  const { details } = await cli.syncFile(fileName, secondFile, '--dry-run');
  // The dry run's heading precedes the file's summary.
  return details.slice(1);
}

it('lists new employees and the details that would change', async ({ cli }) => {
  const header = 'Employee number,Name,Address,Default break minutes';

  const details = await previewSecondFile(
    cli,
    'employees.csv',
    [header, '1001,Priya Nair,1 High St,30'],
    [header, '1001,Priya Nair,1 High St,45', '1002,Tom Okafor,,30'],
  );

  expect(details).toEqual([
    'Changed: Priya Nair (1001), Default break minutes: 45 (was Default break minutes: 30)',
    'Added: Tom Okafor (1002), Role: employee, Default break minutes: 30',
  ]);
});

it('lists a changed balance with its type', async ({ cli }) => {
  const header = 'Employee number,Type,Hours,As of';

  const details = await previewSecondFile(
    cli,
    'balances.csv',
    [header, '1001,Annual,76,7/3/27'],
    [header, '1001,Annual,38,7/3/27'],
  );

  expect(details).toEqual([
    'Changed: Priya Nair (1001), Annual, 38 hours (was 76 hours), as of 7 Mar 2027',
  ]);
});

it('lists changed and removed work sites by location', async ({ cli }) => {
  const header = 'Location,Latitude,Longitude,Radius metres,Removed';

  const details = await previewSecondFile(
    cli,
    'sites.csv',
    [header, 'Quay,-33.8587,151.2086,100,', 'Wharf,-33.8671,151.2017,80,'],
    [header, 'Quay,-33.8587,151.2086,150,', 'Wharf,-33.8671,151.2017,80,yes'],
  );

  expect(details).toEqual([
    'Changed: Quay, at -33.8587, 151.2086, radius 150 m (was radius 100 m)',
    'Cancelled: Wharf, at -33.8671, 151.2017, radius 80 m',
  ]);
});

it('lists an amended pay slip with its totals', async ({ cli }) => {
  const header = 'Pay run ID,Gross,Tax,Net';

  const details = await previewSecondFile(
    cli,
    'payslips.csv',
    buildPayFile(['R1,300,20,280'], header),
    buildPayFile(['R1,300,30,270'], header),
  );

  expect(details).toEqual([
    'Changed: Priya Nair (1001), paid 10 Mar 2027, gross 300.00, net 270.00 (was net 280.00)',
    '1 employee would be notified.',
  ]);
});
