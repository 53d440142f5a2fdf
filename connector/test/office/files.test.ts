import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { lockDirectory } from '../../src/directory/lock';
import { listEmployees } from '../support/employeeFiles';
import { it } from '../support/office';
import { listRosteredShifts } from '../support/rosterFiles';

const STAFF_LIST = 'Staff ID,Name\n1,Jo Li';
const UNKNOWN_NAME_ROSTER = 'Name,Date,Start,End\nPriya N,2027-03-11,09:00,17:00';

function getQuestionId(page) {
  return /type="radio"\s+name="([^"]+)"/.exec(page.html)[1];
}

async function syncFile(office, name, content) {
  office.writeFile(`inbox/${name}`, content);
  await office.syncDirectory();
}

describe('an upload', () => {
  it('publishes nothing until it is sent', async ({ office, connector }) => {
    const page = await office.uploadFile('employees.csv', STAFF_LIST);

    expect(page.text).toContain('1 employee would be added');
    expect(await listEmployees(connector)).toEqual([]);
  });

  it.for([
    ['a workbook', 'staff.xlsx', 1, 'This is a workbook'],
    ['a file over 20 MB', 'staff.csv', 20 * 1024 * 1024 + 1, 'The file is over 20 MB'],
  ])('is rejected when it is %s', async ([, name, size, message], { office }) => {
    expect((await office.uploadFile(name, Buffer.alloc(size))).text).toContain(message);
  });

  it('shows an error beside its row', async ({ office, employee }) => {
    const page = await office.uploadFile(
      'roster.csv',
      `Staff ID,Date,Start,End\n${employee.externalId},2027-03-11,soon,17:00`,
    );

    expect(page.text).toContain(`2 ${employee.externalId} 2027-03-11 soon 17:00 Start: "soon"`);
  });

  it('refers to the Columns form in place of connector.json', async ({ office }) => {
    const page = await office.uploadFile(
      'employees.csv',
      'Staff ID,Name,End date\n1,Jo Li,3/14/2027',
    );

    expect(page.text).toContain(
      'is not a date with the day first. If the file is right, change how it is read under Columns.',
    );
  });

  it('lists who would be notified', async ({ office, employee }) => {
    const page = await office.uploadFile(
      'roster.csv',
      `Staff ID,Date,Start,End\n${employee.externalId},2027-03-11,09:00,17:00`,
    );

    expect(page.text).toMatch(/1 person will be told\..* Added .*09:00 to 17:00 Priya Nair/);
  });

  it('uses the answer to its question', async ({ office, employee }) => {
    const page = await office.uploadFile('roster.csv', UNKNOWN_NAME_ROSTER);

    const answeredPage = await office.submitForm(`${page.path}/answers`, {
      [getQuestionId(page)]: employee.externalId,
    });

    expect(answeredPage.text).toContain('1 shift would be added');
  });

  it('asks again once a remembered answer is removed', async ({ office, employee }) => {
    const page = await office.uploadFile('roster.csv', UNKNOWN_NAME_ROSTER);
    const id = getQuestionId(page);
    await office.submitForm(`${page.path}/answers`, { [id]: employee.externalId });

    await office.submitForm('/settings/answers', { id });

    expect((await office.openPage(page.path)).text).toContain('No employee is exactly "Priya N"');
  });

  it('is read with the entered replacement', async ({ office }) => {
    const { path } = await office.uploadFile('employees.csv', 'Staff ID,Name,Role\n1,Jo Li,Lead');

    const page = await office.submitForm(`${path}/columns`, {
      replacedHeader: 'Role',
      replacedText: 'Lead',
      replacementValue: 'manager',
    });

    expect(page.text).toContain('Jo Li (1) Role: manager');
  });

  it('is read in the chosen encoding', async ({ office }) => {
    const { path } = await office.uploadFile(
      'employees.csv',
      Buffer.from('Staff ID,Name\n1,Zoë Wu', 'latin1'),
    );

    const page = await office.submitForm(`${path}/columns`, { encoding: 'windows-1252' });

    expect(page.text).toContain('Added Zoë Wu (1)');
  });
});

describe("a draft's confirmation of a mass cancellation", () => {
  const FILE_NAME = 'roster-2027-03-11-2027-03-20.csv';

  function buildRoster(dayCount) {
    const rows = range(dayCount).map((index) => `Priya Nair,2027-03-${11 + index},09:00,17:00`);
    return ['Name,Date,Start,End', ...rows].join('\n');
  }

  /** Returns the path of a draft that keeps 2 of 10 published shifts. */
  async function confirmDraft(office) {
    await syncFile(office, FILE_NAME, buildRoster(10));
    const page = await office.uploadFile(FILE_NAME, buildRoster(2));
    await office.submitForm(`${page.path}/answers`, { [getQuestionId(page)]: 'yes' });
    return page.path;
  }

  it('applies when the draft is sent', async ({ office, employee }) => {
    const path = await confirmDraft(office);

    await office.runJob(`${path}/send`);

    expect(await listRosteredShifts(employee)).toHaveLength(2);
  });

  it('does not apply to an inbox file', async ({ office, employee }) => {
    await confirmDraft(office);

    await syncFile(office, FILE_NAME, buildRoster(2));

    expect(await listRosteredShifts(employee)).toHaveLength(10);
  });
});

