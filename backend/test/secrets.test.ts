import { hash } from 'node:crypto';

import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect, onTestFinished } from 'vitest';

import { issueActivationCode } from '../../dev/harness/accounts';
import { startApiProcess } from '../../dev/harness/apiProcess';
import { createEmptyDatabase } from '../../dev/harness/postgres';
import { createTestBusiness, createTestEmployee } from '../../dev/harness/testAccounts';
import { fetchCalendarEvents } from './support/calendarFeeds';
import { postClockEvents } from './support/clockRequests';
import { it } from './support/fixtures';
import { postMessage } from './support/messageRequests';
import { buildPayRun, buildPublishedPaySlip } from './support/payRequests';

const MESSAGE_TEXT = 'I have a hospital appointment';
const PUSH_TOKEN = 'private-push-token';
const POSITION = { lat: -33.856784, lng: 151.215297 };
const PAY_FIGURES = ['1980.00', '1696.00', '237.60'];

/** The production process runs on its own database, so that a test can break its tables. */
async function startIsolatedApi() {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);
  return startApiProcess(emptyDatabase.url);
}

/** Makes inserts fail with an error whose message quotes the whole row. */
async function breakInserts({ database }, tableNames) {
  await database.$client.query(
    `create function cast_row() returns trigger language plpgsql
     as 'begin perform new::text::integer; return new; end'`,
  );
  for (const name of tableNames) {
    await database.$client.query(
      `create trigger cast_row before insert on ${name} for each row execute function cast_row()`,
    );
  }
}

/** Sends each kind of private value, then stops the process so that its log is complete. */
async function sendPrivateValues(apiProcess) {
  try {
    const business = await createTestBusiness(apiProcess);
    const employee = await createTestEmployee(business);
    const { credentials, token } = employee;
    const activationCode = await issueActivationCode(business, employee.externalId);
    const [event] = buildWorkPeriod({ date: '2024-06-03', start: '09:00' });
    const responses = [
      await postClockEvents(employee, [{ ...event, ...POSITION }]),
      await postMessage(employee, { body: MESSAGE_TEXT }),
      await business.connector.put(
        '/connector/pay-runs/R1',
        buildPayRun([buildPublishedPaySlip(employee)]),
      ),
    ];
    await employee.put('/me/push-token', { pushToken: PUSH_TOKEN });
    await employee.get('/payslips');
    const { body: calendarSubscription } = await employee.post('/me/calendar-subscription');
    await fetchCalendarEvents(
      `${apiProcess.url}/calendars/${calendarSubscription.token}/roster.ics`,
    );
    await employee.get(`/unknown/${token}?token=${token}`);
    await postMessage(employee, { id: MESSAGE_TEXT });
    await employee.post('/auth/sign-in', { ...credentials, username: 'unknown' });
    await employee.post('/auth/activate', { ...credentials, activationCode });
    return {
      statuses: responses.map((response) => response.status),
      privateValues: [
        token,
        calendarSubscription.token,
        business.connectorKey,
        activationCode,
        credentials.password,
        PUSH_TOKEN,
        MESSAGE_TEXT,
        ...PAY_FIGURES,
        ...Object.values(POSITION).map(String),
      ],
    };
  } finally {
    await apiProcess.stop();
  }
}

describe("the production process's log", () => {
  it('contains no token, password, pay figure, message text or coordinates', async () => {
    const apiProcess = await startIsolatedApi();

    const { statuses, privateValues } = await sendPrivateValues(apiProcess);

    const log = apiProcess.logLines.join('\n');
    expect(statuses).toEqual([200, 200, 200]);
    expect(log).toContain('"route":"/connector/pay-runs/:externalId"');
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });

  it('identifies a failed query by its SQLSTATE, without its values', async () => {
    const apiProcess = await startIsolatedApi();
    await breakInserts(apiProcess, ['clock_events', 'messages', 'pay_slips']);

    const { statuses, privateValues } = await sendPrivateValues(apiProcess);

    const log = apiProcess.logLines.join('\n');
    expect(statuses).toEqual([500, 500, 500]);
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
    expect(log).toContain('"sqlState":"22P02"');
  });
});

describe('the database', () => {
  async function readRowText(api, tableName, columnName, id) {
    const { rows } = await api.database.$client.query(
      `select t::text as row_text from ${tableName} t where ${columnName} = $1`,
      [id],
    );
    return rows[0].row_text;
  }

  it('stores a password only as an Argon2id hash', async ({ api, employee }) => {
    const rowText = await readRowText(api, 'credentials', 'employee_id', employee.id);

    expect(rowText).toContain('$argon2id$');
    expect(rowText).not.toContain(employee.credentials.password);
  });

  it('stores an activation code only as a SHA-256 hash', async ({ api, business, employee }) => {
    const activationCode = await issueActivationCode(business, employee.externalId);
    const normalizedCode = activationCode.replaceAll('-', '');

    const rowText = await readRowText(api, 'credentials', 'employee_id', employee.id);

    expect(rowText).toContain(hash('sha256', normalizedCode));
    expect(rowText.replaceAll('-', '')).not.toContain(normalizedCode);
  });

  it('stores a connector key only as a SHA-256 hash', async ({ api, business }) => {
    const rowText = await readRowText(api, 'businesses', 'id', business.id);

    expect(rowText).toContain(hash('sha256', business.connectorKey));
    expect(rowText).not.toContain(business.connectorKey);
  });
});
