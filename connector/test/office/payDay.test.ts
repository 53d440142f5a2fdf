import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import {
  buildLeaveBlock,
  putLeaveBlocks,
  SERIES,
} from '../../../backend/test/support/leaveRequests';
import { it as officeTest } from '../support/office';
import { buildRulesFile, ORDINARY } from '../support/payroll';

const PERIOD = { from: '2027-03-03', to: '2027-03-09' };

/** The employee has worked 7.5 hours on 8 March. */
const it = officeTest.extend({
  clockEvents: [async ({ employee }, use) => use(await syncWorkPeriod(employee)), { auto: true }],
});

async function getExportFields(office, period = PERIOD) {
  const page = await office.openPage(`/pay-day?${new URLSearchParams(period)}`);
  return { ...period, fingerprint: page.getFieldValue('fingerprint') };
}

async function exportHours(office, period = PERIOD) {
  return office.runJob('/pay-day', await getExportFields(office, period));
}

function listTimesheetFiles(office) {
  return office.listFiles('outbox').filter((name) => name.startsWith('timesheets'));
}

it('shows the hours of the last pay period on Today', async ({ office }) => {
  expect((await office.openPage('/')).text).toContain(
    'Pay period 3 – 9 March 2027 7.50 hours ready',
  );
});

it('shows the next pay period on Today after an export', async ({ office }) => {
  await exportHours(office);

  expect((await office.openPage('/')).text).toContain(
    'Pay period 10 – 16 March 2027 0.00 hours so far',
  );
});

officeTest('opens on the current pay period when the last one has no hours', async ({ office }) => {
  expect((await office.openPage('/pay-day')).text).toContain('10 – 16 March 2027');
});

it("previews each day's times and break", async ({ office }) => {
  expect((await office.openPage('/pay-day')).text).toContain(
    'Mon 8 March 9:00 am – 5:00 pm · 30 min default break',
  );
});

it('shows the hours again, and exports none, when they changed after the preview', async ({
  office,
  colleague,
}) => {
  const fields = await getExportFields(office);
  await syncWorkPeriod(colleague);

  const page = await office.runJob('/pay-day', fields);

  expect(page.text).toMatch(/The hours have changed since you looked.*15\.50 hours/);
  expect(listTimesheetFiles(office)).toEqual([]);
});

it.for([
  ['a double click', Array(2).fill(randomUUID())],
  ['two tabs', [randomUUID(), randomUUID()]],
])('exports once for %s', async ([, jobIds], { office }) => {
  const fields = await getExportFields(office);

  await Promise.all(jobIds.map((jobId) => office.runJob('/pay-day', { ...fields, jobId })));

  expect(listTimesheetFiles(office)).toHaveLength(1);
});

it("lists each employee's hours in an earlier export", async ({ office }) => {
  const { path } = await exportHours(office);

  expect((await office.openPage(`${path}/hours`)).text).toMatch(
    /Priya Nair Employee \S+ 7\.50 Mon 8 March/,
  );
});

it('lists an excluded day before the period', async ({ office, colleague }) => {
  await syncWorkPeriod(colleague, { start: '05:00', end: '23:00' });

  const page = await office.openPage('/pay-day?from=2027-03-10&to=2027-03-16');

  expect(page.text).toContain('1 day is not included until checked in the app');
});

it('names every download after the first as a copy', async ({ office }) => {
  const { path } = await exportHours(office);
  const getDisposition = async () =>
    (await office.fetchPath(path, new URLSearchParams({ prefix: 'timesheets' }))).headers.get(
      'content-disposition',
    );

  expect(await getDisposition()).toContain('filename="timesheets-2027-03-10');
  expect(await getDisposition()).toContain('filename="COPY-timesheets-2027-03-10');
});

describe('another export consumer', () => {
  function registerOtherConsumer(connector) {
    return connector.put('/connector/export-consumer', { id: randomUUID(), name: 'Old computer' });
  }

  it('is reported on Pay day', async ({ office, connector }) => {
    await registerOtherConsumer(connector);

    expect((await office.openPage('/pay-day')).text).toContain('Old computer receives them');
  });

  it('can be replaced', async ({ office, connector }) => {
    await registerOtherConsumer(connector);

    const page = await office.submitForm('/pay-day/consumer');

    expect(page.text).toContain('Ready for payroll 7.50 hours');
  });
});

describe('an adjustment', () => {
  const LATER_PERIOD = { from: '2027-03-09', to: '2027-03-09' };

  function writePayRules(office) {
    office.writeFile('pay-rules.json', JSON.stringify(buildRulesFile({ categories: [ORDINARY] })));
  }

  function exportLateDay(office) {
    writePayRules(office);
    return exportHours(office, LATER_PERIOD);
  }

  it('has its hours stated before the export', async ({ office }) => {
    writePayRules(office);

    const { text } = await office.openPage(`/pay-day?${new URLSearchParams(LATER_PERIOD)}`);

    expect(text).toContain('The total includes 7.50 hours in 1 adjustment');
  });

  it.for(['/', '/pay-day'])('is listed on %s', async (path, { office }) => {
    await exportLateDay(office);

    expect((await office.openPage(path)).text).toContain('1 adjustment to enter by hand');
  });

  it('is omitted once it is marked as entered', async ({ office }) => {
    await exportLateDay(office);

    await office.markAsEntered('/pay-day');

    expect((await office.openPage('/')).text).not.toContain('adjustment');
  });
});

it('shows part-day leave on each of its weekdays', async ({ office, connector, employee }) => {
  const leave = { ...SERIES, kind: 'leave', start: '2027-03-08', end: '2027-03-14' };
  await putLeaveBlocks(connector, [buildLeaveBlock(employee, leave)]);

  const { text } = await office.openPage('/pay-day?from=2027-03-08&to=2027-03-14');

  expect(text.match(/Uni, 1:00\spm\s–\s6:00\spm/g)).toHaveLength(2);
});