describe('a pasted roster', () => {
  const QUAY_ROW = 'Priya Nair,2027-03-11,06:00,13:00,Quay';
  const WHARF_ROW = 'Priya Nair,2027-03-11,17:00,22:00,Wharf';

  async function pasteRoster(office, ...rows) {
    const cells = ['Name,Date,Start,End,Location', ...rows].join('\n');
    const { path } = await office.submitForm('/files', { cells });
    return path.endsWith('/kind')
      ? office.submitForm(path, { prefix: 'roster' })
      : office.openPage(path);
  }

  it("does not inherit another paste's whole-roster answer", async ({ office, business }) => {
    await publishTestEmployee(business, { externalId: '1001' });
    await office.runJob(`${(await pasteRoster(office, QUAY_ROW, WHARF_ROW)).path}/send`);
    const earlierPage = await pasteRoster(office, QUAY_ROW);
    await office.submitForm(`${earlierPage.path}/answers`, { [getQuestionId(earlierPage)]: 'yes' });

    const page = await pasteRoster(office, WHARF_ROW);

    expect(page.text).toContain("Is this the whole business's roster?");
  });

  it('is sent with its own whole-roster answer', async ({ office, employee }) => {
    await office.runJob(`${(await pasteRoster(office, QUAY_ROW, WHARF_ROW)).path}/send`);
    const page = await pasteRoster(office, QUAY_ROW);
    await office.submitForm(`${page.path}/answers`, { [getQuestionId(page)]: 'yes' });

    await office.runJob(`${page.path}/send`);

    expect(await listRosteredShifts(employee)).toMatchObject([{ location: 'Quay' }]);
  });

  it('can be sent after a later paste', async ({ office, employee }) => {
    const quayPage = await pasteRoster(office, QUAY_ROW);
    await office.runJob(`${(await pasteRoster(office, WHARF_ROW)).path}/send`);

    await office.runJob(`${quayPage.path}/send`);

    expect(await listRosteredShifts(employee)).toHaveLength(2);
  });
});

describe('sending', () => {
  it.for([
    ['a double click', Array(2).fill(randomUUID())],
    ['two tabs', [randomUUID(), randomUUID()]],
  ])('happens once for %s', async ([, jobIds], { office }) => {
    const { path } = await office.uploadFile('employees.csv', STAFF_LIST);

    await Promise.all(jobIds.map((jobId) => office.runJob(`${path}/send`, { jobId })));

    expect(office.listFiles('processed')).toEqual(['employees.csv']);
  });

  it('removes an earlier draft of the same file', async ({ office }) => {
    await office.uploadFile('employees.csv', 'Staff ID,Name\n1,Joe Lee');
    const { path } = await office.uploadFile('employees.csv', STAFF_LIST);

    expect((await office.runJob(`${path}/send`)).text).not.toContain('not sent yet');
  });

  it('shows progress while a command holds the directory lock', async ({ office }) => {
    const { path } = await office.uploadFile('employees.csv', STAFF_LIST);
    office.host.printStatus = () => {};
    const releaseLock = await lockDirectory(office.host, office.directory);

    const page = await office.submitForm(`${path}/send`, { jobId: randomUUID() });
    await releaseLock();

    expect(page.text).toContain('Sending employees.csv Working on it');
  });

  it('keeps the file while the server is unavailable', async ({ office }) => {
    const { path } = await office.uploadFile('employees.csv', STAFF_LIST);
    const reconnect = await office.disconnect();
    await office.runJob(`${path}/send`);
    reconnect();

    expect((await office.runJob(`${path}/send`)).text).toContain('employees.csv: 1 employee added');
  });
});

describe('an inbox file', () => {
  it('is published by the background sync', async ({ office, connector }) => {
    await syncFile(office, 'employees.csv', STAFF_LIST);

    expect(await listEmployees(connector)).toMatchObject([{ firstName: 'Jo' }]);
  });

  it('is listed on Today when it fails', async ({ office }) => {
    await syncFile(office, 'team.csv', STAFF_LIST);

    expect((await office.openPage('/')).text).toContain('team.csv could not be read');
  });

  it('is resolved once it is sent with a chosen kind', async ({ office }) => {
    await syncFile(office, 'team.csv', STAFF_LIST);
    const kindPage = await office.openPage('/files/failed/team.csv');
    const { path } = await office.submitForm(kindPage.path, { prefix: 'employees' });

    const page = await office.runJob(`${path}/send`);

    expect(page.text).toContain('team.csv: 1 employee added');
    expect(page.text).not.toContain('could not be read');
  });

  it('is published once its question is answered', async ({ office, employee }) => {
    await syncFile(office, 'roster.csv', UNKNOWN_NAME_ROSTER);
    const page = await office.openPage('/files/failed/roster.csv');

    const resultPage = await office.runJob(`${page.path}/answers`, {
      [getQuestionId(page)]: employee.externalId,
    });

    expect(resultPage.text).toContain('roster.csv: 1 shift added');
  });

  it('moves to failed/discarded when it is discarded', async ({ office }) => {
    await syncFile(office, 'team.csv', STAFF_LIST);

    await office.submitForm('/files/failed/team.csv/discard');

    expect(office.listFiles('failed/discarded')).toEqual(['team.csv']);
  });
});
