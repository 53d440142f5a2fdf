import { statSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { createTestBusiness } from '../../../dev/harness/testAccounts';
import { runProgram } from '../../src/program';
import { it } from '../support/office';

const SETUP_FIELDS = {
  countryCode: 'NZ',
  currency: 'NZD',
  frequency: 'fortnightly',
  startDate: '2027-03-08',
  defaultBreakThresholdMinutes: '5.5',
  maxPaidBreakMinutes: '15',
};

function connect(office, { apiUrl, connectorKey }) {
  return office.submitForm('/setup', { apiUrl, connectorKey });
}

it('redirects to set-up on the first run', async ({ newOffice }) => {
  expect((await newOffice.openPage('/pay-day')).path).toBe('/setup');
});

it('opens the browser at the URL that it prints', async ({ newOffice }) => {
  const lines = [];
  const openedUrls = [];
  const host = {
    ...newOffice.host,
    printResult: (line) => lines.push(line),
    openBrowser: async (url) => openedUrls.push(url),
    sleep: () => Promise.reject(new Error('stopped')),
  };

  await expect(runProgram(['office'], host)).rejects.toThrow('stopped');

  expect(openedUrls.map((url) => `Office is at ${url}`)).toEqual([lines[0]]);
});

describe('the key', () => {
  it('is saved for its owner only', async ({ newOffice, business }) => {
    await connect(newOffice, business);

    expect(statSync(newOffice.getPath('.connection.json')).mode & 0o777).toBe(0o600);
  });

  it('lets a command run without environment variables', async ({ newOffice, business }) => {
    await connect(newOffice, business);

    expect(await runProgram(['sync'], newOffice.host)).toBe(0);
  });

  it('is not saved when the server rejects it', async ({ newOffice, business }) => {
    const page = await connect(newOffice, { ...business, connectorKey: 'slk_wrong' });

    expect(page.text).toContain('did not accept the connector key');
    expect(newOffice.listFiles('.')).not.toContain('.connection.json');
  });

  it('is absent from a form that is shown again', async ({ newOffice, business }) => {
    const page = await connect(newOffice, { ...business, apiUrl: 'shiftlark' });

    expect(page.getFieldValue('apiUrl')).toBe('shiftlark');
    expect(page.html).not.toContain(business.connectorKey);
  });

  it('need not be typed again after an invalid address', async ({ newOffice, business }) => {
    await connect(newOffice, { ...business, apiUrl: 'shiftlark' });

    const page = await connect(newOffice, { ...business, connectorKey: '' });

    expect(page.path).toBe('/setup/business');
  });

  it("is rejected when it is another business's", async ({ api, newOffice, business }) => {
    await connect(newOffice, business);
    await newOffice.submitForm('/setup/business', SETUP_FIELDS);

    const page = await connect(newOffice, await createTestBusiness(api));

    expect(page.text).toContain('this folder was set up for another business');
  });
});

describe('the second step', () => {
  it('suggests a default break threshold of 5 hours to a new business', async ({
    newOffice,
    business,
  }) => {
    const page = await connect(newOffice, business);

    expect(page.getFieldValue('defaultBreakThresholdMinutes')).toBe('5');
  });

  it('keeps the threshold of a business that has employees', async ({ newOffice, employee }) => {
    const page = await connect(newOffice, employee.business);

    expect(page.getFieldValue('defaultBreakThresholdMinutes')).toBe('0');
  });

  it('sends the settings to the server', async ({ newOffice, business, connector }) => {
    await connect(newOffice, business);

    await newOffice.submitForm('/setup/business', SETUP_FIELDS);

    expect((await connector.get('/connector/business')).body).toMatchObject({
      countryCode: 'NZ',
      defaultBreakThresholdMinutes: 330,
      maxPaidBreakMinutes: 15,
    });
  });
});
